import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { countStore, LINE_COLUMNS, NEEDS_SETTLING } from '@/database/stores/counts';
import { FEFO_ORDER, NEVER_DUE } from '@/database/stores/lots';
import { matchesSearch, searchWords } from '@/features/items/data/items.repository';
import { foldText } from '@/shared/utils/text';
import type { OpenCount } from '@/stock/ports/counts';
import type { CountLine } from '@/stock/rules/count';

export interface CountProgress extends OpenCount {
  scopeName: string | null;
  countedLots: number;
  /** All the lots on the sheet. */
  sheetLots: number;
  /** Those of them that are found, empty or outside the scope. */
  extraLots: number;
}

export async function readProgress(sql: Sql): Promise<CountProgress | null> {
  const count = await countStore(sql).open();
  if (!count) return null;
  const figures = await sql.first<Omit<CountProgress, keyof OpenCount>>(
    `SELECT scopeName, countedLots, extraLots, extraLots + inStock AS sheetLots FROM (
       SELECT (SELECT name FROM items WHERE id = s.scope_item_id) AS scopeName, s.counted_lots AS countedLots,
         (SELECT count(*) FROM count_lines INDEXED BY count_lines_extra WHERE session_id = s.id AND extra = 1) AS extraLots,
         iif(s.scope_item_id IS NULL, (SELECT lots_in_stock FROM tallies),
           (SELECT count(*) FROM lots WHERE item_id = s.scope_item_id AND qty > 0)) AS inStock
       FROM count_sessions s WHERE s.id = ?)`,
    count.id,
  );
  return figures && { ...count, ...figures };
}

/** A place in the sheet's order: by item name, and within an item as FEFO has it. */
export interface SheetPlace {
  nameKey: string;
  itemId: number;
  due: string;
  receivedAt: string;
  serial: number;
}

export interface SheetLine extends CountLine, SheetPlace {
  itemName: string;
  unit: string;
  unitsPerBox: number | null;
  /** 1 where the book has changed since the count began. */
  changed: number;
}

export type SheetFilter = 'all' | 'uncounted' | 'differences';

export interface SheetQuery {
  scopeItemId: number | null;
  filter: SheetFilter;
  search: string;
}

const FILTERS: Record<SheetFilter, string> = { all: '1', uncounted: 'c.counted_qty IS NULL', differences: NEEDS_SETTLING };

const SHEET_COLUMNS = `${LINE_COLUMNS}, i.name AS itemName, i.unit, i.units_per_box AS unitsPerBox,
  ifnull(l.last_movement_id > s.after_movement_id, 0) AS changed, i.name_key AS nameKey`;

// Parameters: 1–5 the place to read on from, 6 the search, 7 its words, 8 the item in scope.
function pageOf({ scopeItemId, filter }: SheetQuery): string {
  const itemMatches = `instr(i.search_key, ?7 ->> 0) > 0 AND ${matchesSearch('?7')}`;
  const wanted = (lotKey: string) => `${FILTERS[filter]} AND (?6 = '' OR instr(${lotKey}, ?6) > 0 OR ${itemMatches})`;
  // One sweep of the lots' index is much quicker than looking into it for every item.
  const worthOpening = `(?6 = '' OR ${itemMatches} OR i.id IN (SELECT item_id FROM lots INDEXED BY lots_fefo WHERE qty > 0 AND instr(lot_key, ?6) > 0))`;
  const inStock = (items: string, order: string) => `
    SELECT * FROM (
      SELECT ${SHEET_COLUMNS}, l.due, l.received_on AS receivedAt, l.id AS serial
      FROM count_sessions s CROSS JOIN items i CROSS JOIN lots l INDEXED BY lots_fefo ON l.item_id = i.id AND l.qty > 0
        LEFT JOIN count_lines c ON c.lot_id = l.id AND c.session_id = s.id
      WHERE s.id = (SELECT id FROM session) AND ${items} AND ${wanted('l.lot_key')} ORDER BY ${order} LIMIT ${PAGE_SIZE})`;
  const laterItems =
    scopeItemId === null
      ? inStock(
          `i.archived = 0 AND (i.name_key, i.id) > (?1, ?2) AND ?8 IS NULL AND ${worthOpening}`,
          `i.name_key, i.id, ${FEFO_ORDER}`,
        )
      : inStock('i.id = ?8 AND (i.name_key, i.id) > (?1, ?2)', FEFO_ORDER);
  return `
    WITH session AS (SELECT id FROM count_sessions WHERE state = 'OPEN')
    ${inStock(`i.id = ?2 AND i.id = ifnull(?8, ?2) AND (${FEFO_ORDER}) > (?3, ?4, ?5)`, FEFO_ORDER)}
    UNION ALL ${laterItems}
    UNION ALL
    SELECT * FROM (
      SELECT ${SHEET_COLUMNS}, coalesce(l.due, c.new_expiry, '${NEVER_DUE}') AS due, ifnull(l.received_on, 'found') AS receivedAt,
        ifnull(l.id, c.id) AS serial
      FROM count_sessions s CROSS JOIN count_lines c INDEXED BY count_lines_extra ON c.session_id = s.id AND c.extra = 1
        CROSS JOIN items i ON i.id = c.item_id LEFT JOIN lots l ON l.id = c.lot_id
      WHERE s.state = 'OPEN' AND ${wanted('ifnull(l.lot_key, lower(c.new_lot_no))')})
    WHERE (nameKey, itemId, due, receivedAt, serial) > (?1, ?2, ?3, ?4, ?5)
    ORDER BY nameKey, itemId, due, receivedAt, serial LIMIT ${PAGE_SIZE}`;
}

const TOP: SheetPlace = { nameKey: '', itemId: 0, due: '', receivedAt: '', serial: 0 };

/** The open count's lots: those in its scope that hold stock, and any other that has a line. */
export function readSheetPage(sql: Sql, query: SheetQuery, after: SheetPlace | null): Promise<SheetLine[]> {
  const { nameKey, itemId, due, receivedAt, serial } = after ?? TOP;
  const words = JSON.stringify(searchWords(query.search));
  return sql.all(pageOf(query), nameKey, itemId, due, receivedAt, serial, foldText(query.search), words, query.scopeItemId);
}

/** Lots shown above the one at which the sheet opens. */
const LEAD_IN = 3;

/** Where the sheet starts when it is opened at a lot: at its item, or in a long item just above the lot. */
export async function readPlaceBefore(sql: Sql, lotId: number): Promise<SheetPlace | null> {
  return sql.first(
    `SELECT i.name_key AS nameKey, i.id AS itemId, ifnull(above.due, '') AS due, ifnull(above.received_on, '') AS receivedAt,
       ifnull(above.id, 0) AS serial
     FROM lots own JOIN items i ON i.id = own.item_id LEFT JOIN lots above ON above.id = (
       SELECT l.id FROM lots l WHERE l.item_id = own.item_id AND l.qty > 0 AND (${FEFO_ORDER}) < (own.due, own.received_on, own.id)
       ORDER BY ${FEFO_ORDER.replaceAll(',', ' DESC,')} DESC LIMIT 1 OFFSET ${LEAD_IN})
     WHERE own.id = ?`,
    lotId,
  );
}
