import type { Ledger } from '../ports';
import { book, post, type Entry } from '../posting';
import { Refusal } from '../refusal';
import { differencesOf, movedSince, reconcile, type CountChoices, type Outcome } from '../rules/count';
import type { Booking } from '../types';
import { openCountOf } from './countSession';

export interface CountApplication extends CountChoices, Booking {
  /** The newest operation when the review was read. Apply refuses if stock has moved since. */
  reviewedAt?: number;
}

function adjustment({ line: { itemId, lotId, lotNo, expiry, book: qty }, difference }: Outcome): Entry {
  const lot = lotId === null ? { itemId, lotNo, expiry } : { itemId, lotNo, expiry, id: lotId, qty };
  return { lot, type: 'ADJUST', qty: difference, source: 'COUNT' };
}

/** Books every difference and found lot, and closes the count. Gives the operation's id. */
export function applyCount(ledger: Ledger, request: CountApplication = {}): Promise<number> {
  return book(ledger, request, async (tx) => {
    const count = await openCountOf(tx);
    if (request.reviewedAt !== undefined && request.reviewedAt !== count.newestOperation) {
      throw new Refusal('stale', 'Stock moved while you were reviewing. Check the review again.');
    }
    const uncounted = request.zeroUncounted ? await tx.counts.uncountedLots() : [];
    const result = reconcile(await tx.counts.linesToSettle(), uncounted, request);
    if (result.refusal) throw result.refusal;

    // The record of a count holds, for each lot, the book that it corrected and the figure that it set.
    const moved = result.settled.filter(({ line }) => movedSince(line) !== 0);
    await tx.counts.updateLines(
      moved.map(({ line, counted }) => ({ ...line, baseline: line.book, counted })),
      false,
    );
    const zeroed = result.zeroed.map(({ line }) => ({ ...line, baseline: line.book, counted: 0 }));
    await tx.counts.removeLines(zeroed);
    await tx.counts.addLines(zeroed);

    const operationId = await post(tx, { kind: 'COUNT', key: request.key }, differencesOf(result).map(adjustment));
    await tx.counts.close(operationId, tx.now);
    return operationId;
  });
}
