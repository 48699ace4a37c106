import { StorageError } from '@/database/connection';
import type { SqlLedger } from '@/database/repository';
import { recordBackup } from '@/database/stores/settings';
import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { photoFolder } from '@/services/photos/folder';
import { useLongWork } from '@/shared/hooks/useLongWork';
import { localDay } from '@/shared/utils/day';
import type { OnProgress } from '@/shared/utils/progress';

/** Whether the database failed or a file, the advice is the same. */
export const causeOf = (error: unknown) => (error instanceof StorageError ? error : new StorageError(error)).message;

async function shareBackup(ledger: SqlLedger, onProgress: OnProgress) {
  const { writeBackup } = await import('../writeBackup');
  const name = `stock-backup-${localDay(ledger.clock.now())}.zaego`;
  let createdAt = '';
  await files.share(name, 'application/octet-stream', async (write) => {
    createdAt = await writeBackup(ledger, photoFolder, write, onProgress);
  });
  return { name, createdAt };
}

/** Makes a backup and offers it in the share sheet, starting at once. Unmounting stops it. */
export function useBackup(ledger: SqlLedger) {
  return useLongWork((onProgress) => shareBackup(ledger, onProgress));
}

/** Gives the way to note that the backup made at a moment was kept. */
export function useRecordBackup(): (createdAt: string) => Promise<void> {
  const { database } = useLedger();
  return (createdAt) => recordBackup(database, createdAt);
}
