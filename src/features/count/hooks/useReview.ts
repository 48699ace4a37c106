import { router } from 'expo-router';

import { useUndo } from '@/features/history/hooks/useUndo';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { attempt } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { countOf } from '@/shared/utils/numbers';
import { applyCount } from '@/stock/commands/applyCount';
import { blankLines } from '@/stock/commands/countEntry';
import type { Answer, EnteredLine } from '@/stock/rules/count';
import { questionKey, useCountAnswers } from '@/store/countAnswers';

import type { ReviewFacts } from '../data/review.repository';
import { viewReview } from '../reviewView';

export function useReview(facts: ReviewFacts) {
  const ledger = useLedger();
  const key = useBookingKey();
  const { announce } = useUndo();
  const view = viewReview(facts, useCountAnswers());

  const apply = useAction(async () => {
    const id = await applyCount(ledger, {
      key,
      answers: view.answers,
      zeroUncounted: facts.zeroing,
      reviewedAt: facts.progress.newestOperation,
    });
    announce('The count was applied.', { id, kind: 'COUNT' });
    // The summary takes the place of both the review and the sheet under it.
    router.dismissTo('/count?sheet=open');
    router.replace(`/count/${id}`);
  });

  return {
    view,
    apply,
    answer: (lines: readonly EnteredLine[], answer: Answer) =>
      useCountAnswers.setState(Object.fromEntries(lines.map((line) => [questionKey(facts.progress, line), answer]))),
    countAgain: (lines: readonly EnteredLine[]) =>
      attempt('The figure was not cleared', async () => {
        await blankLines(ledger, lines);
        toast(`${countOf(lines.length, 'lot')} to count again, under Not counted.`);
      }),
  };
}
