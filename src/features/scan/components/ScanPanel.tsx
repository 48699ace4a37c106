import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { MAX_CODE_LENGTH } from '@/config/scan';
import { openSystemSettings } from '@/services/systemSettings';
import { Button, IconButton } from '@/shared/components/Button';
import { attempt, tell } from '@/shared/components/dialog';
import { Field } from '@/shared/components/Field';
import { Column } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { pageStyles } from '@/shared/components/Screen';
import { Blank, Busy } from '@/shared/components/states';
import { SPACE, TEXT_SCALE } from '@/shared/constants/theme';
import { useStrayKeys } from '@/shared/hooks/useStrayKeys';
import { MaxTextScale } from '@/shared/hooks/useTextSize';
import { countOf } from '@/shared/utils/numbers';

import { useCodes, type CodeAction } from '../hooks/useCodes';
import { useScanner, type CameraState } from '../hooks/useScanner';
import type { OpenQuestion } from '../hooks/useScanQuestion';
import { CameraFrame } from './CameraFrame';
import { ScanQuestion } from './ScanQuestion';

interface Props {
  /** The camera runs only while this is true. */
  active: boolean;
  /** Codes are not acted on: the last one's sheet is open. */
  paused?: boolean;
  /** Code follows code, so the keys stay in the field, and the typed ones that failed stay named. */
  repeat?: boolean;
  /** About the code whose turn it is. */
  question?: OpenQuestion | null;
  onCode: CodeAction;
}

/** The camera, and a field for a code that will not scan. It fills a `Screen` or a `Sheet` that has `list` set. */
export function ScanPanel({ active, paused = false, repeat = false, question, onCode }: Props) {
  const [camera, reportFault] = useScanner(active);
  const scanner = active && camera.status === 'allowed' ? camera.scanner : null;
  const { reply, held, behind, submit, forget, onCameraReady } = useCodes(scanner, paused, onCode);
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState<string[]>([]);
  const field = useRef<TextInput>(null);
  useStrayKeys(field, active && repeat);
  if (!active && (reply || held)) forget();

  // The field is cleared at once, since a hand scanner may already be typing the next code.
  async function enter(text: string) {
    if (text.trim() === '') return;
    if (!repeat) Keyboard.dismiss();
    setTyped('');
    if (await submit({ type: 'typed', text })) return;
    // The scanner may have been closed before this code's turn.
    if (repeat && !field.current) await tell('A code was not added', `${text} could not be used. Scan it again to see why.`);
    else if (repeat) setMissed((earlier) => [...earlier, text]);
    else setTyped((next) => next || text);
  }

  function correct(text: string) {
    setMissed((earlier) => earlier.slice(0, -1));
    setTyped(text);
  }

  const lastMissed = missed.at(-1);
  const notices = (
    <MaxTextScale value={TEXT_SCALE.pinned}>
      <Column style={[pageStyles.content, styles.notices]}>
        {scanner && held && (
          <Callout inline message="This code was just scanned.">
            <Button compact label="Use it again" onPress={() => submit(held)} />
          </Callout>
        )}
        {reply && <Callout {...reply} />}
        {lastMissed !== undefined && (
          <Callout
            inline
            tone="warning"
            message={`${countOf(missed.length, 'code')} not added`}
            detail={missed.slice(-3).join('\n')}>
            <Button compact variant="secondary" label="Correct" onPress={() => correct(lastMissed)} />
            <Button compact variant="quiet" label="OK" onPress={() => setMissed([])} />
          </Callout>
        )}
      </Column>
    </MaxTextScale>
  );
  return (
    <View style={styles.panel}>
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
        {question && <ScanQuestion key={question.number} question={question} behind={behind} missed={missed} />}
      </View>
      <View style={[pageStyles.content, styles.entry]}>
        <Field
          ref={field}
          label="Type a code"
          placeholder="Barcode or (01)…"
          value={typed}
          onChangeText={setTyped}
          submitBehavior={repeat ? 'submit' : undefined}
          onSubmitEditing={({ nativeEvent }) => enter(nativeEvent.text)}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="none"
          enterKeyHint="go"
          accessory={<IconButton icon="arrow-right" label="Look up" onPress={() => enter(typed)} />}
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
