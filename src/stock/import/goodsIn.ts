import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import { Refusal } from '../refusal';
import { identityKey, lotName } from '../rules/lotIdentity';
import { checkQuantity } from '../rules/quantity';
import { refused, unused, type GoodRow, type PlannedReceipt, type UnusedRow } from './planned';
import { findRepeats } from './repeats';

export type ReceiptRow = GoodRow & { receipt: PlannedReceipt };

const receiptKey = (receipt: Omit<PlannedReceipt, 'before'>) => `${receipt.qty} ${identityKey(receipt)}`;

const storedIdentities = (rows: readonly ReceiptRow[]) =>
  [...new Map(rows.map(({ receipt }) => [identityKey(receipt), receipt])).values()].filter(({ itemId }) => itemId > 0);

/** When an earlier import booked each of the rows that repeat one, by line. The same goods under another number are no repeat. */
export async function repeatedReceipts({ imports }: StockRepository, rows: readonly ReceiptRow[]): Promise<Map<number, string>> {
  const numbers = new Set(rows.map(({ record }) => foldText(record?.reference ?? '')));
  const earlier = (await imports.receiptsInto(storedIdentities(rows)))
    .filter(({ reference }) => reference === null || numbers.has('') || numbers.has(foldText(reference)))
    .map((receipt) => ({ ...receipt, key: receiptKey(receipt) }));
  return new Map([...findRepeats(rows, (row) => receiptKey(row.receipt), earlier)].map(([row, at]) => [row.line, at]));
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
