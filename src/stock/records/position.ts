import type { Day } from '@/shared/utils/day';

import { firstCountAfter, mergeSaw, type Checkpoint, type LotCount, type Timing } from '../rules/lateEntry';
import type { Lot, Quantity } from '../types';

/** A lot with its recent past, as a plan changes it in memory. */
export interface Position {
  /** As it is stored. */
  readonly lot: Lot;
  /** What it holds now. */
  qty: Quantity;
  /** The net change on each day that has one, newest first. Days before the plan's first are left out. */
  changes: { day: Day; qty: Quantity; planned: Quantity }[];
  /** Oldest first. */
  counts: LotCount[];
  merge: (Checkpoint & { into: number }) | null;
  /** What the plan has added to the book at each count or merge. */
  planned: Map<Checkpoint, Quantity> | null;
}

export const positionOf = (lot: Lot): Position => ({ lot, qty: lot.qty, changes: [], counts: [], merge: null, planned: null });

/** Books a change on a day, whatever has been counted since. */
export function shift(position: Position, day: Day, qty: Quantity): void {
  const { changes } = position;
  const place = changes.findIndex((change) => change.day <= day);
  const change = changes[place];
  if (change?.day === day) Object.assign(change, { qty: change.qty + qty, planned: change.planned + qty });
  else changes.splice(place < 0 ? changes.length : place, 0, { day, qty, planned: qty });
  position.qty += qty;
}

export function shiftCheckpoint(position: Position, checkpoint: Checkpoint, qty: Quantity): void {
  position.planned ??= new Map();
  position.planned.set(checkpoint, (position.planned.get(checkpoint) ?? 0) + qty);
  checkpoint.bookQty += qty;
}

/** The least that the lot has held at the end of any day since the record's, or up to the count or merge that saw the record. */
export function canGive(position: Position, timing: Timing): Quantity {
  const { merge } = position;
  const end = firstCountAfter(position.counts, timing) ?? (merge && mergeSaw(merge, timing) ? merge : undefined);
  let least = end?.bookQty ?? Infinity;
  let balance = position.qty;
  for (const { day, qty } of position.changes) {
    if (day <= timing.day) break;
    if (!end || day < end.day) least = Math.min(least, balance);
    balance -= qty;
  }
  return Math.max(0, !end || timing.day < end.day ? Math.min(least, balance) : least);
}

/** How far the plan takes the lot below zero, at the end of any day or at any count. Days that it does not lower are not its fault. */
export function shortfallOf(position: Position): Quantity {
  let [balance, planned, short] = [position.qty, position.qty - position.lot.qty, 0];
  for (const change of position.changes) {
    short = Math.max(short, Math.min(-balance, -planned));
    balance -= change.qty;
    planned -= change.planned;
  }
  for (const [{ bookQty }, added] of position.planned ?? []) short = Math.max(short, Math.min(-bookQty, -added));
  return short;
}
