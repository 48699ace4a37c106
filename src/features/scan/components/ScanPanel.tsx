import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CODE_LENGTH } from '@/config/scan';
import { openSystemSettings } from '@/services/systemSettings';
import { Button, IconButton } from '@/shared/components/Button';
import { attempt } from '@/shared/components/dialog';
import { Field } from '@/shared/components/Field';
import { Column } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { pageStyles } from '@/shared/components/Screen';
import { Blank, Busy } from '@/shared/components/states';
import { SPACE } from '@/shared/constants/theme';

import { useCodes, type CodeAction } from '../hooks/useCodes';
import { useScanner, type CameraState } from '../hooks/useScanner';
import { CameraFrame } from './CameraFrame';

interface Props {
  /** The camera runs only while this is true. */
  active: boolean;
  /** Codes are not acted on: the last one's sheet is open. */
  paused?: boolean;
  onCode: CodeAction;
}

/** The camera, and a field for a code that will not scan. It fills a `Screen` or a `Sheet` that has `list` set. */
export function ScanPanel({ active, paused = false, onCode }: Props) {
  const [camera, reportFault] = useScanner(active);
  const scanner = active && camera.status === 'allowed' ? camera.scanner : null;
  const { reply, held, submit, forget, onCameraReady } = useCodes(scanner, paused, onCode);
  const [typed, setTyped] = useState('');
  if (!active && (reply || held)) forget();

  async function enter() {
    if (typed.trim() === '') return;
    Keyboard.dismiss();
    if (await submit({ type: 'typed', text: typed })) setTyped('');
  }

  const notices = (
    <Column style={[pageStyles.content, styles.notices]}>
      {scanner && held && (
        <Callout message="This code was just scanned.">
          <Button compact label="Use it again" onPress={() => submit(held)} />
        </Callout>
      )}
      {reply && <Callout {...reply} />}
    </Column>
  );
  return (
    <View style={styles.panel}>
      {scanner ? (
        <CameraFrame scanner={scanner} onReady={onCameraReady} onFault={reportFault}>
          {notices}
        </CameraFrame>
      ) : (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={pageStyles.content}>
            <NoCamera camera={camera} />
          </ScrollView>
          {notices}
        </>
      )}
      <View style={[pageStyles.content, styles.entry]}>
        <Field
          label="Type a code"
          placeholder="Barcode, or (01)…(10)…(17)…"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={enter}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="none"
          enterKeyHint="go"
          accessory={<IconButton icon="arrow-right" label="Look up" onPress={enter} />}
        />
      </View>
    </View>
  );
}

function NoCamera({ camera }: { camera: CameraState }) {
  if (camera.status === 'failed') {
    return (
      <Blank icon="camera-off-outline" title="The camera did not start" message={`Type the code below. (${camera.cause})`} />
    );
  }
  if (camera.status !== 'denied') return <Busy />;
  return (
    <Blank icon="camera-off-outline" title="The camera is not allowed" message="Allow it to scan, or type the code below.">
      <Button label="Open system settings" onPress={() => attempt('Settings could not be opened', openSystemSettings)} />
    </Blank>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  notices: { paddingVertical: SPACE.sm },
  entry: { paddingVertical: SPACE.sm },
});
