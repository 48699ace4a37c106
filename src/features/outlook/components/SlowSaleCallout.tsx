import { FORECAST_DAYS } from '@/config/outlook';
import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Callout } from '@/shared/components/Callout';
import { daysBetween, formatDay, type Day } from '@/shared/utils/day';
import { addedRisk } from '@/stock/rules/outlook';
import { formatAmount } from '@/stock/rules/quantity';
import type { Item, Quantity } from '@/stock/types';

import { readNearLots, readRates } from '../data/basis.repository';
import { rateWords } from '../words';

interface Props {
  item: Pick<Item, 'id' | 'unit' | 'fractional'>;
  /** What is being received, as far as it has been typed. */
  qty: Quantity | null;
  expiry: Day | null | undefined;
}

/** Says so where a delivery is more than will sell before its date. */
export function SlowSaleCallout({ item, qty, expiry }: Props) {
  const query = { today: useToday(), itemId: item.id };
  const basis = useRead(['outlook basis', query], async (sql) => ({
    rate: (await readRates(sql, query)).get(item.id) ?? null,
    lots: await readNearLots(sql, query, FORECAST_DAYS),
  }));
  if (!basis || !qty || !expiry || expiry < query.today) return null;
  const left = addedRisk(basis.lots, { qty, daysLeft: daysBetween(query.today, expiry) }, basis.rate);
  if (left === 0) return null;
  return (
    <Callout
      tone="warning"
      message={`About ${formatAmount(left, item)} more than will sell in time`}
      detail={`${rateWords(basis.rate, item)}. This is an estimate, for a date of ${formatDay(expiry)}.`}
    />
  );
}
