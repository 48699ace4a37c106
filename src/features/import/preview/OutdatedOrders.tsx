import { useState } from 'react';

import { amendOpener } from '@/features/history/amend';
import { useUndo } from '@/features/history/hooks/useUndo';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { required } from '@/shared/utils/errors';
import type { OutdatedOrder } from '@/stock/import/planned';
import { formatAmount } from '@/stock/rules/quantity';

import { readStillOutdated } from '../data/plan.repository';
import { listOfSome } from '../listOfSome';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

function adviceFor({ now, goods }: OutdatedOrder): string {
  if (now === 'cancelled') return 'Undo it if the goods never left.';
  if (now === 'refundChanged') return 'Undo it, and import this list again.';
  const listed = goods?.map(({ item, qty }) => `${formatAmount(qty, item)} of ${item.name}`);
  return listed?.length ? `It now has ${listOfSome(listed)}.` : 'Amend it, if you have not yet.';
}

function Outdated({ order }: { order: OutdatedOrder }) {
  const { id, reference, now } = order;
  const { askToUndo } = useUndo();
  const [noun, kind] = now === 'refundChanged' ? (['Return', 'RETURN'] as const) : (['Order', 'SHIP'] as const);
  const [label, act] =
    now === 'changed' ? ['Amend', required(amendOpener({ id, kind }), 'form')] : ['Undo', () => askToUndo({ id, kind })];
  return (
    <Callout
      inline
      tone="warning"
      message={`${noun} ${reference} was ${now === 'cancelled' ? 'cancelled' : 'changed'} after it was booked.`}
      detail={adviceFor(order)}>
      <Button compact variant="secondary" label={label} spoken={`${label} ${reference}`} onPress={act} />
    </Callout>
  );
}

/** The booked orders that a list no longer agrees with, each with the way to put it right. */
export function OutdatedOrders({ orders }: { orders: readonly OutdatedOrder[] }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const open =
    useRead(['stillOutdated', orders, shown], (sql) => readStillOutdated(sql, orders, shown + 1), { keepPrevious: true }) ?? [];
  return (
    <>
      {open.slice(0, shown).map((order, place) => (
        <Outdated key={`${order.id} ${place}`} order={order} />
      ))}
      {open.length > shown && (
        <Button compact variant="quiet" label="Show more orders that differ" onPress={() => setShown(shown + SHOWN_PER_TAP)} />
      )}
    </>
  );
}
