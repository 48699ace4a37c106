import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { Progress } from '@/shared/components/states';
import { toast } from '@/shared/components/toast';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';

import { causeOf, useBackup, useRecordBackup } from '../hooks/useBackup';

/** Makes a backup of the open ledger while it is shown. */
export function BackupSheet({ onClose }: { onClose(): void }) {
  const recordBackup = useRecordBackup();
  async function onSaved(createdAt: string) {
    await recordBackup(createdAt);
    toast('Backup made');
    onClose();
  }
  return <BackupSteps ledger={useLedger()} onSaved={onSaved} onClose={onClose} />;
}

interface StepsProps {
  ledger: ReturnType<typeof useLedger>;
  onSaved(createdAt: string): Promise<void>;
  onClose(): void;
}

/** The share sheet does not say whether the file was kept, so this asks. */
export function BackupSteps({ ledger, onSaved, onClose }: StepsProps) {
  const backup = useBackup(ledger);
  const record = useAction(onSaved);

  switch (backup.step) {
    case 'working':
      return (
        <Sheet title="Create backup" onClose={onClose} footer={<Button label="Cancel" variant="quiet" onPress={onClose} />}>
          <Progress label="Writing the backup" done={backup.share} total={1} />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet title="No backup was made" onClose={onClose} footer={<Button label="Try again" onPress={backup.again} />}>
          <Callout tone="danger" message={causeOf(backup.error)} />
        </Sheet>
      );
    case 'done':
      return (
        <Sheet
          title="Did you save the file?"
          onClose={onClose}
          footer={
            <>
              <Button label="Yes, it is saved" busy={record.busy} onPress={() => void record.run(backup.result.createdAt)} />
              <Button label="No, not saved" variant="quiet" onPress={onClose} />
            </>
          }>
          <Txt variant="strong">{backup.result.name}</Txt>
          <Txt>Keep it away from this phone, in your mail or cloud drive. Anyone who has the file can read your stock.</Txt>
          {record.error ? <Callout tone="danger" message={record.error} /> : null}
        </Sheet>
      );
  }
}
