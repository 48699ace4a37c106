import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { restartApp } from '@/services/restart';
import { Button } from '@/shared/components/Button';
import { pageStyles } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useHue } from '@/shared/hooks/useHue';
import { messageOf } from '@/shared/utils/errors';

function causeOf(error: unknown): string {
  const message = messageOf(error);
  // A browser lets only one tab hold the database file.
  return /NoModificationAllowedError|Access Handle/.test(message)
    ? 'The ledger is already open in another tab. Close that tab, then try again.'
    : message;
}

/** A message in place of the whole app. */
export function WholeScreen(message: ComponentProps<typeof Blank>) {
  return (
    <ScrollView style={{ backgroundColor: useHue().page }} contentContainerStyle={[pageStyles.content, styles.centre]}>
      <Blank {...message} />
    </ScrollView>
  );
}

/** Stands in for the whole app when it cannot show figures that can be trusted. */
export function FailureScreen({ title, error, children }: { title: string; error: unknown; children?: ReactNode }) {
  return (
    <WholeScreen icon="database-alert-outline" title={title} message={causeOf(error)}>
      <Button label="Try again" onPress={restartApp} />
      {children}
    </WholeScreen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
