import { useState } from 'react';

import { PAGE_SIZE } from '@/config/limits';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useLongRead } from '@/providers/reads';

import { readAtRisk, type AtRisk } from '../data/atRisk.repository';
import { readToOrder, type OrderLine } from '../data/toOrder.repository';

// These weigh up every item. Screens share each result by its key, and `wanted` lets one put the work off.

/** With the first page of its lots. */
export function useAtRisk(wanted = true): AtRisk | undefined {
  const today = useToday();
  return useLongRead(['at risk', today], (sql) => readAtRisk(sql, { today }, PAGE_SIZE), { wanted });
}

/** The lots after the first page are read once the list is scrolled to them, or at once for a search, which `needsAll`. */
export function useAtRiskList(needsAll: boolean) {
  const today = useToday();
  const first = useAtRisk();
  const [scrolled, setScrolled] = useState(false);
  const wanted = first !== undefined && first.lots.length < first.count && (needsAll || scrolled);
  const all = useLongRead(['all at risk', today], (sql) => readAtRisk(sql, { today }), { wanted });
  const shown = wanted && (all || needsAll) ? all : first;
  return { lots: shown?.lots, hasRates: first?.hasRates, loadMore: () => setScrolled(true) };
}

export function useToOrder(wanted = true): OrderLine[] | undefined {
  const today = useToday();
  const { coverDays } = useSettings();
  return useLongRead(['to order', today, coverDays], (sql) => readToOrder(sql, { today }, coverDays), {
    wanted,
    keepPrevious: true,
  });
}
