import { useRead } from '@/providers/reads';
import { countOf, formatNumber } from '@/shared/utils/numbers';

import { readProgress, type CountProgress } from '../data/sheet.repository';

/** The open count; null where there is none. */
export function useCountProgress(): CountProgress | null | undefined {
  return useRead(['countProgress'], readProgress);
}

/** "212 of 700 lots". */
export function progressWords({ countedLots, sheetLots }: CountProgress): string {
  return `${formatNumber(countedLots)} of ${countOf(sheetLots, 'lot')}`;
}
