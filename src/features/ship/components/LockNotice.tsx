import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { formatExpiry } from '@/stock/rules/expiry';
import { mayShip } from '@/stock/rules/fefo';
import { lotName } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

import type { ShipmentState } from '../hooks/useShipment';

/** For a shipment from a lot's label: says what the lock passes over, and offers a way on where the lot is too small. */
export function LockNotice({ shipment: { draft, view }, lots }: { shipment: ShipmentState; lots: readonly Lot[] }) {
  const shelf = { lots, today: useToday(), includeExpired: draft.includeExpired };
  const locked = lots.find((lot) => lot.id === draft.firstLotId);
  const earliest = lots.find((lot) => mayShip(shelf, lot));
  const passedOver = locked && earliest?.expiry && (locked.expiry === null || earliest.expiry < locked.expiry) ? earliest : null;
  const tooSmall = (view.qty ?? 1) > (locked?.qty ?? 0) && lots.some((lot) => lot !== locked);
  return (
    <Callout
      icon="lock-outline"
      tone={passedOver || !locked ? 'warning' : undefined}
      message={locked ? `Locked to ${lotName(locked)}.` : 'The scanned lot has no stock left.'}
      detail={
        passedOver ? `An earlier expiry is in stock: ${lotName(passedOver)}, ${formatExpiry(passedOver.expiry)}.` : undefined
      }>
      {tooSmall && (
        <Button
          compact
          variant="secondary"
          label="Take the rest by earliest expiry"
          onPress={() => draft.change({ locked: false })}
        />
      )}
    </Callout>
  );
}
