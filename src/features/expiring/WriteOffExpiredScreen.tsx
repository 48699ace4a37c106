import { useUndo } from '@/features/history/hooks/useUndo';
import { LotRow } from '@/features/lots/components/LotRow';
import { WRITE_OFF_LOOK } from '@/features/lots/WriteOffScreen';
import { useToday } from '@/providers/CalendarProvider';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useAction } from '@/shared/hooks/useAction';
import { goBack } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';
import { writeOffExpired } from '@/stock/commands/writeOff';

import { readAllExpired } from './data/expiring.repository';

/** The one review before every expired lot is emptied. */
export function WriteOffExpiredScreen() {
  const ledger = useLedger();
  const key = useBookingKey();
  const today = useToday();
  const { announce } = useUndo();
  const lots = useRead(['allExpired', today], (sql) => readAllExpired(sql, today));
  const reviewed = lots?.map((lot) => ({ lotId: lot.id, qty: lot.qty })) ?? [];
  const count = countOf(reviewed.length, 'lot');

  const save = useAction(async () => {
    announce(`Wrote off ${count}.`, { id: await writeOffExpired(ledger, { key, reviewed }), kind: 'WRITE_OFF' });
    goBack();
  });

  return (
    <Screen
      list
      {...WRITE_OFF_LOOK}
      subtitle="All expired lots"
      error={save.error}
      footer={reviewed.length > 0 && <Button label={`Write off ${count}`} busy={save.busy} onPress={save.run} />}>
      <PagedList
        rows={lots}
        header={
          reviewed.length > 0 && <Callout tone="warning" message="Each of these lots is set to 0, and booked as expired waste." />
        }
        keyOf={(lot) => lot.id}
        renderRow={(lot) => <LotRow lot={lot} itemName={lot.itemName} measure={lot} />}
        empty={<Blank icon="check" title="Nothing has expired" message="There is nothing to write off." />}
      />
    </Screen>
  );
}
