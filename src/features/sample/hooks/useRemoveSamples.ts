import { sampleStore } from '@/database/stores/samples';
import { useLedger } from '@/providers/LedgerProvider';
import { ask, attempt } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { removeSamples } from '@/stock/commands/samples';
import type { StoredSample } from '@/stock/ports/samples';

const title = 'Remove sample data?';
const REMOVE_ALL = { value: 'discard', label: 'Remove all', danger: true } as const;

const listed = (items: readonly StoredSample[]) => items.map((item) => `• ${item.name}`).join('\n');

function askAbout(used: readonly StoredSample[]) {
  if (used.length === 0) {
    const message = 'The sample items go, with their lots and history. Your own items stay.';
    return ask({ title, message, choices: [{ ...REMOVE_ALL, label: 'Remove' }] });
  }
  const edited = used.filter(({ use }) => use === 'edited');
  const booked = used.filter(({ use }) => use === 'booked');
  const message = [
    edited.length > 0 && `You have edited these. If you keep them, they become your own items, with no stock:\n${listed(edited)}`,
    booked.length > 0 &&
      `You have booked stock on these. If you keep them, their sample stock and history count as real. If you remove them, your entries go too:\n${listed(booked)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
  const keep = { value: 'keep', label: 'Keep these, remove the rest' } as const;
  // The first choice is the main button, which must never turn made-up stock into real stock.
  return ask({ title, message, choices: booked.length > 0 ? [REMOVE_ALL, keep] : [keep, REMOVE_ALL] });
}

/** Asks, and removes the sample stock. */
export function useRemoveSamples() {
  const ledger = useLedger();
  return () =>
    attempt('The sample data was not removed', async () => {
      const used = (await ledger.database.read((sql) => sampleStore(sql).items())).filter(({ use }) => use !== 'none');
      const fate = await askAbout(used);
      if (!fate) return;
      await removeSamples(ledger, { keep: [], discard: [], [fate]: used.map((item) => item.id) });
      toast('The sample data was removed.');
    });
}
