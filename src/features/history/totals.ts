import { countOf, sumOf } from '@/shared/utils/numbers';
import type { MoneyFormat } from '@/stock/rules/money';
import { formatAmount } from '@/stock/rules/quantity';
import { costOf, type Money } from '@/stock/rules/value';

import type { Move } from './data/moves.repository';

interface Totals {
  items: number;
  /** Null where the lines have different units. */
  amount: string | null;
  /** Null where no line has a cost. */
  cost: Money | null;
  uncosted: number;
}

/** What a record's lines come to. */
export function totalsOf(lines: readonly Move[]): Totals {
  const [first] = lines;
  const alike = first && lines.every(({ unit, fractional }) => unit === first.unit && fractional === first.fractional);
  const costs = lines.flatMap((line) => (line.unitCost === null ? [] : [costOf(line.qty, line.unitCost, line)]));
  return {
    items: new Set(lines.map((line) => line.itemId)).size,
    amount: alike ? formatAmount(Math.abs(sumOf(lines, (line) => line.qty)), first) : null,
    cost: costs.length > 0 ? sumOf(costs, (cost) => cost) : null,
    uncosted: lines.length - costs.length,
  };
}

/** "€23.50", or "€23.50, leaving out 2 lines with no cost". */
export function costWords({ cost, uncosted }: Totals, money: MoneyFormat): string | null {
  if (cost === null) return null;
  return money.amount(cost) + (uncosted > 0 ? `, leaving out ${countOf(uncosted, 'line')} with no cost` : '');
}
