import { isGood, receiptsOf, type PlannedRow } from './plan';

/** A plan in figures. Rows are counted by status; `changedItems` are stored ones. */
export function tallyOf(rows: readonly PlannedRow[]) {
  const statuses = { new: 0, update: 0, error: 0, leftOut: 0 };
  for (const row of rows) statuses[row.status]++;
  const good = rows.filter(isGood);
  const receipts = receiptsOf(good);
  return {
    ...statuses,
    good: good.length,
    newItems: good.filter((row) => row.creates).length,
    changedItems: new Set(good.filter(({ item, changes }) => item.id > 0 && changes.length > 0).map((row) => row.item)).size,
    receipts: receipts.length,
    newLots: receipts.filter((receipt) => receipt.before === null).length,
    repeats: receipts.filter((receipt) => receipt.repeatOf).length,
  };
}

export type ImportTally = ReturnType<typeof tallyOf>;
