import type { Day } from '@/shared/utils/day';
import { foldText } from '@/shared/utils/text';

import type { StockRepository, Transaction } from '../ports';
import { post, postAll, postingAt, type Posting } from '../posting';
import { Draft, earliest } from '../records/draft';
import { headingOf, noLines, operationOf, unanswered, type Heading } from '../records/heading';
import { Projection } from '../records/projection';
import { draftReceipts, identitiesOf } from '../records/receipts';
import { draftShipment, type Terms } from '../records/shipments';
import { LastShipped } from '../records/tillReturns';
import type { Absorbed, CountEffects, DeliveryLine, OrderLine } from '../records/types';
import { firstRefusal, onLine, Refusal } from '../refusal';
import { earliestExpiry, leftOutWords, type Take } from '../rules/fefo';
import type { Booking, CountAnswer, Lot, OperationKind, Quantity, RecordDetails, Source } from '../types';

export type BatchRecord = Partial<RecordDetails> & {
  day?: Day;
  /** Leaves out only the refused lines. Otherwise one refused line leaves the whole record out. */
  partial?: boolean;
} & (
    | { kind: 'RECEIVE' | 'OPENING'; lines: readonly DeliveryLine[] }
    /** A negative quantity is a return to the lots that were last shipped of the item. */
    | { kind: 'SHIP'; lines: readonly Pick<OrderLine, 'itemId' | 'qty' | 'memo'>[] }
  );

export interface Batch {
  records: readonly BatchRecord[];
  counted?: CountAnswer;
  /** With IMPORT, the records are booked under one operation, which undoes them all. */
  source: Source;
}

export interface PlannedRecord {
  /** Why nothing of it is booked. */
  refusal: Refusal | null;
  lineRefusals: (Refusal | null)[];
  /** For each line of an order, the lots that it takes from or returns to. */
  takes: { lot: Lot; qty: Quantity }[][];
}

export interface BatchPlan extends CountEffects {
  /** In the order given. */
  records: PlannedRecord[];
  /** Each record's `refusal`. */
  refusals: (Refusal | null)[];
}

type Step = { record: BatchRecord; heading: Heading; index: number };
type Drafts = Partial<Record<OperationKind, Draft>>;

async function readLedger(repository: StockRepository, steps: readonly Step[], today: Day) {
  const receipts = steps.flatMap(({ record }) => (record.kind === 'SHIP' ? [] : record.lines));
  const sales = steps.flatMap(({ record, heading }) =>
    record.kind === 'SHIP' ? record.lines.map((line) => ({ ...line, day: heading.timing.day })) : [],
  );
  // The steps are in the order of their days, so each item keeps the day of its first return.
  const returns = new Map<number, { itemId: number; qty: Quantity; day: Day }>();
  for (const { itemId, qty, day } of sales.filter((line) => line.qty < 0)) {
    const earlier = returns.get(itemId) ?? { itemId, qty: 0, day };
    returns.set(itemId, { ...earlier, qty: earlier.qty - qty });
  }
  const shipped = await repository.records.lastShipped([...returns.values()]);
  const lastShipped = new LastShipped();
  for (const each of shipped) lastShipped.add(each);
  const projection = await Projection.read(repository, {
    takenFrom: sales.map((line) => line.itemId),
    named: receipts.map((line) => line.itemId),
    identities: identitiesOf(receipts),
    lots: shipped,
    since: earliest(
      steps.map(({ heading }) => heading.timing.day),
      today,
    ),
    late: steps.some(({ heading }) => heading.timing.late),
    today,
    withHolds: sales.length > 0,
  });
  const customers = steps.flatMap(({ record, heading }) => (record.kind === 'SHIP' && heading.details.party) || []);
  const parties = await repository.parties.byNames(customers);
  return { projection, lastShipped, minDays: new Map(parties.map((party) => [foldText(party.name), party.minDays])) };
}

/** An order's returns are booked before its sales, so that an exchange can take what has just come back. */
function draftSales(projection: Projection, lastShipped: LastShipped, lines: readonly OrderLine[], terms: Terms) {
  const drafts = { RETURN: new Draft(projection), SHIP: new Draft(projection) };
  const returned = lines.map(
    ({ itemId, qty }, index) => qty < 0 && lastShipped.takeBack(drafts.RETURN, itemId, -qty, index, terms),
  );
  const results = lines.map((line, index): readonly Take[] | Refusal => {
    const back = returned[index];
    if (back) return back;
    const { item, refusal, takes, leftOut } = draftShipment(drafts.SHIP, line, index, terms);
    const cause = item && refusal?.code === 'insufficient' && leftOutWords(leftOut, item);
    return cause ? new Refusal('insufficient', `${refusal.message}. ${cause}`, refusal.details) : (refusal ?? takes);
  });
  return {
    drafts,
    lineRefusals: results.map((result, index) => (result instanceof Refusal ? onLine(index, result) : null)),
    takes: results.map((result) =>
      result instanceof Refusal ? [] : result.map(({ lotId, qty }) => ({ lot: projection.position(lotId).lot, qty })),
    ),
  };
}

function draftGoodsIn(projection: Projection, kind: OperationKind, lines: readonly DeliveryLine[], { timing, source }: Terms) {
  const draft = new Draft(projection);
  const planned = draftReceipts(draft, lines, timing, { source, isOpening: Number(kind === 'OPENING') });
  return { drafts: { [kind]: draft } as Drafts, lineRefusals: planned.map((line) => line.refusal), takes: lines.map(() => []) };
}

/** The plan of a batch, with what `postBatch` would write. */
export async function draftBatch(repository: StockRepository, { records, counted, source }: Batch, today: Day) {
  const steps = records
    .map((record, index) => ({ record, index, heading: headingOf({ ...record, counted, source }, today) }))
    .sort(({ heading: { timing: a } }, { heading: { timing: b } }) => (a.day === b.day ? 0 : a.day < b.day ? -1 : 1));
  const { projection, lastShipped, minDays } = await readLedger(repository, steps, today);
  const planned: PlannedRecord[] = [];
  const postings: (Posting & { index: number })[] = [];
  const absorbed: Absorbed[][] = [];
  let countedOn: Day | null = null;

  for (const { record, heading, index } of steps) {
    const { timing, details } = heading;
    const terms = {
      timing,
      source,
      goodUntil: earliestExpiry(timing.day, details.party ? minDays.get(foldText(details.party)) : null),
    };
    const { drafts, lineRefusals, takes } =
      record.kind === 'SHIP'
        ? draftSales(projection, lastShipped, record.lines, terms)
        : draftGoodsIn(projection, record.kind, record.lines, terms);
    const doubt = projection.doubtfulCount(
      record.lines.map((line) => line.itemId),
      timing,
    );
    countedOn ??= doubt;
    const goesOn = record.partial && lineRefusals.includes(null);
    const refusal = firstRefusal(heading.refusal, noLines(record.lines), !goesOn && lineRefusals.find(Boolean));
    planned[index] = { refusal, lineRefusals, takes };
    if (refusal) lastShipped.giveUp();
    lastShipped.keep();

    for (const [kind, draft] of Object.entries(drafts) as [OperationKind, Draft][]) {
      if (refusal) draft.cutTo(0);
      if (draft.size === 0) continue;
      const ownId = postingAt(postings.length);
      postings.push({ index, draft: { ...operationOf(heading, doubt), kind }, entries: draft.entries(ownId) });
      absorbed.push(draft.absorbed());
      for (const { lot, qty } of kind === 'SHIP' ? draft.own() : []) {
        const lotId = projection.positionFor(lot, timing.day).lot.id;
        lastShipped.add({ orderId: ownId, itemId: lot.itemId, lotId, day: timing.day, taken: -qty, returned: 0 });
      }
    }
  }
  const refusals = planned.map((record) => record.refusal);
  return { postings, plan: { records: planned, refusals, countedOn, absorbed: absorbed.flat() } };
}

export type DraftedBatch = Awaited<ReturnType<typeof draftBatch>>;

/** What booking many records would do, by the rules for one, in the order of their days. A refused record takes nothing. */
export async function planBatch(repository: StockRepository, batch: Batch, today: Day): Promise<BatchPlan> {
  return (await draftBatch(repository, batch, today)).plan;
}

export interface BatchOutcome extends BatchPlan {
  importId: number | null;
  /** Each record's operation; null where it was left out. One with both returns and sales gives that of its sales. */
  operationIds: (number | null)[];
}

/**
 * Books the records that `planBatch` does not refuse, in a number of statements that does not depend on how many there are.
 * `drafted` spares drafting them again, where this transaction has done so and has written nothing since.
 */
export async function postBatch(
  tx: Transaction,
  batch: Batch & Booking & { isSample?: boolean },
  drafted?: DraftedBatch,
): Promise<BatchOutcome> {
  const { key, isSample } = batch;
  const { postings, plan } = drafted ?? (await draftBatch(tx, batch, tx.today));
  const refusal = unanswered(plan.countedOn, batch);
  if (refusal) throw refusal;
  const importId = batch.source === 'IMPORT' ? await post(tx, { kind: 'IMPORT', key, isSample }, []) : undefined;
  const ids = await postAll(
    tx,
    postings.map(({ draft, entries }) => ({ draft: { ...draft, importId, isSample }, entries })),
  );
  const idOf = new Map(postings.map(({ index }, place) => [index, ids[place]]));
  return { ...plan, importId: importId ?? null, operationIds: batch.records.map((_, index) => idOf.get(index) ?? null) };
}
