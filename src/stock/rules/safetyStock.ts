import type { Item } from '../types';

/** Safety stock is tested against the total, expired stock included. */
export function isLow(item: Item): boolean {
  return !item.archived && item.onHand < item.safetyStock;
}
