import { router } from 'expo-router';

import { useUndo } from '@/features/history/hooks/useUndo';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { ask, attempt } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { countOf } from '@/shared/utils/numbers';
import { applyCount } from '@/stock/commands/applyCount';
import { answerMovements, answerRetyped, clearFigures } from '@/stock/commands/countEntry';
import type { Answer, LaterMovement, LineToSettle, RetypedAs } from '@/stock/rules/count';

import { confirmClearing } from '../confirmations';
import type { ReviewFacts } from '../data/review.repository';
import { OPEN_COUNT_ROUTE } from '../types';
import { ANSWERS } from '../words';

const NOT_SAVED = 'The answer was not saved';

export function useReview(facts: ReviewFacts) {
  const ledger = useLedger();
  const key = useBookingKey();
  const { announce } = useUndo();

  const apply = useAction(async () => {
    const id = await applyCount(ledger, { key, zeroUncounted: facts.zeroing, reviewedAt: facts.progress.newestOperation });
    announce('The count was applied.', { id, kind: 'COUNT' });
    // The result takes the place of both the review and the list under it.
    router.dismissTo(OPEN_COUNT_ROUTE);
    router.replace(`/count/${id}`);
  });

  const answer = (movements: readonly LaterMovement[], given: Answer) =>
    attempt(NOT_SAVED, () => answerMovements(ledger, movements, given));

  const countAgain = (lines: readonly LineToSettle[]) =>
    attempt('The figure was not cleared', async () => {
      if (!(await confirmClearing(lines, 'Count again?', 'Clear and count again'))) return;
      await clearFigures(
        ledger,
        lines.map((line) => line.id),
      );
      toast(`${countOf(lines.length, 'lot')} to count again, under Not counted.`);
    });

  return {
    apply,
    answer,
    countAgain,
    /** One answer for every later movement of these lots. */
    async answerTogether(lines: readonly LineToSettle[]) {
      const movements = lines.flatMap((line) => line.later);
      const choice = await ask<Answer | 'again'>({
        title: `Answer for ${countOf(movements.length, 'movement')}`,
        message:
          'This replaces any answers that they have. Each lot then shows what it is left with, and you can still change it.',
        choices: [...ANSWERS, ...(lines.length > 1 ? [{ value: 'again' as const, label: 'Count them again' }] : [])],
      });
      if (choice === 'again') await countAgain(lines);
      else if (choice) await answer(movements, choice);
    },
    answerRetyped: (line: LineToSettle, placeId: number, retyped: RetypedAs) =>
      attempt(NOT_SAVED, () => answerRetyped(ledger, { ...line, placeId }, retyped)),
    clearUnreadable: (line: LineToSettle) =>
      attempt('The entry was not cleared', async () => {
        if (await confirmClearing([line], 'Clear this entry?', 'Clear it'))
          await clearFigures(ledger, [line.id], { unreadableOnly: true });
      }),
  };
}

export type ReviewActions = ReturnType<typeof useReview>;
