import { formatDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { StockRepository, Transaction } from '../ports';
import { reversalOf, type OperationDraft } from '../posting';
import { firstRefusal, notFound, Refusal } from '../refusal';
import { firstCountAfter, type Timing } from '../rules/lateEntry';
import type { Movement, Operation, OperationKind, RecordDetails } from '../types';
import { earliest, type Draft } from './draft';
import { headingOf, unanswered, type Heading } from './heading';
import type { Scope } from './projection';
import type { Amending, RecordPlan, RecordRequest } from './types';

/** A stored record beside the heading that it should have had. */
export interface Amendment extends Heading {
  record: Operation;
  /** Its movements as they stand. */
  standing: Movement[];
  /** When those moved. `timing` is when they should have. */
  was: Timing;
  redated: boolean;
  scope: Scope;
}

/** The details that a request gives, and the record's own where it gives none. */
export function detailsWith(record: RecordDetails, request: Partial<RecordDetails>): RecordDetails {
  const { party = record.party, reference = record.reference, note = record.note } = request;
  return { party, reference, note };
}

function timingOf({ id, day, isLate, datedBy, counted }: Operation): Timing {
  return { day, late: isLate === 1, enteredBy: datedBy ?? id, counted };
}

/** The lots of these items that have a figure which includes the record, or one in the open count. */
export async function countedLotsOf(
  repository: StockRepository,
  record: Operation,
  itemIds: readonly number[],
): Promise<Set<number>> {
  const counts = await repository.lots.countsSince(itemIds, record.day, record.id);
  const lotIds = counts.flatMap((count) => firstCountAfter([count], timingOf(record))?.lotId ?? []);
  for (const itemId of (await repository.counts.open()) ? itemIds : []) {
    lotIds.push(...(await repository.counts.stockedLinesOf(itemId)).flatMap((line) => line.lotId ?? []));
  }
  return new Set(lotIds);
}

export async function readAmendment(
  repository: StockRepository,
  request: RecordRequest & Amending,
  kinds: readonly OperationKind[],
  today: Day,
): Promise<Amendment | Refusal> {
  const record = await repository.journal.operationById(request.recordId);
  if (!record) return notFound('entry');
  if (record.undoneBy !== null)
    return new Refusal('already-undone', 'This was undone, so there is nothing to amend. Book it again.');
  const standing = await repository.journal.standing(record.id);
  const holdsRecords = record.kind === 'IMPORT' && !(await repository.journal.hasMovements(record.id));
  if (!kinds.includes(record.kind) || holdsRecords)
    return new Refusal('invalid-input', 'Only a delivery or an order can be amended.');

  const redated = request.day !== undefined && request.day !== record.day;
  const heading = headingOf(
    { ...detailsWith(record, request), day: redated ? request.day : today, counted: request.counted },
    today,
  );
  const was = { ...timingOf(record), counted: record.counted ?? request.counted };
  const timing = redated ? { ...heading.timing, late: true } : was;
  const since = earliest([timing.day], was.day);
  const scope = {
    lowered: standing.map((movement) => movement.itemId),
    lots: standing,
    since,
    late: true,
    today,
    recordId: record.id,
  };
  return { ...heading, record, standing, was, timing, redated, scope };
}

/** Takes a standing movement back in the draft. */
export function reverse(draft: Draft, { was }: Amendment, movement: Movement): void {
  draft.add(draft.projection.position(movement.lotId), was, reversalOf(movement));
}

/** Whether the change to these items needs the owner's word about a count, and whether that is still missing. */
export function questionOf(draft: Draft, amendment: Amendment, itemIds: readonly number[]) {
  const { was, timing, record, redated, standing } = amendment;
  const onOldDay = redated ? standing.map((movement) => movement.itemId) : itemIds;
  const before = record.counted ? null : draft.projection.doubtfulCount(onOldDay, was);
  const after = redated ? draft.projection.doubtfulCount(itemIds, timing) : null;
  return { countedOn: after ?? before, refusal: firstRefusal(unanswered(after, timing), unanswered(before, was)) };
}

/** Where a new movement stands in the record: with what it replaces, or else at the end. */
export function placeFor({ standing }: Amendment, same: (movement: Movement) => boolean, index: number): number {
  return standing.find(same)?.line ?? (standing.at(-1)?.line ?? -1) + 1 + index;
}

export async function storeDetails(tx: Transaction, record: Operation, details: RecordDetails): Promise<void> {
  const [party] = details.party === null ? [] : await tx.parties.byNames([details.party]);
  const same =
    (party?.name ?? details.party) === record.party && details.reference === record.reference && details.note === record.note;
  if (!same) await tx.records.edit(record.id, details, tx.now);
}

export function amendmentDraft({ record, redated, timing }: Amendment, key: string | undefined): OperationDraft {
  const note = redated ? `Day changed from ${formatDay(record.day)} to ${formatDay(timing.day)}.` : null;
  return { kind: 'AMEND', key, parentId: record.id, note };
}

/** Stores all that the amendment changes beside the movements. `amendmentId` is null where it had none to post. */
export async function storeHeading(tx: Transaction, amendment: Amendment, amendmentId: number | null, countedOn: Day | null) {
  const { record, timing, redated } = amendment;
  if (redated) await tx.records.setDay(record.id, timing.day, required(amendmentId, 'amendment'));
  if (redated || countedOn) await tx.records.setAnswer(record.id, (countedOn && timing.counted) || null);
  await storeDetails(tx, record, amendment.details);
}

/** The plan for a record that cannot be amended at all. */
export function refusedPlan(refusal: Refusal, today: Day): RecordPlan<never> {
  return { day: today, lines: [], countedOn: null, absorbed: [], lastDay: null, refusal };
}
