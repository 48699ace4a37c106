import { Refusal } from '../refusal';
import type { ItemDetails, Measure, Quantity } from '../types';
import { knownUnit, plainUnit } from './knownUnits';
import { checkQuantity, checkUnitCost, decimalsOf, formatAmount } from './quantity';

export const isWeightOrVolume = (unit: string): boolean => knownUnit(unit) !== undefined;

const isPluralOf = (many: string, one: string) => [`${one}s`, `${one}es`, one.replace(/y$/, 'ies')].includes(many);

/** How many places the decimal point moves right: 3 from kg to g, 0 from jar to Jars. Null where the units do not convert. */
export function unitShift(from: string, to: string): number | null {
  const [known, other] = [knownUnit(from), knownUnit(to)];
  if (known && other) return known.base === other.base ? known.power - other.power : null;
  const [one, two] = [plainUnit(from), plainUnit(to)];
  return one === two || isPluralOf(one, two) || isPluralOf(two, one) ? 0 : null;
}

/** Two spellings of one unit: "KG" and "kilo", "jar" and "jars". */
export const sameUnit = (one: string, other: string): boolean => unitShift(one, other) === 0;

/** The measure that an item takes with a new unit, unless its owner says otherwise: grams are whole, and kilograms are not. */
export function usualMeasure(from: Measure, unit: string): Measure {
  const shift = unitShift(from.unit, unit);
  return { unit, fractional: shift ? shift < 0 : from.fractional };
}

/** The power of ten by which a number of steps grows from one measure to another. Units that do not convert only change name. */
export function stepShift(from: Measure, to: Measure): number {
  return (unitShift(from.unit, to.unit) ?? 0) + decimalsOf(to) - decimalsOf(from);
}

/** `value` × 10 ^ `shift`, moved in its digits, so that 0.3 × 1000 is exactly 300. */
export function shifted(value: number, shift: number): number {
  const [digits, exponent] = value.toExponential().split('e');
  return Number(`${digits}e${Number(exponent) + shift}`);
}

/** The same amount in another measure. It is refused where it would have to be rounded. */
export function convertQuantity(qty: Quantity, from: Measure, to: Measure): Quantity | Refusal {
  const steps = shifted(qty, stepShift(from, to));
  if (Number.isInteger(steps)) return checkQuantity(steps, 0, to);
  const room = to.fractional ? 'three decimals' : 'whole numbers';
  return new Refusal('invalid-quantity', `${formatAmount(qty, from)} cannot be kept in ${room} of ${to.unit}.`);
}

/** An item's details in another measure, with `changes`, which are in that measure already. */
export function convertDetails(item: ItemDetails, to: Measure, changes: Partial<ItemDetails>): ItemDetails | Refusal {
  let misfit: Refusal | undefined;
  function converted<Steps extends Quantity | null>(qty: Steps): Steps {
    const steps = qty === null ? qty : convertQuantity(qty, item, to);
    if (steps instanceof Refusal) misfit ??= steps;
    return steps as Steps;
  }
  const {
    unitsPerBox = converted(item.unitsPerBox),
    safetyStock = converted(item.safetyStock),
    packs = item.packs.map((pack) => ({ ...pack, size: converted(pack.size) })),
  } = changes;
  return misfit ?? { ...item, ...changes, ...to, unitsPerBox, safetyStock, packs };
}

/** The cost of one `to`, given the cost of one `from`. */
export function convertCost(cost: number, from: string, to: string): number | Refusal {
  return checkUnitCost(shifted(cost, -(unitShift(from, to) ?? 0)), to);
}
