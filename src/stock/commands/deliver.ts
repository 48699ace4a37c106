import type { Day } from '@/shared/utils/day';

import type { Ledger, StockRepository } from '../ports';
import { book, post, postingAt } from '../posting';
import { Draft } from '../records/draft';
import { headingOf, noLines, operationOf, previewOf, unanswered } from '../records/heading';
import { Projection } from '../records/projection';
import { draftReceipts, identitiesOf } from '../records/receipts';
import type { DeliveryRequest, PlannedReceipt, RecordPlan } from '../records/types';
import { firstRefusal } from '../refusal';

async function draftDelivery(repository: StockRepository, request: DeliveryRequest, today: Day, withHolds: boolean) {
  const heading = headingOf(request, today);
  const { timing } = heading;
  const given = request.lines.map((line) => ({ ...line, source: line.source ?? request.source }));
  const scope = {
    identities: identitiesOf(given),
    named: given.map((line) => line.itemId),
    since: timing.day,
    late: timing.late,
  };
  const draft = new Draft(await Projection.read(repository, { ...scope, today, withHolds }));
  const lines = draftReceipts(draft, given, timing);
  const countedOn = draft.projection.doubtfulCount(scope.named, timing);
  const refusal = firstRefusal(
    heading.refusal,
    noLines(lines),
    ...lines.map((line) => line.refusal),
    unanswered(countedOn, timing),
  );
  return { heading, draft, plan: { day: timing.day, lines, countedOn, absorbed: draft.absorbed(), refusal } };
}

export async function planDelivery(
  repository: StockRepository,
  request: DeliveryRequest,
  today: Day,
): Promise<RecordPlan<PlannedReceipt>> {
  return previewOf(repository, (await draftDelivery(repository, request, today, true)).plan, today);
}

/** Books a delivery whole, or not at all. Gives its id. */
export function deliver(ledger: Ledger, request: DeliveryRequest): Promise<number> {
  return book(ledger, request, async (tx) => {
    const { heading, draft, plan } = await draftDelivery(tx, request, tx.today, false);
    if (plan.refusal) throw plan.refusal;
    return post(tx, { ...operationOf(heading, plan.countedOn), kind: 'RECEIVE', key: request.key }, draft.entries(postingAt(0)));
  });
}
