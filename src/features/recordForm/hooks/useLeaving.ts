import { useEffect, useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { ask, confirmLeaving, tell } from '@/shared/components/dialog';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { messageOf } from '@/shared/utils/errors';
import type { DraftKind } from '@/stock/ports/drafts';
import { hasWork, type ItemFacts, type RecordDraft, type RecordStore } from '@/store/recordDraft';

import { draftKeeper } from '../keepDraft';
import { FORM_LOOKS } from '../looks';
import type { FormLine } from '../types';

/** Where the form's first draft came from. An amendment is not stored: its record may change while it lies. */
export type Origin = 'new' | 'stored' | 'record';

/** Keeps the draft stored, takes Back through the form's steps, and asks before work is left. */
export function useLeaving<Line extends FormLine, Facts extends ItemFacts>(
  kind: DraftKind,
  store: RecordStore<Line, Facts>,
  draft: RecordDraft<Line, Facts>,
  origin: Origin,
) {
  const ledger = useLedger();
  const first = store.getInitialState();
  const [keeper] = useState(() => (origin === 'record' ? null : draftKeeper(ledger, kind, store.getState, origin === 'stored')));
  const [unstored, setUnstored] = useState<string | null>(null);
  useEffect(() => {
    if (!keeper) return;
    const keep = () => keeper.keep().then(() => null, messageOf);
    return store.subscribe(() => void keep().then(setUnstored));
  }, [keeper, store]);

  const changed = origin === 'record' ? draft.lines !== first.lines || draft.heading !== first.heading : hasWork(draft);
  const { step, many, lines, current, untouched } = draft;
  // A draft is stored only with a line.
  const onlyCodes = !changed && Boolean(draft.heading.waiting?.length);
  const fromChooser = first.step === 'choose';
  const hasStepBack = many ? step !== 'list' : step === 'scan' || (step === 'line' && fromChooser);

  async function stepBack() {
    const { change, remove } = store.getState();
    const line = step === 'line' ? lines.find((other) => other.number === current) : undefined;
    if (line && !many && line !== untouched && !(await confirmLeaving())) return;
    if (line && (!many || line === untouched)) remove(line.number);
    change({ step: many ? 'list' : 'choose' });
  }

  async function mayLeave(): Promise<boolean> {
    if (!keeper) return !changed || confirmLeaving();
    if (onlyCodes && !(await confirmLeaving())) return false;
    const fate = !changed
      ? 'discard'
      : await ask({
          title: 'Leave without saving?',
          message: `Nothing has been booked yet. Home can keep this ${FORM_LOOKS[kind].noun} for you to finish.`,
          choices: [
            { value: 'keep', label: 'Finish later' },
            { value: 'discard', label: 'Discard', danger: true },
          ],
          cancel: 'Keep editing',
        });
    if (fate === null) return false;
    const failure = await (fate === 'keep' ? keeper.close() : keeper.discard()).then(() => null, messageOf);
    if (failure) await tell(fate === 'keep' ? 'It could not be kept' : 'It could not be discarded', failure);
    // A draft that cannot be removed must not trap the owner in its form.
    return !failure || fate === 'discard';
  }

  // A draft that was emptied again is still stored, and is removed on the way out.
  const release = useLeaveGuard(changed || onlyCodes || hasStepBack || draft.lines !== first.lines, async (goingBack) => {
    if (!goingBack || !hasStepBack) return mayLeave();
    await stepBack();
    return false;
  });

  return {
    /** Why the draft is not stored at the moment. */
    unstored,
    stepBack,
    /** The record is booked: nothing more is stored, and nothing asked. */
    finish() {
      keeper?.forget();
      release();
    },
  };
}
