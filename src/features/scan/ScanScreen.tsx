import { router, useIsFocused, type Href } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { offerTransferPart } from '@/features/import/transfer/collect';
import type { ScannedCode } from '@/services/scanner/types';
import { Screen } from '@/shared/components/Screen';
import { ROUND } from '@/shared/constants/theme';
import { accepted } from '@/stock/refusal';

import { LinkingScanPanel } from './components/LinkingScanPanel';
import { LotSheet } from './components/LotSheet';
import { goodsDestination } from './destinations';
import type { ScanReply } from './hooks/useCodes';
import type { LabelMatch } from './lookUp';

export function ScanScreen() {
  const focused = useIsFocused();
  const [label, setLabel] = useState<LabelMatch | null>(null);
  /** From a code's choice of screen until this one is out of view, when no other code may choose a second. */
  const [leaving, setLeaving] = useState(false);
  if (!focused && (leaving || label)) {
    setLeaving(false);
    setLabel(null);
  }

  function go(destination: Href) {
    setLabel(null);
    setLeaving(true);
    router.push(destination);
  }

  function takeTransferPart(code: ScannedCode): ScanReply | 'done' | null {
    const transfer = accepted(offerTransferPart(code.text));
    if (!transfer) return null;
    if (!transfer.complete)
      return { tone: 'good', message: `${transfer.have} of ${transfer.of}`, detail: 'Keep scanning the other parts.' };
    go('/import?from=qr');
    return 'done';
  }

  return (
    <Screen tab list hue="slate" icon="barcode-scan" title="Scan" subtitle="A barcode, a case code or a lot label">
      <View style={styles.underHeader}>
        <LinkingScanPanel
          active={focused}
          paused={leaving || label !== null}
          intercept={takeTransferPart}
          onMatch={async (match) => (match.kind === 'label' ? setLabel(match) : go(goodsDestination(match)))}
          onNewItem={go}
        />
      </View>
      {label && <LotSheet match={label} onGo={go} onClose={() => setLabel(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  underHeader: { flex: 1, marginTop: -ROUND.panel },
});
