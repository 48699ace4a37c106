import { useEffect, useState } from 'react';

import { StorageError } from '@/database/connection';
import type { SqlLedger } from '@/database/repository';
import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { photoFolder } from '@/services/photos/folder';
import { localDay } from '@/shared/utils/day';

import { percentProgress } from '../percentProgress';
import type { OnProgress } from '../types';

type BackupStep =
  { step: 'write'; percent: number } | { step: 'shared'; name: string; createdAt: string } | { step: 'failed'; cause: string };

/** Whether the database failed or a file, the advice is the same. */
const causeOf = (error: unknown) => (error instanceof StorageError ? error : new StorageError(error)).message;

async function shareBackup(ledger: SqlLedger, onProgress: OnProgress): Promise<BackupStep> {
  const { writeBackup } = await import('../writeBackup');
  const name = `stock-backup-${localDay(ledger.clock.now())}.zaego`;
  let createdAt = '';
  await files.share(name, 'application/octet-stream', async (write) => {
    createdAt = await writeBackup(ledger, photoFolder, write, onProgress);
  });
  return { step: 'shared', name, createdAt };
}

/** Makes a backup and offers it in the share sheet, starting at once. Unmounting stops it. */
export function useBackup(): BackupStep & { again(): void } {
  const ledger = useLedger();
  const [round, setRound] = useState(0);
  const [state, setState] = useState<BackupStep>({ step: 'write', percent: 0 });
  useEffect(() => {
    const run = new AbortController();
    shareBackup(
      ledger,
      percentProgress((percent) => setState({ step: 'write', percent }), run.signal),
    ).then(setState, (error: unknown) => setState({ step: 'failed', cause: causeOf(error) }));
    return () => run.abort();
  }, [ledger, round]);
  function again() {
    setState({ step: 'write', percent: 0 });
    setRound(round + 1);
  }
  return { ...state, again };
}
