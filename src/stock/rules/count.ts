import { MAX_QUANTITY } from '@/config/limits';
import { countOf } from '@/shared/utils/numbers';

import { Refusal } from '../refusal';
import type { ItemLotIdentity } from '../types';

/** A lot, or a found lot, as the open count sees it. */
export interface CountLine extends ItemLotIdentity {
  /** Null for a found lot. */
  lotId: number | null;
  /** The lot's quantity now. */
  book: number;
  /** Its quantity when the figure was entered. */
  baseline: number;
  /** Null is "not counted". */
  counted: number | null;
  /** What was typed, where it is no quantity. */
  unreadable: string | null;
}

export interface EnteredLine extends CountLine {
  id: number;
}

export interface UncountedLot extends CountLine {
  lotId: number;
  /** 1 where stock came into it after the count began. */
  receivedSince: number;
}

/** Whether the lot was counted before what has since moved, or after it. */
export type Answer = 'before' | 'after';

export interface CountChoices {
  /** By line id. */
  answers?: Readonly<Record<number, Answer | undefined>>;
  /** For every line that has no answer of its own. */
  answerForAll?: Answer;
  zeroUncounted?: boolean;
}

export interface Outcome<Line = CountLine> {
  line: Line;
  /** What the lot holds once the count is applied. */
  counted: number;
  difference: number;
}

/** Whether anything, readable or not, has been entered on a line. */
export function hasEntry<Line extends Pick<CountLine, 'counted' | 'unreadable'>>(line: Line | null): line is Line {
  return line !== null && (line.counted !== null || line.unreadable !== null);
}

/** How far the book has moved since the figure was entered. A line without a figure asks nothing. */
export function movedSince(line: CountLine): number {
  return line.counted === null ? 0 : line.book - line.baseline;
}

/** What a counted line comes to under an answer; null where that is no quantity, so the lot must be counted again. */
export function outcomeOf<Line extends CountLine>(line: Line, answer: Answer): Outcome<Line> | null {
  const counted = (line.counted ?? line.book) + (answer === 'before' ? movedSince(line) : 0);
  return counted < 0 || counted > MAX_QUANTITY ? null : { line, counted, difference: counted - line.book };
}

export interface Reconciliation {
  /** Lines whose result is known. */
  settled: Outcome<EnteredLine>[];
  zeroed: Outcome<UncountedLot>[];
  /** Uncounted lots that zeroing leaves alone. */
  skipped: UncountedLot[];
  /** Why Apply must wait. */
  refusal: Refusal | null;
}

/** What applying a count would do. The review shows this, and Apply works it out again. */
export function reconcile(
  lines: readonly EnteredLine[],
  uncounted: readonly UncountedLot[],
  choices: CountChoices,
): Reconciliation {
  const settled = [];
  let [unreadable, unanswered, impossible] = [0, 0, 0];
  for (const line of lines) {
    const answer = movedSince(line) === 0 ? 'after' : (choices.answers?.[line.id] ?? choices.answerForAll);
    const outcome = answer && outcomeOf(line, answer);
    if (line.unreadable !== null) unreadable++;
    else if (outcome === undefined) unanswered++;
    else if (outcome === null) impossible++;
    else settled.push(outcome);
  }
  const refusal =
    (unreadable > 0 &&
      new Refusal('invalid-quantity', `Correct or clear ${countOf(unreadable, 'entry', 'entries')} that cannot be read.`)) ||
    (unanswered > 0 && new Refusal('moved', `Answer for ${countOf(unanswered, 'lot')} that moved after being counted.`)) ||
    (impossible > 0 &&
      new Refusal('recount', `Count ${countOf(impossible, 'lot')} again: the figure does not fit what has moved since.`)) ||
    null;
  const chosen = choices.zeroUncounted ? uncounted : [];
  return {
    settled,
    zeroed: chosen.filter((lot) => !lot.receivedSince).map((line) => ({ line, counted: 0, difference: -line.book })),
    skipped: chosen.filter((lot) => lot.receivedSince),
    refusal,
  };
}

export function differencesOf({ settled, zeroed }: Reconciliation): Outcome[] {
  return [...settled, ...zeroed].filter((outcome) => outcome.difference !== 0);
}

/** Pairs lots of one item that are short and over by the same amount: goods were probably booked against the wrong lot. */
export function findMixUps<Line extends CountLine>(differences: readonly Outcome<Line>[]): Map<Line, Line> {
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
