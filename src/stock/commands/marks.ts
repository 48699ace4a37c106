import type { Ledger } from '../ports';
import type { OrderQuantity } from '../ports/marks';
import { accepted, found } from '../refusal';
import { checkQuantity } from '../rules/quantity';

/** Notes that a lot has, or no longer has, its "Reduced" sticker. */
export function markReduced(ledger: Ledger, lotId: number, reduced: boolean): Promise<void> {
  return ledger.transact(async (tx) => {
    found((await tx.lots.byIds([lotId]))[0], 'lot');
    await tx.marks.setReduced(lotId, reduced);
  });
}

/** Keeps what is being ordered, so that its delivery starts from that and not from a later day's suggestion. */
export function setOrderQuantities(ledger: Ledger, quantities: readonly OrderQuantity[]): Promise<void> {
  return ledger.transact(async (tx) => {
    for (const { qty } of quantities) accepted(checkQuantity(qty ?? 0, 0));
    await tx.marks.setOrderQuantities(quantities, tx.today);
  });
}
