import { Refusal } from '../refusal';

/** EAN-8, UPC-A, EAN-13 and ITF-14. */
const GTIN_LENGTHS = [8, 12, 13, 14];

/** The digit that completes `digits`: weights 3, 1, 3… from the right, up to a multiple of ten. */
export function checkDigit(digits: string): number {
  const total = [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return (10 - (total % 10)) % 10;
}

/** A barcode as the 14 digits by which all barcodes are compared. */
export function readGtin(typed: string): string | Refusal {
  const digits = typed.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits) || !GTIN_LENGTHS.includes(digits.length)) {
    return new Refusal('malformed', 'A barcode has 8, 12, 13 or 14 digits.');
  }
  if (checkDigit(digits.slice(0, -1)) !== Number(digits.slice(-1))) {
    return new Refusal('check-digit', `Barcode ${digits} has a wrong check digit.`);
  }
  return digits.padStart(14, '0');
}

/** A retail barcode, padded to 13 digits. */
export function readEan13(typed: string): string | Refusal {
  const gtin = readGtin(typed);
  if (gtin instanceof Refusal) return gtin;
  return gtin.startsWith('0')
    ? gtin.slice(1)
    : new Refusal('malformed', 'This 14-digit code is a case barcode (gtin14), not a product barcode.');
}

/** The GTINs by which an item is known. */
export function gtinsOf({ ean13, gtin14 }: { ean13?: string | null; gtin14?: string | null }): string[] {
  return [ean13 && `0${ean13}`, gtin14].filter((gtin): gtin is string => Boolean(gtin));
}
