import { itemStore } from '@/database/stores/items';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { ask, attempt } from '@/shared/components/dialog';
import { Callout } from '@/shared/components/Callout';
import { toast } from '@/shared/components/toast';
import { removeSamples } from '@/stock/commands/samples';
import type { Item } from '@/stock/types';

function askAbout(used: readonly Item[]) {
  const title = 'Remove sample data?';
  if (used.length === 0) {
    return ask({
      title,
      message: 'The sample items go, with their lots and history. Your own items stay.',
      choices: [{ value: 'discard', label: 'Remove', danger: true }],
    });
  }
  return ask({
    title,
    message:
      `You have worked on these sample items:\n\n${used.map((item) => `• ${item.name}`).join('\n')}\n\n` +
      'Kept, they become your own, with all their stock and history, the sample part too. Removed, what you booked on them goes as well.',
    choices: [
      { value: 'keep', label: 'Keep these, remove the rest' },
      { value: 'discard', label: 'Remove all', danger: true },
    ],
  });
}

export function SampleBanner() {
  const ledger = useLedger();
  const remove = () =>
    attempt('The sample data was not removed', async () => {
      const used = (await ledger.database.read((sql) => itemStore(sql).samples())).filter((item) => item.used);
      const fate = await askAbout(used);
      if (!fate) return;
      await removeSamples(ledger, { keep: [], discard: [], [fate]: used.map((item) => item.id) });
      toast('The sample data was removed.');
    });
  return (
    <Callout icon="flask-outline" message="You are looking at sample stock.">
      <Button compact variant="secondary" label="Remove sample data" onPress={remove} />
    </Callout>
  );
}
