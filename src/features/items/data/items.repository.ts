import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { expiredOn } from '@/database/stockRules';
import { ITEM_COLUMNS, itemStore, toItem, type ItemRow } from '@/database/stores/items';
import { lotStore, NEVER_DUE } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import { foldText } from '@/shared/utils/text';
import type { Item, Lot } from '@/stock/types';

export type ItemFilter = 'active' | 'low' | 'archived';

export interface ListedItem extends Item {
  nearestExpiry: Day | null;
  /** The part of `onHand` that has expired. */
  expiredQty: number;
}

const FILTERS: Record<ItemFilter, string> = {
  active: 'items i WHERE i.archived = 0',
  low: 'low_items i WHERE true',
  archived: 'items i WHERE i.archived = 1',
};

/** `?1` is today. */
const LISTED_COLUMNS = `${ITEM_COLUMNS},
  nullif((SELECT min(due) FROM lots INDEXED BY lots_fefo WHERE item_id = i.id AND qty > 0), '${NEVER_DUE}') AS nearestExpiry,
  (SELECT ifnull(sum(qty), 0) FROM lots l INDEXED BY lots_fefo WHERE item_id = i.id AND ${expiredOn('?1')}) AS expiredQty`;

type ListedRow = ItemRow & Pick<ListedItem, 'nearestExpiry' | 'expiredQty'>;

const toListed = (row: ListedRow): ListedItem => ({ ...row, ...toItem(row) });

/** Over `items i`: every word of the search is somewhere in the name, SKU or barcodes. `words` is a parameter bound to `searchWords(…)`. */
export const matchesSearch = (words: string) =>
  `NOT EXISTS (SELECT 1 FROM json_each(${words}) WHERE instr(i.search_key, value) = 0)`;

export const searchWords = (search: string): string[] => foldText(search).split(/\s+/).filter(Boolean);

/** Items by name. */
export async function readItemPage(
  sql: Sql,
  query: { filter: ItemFilter; search: string; today: Day },
  after: Item | null,
): Promise<ListedItem[]> {
  const words = searchWords(query.search);
  // The plain test of the first word spares most items the dearer test of them all.
  const rows = await sql.all<ListedRow>(
    `SELECT ${LISTED_COLUMNS} FROM ${FILTERS[query.filter]} AND (i.name_key, i.id) > (?2, ?3)
       AND instr(i.search_key, ?4) > 0 AND ${matchesSearch('?5')}
     ORDER BY i.name_key, i.id LIMIT ${PAGE_SIZE}`,
    ...[query.today, foldText(after?.name ?? ''), after?.id ?? 0, words[0] ?? '', JSON.stringify(words)],
  );
  return rows.map(toListed);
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
  const row = await sql.first<ListedRow>(`SELECT ${LISTED_COLUMNS} FROM items i WHERE i.id = ?2`, today, itemId);
  if (!row) return null;
  const lots = await lotStore(sql).inStock(itemId, lotLimit + 1);
  return { item: toListed(row), lots: lots.slice(0, lotLimit), hasMoreLots: lots.length > lotLimit };
}
