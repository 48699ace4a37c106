import { useEffect, useEffectEvent, useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { useAction } from '@/shared/hooks/useAction';
import { listLot } from '@/stock/commands/countEntry';
import { startCount, widenCount } from '@/stock/commands/countSession';

import { confirmDiscard } from '../confirmations';
import { readFirstLotId } from '../data/countList.repository';
import { coversAll, type CountProgress } from '../data/progress.repository';

export interface CountRequest {
  open: CountProgress | null;
  /** The item asked for; null for all. */
  itemId: number | null;
  lotId?: number;
  /** Gives the lot at which the list is to open. */
  onReady(atLotId?: number): void;
}

/** Starts the count that was asked for, or resumes it. Where a different one is open, that is `other`, and the owner decides. */
export function useCountStart({ open, itemId, lotId, onReady }: CountRequest) {
  const ledger = useLedger();
  const [other] = useState(() => {
    const asked =
      open && (coversAll(open) ? itemId === null || lotId !== undefined : itemId !== null && open.scopeItemId === itemId);
    return asked ? null : open;
  });

  const proceed = useAction(async (how: 'start' | 'resume' | 'widen' | 'replace') => {
    if (how === 'replace' && other && !(await confirmDiscard(other))) return;
    if (how === 'widen') await widenCount(ledger);
    else if (how !== 'resume') await startCount(ledger, itemId, { discardOpen: how === 'replace' });
    // A count that does not cover the lot is resumed as it is: the lot does not join it unasked.
    if (other && how === 'resume' && !coversAll(other)) return onReady();
    if (lotId !== undefined) await listLot(ledger, lotId);
    const amongAllItems = other !== null && how !== 'replace' && itemId !== null;
    onReady(lotId ?? (amongAllItems ? await ledger.database.read((sql) => readFirstLotId(sql, itemId)) : undefined));
  });

  const goOn = useEffectEvent(() => other ?? proceed.run(open ? 'resume' : 'start'));
  useEffect(() => void goOn(), []);

  return { other, proceed };
}
