import { MAX_COST_DECIMALS, MAX_QUANTITY, MAX_UNIT_COST } from '@/config/limits';
import { formatNumber } from '@/shared/utils/numbers';
import { PHONE_DECIMAL_MARK, type DecimalMark } from '@/shared/utils/region';

import { Refusal } from '../refusal';
import type { Measure, Quantity } from '../types';
import { plainNumber, readDecimal, twoWaysAdvice } from './decimal';
import { placesBelowPriceUnit } from './knownUnits';

/** An item's measure as far as its numbers go. SQLite gives the flag as 0 or 1. */
export type Scale = { fractional: boolean | number };

/** For things that are always counted, such as boxes. */
export const WHOLE: Scale = { fractional: false };

const DECIMALS = 3;
const CURRENCY = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}) *| *(?:\p{Sc}|[A-Z]{3})$/gu;

export const decimalsOf = (scale: Scale): number => (scale.fractional ? DECIMALS : 0);

export const stepsPerUnit = (scale: Scale): number => 10 ** decimalsOf(scale);

/** The quantity in the item's unit, for a spreadsheet's cell or a chart. Never for arithmetic. */
export const inUnits = (qty: Quantity, scale: Scale): number => qty / stepsPerUnit(scale);

/** The quantity as a field holds it: "1200", "4.35". */
export const quantityText = (qty: Quantity, scale: Scale): string => String(inUnits(qty, scale));

/** "1,200", "4.35". A comma groups only where it cannot be taken for a decimal mark: not in weights, nor where the keypad has it. */
export function formatQuantity(qty: Quantity, scale: Scale, keypad: DecimalMark = PHONE_DECIMAL_MARK): string {
  if (scale.fractional) return quantityText(qty, scale);
  return keypad === ',' ? formatNumber(qty).replaceAll(',', '\u00A0') : formatNumber(qty);
}

/** "12 jar", "4.35 kg". */
export const formatAmount = (qty: Quantity, measure: Scale & Pick<Measure, 'unit'>): string =>
  `${formatQuantity(qty, measure)} ${measure.unit}`;

/** "+3", "−0.02" or "0". */
export const formatChange = (qty: Quantity, scale: Scale): string =>
  `${qty > 0 ? '+' : qty < 0 ? '−' : ''}${formatQuantity(Math.abs(qty), scale)}`;

const invalid = (message: string) => new Refusal('invalid-quantity', message);

const tooFine = (scale: Scale) =>
  invalid(
    scale.fractional
      ? `The quantity can have at most ${DECIMALS} decimals.`
      : 'Whole numbers only. For decimals, turn on “Sold by weight or volume” in the item.',
  );

/** A movement needs at least one step; a count or a safety stock may be 0. `scale` words the refusal. */
export function checkQuantity(qty: number, least: 0 | 1 = 1, scale: Scale = WHOLE): Quantity | Refusal {
  if (qty > MAX_QUANTITY) return invalid(`The quantity can be at most ${formatQuantity(MAX_QUANTITY, scale)}.`);
  if (qty < 0) return invalid('The quantity cannot be negative.');
  if (!Number.isInteger(qty)) return tooFine(scale);
  return qty < least ? invalid(`The quantity must be at least ${formatQuantity(1, scale)}.`) : qty;
}

/** A number in the item's unit, from a spreadsheet's cell for instance, as steps. It is never rounded. */
export function stepsOf(amount: number, scale: Scale, least: 0 | 1 = 1): Quantity | Refusal {
  const exact = amount * stepsPerUnit(scale);
  // 4.35 × 1000 is 4349.999… in binary, so the nearest step is tested by going back.
  const nearest = Math.round(exact);
  if (inUnits(nearest, scale) === amount) return checkQuantity(nearest || 0, least, scale);
  return exact < 0 || exact > MAX_QUANTITY ? checkQuantity(exact, least, scale) : tooFine(scale);
}

/** Reads a typed quantity; blank is null. It takes back whatever `formatQuantity` shows. */
export function readQuantity(
  typed: string,
  scale: Scale,
  least: 0 | 1 = 1,
  keypad: DecimalMark = PHONE_DECIMAL_MARK,
): Quantity | null | Refusal {
  const text = plainNumber(typed);
  if (text === '') return null;
  const number = readDecimal(text, keypad, !scale.fractional);
  if (number === null) return invalid(`Type the quantity in digits${scale.fractional ? `, such as 4${keypad}35` : ''}.`);
  if ('asThousands' in number) {
    return invalid(
      scale.fractional ? twoWaysAdvice(text, number) : `Whole numbers only. For thousands, type ${number.asThousands}.`,
    );
  }
  if (number.decimals.length > decimalsOf(scale)) return tooFine(scale);
  return checkQuantity(Number(number.whole + number.decimals.padEnd(decimalsOf(scale), '0')) || 0, least, scale);
}

/** Boxes × units per box, plus loose units. Null until there are boxes or loose units. */
export function readBoxes(
  typed: { boxes: string; perBox: string; loose: string },
  scale: Scale,
  least: 0 | 1 = 1,
): number | null | Refusal {
  const boxes = readQuantity(typed.boxes, WHOLE, 0);
  const perBox = readQuantity(typed.perBox, scale);
  const loose = readQuantity(typed.loose, scale, 0);
  if (boxes instanceof Refusal) return boxes;
  if (perBox instanceof Refusal) return perBox;
  if (loose instanceof Refusal) return loose;
  if (boxes === null && loose === null) return null;
  if (boxes && perBox === null) return invalid('Say how many units a box holds.');
  return checkQuantity((boxes ?? 0) * (perBox ?? 0) + (loose ?? 0), least, scale);
}

/** A cost per g or ml has three more decimals, so that it can be any cost per kg or l. */
export const costDecimalsOf = (unit: string): number => MAX_COST_DECIMALS + placesBelowPriceUnit(unit);

export function checkUnitCost(cost: number, unit = ''): number | Refusal {
  if (!(cost >= 0 && cost <= MAX_UNIT_COST)) {
    return new Refusal('invalid-input', `The unit cost must be from 0 to ${formatNumber(MAX_UNIT_COST)}.`);
  }
  const decimals = costDecimalsOf(unit);
  return Number(cost.toFixed(decimals)) === cost
    ? cost
    : new Refusal('invalid-input', `The unit cost can have at most ${decimals} decimals.`);
}

/** Reads a typed cost, with or without a currency sign; blank is null. */
export function readUnitCost(typed: string, unit = '', keypad: DecimalMark = PHONE_DECIMAL_MARK): number | null | Refusal {
  const text = plainNumber(typed);
  if (text === '') return null;
  const amount = text.replace(CURRENCY, '');
  // In a currency without cents the app shows ₩1,200, where the comma groups.
  const number = readDecimal(amount, keypad, amount !== text && keypad === '.' && amount.includes(','));
  if (number === null) return new Refusal('invalid-input', `Type the cost in digits, such as 4${keypad}10.`);
  if ('asThousands' in number) return new Refusal('invalid-input', twoWaysAdvice(amount, number));
  return checkUnitCost(Number(`${number.whole}.${number.decimals}0`), unit);
}
