import { router } from 'expo-router';

import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { attempt } from '@/shared/components/dialog';

import { openFile } from '../importFlow';

/** Gives a function that lets the user pick a file, and opens its preview. */
export function useImportFile(): () => void {
  const ledger = useLedger();
  async function pickAndOpen() {
    const file = await files.pick();
    if (!file) return;
    router.navigate('/import');
    openFile(ledger, async () => file);
  }
  return () => void attempt('The file could not be opened', pickAndOpen);
}
