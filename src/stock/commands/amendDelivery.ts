import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';

import type { Ledger, StockRepository } from '../ports';
import { book, post } from '../posting';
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
import { previewOf } from '../records/heading';
import { shortfallOf } from '../records/position';
import { Projection } from '../records/projection';
import { checkReceipt, identitiesOf, plannedReceipt, takeIn, type CheckedReceipt } from '../records/receipts';
import type { Amending, DeliveryRequest, PlannedReceipt, RecordPlan } from '../records/types';
import { accepted, firstRefusal, onLine, Refusal } from '../refusal';
import { lotName } from '../rules/lotIdentity';
import { formatAmount } from '../rules/quantity';
import type { Movement } from '../types';

/** Pairs each line with a standing movement that already says the same. Gives the lines that have one, and the movements that are left. */
function match({ standing, redated }: Amendment, checked: readonly (CheckedReceipt | Refusal)[]) {
  const keyOf = (lotId: number, { qty, unitCost }: CheckedReceipt['details']) => `${lotId} ${qty} ${unitCost}`;
  const waiting: Map<string, Movement[]> = groupedBy(standing, (movement) => keyOf(movement.lotId, movement));
  const unchanged = checked.map(
    (line) =>
      !redated && !(line instanceof Refusal) && waiting.get(keyOf(line.position.lot.id, line.details))?.shift() !== undefined,
  );
  return { unchanged, replaced: [...waiting.values()].flat().sort((a, b) => a.line - b.line) };
}

/** By lot id: the refusal for each lot of which more has gone than the amended delivery brought. */
function goneOf(projection: Projection): Map<number, Refusal> {
  const gone = new Map<number, Refusal>();
  for (const position of projection.positions()) {
    const short = shortfallOf(position);
    if (short <= 0) continue;
    const item = required(projection.item(position.lot.itemId), 'item');
    const message =
      `That would leave ${lotName(position.lot)} of ${item.name} ${formatAmount(short, item)} short of what has already gone from it. ` +
      'First amend or undo what took it. If only the number or date is wrong, correct the lot.';
    gone.set(position.lot.id, new Refusal('already-used', message));
  }
  return gone;
}

async function draftAmendment(repository: StockRepository, request: DeliveryRequest & Amending, amendment: Amendment) {
  const { record, timing, scope } = amendment;
  const given = request.lines;
  const named = given.map((line) => line.itemId);
  const projection = await Projection.read(repository, { ...scope, named, identities: identitiesOf(given), withHolds: true });
  const draft = new Draft(projection);
  const checked = given.map((line) => checkReceipt(projection, line, timing));
  const { unchanged, replaced } = match(amendment, checked);
  for (const movement of replaced) reverse(draft, amendment, movement);

  const refusals = checked.map((line, index) => {
    if (line instanceof Refusal) return line;
    if (unchanged[index]) return null;
    const { id, itemId } = line.position.lot;
    const earlier = replaced.find((each) => each.lotId === id) ?? replaced.find((each) => each.itemId === itemId);
    const details = {
      ...line.details,
      recordId: record.id,
      line: placeFor(amendment, (each) => each === earlier, index),
      memo: given[index]?.memo === undefined ? earlier?.memo : line.details.memo,
      isOpening: Number(record.kind === 'OPENING'),
    };
    return takeIn(draft, { ...line, details }, timing);
  });

  const gone = goneOf(projection);
  const lines = given.map((line, index) => {
    const own = required(checked[index], 'line');
    const short = own instanceof Refusal || unchanged[index] ? null : gone.get(own.position.lot.id);
    return plannedReceipt(projection, line, own, onLine(index, refusals[index] ?? short ?? null));
  });
  const question = questionOf(draft, amendment, [...new Set(draft.own().map((entry) => entry.lot.itemId))]);
  const refusal = firstRefusal(amendment.refusal, question.refusal, ...lines.map((line) => line.refusal), ...gone.values());
  return { draft, plan: { day: timing.day, lines, countedOn: question.countedOn, absorbed: draft.absorbed(), refusal } };
}

const KINDS = ['RECEIVE', 'OPENING', 'IMPORT'] as const;

export async function planDeliveryAmendment(
  repository: StockRepository,
  request: DeliveryRequest & Amending,
  today: Day,
): Promise<RecordPlan<PlannedReceipt>> {
  const amendment = await readAmendment(repository, request, KINDS, today);
  if (amendment instanceof Refusal) return refusedPlan(amendment, today);
  return previewOf(repository, (await draftAmendment(repository, request, amendment)).plan, today);
}

/** Makes a delivery what the request says that it should have been, by booking only the lines that differ. */
export async function amendDelivery(ledger: Ledger, request: DeliveryRequest & Amending): Promise<void> {
  await book(ledger, request, async (tx) => {
    const amendment = accepted(await readAmendment(tx, request, KINDS, tx.today));
    const { draft, plan } = await draftAmendment(tx, request, amendment);
    if (plan.refusal) throw plan.refusal;
    const changed = draft.size > 0 || amendment.redated;
    const id = changed ? await post(tx, amendmentDraft(amendment, request.key), draft.entries(request.recordId)) : null;
    await storeHeading(tx, amendment, id, plan.countedOn);
    return request.recordId;
  });
}

/** Gives a delivery today's date, and leaves its lines as they are. */
export async function dateDeliveryToday(ledger: Ledger, recordId: number): Promise<void> {
  const request = await ledger.transact(async (tx) => {
    const standing = await tx.journal.standing(recordId);
    const lots = new Map((await tx.lots.byIds(standing.map(({ lotId }) => lotId))).map((lot) => [lot.id, lot]));
    const lines = standing.map(({ lotId, qty, unitCost, memo, source }) => {
      const { itemId, lotNo, expiry } = required(lots.get(lotId), 'lot');
      return { itemId, lotNo, expiry, qty, unitCost, memo, source };
    });
    return { recordId, day: tx.today, lines };
  });
  await amendDelivery(ledger, request);
}
