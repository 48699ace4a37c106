import { required } from '@/shared/utils/errors';

import type { Ledger, StockRepository } from '../ports';
import { book, post, type Entry } from '../posting';
import { Refusal } from '../refusal';
import {
  adjustmentDay,
  differencesOf,
  reconcile,
  type Answer,
  type LineToSettle,
  type Outcome,
  type Reconciliation,
  type UncountedLot,
} from '../rules/count';
import { changeValue, type Money } from '../rules/value';
import type { Booking } from '../types';
import { openCountOf } from './countSession';

export interface CountChoices {
  zeroUncounted?: boolean;
  /** Records that the count includes, where they have no stored answer. */
  included?: readonly number[];
  /** For every other later movement without a stored answer. */
  answerForAll?: Answer;
}

export interface CountApplication extends CountChoices, Booking {
  /** The newest operation when the review was read. Apply refuses if stock has moved since. */
  reviewedAt?: number;
}

export interface Difference extends Outcome<LineToSettle | UncountedLot> {
  value: Money | null;
}

export interface CountPlan extends Reconciliation {
  lines: LineToSettle[];
  differences: Difference[];
}

function answered(line: LineToSettle, { included, answerForAll }: CountChoices): LineToSettle {
  if (line.later.length === 0) return line;
  const answerFor = (recordId: number) => (included?.includes(recordId) ? 'after' : (answerForAll ?? null));
  return { ...line, later: line.later.map((moved) => ({ ...moved, answer: moved.answer ?? answerFor(moved.recordId) })) };
}

/** What applying the open count would do. The review shows this, and Apply works it out again. */
export async function planCount({ counts }: Pick<StockRepository, 'counts'>, choices: CountChoices): Promise<CountPlan> {
  const lines = (await counts.linesToSettle()).map((line) => answered(line, choices));
  const reconciliation = reconcile(lines, choices.zeroUncounted ? await counts.uncountedLots() : []);
  const outcomes = differencesOf(reconciliation);
  const receipts = await counts.costedReceipts(outcomes.map(({ line }) => line));
  const differences = outcomes.map(({ line, result, difference }) => ({
    line,
    result,
    difference,
    value: changeValue(difference, line.bookQty, receipts.get(line.lotId ?? 0) ?? [], line),
  }));
  return { ...reconciliation, lines, differences };
}

function adjustment({ line, result, difference }: Difference): Entry {
  const { itemId, lotId, lotNo, expiry, bookQty } = line;
  const lot = lotId === null ? { itemId, lotNo, expiry } : { itemId, lotNo, expiry, id: lotId, qty: bookQty };
  const day = 'later' in line ? adjustmentDay({ line, result, difference }) : null;
  return { lot, type: 'ADJUST', qty: difference, source: 'COUNT', day: day ?? undefined };
}

/** Books every difference and found lot, and closes the count. Gives the operation's id. */
export function applyCount(ledger: Ledger, request: CountApplication = {}): Promise<number> {
  return book(ledger, request, async (tx) => {
    const count = await openCountOf(tx);
    if (request.reviewedAt !== undefined && request.reviewedAt !== count.newestOperation) {
      throw new Refusal('stale', 'Stock moved while you were reviewing. Check the review again.');
    }
    const { refusal, lines, zeroed, differences } = await planCount(tx, request);
    if (refusal) throw refusal;

    const zeroLots = zeroed.map(({ line }) => line);
    const zeroLineIds = await tx.counts.addZeroLines(zeroLots, tx.today);
    const zeroLineOf = new Map(zeroLots.map((lot, index) => [lot, zeroLineIds[index]]));
    const operationId = await post(tx, { kind: 'COUNT', key: request.key }, differences.map(adjustment));
    await tx.counts.close({
      operationId,
      at: tx.now,
      differences: differences.map(({ line, difference, value }) => ({
        lineId: 'later' in line ? line.id : required(zeroLineOf.get(line), 'count line'),
        difference,
        value,
      })),
      answers: lines.flatMap((line) => line.later),
    });
    return operationId;
  });
}
