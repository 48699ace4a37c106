import type { Sql } from '@/database/connection';
import type { ScannedCode } from '@/services/scanner/types';
import type { Day } from '@/shared/utils/day';
import { accepted, Refusal } from '@/stock/refusal';
import { asEan8, checkDigit } from '@/stock/rules/gtin';
import type { Item, Lot } from '@/stock/types';

import { readCode, type GoodsReading } from './codes/readCode';
import { hasLotNumber, readItemByGtin, readLabelledLot } from './data/scan.repository';

export interface LabelMatch {
  kind: 'label';
  item: Item;
  lot: Lot;
}

export interface GoodsMatch extends GoodsReading {
  /** The item that has the GTIN. It may be archived. */
  item: Item | null;
  /** For an unknown case barcode: the item whose own barcode it seems to be built from. */
  likelyItem: Item | null;
}

export type Match = LabelMatch | GoodsMatch;

export type UnclaimedMatch = GoodsMatch & { gtin: string };

/** The code has a barcode that no active item has. */
export const isUnclaimed = (match: Match): match is UnclaimedMatch =>
  match.kind !== 'label' && match.gtin !== null && (!match.item || match.item.archived);

/** Cases are often numbered with a first digit from 1 to 8 before the product's own digits. It is a habit, not a rule. */
async function likelyContents(sql: Sql, gtin: string): Promise<Item | null> {
  if (!/^[1-8]/.test(gtin)) return null;
  const digits = gtin.slice(1, 13);
  const item = await readItemByGtin(sql, `0${digits}${checkDigit(digits)}`);
  return item?.archived ? null : item;
}

/** A typed lot that might run into another field is whole where its item has had a lot of just that number. */
async function withKnownLot(sql: Sql, code: ScannedCode, today: Day): Promise<GoodsReading | null> {
  const reading = readCode(code, today, false, true);
  if (reading instanceof Refusal || reading.kind === 'label' || reading.gtin === null || reading.lotNo === null) return null;
  const item = await readItemByGtin(sql, reading.gtin);
  return item && (await hasLotNumber(sql, item.id, reading.lotNo)) ? reading : null;
}

/** Reads a code and finds what it names in the ledger. Throws a refusal for one that cannot be used. */
export async function lookUp(sql: Sql, code: ScannedCode, today: Day, forItem = false): Promise<Match> {
  const plain = readCode(code, today, forItem);
  const reading = accepted((plain instanceof Refusal && (await withKnownLot(sql, code, today))) || plain);
  if (reading.kind === 'label') {
    const labelled = await readLabelledLot(sql, reading);
    if (!labelled || labelled.item.archived) {
      throw new Refusal('not-found', 'The lot on this label was deleted, or was never in this ledger.');
    }
    return { kind: 'label', ...labelled };
  }
  if (reading.gtin === null) return { ...reading, item: null, likelyItem: null };
  const ean8 = code.type === 'typed' ? asEan8(code.text) : null;
  const ean8Item = ean8 === null ? null : await readItemByGtin(sql, ean8);
  if (ean8Item) return { ...reading, gtin: ean8, item: ean8Item, likelyItem: null };
  const item = await readItemByGtin(sql, reading.gtin);
  return { ...reading, item, likelyItem: item ? null : await likelyContents(sql, reading.gtin) };
}
