import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import type { SqlLedger } from '@/database/repository';
import { ICON_FONT } from '@/shared/components/Icon';

import { CalendarProvider } from './CalendarProvider';
import { LedgerProvider } from './LedgerProvider';
import { openLedger } from './openLedger';
import { UpgradeScreen } from './UpgradeScreen';

void SplashScreen.preventAutoHideAsync();

interface Props {
  /** Runs once the database is open, before any screen shows. */
  prepare(ledger: SqlLedger): Promise<unknown>;
  Failure: ComponentType<{ error: unknown }>;
  children: ReactNode;
}

/** Holds the splash until the database is open, so that no screen can show figures that are not yet there. */
export function AppProviders({ prepare, Failure, children }: Props) {
  const [opened, setOpened] = useState<PromiseSettledResult<SqlLedger>>();
  const [upgraded, setUpgraded] = useState<number>();
  useEffect(() => {
    // The database goes first, since it takes longest and opens on another thread.
    const opening = openLedger(showUpgrade).then((ledger) => prepare(ledger).then(() => ledger));
    const fonts = loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...ICON_FONT });
    function showUpgrade(share: number) {
      void Promise.allSettled([fonts]).then(() => {
        setUpgraded(share);
        SplashScreen.hide();
      });
    }
    void Promise.allSettled([opening, fonts]).then(([ledger]) => {
      setOpened(ledger);
      SplashScreen.hide();
    });
  }, [prepare]);

  if (!opened) return upgraded === undefined ? null : <UpgradeScreen share={upgraded} />;
  if (opened.status === 'rejected') return <Failure error={opened.reason} />;
  return (
    <LedgerProvider ledger={opened.value}>
      <CalendarProvider>{children}</CalendarProvider>
    </LedgerProvider>
  );
}
