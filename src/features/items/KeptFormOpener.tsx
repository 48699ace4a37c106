import { router } from 'expo-router';
import { useEffect } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { attempt } from '@/shared/components/dialog';

import { takeKeptForm } from './keptForm';

/** Opens Item edit again at the start, where the app was ended behind the camera. */
export function KeptFormOpener() {
  const ledger = useLedger();
  useEffect(() => {
    void attempt('The item form could not be opened again', async () => {
      const kept = await takeKeptForm(ledger);
      if (kept) router.push({ pathname: '/item/edit', params: { ...kept.params, draft: JSON.stringify(kept.draft) } });
    });
  }, [ledger]);
  return null;
}
