import type { Day } from '@/shared/utils/day';

import type { Checkpoint, LotCount } from '../rules/lateEntry';
import type { ItemLotIdentity, Lot, LotIdentity, Quantity } from '../types';

export interface DayChange {
  lotId: number;
  day: Day;
  qty: Quantity;
}

/** Leaves out an item's lots that expire after those which surely fill an order. */
export interface Enough {
  /** By item id. */
  wanted: ReadonlyMap<number, Quantity>;
  /** A lot that is good on this day, and not held, may be shipped. */
  goodOn: Day;
}

export interface LotStore {
  byIds(ids: readonly number[]): Promise<Lot[]>;
  /** The lots that have these identities, emptied ones included. */
  byIdentities(identities: readonly ItemLotIdentity[]): Promise<Lot[]>;
  /** An item's lots that hold stock, in FEFO order; all of them unless `limit` is given. */
  inStock(itemId: number, limit?: number): Promise<Lot[]>;
  /** The lots of these items that hold stock, the lots with these ids, and the lots that those were merged into. */
  around(itemIds: readonly number[], lotIds: readonly number[], enough?: Enough): Promise<Lot[]>;
  /** Each lot's net change on each day after `day`, oldest first. */
  changesAfter(itemIds: readonly number[], day: Day): Promise<DayChange[]>;
  /** The items' counts from `day` on, or applied after that operation, oldest first. */
  countsSince(itemIds: readonly number[], day: Day, operationId: number | null): Promise<LotCount[]>;
  /** The merges that these lots went away in. */
  mergesOf(lotIds: readonly number[]): Promise<(Checkpoint & { lotId: number })[]>;
  /** Adds empty lots. Gives the new ids, in the order of `lots`. */
  add(lots: readonly (ItemLotIdentity & { uuid: string; receivedOn: Day })[], at: string): Promise<number[]>;
  setIdentity(id: number, identity: LotIdentity): Promise<void>;
  setMergedInto(id: number, target: number | null): Promise<void>;

  /** The lots that a hold on this one covers, the lots that took those over, and all that were merged into any of them. */
  traced(lotId: number): Promise<Lot[]>;
  /** Those of these identities whose lot number is on hold, though no lot may have them yet. */
  heldNumbers(identities: readonly ItemLotIdentity[]): Promise<ItemLotIdentity[]>;
  hold(lotId: number, at: string): Promise<void>;
  release(lotId: number, at: string): Promise<void>;
}
