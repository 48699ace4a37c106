import { formatDay } from '@/shared/utils/day';
import { countOf, formatNumber } from '@/shared/utils/numbers';
import type { MoneyFormat } from '@/stock/rules/money';
import { perWeek, type Rate } from '@/stock/rules/outlook';
import { formatAmount, formatQuantity, type Scale } from '@/stock/rules/quantity';

import type { AtRiskLot } from './data/atRisk.repository';

type Measure = Scale & { unit: string };

/** "Sells about 3.5 jar a week". */
export function rateWords(rate: Rate | null, measure: Measure): string {
  if (rate === null) return 'Too new for a rate';
  if (rate.out === 0) return `None sold in ${countOf(rate.days, 'day')}`;
  return `Sells about ${formatNumber(perWeek(rate, measure))} ${measure.unit} a week`;
}

/** "About 10 of 12 will be left on 14 Mar · 23.50". */
export function riskWords(lot: AtRiskLot, money: MoneyFormat): string {
  const held = lot.fractional ? formatAmount(lot.qty, lot) : formatQuantity(lot.qty, lot);
  const words = `About ${formatQuantity(lot.atRisk, lot)} of ${held} will be left on ${formatDay(lot.expiry, 'D MMM')}`;
  return lot.value === null ? words : `${words} · ${money.amount(lot.value)}`;
}
