import { MAX_COST_DECIMALS } from '@/config/limits';

import { Refusal } from '../refusal';
import { placesBelowPriceUnit } from '../rules/knownUnits';
import { sizedPacks, type PackSizes } from '../rules/packs';
import { checkQuantity, checkUnitCost, decimalsOf, formatAmount, inUnits, stepsPerUnit } from '../rules/quantity';
import { isWeightOrVolume, sameUnit, shifted, unitShift } from '../rules/units';
import type { Measure, Quantity } from '../types';
import { FIELD_NAMES, type Decimal, type Field, type RowValues } from './types';

type Measured = Measure & PackSizes;

const SINGLE = /^(ea|each|pcs?|pieces?|units?|items?)\.?$/i;
const CASE = /^(cases?|cs|box(es)?|cartons?|ctns?)\.?$/i;

export const isSingleWord = (unit: string): boolean => SINGLE.test(unit);
export const isCaseWord = (unit: string): boolean => CASE.test(unit);

export const inField = (field: Field, refusal: Refusal): Refusal =>
  new Refusal(refusal.code, `${FIELD_NAMES[field]}: ${refusal.message}`, { field });

/** How many steps one `unit` is, where that needs no pack size. It is below 1 from g to whole kg. */
export function stepsInOne(unit: string | undefined, item: Measure): number | null {
  const isOne = unit === undefined || (isSingleWord(unit) && !item.fractional && !isWeightOrVolume(item.unit));
  const shift = isOne ? 0 : unitShift(unit, item.unit);
  return shift === null ? null : shifted(1, shift + decimalsOf(item));
}

/** `amount` of something that is `size` steps. A product is cut to the digits that a `Decimal` has, so 4.35 × 1000 is 4350. */
export function stepsFor(amount: Decimal, size: number, item: Measure, field: Field, least: 0 | 1): Quantity | Refusal {
  const steps = checkQuantity(Number((amount * size).toPrecision(15)) || 0, least, item);
  return steps instanceof Refusal ? inField(field, steps) : steps;
}

/** A till that sells by weight counts in kg, and leaves its unit unsaid. */
function unitOf({ unit, fractional }: RowValues, item: Measure): string | undefined {
  const inOtherMeasure = isWeightOrVolume(item.unit) && unitShift('kg', item.unit) === null;
  return unit ?? (fractional && !inOtherMeasure ? 'kg' : undefined);
}

/** The word for what the row's quantity counts. */
export const countedIn = (values: RowValues, item: Measure): string | undefined =>
  values.qty === undefined && values.cases !== undefined ? 'case' : unitOf(values, item);

/** A pack size or safety stock is in the row's unit where that is a measure, and else in the item's. */
export function detailSteps(field: 'unitsPerBox' | 'safetyStock', values: RowValues, item: Measure) {
  const amount = values[field];
  if (amount === undefined) return undefined;
  const unit = unitOf(values, item);
  const size = stepsInOne(unit, item) ?? (unit && isWeightOrVolume(unit) ? null : stepsInOne(undefined, item));
  if (size === null)
    return inField(field, new Refusal('invalid-quantity', `It is in ${unit}, and the item is kept in ${item.unit}.`));
  return stepsFor(amount, size, item, field, field === 'safetyStock' ? 0 : 1);
}

function stepsInPack(word: string, values: RowValues, item: Measured): Quantity | null | Refusal {
  const packs = sizedPacks(item);
  const named = packs.filter((pack) => sameUnit(pack.name, word));
  if (named.length === 0 && !isCaseWord(word)) return null;
  const own = isWeightOrVolume(word) ? undefined : detailSteps('unitsPerBox', values, item);
  const [pack, ...others] = named.length > 0 ? named : packs.filter(({ name }) => isCaseWord(name));
  return own ?? (pack && others.every(({ size }) => size === pack.size) ? pack.size : null);
}

export interface Amount {
  /** Negative only where `least` is null. */
  qty: Quantity;
  /** Per unit of the item. */
  unitCost?: number;
}

/** `size` is the steps in one of what the row counts. */
function costPerUnit(values: RowValues, size: number, item: Measure): number | undefined | Refusal {
  const field = values.singleCost === undefined ? 'unitCost' : 'singleCost';
  const cost = values[field];
  if (cost === undefined) return undefined;
  const units = inUnits(field === 'unitCost' ? size : (stepsInOne(values.unit, item) ?? stepsPerUnit(item)), item);
  const decimals = MAX_COST_DECIMALS + placesBelowPriceUnit(item.unit);
  // A case of 12 for 10.00 has no exact cost per unit.
  const checked = checkUnitCost(units === 1 ? cost : Number((cost / units).toFixed(decimals)), item.unit);
  return checked instanceof Refusal ? inField(field, checked) : checked;
}

/** Beside cases, a quantity must be their total: it could as well be loose units, or the size of a case. A weight may vary. */
function checkAgainstCases(qty: Quantity, values: RowValues, item: Measured): Refusal | null {
  if (values.qty === undefined || !values.cases) return null;
  const usual = item.fractional || isWeightOrVolume(item.unit) ? null : item.unitsPerBox;
  const size = detailSteps('unitsPerBox', values, item) ?? usual ?? undefined;
  if (size === undefined && qty < Math.abs(values.cases)) {
    return new Refusal('invalid-quantity', 'The quantity is less than the number of cases. Give the total.', { field: 'qty' });
  }
  const inCases = typeof size === 'number' ? stepsFor(Math.abs(values.cases ?? 0), size, item, 'cases', 0) : size;
  if (inCases === undefined || inCases === qty) return null;
  if (inCases instanceof Refusal) return inCases;
  const message = `The cases hold ${formatAmount(inCases, item)}, but the quantity is ${formatAmount(qty, item)}.`;
  return new Refusal('invalid-quantity', message, { field: 'qty' });
}

/**
 * A row's quantity and cost in the item's own terms. `packSize` is what the owner said that one of the row's packs holds.
 * With `least` null, the quantity may be negative.
 */
export function amountOf(values: RowValues, item: Measured, least: 0 | 1 | null, packSize?: Quantity): Amount | Refusal {
  const amount = values.qty ?? values.cases;
  if (amount === undefined) return new Refusal('invalid-quantity', 'The quantity is missing.', { field: 'qty' });
  const word = countedIn(values, item);
  const size = amount === 0 ? 1 : (stepsInOne(word, item) ?? packSize ?? stepsInPack(word ?? '', values, item));
  if (size instanceof Refusal) return size;
  if (size === null) {
    const message = `The row counts in “${word}”, and the item is kept in ${item.unit}. Say how much one holds.`;
    return new Refusal('invalid-quantity', message, { field: 'packSize' });
  }
  const qty = stepsFor(least === null ? Math.abs(amount) : amount, size, item, 'qty', least ?? 0);
  if (qty instanceof Refusal) return qty;
  const unitCost = qty === 0 ? undefined : costPerUnit(values, size, item);
  if (unitCost instanceof Refusal) return unitCost;
  return checkAgainstCases(qty, values, item) ?? { qty: amount < 0 ? -qty : qty, unitCost };
}
