import type { DecimalMark } from '@/shared/utils/region';

/** A typed number as its digits, so that nothing is rounded on the way in. */
export interface Decimal {
  /** With its sign. */
  whole: string;
  /** Without trailing zeros. */
  decimals: string;
}

/** A text such as 1,200, which is a thousand and more to some and a little over one to others. */
export interface TwoWays {
  asThousands: string;
  asDecimals: string;
}

const TWO_WAYS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const SHAPES = [
  /^(-?\d*)(?:[.,](\d*))?$/,
  /^(-?[1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^(-?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(-?[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

export const plainNumber = (typed: string): string => typed.normalize('NFKC').trim().replace('−', '-');

/**
 * Reads a number with either decimal mark, grouped or not; null for other text. `counted` is for things without decimals.
 * A mark before exactly three digits is taken only as the app itself writes it, or as the keypad's decimal mark.
 */
export function readDecimal(text: string, keypad: DecimalMark, counted: boolean): Decimal | TwoWays | null {
  if (TWO_WAYS.test(text)) {
    const asThousands = text.replace(/[.,]/, '');
    if (counted && keypad === '.' && text.includes(',')) return { whole: asThousands, decimals: '' };
    const isDecimal = !counted && (text.includes(keypad) || /\.\d\d[1-9]$/.test(text));
    if (!isDecimal) return { asThousands, asDecimals: text.replace(/[.,]/, keypad).replace(/[.,]?0+$/, '') };
  }
  const parts = /\d/.test(text) && SHAPES.map((shape) => shape.exec(text)).find(Boolean);
  if (!parts) return null;
  const [, whole = '', decimals = ''] = parts;
  return { whole: whole.replace(/[ .,]/g, ''), decimals: decimals.replace(/0+$/, '') };
}

export const twoWaysAdvice = (text: string, { asThousands, asDecimals }: TwoWays): string =>
  `${text} can be read two ways. Type ${asThousands} or ${asDecimals}.`;
