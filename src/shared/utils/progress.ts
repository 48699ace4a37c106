/** Told how far long work has come, from 0 to 1. The work awaits it, so it can let the screen draw, or throw to stop the work. */
export type OnProgress = (share: number) => Promise<void>;

/** Work runs this long before the screen gets a turn, since every turn costs up to a frame. */
const WORK_BETWEEN_FRAMES_MS = 100;
const ROWS_PER_STEP = 250;

/** React draws in a task of its own and the paint follows that, so a single timer would come too early. */
const FRAME_MS = 16;

/** Lets the screen show what it was last given. Await it before a call that holds the thread for long. */
export const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 2 * FRAME_MS));

/** Shows the work's progress a few times a second, however often it reports. Stops the work once `signal` is aborted. */
export function showingProgress(show?: (share: number) => void, signal?: AbortSignal): OnProgress {
  let shownAt = -Infinity;
  return async (share) => {
    if (!signal?.aborted && performance.now() - shownAt >= WORK_BETWEEN_FRAMES_MS) {
      show?.(share);
      await new Promise((resolve) => setTimeout(resolve));
      shownAt = performance.now();
    }
    if (signal?.aborted) throw new Error('Stopped.');
  };
}

/** For one stage of longer work, which takes it from `from` to `to`. */
export function partOf(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return async (share) => onProgress?.(from + share * (to - from));
}

export async function mapInSteps<From, To>(
  rows: readonly From[],
  map: (row: From) => To,
  onProgress?: OnProgress,
): Promise<To[]> {
  const mapped: To[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    if (start > 0) await onProgress?.(start / rows.length);
    for (const row of rows.slice(start, start + ROWS_PER_STEP)) mapped.push(map(row));
  }
  return mapped;
}
