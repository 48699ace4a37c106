import type { Day } from '@/shared/utils/day';

import type { CountAnswer, Quantity } from '../types';

/** When a record's goods moved, as far as a count is concerned. */
export interface Timing {
  day: Day;
  /** Dated back or imported. Any other record is entered as its goods move. */
  late: boolean;
  /** The operation that gave the record its day. Infinity for one that is not booked yet. */
  enteredBy: number;
  counted?: CountAnswer | null;
}

/** A count or a merge, which fixed what a lot held at one moment. */
export interface Checkpoint {
  operationId: number;
  day: Day;
  /** What the book held at that moment, with all that has been entered late since. */
  bookQty: Quantity;
}

export interface LotCount extends Checkpoint {
  itemId: number;
  lotId: number;
  /** The newest operation when the figure was entered. */
  afterOperationId: number;
  /** 1 or 0 where the count's review asked whether the figure includes the record that is being amended. */
  included: number | null;
}

/** Whether the goods had moved when the lot was counted. Null where only the owner can say. */
export function countSaw(count: LotCount, { day, late, enteredBy }: Timing): boolean | null {
  // The order of entry settles this, so that a count made under a wrong clock cannot swallow later sales.
  if (!late && enteredBy > count.operationId) return false;
  if (day < count.day) return true;
  if (enteredBy > count.afterOperationId && enteredBy < count.operationId) {
    return count.included === null ? null : count.included === 1;
  }
  if (day > count.day) return false;
  return enteredBy <= count.afterOperationId ? true : null;
}

/** The first of a lot's counts whose figure includes the record. */
export function firstCountAfter(counts: readonly LotCount[], timing: Timing): LotCount | undefined {
  return counts.find((count) => countSaw(count, timing) ?? timing.counted === 'after');
}

export function mergeSaw(merge: Checkpoint, { day, late, enteredBy }: Timing): boolean {
  return enteredBy < merge.operationId ? day <= merge.day : late && day < merge.day;
}
