import type { Ledger, Transaction } from '../ports';
import type { OpenCount } from '../ports/counts';
import { found, Refusal } from '../refusal';

/** Runs a command that needs a count to be open. */
export function inOpenCount<T>(ledger: Ledger, work: (tx: Transaction, count: OpenCount) => Promise<T>): Promise<T> {
  return ledger.transact(async (tx) => work(tx, await openCountOf(tx)));
}

export async function openCountOf(tx: Transaction): Promise<OpenCount> {
  const count = await tx.counts.open();
  if (!count) throw new Refusal('no-count', 'No count is open.');
  return count;
}

/** Starts a count of one item, or with null of all. With `discardOpen`, it takes the place of the one that is open. */
export function startCount(ledger: Ledger, scopeItemId: number | null, { discardOpen = false } = {}): Promise<void> {
  return ledger.transact(async (tx) => {
    if (discardOpen) await tx.counts.discard();
    if (await tx.counts.open()) throw new Refusal('count-open', 'A count is already open. Apply or discard it first.');
    if (scopeItemId !== null) found(await tx.items.byId(scopeItemId), 'item');
    await tx.counts.start({ uuid: tx.newId(), scopeItemId, at: tx.now });
  });
}

/** Makes the open count cover all items, and keeps its entries. */
export function widenCount(ledger: Ledger): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.widen());
}

export function discardCount(ledger: Ledger): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.discard());
}
