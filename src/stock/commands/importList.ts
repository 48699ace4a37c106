import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';
import type { OnProgress } from '@/shared/utils/progress';

import { recordsOf } from '../import/batch';
import { namingKey, type ImportChoices } from '../import/choices';
import { saleMarker, withDeduction } from '../import/goodsOut';
import { orderMarks } from '../import/orderNumbers';
import { openQuestion, planImport } from '../import/plan';
import { isGood, type GoodRow, type ImportPlan, type PlannedRow } from '../import/planned';
import { listedDetailsOf } from '../import/takeBack';
import { changesItem, tallyOf } from '../import/tally';
import type { ImportList, ImportSource } from '../import/types';
import type { Ledger, Transaction } from '../ports';
import { Refusal } from '../refusal';
import type { Booking } from '../types';
import { draftBatch, postBatch, type Batch, type DraftedBatch } from './batch';

interface ImportRequest extends Booking {
  list: ImportList;
  source: ImportSource;
  choices?: ImportChoices;
  onProgress?: OnProgress;
}

export interface ImportOutcome extends ImportPlan {
  /** The operation that undoes it all. Null where there was nothing to do. */
  importId: number | null;
}

/** The parts of the work, as a progress bar shows them. */
const PLANNED = 0.4;
const ITEMS_STORED = 0.5;

/** Gives the stored id of each item by its id in the plan, and what an undo needs to know. */
async function storeItems(tx: Transaction, rows: readonly GoodRow[]) {
  const changes = groupedBy(rows.filter(changesItem), (row) => row.item);
  await tx.items.update([...changes.keys()], tx.now);
  const created = rows.filter((row) => row.creates).map((row) => row.item);
  const ids = await tx.items.add(
    created.map((item) => ({ ...item, uuid: tx.newId() })),
    tx.now,
  );
  const newIds = new Map(created.map((item, index) => [item.id, ids[index]]));
  return {
    storedId: (id: number) => (id > 0 ? id : required(newIds.get(id), 'new item')),
    items: [
      ...ids.map((id) => ({ id, before: null, after: null })),
      ...[...changes].map(([item, own]) => ({
        id: item.id,
        before: own.reduceRight((details, row) => ({ ...details, ...row.from }), listedDetailsOf(item)),
        after: listedDetailsOf(item),
      })),
    ],
  };
}

/** A choice for rows that were matched some other way in the end is not worth remembering. */
function choicesUsed(rows: readonly PlannedRow[], { items = {} }: ImportChoices) {
  const used = new Set(rows.filter((row) => row.chosen).map((row) => namingKey(row.values)));
  return Object.entries(items).filter(([key]) => used.has(key));
}

/** What tells a later list that these goods have gone out: a mark for each numbered order, and for each other row. */
function salesBooked(
  list: ImportList,
  planned: readonly PlannedRow[],
  records: readonly { rows: GoodRow[] }[],
  operationIds: readonly (number | null)[],
  today: Day,
) {
  const [markOf, numbered] = [saleMarker(list, today), orderMarks(list, planned)];
  return records.flatMap(({ rows }, index) => {
    const operationId = required(operationIds[index], 'imported order');
    const ofOrder = rows[0]?.record && numbered.get(rows[0].record);
    return (ofOrder ? [ofOrder] : rows.flatMap((row) => withDeduction(markOf(row), row))).map((mark) => ({
      ...mark,
      operationId,
    }));
  });
}

/** A plan tries its records on the ledger. Where it then leaves none out, drafting thousands of lines again would give the same. */
function trialIn(tx: Transaction) {
  let tried: { records: string; drafted: DraftedBatch } | undefined;
  return {
    async run(batch: Batch) {
      tried = { records: JSON.stringify(batch.records), drafted: await draftBatch(tx, batch, tx.today) };
      return tried.drafted.plan;
    },
    draftOf: ({ records }: Batch) => (tried?.records === JSON.stringify(records) ? tried.drafted : undefined),
  };
}

/** Stores a list's valid rows in one transaction. It plans them afresh, since the preview may be out of date. */
export function importList(ledger: Ledger, request: ImportRequest): Promise<ImportOutcome> {
  const { list, source, choices = {}, onProgress } = request;
  return ledger.transact(async (tx) => {
    const uuid = request.key ?? tx.newId();
    if (await tx.imports.hasBatch(uuid)) throw new Refusal('duplicate', 'This import has already been applied.');
    const trial = trialIn(tx);
    const plan = await planImport(tx, list, choices, tx.today, trial.run);
    const question = openQuestion(plan, choices);
    if (question) throw question;
    const tally = tallyOf(plan.rows);
    if (tally.good === 0) return { ...plan, importId: null };

    await onProgress?.(PLANNED);
    const good = plan.rows.filter(isGood);
    const { storedId, items } = await storeItems(tx, good);
    await onProgress?.(ITEMS_STORED);
    const records = recordsOf(list.kind, good, storedId);
    const batch: Batch = { records: records.map(({ record }) => record), counted: choices.counted, source: 'IMPORT' };
    const posted = await postBatch(tx, batch, items.length === 0 ? trial.draftOf(batch) : undefined);
    const refusal = posted.records.flatMap((record) => [record.refusal, ...record.lineRefusals]).find(Boolean);
    if (refusal) throw refusal;

    const sales = list.kind === 'out' ? salesBooked(list, plan.rows, records, posted.operationIds, tx.today) : [];
    const importId = required(posted.importId, 'import');
    await tx.imports.addBatch({
      uuid,
      kind: list.kind,
      source,
      rowsOk: tally.good,
      rowsError: tally.error,
      at: tx.now,
      importId,
      sales,
      items,
      chosenItems: choicesUsed(plan.rows, choices),
    });
    return { ...plan, importId };
  });
}
