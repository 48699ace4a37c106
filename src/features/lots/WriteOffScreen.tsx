import { useState } from 'react';

import { useUndo } from '@/features/history/hooks/useUndo';
import { REASON_WORDS } from '@/features/history/operationLooks';
import { Pending } from '@/shared/components/Pending';
import { useToday } from '@/providers/CalendarProvider';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { goBack } from '@/shared/utils/navigation';
import { formatNumber } from '@/shared/utils/numbers';
import { writeOff } from '@/stock/commands/writeOff';
import { valueOrFault } from '@/stock/refusal';
import { isExpired } from '@/stock/rules/expiry';
import { onlyAvailable } from '@/stock/rules/fefo';
import { readQuantity, WHOLE } from '@/stock/rules/quantity';
import type { Item, Lot, WriteOffReason } from '@/stock/types';

import { LotRow } from './components/LotRow';
import { useLotParam } from './hooks/useLotParam';

export const WRITE_OFF_LOOK = { hue: 'violet', icon: 'delete-outline', title: 'Write off' } as const;

const REASONS = Object.entries(REASON_WORDS).map(([value, label]) => ({ value: value as WriteOffReason, label }));

export function WriteOffScreen() {
  const record = useLotParam();
  return record ? <WriteOffForm {...record} /> : <Pending record={record} what="lot" look={WRITE_OFF_LOOK} />;
}

function readAmount(text: string, lot: Lot) {
  const reading = readQuantity(text, WHOLE);
  return typeof reading === 'number' && reading > lot.qty ? onlyAvailable(lot.qty, lot) : reading;
}

function WriteOffForm({ lot: current, item }: { lot: Lot; item: Item }) {
  // Once saved, the form keeps the lot as it was, so that it does not refuse its own write-off on the way out.
  const [savedFrom, setSavedFrom] = useState<Lot>();
  const lot = savedFrom ?? current;
  const ledger = useLedger();
  const today = useToday();
  const { announce } = useUndo();
  const [typed, setTyped] = useState(String(lot.qty));
  const [reason, setReason] = useState<WriteOffReason | null>(isExpired(lot.expiry, today) ? 'EXPIRED' : null);
  const [memo, setMemo] = useState('');
  const [qty, qtyError] = valueOrFault(readAmount(typed, lot));
  const key = useBookingKey([qty, reason, memo]);
  const release = useLeaveGuard(memo !== '' || typed !== String(lot.qty));

  const save = useAction(async () => {
    if (qty === null || reason === null) return;
    const id = await writeOff(ledger, { key, lotId: lot.id, qty, reason, memo });
    setSavedFrom(lot);
    announce(`Wrote off ${formatNumber(qty)} ${item.unit} of ${item.name}.`, { id, kind: 'WRITE_OFF' });
    release();
    goBack();
  });

  const label = reason === null ? 'Choose a reason' : qty === null ? 'Write off' : `Write off ${formatNumber(qty)} ${item.unit}`;
  return (
    <Screen
      {...WRITE_OFF_LOOK}
      subtitle={item.name}
      error={save.error}
      footer={<Button label={label} disabled={qty === null || reason === null} busy={save.busy} onPress={save.run} />}>
      <Card flush>
        <LotRow lot={lot} measure={item} />
      </Card>
      <Card>
        <Field
          large
          selectTextOnFocus
          label="Quantity"
          inputMode="numeric"
          enterKeyHint="done"
          suffix={item.unit}
          value={typed}
          error={qtyError}
          onChangeText={setTyped}
        />
        <Txt variant="label">Reason</Txt>
        <ChipChoice label="Reason" options={REASONS} value={reason} onChange={setReason} />
        <Field label="Memo" placeholder="Optional" value={memo} onChangeText={setMemo} />
      </Card>
    </Screen>
  );
}
