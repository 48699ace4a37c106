import { inBulk } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { Day } from '@/shared/utils/day';
import type { Lot } from '@/stock/types';

export interface ReceivedLot extends Lot {
  /** Null where only a count or a merge brought its stock. */
  lastReceivedOn: Day | null;
}

/** Adds the day of each lot's latest receipt. A lot that was emptied and filled again is not as old as its first. */
export async function withLastReceipts(sql: Sql, lots: readonly Lot[]): Promise<ReceivedLot[]> {
  const rows = await inBulk<{ day: Day | null }>(
    sql,
    `SELECT (SELECT day FROM standing_movements WHERE lot_id = j.value AND +type = 'RECEIVE' ORDER BY operation_id DESC LIMIT 1) AS day
     FROM json_each(:rows) j`,
    lots.map((lot) => lot.id),
  );
  return lots.map((lot, index) => ({ ...lot, lastReceivedOn: rows[index]?.day ?? null }));
}
