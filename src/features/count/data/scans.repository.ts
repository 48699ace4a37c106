import type { Sql } from '@/database/connection';
import { countStore } from '@/database/stores/counts';
import { IN_SCOPE } from '@/database/stores/counts/fragments';
import { FEFO_ORDER, LOT_COLUMNS, lotStore } from '@/database/stores/lots';
import { readItem } from '@/features/items/data/items.repository';
import { countedFrom } from '@/features/scan/inForms';
import type { Match } from '@/features/scan/lookUp';
import { scanLine } from '@/features/scan/scanLine';
import { foldText } from '@/shared/utils/text';
import { found } from '@/stock/refusal';
import { identityKey } from '@/stock/rules/lotIdentity';
import type { Item, ItemLotIdentity, Lot, Quantity } from '@/stock/types';

/** The most lots that a question can offer. */
export const MAX_LOT_CHOICES = 5;

export interface CountScan {
  item: Item;
  /** Without an id where the ledger lacks it. For a code that names no lot, the item's first. */
  lot: Lot | ItemLotIdentity;
  /** The lots that the code may mean, where it leaves that open. It may hold more than can be offered. */
  candidates: ItemLotIdentity[];
  /** It has no barcode, and so may be a label's second symbol. */
  continues: boolean;
  /** What the code stands for, where it says. */
  qty: Quantity | null;
  /** The count does not cover the item, and has no line for the lot. */
  isOutsider: boolean;
}

/** A code that names no lot may be on any in stock or on the count. A lot that the book lacks may be in it under another name. */
async function candidatesFor(sql: Sql, lot: CountScan['lot'], namesLot: boolean): Promise<ItemLotIdentity[]> {
  const { itemId, lotNo, expiry } = lot;
  if (!namesLot) {
    const lots = [
      ...(await lotStore(sql).inStock(itemId, MAX_LOT_CHOICES + 1)),
      ...(await countStore(sql).stockedLinesOf(itemId)),
    ];
    return [...new Map(lots.map((each) => [identityKey(each), each])).values()];
  }
  if ('id' in lot || (await countStore(sql).lineFor(lot))) return [];
  const similar = await sql.all<Lot>(
    `SELECT ${LOT_COLUMNS} FROM lots l WHERE l.item_id = :itemId AND l.qty > 0
       AND ((:key <> '' AND +l.lot_key = :key) OR (l.lot_no = '' AND ifnull(l.expiry, :expiry) = :expiry))
     ORDER BY ${FEFO_ORDER} LIMIT ${MAX_LOT_CHOICES - 1}`,
    { itemId, key: foldText(lotNo), expiry },
  );
  return [...similar, lot];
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
    candidates: await candidatesFor(sql, lot, lotNo !== null || expiry !== null),
    continues: match.kind !== 'label' && match.gtin === null,
    isOutsider: !covered && !(await countStore(sql).lineFor(lot)),
  };
}
