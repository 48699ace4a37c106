import type { Ledger, Transaction } from '../ports';
import { book, post } from '../posting';
import { accepted } from '../refusal';
import { checkShipment, splitShipment, type Take } from '../rules/fefo';
import { checkMemo } from '../rules/itemDetails';
import { checkQuantity } from '../rules/quantity';
import type { Booking, Source } from '../types';

export interface Shipment extends Booking {
  itemId: number;
  qty: number;
  includeExpired?: boolean;
  /** The lots that were really taken. Without it, the FEFO proposal is shipped. */
  takes?: readonly Take[];
  memo?: string | null;
  source?: Source;
}

export async function postShipment(tx: Transaction, shipment: Shipment, isSample = false): Promise<number> {
  const { itemId, includeExpired = false, source = 'MANUAL' } = shipment;
  const qty = accepted(checkQuantity(shipment.qty));
  const chosen = shipment.takes?.map((take) => take.lotId) ?? [];
  const lots = await tx.lots.enoughFor(itemId, qty, includeExpired ? null : tx.today, chosen);
  const shelf = { lots, today: tx.today, includeExpired };
  const rows = accepted(checkShipment(shelf, qty, shipment.takes ?? splitShipment(shelf, qty)));
  const memo = accepted(checkMemo(shipment.memo));
  return post(
    tx,
    { kind: 'SHIP', key: shipment.key, isSample },
    rows.map((row) => ({ ...row, type: 'SHIP', qty: -row.qty, source, memo })),
  );
}

export function ship(ledger: Ledger, shipment: Shipment): Promise<number> {
  return book(ledger, shipment, (tx) => postShipment(tx, shipment));
}
