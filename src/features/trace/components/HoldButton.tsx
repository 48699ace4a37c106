import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { attempt, confirm } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { hold, release } from '@/stock/commands/holds';
import { lotName, lotTitle } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

/** Holding takes one tap, since a recall is urgent and a hold loses nothing. Releasing asks first. */
export function HoldButton({ lot, compact }: { lot: Lot; compact?: boolean }) {
  const ledger = useLedger();

  async function place() {
    await hold(ledger, lot.id);
    toast(`${lotTitle(lot)} is on hold. It cannot be shipped.`);
  }
  async function lift() {
    if (!(await confirm({ title: `Release ${lotName(lot)}?`, message: 'It can then be shipped again.', action: 'Release lot' })))
      return;
    await release(ledger, lot.id);
    toast(`${lotTitle(lot)} is released.`);
  }
  const change = useAction(() => (lot.held ? attempt('Not released', lift) : attempt('Not held', place)));

  return (
    <Button
      grow
      compact={compact}
      variant={lot.held ? 'secondary' : 'primary'}
      icon={lot.held ? 'lock-open-outline' : 'hand-back-left-outline'}
      label={lot.held ? 'Release' : 'Hold'}
      onPress={change.run}
    />
  );
}
