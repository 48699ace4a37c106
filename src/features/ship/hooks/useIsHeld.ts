import { lotStore } from '@/database/stores/lots';
import { useRead } from '@/providers/reads';
import type { LotIdentity } from '@/stock/types';

/** Whether a hold covers this lot, which may be emptied, or not in the book at all. */
export function useIsHeld(itemId: number, lot: LotIdentity | null): boolean | undefined {
  return useRead(['isHeld', itemId, lot], async (sql) => {
    if (!lot) return false;
    const [lots, asked] = [lotStore(sql), [{ ...lot, itemId }]];
    const [stored] = await lots.byIdentities(asked);
    return stored ? stored.held === 1 : (await lots.heldNumbers(asked)).length > 0;
  });
}
