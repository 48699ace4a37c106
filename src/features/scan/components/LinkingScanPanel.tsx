import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { ScannedCode } from '@/services/scanner/types';

import type { NewItemDestination } from '../destinations';
import type { ScanReply } from '../hooks/useCodes';
import { useLookUp } from '../hooks/useLookUp';
import type { OpenQuestion } from '../hooks/useScanQuestion';
import { isUnclaimed, type Match, type UnclaimedMatch } from '../lookUp';
import { afterPack, type LastPack } from '../samePack';
import { ScanPanel } from './ScanPanel';
import { UnknownBarcodeSheet } from './UnknownBarcodeSheet';

const SHEET_CLOSING_MS = 150;

const SAME_PACK: ScanReply = { tone: 'neutral', message: 'That is another code on the same pack, so it was not added again.' };
const NOT_LINKED: ScanReply = {
  tone: 'danger',
  message: 'No item has this barcode. Turn off adding, and scan it again to link it.',
};

/** iOS will not present or dismiss a sheet while another is still closing. */
export function afterSheetCloses(work: () => void): void {
  if (Platform.OS === 'ios') setTimeout(work, SHEET_CLOSING_MS);
  else work();
}

interface Props {
  active?: boolean;
  paused?: boolean;
  /** The item that the form is open on. An unknown barcode is offered to it first. */
  itemId?: number;
  /** A code has been scanned that a symbol with only a lot number may belong to. */
  afterCode?: boolean;
  /** Each code adds its pack to a figure, so two codes on one pack must not both do so. */
  adding?: boolean;
  question?: OpenQuestion | null;
  /** Tells whether it keeps a typed code for later. A hand scanner does not wait for a sheet, which would take its next codes. */
  setAside?(text: string, match: Match): boolean;
  /** Gets only codes whose barcode, if they have one, is an active item's. What it throws is shown, and scanning goes on. */
  onMatch(match: Match): Promise<ScanReply | void>;
  /** Offers "New item" for an unknown barcode, and is to open the form at this address. */
  onNewItem?(destination: NewItemDestination): void;
  /** Sees each code first. Where it gives something, the code is not looked up. */
  intercept?(code: ScannedCode): ScanReply | 'done' | null;
}

/** A `ScanPanel` that looks codes up. For a barcode that no item has, it lets the owner link it, and then goes on with it. */
export function LinkingScanPanel({
  active = true,
  paused = false,
  itemId,
  afterCode,
  adding,
  question,
  setAside,
  onMatch,
  onNewItem,
  intercept,
}: Props) {
  const { find } = useLookUp(itemId !== undefined || afterCode);
  const [unknown, setUnknown] = useState<{ match: UnclaimedMatch; settle(linked: boolean): void } | null>(null);

  const last = useRef<LastPack | null>(null);

  async function take({ text }: ScannedCode, match: Match, beside: readonly string[]): Promise<ScanReply | void> {
    const { meant, pack } = afterPack(adding ? last.current : null, text, match, beside);
    const reply = meant ? await onMatch(meant) : SAME_PACK;
    last.current = pack;
    return reply;
  }

  async function act(code: ScannedCode, beside: readonly string[]): Promise<ScanReply | void> {
    const reply = intercept?.(code);
    if (reply) return reply === 'done' ? undefined : reply;
    const match = await find(code);
    if (code.type === 'typed' && setAside?.(code.text, match)) return void (last.current = null);
    if (!isUnclaimed(match)) return take(code, match, beside);
    if (code.type === 'typed' && adding) return NOT_LINKED;
    const linked = await new Promise<boolean>((settle) => setUnknown({ match, settle }));
    if (linked) return take(code, await find(code), beside);
  }

  function close(linked: boolean) {
    setUnknown(null);
    afterSheetCloses(() => unknown?.settle(linked));
  }

  function openNewItem(destination: NewItemDestination) {
    close(false);
    afterSheetCloses(() => onNewItem?.(destination));
  }

  return (
    <>
      <ScanPanel active={active} paused={paused} repeat={adding} question={question} onCode={act} />
      {unknown && active && (
        <UnknownBarcodeSheet
          match={unknown.match}
          openItemId={itemId}
          adding={adding}
          onLinked={() => close(true)}
          onNewItem={onNewItem && openNewItem}
          onClose={() => close(false)}
        />
      )}
    </>
  );
}
