import type { Sql } from '@/database/connection';
import { lotStore } from '@/database/stores/lots';
import { readItem } from '@/features/items/data/items.repository';
import { readSuccessor } from '@/features/lots/data/lots.repository';
import type { Day } from '@/shared/utils/day';
import { found, Refusal } from '@/stock/refusal';
import { formatExpiry } from '@/stock/rules/expiry';
import { BLANK_LOT, lotName } from '@/stock/rules/lotIdentity';
import type { Item, ItemLotIdentity, Lot, Quantity } from '@/stock/types';

import { readMatchingLots } from './data/scan.repository';
import type { GoodsMatch, Match } from './lookUp';
import { scanLine } from './scanLine';

/** What a code gives Receive. A part that it does not carry is left out; a null expiry is a label's "no expiry". */
export interface ScannedFill {
  itemId?: number;
  lotNo?: string;
  expiry?: Day | null;
  qty?: Quantity;
}

const unusable = (message: string) => new Refusal('invalid-input', message);

/** A product barcode says which item it is, and nothing of the lot. */
const namesLot = (match: Match) => match.kind === 'label' || (match.lotNo ?? match.expiry) !== null;

/** The item that a code means in a form that is open on `itemId`, or on no item yet. */
async function itemMeant(sql: Sql, match: Match, itemId?: number): Promise<Item | null> {
  const open = itemId === undefined ? null : found(await readItem(sql, itemId), 'item');
  const { item } = match;
  if (match.kind !== 'label' && match.gtin !== null && !item) {
    throw unusable('No item has this barcode yet.');
  }
  if (item && open && item.id !== open.id) throw unusable(`This code belongs to ${item.name}, not ${open.name}.`);
  if (item?.archived) throw unusable(`${item.name} is archived. Scan it in the Scan tab to bring it back.`);
  return item ?? open;
}

export async function fillFrom(sql: Sql, match: Match, itemId?: number): Promise<ScannedFill> {
  const item = await itemMeant(sql, match, itemId);
  if (match.kind === 'label') return { itemId: match.item.id, lotNo: match.lot.lotNo, expiry: match.lot.expiry };
  const { qty } = scanLine(match, item);
  if (itemId !== undefined && !namesLot(match) && qty === null) {
    throw unusable('This code has no lot, date or quantity in it. Look for another code on the case.');
  }
  return {
    ...(item && { itemId: item.id }),
    ...(match.lotNo !== null && { lotNo: match.lotNo }),
    ...(match.expiry !== null && { expiry: match.expiry }),
    ...(qty !== null && { qty }),
  };
}

/** What a code says of its lot. An item without lot tracking has one lot, whatever is printed on it. */
const partsOf = (match: GoodsMatch, item: Item | null) => (item?.lotTracking === false ? BLANK_LOT : match);

/** The one lot of the ledger that a code means. Only a code that names it in full finds an emptied one. */
async function lotMeant(sql: Sql, match: Match, item: Item | null): Promise<Lot | null> {
  if (match.kind === 'label') return match.lot;
  const { lotNo, expiry } = partsOf(match, item);
  if (item && (!item.lotTracking || (lotNo !== null && expiry !== null))) {
    const [exact] = await lotStore(sql).byIdentities([{ itemId: item.id, lotNo: lotNo ?? '', expiry }]);
    if (exact) return readSuccessor(sql, exact);
  }
  const [lot, another] = await readMatchingLots(sql, item?.id ?? null, { lotNo, expiry });
  if (another) throw unusable('Several lots in stock fit this code. Scan a lot label, or choose the lot from the list.');
  return lot ?? null;
}

function noStock({ lotNo, expiry }: Pick<GoodsMatch, 'lotNo' | 'expiry'>): Refusal {
  const wanted = [lotNo && ` of ${lotName({ lotNo })}`, expiry && ` dated ${formatExpiry(expiry)}`].join('');
  return unusable(`There is no stock${wanted}.`);
}

/** A lot that is in hand, and of which the book has no stock. Without `expiry`, its code gave no date. */
export interface UnbookedLot {
  lotNo: string;
  expiry?: Day | null;
}

interface ScannedShipment {
  item: Item;
  lotId?: number;
  unbooked?: UnbookedLot;
  qty?: Quantity;
}

async function lotToShip(sql: Sql, match: Match, named: Item | null): Promise<Omit<ScannedShipment, 'qty'>> {
  if (named && !(named.lotTracking && namesLot(match))) return { item: named, lotId: undefined };
  const lot = await lotMeant(sql, match, named);
  if (lot) {
    const item = named ?? found(await readItem(sql, lot.itemId), 'item');
    return lot.qty > 0 ? { item, lotId: lot.id } : { item, unbooked: { lotNo: lot.lotNo, expiry: lot.expiry } };
  }
  const { lotNo, expiry } = match.kind === 'label' ? match.lot : match;
  if (!named) throw noStock({ lotNo, expiry });
  return { item: named, unbooked: { lotNo: lotNo ?? '', expiry: expiry ?? undefined } };
}

/** For Ship: the item, how much of it, and the lot where the code names one. With `itemId`, another item's code is refused. */
export async function shipmentFrom(sql: Sql, match: Match, itemId?: number): Promise<ScannedShipment> {
  const goods = await lotToShip(sql, match, await itemMeant(sql, match, itemId));
  return { ...goods, qty: scanLine(match, goods.item).qty ?? undefined };
}

/**
 * For Count: the lot to go to, which may be an emptied one, and for a product barcode is the item's first. A lot that the
 * ledger lacks comes back as its identity, where a null expiry means that the code has no date.
 */
export async function countedFrom(sql: Sql, match: Match): Promise<Lot | ItemLotIdentity> {
  if (match.kind === 'label') return match.lot;
  const item = await itemMeant(sql, match);
  const lot =
    item?.lotTracking && !namesLot(match) ? (await lotStore(sql).inStock(item.id, 1))[0] : await lotMeant(sql, match, item);
  if (lot) return lot;
  if (!item) throw noStock(match);
  const { lotNo, expiry } = partsOf(match, item);
  return { itemId: item.id, lotNo: lotNo ?? '', expiry };
}
