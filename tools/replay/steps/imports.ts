import { suggestedList } from '@/features/import/listFor';
import { Question } from '@/features/import/reader/types';
import { importList } from '@/stock/commands/importList';
import type { ImportChoices } from '@/stock/import/choices';
import { tallyOf } from '@/stock/import/tally';
import { Refusal } from '@/stock/refusal';

import type { Steps } from '../stage';

type ImportStep = NonNullable<Parameters<typeof suggestedList>[2]> &
  Pick<ImportChoices, 'counted'> & { csv: string; noExpiry?: boolean; as?: string };

export const steps: Steps = {
  async import(stage, { csv, kind, columns, noExpiry, counted, as }: ImportStep) {
    const bytes = new TextEncoder().encode(csv);
    const list = await suggestedList(stage.ledger, { size: bytes.length, bytes: async () => bytes }, { kind, columns });
    if (list instanceof Question) throw new Refusal('question', list.message);
    const undated = noExpiry === undefined ? undefined : noExpiry ? 'noExpiry' : 'itemsOnly';
    const { rows, importId } = await importList(stage.ledger, {
      list,
      source: 'FILE',
      choices: { undated, counted, repeats: 'leaveOut' },
    });
    if (importId !== null) stage.remember(as, importId);
    const { moved, error } = tallyOf(rows);
    return { booked: moved, errors: error };
  },
};
