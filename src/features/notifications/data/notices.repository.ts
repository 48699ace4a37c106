import { NAMES_PER_LINE } from '@/config/notifications';
import { inBulk } from '@/database/bulk';
import type { Database, Sql } from '@/database/connection';
import { NEVER_DUE } from '@/database/stores/lots';
import { IS_LOW } from '@/features/items/data/items.repository';
import type { Day } from '@/shared/utils/day';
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
     FROM (SELECT due, count(*) AS count FROM lots INDEXED BY lots_by_due WHERE qty > 0 AND due >= ? AND due < '${NEVER_DUE}'
           GROUP BY due ORDER BY due LIMIT ?) days
     CROSS JOIN lots l ON l.id IN (SELECT id FROM lots WHERE qty > 0 AND due = days.due ORDER BY id LIMIT ${NAMES_PER_LINE})
     CROSS JOIN items i ON i.id = l.item_id ORDER BY days.due, l.id`,
    from,
    limit,
  );
  const days = new Map<Day, LotGroup>();
  for (const { count, ...lot } of rows) days.set(lot.expiry, { count, named: [...(days.get(lot.expiry)?.named ?? []), lot] });
  return days;
}

/** Lots that gained stock or were corrected from the instant `since` on, with an expiry from `from` to just before `before`. */
export async function readArrivals(sql: Sql, query: { since: Date; from: Day; before: Day; except: Day }): Promise<LotGroup> {
  const rows = await sql.all<NoticedLot & { count: number }>(
    `${NOTICED_LOTS}, count(*) OVER () AS count
     FROM (SELECT m.lot_id FROM operations o CROSS JOIN movements m ON m.operation_id = o.id WHERE o.at >= ?1 AND m.qty > 0
           UNION SELECT c.lot_id FROM operations o CROSS JOIN lot_corrections c ON c.operation_id = o.id WHERE o.at >= ?1) arrived
     CROSS JOIN lots l ON l.id = arrived.lot_id CROSS JOIN items i ON i.id = l.item_id
     WHERE l.qty > 0 AND l.due >= ?2 AND l.due < ?3 AND l.due <> ?4 ORDER BY l.due, l.id LIMIT ${NAMES_PER_LINE}`,
    ...[query.since.toISOString(), query.from, query.before, query.except],
  );
  return { named: rows, count: rows[0]?.count ?? 0 };
}

export type DroppedItem = Pick<Item, 'id' | 'name' | 'unit' | 'onHand' | 'safetyStock'>;

/** Low items that have not been announced. One that never had stock taken out has not dropped: it is only new. */
export function readDrops(sql: Sql): Promise<DroppedItem[]> {
  return sql.all(
    `SELECT i.id, i.name, i.unit, i.on_hand AS onHand, i.safety_stock AS safetyStock FROM items i INDEXED BY items_low
     WHERE ${IS_LOW} AND CASE WHEN i.id IN low_stock_notices THEN 0
       ELSE EXISTS (SELECT 1 FROM movements WHERE item_id = i.id AND qty < 0) END
     ORDER BY i.name_key, i.id`,
  );
}

export async function rememberDrops(database: Database, items: readonly DroppedItem[]): Promise<void> {
  const statement = 'INSERT OR IGNORE INTO low_stock_notices SELECT id FROM items WHERE id IN (SELECT value FROM json_each(?1))';
  await database.write((sql) =>
    inBulk(
      sql,
      statement,
      items.map(({ id }) => id),
    ),
  );
}

const RECOVERED = `low_stock_notices WHERE NOT EXISTS (SELECT 1 FROM items i WHERE i.id = item_id AND ${IS_LOW})`;

/** Lets items that have recovered be announced again. It writes only where there are some, since a write refreshes every screen. */
export async function forgetRecovered(database: Database): Promise<void> {
  if (await database.read((sql) => sql.first(`SELECT 1 FROM ${RECOVERED} LIMIT 1`))) {
    await database.write((sql) => sql.run(`DELETE FROM ${RECOVERED}`));
  }
}
