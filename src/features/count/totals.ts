import { formatAmount, stepsPerUnit } from '@/stock/rules/quantity';
import type { Money } from '@/stock/rules/value';

import type { CountResult } from './types';

export interface Total {
  /** "5 jar, 2 bottle": quantities of different units are never added together. */
  units: string;
  /** What the lots with a cost come to; null where there is none. */
  value: Money | null;
  uncostedLots: number;
}

const FINEST = { fractional: true };

/** The total of the results that are over (1) or short (−1). */
export function totalOf(results: readonly CountResult[], sign: 1 | -1): Total {
  const chosen = results.filter(({ difference }) => difference * sign > 0);
  // One item may be kept in whole kg and another by weight, so a unit's sum is in the finest steps.
  const byUnit = new Map<string, number>();
  for (const result of chosen) {
    const steps = (Math.abs(result.difference) * stepsPerUnit(FINEST)) / stepsPerUnit(result);
    byUnit.set(result.unit, (byUnit.get(result.unit) ?? 0) + steps);
  }
  const values = chosen.flatMap(({ value }) => value ?? []);
  return {
    units: [...byUnit].map(([unit, qty]) => formatAmount(qty, { unit, ...FINEST })).join(', ') || 'nothing',
    value: values.length > 0 ? values.reduce((sum, value) => sum + Math.abs(value), 0) : null,
    uncostedLots: chosen.length - values.length,
  };
}
