import type { Day } from '@/shared/utils/day';
import { sumOf } from '@/shared/utils/numbers';

import type { StockRepository } from '../ports';
import type { TracedMovement } from '../ports/records';
import type { Item, Lot, Quantity, WriteOffReason } from '../types';

export interface TracedParty {
  /** Null gathers the records that name nobody. */
  party: string | null;
  qty: Quantity;
  /** Oldest first, each net of its returns. */
  records: { id: number; day: Day; reference: string | null; qty: Quantity }[];
}

/** What came in, less what went out and was lost, is what is left. */
export interface Trace {
  item: Item;
  lots: Lot[];
  held: boolean;
  /** The most first. Opening stock is in it too. */
  from: TracedParty[];
  to: TracedParty[];
  /** Goods sent back to a supplier are the cause RETURNED. What counts found is a negative loss. */
  losses: { cause: WriteOffReason | 'COUNT'; qty: Quantity }[];
  left: Quantity;
}

function byParty(movements: readonly TracedMovement[], sign: 1 | -1): TracedParty[] {
  const parties = new Map<string | null, TracedParty>();
  for (const { party, recordId, day, reference, qty } of movements) {
    const traced = parties.get(party) ?? { party, qty: 0, records: [] };
    traced.qty += sign * qty;
    traced.records.push({ id: recordId, day, reference, qty: sign * qty });
    parties.set(party, traced);
  }
  return [...parties.values()].sort((a, b) => b.qty - a.qty);
}

function lossesOf(movements: readonly TracedMovement[]): Trace['losses'] {
  const losses = new Map<WriteOffReason | 'COUNT', Quantity>();
  for (const { reason, flow, qty } of movements) {
    const cause = reason ?? (flow === 'COUNT' ? flow : null);
    if (cause) losses.set(cause, (losses.get(cause) ?? 0) - qty);
  }
  return [...losses].flatMap(([cause, qty]) => (qty === 0 ? [] : { cause, qty }));
}

/** One step back and one step forward for a lot's number. Null where the lot no longer exists. */
export async function traceLot(repository: StockRepository, lotId: number): Promise<Trace | null> {
  const lots = await repository.lots.traced(lotId);
  const own = lots.find((lot) => lot.id === lotId);
  const item = own && (await repository.items.byId(own.itemId));
  if (!item) return null;
  const movements = await repository.records.trace(lots.map((lot) => lot.id));
  return {
    item,
    lots,
    held: own.held === 1,
    from: byParty(
      movements.filter(({ flow, reason }) => reason === null && (flow === 'IN' || flow === 'OPENING')),
      1,
    ),
    to: byParty(
      movements.filter(({ flow }) => flow === 'OUT'),
      -1,
    ),
    losses: lossesOf(movements),
    left: sumOf(lots, (lot) => lot.qty),
  };
}
