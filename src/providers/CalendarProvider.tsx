import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { readSettings, type Settings } from '@/database/stores/settings';
import { localDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import { LedgerContext } from './LedgerProvider';
import { systemClock } from './openLedger';

const MINUTE_MS = 60_000;

const TodayContext = createContext<Day | null>(null);
const SettingsContext = createContext<Settings | null>(null);

/** The local day. It changes at midnight and on return to the app. */
export function useToday(): Day {
  return required(use(TodayContext), 'CalendarProvider');
}

/** Null until the ledger is open. */
export const useSettingsOnceOpen = (): Settings | null => use(SettingsContext);

export function useSettings(): Settings {
  return required(useSettingsOnceOpen(), 'WhenOpen');
}

/** Draws its children once the ledger is open and its settings are read. `useLedger` and `useSettings` need one above them. */
export function WhenOpen({ children }: { children: ReactNode }) {
  return useSettingsOnceOpen() && children;
}

/** Holds what every expiry status depends on: the day and the settings. */
export function CalendarProvider({ children }: { children: ReactNode }) {
  const database = use(LedgerContext)?.database;
  const [today, setToday] = useState(() => localDay(systemClock.now()));
  const { data: settings = null } = useQuery({
    queryKey: ['settings'],
    queryFn: database ? () => database.read(readSettings) : skipToken,
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Looking on each full minute, and not only at midnight, also follows a change of clock or time zone.
    function look() {
      const now = systemClock.now();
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
  }, []);

  return (
    <TodayContext value={today}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </TodayContext>
  );
}
