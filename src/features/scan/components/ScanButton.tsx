import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/shared/components/Button';
import { ask, attempt } from '@/shared/components/dialog';
import { DoubleTapCover } from '@/shared/components/DoubleTapCover';
import { Column } from '@/shared/components/layout';
import { Sheet } from '@/shared/components/Sheet';
import { SPACE, TEXT_SCALE } from '@/shared/constants/theme';
import { MaxTextScale } from '@/shared/hooks/useTextSize';

import type { NewItemDestination } from '../destinations';
import type { ScanReply } from '../hooks/useCodes';
import { useLookUp, type Resolver } from '../hooks/useLookUp';
import { useScanQuestion, type Ask } from '../hooks/useScanQuestion';
import type { Match } from '../lookUp';
import { afterSheetCloses, LinkingScanPanel } from './LinkingScanPanel';

interface Props<Result> {
  label: string;
  /** It is a button with its word, in place of the header's round one. */
  inFooter?: boolean;
  /** The item that the form is open on. */
  itemId?: number;
  /** The sheet stays open for code after code, and shows what `onResult` replies to each. */
  repeat?: boolean;
  /** A refusal is shown in the sheet, which stays open for another try. */
  resolve: Resolver<Result>;
  /** Its questions go through `ask`, which loses none of the codes that follow. */
  onResult(result: Result, ask: Ask): Promise<ScanReply | void> | ScanReply | void;
  onNewItem?(destination: NewItemDestination): void;
  onOpen?(): void;
  /** Above the camera, unless a question is open. */
  children?: ReactNode;
}

/** A button that scans for the form that it is in. */
export function ScanButton<Result>({
  label,
  inFooter,
  itemId,
  repeat,
  resolve,
  onResult,
  onNewItem,
  onOpen,
  children,
}: Props<Result>) {
  const { resolveWith } = useLookUp();
  const focused = useIsFocused();
  const [open, setOpen] = useState(false);
  const { question, ask: askAboutCode } = useScanQuestion(open);

  async function take(match: Match) {
    const result = await resolveWith(resolve, match);
    if (repeat) return onResult(result, askAboutCode);
    setOpen(false);
    afterSheetCloses(() => attempt('The code could not be used', async () => onResult(result, ask)));
  }

  function show() {
    onOpen?.();
    setOpen(true);
  }

  /** An open question moves to a dialog, since its pack and those behind it have been scanned. */
  function close() {
    setOpen(false);
    if (question) afterSheetCloses(() => ask(question).then(question.settle));
  }

  function openNewItem(destination: NewItemDestination) {
    setOpen(false);
    onNewItem?.(destination);
  }

  return (
    <>
      {inFooter ? (
        <Button variant="secondary" icon="barcode-scan" label="Scan" spoken={label} onPress={show} />
      ) : (
        <IconButton onHeader icon="barcode-scan" label={label} onPress={show} />
      )}
      {open && focused && (
        <Sheet list title={label} onClose={close}>
          {children && !question && (
            <Column gap="sm" style={styles.above}>
              <MaxTextScale value={TEXT_SCALE.pinned}>{children}</MaxTextScale>
              <DoubleTapCover />
            </Column>
          )}
          <LinkingScanPanel
            itemId={itemId}
            adding={repeat}
            question={question}
            onMatch={take}
            onNewItem={onNewItem && openNewItem}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: SPACE.lg },
});
