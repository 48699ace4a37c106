import { required } from '@/shared/utils/errors';
import { foldText } from '@/shared/utils/text';

import type { Ledger, StockRepository, Transaction } from '../ports';
import { accepted, found, Refusal } from '../refusal';
import { gtinsOf, printedBarcode } from '../rules/gtin';
import { checkItemDetails, ITEM_DEFAULTS, ITEM_RULES, sameDetails } from '../rules/itemDetails';
import { isBlankLot, lotName } from '../rules/lotIdentity';
import { withBarcode } from '../rules/packs';
import { formatAmount } from '../rules/quantity';
import { convertDetails, usualMeasure } from '../rules/units';
import type { Item, ItemDetails, Pack } from '../types';
import { changeMeasure } from './changeMeasure';
import { rereadFigures } from './countEntry';

async function refuseTakenCodes(tx: Transaction, details: ItemDetails, ownId?: number): Promise<void> {
  const holders = await tx.items.activeByCodes(details.sku === null ? [] : [details.sku], gtinsOf(details));
  const other = holders.find((item) => item.id !== ownId);
  if (!other) return;
  if (details.sku !== null && other.sku === details.sku) {
    throw new Refusal('duplicate', `${other.name} already has the SKU ${details.sku}.`, { field: 'sku' });
  }
  const gtin = required(
    gtinsOf(details).find((own) => gtinsOf(other).includes(own)),
    'shared barcode',
  );
  const field = gtin === `0${details.ean13}` ? 'ean13' : gtin === details.gtin14 ? 'gtin14' : 'packs';
  throw new Refusal('duplicate', `${other.name} already has the barcode ${printedBarcode(gtin)}.`, { field });
}

/** The details as they are stored. A category takes the spelling that other items have, since a count compares it exactly. */
async function checked(tx: Transaction, given: ItemDetails, ownId?: number): Promise<ItemDetails> {
  const details = accepted(checkItemDetails(given));
  if (details.category === null) return details;
  const key = foldText(details.category);
  return {
    ...details,
    category: (await tx.items.categories(ownId ?? null)).find((used) => foldText(used) === key) ?? details.category,
  };
}

/** Gives the new item's id. */
export function addItem(ledger: Ledger, given: Partial<ItemDetails> & { name: string }): Promise<number> {
  return ledger.transact(async (tx) => {
    const details = await checked(tx, { ...ITEM_DEFAULTS, ...given });
    await refuseTakenCodes(tx, details);
    const [id] = await tx.items.add([{ ...details, uuid: tx.newId(), isSample: false }], tx.now);
    return required(id, 'new item');
  });
}

/** A new measure carries over to the item's history, and to those of its amounts that `changes` leaves alone. */
export function editItem(ledger: Ledger, id: number, changes: Partial<ItemDetails>): Promise<void> {
  return ledger.transact(async (tx) => {
    const item = found(await tx.items.byId(id), 'item');
    const unit = accepted(ITEM_RULES.unit(changes.unit ?? item.unit));
    const measure = { unit, fractional: changes.fractional ?? usualMeasure(item, unit).fractional };
    const details = await checked(tx, accepted(convertDetails(item, measure, changes)), id);
    // Saving an item as it is must not count as work on it.
    if (sameDetails(item, details)) return;
    if (!item.archived) await refuseTakenCodes(tx, details, id);
    if (item.lotTracking && !details.lotTracking) {
      const held = (await tx.lots.inStock(id, 2)).find((lot) => !isBlankLot(lot));
      if (held) {
        throw new Refusal('has-stock', `Lot tracking must stay on while ${lotName(held)} holds stock.`, { field: 'lotTracking' });
      }
      const counted = (await tx.counts.stockedLinesOf(id)).find((line) => !isBlankLot(line));
      if (counted) {
        const message = `Lot tracking must stay on while the open count has a figure for ${lotName(counted)}.`;
        throw new Refusal('has-stock', message, { field: 'lotTracking' });
      }
    }
    if (unit !== item.unit || measure.fractional !== item.fractional) {
      await changeMeasure(tx, item, measure);
      await rereadFigures(tx, id, measure);
    }
    await tx.items.update([{ ...details, id }], tx.now);
  });
}

/** Gives an item one more barcode, with the size of the pack that it is on. */
export function linkBarcode(ledger: Ledger, id: number, pack: Pack & { gtin: string }): Promise<void> {
  return ledger.transact(async (tx) => {
    const item = found(await tx.items.byId(id), 'item');
    if (gtinsOf(item).includes(pack.gtin)) return;
    const details = accepted(checkItemDetails({ ...item, ...withBarcode(item, pack) }));
    await refuseTakenCodes(tx, details, id);
    await tx.items.update([{ ...details, id }], tx.now);
  });
}

/** Why an item cannot be archived now, or null. */
export async function archiveRefusal(repository: StockRepository, item: Item): Promise<Refusal | null> {
  if (item.onHand > 0) {
    const message = `${item.name} still has ${formatAmount(item.onHand, item)} in stock. Ship it or write it off first.`;
    return new Refusal('has-stock', message);
  }
  const [counted] = await repository.counts.stockedLinesOf(item.id);
  if (!counted) return null;
  const message = `The open count has a figure for ${lotName(counted)} of ${item.name}. Clear it, or finish the count first.`;
  return new Refusal('has-stock', message);
}

export function archiveItem(ledger: Ledger, id: number): Promise<void> {
  return ledger.transact(async (tx) => {
    accepted(await archiveRefusal(tx, found(await tx.items.byId(id), 'item')));
    await tx.items.setArchived(id, true, tx.now);
  });
}

export function bringBackItem(ledger: Ledger, id: number): Promise<void> {
  return ledger.transact(async (tx) => {
    await refuseTakenCodes(tx, found(await tx.items.byId(id), 'item'), id);
    await tx.items.setArchived(id, false, tx.now);
  });
}
