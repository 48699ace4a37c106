import { useRef, useState } from 'react';

import { ask, type Question } from '@/shared/components/dialog';
import { useStable } from '@/shared/hooks/useStable';

export type Ask = typeof ask;

export interface OpenQuestion extends Question<number> {
  /** Tells it from the one before, which may read the same. */
  number: number;
  settle(choice: number | null): void;
}

/**
 * A dialog would take the keys of a hand scanner's next codes. So while `inPanel`, a question about a code is shown in the
 * scanner itself, whose field goes on taking codes. They have their turns after the answer.
 */
export function useScanQuestion(inPanel: boolean) {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const asked = useRef(0);

  const askInPanel: Ask = async ({ choices, ...words }) => {
    const numbered = choices.map((choice, value) => ({ ...choice, value }));
    const number = ++asked.current;
    const chosen = await new Promise<number | null>((settle) => setQuestion({ ...words, choices: numbered, number, settle }));
    setQuestion(null);
    return choices[chosen ?? -1]?.value ?? null;
  };

  return { question, ask: useStable({ ask: inPanel ? askInPanel : ask }).ask };
}
