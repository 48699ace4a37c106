import { inBulk } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { readRates } from '@/features/outlook/data/basis.repository';
import type { Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import type { Rate } from '@/stock/rules/outlook';
import type { ItemLotIdentity, Lot } from '@/stock/types';
import type { ItemFacts } from '@/store/recordDraft';

export interface ReceiptFacts extends ItemFacts {
  /** Of its newest receipt that has one. */
  lastCost: number | null;
  /** The lots that hold stock. */
  lots: readonly Lot[];
  /** The lots on hold, emptied ones too. */
  held: readonly ItemLotIdentity[];
  rate: Rate | null;
}

const LAST_COSTS = `
  SELECT j.value AS itemId,
    (SELECT unit_cost FROM standing_movements WHERE item_id = j.value AND unit_cost IS NOT NULL ORDER BY day DESC, id DESC LIMIT 1) AS cost
  FROM json_each(:rows) j`;

const HELD_LOTS = `
  SELECT l.item_id AS itemId, l.lot_no AS lotNo, l.expiry FROM held_lots h CROSS JOIN lots l ON l.id = h.id
  WHERE l.item_id IN (SELECT value FROM json_each(:rows))`;

export async function readReceiptFacts(sql: Sql, itemIds: readonly number[], today: Day): Promise<ReceiptFacts[]> {
  if (itemIds.length === 0) return [];
  const { items, lots } = repositoryOn(sql);
  const itemOf = (row: { itemId: number }) => row.itemId;
  const costs = groupedBy(await inBulk<{ itemId: number; cost: number | null }>(sql, LAST_COSTS, itemIds), itemOf);
  const inStock = groupedBy(await lots.around(itemIds, []), itemOf);
  const held = groupedBy(await inBulk<ItemLotIdentity>(sql, HELD_LOTS, itemIds), itemOf);
  const rates = await readRates(sql, { today, itemId: itemIds.length === 1 ? itemIds[0] : undefined });
  return (await items.byIds(itemIds)).map((item) => ({
    item,
    lastCost: costs.get(item.id)?.[0]?.cost ?? null,
    lots: inStock.get(item.id) ?? [],
    held: held.get(item.id) ?? [],
    rate: rates.get(item.id) ?? null,
  }));
}
