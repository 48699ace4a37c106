import { groupedBy } from '@/shared/utils/groups';

import type { EarlierRow } from '../ports/imports';
import { isGood, unused, type PlannedRow, type Repeat } from './planned';

/** Pairs each of an import's rows with at most one of the rows in `open`, which holds rows by their key. */
function pairs<Row>(batch: readonly EarlierRow[], open: ReadonlyMap<string, readonly Row[]>): [key: string, row: Row][] {
  const used = new Map<string, number>();
  return batch.flatMap(({ key }) => {
    const place = used.get(key) ?? 0;
    used.set(key, place + 1);
    const row = open.get(key)?.[place];
    return row === undefined ? [] : [[key, row]];
  });
}

/**
 * The rows that repeat an earlier import, each with that import's time. An import counts where it holds half or more of
 * `rows`. So does one that they hold in full, if it was partial or another import already counts: that is a list that came in
 * a piece at a time.
 */
export function findRepeats<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  earlier: readonly EarlierRow[],
): Map<Row, Repeat> {
  const repeats = new Map<Row, Repeat>();
  if (earlier.length === 0) return repeats;
  const open = groupedBy(rows, keyOf);
  const batches = [...groupedBy(earlier, (row) => row.importId)]
    .map(([id, batch]) => ({ id, batch, size: pairs(batch, open).length }))
    .sort((a, b) => b.size - a.size || b.id - a.id);
  for (const { batch } of batches) {
    const [first] = batch;
    const found = pairs(batch, open);
    const isPiece = found.length === first?.importRows && (first.partial || repeats.size > 0);
    if (!first || (found.length * 2 < rows.length && !isPiece)) continue;
    for (const [key, row] of found) {
      repeats.set(row, { at: first.at });
      open.get(key)?.shift();
    }
  }
  return repeats;
}

/** A row without what is booked of it already: the rest of a changed total, and else nothing. */
export function withoutRepeat(row: PlannedRow, repeat: Repeat | undefined): PlannedRow {
  if (!repeat || !isGood(row)) return row;
  const { shipped = 0 } = row;
  const earlierTotal = Math.round(shipped * (repeat.share ?? 1));
  return earlierTotal === shipped
    ? unused(row, 'leftOut', repeat.reason ?? 'This row is booked already.')
    : { ...row, shipped: shipped - earlierTotal, earlierTotal };
}
