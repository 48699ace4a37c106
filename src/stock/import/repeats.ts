import type { ImportedReceipt } from '../ports/imports';
import { identityKey } from '../rules/lotIdentity';
import type { ItemLotIdentity } from '../types';

type Booked = ItemLotIdentity & { qty: number };

const keyOf = (receipt: Booked) => `${receipt.qty} ${identityKey(receipt)}`;

/** Pairs each of an import's receipts with at most one of the rows in `open`, which holds rows by their key. */
function pairs<Row>(batch: readonly ImportedReceipt[], open: ReadonlyMap<string, readonly Row[]>): [key: string, row: Row][] {
  const used = new Map<string, number>();
  return batch.flatMap((receipt) => {
    const key = keyOf(receipt);
    const place = used.get(key) ?? 0;
    used.set(key, place + 1);
    const row = open.get(key)?.[place];
    return row === undefined ? [] : [[key, row]];
  });
}

function grouped<Value, Key>(values: readonly Value[], keyFor: (value: Value) => Key): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) groups.get(keyFor(value))?.push(value) ?? groups.set(keyFor(value), [value]);
  return groups;
}

/**
 * The receipts that repeat an earlier import, each with that import's time. An import counts where it holds half or more
 * of the list. So does one that the list holds in full, if it had error rows or another import already counts: that is
 * a file that was mended, and came in a piece at a time.
 */
export function findRepeats<Row extends Booked>(receipts: readonly Row[], earlier: readonly ImportedReceipt[]): Map<Row, string> {
  const repeats = new Map<Row, string>();
  if (earlier.length === 0) return repeats;
  const open = grouped(receipts, keyOf);
  const batches = [...grouped(earlier, (receipt) => receipt.batchId).values()]
    .map((batch) => ({ batch, size: pairs(batch, open).length, id: batch[0]?.batchId ?? 0 }))
    .sort((a, b) => b.size - a.size || b.id - a.id);
  for (const { batch } of batches) {
    const [first] = batch;
    const found = pairs(batch, open);
    const isPiece = found.length === first?.batchReceipts && (first.batchErrors > 0 || repeats.size > 0);
    if (!first || (found.length * 2 < receipts.length && !isPiece)) continue;
    for (const [key, row] of found) {
      repeats.set(row, first.at);
      open.get(key)?.shift();
    }
  }
  return repeats;
}
