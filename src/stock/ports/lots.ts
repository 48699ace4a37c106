import type { Day } from '@/shared/utils/day';

import type { ItemLotIdentity, Lot, LotIdentity } from '../types';

export interface LotStore {
  byIds(ids: readonly number[]): Promise<Lot[]>;
  /** The lots that have these identities, emptied ones included. */
  byIdentities(identities: readonly ItemLotIdentity[]): Promise<Lot[]>;
  /** An item's lots that hold stock, in FEFO order; all of them unless `limit` is given. */
  inStock(itemId: number, limit?: number): Promise<Lot[]>;
  /** The first of those that hold `qty` between them, not counting any that expire before `goodOn`; and any of them among `alsoIds`. */
  enoughFor(itemId: number, qty: number, goodOn: Day | null, alsoIds: readonly number[]): Promise<Lot[]>;
  /** Adds empty lots. Gives the new ids, in the order of `lots`. */
  add(lots: readonly (ItemLotIdentity & { uuid: string })[], at: string): Promise<number[]>;
  setIdentity(id: number, identity: LotIdentity): Promise<void>;
  setMergedInto(id: number, target: number | null): Promise<void>;
}
