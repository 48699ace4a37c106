import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { expiredOn } from '@/database/stockRules';
import { ITEM_COLUMNS, itemStore, toItem, type ItemRow } from '@/database/stores/items';
import { lotStore, NEVER_DUE } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import { foldText, sortKey } from '@/shared/utils/text';
import { valueOrFault } from '@/stock/refusal';
import { readGtin } from '@/stock/rules/gtin';
import type { Item, Lot } from '@/stock/types';

export const ITEM_FILTERS = ['active', 'low', 'archived'] as const;
export type ItemFilter = (typeof ITEM_FILTERS)[number];

export interface ItemQuery {
  filter: ItemFilter;
  search: string;
  today: Day;
}

export interface ListedItem extends Item {
  nearestExpiry: Day | null;
  /** The part of `onHand` that has expired. */
  expiredQty: number;
  /** 1 where another active item has the same name. */
  hasNamesake: number;
  /** The search is its whole name, SKU or barcode. */
  exact?: boolean;
}

const FILTERS: Record<ItemFilter, string> = {
  active: 'items i WHERE i.archived = 0',
  low: 'low_items i WHERE true',
  archived: 'items i WHERE i.archived = 1',
};

/** The hints keep SQLite off lots_by_identity, which also holds every emptied lot. */
const LISTED_COLUMNS = `${ITEM_COLUMNS},
  nullif((SELECT min(due) FROM lots INDEXED BY lots_fefo WHERE item_id = i.id AND qty > 0), '${NEVER_DUE}') AS nearestExpiry,
  (SELECT ifnull(sum(qty), 0) FROM lots l INDEXED BY lots_fefo WHERE item_id = i.id AND ${expiredOn(':today')}) AS expiredQty,
  EXISTS (SELECT 1 FROM items WHERE archived = 0 AND name_key = i.name_key AND id <> i.id) AS hasNamesake`;

type ListedRow = ItemRow & Pick<ListedItem, 'nearestExpiry' | 'expiredQty' | 'hasNamesake'>;

const toListed = (row: ListedRow): ListedItem => ({ ...row, ...toItem(row) });

/**
 * Over `items i`: every word of the search is somewhere in the name, SKU or barcodes. `words` is a parameter bound to `searchWords(…)`.
 * The plain test of the first word spares most items the dearer test of them all.
 */
export const matchesSearch = (words: string) =>
  `(instr(i.search_key, (SELECT ifnull(${words} ->> 0, ''))) AND NOT EXISTS (SELECT 1 FROM json_each(${words}) WHERE instr(i.search_key, value) = 0))`;

export const searchWords = (search: string): string[] => foldText(search).split(/\s+/).filter(Boolean);

const MATCHES = matchesSearch(':words');
// The search key has a line for each name and code.
const IS_EXACT = `(instr(i.search_key, :whole) AND instr(char(10) || i.search_key || char(10), char(10) || :whole || char(10))
  OR instr(i.search_key, :barcode))`;

function searchValues(search: string) {
  const words = searchWords(search);
  const [gtin] = valueOrFault(readGtin(search));
  // No key holds a tab, so other text matches no barcode.
  const barcode = gtin?.replace(/^0/, '') ?? '\t';
  return { words: JSON.stringify(words), whole: foldText(search), barcode };
}

/** Items by name: those whose name, SKU or barcode is the search, or the others that match it. */
export async function readMatchingItems(sql: Sql, query: ItemQuery, exact: boolean, after: Item | null): Promise<ListedItem[]> {
  const values = searchValues(query.search);
  const listsAll = values.whole === '';
  if (exact && listsAll) return [];
  const match = exact ? IS_EXACT : listsAll ? 'true' : `${MATCHES} AND NOT ${IS_EXACT}`;
  const rows = await sql.all<ListedRow>(
    `SELECT ${LISTED_COLUMNS} FROM ${FILTERS[query.filter]} AND (i.name_key, i.id) > (:afterKey, :afterId) AND ${match}
     ORDER BY i.name_key, i.id LIMIT ${PAGE_SIZE}`,
    { ...values, today: query.today, afterKey: sortKey(after?.name ?? ''), afterId: after?.id ?? 0 },
  );
  return rows.map((row) => ({ ...toListed(row), exact }));
}

/** The items that match, exact matches first. */
export async function readItemPage(sql: Sql, query: ItemQuery, after: ListedItem | null): Promise<ListedItem[]> {
  if (after && !after.exact) return readMatchingItems(sql, query, false, after);
  const exact = await readMatchingItems(sql, query, true, after);
  return exact.length >= PAGE_SIZE ? exact : [...exact, ...(await readMatchingItems(sql, query, false, null))];
}

export async function hasItemMatch(sql: Sql, { filter, search }: Omit<ItemQuery, 'today'>): Promise<boolean> {
  return (
    (await sql.first(`SELECT 1 FROM ${FILTERS[filter]} AND (${MATCHES} OR ${IS_EXACT}) LIMIT 1`, searchValues(search))) !== null
  );
}

export function readItem(sql: Sql, itemId: number): Promise<Item | null> {
  return itemStore(sql).byId(itemId);
}

export interface ItemStock {
  item: ListedItem;
  /** The first lots that hold stock, in FEFO order. */
  lots: Lot[];
  hasMoreLots: boolean;
}

export async function readItemStock(sql: Sql, itemId: number, today: Day, lotLimit: number): Promise<ItemStock | null> {
  const row = await sql.first<ListedRow>(`SELECT ${LISTED_COLUMNS} FROM items i WHERE i.id = :itemId`, { today, itemId });
  if (!row) return null;
  const lots = await lotStore(sql).inStock(itemId, lotLimit + 1);
  return { item: toListed(row), lots: lots.slice(0, lotLimit), hasMoreLots: lots.length > lotLimit };
}
