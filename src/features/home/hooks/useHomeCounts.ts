import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';

import { readHomeCounts, type HomeCounts } from '../data/home.repository';

export function useHomeCounts(): HomeCounts | undefined {
  const today = useToday();
  const { warnDays } = useSettings();
  return useRead(['homeCounts', today, warnDays], (sql) => readHomeCounts(sql, today, warnDays), { keepPrevious: true });
}
