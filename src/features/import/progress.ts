import { SHARE_BETWEEN_FRAMES, WORK_BETWEEN_FRAMES_MS } from '@/config/import';
import type { OnProgress } from '@/stock/import/steps';

/** Reports the steps of long work, and lets the screen draw at the first and whenever it has fallen behind. */
export function showingProgress(show?: (share: number) => void): OnProgress {
  let drawn = { at: -Infinity, share: 0 };
  return async (share) => {
    if (performance.now() - drawn.at < WORK_BETWEEN_FRAMES_MS && share - drawn.share < SHARE_BETWEEN_FRAMES) return;
    show?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    drawn = { at: performance.now(), share };
  };
}
