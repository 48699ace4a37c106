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

/** Stands in for the whole app when it cannot show figures that can be trusted. */
export function FailureScreen({ title, error }: { title: string; error: unknown }) {
  return (
    <ScrollView style={{ backgroundColor: useHue().page }} contentContainerStyle={[pageStyles.content, styles.centre]}>
      <Blank icon="database-alert-outline" title={title} message={causeOf(error)}>
        <Button label="Try again" onPress={restartApp} />
      </Blank>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
