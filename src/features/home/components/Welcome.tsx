import { router } from 'expo-router';

import { useRestoreFile } from '@/features/backup/hooks/useRestoreFile';
import { useImportFile } from '@/features/import/hooks/useImportFile';
import { SampleBanner } from '@/features/sample/SampleBanner';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { attempt } from '@/shared/components/dialog';
import { Blank } from '@/shared/components/states';
import { loadSamples } from '@/stock/commands/samples';

import type { HomeCounts } from '../data/home.repository';
import { Shortcuts } from './Shortcuts';

/** Home before there is any item, or once every item is deleted. */
export function Welcome({ counts }: { counts: HomeCounts }) {
  const ledger = useLedger();
  const importFile = useImportFile();
  const restoreFile = useRestoreFile();
  return (
    <>
      <Blank
        icon="basket-outline"
        title="Start your stock ledger"
        message="Each delivery is kept as a lot, and the earliest expiry ships first. It all stays on this phone, with no account.">
        <Button icon="plus" label="Add item" onPress={() => router.push('/item/edit')} />
        <Button variant="secondary" icon="file-import-outline" label="Import file" onPress={importFile} />
        {!counts.hasSamples && (
          <Button
            variant="secondary"
            icon="flask-outline"
            label="Load sample stock"
            onPress={() => attempt('The sample stock was not loaded', () => loadSamples(ledger, SAMPLE_STOCK))}
          />
        )}
        <Button variant="quiet" icon="backup-restore" label="Restore backup" onPress={restoreFile} />
      </Blank>
      {counts.hasSamples === 1 && <SampleBanner />}
      {counts.hasHistory === 1 && <Shortcuts />}
    </>
  );
}
