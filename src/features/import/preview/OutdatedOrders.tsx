import { useState } from 'react';

import { amendOpener } from '@/features/history/amend';
import { useUndo } from '@/features/history/hooks/useUndo';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { required } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';
import type { OutdatedOrder } from '@/stock/import/planned';

import { useIsUndone } from '../hooks/useReview';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

const ADVICE = {
  cancelled: 'Undo it if the goods never left.',
  changed: 'Amend it, if you have not yet.',
  refundChanged: 'Undo it, and import this list again.',
};

function Outdated({ order: { id, reference, now } }: { order: OutdatedOrder }) {
  const { askToUndo } = useUndo();
  const undone = useIsUndone(id);
  const [noun, kind] = now === 'refundChanged' ? (['Return', 'RETURN'] as const) : (['Order', 'SHIP'] as const);
  if (undone) return <Callout tone="good" message={`${noun} ${reference} was undone.`} />;
  const [label, act] =
    now === 'changed' ? ['Amend', required(amendOpener({ id, kind }), 'form')] : ['Undo', () => askToUndo({ id, kind })];
  return (
    <Callout
      inline
      tone="warning"
      message={`${noun} ${reference} was ${now === 'cancelled' ? 'cancelled' : 'changed'} after it was booked.`}
      detail={ADVICE[now]}>
      <Button compact variant="secondary" label={label} spoken={`${label} ${reference}`} onPress={act} />
    </Callout>
  );
}

/** The booked orders that a list no longer agrees with, each with the way to put it right. */
export function OutdatedOrders({ orders }: { orders: readonly OutdatedOrder[] }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {orders.slice(0, shown).map((order, place) => (
        <Outdated key={`${order.id} ${place}`} order={order} />
      ))}
      {orders.length > shown && (
        <Button
          compact
          variant="quiet"
          label={`${countOf(orders.length - shown, 'more order')} cancelled or changed`}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
