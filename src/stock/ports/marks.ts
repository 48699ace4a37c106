import type { Day } from '@/shared/utils/day';

import type { Quantity } from '../types';

/** A null quantity goes back to the suggestion. */
export interface OrderQuantity {
  itemId: number;
  qty: Quantity | null;
}

/** What the owner notes about stock without moving any. */
export interface MarkStore {
  setReduced(lotId: number, reduced: boolean): Promise<void>;
  setOrderQuantities(quantities: readonly OrderQuantity[], day: Day): Promise<void>;
}
