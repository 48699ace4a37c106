import type { EnteredLine, UncountedLot } from '../rules/count';
import type { ItemLotIdentity } from '../types';

export interface OpenCount {
  id: number;
  /** Null where it covers all items. */
  scopeItemId: number | null;
  startedAt: string;
  /** The ledger's newest operation. It changes whenever stock moves. */
  newestOperation: number;
}

export type LineEntry = Omit<EnteredLine, 'id' | 'book'>;

/** Every method but `open` and the two that start one acts on the open count. */
export interface CountStore {
  open(): Promise<OpenCount | null>;
  start(count: { uuid: string; scopeItemId: number | null; at: string }): Promise<void>;
  /** Opens a new count with the scope and figures of the one that this operation applied. */
  startFrom(operationId: number, count: { uuid: string; at: string }): Promise<void>;
  /** Stores a count that this operation has already applied, whether or not another is open. */
  addSpotCount(count: {
    operationId: number;
    uuid: string;
    at: string;
    day: string;
    lots: readonly { itemId: number; lotId: number; bookQty: number; counted: number }[];
  }): Promise<void>;
  widen(): Promise<void>;
  discard(): Promise<void>;
  /** Closes it as applied by this operation, and drops its blank lines. */
  close(operationId: number, at: string): Promise<void>;

  /** The line for an identity, whether a lot's or a found lot's. */
  lineFor(identity: ItemLotIdentity): Promise<EnteredLine | null>;
  addLines(lines: readonly LineEntry[]): Promise<void>;
  /** With `fresh`, the lines count as entered now. */
  updateLines(
    lines: readonly (Pick<LineEntry, 'baseline' | 'counted' | 'unreadable'> & { id: number })[],
    fresh: boolean,
  ): Promise<void>;
  removeLines(identities: readonly ItemLotIdentity[]): Promise<void>;
  /** Takes an undone operation's movements out of the baselines of lines that were entered after it. */
  shiftBaselines(undoneOperationId: number): Promise<void>;

  /** Lines that differ from the book, have moved since they were entered, or cannot be read. The rest need no work. */
  linesToSettle(): Promise<EnteredLine[]>;
  /** Lots in its scope that hold stock and have nothing entered. */
  uncountedLots(): Promise<UncountedLot[]>;
}
