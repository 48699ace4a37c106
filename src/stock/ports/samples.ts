import type { Item } from '../types';

export interface StoredSample extends Item {
  /** The most that the user has done with it. */
  use: 'none' | 'edited' | 'booked';
}

export interface SampleStore {
  items(): Promise<StoredSample[]>;
  /** Makes sample items the user's own, with their lots and movements. */
  adopt(ids: readonly number[]): Promise<void>;
  /** Deletes every sample item, with all that refers to it. */
  remove(): Promise<void>;
}
