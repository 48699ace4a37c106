import { create } from 'zustand';

import type { Answer, EnteredLine } from '@/stock/rules/count';

/** Answers by `questionKey`. They outlast the review, so that going back to mend one line does not lose the rest. */
export type GivenAnswers = Readonly<Record<string, Answer | undefined>>;

export const useCountAnswers = create<GivenAnswers>(() => ({}));

/** An answer holds for the movement that it was given about. If the lot moves again, the question is a new one. */
export function questionKey(count: { startedAt: string }, { id, baseline, book }: EnteredLine): string {
  return `${count.startedAt} ${id} ${baseline} ${book}`;
}
