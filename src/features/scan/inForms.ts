import type { Sql } from '@/database/connection';
import { lotStore } from '@/database/stores/lots';
import { readItem } from '@/features/items/data/items.repository';
import { readSuccessor } from '@/features/lots/data/lots.repository';
import type { Day } from '@/shared/utils/day';
import { found, Refusal } from '@/stock/refusal';
import { formatExpiry } from '@/stock/rules/expiry';
import { BLANK_LOT, lotName } from '@/stock/rules/lotIdentity';
import type { Item, ItemLotIdentity, Lot } from '@/stock/types';

import { readMatchingLots } from './data/scan.repository';
import type { Match } from './lookUp';

/** What a code gives Receive. A part that it does not carry is left out; a null expiry is a label's "no expiry". */
export interface ScannedFill {
  itemId?: number;
  lotNo?: string;
  expiry?: Day | null;
}

const unusable = (message: string) => new Refusal('invalid-input', message);

/** The item that a code means in a form that is open on `itemId`, or on no item yet. */
async function itemMeant(sql: Sql, match: Match, itemId: number | undefined): Promise<Item | null> {
  const open = itemId === undefined ? null : found(await readItem(sql, itemId), 'item');
  const { item } = match;
  if (match.kind !== 'label' && match.gtin !== null && !item) {
    throw unusable('No item has this barcode yet. Scan it in the Scan tab to add an item, or to link it to one.');
  }
  if (item && open && item.id !== open.id) throw unusable(`This code belongs to ${item.name}, not ${open.name}.`);
  if (item?.archived) throw unusable(`${item.name} is archived. Scan it in the Scan tab to bring it back.`);
  return item ?? open;
}

export async function fillFrom(sql: Sql, match: Match, itemId?: number): Promise<ScannedFill> {
  const item = await itemMeant(sql, match, itemId);
  if (match.kind === 'label') return { itemId: match.item.id, lotNo: match.lot.lotNo, expiry: match.lot.expiry };
  if (itemId !== undefined && match.lotNo === null && match.expiry === null) {
    throw unusable('This code has no lot or date in it. Look for another code on the case.');
  }
  return {
    ...(item && { itemId: item.id }),
    ...(match.lotNo !== null && { lotNo: match.lotNo }),
    ...(match.expiry !== null && { expiry: match.expiry }),
  };
}

/**
 * The one lot that a code means, which may be an emptied one. With `allowUnknown`, a lot of a known item that is not in the
 * ledger comes back as its identity, where a null expiry means that the code has no date.
 */
export async function lotFrom(
  sql: Sql,
  match: Match,
  { itemId, allowUnknown }: { itemId?: number; allowUnknown?: boolean },
): Promise<Lot | ItemLotIdentity> {
  const item = await itemMeant(sql, match, itemId);
  if (match.kind === 'label') return match.lot;
  const untracked = item?.lotTracking === false;
  const { lotNo, expiry } = untracked ? BLANK_LOT : match;
  if (item && (untracked || (lotNo !== null && expiry !== null))) {
    const [exact] = await lotStore(sql).byIdentities([{ itemId: item.id, lotNo: lotNo ?? '', expiry }]);
    if (exact) return readSuccessor(sql, exact);
  }
  const namesLot = (lotNo ?? expiry) !== null;
  // In a count, an item's own barcode leads to the top of its lots, or to a found lot if it has none.
  if (item && allowUnknown && !namesLot) return (await lotStore(sql).inStock(item.id, 1))[0] ?? { itemId: item.id, ...BLANK_LOT };
  const [lot, another] = await readMatchingLots(sql, item?.id ?? null, { lotNo, expiry });
  if (another) throw unusable('Several lots in stock fit this code. Scan a lot label, or choose the lot from the list.');
  if (lot) return lot;
  if (item && allowUnknown) return { itemId: item.id, lotNo: lotNo ?? '', expiry };
  const wanted = [lotNo && ` of ${lotName({ lotNo })}`, expiry && ` dated ${formatExpiry(expiry)}`].join('');
  throw unusable(item ? `${item.name} has no stock${wanted}.` : `There is no stock${wanted}.`);
}

/** Why a scanned lot cannot be shipped. */
export const emptyLotWords = (lot: ItemLotIdentity): string =>
  `The book has no stock in ${lotName(lot)}. If it is on the shelf, count it first.`;

/** For a Ship that has no item yet: the item, and the lot to take first where the code names one. */
export async function shipmentFrom(sql: Sql, match: Match): Promise<{ itemId: number; firstLotId?: number }> {
  const item = await itemMeant(sql, match, undefined);
  if (item && match.kind !== 'label' && (match.lotNo ?? match.expiry) === null) return { itemId: item.id };
  const lot = await lotFrom(sql, match, {});
  if (!('id' in lot) || lot.qty === 0) throw unusable(emptyLotWords(lot));
  return { itemId: lot.itemId, firstLotId: lot.id };
}
