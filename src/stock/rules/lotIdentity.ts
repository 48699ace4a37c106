import { MAX_LOT_NO_LENGTH } from '@/config/limits';
import { cleanLine } from '@/shared/utils/text';

import { Refusal } from '../refusal';
import type { ItemLotIdentity, LotIdentity } from '../types';
import { checkExpiry, formatExpiry } from './expiry';

/** The only lot of an item with lot tracking off. */
export const BLANK_LOT: LotIdentity = { lotNo: '', expiry: null };

/** The identity as it is stored and matched: the number trimmed, its case kept. */
export function checkIdentity({ lotNo, expiry }: LotIdentity): LotIdentity | Refusal {
  const number = cleanLine(lotNo);
  if (number.length > MAX_LOT_NO_LENGTH) {
    return new Refusal('invalid-input', `A lot number can have at most ${MAX_LOT_NO_LENGTH} characters.`, { field: 'lotNo' });
  }
  const day = expiry === null ? null : checkExpiry(expiry);
  return day instanceof Refusal ? day : { lotNo: number, expiry: day };
}

export function sameIdentity(a: LotIdentity, b: LotIdentity): boolean {
  return a.lotNo === b.lotNo && a.expiry === b.expiry;
}

export const isBlankLot = (lot: LotIdentity): boolean => sameIdentity(lot, BLANK_LOT);

/** Equal for two lots exactly when they would merge. */
export function identityKey({ itemId, lotNo, expiry }: ItemLotIdentity): string {
  return `${itemId} ${expiry} ${lotNo}`;
}

/** As a heading: "Lot A1". */
export function lotTitle({ lotNo }: { lotNo: string }): string {
  return lotNo === '' ? 'No lot number' : `Lot ${lotNo}`;
}

/** Inside a sentence: "lot A1". Only its date tells one unnumbered lot from another, so leave that out only where it follows. */
export function lotName({ lotNo, expiry }: { lotNo: string; expiry?: LotIdentity['expiry'] }): string {
  if (lotNo !== '') return `lot ${lotNo}`;
  return expiry ? `the unnumbered lot dated ${formatExpiry(expiry)}` : 'the unnumbered lot';
}

/** "Lot A1 · 31 May 2027". */
export function lotCaption(lot: LotIdentity): string {
  return `${lotTitle(lot)} · ${formatExpiry(lot.expiry)}`;
}
