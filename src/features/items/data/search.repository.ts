import type { Sql } from '@/database/connection';

import { readMatchingItems, type ItemQuery, type ListedItem } from './items.repository';
import { searchLots, type FoundLot, type LotRank } from './lotSearch.repository';

type Found = { item: ListedItem } | { lot: FoundLot };

/** `step` is the place in `STEPS` that found it. */
export type SearchHit = Found & { step: number };

type Step = (sql: Sql, query: ItemQuery, after: SearchHit | null) => Promise<Found[]>;

const items =
  (exact: boolean): Step =>
  async (sql, query, after) =>
    (await readMatchingItems(sql, query, exact, after && 'item' in after ? after.item : null)).map((item) => ({ item }));

const lots =
  (rank: LotRank): Step =>
  async (sql, query, after) =>
    (await searchLots(sql, query, rank, after && 'lot' in after ? after.lot : null)).map((lot) => ({ lot }));

const STEPS = [items(true), lots('exact'), items(false), lots('starting'), lots('holding'), lots('renumbered')];

/** Exact codes and lot numbers first, then other items, then other lots. Later steps are slower, so each starts a page of its own. */
export async function readSearchPage(sql: Sql, query: ItemQuery, after: SearchHit | null): Promise<SearchHit[]> {
  for (const [step, read] of STEPS.entries()) {
    if (after && step < after.step) continue;
    const found = await read(sql, query, after?.step === step ? after : null);
    if (found.length > 0) return found.map((hit) => ({ ...hit, step }));
  }
  return [];
}
