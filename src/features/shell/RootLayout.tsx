import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { KeptFormOpener } from '@/features/items/KeptFormOpener';
import { NoticeKeeper } from '@/features/notifications/NoticeKeeper';
import { AppProviders } from '@/providers/AppProviders';
import { WhenOpen } from '@/providers/CalendarProvider';
import { FailureScreen } from '@/providers/FailureScreen';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { DialogHost } from '@/shared/components/dialog';
import { ToastArea } from '@/shared/components/toast';
import { watchBrowserExit } from '@/shared/hooks/useBrowserExit';
import { useHue } from '@/shared/hooks/useHue';

import { OpeningFailure } from './OpeningFailure';
import { RareScreensLoader } from './rareScreen';
import { tidyUp } from './tidyUp';

watchBrowserExit();

function Screens() {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useHue().page } }}
      screenLayout={({ route, children }) => (route.name === ROOT_SETTINGS.anchor ? children : <WhenOpen>{children}</WhenOpen>)}
    />
  );
}

export function RootLayout() {
  return (
    <ThemeProvider>
      <AppProviders prepare={tidyUp} Failure={OpeningFailure}>
        <ToastArea>
          <Screens />
        </ToastArea>
        <WhenOpen>
          {/* It lies on the header, which is dark in both appearances. The upgrade's screen has none. */}
          <StatusBar style="light" />
          <NoticeKeeper />
          <KeptFormOpener />
          <RareScreensLoader />
        </WhenOpen>
        <DialogHost />
      </AppProviders>
    </ThemeProvider>
  );
}

export function RootFailure({ error }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <FailureScreen title="This screen could not be shown" error={error} />
    </ThemeProvider>
  );
}

/** A link that opens a screen directly still has the tabs under it, so Back has somewhere to go. */
export const ROOT_SETTINGS = { anchor: '(tabs)' };
