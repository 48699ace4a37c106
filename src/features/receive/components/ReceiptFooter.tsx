import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { useCramped } from '@/shared/components/KeyboardRoom';
import { Cluster, Column, Line } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';
import { expiryWarning, formatExpiry } from '@/stock/rules/expiry';
import { lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { Item, Lot } from '@/stock/types';

import type { ReceiptState } from '../hooks/useReceipt';

function outcomeOf(item: Item, exact: Lot | null, qty: number | null): string {
  if (!exact && item.lotTracking) return qty === null ? 'New lot' : `New lot: ${formatNumber(qty)} ${item.unit}`;
  const before = exact?.qty ?? 0;
  return `Adds to ${exact && item.lotTracking ? lotName(exact) : 'stock'}: ${formatNumber(before)} → ${qty === null ? '…' : formatNumber(before + qty)}`;
}

/** What Save will do. With the keyboard open the date may have scrolled away, so it and any doubt about it are said again. */
function Outcome({ item, receipt: { reading, matches } }: Props) {
  const today = useToday();
  const cramped = useCramped();
  const { expiry, qty } = reading;
  if (expiry === undefined)
    return (
      <Txt variant="meta" centered>
        Give the expiry, or choose No expiry.
      </Txt>
    );
  const similar = matches?.near[0];
  const doubt = cramped && (similar ? `Similar to ${lotCaption(similar)}` : expiry && expiryWarning(expiry, today));
  return (
    <Column gap="xxs" aria-live="polite">
      <Txt variant="strong" centered>
        {matches ? outcomeOf(item, matches.exact, qty) + (item.lotTracking ? ` · ${formatExpiry(expiry)}` : '') : ' '}
      </Txt>
      {doubt ? (
        <Txt variant="label" centered tone="warning">
          {doubt}
        </Txt>
      ) : null}
    </Column>
  );
}

interface Props {
  item: Item;
  receipt: ReceiptState;
}

export function ReceiptFooter({ item, receipt }: Props) {
  const { reading, save } = receipt;
  const cramped = useCramped();
  const disabled = reading.expiry === undefined;
  const further = (then: 'anotherLot' | 'nextItem', label: string, short: string) => (
    <Button compact grow variant="secondary" label={cramped ? short : label} disabled={disabled} onPress={() => save.run(then)} />
  );
  const others = (
    <>
      {item.lotTracking && further('anotherLot', 'Save and add another lot', 'Save, next lot')}
      {further('nextItem', 'Save and next item', 'Save, next item')}
    </>
  );
  const finish = (
    <Button
      compact={cramped}
      grow={cramped}
      label="Save"
      disabled={disabled}
      busy={save.busy}
      onPress={() => save.run('finish')}
    />
  );
  return (
    <>
      <Outcome item={item} receipt={receipt} />
      {cramped ? (
        <Line gap="sm">
          {others}
          {finish}
        </Line>
      ) : (
        <>
          <Cluster>{others}</Cluster>
          {finish}
        </>
      )}
    </>
  );
}
