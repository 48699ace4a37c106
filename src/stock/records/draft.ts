import type { Day } from '@/shared/utils/day';

import type { Entry } from '../posting';
import type { Timing } from '../rules/lateEntry';
import type { MovementDetails, Quantity } from '../types';
import type { Position } from './position';
import type { Offset, Projection } from './projection';
import type { Absorbed } from './types';

/** The movements of one operation as a plan gathers them, with the adjustments that they make necessary. */
export class Draft {
  private readonly moves: { position: Position; entry: Entry; timing: Timing; offsets: Offset[] }[] = [];

  constructor(readonly projection: Projection) {}

  get size(): number {
    return this.moves.length;
  }

  add(position: Position, timing: Timing, details: MovementDetails): void {
    const offsets = this.projection.move(position, details.qty, timing);
    this.moves.push({ position, timing, offsets, entry: { ...details, day: timing.day, lot: position.lot } });
  }

  /** Takes back all but the first `size` movements. */
  cutTo(size: number): void {
    for (const { position, entry, timing } of this.moves.splice(size)) this.projection.move(position, -entry.qty, timing);
  }

  /** The movements that were added, without their adjustments. */
  own(): Entry[] {
    return this.moves.map((move) => move.entry);
  }

  private offsets(): Offset[] {
    const net = new Map<string, Offset>();
    for (const offset of this.moves.flatMap((move) => move.offsets)) {
      const key = `${offset.lot.id} ${offset.recordId} ${offset.day}`;
      net.set(key, { ...offset, qty: offset.qty + (net.get(key)?.qty ?? 0) });
    }
    return [...net.values()].filter((offset) => offset.qty !== 0);
  }

  absorbed(): Absorbed[] {
    const offsets = this.offsets();
    if (offsets.length === 0) return [];
    const own = this.moves.map(({ position, entry }) => ({ lot: position.lot, qty: entry.qty }));
    const changes = new Map<number, Quantity>();
    for (const { lot, qty } of [...own, ...offsets]) changes.set(lot.id, qty + (changes.get(lot.id) ?? 0));
    return offsets.flatMap(({ lot, qty, day, by }) =>
      by === 'COUNT' ? { lot, qty: -qty, day, change: changes.get(lot.id) ?? 0 } : [],
    );
  }

  /** What to post for the record with this id. Stock comes in before it goes out, so that no lot is below zero on the way. */
  entries(recordId: number, own: readonly Entry[] = this.own()): Entry[] {
    const adjustments = this.offsets().map(({ by, ...offset }): Entry => ({
      ...offset,
      type: 'ADJUST',
      source: by === 'COUNT' ? 'COUNT' : 'MANUAL',
      offsetsId: recordId,
    }));
    const all = [...own, ...adjustments];
    return [...all.filter((entry) => entry.qty > 0), ...all.filter((entry) => entry.qty < 0)];
  }
}

export const earliest = (days: readonly Day[], orElse: Day): Day =>
  days.reduce((least, day) => (day < least ? day : least), orElse);
