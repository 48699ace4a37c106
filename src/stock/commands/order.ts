import type { Day } from '@/shared/utils/day';

import type { Ledger, StockRepository } from '../ports';
import { book } from '../posting';
import { Draft } from '../records/draft';
import { postWithFound } from '../records/foundStock';
import { headingOf, noLines, operationOf, previewOf, unanswered } from '../records/heading';
import { draftOrderLines, onlyNeeded, scopeOfOrder, termsOf } from '../records/orderLines';
import { Projection } from '../records/projection';
import type { OrderRequest, PlannedShipment, RecordPlan } from '../records/types';
import { firstRefusal } from '../refusal';

/** A preview shows whole shelves, to choose from. Booking needs only a part of them. */
async function draftOrder(repository: StockRepository, request: OrderRequest, today: Day, wholeShelves: boolean) {
  const heading = headingOf(request, today);
  const { timing } = heading;
  const terms = await termsOf(repository, request, heading);
  const scope = { ...scopeOfOrder(request.lines), ...(wholeShelves ? {} : onlyNeeded(request.lines, terms)) };
  const draft = new Draft(await Projection.read(repository, { ...scope, since: timing.day, late: timing.late, today }));
  const { lines, found } = draftOrderLines(draft, request.lines, terms);
  const countedOn = draft.projection.doubtfulCount(scope.takenFrom, timing);
  // The answer decides what the lots can give, so it comes before any shortage.
  const refusal = firstRefusal(
    heading.refusal,
    noLines(lines),
    unanswered(countedOn, timing),
    ...lines.map((line) => line.refusal),
  );
  return { heading, draft, found, plan: { day: timing.day, lines, countedOn, absorbed: draft.absorbed(), refusal } };
}

export async function planOrder(
  repository: StockRepository,
  request: OrderRequest,
  today: Day,
): Promise<RecordPlan<PlannedShipment>> {
  return previewOf(repository, (await draftOrder(repository, request, today, true)).plan, today);
}

/** Books an order whole, or not at all. Gives its id. */
export function order(ledger: Ledger, request: OrderRequest): Promise<number> {
  return book(ledger, request, async (tx) => {
    const { heading, draft, found, plan } = await draftOrder(tx, request, tx.today, false);
    if (plan.refusal) throw plan.refusal;
    return postWithFound(tx, found, heading.timing, (ownId) => ({
      draft: { ...operationOf(heading, plan.countedOn), kind: 'SHIP', key: request.key },
      entries: draft.entries(ownId),
    }));
  });
}
