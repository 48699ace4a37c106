import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { sumOf } from '@/shared/utils/numbers';
import { Refusal, valueOrFault } from '@/stock/refusal';
import { isExpired } from '@/stock/rules/expiry';
import { availableOn, checkShipment, mayShip, onlyAvailable, splitShipment, type Take } from '@/stock/rules/fefo';
import { readQuantity, WHOLE } from '@/stock/rules/quantity';
import type { Lot } from '@/stock/types';
import type { SplitDraft } from '@/store/shipSplit';

export interface SplitRow {
  lot: Lot;
  qty: number;
  /** What the row's input shows. */
  text: string;
  setByUser: boolean;
  error: string | null;
}

export interface SplitView {
  qty: number | null;
  qtyError: string | null;
  rows: SplitRow[];
  available: number;
  expiredQty: number;
  /** Why Confirm is blocked, once there is a quantity. */
  refusal: Refusal | null;
  /** What Confirm ships; null while it is blocked. */
  takes: Take[] | null;
}

/** Everything that the Ship screen shows of a draft, worked out by the rules that the command runs. */
export function viewSplit(lots: readonly Lot[], today: Day, draft: SplitDraft): SplitView {
  const shelf = { lots, today, includeExpired: draft.includeExpired };
  const lotsById = new Map(lots.map((lot) => [lot.id, lot]));
  const [qty, qtyError] = valueOrFault(readQuantity(draft.qty, WHOLE));
  const typed = new Map(Object.entries(draft.setRows).map(([lotId, text]) => [Number(lotId), readQuantity(text, WHOLE, 0) ?? 0]));
  const fixed = [...typed].map(([lotId, reading]) => ({ lotId, qty: reading instanceof Refusal ? 0 : reading }));

  const takes = splitShipment(shelf, qty ?? 0, { fixed, firstLotId: draft.firstLotId, locked: draft.locked });
  // Before there is a quantity, the lot that would go first is still worth showing: it is the one to fetch.
  const next = lotsById.get(draft.firstLotId ?? 0) ?? (draft.locked ? undefined : lots.find((lot) => mayShip(shelf, lot)));
  const shown = takes.length === 0 && next ? [{ lotId: next.id, qty: 0 }] : takes;
  const rows = shown.map(({ lotId, qty: taken }): SplitRow => {
    const lot = required(lotsById.get(lotId), 'lot');
    const reading = typed.get(lotId);
    const fault = reading instanceof Refusal ? reading : taken > lot.qty ? onlyAvailable(lot.qty, lot) : null;
    return {
      lot,
      qty: taken,
      text: draft.setRows[lotId] ?? String(taken || ''),
      setByUser: reading !== undefined,
      error: fault?.message ?? null,
    };
  });

  function verdict(total: number): Refusal | null {
    const unreadable = rows.map((row) => typed.get(row.lot.id)).find((reading) => reading instanceof Refusal);
    const result = unreadable ?? checkShipment(shelf, total, takes);
    if (!(result instanceof Refusal)) return null;
    const lockedOut = draft.locked && result.code !== 'expired' && total > (next?.qty ?? 0);
    return lockedOut ? onlyAvailable(next?.qty ?? 0, next) : result;
  }

  const refusal = qty === null ? null : verdict(qty);
  return {
    qty,
    qtyError,
    rows,
    available: availableOn(draft.locked ? { ...shelf, lots: next ? [next] : [] } : shelf),
    expiredQty: sumOf(lots, (lot) => (isExpired(lot.expiry, today) ? lot.qty : 0)),
    refusal,
    takes: qty === null || refusal ? null : takes,
  };
}
