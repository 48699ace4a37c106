import type { Ledger, WriteOptions } from '../ports';
import type { DraftChange } from '../ports/drafts';

/** Stores an unfinished delivery or order. It moves no stock, and holds none back. */
export function storeDraft(ledger: Ledger, change: DraftChange, options?: WriteOptions): Promise<void> {
  return ledger.transact((tx) => tx.drafts.put(change), options);
}

export function discardDraft(ledger: Ledger, key: string): Promise<void> {
  return ledger.transact((tx) => tx.drafts.remove(key));
}
