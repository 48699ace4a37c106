import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

interface Props {
  /** Given where the form may be left for Receive. */
  itemId: number | null;
  hasStock: boolean;
  /** The order is dated before all of today's stock. */
  cameLater: boolean;
}

/** In place of the split, where no lot may go. */
export function NothingToShip({ itemId, hasStock, cameLater }: Props) {
  if (hasStock) return <Txt variant="meta">All the stock is left out.</Txt>;
  if (cameLater)
    return (
      <Txt variant="meta">
        All its stock is dated after this order. If it had arrived by then, amend the day of its delivery in Activity.
      </Txt>
    );
  return (
    <Blank
      icon="package-variant"
      title="No stock to ship"
      message="If it is on the shelf, its delivery may not have been booked yet.">
      {itemId !== null && (
        <Button
          variant="secondary"
          hue="orange"
          label="Receive"
          onPress={() => router.replace({ pathname: '/receive', params: { itemId } })}
        />
      )}
    </Blank>
  );
}
