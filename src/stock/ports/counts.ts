import type { Day } from '@/shared/utils/day';

import type { CountLine, Figure, LaterMovement, LineToSettle, PlacedLine, RetypedAs, UncountedLot } from '../rules/count';
import type { CostedReceipt, Money } from '../rules/value';
import type { ItemLotIdentity, Quantity } from '../types';

/** One item or one category; with neither, all items. */
export interface CountScope {
  scopeItemId: number | null;
  scopeCategory: string | null;
}

export interface CountOptions extends CountScope {
  /** 1 where the book figures are hidden until the review. */
  blind: number;
  /** The place that is being counted. */
  placeId: number;
}

export interface OpenCount extends CountOptions {
  id: number;
  startedAt: string;
  /** The ledger's newest operation. It changes whenever stock moves. */
  newestOperation: number;
}

export interface Place {
  id: number;
  name: string;
}

export type NewFigure = Pick<PlacedLine, keyof ItemLotIdentity | 'lotId' | 'lineId' | 'placeId' | 'retyped'> & Figure;

/** A count that was made and applied in one go, as for stock that is found while shipping. */
export interface SpotCount {
  operationId: number;
  /** The order that it was made for. Its figures have that order's goods on the shelf, so it never includes the order. */
  orderId: number;
  uuid: string;
  at: string;
  day: Day;
  lots: readonly { itemId: number; lotId: number; bookQty: Quantity; counted: Quantity }[];
}

/** What became of an applied count's lots afterwards. */
export type Overtaking = 'counted' | 'merged';

export interface CountSessions {
  open(): Promise<OpenCount | null>;
  /** It starts in the first place, and is blind if the last count was. */
  start(count: { uuid: string; scopeItemId: number | null; at: string }): Promise<void>;
  /** Opens a new count with the start, options, figures and answers of the one that this operation applied. */
  startFrom(operationId: number, uuid: string): Promise<void>;
  overtaking(operationId: number): Promise<Overtaking | null>;
  setOptions(options: CountOptions): Promise<void>;
  discard(): Promise<void>;

  /** In the order in which they were added. There is always one. */
  places(): Promise<Place[]>;
  addPlace(name: string): Promise<void>;
  renamePlace(place: Place): Promise<void>;
  retirePlace(id: number): Promise<void>;
  hasEntriesIn(placeId: number): Promise<boolean>;
}

/** The lines of the open count. With none open, reads give nothing and writes do nothing. */
export interface CountLines {
  /** The line for an identity, whether a lot's or a found lot's. */
  lineFor(identity: ItemLotIdentity): Promise<CountLine | null>;
  /** The item's lines that count some stock. */
  stockedLinesOf(itemId: number): Promise<CountLine[]>;
  /** In the order given, without those whose item is gone. */
  inPlace(identities: readonly ItemLotIdentity[], placeId: number): Promise<PlacedLine[]>;
  /** Gives each lot a line, and gives the lines' ids. */
  addLines(lots: readonly (ItemLotIdentity & { lotId: number | null })[]): Promise<number[]>;
  /** Stores figures as entered now, and clears their lines' answers. Gives the lines' ids. */
  saveFigures(figures: readonly NewFigure[], today: Day): Promise<number[]>;
  /** Turns the item's unreadable entries into the figures that `read` makes of them. They keep their moments. */
  rereadFigures(itemId: number, read: (text: string) => Quantity | null): Promise<void>;
  /** Also clears the line's answers. */
  setRetyped(lineId: number, placeId: number, retyped: RetypedAs): Promise<void>;
  /** Deletes the lines' figures and answers. With `unreadableOnly`, their readable figures stay. */
  clearFigures(lineIds: readonly number[], unreadableOnly: boolean): Promise<void>;
  saveAnswers(movements: readonly LaterMovement[]): Promise<void>;
  removeLines(identities: readonly ItemLotIdentity[]): Promise<void>;
}

export interface CountResults {
  /** Lines that differ from the book, have later movements, or cannot be read, by item name with found lots last. The rest need no work. */
  linesToSettle(): Promise<LineToSettle[]>;
  /** Lots in scope that hold stock and have nothing entered in any place. */
  uncountedLots(): Promise<UncountedLot[]>;
  /** For each lot, enough of its newest receipts with a cost to value a change to it. */
  costedReceipts(lots: readonly { lotId: number | null; bookQty: Quantity }[]): Promise<Map<number, CostedReceipt[]>>;
  /** Puts lots on record as set to zero without a figure. Gives their lines' ids. */
  addZeroLines(lots: readonly UncountedLot[], today: Day): Promise<number[]>;
  /** Closes the open count as applied by an operation that has been posted, with these as its only answers. */
  close(applied: {
    operationId: number;
    at: string;
    differences: readonly { lineId: number; difference: Quantity; value: Money | null }[];
    answers: readonly LaterMovement[];
  }): Promise<void>;
  /** Works while another count is open. */
  addSpotCount(count: SpotCount): Promise<void>;
}

export type CountStore = CountSessions & CountLines & CountResults;
