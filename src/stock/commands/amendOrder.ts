import { formatDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { Ledger, StockRepository } from '../ports';
import { book, type Entry } from '../posting';
import {
  amendmentDraft,
  placeFor,
  questionOf,
  readAmendment,
  refusedPlan,
  reverse,
  storeHeading,
  type Amendment,
} from '../records/amendment';
import { Draft } from '../records/draft';
import { postWithFound } from '../records/foundStock';
import { previewOf } from '../records/heading';
import { draftOrderLines, scopeOfOrder, termsOf } from '../records/orderLines';
import { shortfallOf } from '../records/position';
import { Projection } from '../records/projection';
import type { Amending, OrderRequest, PlannedShipment, RecordPlan } from '../records/types';
import { accepted, firstRefusal, onLine, Refusal } from '../refusal';
import type { Kept } from '../rules/fefo';
import { identityKey, lotName } from '../rules/lotIdentity';
import { formatAmount } from '../rules/quantity';

/** The draft gives all goods back and takes them afresh. Only the lots on which that makes a difference are booked. */
function changesOf(draft: Draft, amendment: Amendment): Entry[] {
  const net = new Map<string, number>();
  for (const { lot, qty } of draft.own()) net.set(identityKey(lot), (net.get(identityKey(lot)) ?? 0) + qty);
  return draft
    .own()
    .filter(({ lot }) => amendment.redated || net.get(identityKey(lot)) !== 0)
    .map((entry) => {
      if (entry.reversesId) return entry;
      const { itemId } = entry.lot;
      const line = placeFor(amendment, (movement) => movement.itemId === itemId, entry.line ?? 0);
      const memo = entry.memo ?? amendment.standing.find((movement) => movement.itemId === itemId)?.memo;
      return { ...entry, recordId: amendment.record.id, line, memo };
    });
}

/** By item: a lot that would keep less than has come back from it. */
function belowReturns(projection: Projection, kept: ReadonlyMap<number, Kept>, returned: ReadonlyMap<number, Kept>) {
  const refusals = new Map<number, Refusal>();
  for (const [lotId, unclaimed] of kept) {
    if (unclaimed.returned === 0) continue;
    const { lot } = projection.position(lotId);
    const item = required(projection.item(lot.itemId), 'item');
    const amount = formatAmount(required(returned.get(lotId), 'lot').returned, item);
    const message = `${amount} of ${item.name} came back from ${lotName(lot)}, so the order must keep at least that. Undo the return first.`;
    refusals.set(item.id, new Refusal('too-many', message));
  }
  return refusals;
}

/** Goods cannot come back before they have gone out. */
async function pastReturn({ records }: StockRepository, { record, timing, was }: Amendment): Promise<Refusal | null> {
  const returnedOn = timing.day > was.day ? await records.firstReturnDay(record.id) : null;
  if (returnedOn === null || timing.day <= returnedOn) return null;
  const message = `Goods of this order came back on ${formatDay(returnedOn)}. Choose that day or an earlier one, or undo the return first.`;
  return new Refusal('returned', message, { field: 'day' });
}

async function draftAmendment(repository: StockRepository, request: OrderRequest & Amending, amendment: Amendment) {
  const { timing, scope, redated } = amendment;
  const projection = await Projection.read(repository, { ...scope, ...scopeOfOrder(request.lines) });
  const shipped = await repository.records.shippedBy(request.recordId);
  const had = new Map(shipped.map(({ lotId, taken, returned }) => [lotId, { qty: taken, returned }]));
  const kept = new Map(had);
  const draft = new Draft(projection);
  for (const movement of amendment.standing) reverse(draft, amendment, movement);
  const terms = { ...(await termsOf(repository, request, amendment)), kept, sameDay: !redated };
  const { lines: planned, found } = draftOrderLines(draft, request.lines, terms);

  const faults = belowReturns(projection, kept, had);
  for (const position of projection.positions().filter((each) => shortfallOf(each) > 0)) {
    const item = required(projection.item(position.lot.itemId), 'item');
    const message = `That would leave ${lotName(position.lot)} of ${item.name} ${formatAmount(shortfallOf(position), item)} short, on the order’s day or since.`;
    faults.set(item.id, new Refusal('insufficient', message, { available: 0 }));
  }
  const lines = planned.map((line, index) => ({
    ...line,
    refusal: line.refusal ?? onLine(index, faults.get(line.item?.id ?? 0) ?? null, line.item?.id),
  }));
  const changes = changesOf(draft, amendment);
  const changedItems = [
    ...changes.map((entry) => entry.lot.itemId),
    ...lines.flatMap((line) => (line.refusal && line.item?.id) ?? []),
  ];
  const question = questionOf(draft, amendment, [...new Set(changedItems)]);
  const lineRefusals = [...planned, ...lines].map((line) => line.refusal);
  const refusal = firstRefusal(
    amendment.refusal,
    await pastReturn(repository, amendment),
    question.refusal,
    ...lineRefusals,
    ...faults.values(),
  );
  return {
    draft,
    changes,
    found,
    plan: { day: timing.day, lines, countedOn: question.countedOn, absorbed: draft.absorbed(), refusal },
  };
}

export async function planOrderAmendment(
  repository: StockRepository,
  request: OrderRequest & Amending,
  today: Day,
): Promise<RecordPlan<PlannedShipment>> {
  const amendment = await readAmendment(repository, request, ['SHIP'], today);
  if (amendment instanceof Refusal) return refusedPlan(amendment, today);
  return previewOf(repository, (await draftAmendment(repository, request, amendment)).plan, today);
}

/** Makes an order what the request says that it should have been. It keeps its lots as far as it can. */
export async function amendOrder(ledger: Ledger, request: OrderRequest & Amending): Promise<void> {
  await book(ledger, request, async (tx) => {
    const amendment = accepted(await readAmendment(tx, request, ['SHIP'], tx.today));
    const { draft, changes, found, plan } = await draftAmendment(tx, request, amendment);
    if (plan.refusal) throw plan.refusal;
    const posting = { draft: amendmentDraft(amendment, request.key), entries: draft.entries(request.recordId, changes) };
    const changed = changes.length + found.figures.length > 0 || amendment.redated;
    await storeHeading(
      tx,
      amendment,
      changed ? await postWithFound(tx, found, amendment.timing, () => posting) : null,
      plan.countedOn,
    );
    return request.recordId;
  });
}
