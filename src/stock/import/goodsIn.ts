import { groupedBy } from '@/shared/utils/groups';
import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { EarlierReceipt } from '../ports/imports';
import { Refusal } from '../refusal';
import { identityKey, lotName } from '../rules/lotIdentity';
import { checkQuantity, formatAmount } from '../rules/quantity';
import type { ItemLotIdentity } from '../types';
import { refused, unused, type GoodRow, type PlannedReceipt, type Repeat, type UnusedRow } from './planned';
import { findRepeats } from './repeats';

export type ReceiptRow = GoodRow & { receipt: PlannedReceipt };

const receiptKey = (receipt: Omit<PlannedReceipt, 'before'>) => `${receipt.qty} ${identityKey(receipt)}`;

const storedIdentities = (rows: readonly ReceiptRow[]) =>
  [...new Map(rows.map(({ receipt }) => [identityKey(receipt), receipt])).values()].filter(({ itemId }) => itemId > 0);

/** The rows whose lot is on a booked delivery with their number. Equal quantities are paired first. */
function onSameNote(rows: readonly ReceiptRow[], earlier: readonly EarlierReceipt[]): Map<ReceiptRow, Repeat> {
  const noteKey = (reference: string | null | undefined, lot: ItemLotIdentity) =>
    `${foldText(reference ?? '')}\n${identityKey(lot)}`;
  const open = groupedBy(
    earlier.filter(({ reference }) => reference !== null),
    (receipt) => noteKey(receipt.reference, receipt),
  );
  const repeats = new Map<ReceiptRow, Repeat>();
  if (open.size === 0) return repeats;
  for (const mustEqual of [true, false]) {
    for (const row of rows.filter((each) => !repeats.has(each))) {
      const booked = open.get(noteKey(row.record?.reference, row.receipt)) ?? [];
      const place = booked.findIndex(({ qty }) => !mustEqual || qty === row.receipt.qty);
      const [receipt] = place < 0 ? [] : booked.splice(place, 1);
      if (!receipt) continue;
      const other = `${receipt.reference} was booked with ${formatAmount(receipt.qty, row.item)} of this lot. To change that, amend it in Activity.`;
      repeats.set(row, { at: receipt.at, reason: mustEqual ? undefined : other });
    }
  }
  return repeats;
}

/** The rows that repeat an earlier import, or a delivery with their number, by line. The same goods under another number do not. */
export async function repeatedReceipts({ imports }: StockRepository, rows: readonly ReceiptRow[]): Promise<Map<number, Repeat>> {
  const numbers = new Set(rows.map(({ record }) => foldText(record?.reference ?? '')));
  const earlier = await imports.receiptsInto(storedIdentities(rows));
  const imported = earlier
    .filter(({ importId }) => importId !== null)
    .filter(({ reference }) => reference === null || numbers.has('') || numbers.has(foldText(reference)))
    .map((receipt) => ({ ...receipt, importId: Number(receipt.importId), key: receiptKey(receipt) }));
  const repeats = [...findRepeats(rows, (row) => receiptKey(row.receipt), imported), ...onSameNote(rows, earlier)];
  return new Map(repeats.map(([row, repeat]) => [row.line, repeat]));
}

/** Notes on each receipt what it merges into. Gives the rows that turn out not to be booked. */
export async function placeReceipts(
  { lots }: StockRepository,
  rows: readonly ReceiptRow[],
  opening: boolean,
): Promise<UnusedRow[]> {
  const identities = storedIdentities(rows);
  const stored = new Map((await lots.byIdentities(identities)).map((lot) => [identityKey(lot), lot.qty]));
  const held = new Set((await lots.heldNumbers(identities)).map(identityKey));
  const balances = new Map(stored);
  return rows.flatMap((row) => {
    const { receipt } = row;
    const key = identityKey(receipt);
    if (opening && stored.get(key)) return unused(row, 'leftOut', 'This lot has its opening stock already.');
    receipt.held = held.has(key);
    receipt.before = balances.get(key) ?? null;
    const after = checkQuantity((receipt.before ?? 0) + receipt.qty, 1, row.item);
    if (after instanceof Refusal)
      return refused(row, new Refusal(after.code, `Too much for ${lotName(receipt)}. ${after.message}`), 'qty');
    balances.set(key, after);
    if (receipt.before === null) row.status = 'new';
    return [];
  });
}
