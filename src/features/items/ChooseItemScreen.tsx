import type { ComponentProps } from 'react';

import type { ScreenLook } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';

import { ItemChooser } from './components/ItemChooser';

/** The first step of Receive and Ship, where they were opened without an item. */
export function ChooseItemScreen({ look, ...chooser }: { look: ScreenLook } & ComponentProps<typeof ItemChooser>) {
  return (
    <Screen list {...look} subtitle="Choose the item">
      <ItemChooser {...chooser} />
    </Screen>
  );
}
