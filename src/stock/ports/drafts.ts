export type DraftKind = 'RECEIVE' | 'SHIP';

/** A line as its form holds it. Its other fields are the form's own, and are stored as they stand. */
export interface DraftLine {
  /** Orders the lines, and is never given to another. */
  number: number;
  itemId: number;
}

/** What has changed in an unfinished delivery or order since it was last stored. */
export interface DraftChange {
  /** The key that it will be booked with. */
  key: string;
  kind: DraftKind;
  heading: object;
  lines: readonly DraftLine[];
  removed: readonly number[];
}

export interface DraftStore {
  /** Stores nothing for a key that has been booked. */
  put(change: DraftChange): Promise<void>;
  remove(key: string): Promise<void>;
  hasItem(itemId: number): Promise<boolean>;
  keepItemForm(typed: string): Promise<void>;
  /** Gives the kept item form, and forgets it. */
  takeItemForm(): Promise<string | null>;
}
