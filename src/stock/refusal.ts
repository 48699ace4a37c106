export type RefusalCode =
  | 'invalid-quantity'
  | 'invalid-date'
  | 'invalid-input'
  | 'check-digit'
  | 'malformed'
  | 'not-found'
  | 'duplicate'
  | 'archived'
  | 'untracked'
  | 'has-stock'
  | 'insufficient'
  | 'total-differs'
  | 'expired'
  | 'held'
  | 'short-dated'
  | 'locked'
  | 'future'
  | 'counted'
  | 'too-many'
  | 'returned'
  | 'unconfirmed'
  | 'question'
  | 'stale'
  | 'already-undone'
  | 'settled'
  | 'already-used'
  | 'count-open'
  | 'no-count'
  | 'moved'
  | 'recount';

interface RefusalDetails {
  /** With `insufficient`: how much there is. */
  available?: number;
  /** The item that `available` is a quantity of. */
  itemId?: number;
  /** The input at fault, where a form has several. */
  field?: string;
  /** The line at fault, from 0, where a record has several. */
  line?: number;
  /** With `future`: the delivery that is dated after today, and whose goods are wanted. */
  deliveryId?: number;
}

/**
 * A rule saying no, in words for the owner. Rules return one, so that a screen can preview it;
 * commands throw it, so that their transaction rolls back.
 */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

/** The value of a rule that agreed. Throws the refusal of one that did not. */
export function accepted<T>(result: T | Refusal): T {
  if (result instanceof Refusal) throw result;
  return result;
}

type Findable = 'item' | 'lot' | 'entry' | 'party';

export const notFound = (what: Findable) => new Refusal('not-found', `This ${what} no longer exists.`);

export function found<T>(record: T | null | undefined, what: Findable): T {
  return accepted(record ?? notFound(what));
}

/** The first of these results that is a refusal. */
export function firstRefusal(...results: unknown[]): Refusal | null {
  return results.find((result) => result instanceof Refusal) ?? null;
}

export function withDetails(refusal: Refusal, details: RefusalDetails): Refusal {
  return new Refusal(refusal.code, refusal.message, { ...refusal.details, ...details });
}

export function onLine(line: number, refusal: Refusal | null, itemId?: number): Refusal | null {
  return refusal && withDetails(refusal, itemId === undefined ? { line } : { line, itemId });
}

/** A rule's result as a form needs it: the value, or else the message to show beside the field. */
export function valueOrFault<T>(result: T | Refusal): [value: T | null, fault: string | null] {
  return result instanceof Refusal ? [null, result.message] : [result, null];
}
