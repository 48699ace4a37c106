import type { CostedReceipt } from '@/stock/rules/value';

import { inBulk } from '../bulk';
import type { Sql } from '../connection';

/** Each lot's receipts that stand and have a cost, newest first, as `lotValue` and `changeValue` take them. */
export async function readCostedReceipts(sql: Sql, lotIds: readonly number[]): Promise<Map<number, CostedReceipt[]>> {
  const rows = await inBulk<CostedReceipt & { lotId: number }>(
    sql,
    `SELECT m.lot_id AS lotId, m.qty, m.unit_cost AS unitCost
     FROM json_each(:rows) j CROSS JOIN movements m ON m.lot_id = j.value CROSS JOIN operations o ON o.id = m.operation_id
     WHERE m.type = 'RECEIVE' AND m.unit_cost IS NOT NULL AND m.qty > 0 AND o.undone_by IS NULL ORDER BY m.id DESC`,
    lotIds,
  );
  const receipts = new Map(lotIds.map((id) => [id, [] as CostedReceipt[]]));
  for (const { lotId, ...receipt } of rows) receipts.get(lotId)?.push(receipt);
  return receipts;
}
