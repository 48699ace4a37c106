import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useLongRead } from '@/providers/reads';

import { readAtRisk, type AtRisk } from '../data/atRisk.repository';
import { readToOrder, type OrderLine } from '../data/toOrder.repository';

// These weigh up every item. Screens share each result by its key, and `wanted` lets one put the work off.

export function useAtRisk(wanted = true): AtRisk | undefined {
  const today = useToday();
  return useLongRead(['at risk', today], (sql) => readAtRisk(sql, { today }), { wanted });
}

export function useToOrder(wanted = true): OrderLine[] | undefined {
  const today = useToday();
  const { coverDays } = useSettings();
  return useLongRead(['to order', today, coverDays], (sql) => readToOrder(sql, { today }, coverDays), {
    wanted,
    keepPrevious: true,
  });
}
