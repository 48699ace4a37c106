import { useEffect, useEffectEvent, useState } from 'react';

import { showingProgress, type OnProgress } from '../utils/progress';

type WorkStep<Result> =
  { step: 'working'; share: number } | { step: 'done'; result: Result } | { step: 'failed'; error: unknown };

const STARTED = { step: 'working', share: 0 } as const;

/** Starts `work` on mounting, and stops it at its next report of progress on unmounting. */
export function useLongWork<Result>(work: (onProgress: OnProgress) => Promise<Result>): WorkStep<Result> & { again(): void } {
  const [round, setRound] = useState(0);
  const [state, setState] = useState<WorkStep<Result>>(STARTED);
  const start = useEffectEvent(work);
  useEffect(() => {
    const run = new AbortController();
    const show = (next: WorkStep<Result>) => run.signal.aborted || setState(next);
    start(showingProgress((share) => show({ step: 'working', share }), run.signal)).then(
      (result) => show({ step: 'done', result }),
      (error: unknown) => show({ step: 'failed', error }),
    );
    return () => run.abort();
  }, [round]);
  function again() {
    setState(STARTED);
    setRound(round + 1);
  }
  return { ...state, again };
}
