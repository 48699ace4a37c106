import { useState } from 'react';

import { Button } from '@/shared/components/Button';
import { FigureTable } from '@/shared/components/FigureTable';
import { Callout } from '@/shared/components/Callout';
import { Busy } from '@/shared/components/states';
import { formatInstant } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';

import type { StagedBackup } from '../stageBackup';
import type { Totals } from '../types';
import { BackupSheet } from './BackupSheet';

const LINES = [
  ['Items', 'items'],
  ['Lots in stock', 'lots'],
  ['Movements', 'movements'],
  ['Photos', 'photos'],
] as const;

export const holdsNothing = (totals: Totals) => totals.items + totals.movements === 0;

/** The backup beside the data that it would replace. */
export function RestoreReview({ backup, present }: { backup: StagedBackup; present: Totals | undefined }) {
  const [backingUp, setBackingUp] = useState(false);
  if (!present) return <Busy />;
  const { missingEntryAt } = backup;
  return (
    <>
      <Callout
        tone="good"
        message={`Backup of ${formatInstant(backup.createdAt)}`}
        detail="It is complete, and its figures add up."
      />
      <FigureTable
        label="The backup beside this phone"
        columns={['Totals', 'Backup', 'This phone']}
        rows={LINES.map(([label, total]) => [label, formatNumber(backup.totals[total]), formatNumber(present[total])])}
      />
      {!holdsNothing(present) && (
        <Callout
          tone="warning"
          message="Restoring replaces everything on this phone."
          detail={
            missingEntryAt
              ? `Stock was booked here that is not in the backup, last on ${formatInstant(missingEntryAt)}. Those entries will be lost.`
              : undefined
          }>
          <Button label="Back up this phone first" variant="secondary" compact onPress={() => setBackingUp(true)} />
        </Callout>
      )}
      {backingUp && <BackupSheet onClose={() => setBackingUp(false)} />}
    </>
  );
}
