import { MAX_QUANTITY } from '@/config/limits';
import type { Day } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';

import { Refusal } from '../refusal';
import type { ItemLotIdentity, Quantity } from '../types';

/** A lot, or a found lot, in a count. */
export interface CountLot extends ItemLotIdentity {
  /** Null for a found lot. */
  lotId: number | null;
  itemName: string;
  unit: string;
  fractional: number;
  /** The lot's quantity now. */
  bookQty: Quantity;
}

export interface Figure {
  /** Null is "not counted". */
  counted: Quantity | null;
  /** What was typed, where it is no quantity. */
  unreadable: string | null;
}

/** What a new figure on a lot that has moved is: the lot counted again, or a mend of the earlier figure. */
export type RetypedAs = 'again' | 'mends';

/** A lot with its figure in one place. */
export interface PlacedLine extends CountLot, Figure {
  /** Null until the lot has a line in the count. */
  lineId: number | null;
  placeId: number;
  /** The sum of its figures in the other places. */
  elsewhere: Quantity | null;
  /** 1 where the lot has moved since this figure was entered. */
  moved: number;
  retyped: RetypedAs | 'unanswered' | null;
}

/** A lot with the sum of its figures. */
export interface CountLine extends CountLot, Figure {
  id: number;
  countedOn: Day | null;
  /** A place whose figure was typed again, with no word yet on what it is. */
  retypedIn: number | null;
}

/** Whether the lot was counted before a movement, or after it, so that the count includes it. */
export type Answer = 'before' | 'after';

/** What one record moved on a lot after its figure was entered. */
export interface LaterMovement {
  lineId: number;
  recordId: number;
  party: string | null;
  at: string;
  day: Day;
  qty: Quantity;
  answer: Answer | null;
}

export interface LineToSettle extends CountLine {
  /** By day, then in the order of entry. */
  later: readonly LaterMovement[];
}

export interface UncountedLot extends CountLot {
  lotId: number;
  /** 1 where stock came into it after the count began. */
  receivedSince: number;
}

export interface Outcome<Line = CountLot> {
  line: Line;
  /** What the lot holds once the count is applied. */
  result: Quantity;
  difference: Quantity;
}

/** Whether anything, readable or not, has been entered. */
export function hasEntry<Line extends Figure>(line: Line | null): line is Line {
  return line !== null && (line.counted !== null || line.unreadable !== null);
}

/** Whether a new figure needs the question. A field that was emptied on the way from 18 to 13 still does. */
export function asksOnRetyping(line: PlacedLine): boolean {
  return line.moved === 1 && (line.retyped !== null || hasEntry(line));
}

/** The figure plus each later movement that it does not include; or else what the line waits for. */
export function outcomeOf(line: LineToSettle): Outcome<LineToSettle> | 'unreadable' | 'unanswered' | 'impossible' {
  if (line.unreadable !== null || line.counted === null) return 'unreadable';
  if (line.later.some(({ answer }) => answer === null || line.retypedIn !== null)) return 'unanswered';
  const result = line.later.reduce((sum, { qty, answer }) => sum + (answer === 'before' ? qty : 0), line.counted);
  return result < 0 || result > MAX_QUANTITY ? 'impossible' : { line, result, difference: result - line.bookQty };
}

/**
 * The day of a line's adjustment: that of its figure, unless the figure includes a movement of a later day, or the lot would then
 * have held less than nothing on some day since.
 */
export function adjustmentDay({ line, result }: Outcome<LineToSettle>): Day | null {
  let held = result;
  for (const { qty, day, answer } of [...line.later].reverse()) {
    held -= qty;
    if (answer === 'after' || held < 0) return line.countedOn !== null && line.countedOn > day ? line.countedOn : day;
  }
  return line.countedOn;
}

export interface Reconciliation {
  /** Lines whose result is known. */
  settled: Outcome<LineToSettle>[];
  zeroed: Outcome<UncountedLot>[];
  /** Uncounted lots that zeroing leaves alone. */
  skipped: UncountedLot[];
  /** Why Apply must wait. */
  refusal: Refusal | null;
}

/** What applying a count would do, with `toZero` set to zero. The review shows this, and Apply works it out again. */
export function reconcile(lines: readonly LineToSettle[], toZero: readonly UncountedLot[]): Reconciliation {
  const settled = [];
  const waiting = { unreadable: 0, unanswered: 0, impossible: 0 };
  for (const outcome of lines.map(outcomeOf)) {
    if (typeof outcome === 'string') waiting[outcome]++;
    else settled.push(outcome);
  }
  const { unreadable, unanswered, impossible } = waiting;
  const refusal =
    (unreadable > 0 &&
      new Refusal('invalid-quantity', `Correct or clear ${countOf(unreadable, 'entry', 'entries')} that cannot be read.`)) ||
    (unanswered > 0 && new Refusal('moved', `Answer for ${countOf(unanswered, 'lot')} that moved after being counted.`)) ||
    (impossible > 0 &&
      new Refusal('recount', `Count ${countOf(impossible, 'lot')} again: the figure does not fit what has moved since.`)) ||
    null;
  return {
    settled,
    zeroed: toZero.filter((lot) => !lot.receivedSince).map((line) => ({ line, result: 0, difference: -line.bookQty })),
    skipped: toZero.filter((lot) => lot.receivedSince),
    refusal,
  };
}

export function differencesOf({ settled, zeroed }: Reconciliation): Outcome<LineToSettle | UncountedLot>[] {
  return [...settled, ...zeroed].filter((outcome) => outcome.difference !== 0);
}

/** Pairs lots of one item that are short and over by the same amount: goods were probably booked against the wrong lot. */
export function findMixUps<Line extends CountLot>(differences: readonly Outcome<Line>[]): Map<Line, Line> {
  const waiting = new Map<string, Line[]>();
  const partners = new Map<Line, Line>();
  for (const { line, difference } of differences) {
    const partner = waiting.get(`${line.itemId} ${-difference}`)?.pop();
    const key = `${line.itemId} ${difference}`;
    if (partner) partners.set(line, partner).set(partner, line);
    else if (!waiting.get(key)?.push(line)) waiting.set(key, [line]);
  }
  return partners;
}
