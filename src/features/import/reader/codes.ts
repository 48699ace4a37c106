import type { Cell } from '@/features/spreadsheet/types';
import { Refusal } from '@/stock/refusal';
import { asEan8 } from '@/stock/rules/gtin';

import { shownText } from './types';

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+(\d\d)$/i;
const WHOLE_NUMBER = /^(\d{1,3}(?:[,.' ]\d{3})+|\d+)(?:[.,]0+)?$/;
/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
const LARGEST_EXACT = 1e15;
/** An EAN-8 that has lost one leading zero. */
const SHORTEST_BARCODE = 7;

const lostDigits = (shown: string) =>
  new Refusal(
    'malformed',
    `The spreadsheet made this the number ${shown}, and its digits are lost. Format the column as text and enter it again.`,
  );

/** Writes 8.801234567893E+12 out. Where the exponent has swallowed digits, they cannot be had back. Other text stays as it is. */
export function withoutExponent(text: string): string | Refusal {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (first === undefined) return text;
  return rest.length === Number(exponent) ? first + rest : lostDigits(text);
}

/** A code as it was typed. Only in delimited text, whose cells have no type, can 1E+05 be what is left of a number. */
export function readCode(cell: Cell, delimited: boolean): string | Refusal {
  if (typeof cell === 'string') return delimited ? withoutExponent(shownText(cell)) : shownText(cell);
  const { value, shown, isDate } = cell;
  if (isDate) {
    return new Refusal('malformed', `The spreadsheet made this the date ${shown}. Format the column as text and enter it again.`);
  }
  // Typing 1E5 gives 100000 in a scientific format. A long barcode in that format still has all its digits.
  if (value >= LARGEST_EXACT || (SCIENTIFIC.test(shown) && value % 1000 === 0)) return lostDigits(shown);
  // A format such as 000 is part of the code. Grouping and decimals are not.
  return Number.isInteger(value) && /[.,]/.test(shown) ? String(value) : shown;
}

const digitsOf = (code: string) => WHOLE_NUMBER.exec(code.normalize('NFKC'))?.[1]?.replace(/\D/g, '');

/** An order number must read the same in every export, so the grouping and decimals that a spreadsheet adds are dropped. */
export function readReference(cell: Cell, delimited: boolean): string | Refusal {
  const code = readCode(cell, delimited);
  return code instanceof Refusal ? code : (digitsOf(code) ?? code);
}

/** A barcode with the leading zeros that it lost as a number. Its check digit is tested afterwards. */
export function readBarcode(cell: Cell): string | Refusal {
  const code = readCode(cell, true);
  if (code instanceof Refusal) return code;
  const digits = digitsOf(code);
  // Eight digits that are no EAN-8 may be a UPC-E, which padding would spoil.
  if (digits?.length === 8 && !asEan8(digits)) return digits;
  return digits && digits.length >= SHORTEST_BARCODE ? digits.padStart(13, '0') : code;
}
