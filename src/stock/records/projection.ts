import { addToDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { StockRepository } from '../ports';
import type { Enough } from '../ports/lots';
import { FIRST_PROVISIONAL_ID } from '../posting';
import { compareFefo } from '../rules/fefo';
import { countSaw, firstCountAfter, mergeSaw, type LotCount, type Timing } from '../rules/lateEntry';
import { identityKey } from '../rules/lotIdentity';
import type { Item, ItemLotIdentity, Lot, Quantity } from '../types';
import { positionOf, shift, shiftCheckpoint, type Position } from './position';

/** An adjustment that keeps a count's figure, or a merge's result, as it was. */
export interface Offset {
  lot: Lot;
  qty: Quantity;
  day: Day;
  /** The count or the merge. */
  recordId: number;
  by: 'COUNT' | 'MERGE';
}

/** What a plan needs to know of the ledger. */
export interface Scope {
  /** Items that goods may be taken from. All their lots that have held stock since `since` are read. */
  takenFrom?: readonly number[];
  /** Spares reading the lots that FEFO will not reach. */
  enough?: Enough;
  /** Items of which only the given lots may be lowered. */
  lowered?: readonly number[];
  /** Any other items. */
  named?: readonly number[];
  /** Lots that goods may come into. */
  identities?: readonly ItemLotIdentity[];
  lots?: readonly { itemId: number; lotId: number }[];
  /** The earliest day that the plan touches. */
  since: Day;
  /** Whether a count may have seen any of it. */
  late: boolean;
  /** Only a wrong clock can have dated a count or a movement after this day. */
  today?: Day;
  /** The record that is being amended. */
  recordId?: number;
  /** Also finds out which of the `identities` that no lot has yet are on hold. */
  withHolds?: boolean;
}

const unique = <T>(values: readonly T[]): T[] => [...new Set(values)];

/** A count that is dated in the future would swallow every late record until then. A change of time zone can explain one day. */
function believable(counts: readonly LotCount[], { today, recordId = Infinity }: Scope): readonly LotCount[] {
  if (today === undefined || counts.length === 0) return counts;
  const tomorrow = addToDay(today, 1);
  return counts.filter((count) => count.day <= tomorrow || count.operationId > recordId);
}

/**
 * Goods that a wrong clock has dated in the future have moved by today, so a new record may take what is on the shelf. An amendment
 * sees the stored days, since it may be the one that puts such a day right.
 */
function believedDay(day: Day, { today, recordId }: Scope): Day {
  return today !== undefined && recordId === undefined && day > today ? today : day;
}

/** The part of the ledger that a plan works on, in memory. Each line of a plan sees what the earlier ones left. */
export class Projection {
  private readonly items = new Map<number, Item>();
  private readonly byId = new Map<number, Position>();
  private readonly byIdentity = new Map<string, Position>();
  private readonly byItem = new Map<number, Position[]>();
  private readonly unsorted = new Set<number>();
  private heldNumbers = new Set<string>();

  /** Reads it in a number of statements that does not depend on the scope's size. */
  static async read(repository: StockRepository, scope: Scope): Promise<Projection> {
    const { identities = [], lots: given = [], named = [], since } = scope;
    const { lots: store } = repository;
    const takenFrom = unique(scope.takenFrom ?? []);
    const itemIds = unique([...takenFrom, ...named, ...[...identities, ...given].map((lot) => lot.itemId)]);
    const lowered = unique([...takenFrom, ...(scope.lowered ?? [])]);
    const projection = new Projection();
    for (const item of await repository.items.byIds(itemIds)) projection.items.set(item.id, item);
    if (scope.withHolds) projection.heldNumbers = new Set((await store.heldNumbers(identities)).map(identityKey));

    const changes = lowered.length > 0 ? await store.changesAfter(lowered, since) : [];
    const counts = scope.late ? await store.countsSince(itemIds, since, scope.recordId ?? null) : [];
    const lots = await store.byIdentities(identities);
    const lotIds = unique([
      ...[...given, ...changes, ...counts].map((each) => each.lotId),
      ...lots.flatMap((lot) => lot.mergedInto ?? []),
    ]);
    // After a later movement or a count, a lot may give less than it holds now.
    const enough = changes.length + counts.length === 0 ? scope.enough : undefined;
    const more = takenFrom.length + lotIds.length > 0 ? await store.around(takenFrom, lotIds, enough) : [];
    for (const lot of [...lots, ...more]) if (!projection.byId.has(lot.id)) projection.add(lot);

    for (const change of changes) {
      const [day, known] = [believedDay(change.day, scope), projection.position(change.lotId).changes];
      if (known[0]?.day === day) known[0].qty += change.qty;
      else known.unshift({ day, qty: change.qty, planned: 0 });
    }
    for (const count of believable(counts, scope)) projection.position(count.lotId).counts.push(count);
    const merged = [...projection.byId.values()].filter(({ lot }) => lot.mergedInto !== null);
    for (const { lotId, ...merge } of await store.mergesOf(merged.map(({ lot }) => lot.id))) {
      const position = projection.position(lotId);
      position.merge = { ...merge, into: required(position.lot.mergedInto, 'merge') };
    }
    for (const position of merged) {
      position.counts = position.counts.filter((count) => count.operationId < (position.merge?.operationId ?? Infinity));
    }
    return projection;
  }

  private add(lot: Lot): Position {
    const position = positionOf(lot);
    this.byId.set(lot.id, position);
    this.byIdentity.set(identityKey(lot), position);
    if (!this.byItem.get(lot.itemId)?.push(position)) this.byItem.set(lot.itemId, [position]);
    this.unsorted.add(lot.itemId);
    return position;
  }

  item(id: number): Item | null {
    return this.items.get(id) ?? null;
  }

  position(lotId: number): Position {
    return required(this.byId.get(lotId), 'lot');
  }

  positions(): Position[] {
    return [...this.byId.values()];
  }

  /** The lot with this identity. Where there is none, one is begun on `day`, with a provisional id. */
  positionFor({ itemId, lotNo, expiry }: ItemLotIdentity, day: Day): Position {
    const identity = { itemId, lotNo, expiry };
    const key = identityKey(identity);
    const held = Number(this.heldNumbers.has(key));
    return (
      this.byIdentity.get(key) ??
      this.add({
        ...identity,
        id: FIRST_PROVISIONAL_ID + this.byId.size,
        qty: 0,
        receivedOn: day,
        mergedInto: null,
        held,
      })
    );
  }

  /** In FEFO order. */
  lotsOf(itemId: number): Position[] {
    const positions = this.byItem.get(itemId) ?? [];
    return this.unsorted.delete(itemId) ? positions.sort((a, b) => compareFefo(a.lot, b.lot)) : positions;
  }

  /** The day of a count of one of these items about which only the owner can say whether it includes the record. */
  doubtfulCount(itemIds: readonly number[], timing: Timing): Day | null {
    for (const itemId of itemIds) {
      for (const { counts } of this.byItem.get(itemId) ?? []) {
        const first = counts.find((count) => countSaw(count, timing) !== false);
        if (first && countSaw(first, timing) === null) return first.day;
      }
    }
    return null;
  }

  /**
   * Books a change, and gives the adjustments that go with it. A count that saw the goods move takes the change up, and today's stock
   * stays. Otherwise a lot that was merged away passes it on. Moving the opposite quantity takes all of that back.
   */
  move(position: Position, qty: Quantity, timing: Timing): Offset[] {
    shift(position, timing.day, qty);
    const { lot, merge } = position;
    const count = firstCountAfter(position.counts, timing);
    const checkpoint = count ?? merge;
    if (!checkpoint) return [];

    const day = checkpoint.day > timing.day ? checkpoint.day : timing.day;
    const offset = { lot, qty: -qty, day, recordId: checkpoint.operationId };
    const saw = count !== undefined || mergeSaw(checkpoint, timing);
    shift(position, day, -qty);
    if (saw) shiftCheckpoint(position, checkpoint, qty);
    if (count || !merge) return [{ ...offset, by: 'COUNT' }];

    const target = this.position(merge.into);
    return [
      { ...offset, by: 'MERGE' },
      { ...offset, lot: target.lot, qty, by: 'MERGE' },
      ...this.move(target, qty, saw ? { day, late: false, enteredBy: merge.operationId } : timing),
    ];
  }
}
