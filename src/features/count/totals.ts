import { countOf, formatMoney, formatNumber } from '@/shared/utils/numbers';

import type { CountResult } from './types';

export interface Total {
  /** "5 jar, 2 bottle": quantities of different units are never added together. */
  units: string;
  /** What the lots with a known cost come to; null where there is none. */
  value: string | null;
}

/** Costs have four decimals at most, so whole ten-thousandths add up exactly. */
const COST_STEPS = 10_000;

/** The total of the results that are over (1) or short (−1). */
export function totalOf(results: readonly CountResult[], sign: 1 | -1): Total {
  const byUnit = new Map<string, number>();
  let [steps, costed, uncosted] = [0, 0, 0];
  for (const { unit, difference, unitCost } of results) {
    const qty = difference * sign;
    if (qty <= 0) continue;
    byUnit.set(unit, (byUnit.get(unit) ?? 0) + qty);
    steps += qty * Math.round((unitCost ?? 0) * COST_STEPS);
    if (unitCost === null) uncosted++;
    else costed++;
  }
  const rest = uncosted > 0 ? `, and ${countOf(uncosted, 'lot')} with no known cost` : '';
  return {
    units: [...byUnit].map(([unit, qty]) => `${formatNumber(qty)} ${unit}`).join(', ') || 'nothing',
    value: costed > 0 ? `Value ${formatMoney(steps / COST_STEPS)}${rest}` : null,
  };
}
