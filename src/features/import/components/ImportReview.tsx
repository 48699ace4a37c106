import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { ask } from '@/shared/components/dialog';
import { useAction } from '@/shared/hooks/useAction';
import { importList, type ImportOutcome } from '@/stock/commands/importList';
import { receiptsOf, type PlannedReceipt, type PlannedRow } from '@/stock/import/plan';

import type { OpenList } from '../importFlow';
import { showingProgress } from '@/shared/utils/progress';
import { repeatWords } from '../words';
import { ImportProgress } from './ImportFrame';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';

function askAboutRepeats(receipts: readonly PlannedReceipt[]) {
  return ask({
    title: 'Imported before',
    message: `${repeatWords(receipts)} Book them again only if the goods really came again.`,
    choices: [
      { value: 'leaveOut', label: 'Leave them out' },
      { value: 'book', label: 'Book them again' },
    ],
  });
}

/** A list that has been read: its preview, the saving, and the summary. */
export function ImportReview({ open }: { open: OpenList }) {
  const ledger = useLedger();
  const [keepDetails, setKeepDetails] = useState(false);
  const [saved, setSaved] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome>();
  usePreventRemove(saved !== null, () => undefined);

  const apply = useAction(async (rows: readonly PlannedRow[]) => {
    const receipts = receiptsOf(rows);
    const repeats = receipts.some((receipt) => receipt.repeatOf) ? await askAboutRepeats(receipts) : undefined;
    if (repeats === null) return;
    const { key, list, source } = open;
    const onProgress = showingProgress(setSaved);
    await onProgress(0);
    await importList(ledger, { key, list, source, keepDetails, repeats, onProgress })
      .then(setOutcome)
      .finally(() => setSaved(null));
  });

  if (outcome) return <ImportSummary title={open.title} outcome={outcome} />;
  if (saved !== null)
    return <ImportProgress label="Saving" share={saved} note="If the app closes now, either every row is saved or none." />;
  return (
    <ImportPreview
      open={open}
      keepDetails={keepDetails}
      onKeepDetails={setKeepDetails}
      onApply={(rows) => void apply.run(rows)}
      error={apply.error && `Nothing was imported. ${apply.error}`}
    />
  );
}
