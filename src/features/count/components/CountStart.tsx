import { useEffect, useEffectEvent, useState } from 'react';

import { lotStore } from '@/database/stores/lots';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Busy, Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { formatInstant } from '@/shared/utils/day';
import { listLot } from '@/stock/commands/countEntry';
import { startCount, widenCount } from '@/stock/commands/countSession';

import { confirmDiscard } from '../confirmDiscard';
import type { CountProgress } from '../data/sheet.repository';
import { progressWords } from '../hooks/useCountProgress';
import { COUNT_LOOK } from '../types';

interface Props {
  open: CountProgress | null;
  /** The item asked for; null for all. */
  itemId: number | null;
  lotId?: number;
  /** Gives the lot at which the sheet is to open. */
  onReady(atLotId?: number): void;
}

/** Starts the count that was asked for, or resumes it. Where a different one is open, the user decides what becomes of that. */
export function CountStart({ open, itemId, lotId, onReady }: Props) {
  const ledger = useLedger();
  const [other] = useState(() => {
    const coversRequest = open?.scopeItemId === itemId || (open?.scopeItemId === null && lotId !== undefined);
    return coversRequest ? null : open;
  });

  const proceed = useAction(async (how: 'start' | 'resume' | 'widen' | 'replace') => {
    if (how === 'replace' && other && !(await confirmDiscard(other))) return;
    if (how === 'widen') await widenCount(ledger);
    else if (how !== 'resume') await startCount(ledger, itemId, { discardOpen: how === 'replace' });
    if (lotId !== undefined) await listLot(ledger, lotId);
    const amongAllItems = how === 'widen' || (how === 'resume' && other?.scopeItemId === null);
    const [firstLot] =
      amongAllItems && itemId !== null ? await ledger.database.read((sql) => lotStore(sql).inStock(itemId, 1)) : [];
    onReady(lotId ?? firstLot?.id);
  });

  const goOn = useEffectEvent(() => other ?? proceed.run(open ? 'resume' : 'start'));
  useEffect(() => void goOn(), []);

  const choices = other && (
    <>
      <Button label="Resume it" onPress={() => proceed.run('resume')} />
      {other.scopeItemId !== null && (
        <Button variant="secondary" label="Widen it to all items" onPress={() => proceed.run('widen')} />
      )}
      <Button variant="danger" label="Discard it and start anew" onPress={() => proceed.run('replace')} />
    </>
  );
  return (
    <Screen {...COUNT_LOOK} subtitle={other ? 'One count is open at a time' : ' '} footer={choices} error={proceed.error}>
      {other ? (
        <Card>
          <Txt variant="heading">{`A count of ${other.scopeName ?? 'all items'} is open`}</Txt>
          <Txt variant="meta">{`Started ${formatInstant(other.startedAt)}`}</Txt>
          <Progress label={progressWords(other)} done={other.countedLots} total={other.sheetLots} />
        </Card>
      ) : (
        !proceed.error && <Busy />
      )}
    </Screen>
  );
}
