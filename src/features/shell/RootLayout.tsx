import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { removeScratch } from '@/database/expoScratch';
import type { SqlLedger } from '@/database/repository';
import { sweepPhotos } from '@/features/backup/sweepPhotos';
import { NoticeKeeper } from '@/features/notifications/NoticeKeeper';
import { AppProviders } from '@/providers/AppProviders';
import { FailureScreen } from '@/providers/FailureScreen';
import { DialogHost } from '@/shared/components/dialog';
import { watchBrowserExit } from '@/shared/hooks/useBrowserExit';

watchBrowserExit();

/** Removes what an edit or an interrupted restore left behind. The ledger is sound whether or not this works. */
const tidyUp = ({ database }: SqlLedger) => Promise.allSettled([sweepPhotos(database), removeScratch()]);

export function RootLayout() {
  return (
    <AppProviders prepare={tidyUp}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }} />
      <NoticeKeeper />
      <DialogHost />
    </AppProviders>
  );
}

export function RootFailure({ error }: ErrorBoundaryProps) {
  return <FailureScreen title="This screen could not be shown" error={error} />;
}

/** A link that opens a screen directly still has the tabs under it, so Back has somewhere to go. */
export const ROOT_SETTINGS = { anchor: '(tabs)' };
