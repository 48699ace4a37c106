import type { Ledger } from '../ports';
import { book, post, type Entry } from '../posting';
import { accepted, found, Refusal } from '../refusal';
import { isExpired } from '../rules/expiry';
import type { Take } from '../rules/fefo';
import { checkMemo } from '../rules/itemDetails';
import { checkQuantity } from '../rules/quantity';
import type { Booking, Source, WriteOffReason } from '../types';

export interface WriteOff extends Take, Booking {
  reason: WriteOffReason;
  memo?: string | null;
  source?: Source;
}

export function writeOff(ledger: Ledger, request: WriteOff): Promise<number> {
  return book(ledger, request, async (tx) => {
    const qty = accepted(checkQuantity(request.qty));
    const [lot] = await tx.lots.byIds([request.lotId]);
    const { reason, source = 'MANUAL', key } = request;
    const memo = accepted(checkMemo(request.memo));
    if (reason === 'RECALL') await tx.lots.hold(request.lotId, tx.now);
    return post(tx, { kind: 'WRITE_OFF', key }, [{ lot: found(lot, 'lot'), type: 'ADJUST', qty: -qty, reason, source, memo }]);
  });
}

/** Empties the expired lots that the user reviewed, provided that each still stands as it was shown. */
export function writeOffExpired(ledger: Ledger, request: Booking & { reviewed: readonly Take[] }): Promise<number> {
  return book(ledger, request, async (tx) => {
    const shown = new Map(request.reviewed.map((take) => [take.lotId, take.qty]));
    const lots = await tx.lots.byIds([...shown.keys()]);
    const unchanged = lots.filter((lot) => lot.qty > 0 && lot.qty === shown.get(lot.id) && isExpired(lot.expiry, tx.today));
    if (shown.size === 0 || unchanged.length !== shown.size) {
      throw new Refusal('stale', 'The expired stock has changed since this list was shown. Check it again.');
    }
    const entries = lots.map((lot): Entry => ({ lot, type: 'ADJUST', qty: -lot.qty, reason: 'EXPIRED', source: 'MANUAL' }));
    return post(tx, { kind: 'WRITE_OFF', key: request.key }, entries);
  });
}
