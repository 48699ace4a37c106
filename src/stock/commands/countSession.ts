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

async function refuseSecondCount(tx: Transaction): Promise<void> {
  if (await tx.counts.open()) throw new Refusal('count-open', 'A count is already open. Apply or discard it first.');
}

/** Starts a count of one item, or with null of all. With `discardOpen`, it takes the place of the one that is open. */
export function startCount(ledger: Ledger, scopeItemId: number | null, { discardOpen = false } = {}): Promise<void> {
  return ledger.transact(async (tx) => {
    if (discardOpen) await tx.counts.discard();
    await refuseSecondCount(tx);
    if (scopeItemId !== null) found(await tx.items.byId(scopeItemId), 'item');
    await tx.counts.start({ uuid: tx.newId(), scopeItemId, at: tx.now });
  });
}

/** After a count was undone, opens it again with its figures, so that one typo among hundreds takes one edit. */
export function reopenCount(ledger: Ledger, operationId: number): Promise<void> {
  return ledger.transact(async (tx) => {
    await refuseSecondCount(tx);
    // Only with nothing else booked since Apply are the figures and their baselines known to hold still.
    const { undoneBy } = found(await tx.journal.operationById(operationId), 'entry');
    await tx.counts.startFrom(operationId, { uuid: tx.newId(), at: tx.now });
    if (undoneBy !== operationId + 1 || undoneBy !== (await openCountOf(tx)).newestOperation) {
      throw new Refusal('stale', 'Stock has moved since this count, so its figures may no longer hold. Start a new count.');
    }
  });
}

/** Makes the open count cover all items, and keeps its entries. */
export function widenCount(ledger: Ledger): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.widen());
}

export function discardCount(ledger: Ledger): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.discard());
}
