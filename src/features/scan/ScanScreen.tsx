import { router, useIsFocused, type Href } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { offerTransferPart } from '@/features/import/transfer/collect';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import type { ScannedCode } from '@/services/scanner/types';
import { Screen } from '@/shared/components/Screen';
import { ROUND } from '@/shared/constants/theme';
import { accepted } from '@/stock/refusal';

import { LotSheet } from './components/LotSheet';
import { ScanPanel } from './components/ScanPanel';
import { UnknownBarcodeSheet } from './components/UnknownBarcodeSheet';
import { goodsDestination } from './destinations';
import type { ScanReply } from './hooks/useCodes';
import { isUnclaimed, lookUp, type Match } from './lookUp';

export function ScanScreen() {
  const { database } = useLedger();
  const today = useToday();
  const focused = useIsFocused();
  /** A code that needs a choice. */
  const [match, setMatch] = useState<Match | null>(null);
  /** From a code's choice of screen until this one is out of view, when no other code may choose a second. */
  const [leaving, setLeaving] = useState(false);
  if (!focused && (leaving || match)) {
    setLeaving(false);
    setMatch(null);
  }

  function go(destination: Href) {
    setMatch(null);
    setLeaving(true);
    router.push(destination);
  }

  async function act(code: ScannedCode): Promise<ScanReply | void> {
    const transfer = accepted(offerTransferPart(code.text));
    if (transfer?.complete) return go('/import?from=qr');
    if (transfer)
      return { tone: 'good', message: `${transfer.have} of ${transfer.of}`, detail: 'Keep scanning the other parts.' };

    const next = await database.read((sql) => lookUp(sql, code, today));
    const needsChoice = next.kind === 'label' || isUnclaimed(next);
    if (needsChoice) setMatch(next);
    else go(goodsDestination(next, next.item?.id));
  }

  const sheet = { onGo: go, onClose: () => setMatch(null) };
  return (
    <Screen tab list hue="slate" icon="barcode-scan" title="Scan" subtitle="A barcode, a case code or a lot label">
      <View style={styles.underHeader}>
        <ScanPanel active={focused} paused={leaving || match !== null} onCode={act} />
      </View>
      {match?.kind === 'label' ? (
        <LotSheet match={match} {...sheet} />
      ) : (
        match?.gtin && <UnknownBarcodeSheet match={match} gtin={match.gtin} {...sheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  underHeader: { flex: 1, marginTop: -ROUND.panel },
});
