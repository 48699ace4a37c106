import { useState } from 'react';

import type { Head } from '@/features/history/data/heads.repository';
import { useUndo } from '@/features/history/hooks/useUndo';
import { listed } from '@/features/history/moveWords';
import { OPERATION_LOOKS } from '@/features/history/operationLooks';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { PagedList } from '@/shared/components/PagedList';
import { Pending } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useParams } from '@/shared/hooks/useParams';
import { formatDay } from '@/shared/utils/day';
import { goBack, idParam } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';
import { returnGoods, type Returnable } from '@/stock/commands/returnGoods';
import { accepted, Refusal } from '@/stock/refusal';
import { formatAmount } from '@/stock/rules/quantity';

import { ReturnLine } from './components/ReturnLine';
import { readReturnable } from './data/record.repository';
import { NOTHING_BACK, readReturned, stillOut, type LineDraft } from './returnDraft';

const LOOK = { hue: 'emerald', icon: OPERATION_LOOKS.RETURN.icon, title: 'Return' } as const;

export function ReturnScreen() {
  const orderId = idParam(useParams<'id'>().id) ?? 0;
  const found = useRead(['returnable', orderId], (sql) => readReturnable(sql, orderId));
  return found ? <ReturnForm {...found} /> : <Pending record={found} what="order" look={LOOK} />;
}

function ReturnForm({ order, lines }: { order: Head; lines: Returnable[] }) {
  const ledger = useLedger();
  const { announce } = useUndo();
  const [drafts, setDrafts] = useState<Record<number, LineDraft>>({});
  const draftOf = ({ lot }: Returnable) => drafts[lot.id] ?? NOTHING_BACK;
  const key = useBookingKey(drafts);
  const entered = lines.map((line) => ({ line, qty: readReturned(line, draftOf(line)) })).filter(({ qty }) => qty !== 0);
  const release = useLeaveGuard(entered.length > 0);

  const [first] = entered;
  const isReady = first !== undefined && !entered.some(({ qty }) => qty instanceof Refusal);
  const what = !isReady
    ? null
    : entered.length > 1
      ? countOf(entered.length, 'line')
      : formatAmount(accepted(first.qty), first.line.item);
  const book = useAction(async () => {
    const back = entered.map(({ line, qty }) => ({ lotId: line.lot.id, qty: accepted(qty), bin: draftOf(line).bin }));
    const id = await returnGoods(ledger, { key, orderId: order.id, lines: back });
    announce(`Took back ${what}${back.some(({ bin }) => bin) ? ', and wrote off what was binned' : ''}.`, { id, kind: 'RETURN' });
    release();
    goBack();
  });

  const isOpen = lines.some((line) => stillOut(line) > 0);
  return (
    <Screen
      list
      {...LOOK}
      title={order.party ?? LOOK.title}
      subtitle={listed(order.party && LOOK.title, `Order of ${formatDay(order.day)}`, order.reference)}
      error={book.error}
      footer={
        isOpen && (
          <Button label={what ? `Take back ${what}` : 'Take back'} disabled={!isReady} busy={book.busy} onPress={book.run} />
        )
      }>
      <PagedList
        rows={lines}
        keyOf={({ lot }) => lot.id}
        header={
          <Txt variant="meta">
            {isOpen ? 'How much came back? It is booked today.' : 'Everything in this order has already come back.'}
          </Txt>
        }
        renderRow={(line) => (
          <ReturnLine
            line={line}
            draft={draftOf(line)}
            onChange={(draft) => {
              setDrafts((last) => ({ ...last, [line.lot.id]: draft }));
              book.clear();
            }}
          />
        )}
      />
    </Screen>
  );
}
