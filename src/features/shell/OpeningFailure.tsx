import { useState } from 'react';

import { BackupSteps } from '@/features/backup/components/BackupSheet';
import { FailureScreen } from '@/providers/FailureScreen';
import { unupgradedLedger } from '@/providers/openLedger';
import { Button } from '@/shared/components/Button';

/** A ledger that could not be upgraded can still be backed up. */
export function OpeningFailure({ error }: { error: unknown }) {
  const [backingUp, setBackingUp] = useState(false);
  const ledger = unupgradedLedger(error);
  if (!ledger) return <FailureScreen title="Your stock could not be opened" error={error} />;
  const close = () => setBackingUp(false);
  return (
    <FailureScreen title="Your stock could not be upgraded" error={error}>
      <Button label="Save a backup" variant="secondary" onPress={() => setBackingUp(true)} />
      {backingUp && <BackupSteps ledger={ledger} onSaved={async () => close()} onClose={close} />}
    </FailureScreen>
  );
}
