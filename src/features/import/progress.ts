import { WORK_BETWEEN_FRAMES_MS } from '@/config/import';
import type { OnProgress } from '@/stock/import/steps';

/** Reports the steps of long work, and lets the screen draw at the first and whenever it has waited long enough. */
export function showingProgress(show?: (share: number) => void): OnProgress {
  let drawnAt = -Infinity;
  return async (share) => {
    if (performance.now() - drawnAt < WORK_BETWEEN_FRAMES_MS) return;
    show?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    drawnAt = performance.now();
  };
}
