import { MAX_COST_DECIMALS, MAX_QUANTITY, MAX_UNIT_COST } from '@/config/limits';
import { formatNumber } from '@/shared/utils/numbers';

import { Refusal } from '../refusal';
import type { Measure, Quantity } from '../types';

/** An item's measure as far as its numbers go. SQLite gives the flag as 0 or 1. */
export type Scale = { fractional: boolean | number };

/** For things that are always counted, such as boxes. */
export const WHOLE: Scale = { fractional: false };

const DECIMALS = 3;

export const stepsPerUnit = (scale: Scale): number => (scale.fractional ? 10 ** DECIMALS : 1);

/** The quantity in the item's unit, for a spreadsheet's cell or a chart. Never for arithmetic. */
export const inUnits = (qty: Quantity, scale: Scale): number => qty / stepsPerUnit(scale);

/** The quantity as a field holds it: "1200", "4.35". */
export const quantityText = (qty: Quantity, scale: Scale): string => String(inUnits(qty, scale));

/** "1,200", "4.35". */
export const formatQuantity = (qty: Quantity, scale: Scale): string =>
  scale.fractional ? quantityText(qty, scale) : formatNumber(qty);

/** "12 jar", "4.35 kg". */
export const formatAmount = (qty: Quantity, measure: Scale & Pick<Measure, 'unit'>): string =>
  `${formatQuantity(qty, measure)} ${measure.unit}`;

/** "+3", "−0.02" or "0". */
export const formatChange = (qty: Quantity, scale: Scale): string =>
  `${qty > 0 ? '+' : qty < 0 ? '−' : ''}${formatQuantity(Math.abs(qty), scale)}`;

const NOT_WHOLE = 'Whole numbers only; use a smaller unit such as g.';

const invalid = (message: string) => new Refusal('invalid-quantity', message);

/** A movement needs at least 1; a count or a safety stock may be 0. */
export function checkQuantity(qty: number, least: 0 | 1 = 1): number | Refusal {
  if (qty > MAX_QUANTITY) return invalid(`The quantity can be at most ${formatNumber(MAX_QUANTITY)}.`);
  if (qty < 0) return invalid('The quantity cannot be negative.');
  if (!Number.isInteger(qty)) return invalid(NOT_WHOLE);
  return qty < least ? invalid('The quantity must be at least 1.') : qty;
}

function readFraction(text: string, least: 0 | 1): Quantity | Refusal {
  const [, whole, decimals = ''] = /^(?=.*\d)(-?\d*)(?:[.,](\d*?)0*)?$/.exec(text) ?? [];
  if (whole === undefined) return invalid('Type the quantity in digits, such as 4.35.');
  if (decimals.length > DECIMALS) return invalid(`The quantity can have at most ${DECIMALS} decimals.`);
  return checkQuantity(Number(whole + decimals.padEnd(DECIMALS, '0')) || 0, least);
}

/** Reads a typed quantity; blank is null. "1,200" and "1.200" are refused, since either could be a fraction. */
export function readQuantity(typed: string, scale: Scale, least: 0 | 1 = 1): Quantity | null | Refusal {
  const text = typed.normalize('NFKC').trim().replace('−', '-');
  if (text === '') return null;
  if (scale.fractional) return readFraction(text, least);
  if (/^-?(\d+|\d{1,3}( \d{3})+)$/.test(text)) return checkQuantity(Number(text.replaceAll(' ', '')) || 0, least);
  if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(text))
    return invalid(`Whole numbers only, without separators: ${text.replace(/\D/g, '')}.`);
  return invalid(/^-?[\d.,]+$/.test(text) ? NOT_WHOLE : 'Type the quantity in digits.');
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
  return checkQuantity((boxes ?? 0) * (perBox ?? 0) + (loose ?? 0), least);
}

export function checkUnitCost(cost: number): number | Refusal {
  if (!(cost >= 0 && cost <= MAX_UNIT_COST)) {
    return new Refusal('invalid-input', `The unit cost must be from 0 to ${formatNumber(MAX_UNIT_COST)}.`);
  }
  return Number(cost.toFixed(MAX_COST_DECIMALS)) === cost
    ? cost
    : new Refusal('invalid-input', `The unit cost can have at most ${MAX_COST_DECIMALS} decimals.`);
}

/** Reads a typed cost; blank is null. A decimal keypad offers a point or a comma, by region. */
export function readUnitCost(typed: string): number | null | Refusal {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return new Refusal('invalid-input', 'Type the cost in digits, such as 4.10.');
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    return new Refusal('invalid-input', `${text} can be read two ways. Type ${text.replace(',', '')} or ${text}0.`);
  }
  return checkUnitCost(Number(text.replace(',', '.')));
}
