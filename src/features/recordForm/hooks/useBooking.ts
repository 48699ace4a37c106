import { router } from 'expo-router';

import { repositoryOn } from '@/database/repository';
import { askingAboutClock } from '@/features/history/clockQuestion';
import { useUndo } from '@/features/history/hooks/useUndo';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { toast } from '@/shared/components/toast';
import { useAsBeforeSaving, useSaving } from '@/shared/hooks/useSaving';
import { goBack } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';
import { formatAmount } from '@/stock/rules/quantity';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

import { absorbedWords } from '@/features/lots/lateEntry';
import { lineName } from '../lines';
import { FORM_LOOKS } from '../looks';
import type { FormKind, FormLine, LineEntry, Terms } from '../types';

/** Saving a record, and what the ledger says of it beforehand. */
export function useBooking<Line extends FormLine, Facts extends ItemFacts, Request>(
  kind: FormKind<Line, Facts, Request>,
  { key, heading }: RecordDraft<Line, Facts>,
  entries: readonly LineEntry<Line, Facts, Request>[],
  terms: Terms,
  onBooked: () => void,
) {
  const ledger = useLedger();
  const { announce } = useUndo();
  const look = FORM_LOOKS[kind.kind];
  const amending = terms.amending !== null;
  const ready = entries.filter((entry) => entry.view.request !== null);
  const lines = ready.flatMap((entry) => entry.view.request ?? []);
  const { party, reference, note } = heading;
  const day = heading.day ?? undefined;
  const source = entries.some((entry) => entry.line.scanned !== null) ? 'SCAN' : 'MANUAL';

  function named(error: unknown): string | null {
    const entry = error instanceof Refusal ? ready[error.details.line ?? -1] : undefined;
    return entry && entries.length > 1 ? `${lineName(entries, entry)}: ${(error as Refusal).message}` : null;
  }

  function savedWords(): string {
    const [only, another] = entries;
    if (amending || !only) return `The ${look.noun} was amended.`;
    if (!another) return `${look.saved} ${formatAmount(only.view.qty ?? 0, only.facts.item)} of ${only.facts.item.name}.`;
    return `${look.saved} ${countOf(entries.length, 'line')}${party ? ` ${look.role === 'supplier' ? 'from' : 'to'} ${party}` : ''}.`;
  }

  const counted = heading.counted ?? undefined;
  // The lines of a record of today are judged in memory. Only a dated one needs the ledger's history.
  const asked = { day, party, counted, lines: day === undefined ? [] : lines };
  const read = useRead(['recordPlan', key, terms, asked], (sql) => kind.plan(repositoryOn(sql), asked, terms), {
    keepPrevious: true,
  });

  const save = useSaving(async () => {
    const request = { key, party, reference, note, day, counted, source, lines } as const;
    const id = await askingAboutClock(ledger, () => kind.book(ledger, request, terms)).catch((error) => {
      throw new Error(named(error) ?? error.message, { cause: error });
    });
    onBooked();
    const message = [savedWords(), read && absorbedWords(read)].filter(Boolean).join(' ');
    if (amending) toast(message);
    else announce(message, { id, kind: kind.kind });
    const [only, another] = entries;
    if (amending || !only) return goBack;
    return another ? () => router.replace(`/record/${id}`) : () => router.dismissTo(`/item/${only.line.itemId}`);
  });

  const plan = useAsBeforeSaving(read, save.busy);
  const countedOn = plan?.countedOn ?? entries.find((entry) => entry.facts.countedOn)?.facts.countedOn ?? null;
  const complete =
    ready.length === entries.length && (amending || entries.length > 0) && (countedOn === null || counted !== undefined);
  const refusal = complete && day !== undefined && plan?.refusal?.code !== 'counted' ? plan?.refusal : null;

  return {
    save,
    // A scanned code that still waits for its item must be added or left out first.
    canSave: complete && !refusal && !heading.waiting?.length,
    refusal: refusal ? (named(refusal) ?? refusal.message) : null,
    countedOn,
    absorbed: plan && complete ? absorbedWords(plan) : null,
    /** The day of the last entry, where the clock is before it. */
    lastDay: plan?.lastDay ?? null,
  };
}
