import type { Ledger } from '../ports';
import { found } from '../refusal';

/** Keeps every lot of the item with this lot's number from being shipped, now and later. A lot without a number is held alone. */
export function hold(ledger: Ledger, lotId: number): Promise<void> {
  return ledger.transact(async (tx) => {
    // The stock of a merged lot is in the lot that took it over.
    const lots = await tx.lots.around([], [lotId]);
    found(lots[0], 'lot');
    for (const lot of lots) await tx.lots.hold(lot.id, tx.now);
  });
}

export function release(ledger: Ledger, lotId: number): Promise<void> {
  return ledger.transact((tx) => tx.lots.release(lotId, tx.now));
}
