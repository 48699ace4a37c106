import { router } from 'expo-router';

import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { attempt } from '@/shared/components/dialog';

import { checkBackup } from '../restoreFlow';

/** Gives a function that lets the user pick a backup, and opens its review. */
export function useRestoreFile(): () => void {
  const { database } = useLedger();
  return () =>
    void attempt('The file could not be opened', async () => {
      const file = await files.pick();
      if (!file) return;
      checkBackup(database, async () => file);
      router.navigate('/restore');
    });
}
