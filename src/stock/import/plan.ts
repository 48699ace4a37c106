import { formatDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import { planBatch, type Batch, type BatchPlan } from '../commands/batch';
import type { StockRepository } from '../ports';
import { Refusal } from '../refusal';
import { formatAmount } from '../rules/quantity';
import { recordsOf } from './batch';
import { mendedRow, type ImportChoices } from './choices';
import { placeReceipts, repeatedReceipts, type ReceiptRow } from './goodsIn';
import { continuedDay, heldBack, repeatedSales } from './goodsOut';
import { withRecords } from './listedRecords';
import { bookedOrders } from './orderNumbers';
import { isGood, refused, unused, type GoodRow, type ImportPlan, type PlannedRow, type Repeat, type UnusedRow } from './planned';
import { isUndated, knownItems, planRows } from './planRows';
import { withoutRepeat } from './repeats';
import type { ImportList } from './types';

const hasReceipt = (row: PlannedRow): row is ReceiptRow => isGood(row) && row.receipt !== undefined;

/** The ledger says how much there is. The row has to say how much is wanted, and on which day. */
function refusedByLedger(row: GoodRow, refusal: Refusal, today: Day): UnusedRow {
  if (refusal.code !== 'insufficient' && refusal.code !== 'too-many') return refused(row, refusal);
  const when = row.record && row.record.day < today ? ` on ${formatDay(row.record.day)}` : '';
  const further = row.earlierTotal ? 'a further ' : '';
  const wanted = `The list has ${further}${formatAmount(Math.abs(row.shipped ?? 0), row.item)}${when}.`;
  return refused(row, new Refusal(refusal.code, `${wanted} ${refusal.message.replace(/\.?$/, '.')}`), 'qty');
}

/** Runs the ledger's own rule over the rows' records. An item that the list creates has no past that could refuse a line. */
async function tryRecords(
  tryBatch: (batch: Batch) => Promise<BatchPlan>,
  list: ImportList,
  rows: readonly PlannedRow[],
  choices: ImportChoices,
  today: Day,
) {
  const records = recordsOf(
    list.kind,
    rows.filter(isGood).filter(({ item }) => item.id > 0),
  );
  // Apply waits for the answer about a count, so until then either one serves.
  const request = {
    records: records.map(({ record }) => record),
    counted: choices.counted ?? 'before',
    source: 'IMPORT',
  } as const;
  const { records: planned, countedOn, absorbed } = await tryBatch(request);
  const drops = records.flatMap(({ rows: own }, index) => {
    const { refusal: whole, lineRefusals } = required(planned[index], 'planned record');
    return own.flatMap((row, line) => {
      const refusal = lineRefusals[line] ?? (whole?.details.line === undefined && whole);
      return refusal ? refusedByLedger(row, refusal, today) : [];
    });
  });
  return { drops, countedOn, absorbed };
}

/** What importing a list would do now, row by row. The preview shows this, and Apply works it out again and stores it. */
export async function planImport(
  repository: StockRepository,
  list: ImportList,
  choices: ImportChoices,
  today: Day,
  tryBatch = (batch: Batch) => planBatch(repository, batch, today),
): Promise<ImportPlan> {
  const { kind } = list;
  const mended = list.rows.map((row) => mendedRow(row, choices.mends?.[row.line]));
  const listed = withRecords(kind, mended, choices, today);
  const known = await knownItems(repository, kind, mended, choices);
  const dropped = new Map<number, UnusedRow>();
  let leftOut = new Map<number, Repeat>();
  const planAll = (given = choices) =>
    planRows(kind, listed, known, given, dropped, today).map((row) => withoutRepeat(row, leftOut.get(row.line)));
  let rows = planAll();

  /** A dropped row must not create or change its item, so where one did, the rest are planned again without it. */
  function drop(drops: readonly UnusedRow[]): boolean {
    for (const row of drops) dropped.set(row.line, row);
    const touchedItem = rows.some(
      (row) => dropped.has(row.line) && isGood(row) && (row.creates || Object.keys(row.to).length > 0),
    );
    rows = touchedItem ? planAll() : rows.map((row) => dropped.get(row.line) ?? row);
    return drops.length > 0;
  }

  const undated =
    kind === 'opening' ? (choices.undated ? planAll({ ...choices, undated: undefined }) : rows).filter(isUndated) : [];
  const booked = kind === 'out' ? await bookedOrders(repository, list, rows) : undefined;
  drop(booked?.drops ?? []);
  const isApplied = ({ line }: PlannedRow) => (kind === 'in' || kind === 'out') && choices.applied?.[line];
  const applied = rows.filter(isApplied);
  // The applied rows go first, so that what they booked is not taken for an equal row that has only now been mended.
  const compared = [...applied, ...rows.filter((row) => !isApplied(row))];
  const repeats =
    kind === 'in'
      ? await repeatedReceipts(repository, compared.filter(hasReceipt))
      : await repeatedSales(repository, list, kind === 'out' ? compared.filter(isGood) : [], today);
  const isDayOpen = kind === 'out' && !choices.record?.day && applied.length === 0;
  const likelyDay = isDayOpen ? await continuedDay(repository, list, rows, today) : undefined;
  for (const [line, repeat] of booked?.repeats ?? []) repeats.set(line, repeat);
  for (const { line } of applied) repeats.delete(line);
  drop(applied.filter(isGood).map((row) => unused(row, 'leftOut', 'This row is booked already.')));
  if (choices.repeats !== 'book' && repeats.size > 0) {
    leftOut = repeats;
    const rest = rows.map((row) => withoutRepeat(row, repeats.get(row.line)));
    for (const row of rest) if (!isGood(row) && repeats.has(row.line)) dropped.set(row.line, row);
    rows = planAll();
  }

  const holdOrdersBack = () => kind === 'out' && drop(heldBack(rows));
  holdOrdersBack();
  while (drop(await placeReceipts(repository, rows.filter(hasReceipt), kind === 'opening')));
  const { drops, countedOn, absorbed } = await tryRecords(tryBatch, list, rows, choices, today);
  if (drop(drops)) await placeReceipts(repository, rows.filter(hasReceipt), kind === 'opening');
  holdOrdersBack();

  return {
    rows: repeats.size > 0 ? rows.map((row) => ({ ...row, repeatOf: repeats.get(row.line)?.at })) : rows,
    questions: {
      undated:
        undated.length > 0 ? { rows: undated.length, all: mended.every(({ values }) => values.expiry === undefined) } : undefined,
      likelyDay,
      repeats: repeats.size > 0 ? [...repeats.values()].map(({ at }) => at) : undefined,
      totals: [...repeats.values()].some(({ share = 1 }) => share !== 1) || undefined,
      counted: countedOn ?? undefined,
    },
    absorbed,
    outdated: booked?.outdated ?? [],
  };
}

/** The choices with which the rest of a list is mended, once `rows` have been applied. The owner's answers stay as given. */
export function afterApplying(choices: ImportChoices, rows: readonly PlannedRow[]): ImportChoices {
  const booked = rows.filter((row) => isGood(row) || (row.status === 'leftOut' && row.repeatOf !== undefined));
  return {
    ...choices,
    applied: { ...choices.applied, ...Object.fromEntries(booked.map(({ line }) => [line, true])) },
  };
}

const question = (message: string) => new Refusal('question', message);

/** The first question that Apply cannot do without. Where some lots have dates, a row without one is simply an error. */
export function openQuestion({ questions, rows }: ImportPlan, choices: ImportChoices): Refusal | null {
  if (questions.undated?.all && !choices.undated) {
    return question('This opening stock has no expiry dates. Choose between “No expiry” and items only.');
  }
  if (questions.likelyDay)
    return question('These totals name no day, and may be an earlier day’s again. Say which day they are for.');
  if (questions.repeats && !choices.repeats && rows.some((row) => row.status === 'new' || row.status === 'update')) {
    return question('Some of these rows were booked before. Say whether to leave them out.');
  }
  return questions.counted && !choices.counted
    ? question('Some of these items were counted on the same day. Say whether the count includes these goods.')
    : null;
}
