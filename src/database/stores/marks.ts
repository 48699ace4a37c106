import type { MarkStore } from '@/stock/ports/marks';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';

export function markStore(sql: Sql): MarkStore {
  return {
    setReduced: (lotId, reduced) =>
      sql.run(reduced ? 'INSERT OR IGNORE INTO reduced_lots VALUES (:lotId)' : 'DELETE FROM reduced_lots WHERE lot_id = :lotId', {
        lotId,
      }),
    async setOrderQuantities(quantities, day) {
      const rows = quantities.map(({ itemId, qty }) => [itemId, qty]);
      await inBulk(sql, `DELETE FROM order_quantities WHERE item_id IN (SELECT item_id FROM ${jsonRows('item_id, qty')})`, rows);
      await inBulk(
        sql,
        `INSERT INTO order_quantities SELECT *, :day FROM ${jsonRows('item_id, qty')} WHERE qty IS NOT NULL`,
        rows,
        { day },
      );
    },
  };
}
