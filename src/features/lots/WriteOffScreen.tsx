import { useState } from 'react';

import { askingAboutClock } from '@/features/history/clockQuestion';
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
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useAsBeforeSaving, useSaving } from '@/shared/hooks/useSaving';
import { required } from '@/shared/utils/errors';
import { goBack } from '@/shared/utils/navigation';
import { writeOff } from '@/stock/commands/writeOff';
import { accepted, valueOrFault } from '@/stock/refusal';
import { isExpired } from '@/stock/rules/expiry';
import { onlyAvailable } from '@/stock/rules/fefo';
import { formatAmount, quantityText } from '@/stock/rules/quantity';
import type { Item, Lot, WriteOffReason } from '@/stock/types';

import { LotRow } from './components/LotRow';
import { QuantityField } from './components/QuantityField';
import { useLotParam } from './hooks/useLotParam';
import { readQuantityDraft, type QuantityDraft } from './quantityDraft';

export const WRITE_OFF_LOOK = { hue: 'violet', icon: 'delete-outline', title: 'Write off' } as const;

const REASONS = Object.entries(REASON_WORDS).map(([value, label]) => ({ value: value as WriteOffReason, label }));

export function WriteOffScreen() {
  const record = useLotParam();
  return record ? <WriteOffForm {...record} /> : <Pending record={record} what="lot" look={WRITE_OFF_LOOK} />;
}

/** What a reason does beside taking the stock out. */
const REASON_HINTS: Partial<Record<WriteOffReason, string>> = {
  RETURNED: 'It lowers what was received, and is not counted as waste.',
  RECALL: 'The lot is also put on hold, so that none of it is shipped.',
};

function readAmount(typed: QuantityDraft, lot: Lot, item: Item) {
  const reading = readQuantityDraft(typed, item);
  return typeof reading === 'number' && reading > lot.qty ? onlyAvailable(lot.qty, lot, item) : reading;
}

function WriteOffForm({ lot: current, item }: { lot: Lot; item: Item }) {
  const ledger = useLedger();
  const today = useToday();
  const { announce } = useUndo();
  const [whole] = useState<QuantityDraft>({ qty: quantityText(current.qty, item), boxes: null });
  const [typed, setTyped] = useState(whole);
  const [reason, setReason] = useState<WriteOffReason | null>(isExpired(current.expiry, today) ? 'EXPIRED' : null);
  const [memo, setMemo] = useState('');
  const key = useBookingKey([typed, reason, memo]);
  const release = useLeaveGuard(memo !== '' || typed !== whole);

  const save = useSaving(async () => {
    const amount = required(accepted(readAmount(typed, current, item)), 'quantity');
    const request = { key, lotId: current.id, qty: amount, reason: required(reason, 'reason'), memo };
    const id = await askingAboutClock(ledger, () => writeOff(ledger, request));
    announce(`Wrote off ${formatAmount(amount, item)} of ${item.name}.`, { id, kind: 'WRITE_OFF' });
    release();
    return goBack;
  });
  const lot = useAsBeforeSaving(current, save.busy);
  const [qty, qtyError] = valueOrFault(readAmount(typed, lot, item));

  const label = reason === null ? 'Choose a reason' : qty === null ? 'Write off' : `Write off ${formatAmount(qty, item)}`;
  return (
    <Screen
      {...WRITE_OFF_LOOK}
      title={item.name}
      subtitle={WRITE_OFF_LOOK.title}
      error={save.error}
      footer={<Button label={label} disabled={qty === null || reason === null} busy={save.busy} onPress={save.run} />}>
      <Card flush>
        <LotRow lot={lot} measure={item} />
      </Card>
      <Card>
        <QuantityField
          item={item}
          value={typed}
          error={qtyError}
          onChange={(changes) => setTyped((last) => ({ ...last, ...changes }))}
        />
        <Txt variant="label">Reason</Txt>
        <ChipChoice label="Reason" options={REASONS} value={reason} onChange={setReason} />
        {reason && REASON_HINTS[reason] && <Txt variant="meta">{REASON_HINTS[reason]}</Txt>}
        <Field label="Memo" placeholder="Optional" value={memo} onChangeText={setMemo} />
      </Card>
    </Screen>
  );
}
