import { addToDay, startOfDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';

import type { Ledger, Transaction } from '../ports';
import { post, type Entry } from '../posting';
import { accepted, Refusal } from '../refusal';
import { ITEM_DEFAULTS } from '../rules/itemDetails';
import type { ItemDetails, Quantity, WriteOffReason } from '../types';
import { postBatch, type BatchRecord } from './batch';

/** Events of one kind, day and party make one record. */
export type SampleEvent = { daysAgo: number; party: string | null; qty: Quantity } & (
  | { kind: 'RECEIVE'; lotNo: string; expiresIn: number | null; unitCost: number }
  | { kind: 'SHIP' }
  | { kind: 'WRITE_OFF'; lotNo: string; reason: WriteOffReason }
);

/** A sample item with its past. Days count from today, so the stock is as fresh on any day. */
export interface SampleItem extends Partial<ItemDetails> {
  name: string;
  events: SampleEvent[];
}

type ItemEvent = SampleEvent & { itemId: number };

const MORNING_MS = 10 * 3_600_000;
/** A sample item has fewer lots than this. */
const LOTS_READ = 10;

function daysEarlier(tx: Transaction, days: number): Transaction {
  const today = addToDay(tx.today, -days);
  return { ...tx, today, now: new Date(startOfDay(today).getTime() + MORNING_MS).toISOString() };
}

function recordOf(events: [ItemEvent, ...ItemEvent[]], today: Day): BatchRecord {
  const [{ kind, party, daysAgo }] = events;
  const heading = { party, reference: party && `${kind === 'SHIP' ? 'SO' : 'DN'}-${1100 - daysAgo}` };
  if (kind === 'SHIP') return { ...heading, kind, lines: events };
  const lines = events.flatMap((event) =>
    event.kind === 'RECEIVE' ? { ...event, expiry: event.expiresIn === null ? null : addToDay(today, event.expiresIn) } : [],
  );
  return { ...heading, kind: 'RECEIVE', lines };
}

async function postWaste(tx: Transaction, { itemId, lotNo, qty, reason }: ItemEvent & { kind: 'WRITE_OFF' }): Promise<void> {
  const lot = (await tx.lots.inStock(itemId, LOTS_READ)).find((each) => each.lotNo === lotNo);
  const entry: Entry = { lot: required(lot, 'sample lot'), type: 'ADJUST', qty: -qty, reason, source: 'MANUAL' };
  await post(tx, { kind: 'WRITE_OFF', isSample: true }, [entry]);
}

export function loadSamples(ledger: Ledger, samples: readonly SampleItem[]): Promise<void> {
  return ledger.transact(async (tx) => {
    if ((await tx.samples.items()).length > 0) return;
    const ids = await tx.items.add(
      samples.map((sample) => ({ ...ITEM_DEFAULTS, ...sample, uuid: tx.newId(), isSample: true })),
      tx.now,
    );
    const events = samples
      .flatMap((sample, index) => sample.events.map((event) => ({ ...event, itemId: required(ids[index], 'sample item') })))
      .sort((a, b) => b.daysAgo - a.daysAgo);
    for (const [daysAgo, ofDay] of groupedBy(events, (event) => event.daysAgo)) {
      const then = daysEarlier(tx, daysAgo);
      const trade = groupedBy(
        ofDay.filter((event) => event.kind !== 'WRITE_OFF'),
        (event) => `${event.kind} ${event.party}`,
      );
      const records = [...trade.values()].map((lines) => recordOf(lines, tx.today));
      (await postBatch(then, { records, source: 'MANUAL', isSample: true })).refusals.forEach(accepted);
      for (const event of ofDay) if (event.kind === 'WRITE_OFF') await postWaste(then, event);
    }
  });
}

/** What the user decided for the sample items that they have edited or booked on. */
export interface SampleFates {
  keep: readonly number[];
  discard: readonly number[];
}

/**
 * A kept item that the user booked on becomes their own with its whole history, which their entries stand on. One that they only
 * edited keeps its details and loses its made-up stock.
 */
export function removeSamples(ledger: Ledger, { keep, discard }: SampleFates): Promise<void> {
  return ledger.transact(async (tx) => {
    const samples = await tx.samples.items();
    const undecided = samples.find(({ id, use }) => use !== 'none' && !keep.includes(id) && !discard.includes(id));
    if (undecided) throw new Refusal('unconfirmed', `You have worked on ${undecided.name}. Say whether to keep it.`);
    const kept = samples.filter(({ id }) => keep.includes(id));
    await tx.samples.adopt(kept.filter(({ use }) => use === 'booked').map(({ id }) => id));
    await tx.samples.remove();
    await tx.items.add(
      kept.filter(({ use }) => use !== 'booked').map((item) => ({ ...item, uuid: tx.newId(), isSample: false })),
      tx.now,
    );
  });
}
