import type { ItemLotIdentity } from '../types';

export interface CountStore {
  /** The figure entered in the open count for this identity, whether on a lot's line or a found lot's. */
  entryFor(identity: ItemLotIdentity): Promise<number | null>;
  /** Makes these identities "not counted" in the open count. */
  clearEntries(identities: readonly ItemLotIdentity[]): Promise<void>;
  /** Takes an undone operation's movements out of the baselines of open lines that were entered after it. */
  shiftBaselines(undoneOperationId: number): Promise<void>;
}
