import { Refusal } from '../refusal';
import type { ItemDetails, Measure, Pack, Quantity } from '../types';
import { plainNumber } from './decimal';
import { isRetail } from './gtin';
import { checkQuantity, decimalsOf, readQuantity, WHOLE } from './quantity';
import { convertQuantity, isWeightOrVolume, sameUnit, shifted, unitShift } from './units';

export type Packed = Measure & Pick<ItemDetails, 'ean13' | 'gtin14' | 'unitsPerBox' | 'packs'>;
/** What it takes to read a quantity that is given in packs. */
export type PackSizes = Pick<Packed, 'unit' | 'unitsPerBox' | 'packs'> & { fractional: boolean | number };

/** What the case barcode and the units per box are called as a pack. */
export const BOX = 'box';

/** Every pack and barcode of an item. Its barcode, and its case barcode with the units per box, are the first two. */
export function packsOf({ ean13, gtin14, unitsPerBox, packs }: Packed): Pack[] {
  const single = { name: '', size: null, gtin: ean13 && `0${ean13}` };
  const box = { name: BOX, size: unitsPerBox, gtin: gtin14 };
  return [single, box, ...packs].filter((pack) => pack.gtin !== null || pack.size !== null);
}

export const packOf = (item: Packed, gtin: string): Pack | undefined => packsOf(item).find((pack) => pack.gtin === gtin);

/** The packs that a quantity can be given in. */
export function sizedPacks({ unitsPerBox, packs }: PackSizes): { name: string; size: Quantity }[] {
  return [{ name: BOX, size: unitsPerBox }, ...packs].flatMap(({ name, size }) => (size === null ? [] : { name, size }));
}

/** The changes that give an item one more barcode. It takes a free place that fits it, and never replaces another. */
export function withBarcode(item: Packed, pack: Pack & { gtin: string }): Partial<Packed> {
  const { name, size, gtin } = pack;
  if (name === '' && size === null && item.ean13 === null && isRetail(gtin)) return { ean13: gtin.slice(1) };
  const isBox = (name === '' || sameUnit(name, BOX)) && (item.unitsPerBox ?? size) === size;
  if (isBox && item.gtin14 === null && (size !== null || !isRetail(gtin))) return { gtin14: gtin, unitsPerBox: size };
  const known = item.packs.find((other) => other.gtin === null && other.size === size && [other.name, ''].includes(name));
  return { packs: known ? item.packs.map((other) => (other === known ? { ...known, gtin } : other)) : [...item.packs, pack] };
}

/** What a GS1 code says of how much it stands for. */
export interface CodeContents {
  /** (37) or (30). */
  count: number | null;
  /** The count is (30), of the pieces inside. */
  countsPieces?: boolean;
  /** The net weight, (310n) and (320n). A label may give both. */
  weights: { unit: 'kg' | 'lb'; amount: number }[];
}

export const NO_CONTENTS: CodeContents = { count: null, weights: [] };

/** One piece of the item. Null where it is kept by weight or volume, whole grams included: a bag is not 1 g. */
export const onePiece = (item: Measure): Quantity | null => (item.fractional || isWeightOrVolume(item.unit) ? null : 1);

/** Whether a barcode without a size is on a single piece. One on a case or a named pack holds an unknown number of them. */
const isOnPiece = (gtin: string, pack?: Pack): boolean => !pack?.name && isRetail(gtin);

function stepsScanned(item: Packed, code: CodeContents & { gtin: string | null }): number | null {
  const { gtin, count, countsPieces, weights } = code;
  for (const { unit, amount } of weights) {
    const shift = unitShift(unit, item.unit);
    if (shift !== null) return shifted(amount, shift + decimalsOf(item));
  }
  // A label's second symbol does not say which pack it is on.
  if (gtin === null) return null;
  const pack = packOf(item, gtin);
  const size = pack?.size ?? (countsPieces || isOnPiece(gtin, pack) ? onePiece(item) : null);
  return size === null ? null : size * (count ?? 1);
}

/** The quantity that one scan stands for. Null leaves it to the owner, also for a weight that would have to be rounded. */
export function scannedQuantity(item: Packed, code: CodeContents & { gtin: string | null }): Quantity | null {
  const steps = stepsScanned(item, code);
  return steps === null || checkQuantity(steps) instanceof Refusal ? null : steps;
}

const invalid = (message: string) => new Refusal('invalid-quantity', message);

function times(count: string, size: Quantity | null | Refusal): Quantity | Refusal {
  const packs = readQuantity(count, WHOLE, 0);
  if (size instanceof Refusal) return size;
  if (packs instanceof Refusal) return invalid('Count packs in whole numbers, and add the rest as loose.');
  return packs === null || size === null ? invalid('Put a number on both sides of ×.') : packs * size;
}

function readNamed(amount: string, name: string, item: PackSizes): Quantity | null | Refusal {
  if (sameUnit(name, item.unit)) return readQuantity(amount, item, 0);
  const packs = sizedPacks(item);
  const named = packs.filter((pack) => sameUnit(pack.name, name));
  // The units per box are also what the case barcode stands for.
  const [pack, another] = named.length === 0 && sameUnit(name, 'case') ? packs.filter((other) => other.name === BOX) : named;
  if (another) return invalid(`Several packs are called ${name}. Type the size, such as 2 × 12.`);
  if (pack) return times(amount, pack.size);
  if (!isWeightOrVolume(name) || unitShift(name, item.unit) === null) {
    return invalid(`This item has no pack called “${name}”. Type the quantity in digits.`);
  }
  const typed = { unit: name, fractional: true };
  const qty = readQuantity(amount, typed, 0);
  return typeof qty === 'number' ? convertQuantity(qty, typed, { ...item, fractional: Boolean(item.fractional) }) : qty;
}

function readTerm(term: string, item: PackSizes): Quantity | null | Refusal {
  const [, count, size] = /^([\d., ]*)[x×*] *([\d., ]*)$/i.exec(term) ?? [];
  if (count !== undefined && size !== undefined) return times(count, readQuantity(size, item));
  const [, amount, name] = /^([\d., ]+)(\p{L}.*)$/u.exec(term) ?? [];
  return amount && name ? readNamed(amount, name, item) : readQuantity(term, item, 0);
}

/** Reads a quantity that may be a sum of packs: "27", "2 cases + 3", "2 × 12 + 3", "4.35 kg". Blank is null. */
export function readPackSum(typed: string, item: PackSizes, least: 0 | 1 = 1): Quantity | null | Refusal {
  const text = plainNumber(typed);
  if (text === '') return null;
  let total = 0;
  for (const term of text.split('+')) {
    const qty = readTerm(term.trim(), item) ?? invalid('Put a number on both sides of +.');
    if (qty instanceof Refusal) return qty;
    total += qty;
  }
  return checkQuantity(total, least, item);
}
