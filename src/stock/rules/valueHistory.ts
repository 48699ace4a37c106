import type { Day } from '@/shared/utils/day';

import type { Flow, Quantity, WriteOffReason } from '../types';
import type { Scale } from './quantity';
import { changeValue, costOf, lotValue, type CostedReceipt, type Money } from './value';

/** A lot at one point of its history. */
export interface LotState extends Scale {
  itemId: number;
  qty: Quantity;
  /** Newest first. */
  receipts: CostedReceipt[];
}

/** A movement that stands. */
export interface Move {
  lotId: number;
  recordId: number;
  day: Day;
  flow: Flow;
  qty: Quantity;
  unitCost: number | null;
  reason: WriteOffReason | null;
}

export interface ValuedMove {
  move: Move;
  itemId: number;
  /** What the goods that moved were worth, with the sign of the move. Null where they have no cost. */
  worth: Money | null;
  /** The lot's value just before and after: null where it held stock without a cost, and undefined where it held none. */
  before: Money | null | undefined;
  after: Money | null | undefined;
}

const valueOf = (lot: LotState) => (lot.qty > 0 ? lotValue(lot.qty, lot.receipts, lot) : undefined);

/** A count or a merge that a late entry has adjusted is one movement on each lot, as if it had been right at first. */
function netted(moves: readonly Move[]): Move[] {
  const nets = new Map<string, Move>();
  const result: Move[] = [];
  for (const move of moves) {
    if (move.flow !== 'COUNT' && move.flow !== 'MERGE') {
      result.push(move);
      continue;
    }
    const key = `${move.recordId} ${move.lotId} ${move.day}`;
    const net = nets.get(key) ?? { ...move, qty: 0 };
    if (!nets.has(key)) result.push(net);
    nets.set(key, net);
    net.qty += move.qty;
  }
  return result.filter((move) => move.qty !== 0);
}

function worthOf(move: Move, lot: LotState, held: Quantity, change: Money): Money | null {
  if (move.qty > 0 && (move.flow === 'IN' || move.flow === 'OPENING')) {
    return move.unitCost === null ? null : costOf(move.qty, move.unitCost, lot);
  }
  // A sale is worth what it takes off the lot's value, which is the cost of the oldest units that the lot held.
  if (move.flow === 'OUT') return lot.receipts.length > 0 ? change : null;
  return changeValue(move.qty, held, lot.receipts, lot);
}

/**
 * Takes `lots` through their movements, given by day and in the order of entry, and tells `visit` what each was worth. A lot that takes
 * another over in a merge also takes over its receipts, so lots that were ever merged must start from their first movement.
 */
export function replayValues(
  lots: ReadonlyMap<number, LotState>,
  given: readonly Move[],
  visit?: (valued: ValuedMove) => void,
): void {
  const moves = netted(given);
  const places = new Map<CostedReceipt, number>();
  const mergedAway = new Map<number, number>();
  for (const move of moves) if (move.flow === 'MERGE' && move.qty < 0) mergedAway.set(move.recordId, move.lotId);

  function apply(move: Move, lot: LotState): void {
    const [held, before] = [lot.qty, valueOf(lot)];
    lot.qty += move.qty;
    if (move.qty > 0 && move.unitCost !== null && (move.flow === 'IN' || move.flow === 'OPENING')) {
      const receipt = { qty: move.qty, unitCost: move.unitCost };
      places.set(receipt, places.size);
      lot.receipts = [receipt, ...lot.receipts];
    } else if (move.qty > 0 && move.flow === 'MERGE') {
      const taken = lots.get(mergedAway.get(move.recordId) ?? 0)?.receipts ?? [];
      lot.receipts = [...new Set([...lot.receipts, ...taken])].sort((a, b) => (places.get(b) ?? 0) - (places.get(a) ?? 0));
    }
    const after = valueOf(lot);
    visit?.({ move, itemId: lot.itemId, before, after, worth: worthOf(move, lot, held, (after ?? 0) - (before ?? 0)) });
  }

  // A sale can be entered before the same day's delivery that it came from. It waits for the end of its day.
  let waiting: [Move, LotState][] = [];
  for (const [index, move] of moves.entries()) {
    const lot = lots.get(move.lotId);
    if (lot && lot.qty + move.qty < 0) waiting.push([move, lot]);
    else if (lot) apply(move, lot);
    if (waiting.length > 0 && moves[index + 1]?.day !== move.day) {
      for (const entry of waiting) apply(...entry);
      waiting = [];
    }
  }
}

/** An amount, and how many lots or entries are in it and how many it leaves out for want of a cost. */
export interface Valued {
  value: Money;
  costed: number;
  uncosted: number;
}

export function sumValued(parts: readonly Valued[]): Valued {
  const total = { value: 0, costed: 0, uncosted: 0 };
  for (const part of parts) {
    total.value += part.value;
    total.costed += part.costed;
    total.uncosted += part.uncosted;
  }
  return total;
}

export const valued = (value: Money | null): Valued =>
  value === null ? { value: 0, costed: 0, uncosted: 1 } : { value, costed: 1, uncosted: 0 };
