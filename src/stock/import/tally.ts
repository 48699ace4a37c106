import { isGood, type GoodRow, type PlannedRow } from './planned';

export const changesItem = ({ item, to }: GoodRow): boolean => item.id > 0 && Object.keys(to).length > 0;

/** A plan in figures. Rows are counted by status; `good` ones do something, and `changedItems` are stored ones. */
export function tallyOf(rows: readonly PlannedRow[]) {
  const statuses = { new: 0, update: 0, unchanged: 0, error: 0, leftOut: 0 };
  for (const row of rows) statuses[row.status]++;
  const good = rows.filter(isGood);
  const records = (test: (row: GoodRow) => unknown) => new Set(good.filter(test).map((row) => row.record?.key)).size;
  return {
    ...statuses,
    good: statuses.new + statuses.update,
    moved: good.filter((row) => row.receipt ?? row.shipped).length,
    deliveries: records((row) => row.receipt),
    orders: records(({ shipped = 0 }) => shipped > 0),
    returns: records(({ shipped = 0 }) => shipped < 0),
    newLots: good.filter(({ receipt }) => receipt?.before === null).length,
    newItems: good.filter((row) => row.creates).length,
    changedItems: new Set(good.filter(changesItem).map((row) => row.item.id)).size,
  };
}

export type ImportTally = ReturnType<typeof tallyOf>;
