import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { attempt } from '@/shared/components/dialog';
import { SectionTitle } from '@/shared/components/layout';
import { Sheet } from '@/shared/components/Sheet';
import { toast } from '@/shared/components/toast';
import { Toggle } from '@/shared/components/Toggle';
import { Txt } from '@/shared/components/Txt';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { goBack } from '@/shared/utils/navigation';
import { changeCount, discardCount } from '@/stock/commands/countSession';
import type { CountOptions as Options } from '@/stock/ports/counts';

import { confirmDiscard } from '../confirmations';
import { readCategories, type CountProgress } from '../data/progress.repository';
import type { WhenStored } from '../hooks/useCountList';
import { PlacesEditor, type PlaceDraft } from './PlacesEditor';

/** No category has an empty name. */
const ALL_ITEMS = '';

interface Props {
  progress: CountProgress;
  whenStored: WhenStored;
  /** The list's filter may no longer be on offer. */
  onChanged(): void;
  onClose(): void;
}

export function CountOptions({ progress, whenStored, onChanged, onClose }: Props) {
  const ledger = useLedger();
  const categories = useRead(['countCategories'], readCategories) ?? [];
  const [draft, setDraft] = useState<PlaceDraft | null>(null);
  const close = useSheetGuard(Boolean(draft?.name), onClose);
  const { scopeItemId, scopeCategory, scopeName } = progress;

  const change = (changes: Partial<Options>) =>
    whenStored('The count was not changed', () => changeCount(ledger, changes).then(onChanged));

  const discard = () =>
    attempt('The count was not discarded', async () => {
      if (!(await confirmDiscard(progress))) return;
      await discardCount(ledger);
      toast('The count was discarded.');
      goBack();
    });

  return (
    <Sheet title="Count options" onClose={close} footer={<Button label="Done" onPress={close} />}>
      <Toggle
        label="Blind count"
        hint="Hides the book figures until the review."
        value={progress.blind === 1}
        onChange={(blind) => change({ blind: Number(blind) })}
      />
      <SectionTitle>What to count</SectionTitle>
      <ChipChoice
        label="What to count"
        options={[{ value: ALL_ITEMS, label: 'All items' }, ...categories.map((name) => ({ value: name, label: name }))]}
        value={scopeItemId === null ? (scopeCategory ?? ALL_ITEMS) : null}
        onChange={(category) => change({ scopeItemId: null, scopeCategory: category === ALL_ITEMS ? null : category })}
      />
      <Txt variant="meta">
        {(scopeItemId === null ? '' : `Now only ${scopeName}. `) +
          (categories.length > 0
            ? 'Figures that you have entered stay.'
            : 'Give items a category to count one category at a time.')}
      </Txt>
      <SectionTitle>Places</SectionTitle>
      <PlacesEditor draft={draft} onDraft={setDraft} onChanged={onChanged} />
      <Button compact variant="caution" label="Discard count" onPress={discard} />
    </Sheet>
  );
}
