import type { ImportKind, ImportSource } from '../import/types';
import type { Item, ItemLotIdentity } from '../types';

interface ImportBatch {
  uuid: string;
  kind: ImportKind;
  source: ImportSource;
  rowsOk: number;
  rowsError: number;
  at: string;
  operationId: number | null;
}

/** A receipt of an import that was not undone. */
export interface ImportedReceipt extends ItemLotIdentity {
  qty: number;
  at: string;
  batchId: number;
  /** How many rows that import booked, and how many were errors. */
  batchReceipts: number;
  batchErrors: number;
}

export interface ImportStore {
  /** Active items with one of these names, in any case. */
  activeByNames(names: readonly string[]): Promise<Item[]>;
  /** Those of `itemIds` with a movement that was not undone. */
  withHistory(itemIds: readonly number[]): Promise<number[]>;
  /** What imports booked into lots that have these identities, or had them before a correction. */
  receiptsInto(identities: readonly ItemLotIdentity[]): Promise<ImportedReceipt[]>;
  hasBatch(uuid: string): Promise<boolean>;
  addBatch(batch: ImportBatch): Promise<void>;
}
