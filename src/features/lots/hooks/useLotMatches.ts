import { useRead } from '@/providers/reads';
import type { Day } from '@/shared/utils/day';

import { readLotMatches, type LotMatches } from '../data/lots.repository';

/** How a lot number and expiry, as typed so far, stand to the item's lots. The answer stays as it is while `wanted` is false. */
export function useLotMatches(
  itemId: number,
  lotNo: string,
  expiry: Day | null | undefined,
  wanted = true,
): LotMatches | undefined {
  return useRead(['lotMatches', itemId, lotNo, String(expiry)], (sql) => readLotMatches(sql, itemId, lotNo, expiry), {
    keepPrevious: true,
    wanted,
  });
}
