import { NAMES_PER_LINE } from '@/config/notifications';
import type { Sql } from '@/database/connection';
import { NEVER_DUE } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import type { Scale } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

export interface NoticedLot {
  itemName: string;
  lotNo: string;
  expiry: Day;
}

/** The first few lots of a group, and the size of all of it. */
export interface LotGroup {
  named: NoticedLot[];
  count: number;
}

const NOTICED_LOTS = 'SELECT i.name AS itemName, l.lot_no AS lotNo, l.expiry';

/** The lots in stock on each of the nearest `limit` expiry days from `from`. It reads no history. */
export async function readExpiryDays(sql: Sql, from: Day, limit: number): Promise<Map<Day, LotGroup>> {
  const rows = await sql.all<NoticedLot & { count: number }>(
    `${NOTICED_LOTS}, days.count
     FROM (SELECT due, count(*) AS count FROM lots WHERE qty > 0 AND due >= :from AND due < '${NEVER_DUE}'
           GROUP BY due ORDER BY due LIMIT :limit) days
     CROSS JOIN lots l ON l.id IN (SELECT id FROM lots WHERE qty > 0 AND due = days.due ORDER BY id LIMIT ${NAMES_PER_LINE})
     CROSS JOIN items i ON i.id = l.item_id ORDER BY days.due, l.id`,
    { from, limit },
  );
  const days = new Map<Day, LotGroup>();
  for (const { count, ...lot } of rows) days.set(lot.expiry, { count, named: [...(days.get(lot.expiry)?.named ?? []), lot] });
  return days;
}

/** Lots inside the window of a day's notice that no notice has named. Those on the day itself, and at the edge, have lines of their own. */
export async function readUnannounced(sql: Sql, window: { from: Day; to: Day; day: Day }): Promise<LotGroup> {
  const rows = await sql.all<NoticedLot & { count: number }>(
    `${NOTICED_LOTS}, count(*) OVER () AS count FROM lots l CROSS JOIN items i ON i.id = l.item_id
     WHERE l.qty > 0 AND l.due >= :from AND l.due < :to AND l.due <> :day
       AND NOT EXISTS (SELECT 1 FROM announced_lots WHERE lot_id = l.id AND expiry = l.expiry)
     ORDER BY l.due, l.id LIMIT ${NAMES_PER_LINE}`,
    window,
  );
  return { named: rows, count: rows[0]?.count ?? 0 };
}

export type DroppedItem = Pick<Item, 'id' | 'name' | 'unit' | 'onHand' | 'safetyStock'> & Scale;

/** Low items that have not been announced. One that never had stock taken out has not dropped: it is only new. */
export function readDrops(sql: Sql): Promise<DroppedItem[]> {
  // CASE keeps the order of its tests, so the history of an item that is already announced is not read.
  return sql.all(
    `SELECT i.id, i.name, i.unit, i.fractional, i.on_hand AS onHand, i.safety_stock AS safetyStock FROM low_items i
     WHERE CASE WHEN i.id IN low_stock_notices THEN 0
       ELSE EXISTS (SELECT 1 FROM movements WHERE item_id = i.id AND qty < 0) END
     ORDER BY i.name_key, i.id`,
  );
}

/** Items that were announced as low, and no longer are. */
export async function readRecovered(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    `SELECT item_id AS id FROM low_stock_notices WHERE item_id NOT IN (SELECT id FROM low_items)`,
  );
  return rows.map(({ id }) => id);
}
