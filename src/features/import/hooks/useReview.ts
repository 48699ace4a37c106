import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { askingAboutClock } from '@/features/history/clockQuestion';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { showingProgress } from '@/shared/utils/progress';
import { importList, type ImportOutcome } from '@/stock/commands/importList';
import type { ImportChoices } from '@/stock/import/choices';
import { afterApplying } from '@/stock/import/plan';

import { readIsUndone, readPlan } from '../data/plan.repository';
import type { OpenList } from '../importFlow';

/** Adds to what the owner has settled. Entries for other rows stay, and an undefined one takes an earlier one back. */
export type Choose = (more: ImportChoices) => void;

function merged(earlier: ImportChoices, more: ImportChoices): ImportChoices {
  const mends = Object.entries(more.mends ?? {}).map(([line, values]) => [
    line,
    values && { ...earlier.mends?.[Number(line)], ...values },
  ]);
  return {
    ...earlier,
    ...more,
    mends: { ...earlier.mends, ...Object.fromEntries(mends) },
    skipped: { ...earlier.skipped, ...more.skipped },
    items: { ...earlier.items, ...more.items },
    packSizes: { ...earlier.packSizes, ...more.packSizes },
    record: { ...earlier.record, ...more.record },
  };
}

/** One list from its preview to its summary. */
export function useReview(open: OpenList) {
  const { list, source } = open;
  const ledger = useLedger();
  const today = useToday();
  const [{ key, choices, revision }, setDraft] = useState({ key: open.key, choices: {} as ImportChoices, revision: 0 });
  const [saved, setSaved] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome>();

  // Once it is being applied, planning the list again after the commit would only hold up the summary.
  const previewing = saved === null && !outcome;
  const read = useRead(
    ['importPlan', key, revision, today, previewing],
    async (sql) => (previewing ? { revision, plan: await readPlan(sql, list, choices, today) } : null),
    { keepPrevious: true },
  );
  const hasMends = [choices.mends, choices.skipped, choices.items, choices.packSizes, choices.record].some(
    (given) => Object.keys(given ?? {}).length > 0,
  );
  useLeaveGuard(hasMends && previewing);
  usePreventRemove(saved !== null, () => undefined);

  const apply = useAction(async () => {
    const onProgress = showingProgress(setSaved);
    await onProgress(0);
    await askingAboutClock(ledger, () => importList(ledger, { key, list, source, choices, onProgress }))
      .then(setOutcome)
      .finally(() => setSaved(null));
    // The list is booked by now, so a failure to remember its direction must not read as a failed import.
    await open.noteBooked().catch(() => undefined);
  });

  const choose: Choose = (more) => {
    apply.clear();
    setDraft((draft) => ({ ...draft, choices: merged(draft.choices, more), revision: draft.revision + 1 }));
  };

  return {
    choices,
    choose,
    hasMends,
    plan: read?.plan,
    /** The plan on screen is not yet that of the latest choice. */
    stale: read?.revision !== revision,
    apply,
    saved,
    outcome,
    /** Back to the preview, for the rows that were errors. */
    mendTheRest() {
      setDraft({ key: ledger.newId(), choices: afterApplying(choices, outcome?.rows ?? []), revision: revision + 1 });
      setOutcome(undefined);
    },
  };
}

export type Review = ReturnType<typeof useReview>;

export const useIsUndone = (id: number | null) => useRead(['isUndone', id], (sql) => readIsUndone(sql, id));
