import { Refusal } from '../refusal';
import type { ItemDetails } from '../types';

/** EAN-8 or UPC-E, UPC-A, EAN-13 and ITF-14. */
const GTIN_LENGTHS = [8, 12, 13, 14];

/** The digit that completes `digits`: weights 3, 1, 3… from the right, up to a multiple of ten. */
export function checkDigit(digits: string): number {
  const total = [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return (10 - (total % 10)) % 10;
}

const hasCheckDigit = (digits: string) => checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1));

/** The UPC-A that eight digits stand for as a UPC-E. Their seventh says where the zeros were left out. */
function expandedUpcE(digits: string): string {
  return digits
    .replace(/^([01]\d\d)(\d{3})([0-2])(\d)$/, '$1$3-0000-$2$4')
    .replace(/^([01]\d{3})(\d\d)3(\d)$/, '$1-00000-$2$3')
    .replace(/^([01]\d{4})(\d)4(\d)$/, '$1-00000-$2$3')
    .replace(/^([01]\d{5})([5-9]\d)$/, '$1-0000-$2')
    .replaceAll('-', '');
}

/**
 * A barcode as the 14 digits by which all barcodes are compared. Eight digits are a UPC-E where that reading is valid, and else an
 * EAN-8, unless `symbol` says which they are.
 */
export function readGtin(typed: string, symbol?: 'ean8' | 'upc_e'): string | Refusal {
  const digits = typed.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits) || !GTIN_LENGTHS.includes(digits.length)) {
    return new Refusal('malformed', 'A barcode has 8, 12, 13 or 14 digits.');
  }
  const readings = [symbol !== 'ean8' && expandedUpcE(digits), symbol !== 'upc_e' && digits];
  const gtin = readings.find((reading) => reading && hasCheckDigit(reading));
  return gtin ? gtin.padStart(14, '0') : new Refusal('check-digit', `Barcode ${digits} has a wrong check digit.`);
}

/** Typed digits as the GTIN of an EAN-8, or null. Where an item has that GTIN, it is meant, and not a UPC-E of the same digits. */
export function asEan8(typed: string): string | null {
  const gtin = readGtin(typed, 'ean8');
  return gtin instanceof Refusal || !gtin.startsWith('000000') ? null : gtin;
}

/** The GTIN, and that of the UPC-E which its digits also spell, where it is such an EAN-8. A list does not say which is meant. */
export function readingsOf(gtin: string): string[] {
  const upcE = gtin.startsWith('000000') ? readGtin(gtin.slice(-8), 'upc_e') : gtin;
  return upcE instanceof Refusal || upcE === gtin ? [gtin] : [gtin, upcE];
}

/** A stored barcode as it is printed on the pack: without the zeros that pad an EAN-8, a UPC-A or an EAN-13. */
export const printedBarcode = (stored: string): string => stored.padStart(14, '0').replace(/^(0{6}|0{1,2})/, '');

/** It fits the 13 digits that a till reads. */
export const isRetail = (gtin: string): boolean => gtin.startsWith('0');

/** GS1 starts the number of a pack whose weight varies with 9. */
export const isVariableMeasure = (gtin: string): boolean => gtin.startsWith('9');

/** A retail barcode, padded to 13 digits. */
export function readEan13(typed: string): string | Refusal {
  const gtin = readGtin(typed);
  if (gtin instanceof Refusal) return gtin;
  return isRetail(gtin)
    ? gtin.slice(1)
    : new Refusal('malformed', 'This 14-digit code is a case barcode, not a product barcode.');
}

/** The GTINs by which an item is known. */
export function gtinsOf({ ean13, gtin14, packs = [] }: Partial<Pick<ItemDetails, 'ean13' | 'gtin14' | 'packs'>>): string[] {
  return [ean13 && `0${ean13}`, gtin14, ...packs.map((pack) => pack.gtin)].filter((gtin): gtin is string => Boolean(gtin));
}
