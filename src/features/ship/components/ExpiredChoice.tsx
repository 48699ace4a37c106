import { router } from 'expo-router';

import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Toggle } from '@/shared/components/Toggle';
import { formatNumber } from '@/shared/utils/numbers';
import { isExpired } from '@/stock/rules/expiry';
import { lotName } from '@/stock/rules/lotIdentity';
import type { Item, Lot } from '@/stock/types';

import type { ShipmentState } from '../hooks/useShipment';

/** The switch without which no expired lot ships, and beside it the other way to be rid of one. */
export function ExpiredChoice({
  shipment: { draft, view },
  item,
  lots,
}: {
  shipment: ShipmentState;
  item: Item;
  lots: readonly Lot[];
}) {
  const today = useToday();
  const expired = [...view.rows.map((row) => row.lot), ...lots].find((lot) => isExpired(lot.expiry, today));
  return (
    <Card>
      <Toggle
        label="Include expired"
        hint={`${formatNumber(view.expiredQty)} ${item.unit} expired${draft.includeExpired ? '' : ', and left out'}.`}
        value={draft.includeExpired}
        onChange={(includeExpired) => draft.change({ includeExpired })}
      />
      {draft.includeExpired && (
        <Callout tone="warning" message="Expired stock is included, and goes out first. Check that it may still be sold." />
      )}
      {expired && (
        <Button
          compact
          variant="danger"
          icon="delete-outline"
          label={`Write off ${lotName(expired)}`}
          onPress={() => router.push({ pathname: '/lot/write-off', params: { id: expired.id } })}
        />
      )}
    </Card>
  );
}
