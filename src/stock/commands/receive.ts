import type { Ledger, Transaction } from '../ports';
import { book, post, type OperationDraft } from '../posting';
import { accepted, found } from '../refusal';
import { checkMemo } from '../rules/itemDetails';
import { checkIdentity, identityKey } from '../rules/lotIdentity';
import { checkQuantity, checkUnitCost } from '../rules/quantity';
import type { Booking, ItemLotIdentity, Source } from '../types';

export interface Receipt extends ItemLotIdentity {
  qty: number;
  unitCost?: number | null;
  memo?: string | null;
}

/** Books receipts as one operation. Each adds to the lot that has its identity, or else starts one. */
export async function postReceipts(
  tx: Transaction,
  draft: OperationDraft,
  source: Source,
  receipts: readonly Receipt[],
): Promise<number> {
  const checked = receipts.map(({ itemId, qty, unitCost = null, memo, lotNo, expiry }) => ({
    qty: accepted(checkQuantity(qty)),
    lot: { itemId, ...accepted(checkIdentity({ lotNo, expiry })) },
    unitCost: unitCost === null ? null : accepted(checkUnitCost(unitCost)),
    memo: accepted(checkMemo(memo)),
  }));
  const stored = await tx.lots.byIdentities(checked.map((receipt) => receipt.lot));
  const lots = new Map(stored.map((lot) => [identityKey(lot), lot]));
  return post(
    tx,
    draft,
    checked.map(({ lot, qty, unitCost, memo }) => ({
      lot: lots.get(identityKey(lot)) ?? lot,
      type: 'RECEIVE',
      qty,
      source,
      unitCost,
      memo,
    })),
  );
}

export function receive(ledger: Ledger, request: Receipt & Booking & { source?: Source }): Promise<number> {
  return book(ledger, request, async (tx) => {
    found(await tx.items.byId(request.itemId), 'item');
    return postReceipts(tx, { kind: 'RECEIVE', key: request.key }, request.source ?? 'MANUAL', [request]);
  });
}
