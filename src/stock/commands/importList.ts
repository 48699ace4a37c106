import { required } from '@/shared/utils/errors';

import type { DraftItem } from '../import/catalogue';
import { isGood, planImport, receiptsOf, type GoodRow, type PlannedRow } from '../import/plan';
import type { OnProgress } from '@/shared/utils/progress';
import { tallyOf } from '../import/tally';
import type { ImportList, ImportSource } from '../import/types';
import type { Ledger, Transaction } from '../ports';
import { Refusal } from '../refusal';
import type { Booking } from '../types';
import { postReceipts } from './receive';

interface ImportRequest extends Booking {
  list: ImportList;
  source: ImportSource;
  keepDetails?: boolean;
  /** What to do with rows that repeat an earlier import. Without an answer, a list that has some is refused. */
  repeats?: 'leaveOut' | 'book';
  onProgress?: OnProgress;
}

export interface ImportOutcome {
  rows: PlannedRow[];
  /** Null where no stock was booked. */
  operationId: number | null;
}

/** The parts of the work, as a progress bar shows them. */
const PLANNED = 0.3;
const ITEMS_STORED = 0.5;

/** Gives the stored id of each new item, by its id in the plan. */
async function storeItems(tx: Transaction, rows: readonly GoodRow[]): Promise<Map<number, number | undefined>> {
  const changed = new Set<DraftItem>(
    rows.filter(({ item, changes }) => item.id > 0 && changes.length > 0).map((row) => row.item),
  );
  await tx.items.update([...changed], tx.now);
  const created = rows.filter((row) => row.creates).map((row) => row.item);
  const ids = await tx.items.add(
    created.map((item) => ({ ...item, uuid: tx.newId() })),
    tx.now,
  );
  return new Map(created.map((item, index) => [item.id, ids[index]]));
}

/** Stores a list's valid rows in one transaction. It plans them afresh, since the preview may be out of date. */
export function importList(ledger: Ledger, request: ImportRequest): Promise<ImportOutcome> {
  const { list, source, keepDetails, repeats, onProgress } = request;
  return ledger.transact(async (tx) => {
    const uuid = request.key ?? tx.newId();
    if (await tx.imports.hasBatch(uuid)) throw new Refusal('duplicate', 'This import has already been applied.');
    const rows = await planImport(tx, list, {
      keepDetails,
      leaveOutRepeats: repeats === 'leaveOut',
      onProgress: onProgress && ((share) => onProgress(share * PLANNED)),
    });
    const tally = tallyOf(rows);
    if (tally.repeats > 0 && !repeats)
      throw new Refusal('unconfirmed', 'Some of these rows were imported before. Look at the list again.');
    if (tally.good === 0) throw new Refusal('invalid-input', 'No row is left to import. Nothing was changed.');

    await onProgress?.(PLANNED);
    const newIds = await storeItems(tx, rows.filter(isGood));
    await onProgress?.(ITEMS_STORED);
    const receipts = receiptsOf(rows).map((receipt) =>
      receipt.itemId > 0 ? receipt : { ...receipt, itemId: required(newIds.get(receipt.itemId), 'new item') },
    );
    const operationId = receipts.length > 0 ? await postReceipts(tx, { kind: 'IMPORT' }, 'IMPORT', receipts) : null;
    await tx.imports.addBatch({
      uuid,
      kind: list.kind,
      source,
      rowsOk: tally.good,
      rowsError: tally.error,
      at: tx.now,
      operationId,
    });
    return { rows, operationId };
  });
}
