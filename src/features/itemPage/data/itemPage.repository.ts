import type { Sql } from '@/database/connection';
import { readItemStock } from '@/features/items/data/items.repository';
import { withLastReceipts } from '@/features/lots/data/receipts.repository';
import type { Day } from '@/shared/utils/day';

/** An item with its first lots in stock, and how much of it is on hold. */
export async function readItemOverview(sql: Sql, itemId: number, today: Day, lotLimit: number) {
  const stock = await readItemStock(sql, itemId, today, lotLimit);
  if (!stock) return null;
  // The plus makes SQLite go through the few held lots, not through all of the item's.
  const held = await sql.first<{ qty: number }>(
    'SELECT ifnull(sum(qty), 0) AS qty FROM lots WHERE id IN held_lots AND +item_id = :itemId',
    { itemId },
  );
  return { ...stock, lots: await withLastReceipts(sql, stock.lots), heldQty: held?.qty ?? 0 };
}
