import type { Sql } from '@/database/connection';
import { countStore } from '@/database/stores/counts';
import { IN_SCOPE } from '@/database/stores/counts/fragments';
import { lotStore } from '@/database/stores/lots';
import { readItem } from '@/features/items/data/items.repository';
import { countedFrom } from '@/features/scan/inForms';
import type { Match } from '@/features/scan/lookUp';
import { scanLine } from '@/features/scan/scanLine';
import { found } from '@/stock/refusal';
import type { Item, ItemLotIdentity, Lot, Quantity } from '@/stock/types';

/** The most lots that a question can offer. */
export const MAX_LOT_CHOICES = 5;

export interface CountScan {
  item: Item;
  /** Without an id where the ledger lacks it. For a code that names no lot, the item's first. */
  lot: Lot | ItemLotIdentity;
  /** For a code that names no lot: the item's lots in stock, up to one more than can be offered. */
  candidates: Lot[];
  /** What the code stands for, where it says. */
  qty: Quantity | null;
  /** The count does not cover the item, and has no line for the lot. */
  isOutsider: boolean;
}

export async function readCountScan(sql: Sql, match: Match): Promise<CountScan> {
  const lot = await countedFrom(sql, match);
  const item = found(await readItem(sql, lot.itemId), 'item');
  const { lotNo, expiry, qty } = scanLine(match, item);
  const covered = await sql.first(
    `SELECT 1 FROM count_sessions s CROSS JOIN items i ON i.id = :itemId WHERE s.state = 'OPEN' AND ${IN_SCOPE}`,
    { itemId: item.id },
  );
  return {
    item,
    lot,
    qty,
    candidates: lotNo === null && expiry === null ? await lotStore(sql).inStock(item.id, MAX_LOT_CHOICES + 1) : [],
    isOutsider: !covered && !(await countStore(sql).lineFor(lot)),
  };
}
