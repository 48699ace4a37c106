import { useRef, useState } from 'react';

import type { ScanReply } from '@/features/scan/hooks/useCodes';
import type { Ask } from '@/features/scan/hooks/useScanQuestion';
import { useLedger } from '@/providers/LedgerProvider';
import { messageOf } from '@/shared/utils/errors';
import { turns } from '@/shared/utils/turns';
import { addToCount, takeBackAddition } from '@/stock/commands/countEntry';
import { Refusal } from '@/stock/refusal';
import type { PlacedLine } from '@/stock/rules/count';
import { lotCaption, sameIdentity } from '@/stock/rules/lotIdentity';
import type { ItemLotIdentity, Quantity } from '@/stock/types';

import { MAX_LOT_CHOICES, type CountScan } from '../data/scans.repository';
import type { FigureQueue } from '../figureQueue';

export interface Addition {
  /** As it stands now. */
  line: PlacedLine;
  qty: Quantity;
  /** The figure before it; null where there was none. */
  before: Quantity | null;
}

const unusable = (cause: string) =>
  new Refusal('invalid-input', `${cause} Turn off adding, and scan it again to type its figure.`);

/** The lot is never guessed: a pack on the wrong lot would be two wrong figures. */
async function lotOf({ item, lot, candidates }: CountScan, ask: Ask): Promise<ItemLotIdentity | null> {
  const isNew = (other: ItemLotIdentity) => other === lot && !('id' in lot);
  const [only = lot] = candidates;
  if ([only, ...candidates].some(isNew) && item.lotTracking && lot.expiry === null) {
    throw unusable('This lot is new, and the code has no date.');
  }
  if (candidates.length > MAX_LOT_CHOICES) throw unusable(`${item.name} has many lots, and this code names none.`);
  if (candidates.length < 2) return only;
  const choices = candidates.map((value) => ({ value, label: (isNew(value) ? 'New: ' : '') + lotCaption(value) }));
  const message = candidates.some(isNew)
    ? 'The book does not have this code’s lot, but has a similar one.'
    : 'This code does not say.';
  return ask({ title: `Which lot of ${item.name}?`, message, choices });
}

/** The mode in which each scan adds its pack to its lot. Every scan and tap counts, in its turn, however soon it follows another. */
export function useScanAdding(queue: FigureQueue, placeId: number) {
  const ledger = useLedger();
  const [inTurn] = useState(turns);
  const additions = useRef<Addition[]>([]);
  const [{ last, failure }, setShown] = useState<{ last?: Addition; failure?: string }>({});
  const show = (cause?: string) => setShown({ last: additions.current.at(-1), failure: cause });

  async function add(lot: ItemLotIdentity, qty: Quantity) {
    if (!(await queue.flush())) throw new Error(queue.failure() ?? '');
    const { line, before } = await addToCount(ledger, { ...lot, placeId }, qty);
    queue.show([line]);
    additions.current.push({ line, qty, before });
    show();
  }

  async function takeBack({ line, before }: Addition) {
    queue.show([await takeBackAddition(ledger, line, before)]);
    additions.current.pop();
    show();
  }

  const onLast = (work: (addition: Addition) => Promise<void>) =>
    inTurn(async () => {
      const addition = additions.current.at(-1);
      if (addition) await work(addition);
    }).catch((error: unknown) => show(messageOf(error)));

  return {
    last,
    failure,
    addAnother: () => onLast(({ line, qty }) => add(line, qty)),
    undoLast: () => onLast(takeBack),
    /** Figures can be typed once the scanner is closed, and a scan's earlier figure would then be stale. */
    forget: () =>
      inTurn(async () => {
        additions.current = [];
        show();
      }),
    async take(scan: CountScan, ask: Ask): Promise<ScanReply | void> {
      const before = additions.current.at(-1)?.line;
      if (scan.qty === null && scan.continues && before?.itemId === scan.item.id) {
        if (sameIdentity(before, scan.lot)) return;
        return {
          tone: 'danger',
          message: `This code names ${lotCaption(scan.lot)}. If the last pack is of that lot, undo its scan.`,
        };
      }
      if (scan.qty === null) throw unusable('This code does not say how much.');
      const lot = await lotOf(scan, ask);
      if (!lot) return { tone: 'neutral', message: 'Nothing was added.' };
      const { qty } = scan;
      await inTurn(() => add(lot, qty));
    },
  };
}
