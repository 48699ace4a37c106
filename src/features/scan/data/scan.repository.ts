import type { Sql } from '@/database/connection';
import { ITEM_COLUMNS, itemStore, toItem, type ItemRow } from '@/database/stores/items';
import { LOT_COLUMNS } from '@/database/stores/lots';
import type { LotCodeReading } from '@/features/labels/lotCode';
import { readSuccessor } from '@/features/lots/data/lots.repository';
import { required } from '@/shared/utils/errors';
import { foldText } from '@/shared/utils/text';
import type { Item, Lot } from '@/stock/types';

import type { GoodsCode } from '../codes/gs1';

/** The active item that has this GTIN as any barcode, or else the latest archived one. */
export async function readItemByGtin(sql: Sql, gtin: string): Promise<Item | null> {
  const [active] = await itemStore(sql).activeByCodes([], [gtin]);
  if (active) return active;
  const archived = await sql.first<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items i WHERE i.archived = 1
       AND (i.gtin14 = :gtin OR '0' || i.ean13 = :gtin OR +i.id IN (SELECT item_id FROM item_packs WHERE gtin = :gtin))
     ORDER BY +i.updated_at DESC LIMIT 1`,
    { gtin },
  );
  return archived && toItem(archived);
}

export async function hasLotNumber(sql: Sql, itemId: number, lotNo: string): Promise<boolean> {
  return (await sql.first('SELECT 1 FROM lots WHERE item_id = :itemId AND lot_no = :lotNo LIMIT 1', { itemId, lotNo })) !== null;
}

/** The lot that a label leads to: the one that it names, or the one that took that over. */
export async function readLabelledLot(sql: Sql, code: LotCodeReading): Promise<{ lot: Lot; item: Item } | null> {
  const condition = 'uuid' in code ? 'l.uuid = :uuid' : "l.id = :lotId AND l.uuid LIKE '%' || :uuidEnd";
  const named = await sql.first<Lot>(`SELECT ${LOT_COLUMNS} FROM lots l WHERE ${condition}`, code);
  if (!named) return null;
  return { lot: await readSuccessor(sql, named), item: required(await itemStore(sql).byId(named.itemId), 'item of the lot') };
}

/** Up to two lots in stock that agree with every part given, which is enough to tell none from one and from several. */
export function readMatchingLots(
  sql: Sql,
  itemId: number | null,
  { lotNo, expiry }: Pick<GoodsCode, 'lotNo' | 'expiry'>,
): Promise<Lot[]> {
  const conditions = [
    'l.qty > 0',
    itemId !== null && 'l.item_id = :itemId',
    lotNo !== null && 'l.lot_no = :lotNo',
    // Without an item, only the folded number has an index.
    itemId === null && lotNo !== null && 'l.lot_key = :lotKey',
    expiry !== null && 'l.due = :expiry',
  ].filter(Boolean);
  const values = { itemId, lotNo, lotKey: foldText(lotNo ?? ''), expiry };
  return sql.all(`SELECT ${LOT_COLUMNS} FROM lots l WHERE ${conditions.join(' AND ')} LIMIT 2`, values);
}
