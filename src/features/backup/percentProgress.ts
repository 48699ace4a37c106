import type { OnProgress } from './types';

/** Reports whole percents, so that the screen is drawn a hundred times at most. Stops the work once `signal` is aborted. */
export function percentProgress(show: (percent: number) => void, signal?: AbortSignal): OnProgress {
  let shown = 0;
  return (done, total) => {
    if (signal?.aborted) throw new Error('Stopped.');
    const percent = Math.floor((100 * done) / total);
    if (percent !== shown) show((shown = percent));
  };
}
