import type { Day } from '@/shared/utils/day';

import type { CountAnswer, Flow, Operation, OperationKind, Party, Quantity, RecordDetails, WriteOffReason } from '../types';

/** What an order has from a lot, and how much of that has come back. */
export interface Shipped {
  orderId: number;
  itemId: number;
  lotId: number;
  day: Day;
  taken: Quantity;
  returned: Quantity;
}

/** The net of one record's movements of one sort, on the lots of a trace. A return counts for its order. */
export interface TracedMovement extends Omit<RecordDetails, 'note'> {
  recordId: number;
  day: Day;
  flow: Flow;
  reason: WriteOffReason | null;
  qty: Quantity;
}

export interface RecordStore {
  byId(id: number): Promise<Operation | null>;
  /** The day on which the newest operation was entered. */
  lastDay(): Promise<Day | null>;
  /** Those of `references` that a record of this kind has, in any letter case, and that was not undone, each with the latest such record. */
  bookedReferences(kind: OperationKind, references: readonly string[]): Promise<{ reference: string; id: number }[]>;
  /** Gives the record these details, and keeps its earlier ones. */
  edit(id: number, details: RecordDetails, at: string): Promise<void>;
  setDay(id: number, day: Day, amendmentId: number): Promise<void>;
  setAnswer(id: number, counted: CountAnswer | null): Promise<void>;

  shippedBy(orderId: number): Promise<Shipped[]>;
  /** For each item, enough of its latest shipments up to `day` to take `qty` back, and all later ones. Oldest first. */
  lastShipped(wanted: readonly { itemId: number; qty: Quantity; day: Day }[]): Promise<Shipped[]>;
  /** The day of the first return that stands against the order. */
  firstReturnDay(orderId: number): Promise<Day | null>;
  /** A return that stands against the order, or from outside the import against one of its orders. */
  hasReturn(operationId: number): Promise<boolean>;
  trace(lotIds: readonly number[]): Promise<TracedMovement[]>;
}

export interface PartyStore {
  byId(id: number): Promise<Party | null>;
  /** Without regard to case or accents. */
  byNames(names: readonly string[]): Promise<Party[]>;
  /** Adds the party if it has no id. Gives the id. */
  save(party: Omit<Party, 'id'> & { id?: number }): Promise<number>;
  /** Hands its records to another party, and deletes it. */
  replace(id: number, byId: number): Promise<void>;
}
