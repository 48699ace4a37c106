import type { Receipt } from '../commands/receive';
import type { StockRepository } from '../ports';
import { stockInRefusal } from '../posting';
import { Refusal } from '../refusal';
import { identityKey, lotName } from '../rules/lotIdentity';
import { checkQuantity } from '../rules/quantity';
import { catalogueOf, itemsMeantBy, type Catalogue, type DraftItem, type ItemStep } from './catalogue';
import { findRepeats } from './repeats';
import { mapInSteps, type OnProgress } from '@/shared/utils/progress';
import type { ImportList, ImportRow, RowPlace, RowValues } from './types';

export interface PlannedReceipt extends Receipt {
  /** What the lot holds before this row; null where the row starts it. */
  before: number | null;
  /** When an earlier import booked the same. */
  repeatOf?: string;
}

export interface GoodRow extends RowPlace, ItemStep {
  /** `new` creates an item or a lot. */
  status: 'new' | 'update';
  values: RowValues;
  receipt?: PlannedReceipt;
}

interface UnusedRow extends RowPlace {
  status: 'error' | 'leftOut';
  reason: string;
}

export type PlannedRow = GoodRow | UnusedRow;

interface PlanOptions {
  /** Leaves the details of stored items as they are, whatever the rows say. */
  keepDetails?: boolean;
  leaveOutRepeats?: boolean;
  onProgress?: OnProgress;
}

export const isGood = (row: PlannedRow): row is GoodRow => 'item' in row;

export const receiptsOf = (rows: readonly PlannedRow[]): PlannedReceipt[] =>
  rows.flatMap((row) => (isGood(row) && row.receipt) || []);

const unused = ({ line, label }: RowPlace, status: UnusedRow['status'], reason: string): UnusedRow => ({
  line,
  label,
  status,
  reason,
});

function receiptFor(
  item: DraftItem,
  { lotNo = '', expiry, qty, unitCost, memo }: RowValues,
): PlannedReceipt | undefined | Refusal {
  if (!qty) return undefined;
  if (expiry === undefined && item.lotTracking)
    return new Refusal('invalid-date', 'The expiry is missing. Give a date, or write “none”.');
  const receipt = { itemId: item.id, lotNo, expiry: expiry ?? null, qty, unitCost, memo, before: null };
  return stockInRefusal({ name: item.name, lotTracking: item.lotTracking, archived: false }, receipt) ?? receipt;
}

function planRow(row: ImportRow, catalogue: Catalogue, closedItems: ReadonlySet<number>): PlannedRow {
  if (row.faults) return unused(row, 'error', row.faults.map((fault) => fault.message).join(' '));
  const step = catalogue.stepFor(row.values);
  if (step instanceof Refusal) return unused(row, 'error', step.message);
  if (closedItems.has(step.item.id)) return unused(row, 'leftOut', 'This item has history, so opening stock is not added to it.');
  const receipt = receiptFor(step.item, row.values);
  if (receipt instanceof Refusal) return unused(row, 'error', receipt.message);
  catalogue.take(step, row.values, row.line);
  return { status: step.creates ? 'new' : 'update', receipt, ...row, ...step };
}

/** Notes what each receipt merges into and what it repeats. Gives the rows that turn out not to be booked. */
async function placeReceipts(
  repository: StockRepository,
  rows: readonly GoodRow[],
  leaveOutRepeats?: boolean,
): Promise<UnusedRow[]> {
  const receipts = receiptsOf(rows);
  const ofStoredItems = [...new Map(receipts.filter(({ itemId }) => itemId > 0).map((lot) => [identityKey(lot), lot])).values()];
  const balances = new Map((await repository.lots.byIdentities(ofStoredItems)).map((lot) => [identityKey(lot), lot.qty]));
  const repeats = findRepeats(receipts, await repository.imports.receiptsInto(ofStoredItems));
  return rows.flatMap((row) => {
    const { receipt } = row;
    if (!receipt) return [];
    receipt.repeatOf = repeats.get(receipt);
    if (receipt.repeatOf && leaveOutRepeats) return [unused(row, 'leftOut', 'An earlier import booked this row.')];
    const key = identityKey(receipt);
    receipt.before = balances.get(key) ?? null;
    const after = checkQuantity((receipt.before ?? 0) + receipt.qty);
    if (after instanceof Refusal) return [unused(row, 'error', `Too much for ${lotName(receipt)}. ${after.message}`)];
    balances.set(key, after);
    if (receipt.before === null) row.status = 'new';
    return [];
  });
}

/** What importing a list would do now, row by row. The preview shows this, and Apply works it out again and stores it. */
export async function planImport(
  repository: StockRepository,
  list: ImportList,
  options: PlanOptions = {},
): Promise<PlannedRow[]> {
  const stored = await itemsMeantBy(
    repository,
    list.rows.map((row) => row.values),
  );
  const closedItems = new Set(list.kind === 'opening' ? await repository.imports.withHistory(stored.map((item) => item.id)) : []);
  const dropped = new Map<number, UnusedRow>();
  // A dropped row must not change its item either, so the rest are planned again without it.
  for (;;) {
    const catalogue = catalogueOf(stored, options.keepDetails ?? false);
    const plan = (row: ImportRow) => dropped.get(row.line) ?? planRow(row, catalogue, closedItems);
    const rows = await mapInSteps(list.rows, plan, options.onProgress);
    const drops = await placeReceipts(repository, rows.filter(isGood), options.leaveOutRepeats && dropped.size === 0);
    if (drops.length === 0) return rows;
    for (const row of drops) dropped.set(row.line, row);
  }
}
