import type { CountLot } from '@/stock/rules/count';
import type { Money } from '@/stock/rules/value';
import type { Quantity } from '@/stock/types';

export const COUNT_LOOK = { hue: 'sky', icon: 'clipboard-check-outline', title: 'Count' } as const;

/** Shows the open count, and never starts one. */
export const OPEN_COUNT_ROUTE = '/count?resume=1';

export interface PlaceFigure {
  place: string;
  qty: Quantity;
}

/** A lot's result in a count, before or after Apply. */
export interface CountResult extends Omit<CountLot, 'lotId'> {
  /** Unique within its count. */
  key: string;
  /** The sum of its figures as typed; null where it was set to zero without one. */
  counted: Quantity | null;
  /** Empty in a count that has only one place. */
  places: readonly PlaceFigure[];
  /** The later movements that the figure did not include. */
  allowedFor: readonly Quantity[];
  difference: Quantity;
  /** Of the difference; null where the lot has no cost. */
  value: Money | null;
  /** 1 where the count brought the lot into being. */
  found: number;
}
