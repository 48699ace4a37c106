import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

/** In place of the split, where no lot may go. */
export function NothingToShip({ itemId, hasStock }: { itemId: number; hasStock: boolean }) {
  if (hasStock) return <Txt variant="meta">All the stock has expired.</Txt>;
  return (
    <Blank icon="package-variant" title="No stock to ship" message="If it is on the shelf, its delivery has not been booked yet.">
      <Button
        variant="secondary"
        hue="orange"
        label="Receive"
        onPress={() => router.replace({ pathname: '/receive', params: { itemId } })}
      />
    </Blank>
  );
}
