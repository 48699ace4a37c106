import type { Sql } from '@/database/connection';
import { ITEM_COLUMNS, itemStore, toItem, type ItemRow } from '@/database/stores/items';
import { LOT_COLUMNS } from '@/database/stores/lots';
import { readSuccessor } from '@/features/lots/data/lots.repository';
import { required } from '@/shared/utils/errors';
import { foldText } from '@/shared/utils/text';
import type { Item, Lot } from '@/stock/types';

import type { GoodsCode } from '../codes/gs1';

/** The active item that has this GTIN as either barcode, or else the latest archived one. */
export async function readItemByGtin(sql: Sql, gtin: string): Promise<Item | null> {
  const [active] = await itemStore(sql).activeByCodes([], [gtin]);
  if (active) return active;
  const archived = await sql.first<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items i INDEXED BY items_by_name
     WHERE i.archived = 1 AND (i.gtin14 = ?1 OR '0' || i.ean13 = ?1) ORDER BY i.updated_at DESC LIMIT 1`,
    gtin,
  );
  return archived && toItem(archived);
}

/** The lot that a label leads to: the one that it names, or the one that took that over. */
export async function readLabelledLot(sql: Sql, uuid: string): Promise<{ lot: Lot; item: Item } | null> {
  const named = await sql.first<Lot>(`SELECT ${LOT_COLUMNS} FROM lots l WHERE l.uuid = ?`, uuid);
  if (!named) return null;
  return { lot: await readSuccessor(sql, named), item: required(await itemStore(sql).byId(named.itemId), 'item of the lot') };
}

/** Up to two lots in stock that agree with every part given, which is enough to tell none from one and from several. */
export function readMatchingLots(sql: Sql, itemId: number | null, { lotNo, expiry }: Omit<GoodsCode, 'gtin'>): Promise<Lot[]> {
  const tests = Object.entries({
    'l.item_id = ?': itemId,
    'l.lot_no = ?': lotNo,
    // Without an item, only the folded number has an index.
    'l.lot_key = ?': itemId === null && lotNo !== null ? foldText(lotNo) : null,
    'l.due = ?': expiry,
  }).filter(([, value]) => value !== null);
  const conditions = ['l.qty > 0', ...tests.map(([test]) => test)].join(' AND ');
  return sql.all(`SELECT ${LOT_COLUMNS} FROM lots l WHERE ${conditions} LIMIT 2`, ...tests.map(([, value]) => value));
}
