import type { Day } from '@/shared/utils/day';
import { formatNumber, sumOf } from '@/shared/utils/numbers';

import { Refusal } from '../refusal';
import type { Lot, LotIdentity } from '../types';
import { isExpired } from './expiry';
import { lotName } from './lotIdentity';
import { checkQuantity } from './quantity';

/**
 * An item's lots that hold stock, in FEFO order: by expiry with no expiry last, then by first receipt. To check one shipment, those
 * that FEFO would propose and those that were taken are enough.
 */
export interface Shelf {
  lots: readonly Lot[];
  today: Day;
  includeExpired: boolean;
}

export interface Take {
  lotId: number;
  qty: number;
}

export interface ShippedRow {
  lot: Lot;
  qty: number;
  proposedLotId: number | null;
}

/** How the user has steered the split away from plain FEFO. */
export interface Steering {
  /** Rows that the user set. They stay as set. */
  fixed?: readonly Take[];
  /** Filled before any other lot, even when it has expired: the check then asks for "include expired". */
  firstLotId?: number;
  /** No lot but the first may be used. */
  locked?: boolean;
}

export function mayShip({ today, includeExpired }: Shelf, lot: Lot): boolean {
  return includeExpired || !isExpired(lot.expiry, today);
}

export function availableOn(shelf: Shelf): number {
  return sumOf(shelf.lots, (lot) => (mayShip(shelf, lot) ? lot.qty : 0));
}

/** The rows that the user set, with the rest of `qty` filled greedily. It comes up short where the shelf does. */
export function splitShipment(shelf: Shelf, qty: number, { fixed = [], firstLotId, locked }: Steering = {}): Take[] {
  const fixedQty = new Map(fixed.map((take) => [take.lotId, take.qty]));
  const first = shelf.lots.filter((lot) => lot.id === firstLotId);
  const others = locked ? [] : shelf.lots.filter((lot) => lot.id !== firstLotId && (fixedQty.has(lot.id) || mayShip(shelf, lot)));
  const order = [...first, ...others];
  let rest = qty - sumOf(order, (lot) => fixedQty.get(lot.id) ?? 0);
  return order.flatMap((lot) => {
    const set = fixedQty.get(lot.id);
    if (set !== undefined) return { lotId: lot.id, qty: set };
    if (rest <= 0) return [];
    const taken = Math.min(rest, lot.qty);
    rest -= taken;
    return { lotId: lot.id, qty: taken };
  });
}

export function onlyAvailable(available: number, inLot?: LotIdentity): Refusal {
  const where = inLot ? ` in ${lotName(inLot)}` : '';
  return new Refusal('insufficient', `Only ${formatNumber(available)} available${where}`, { available });
}

/** The movements that shipping `takes` would write, or why it cannot be done. */
export function checkShipment(shelf: Shelf, qty: number, takes: readonly Take[]): ShippedRow[] | Refusal {
  const invalid = [checkQuantity(qty), ...takes.map((take) => checkQuantity(take.qty, 0))].find(
    (result) => result instanceof Refusal,
  );
  if (invalid) return invalid;

  const lotsById = new Map(shelf.lots.map((lot) => [lot.id, lot]));
  const taken = new Map<Lot, number>();
  for (const take of takes.filter((row) => row.qty > 0)) {
    const lot = lotsById.get(take.lotId);
    if (!lot) return new Refusal('insufficient', 'A chosen lot has no stock left.', { available: 0 });
    if (!mayShip(shelf, lot))
      return new Refusal('expired', `Turn on "Include expired" to ship ${lotName(lot)}, or write it off.`);
    taken.set(lot, (taken.get(lot) ?? 0) + take.qty);
  }

  const available = availableOn(shelf);
  if (qty > available) return onlyAvailable(available);
  for (const [lot, amount] of taken) if (amount > lot.qty) return onlyAvailable(lot.qty, lot);
  const total = sumOf(takes, (take) => take.qty);
  if (total !== qty) return new Refusal('total-differs', `The lots add up to ${formatNumber(total)}, not ${formatNumber(qty)}.`);

  const proposal = new Map(splitShipment(shelf, qty).map((take) => [take.lotId, take.qty]));
  const passedOver = shelf.lots.find((lot) => (taken.get(lot) ?? 0) < (proposal.get(lot.id) ?? 0));
  return [...taken].map(([lot, amount]) => ({
    lot,
    qty: amount,
    proposedLotId: passedOver && amount > (proposal.get(lot.id) ?? 0) ? passedOver.id : null,
  }));
}
