import { useState } from 'react';

import type { ScanReply } from '@/features/scan/hooks/useCodes';
import { useLedger } from '@/providers/LedgerProvider';
import { ask } from '@/shared/components/dialog';
import { useAction } from '@/shared/hooks/useAction';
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
async function lotOf({ item, lot, candidates }: CountScan): Promise<ItemLotIdentity | null> {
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

/** The mode in which each scan adds its pack to its lot. */
export function useScanAdding(queue: FigureQueue, placeId: number) {
  const ledger = useLedger();
  const [additions, setAdditions] = useState<readonly Addition[]>([]);
  const last = additions.at(-1);

  async function add(lot: ItemLotIdentity, qty: Quantity) {
    if (!(await queue.flush())) throw new Error(queue.failure() ?? '');
    const { line, before } = await addToCount(ledger, { ...lot, placeId }, qty);
    queue.show([line]);
    setAdditions((earlier) => [...earlier, { line, qty, before }]);
  }

  const mend = useAction(async (how: 'again' | 'back') => {
    if (!last) return;
    if (how === 'again') return add(last.line, last.qty);
    queue.show([await takeBackAddition(ledger, last.line, last.before)]);
    setAdditions((earlier) => earlier.slice(0, -1));
  });

  return {
    last,
    mend,
    /** Figures can be typed once the scanner is closed, and a scan's earlier figure would then be stale. */
    forget: () => setAdditions([]),
    async take(scan: CountScan): Promise<ScanReply | void> {
      if (scan.qty === null && scan.continues && last?.line.itemId === scan.item.id) {
        if (sameIdentity(last.line, scan.lot)) return;
        return {
          tone: 'warning',
          message: `This code names ${lotCaption(scan.lot)}. If the last pack is of that lot, undo its scan.`,
        };
      }
      if (scan.qty === null) throw unusable('This code does not say how much.');
      const lot = await lotOf(scan);
      if (!lot) return { tone: 'neutral', message: 'Nothing was added.' };
      await add(lot, scan.qty);
    },
  };
}
