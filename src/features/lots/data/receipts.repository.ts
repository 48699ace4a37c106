import { inBulk } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { Day } from '@/shared/utils/day';
import type { Lot } from '@/stock/types';

export interface ReceivedLot extends Lot {
  /** Null where only a count or a merge brought its stock. */
  lastReceivedOn: Day | null;
}

// A lot with no number or date may take an item's every movement for years, so it is found from the item's newest receipts.
const LAST_RECEIPTS = `
  SELECT iif(l.lot_no = '' AND l.expiry IS NULL,
    (SELECT day FROM standing_movements WHERE item_id = l.item_id AND +lot_id = l.id AND type = 'RECEIVE' ORDER BY day DESC LIMIT 1),
    (SELECT max(day) FROM standing_movements WHERE lot_id = l.id AND +type = 'RECEIVE')) AS day
  FROM json_each(:rows) j LEFT JOIN lots l ON l.id = j.value`;

/** Adds the day of each lot's latest receipt. A lot that was emptied and filled again is not as old as its first. */
export async function withLastReceipts(sql: Sql, lots: readonly Lot[]): Promise<ReceivedLot[]> {
  const rows = await inBulk<{ day: Day | null }>(
    sql,
    LAST_RECEIPTS,
    lots.map((lot) => lot.id),
  );
  return lots.map((lot, index) => ({ ...lot, lastReceivedOn: rows[index]?.day ?? null }));
}
