import { useSettingsOnceOpen, useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { required } from '@/shared/utils/errors';

import { readHomeCounts, type HomeCounts } from '../data/home.repository';

/** It needs no `WhenOpen`, so that Home's frame and the tab bar are drawn while the ledger opens. */
export function useHomeCounts(): HomeCounts | undefined {
  const today = useToday();
  const warnDays = useSettingsOnceOpen()?.warnDays;
  return useRead(['homeCounts', today, warnDays], (sql) => readHomeCounts(sql, today, required(warnDays, 'settings')), {
    keepPrevious: true,
    wanted: warnDays !== undefined,
  });
}
