import { addToDay, type Day } from '@/shared/utils/day';
import { sumOf } from '@/shared/utils/numbers';

import { firstRefusal, Refusal } from '../refusal';
import type { Lot, LotIdentity, Measure, Quantity } from '../types';
import { isExpired } from './expiry';
import { lotName } from './lotIdentity';
import { checkQuantity, formatAmount, formatQuantity, WHOLE, type Scale } from './quantity';

/** What an order that is being amended has from a lot, and how much of that has come back. */
export interface Kept {
  qty: Quantity;
  returned: Quantity;
}

/** An item's lots in FEFO order, each with what it can give as its `qty`, and the terms of the order that takes from them. */
export interface Shelf {
  lots: readonly Lot[];
  /** The order's day. */
  today: Day;
  includeExpired: boolean;
  /** The earliest expiry that the customer takes. See `earliestExpiry`. */
  goodUntil?: Day | null;
  includeShort?: boolean;
  /** By lot id. These quantities are part of the lots' `qty`, and stay with the order whatever has become of the lot. */
  kept?: ReadonlyMap<number, Kept>;
  scale?: Scale;
}

export interface Take {
  lotId: number;
  qty: Quantity;
}

export interface ShippedRow {
  lot: Lot;
  qty: Quantity;
  proposedLotId: number | null;
}

/** How the user has steered the split away from plain FEFO. */
export interface Steering {
  /** Rows that the user set. They stay as set. */
  fixed?: readonly Take[];
  /**
   * Filled before any other lot, in this order, and each with at least its `qty`. That holds even for a lot that may not be
   * shipped, or has too little: the check then says why.
   */
  picks?: readonly Take[];
  /** So much goes by FEFO, whatever the picks could still give. */
  unpicked?: Quantity;
  /** No lot but the picks may be used. */
  locked?: boolean;
}

/** What keeps a lot from being shipped. */
export type Bar = 'held' | 'expired' | 'short-dated';

/** The order of `lots_fefo`: by expiry with no expiry last, then by the day of the first receipt, then by order of entry. */
export function compareFefo(a: Lot, b: Lot): number {
  const [first, second] = [`${a.expiry ?? 'none'} ${a.receivedOn}`, `${b.expiry ?? 'none'} ${b.receivedOn}`];
  return first === second ? a.id - b.id : first < second ? -1 : 1;
}

/** The earliest expiry that leaves a customer's least number of days. */
export function earliestExpiry(day: Day, minDays: number | null | undefined): Day | null {
  return minDays ? addToDay(day, minDays) : null;
}

type JudgedLot = Pick<Lot, 'held' | 'expiry'>;

export function barOf({ today, includeExpired, goodUntil, includeShort }: Omit<Shelf, 'lots'>, lot: JudgedLot): Bar | null {
  if (lot.held) return 'held';
  if (!includeExpired && isExpired(lot.expiry, today)) return 'expired';
  return !includeShort && goodUntil && isExpired(lot.expiry, goodUntil) ? 'short-dated' : null;
}

export const mayShip = (shelf: Omit<Shelf, 'lots'>, lot: JudgedLot): boolean => barOf(shelf, lot) === null;

const keptFrom = (shelf: Shelf, lot: Lot): Quantity => shelf.kept?.get(lot.id)?.qty ?? 0;
const usableIn = (shelf: Shelf, lot: Lot): Quantity => (mayShip(shelf, lot) ? lot.qty : Math.min(lot.qty, keptFrom(shelf, lot)));

export function availableOn(shelf: Shelf): Quantity {
  return sumOf(shelf.lots, (lot) => usableIn(shelf, lot));
}

export interface LeftOut {
  held: Quantity;
  expired: Quantity;
  shortDated: Quantity;
}

/** The stock that FEFO passes over, by the reason. */
export function leftOutOf(shelf: Shelf): LeftOut {
  const barred = (bar: Bar) => sumOf(shelf.lots, (lot) => (barOf(shelf, lot) === bar ? lot.qty - usableIn(shelf, lot) : 0));
  return { held: barred('held'), expired: barred('expired'), shortDated: barred('short-dated') };
}

/** "Left out: 6 jar expired, 2 jar on hold." */
export function leftOutWords(leftOut: LeftOut, measure: Measure): string | null {
  const causes = [
    [leftOut.expired, 'expired'],
    [leftOut.shortDated, 'short-dated'],
    [leftOut.held, 'on hold'],
  ] as const;
  const parts = causes.filter(([qty]) => qty > 0).map(([qty, cause]) => `${formatAmount(qty, measure)} ${cause}`);
  return parts.length > 0 ? `Left out: ${parts.join(', ')}.` : null;
}

/** The rows that the user set, with the rest of `qty` filled greedily. It comes up short where the shelf does. */
export function splitShipment(shelf: Shelf, qty: Quantity, steering: Steering = {}): Take[] {
  const { fixed = [], picks = [], unpicked = 0 } = steering;
  const fixedQty = new Map(fixed.map((take) => [take.lotId, take.qty]));
  const pickedQty = new Map(picks.map((take) => [take.lotId, take.qty]));
  const { lots } = withinLock(shelf, steering);
  const picked = picks.flatMap(({ lotId }) => lots.filter((lot) => lot.id === lotId));
  const taken = new Map([...picks.map(({ lotId }) => [lotId, 0] as const), ...fixedQty]);
  let rest = qty - sumOf(lots, (lot) => fixedQty.get(lot.id) ?? 0);

  function fill(order: readonly Lot[], limitOf: (lot: Lot) => Quantity, leaving = 0) {
    for (const lot of order) {
      if (rest <= leaving) break;
      const had = taken.get(lot.id) ?? 0;
      const more = fixedQty.has(lot.id) ? 0 : Math.min(rest - leaving, limitOf(lot) - had);
      if (more <= 0) continue;
      taken.set(lot.id, had + more);
      rest -= more;
    }
  }

  // An amended order keeps what has been returned against it, and then what it had, so the latest-expiring lot gets goods back first.
  fill(lots, (lot) => shelf.kept?.get(lot.id)?.returned ?? 0);
  fill(picked, (lot) => pickedQty.get(lot.id) ?? 0);
  // What is scanned into an amended line comes on top of what the line had.
  fill(lots, (lot) => keptFrom(shelf, lot) + (unpicked > 0 ? (pickedQty.get(lot.id) ?? 0) : 0));
  fill(picked, (lot) => lot.qty, unpicked);
  fill(lots, (lot) => usableIn(shelf, lot));
  const rows = [...picked, ...lots.filter((lot) => taken.has(lot.id) && !pickedQty.has(lot.id))];
  return rows.map((lot) => ({ lotId: lot.id, qty: taken.get(lot.id) ?? 0 }));
}

export function onlyAvailable(available: Quantity, inLot?: LotIdentity, scale: Scale = WHOLE): Refusal {
  const where = inLot ? ` in ${lotName(inLot)}` : '';
  return new Refusal('insufficient', `Only ${formatQuantity(available, scale)} available${where}`, { available });
}

const BAR_ADVICE: Record<Bar, (lot: string) => string> = {
  held: (lot) => `There is a hold on ${lot}. Take another lot, or release the hold first.`,
  expired: (lot) => `Turn on “Include expired” to ship ${lot}, or write it off.`,
  'short-dated': (lot) => `Turn on “Include short-dated” to ship ${lot}: it has fewer days left than this customer takes.`,
};

const isLockedOut = ({ locked, picks = [] }: Steering, lotId: number) => locked && !picks.some((pick) => pick.lotId === lotId);

/** The shelf as far as a lock leaves it open. */
export function withinLock(shelf: Shelf, steering: Steering): Shelf {
  return steering.locked ? { ...shelf, lots: shelf.lots.filter((lot) => !isLockedOut(steering, lot.id)) } : shelf;
}

/** The movements that shipping `takes` would write, or why it cannot be done. */
export function checkShipment(
  shelf: Shelf,
  qty: Quantity,
  takes: readonly Take[],
  steering: Steering = {},
): ShippedRow[] | Refusal {
  const { scale = WHOLE } = shelf;
  const invalid = firstRefusal(checkQuantity(qty, 1, scale), ...takes.map((take) => checkQuantity(take.qty, 0, scale)));
  if (invalid) return invalid;

  const taken = new Map<Lot, Quantity>();
  for (const take of takes.filter((row) => row.qty > 0)) {
    if (isLockedOut(steering, take.lotId)) return new Refusal('locked', 'Only the scanned lot may be used.');
    const lot = shelf.lots.find(({ id }) => id === take.lotId);
    if (!lot) return new Refusal('insufficient', 'A chosen lot has no stock left.', { available: 0 });
    const amount = (taken.get(lot) ?? 0) + take.qty;
    const bar = amount > keptFrom(shelf, lot) && barOf(shelf, lot);
    if (bar) return new Refusal(bar, BAR_ADVICE[bar](lotName(lot)));
    taken.set(lot, amount);
  }

  const open = withinLock(shelf, steering);
  const available = availableOn(open);
  if (qty > available) return onlyAvailable(available, steering.locked ? open.lots[0] : undefined, scale);
  for (const [lot, amount] of taken) if (amount > lot.qty) return onlyAvailable(lot.qty, lot, scale);
  const total = sumOf(takes, (take) => take.qty);
  if (total !== qty) {
    return new Refusal('total-differs', `The lots add up to ${formatQuantity(total, scale)}, not ${formatQuantity(qty, scale)}.`);
  }

  const proposal = new Map(splitShipment(shelf, qty).map((take) => [take.lotId, take.qty]));
  const passedOver = shelf.lots.find((lot) => (taken.get(lot) ?? 0) < (proposal.get(lot.id) ?? 0));
  return [...taken].map(([lot, amount]) => ({
    lot,
    qty: amount,
    proposedLotId: passedOver && amount > (proposal.get(lot.id) ?? 0) ? passedOver.id : null,
  }));
}
