import type { LotIdentity } from '@/stock/types';

export const COUNT_LOOK = { hue: 'sky', icon: 'clipboard-check-outline', title: 'Count' } as const;

/** A lot's result in a count, before or after Apply. */
export interface CountResult extends LotIdentity {
  /** Unique within its count. */
  key: string;
  itemId: number;
  itemName: string;
  unit: string;
  book: number;
  counted: number;
  difference: number;
  /** The cost of the lot's latest receipt that has one. */
  unitCost: number | null;
  /** 1 where the count brought the lot into being. */
  found: number;
}
