import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { readSettings, type Settings } from '@/database/stores/settings';
import { localDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import { useLedger } from './LedgerProvider';

const MINUTE_MS = 60_000;

const TodayContext = createContext<Day | null>(null);
const SettingsContext = createContext<Settings | null>(null);

/** The local day. It changes at midnight and on return to the app. */
export function useToday(): Day {
  return required(use(TodayContext), 'CalendarProvider');
}

export function useSettings(): Settings {
  return required(use(SettingsContext), 'CalendarProvider');
}

/** Holds what every expiry status depends on: the day and the settings. */
export function CalendarProvider({ children }: { children: ReactNode }) {
  const { clock, database } = useLedger();
  const [today, setToday] = useState(() => localDay(clock.now()));
  const { data: settings } = useQuery({ queryKey: ['settings'], queryFn: () => database.read(readSettings) });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Looking on each full minute, and not only at midnight, also follows a change of clock or time zone.
    function look() {
      const now = clock.now();
      setToday(localDay(now));
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (now.getTime() % MINUTE_MS));
    }
    timer = setTimeout(look);
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  if (!settings) return null;
  return (
    <TodayContext value={today}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </TodayContext>
  );
}
