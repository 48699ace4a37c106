import type { OnProgress } from '@/stock/import/steps';

/** Reports each step of long work, and lets the screen draw before the next. */
export function showingProgress(show?: (share: number) => void): OnProgress {
  return (share) => {
    show?.(share);
    return new Promise((resolve) => setTimeout(resolve));
  };
}
