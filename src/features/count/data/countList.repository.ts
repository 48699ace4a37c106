import { COUNT_PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { countStore } from '@/database/stores/counts';
import { countLotColumns, FIGURE_COLUMNS, HAS_MOVED, WITH_FIGURE, WITH_LOT_AND_ITEM } from '@/database/stores/counts/fragments';
import { FEFO_ORDER, lotStore, NEVER_DUE } from '@/database/stores/lots';
import { matchesSearch, searchWords } from '@/features/items/data/items.repository';
import { foldText } from '@/shared/utils/text';
import type { CountScope } from '@/stock/ports/counts';
import type { PlacedLine } from '@/stock/rules/count';
import type { ItemLotIdentity } from '@/stock/types';

import { isExtra } from './progress.repository';

/** A position in the list's order: by item name, and within an item as FEFO has it. */
export interface ListPosition {
  nameKey: string;
  itemId: number;
  due: string;
  receivedOn: string;
  serial: number;
}

export interface ListedLine extends PlacedLine, ListPosition {
  /** 1 where the book has changed since the count began. */
  changed: number;
}

export type ListFilter = 'all' | 'uncounted' | 'differences';

export interface ListQuery extends CountScope {
  placeId: number;
  filter: ListFilter;
  search: string;
}

const FILTERS: Record<ListFilter, string> = {
  all: 'true',
  uncounted: 'f.qty IS NULL',
  differences: `(c.counted_qty <> ifnull(l.qty, 0) OR f.unreadable IS NOT NULL OR (f.qty IS NOT NULL AND ${HAS_MOVED}))`,
};

const COLUMNS = `${countLotColumns()}, ${FIGURE_COLUMNS}, ifnull(l.last_movement_id > s.after_movement_id, 0) AS changed,
  i.name_key AS nameKey`;

const ITEM_MATCHES = matchesSearch(':words');

// One sweep of the lots' index is much quicker than looking into it for every item. The hint keeps it off the larger table.
const MAY_MATCH = `(:search = '' OR ${ITEM_MATCHES}
  OR i.id IN (SELECT item_id FROM lots INDEXED BY lots_fefo WHERE qty > 0 AND instr(lot_key, :search) > 0))`;

/** The rest of the position's item, the items after it, and the lots that only a line puts on the list. */
function pageOf(query: ListQuery): string {
  const wanted = (lotKey: string) =>
    `${FILTERS[query.filter]} AND (:search = '' OR instr(${lotKey}, :search) > 0 OR ${ITEM_MATCHES})`;
  // Unary + keeps SQLite on the index that gives the items in order.
  const inScope = `(:scopeCategory IS NULL OR +i.category = :scopeCategory) ${query.scopeItemId === null ? '' : 'AND i.id = :scopeItemId'}`;
  // The hint makes SQLite walk each item's lots in the list's order, so that it can stop after a page.
  const inStock = (items: string, order: string) => `
    SELECT * FROM (
      SELECT ${COLUMNS}, l.due, l.received_on AS receivedOn, l.id AS serial
      FROM count_sessions s CROSS JOIN items i CROSS JOIN lots l INDEXED BY lots_fefo ON l.item_id = i.id AND l.qty > 0
        LEFT JOIN count_lines c ON c.lot_id = l.id AND c.session_id = s.id ${WITH_FIGURE}
      WHERE s.id = (SELECT id FROM session) AND ${inScope} AND ${items} AND ${wanted('l.lot_key')} ORDER BY ${order} LIMIT ${COUNT_PAGE_SIZE})`;
  const later = '(i.name_key, i.id) > (:nameKey, :itemId)';
  const laterItems =
    query.scopeItemId === null
      ? inStock(`i.archived = 0 AND ${later} AND ${MAY_MATCH}`, `i.name_key, i.id, ${FEFO_ORDER}`)
      : inStock(later, FEFO_ORDER);
  return `
    WITH session AS (SELECT id FROM count_sessions WHERE state = 'OPEN')
    ${inStock(`i.id = :itemId AND (${FEFO_ORDER}) > (:due, :receivedOn, :serial)`, FEFO_ORDER)}
    UNION ALL ${laterItems}
    UNION ALL
    SELECT * FROM (
      SELECT ${COLUMNS}, coalesce(l.due, c.new_expiry, '${NEVER_DUE}') AS due, ifnull(l.received_on, 'found') AS receivedOn,
        ifnull(l.id, c.id) AS serial
      FROM count_sessions s CROSS JOIN count_lines c ON c.session_id = s.id ${WITH_LOT_AND_ITEM} ${WITH_FIGURE}
      WHERE s.state = 'OPEN' AND ${isExtra(query)} AND ${wanted('ifnull(l.lot_key, c.new_lot_key)')})
    WHERE (nameKey, itemId, due, receivedOn, serial) > (:nameKey, :itemId, :due, :receivedOn, :serial)
    ORDER BY nameKey, itemId, due, receivedOn, serial LIMIT ${COUNT_PAGE_SIZE}`;
}

const TOP: ListPosition = { nameKey: '', itemId: 0, due: '', receivedOn: '', serial: 0 };

/** The open count's lots, with their figures in one place: those in its scope that hold stock, and any other that has a line. */
export function readListPage(sql: Sql, query: ListQuery, after: ListPosition | null): Promise<ListedLine[]> {
  const { scopeItemId, scopeCategory, placeId, search } = query;
  const words = JSON.stringify(searchWords(search));
  return sql.all(pageOf(query), { ...(after ?? TOP), scopeItemId, scopeCategory, placeId, words, search: foldText(search) });
}

/** Lots shown above the one at which the list opens. */
const LEAD_IN = 3;

/** Where the list starts when it is opened at a lot: at its item, or in a long item just above the lot. */
export function readPositionBefore(sql: Sql, lotId: number): Promise<ListPosition | null> {
  return sql.first(
    `SELECT i.name_key AS nameKey, i.id AS itemId, ifnull(above.due, '') AS due, ifnull(above.received_on, '') AS receivedOn,
       ifnull(above.id, 0) AS serial
     FROM lots own JOIN items i ON i.id = own.item_id LEFT JOIN lots above ON above.id = (
       SELECT l.id FROM lots l WHERE l.item_id = own.item_id AND l.qty > 0 AND (${FEFO_ORDER}) < (own.due, own.received_on, own.id)
       ORDER BY ${FEFO_ORDER.replaceAll(',', ' DESC,')} DESC LIMIT 1 OFFSET ${LEAD_IN})
     WHERE own.id = :lotId`,
    { lotId },
  );
}

export async function readFirstLotId(sql: Sql, itemId: number): Promise<number | undefined> {
  return (await lotStore(sql).inStock(itemId, 1))[0]?.id;
}

export async function readPlacedLine(sql: Sql, lot: ItemLotIdentity, placeId: number): Promise<PlacedLine | null> {
  return (await countStore(sql).inPlace([lot], placeId))[0] ?? null;
}
