import { router } from 'expo-router';

import { Button } from './Button';
import { Screen } from './Screen';
import { Blank } from './states';

/** Where a stale link ends. */
export function MissingScreen({ what = 'page' }: { what?: string }) {
  return (
    <Screen
      hue="indigo"
      icon="link-off"
      title="Not found"
      footer={<Button label="Go to Home" onPress={() => router.dismissTo('/')} />}>
      <Blank
        icon="link-off"
        title={`This ${what} no longer exists`}
        message="It may have gone with the sample stock, or been replaced when a backup was restored."
      />
    </Screen>
  );
}
