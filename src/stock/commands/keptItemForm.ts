import type { Ledger } from '../ports';

export function keepItemForm(ledger: Ledger, typed: string): Promise<void> {
  return ledger.transact((tx) => tx.drafts.keepItemForm(typed), { quiet: true });
}

/** Gives the kept form, and forgets it. */
export function takeItemForm(ledger: Ledger): Promise<string | null> {
  return ledger.transact((tx) => tx.drafts.takeItemForm(), { quiet: true });
}
