import { createStore } from 'zustand';

import type { Day } from '@/shared/utils/day';
import type { DraftLine } from '@/stock/ports/drafts';
import type { CountAnswer, Item, Quantity } from '@/stock/types';

/** A typed code that waits for an item to have the barcode `gtin`. */
export interface WaitingCode {
  text: string;
  gtin: string;
}

/** What a delivery or an order says beside its lines. */
export interface Heading {
  party: string | null;
  reference: string;
  note: string;
  /** Null is today, whichever day that is when it is saved. */
  day: Day | null;
  /** The answer about a count of that day. */
  counted: CountAnswer | null;
  startedOn: Day;
  waiting?: readonly WaitingCode[];
}

/** What the ledger holds on a line's item. */
export interface ItemFacts {
  item: Item;
  /** The day of a count whose answer decides what the item's lots can give. */
  countedOn?: Day | null;
}

/** What the form shows: the items to choose from, one line's fields, or all lines, with or without the scanner. */
export type Step = 'choose' | 'line' | 'list' | 'scan';

export interface RecordDraft<Line extends DraftLine, Facts extends ItemFacts> {
  /** What it is stored under, and booked with. */
  key: string;
  heading: Heading;
  lines: readonly Line[];
  facts: ReadonlyMap<number, Facts>;
  step: Step;
  /** It has become a list. Until then it is the plain form for one item. */
  many: boolean;
  /** The number of the line that was last opened or scanned. */
  current: number | null;
  /** The current line as it was added, until anything in it changes. Going back drops such a line. */
  untouched: Line | null;
  /** What the last scan added to the current line. A label's second symbol may replace it. */
  scannedQty: Quantity | null;
  nextNumber: number;
}

export interface DraftActions<Line extends DraftLine, Facts extends ItemFacts> {
  change(changes: Partial<RecordDraft<Line, Facts>>): void;
  changeHeading(changes: Partial<Heading>): void;
  learn(facts: readonly Facts[]): void;
  /** Replaces the line that has this number, or adds it in its place. */
  put(line: Line): void;
  remove(number: number): void;
}

function withLine<Line extends DraftLine>(lines: readonly Line[], line: Line): Line[] {
  const others = lines.filter((other) => other.number !== line.number);
  const place = others.findIndex((other) => other.number > line.number);
  others.splice(place < 0 ? others.length : place, 0, line);
  return others;
}

/** The draft of one delivery or order. Each form has its own. A line that does not change stays the same object. */
export function createRecordStore<Line extends DraftLine, Facts extends ItemFacts>(initial: RecordDraft<Line, Facts>) {
  return createStore<RecordDraft<Line, Facts> & DraftActions<Line, Facts>>((set) => ({
    ...initial,
    change: (changes) => set(changes),
    changeHeading: (changes) => set(({ heading }) => ({ heading: { ...heading, ...changes } })),
    learn: (read) => set(({ facts }) => ({ facts: new Map([...facts, ...read.map((one) => [one.item.id, one] as const)]) })),
    put: (line) =>
      set(({ lines, nextNumber }) => ({ lines: withLine(lines, line), nextNumber: Math.max(nextNumber, line.number + 1) })),
    remove: (number) => set(({ lines }) => ({ lines: lines.filter((line) => line.number !== number) })),
  }));
}

export type RecordStore<Line extends DraftLine, Facts extends ItemFacts> = ReturnType<typeof createRecordStore<Line, Facts>>;

/** Something has been typed, scanned or chosen that leaving would lose. */
export function hasWork({ heading, lines, untouched }: RecordDraft<DraftLine, ItemFacts>): boolean {
  const headed = heading.party !== null || heading.day !== null || heading.reference !== '' || heading.note !== '';
  return lines.some((line) => headed || heading.waiting?.length || line !== untouched);
}
