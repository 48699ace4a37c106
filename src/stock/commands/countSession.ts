import type { Ledger, StockRepository, Transaction } from '../ports';
import type { CountOptions, OpenCount, Overtaking } from '../ports/counts';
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

const anotherIsOpen = () => new Refusal('count-open', 'A count is already open. Apply or discard it first.');

/** Starts a count of one item, or with null of all. With `discardOpen`, it takes the place of the one that is open. */
export function startCount(ledger: Ledger, scopeItemId: number | null, { discardOpen = false } = {}): Promise<void> {
  return ledger.transact(async (tx) => {
    if (discardOpen) await tx.counts.discard();
    if (await tx.counts.open()) throw anotherIsOpen();
    if (scopeItemId !== null) found(await tx.items.byId(scopeItemId), 'item');
    await tx.counts.start({ uuid: tx.newId(), scopeItemId, at: tx.now });
  });
}

const OVERTAKEN: Record<Overtaking, string> = {
  counted: 'Some of its lots have been counted again since.',
  merged: 'Some of its lots have been merged or separated since.',
};

/** Why a count cannot be reopened once it is undone, or null where it can. */
export async function reopenRefusal({ counts }: Pick<StockRepository, 'counts'>, operationId: number): Promise<Refusal | null> {
  const overtaking = await counts.overtaking(operationId);
  if (overtaking) return new Refusal('stale', OVERTAKEN[overtaking]);
  return (await counts.open()) && anotherIsOpen();
}

/**
 * Opens an undone count again with its figures, so that one typo among hundreds takes one edit. Each figure keeps its moment,
 * so whatever has moved since is asked about as in any count.
 */
export function reopenCount(ledger: Ledger, operationId: number): Promise<void> {
  return ledger.transact(async (tx) => {
    const { undoneBy } = found(await tx.journal.operationById(operationId), 'entry');
    if (undoneBy === null) throw new Refusal('stale', 'This count is still applied. Undo it first.');
    const refusal = await reopenRefusal(tx, operationId);
    if (refusal) throw refusal;
    await tx.counts.startFrom(operationId, tx.newId());
  });
}

/** Changes what the open count covers, where it is counting, or whether it is blind. Its entries all stay. */
export function changeCount(ledger: Ledger, changes: Partial<CountOptions>): Promise<void> {
  return inOpenCount(ledger, (tx, count) => tx.counts.setOptions({ ...count, ...changes }));
}

/** Makes the open count cover all items. */
export function widenCount(ledger: Ledger): Promise<void> {
  return changeCount(ledger, { scopeItemId: null, scopeCategory: null });
}

export function discardCount(ledger: Ledger): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.discard());
}
