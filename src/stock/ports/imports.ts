import type { Day } from '@/shared/utils/day';

import type { ListedDetails } from '../import/planned';
import type { ImportKind, ImportSource } from '../import/types';
import type { Item, ItemLotIdentity, Quantity } from '../types';

/** What is kept of booked goods out: of an order under its number, or of a row without one under its day. */
export interface SaleMark {
  scope: string;
  key: string;
}

interface ImportBatch {
  uuid: string;
  kind: ImportKind;
  source: ImportSource;
  rowsOk: number;
  rowsError: number;
  at: string;
  /** The operation that holds the import's records. */
  importId: number;
  sales: readonly (SaleMark & { operationId: number })[];
  /** Null details are those of an item that the import made. */
  items: readonly { id: number; before: ListedDetails | null; after: ListedDetails | null }[];
  chosenItems: readonly [namingKey: string, itemId: number | null][];
}

/** A row of an import that was not undone. Two rows are the same where their keys are. */
export interface EarlierRow {
  key: string;
  importId: number;
  at: string;
  /** How many rows that import booked. */
  importRows: number;
  /** The list had more rows than were booked. */
  partial: boolean | number;
}

/** A row of goods out that is booked, with the day of its order. */
export interface EarlierSale extends Omit<EarlierRow, 'importRows'>, SaleMark {
  day: Day;
}

/** A line of an earlier delivery, as it was first booked. One that was entered by hand has no import. */
export interface EarlierReceipt extends Omit<EarlierRow, 'key' | 'importId'>, ItemLotIdentity {
  importId: number | null;
  qty: Quantity;
  reference: string | null;
}

export interface ImportStore {
  /** Items with one of these ids, or names or SKUs in any case, and archived ones with one of these GTINs. */
  itemsNamed(given: Record<'names' | 'skus' | 'gtins', readonly string[]> & { ids: readonly number[] }): Promise<Item[]>;
  /** The remembered item for each of these naming keys that has one; null for what is not stock. */
  chosenItems(namingKeys: readonly string[]): Promise<[namingKey: string, itemId: number | null][]>;
  /** Those of `itemIds` for which a quantity has ever been stored. */
  everUsed(itemIds: readonly number[]): Promise<number[]>;
  /** Those of `itemIds` with history that is not opening stock, and was not undone. */
  pastOpening(itemIds: readonly number[]): Promise<number[]>;
  /** What imported or numbered deliveries first booked into lots that have these identities, or had them before a correction. */
  receiptsInto(identities: readonly ItemLotIdentity[]): Promise<EarlierReceipt[]>;
  /** The marks in these scopes whose order was not undone. */
  salesIn(scopes: readonly string[]): Promise<EarlierSale[]>;
  /** The marks of standing orders in each scope: those whose key starts with its day, and the two latest. */
  ordersNumbered(numbers: readonly [scope: string, day: string][]): Promise<(SaleMark & { at: string; id: number })[]>;
  hasBatch(uuid: string): Promise<boolean>;
  addBatch(batch: ImportBatch): Promise<void>;

  changedItems(importId: number): Promise<{ item: Item; before: ListedDetails; after: ListedDetails }[]>;
  /** Archives the items that the import made, unless they have been edited or have history. Later lists do not match those. */
  archiveUnused(importId: number, at: string): Promise<void>;
  forgetChoices(importId: number): Promise<void>;
}
