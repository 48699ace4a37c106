import { useRead } from '@/providers/reads';

import { readProgress, type CountProgress } from '../data/progress.repository';

/** The open count; null where there is none. */
export function useCountProgress(): CountProgress | null | undefined {
  return useRead(['countProgress'], readProgress);
}
