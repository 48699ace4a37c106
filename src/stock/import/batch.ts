import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';

import type { BatchRecord } from '../commands/batch';
import type { GoodRow } from './planned';
import type { ImportKind } from './types';

/** The rows that move stock, as the records that the ledger books. `storedId` gives an item's id by its id in the plan. */
export function recordsOf(
  kind: ImportKind,
  rows: readonly GoodRow[],
  storedId = (id: number) => id,
): { rows: GoodRow[]; record: BatchRecord }[] {
  // A till lists its newest rows first, so a refund may stand above its own sale.
  const moving = [
    ...rows.filter(({ receipt, shipped = 0 }) => receipt ?? shipped > 0),
    ...rows.filter(({ shipped = 0 }) => shipped < 0),
  ];
  return [...groupedBy(moving, (row) => required(row.record, 'record of a row'))].map(([{ party, reference, day }, own]) => {
    if (kind === 'out') {
      const lines = own.map(({ item, shipped = 0, values }) => ({ itemId: item.id, qty: shipped, memo: values.memo }));
      return { rows: own, record: { kind: 'SHIP', party, reference, day, lines, partial: reference === undefined } };
    }
    const lines = own.flatMap(({ receipt }) => (receipt ? { ...receipt, itemId: storedId(receipt.itemId) } : []));
    return { rows: own, record: { kind: kind === 'opening' ? 'OPENING' : 'RECEIVE', party, reference, day, lines } };
  });
}
