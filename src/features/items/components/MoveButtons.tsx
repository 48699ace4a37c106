import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Cluster } from '@/shared/components/layout';
import { useParams } from '@/shared/hooks/useParams';

interface Props {
  /** Without it, each screen asks for the item. */
  itemId?: number;
  lotId?: number;
  canShip?: boolean;
}

/** Receive and Ship, side by side. */
export function MoveButtons({ itemId, lotId, canShip = true }: Props) {
  // A screen that a scan opened passes that on, so that the movement is booked as scanned.
  const { source } = useParams<'source'>();
  return (
    <Cluster>
      <Button
        grow
        hue="orange"
        icon="tray-arrow-down"
        label="Receive"
        onPress={() => router.push({ pathname: '/receive', params: { itemId, lockedLotId: lotId, source } })}
      />
      <Button
        grow
        hue="emerald"
        icon="tray-arrow-up"
        label="Ship"
        disabled={!canShip}
        onPress={() => router.push({ pathname: '/ship', params: { itemId, firstLotId: lotId, source } })}
      />
    </Cluster>
  );
}
