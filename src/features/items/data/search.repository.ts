import type { Sql } from '@/database/connection';
import { searchLots, type NamedLot } from '@/features/lots/data/lots.repository';

import { readItemPage, type ListedItem } from './items.repository';

export type SearchHit = { item: ListedItem } | { lot: NamedLot };

/** The items that match, and after them the lots whose number does. Lots take longer to search, so they start a page of their own. */
export async function readSearchPage(
  sql: Sql,
  query: Parameters<typeof readItemPage>[1],
  after: SearchHit | null,
): Promise<SearchHit[]> {
  const afterLot = after && 'lot' in after ? after.lot : null;
  const items = afterLot ? [] : await readItemPage(sql, query, after && 'item' in after ? after.item : null);
  if (items.length > 0 || query.filter !== 'active') return items.map((item) => ({ item }));
  return (await searchLots(sql, query.search, afterLot)).map((lot) => ({ lot }));
}
