import { MAX_COST_DECIMALS } from '@/config/limits';

import type { Quantity } from '../types';
import { costDecimalsOf, stepsPerUnit, type Scale } from './quantity';

/**
 * An amount in ten-millionths of the currency. A cost has four decimals and a quantity three, so their product is a whole
 * number of these, and amounts add up exactly. Round only to show one.
 */
export type Money = number;

const MONEY_STEPS = 10 ** MAX_COST_DECIMALS * stepsPerUnit({ fractional: true });

/** A receipt that stands and has a cost. A cost of 0 is a cost. */
export interface CostedReceipt {
  qty: Quantity;
  unitCost: number;
}

/** What `qty` comes to at a cost per unit. */
export function costOf(qty: Quantity, unitCost: number, scale: Scale): Money {
  return qty * Math.round(unitCost * (MONEY_STEPS / stepsPerUnit(scale)));
}

/**
 * What a lot that holds `qty` is worth: its newest receipts, as many units as cover it. Where they cover less, their average
 * serves for the rest. Null where it has no receipt with a cost.
 */
export function lotValue(qty: Quantity, newestFirst: readonly CostedReceipt[], scale: Scale): Money | null {
  if (newestFirst.length === 0) return null;
  let [covered, value] = [0, 0];
  for (const receipt of newestFirst) {
    if (covered >= qty) break;
    const taken = Math.min(receipt.qty, qty - covered);
    value += costOf(taken, receipt.unitCost, scale);
    covered += taken;
  }
  return covered < qty ? Math.round((value / covered) * qty) : value;
}

/**
 * What waste or a count's difference is worth, with the sign of `change`: the lot's cost per unit just before it, when it
 * held `before`. An empty lot goes by its newest receipt.
 */
export function changeValue(
  change: Quantity,
  before: Quantity,
  newestFirst: readonly CostedReceipt[],
  scale: Scale,
): Money | null {
  const held = Math.max(before, 1);
  const value = lotValue(held, newestFirst, scale);
  return value === null ? null : Math.sign(change) * Math.round((value / held) * Math.abs(change));
}

/** The amount in the currency's own unit, rounded half away from zero: for showing, or for a spreadsheet's cell. */
export function inCurrency(money: Money, decimals = 2): number {
  return (Math.sign(money) * Math.round(Math.abs(money) / (MONEY_STEPS / 10 ** decimals))) / 10 ** decimals || 0;
}

/** The cost per unit of `qty` that is worth `value`. */
export function unitCostOf(value: Money, qty: Quantity, measure: Scale & { unit: string }): number {
  return inCurrency((value * stepsPerUnit(measure)) / qty, costDecimalsOf(measure.unit));
}
