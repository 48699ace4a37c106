import { ROWS_PER_STEP } from '@/config/import';

/** Told how far long work has come, from 0 to 1. The work waits for it, so it can let the screen draw. */
export type OnProgress = (share: number) => Promise<void>;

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
