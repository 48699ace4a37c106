import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SqlLedger } from '@/database/repository';
import { keepStorage } from '@/services/keepStorage';
import { ICON_FONT } from '@/shared/components/Icon';

import { CalendarProvider } from './CalendarProvider';
import { LedgerProvider } from './LedgerProvider';
import { openLedger, upgradeProgress } from './openLedger';
import { UpgradeScreen } from './UpgradeScreen';

void SplashScreen.preventAutoHideAsync();

interface Props {
  /** Runs once the database is open, before any screen shows. */
  prepare(ledger: SqlLedger): Promise<unknown>;
  Failure: ComponentType<{ error: unknown }>;
  children: ReactNode;
}

/** Holds the splash until the database is open. The navigators are set up meanwhile, with their screens inside `WhenOpen`. */
export function AppProviders({ prepare, Failure, children }: Props) {
  const [hasFonts, setHasFonts] = useState(false);
  const [opened, setOpened] = useState<PromiseSettledResult<SqlLedger>>();
  const upgraded = useSyncExternalStore(upgradeProgress.listen, upgradeProgress.share);
  useEffect(() => {
    keepStorage();
    const opening = openLedger().then((ledger) => prepare(ledger).then(() => ledger));
    void Promise.allSettled([opening]).then(([ledger]) => setOpened(ledger));
    const fonts = loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...ICON_FONT });
    void Promise.allSettled([fonts]).then(() => setHasFonts(true));
  }, [prepare]);
  const upgrading = !opened && upgraded !== undefined;
  const ready = hasFonts && (upgrading || opened !== undefined);
  useEffect(() => void (ready && SplashScreen.hide()), [ready]);

  // On a phone, text that is drawn before its font has loaded keeps the wrong one.
  if (!hasFonts) return null;
  if (opened?.status === 'rejected') return <Failure error={opened.reason} />;
  return (
    <LedgerProvider ledger={opened?.value ?? null}>
      {/* It stays through an upgrade, so that a link that started the app still opens afterwards. */}
      <View style={opened ? styles.fill : styles.hidden}>
        <CalendarProvider>{children}</CalendarProvider>
      </View>
      {upgrading && <UpgradeScreen share={upgraded} />}
    </LedgerProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
