import { router } from 'expo-router';
import { useState } from 'react';

import { useUndo } from '@/features/history/hooks/useUndo';
import { Pending } from '@/shared/components/Pending';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { confirm } from '@/shared/components/dialog';
import { Card } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { goBack } from '@/shared/utils/navigation';
import { correctLot, needsConfirmation, type CorrectionPlan } from '@/stock/commands/correctLot';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';
import type { Item, Lot } from '@/stock/types';

import { LotIdentityFields, type IdentityDraft } from './components/LotIdentityFields';
import { LotRow } from './components/LotRow';
import { readCorrectionPlan } from './data/correction.repository';
import { draftOfExpiry, expiryOfDraft } from './expiryDraft';
import { useLotParam } from './hooks/useLotParam';

const LOOK = { hue: 'sky', icon: 'pencil-outline', title: 'Correct lot' } as const;

function confirmPlan({ lot, to, target, clearedEntries }: CorrectionPlan, item: Item): Promise<boolean> {
  const sum =
    target &&
    `${formatQuantity(target.qty, item)} + ${formatQuantity(lot.qty, item)} = ${formatAmount(target.qty + lot.qty, item)}`;
  const paragraphs = [
    sum
      ? `${lotCaption(to)} already exists. This lot’s stock moves there: ${sum}.`
      : `The open count has found ${lotCaption(to)}.`,
    ...clearedEntries.map((entry) => `The open count’s figure for ${lotCaption(entry)} is cleared.`),
  ];
  return confirm({
    title: target ? 'Merge the two lots?' : 'Count this lot again?',
    message: paragraphs.join('\n\n'),
    action: target ? 'Merge' : 'Correct',
  });
}

export function CorrectLotScreen() {
  const record = useLotParam();
  return record ? <CorrectionForm {...record} /> : <Pending record={record} what="lot" look={LOOK} />;
}

function CorrectionForm({ lot, item }: { lot: Lot; item: Item }) {
  const ledger = useLedger();
  const { announce } = useUndo();
  const [draft, setDraft] = useState<IdentityDraft>({ lotNo: lot.lotNo, expiry: draftOfExpiry(lot.expiry) });
  const expiry = expiryOfDraft(draft.expiry);
  const changed = draft.lotNo !== lot.lotNo || expiry !== lot.expiry;
  const key = useBookingKey(draft);
  const release = useLeaveGuard(changed);

  const save = useAction(async () => {
    if (expiry === undefined) return;
    const to = { lotNo: draft.lotNo, expiry };
    const plan = await ledger.database.read((sql) => readCorrectionPlan(sql, lot.id, to));
    const confirmed = needsConfirmation(plan);
    if (confirmed && !(await confirmPlan(plan, item))) return;
    const id = await correctLot(ledger, { key, lotId: lot.id, to, confirmed });
    announce(`${plan.target ? 'Merged into' : 'Corrected to'} ${lotCaption(plan.to)}.`, {
      id,
      kind: plan.target ? 'MERGE' : 'CORRECT',
    });
    release();
    if (plan.target) router.dismissTo(`/lot/${plan.target.id}`);
    else goBack();
  });

  return (
    <Screen
      {...LOOK}
      title={item.name}
      subtitle={LOOK.title}
      error={save.error}
      footer={<Button label="Save" disabled={!changed || expiry === undefined} busy={save.busy} onPress={save.run} />}>
      <Card flush>
        <LotRow lot={lot} measure={item} />
      </Card>
      <Card>
        <LotIdentityFields itemId={item.id} value={draft} onChange={(changes) => setDraft({ ...draft, ...changes })} />
      </Card>
      <Txt variant="meta">
        No stock moves. History keeps the old number and expiry. Labels that are already printed still scan, but show the old
        ones.
      </Txt>
    </Screen>
  );
}
