import type { Measure, Quantity } from '../types';

/** What is stored in an item's measure. */
export interface StoredFigures {
  hasHistory: boolean;
  /** The largest quantity, and one that is no multiple of the given divisor. Null where there is none. */
  largest: Quantity | null;
  uneven: Quantity | null;
  costs: number[];
}

export interface RescaleStore {
  survey(itemId: number, divisor: number): Promise<StoredFigures>;
  /** Gives the item a new measure, and multiplies every stored quantity and cost of it by these powers of ten. */
  apply(itemId: number, to: Measure, shifts: { steps: number; costs: number }): Promise<void>;
}
