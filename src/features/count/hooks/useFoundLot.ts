import { useLedger } from '@/providers/LedgerProvider';
import { ask } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { addToCount, enterCount } from '@/stock/commands/countEntry';
import { accepted, found } from '@/stock/refusal';
import type { PlacedLine } from '@/stock/rules/count';
import { checkIdentity, lotCaption } from '@/stock/rules/lotIdentity';
import { formatQuantity } from '@/stock/rules/quantity';
import type { ItemLotIdentity, Quantity } from '@/stock/types';

import { readPlacedLine } from '../data/countList.repository';
import type { FigureQueue } from '../figureQueue';
import { fullName } from '../words';

function askHowToJoin(line: PlacedLine, earlier: Quantity, qty: Quantity) {
  const [was, more, sum] = [earlier, qty, earlier + qty].map((figure) => formatQuantity(figure, line));
  return ask({
    title: 'This lot is already counted',
    message: `${lotCaption(line)} is counted as ${was}.`,
    choices: [
      { value: 'add', label: `Add: ${was} + ${more} = ${sum}` },
      { value: 'replace', label: `Replace with ${more}` },
    ],
  });
}

/** Counts a lot that was found in a place. Where it has a figure there already, the owner says whether to add or replace. */
export function useFoundLot(queue: FigureQueue, placeId: number, onDone: () => void) {
  const ledger = useLedger();
  return useAction(async (given: ItemLotIdentity, qty: Quantity) => {
    if (!(await queue.flush())) throw new Error(queue.failure() ?? '');
    const lot = { itemId: given.itemId, ...accepted(checkIdentity(given)), placeId };
    const earlier = found(await ledger.database.read((sql) => readPlacedLine(sql, lot, placeId)), 'item');
    const how = earlier.counted === null ? 'replace' : await askHowToJoin(earlier, earlier.counted, qty);
    if (how === null) return;
    const line = how === 'add' ? (await addToCount(ledger, lot, qty)).line : await enterCount(ledger, lot, qty);
    queue.show([line]);
    toast(`${fullName(line)}: ${formatQuantity(line.counted ?? 0, line)} counted.`);
    onDone();
  });
}
