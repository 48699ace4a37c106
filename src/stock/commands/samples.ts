import { addToDay, startOfDay } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { Ledger, Transaction } from '../ports';
import { accepted, Refusal } from '../refusal';
import { ITEM_DEFAULTS } from '../rules/itemDetails';
import type { ItemDetails } from '../types';
import { postBatch, type BatchRecord } from './batch';

/** A sample item with its past. Days count from today, so the stock is as fresh on any day. */
export interface SampleItem extends Partial<ItemDetails> {
  name: string;
  receipts: { daysAgo: number; lotNo: string; expiresIn: number | null; qty: number; unitCost: number }[];
  shipments: { daysAgo: number; qty: number; memo: string }[];
}

const MORNING_MS = 10 * 3_600_000;

function daysEarlier(tx: Transaction, days: number): Transaction {
  const today = addToDay(tx.today, -days);
  return { ...tx, today, now: new Date(startOfDay(today).getTime() + MORNING_MS).toISOString() };
}

export function loadSamples(ledger: Ledger, samples: readonly SampleItem[]): Promise<void> {
  return ledger.transact(async (tx) => {
    if ((await tx.items.samples()).length > 0) return;
    const ids = await tx.items.add(
      samples.map((sample) => ({ ...ITEM_DEFAULTS, ...sample, uuid: tx.newId(), isSample: true })),
      tx.now,
    );
    const events = samples.flatMap(({ receipts, shipments }, index) =>
      [...receipts, ...shipments].map((event) => ({ ...event, itemId: required(ids[index], 'sample item') })),
    );
    for (const event of events.sort((a, b) => b.daysAgo - a.daysAgo)) {
      const then = daysEarlier(tx, event.daysAgo);
      const record: BatchRecord =
        'lotNo' in event
          ? {
              kind: 'RECEIVE',
              lines: [{ ...event, expiry: event.expiresIn === null ? null : addToDay(tx.today, event.expiresIn) }],
            }
          : { kind: 'SHIP', lines: [event] };
      accepted((await postBatch(then, { records: [record], source: 'MANUAL', isSample: true })).refusals[0]);
    }
  });
}

/** What the user decided for the sample items that they have edited or booked on. */
export interface SampleFates {
  keep: readonly number[];
  discard: readonly number[];
}

export function removeSamples(ledger: Ledger, { keep, discard }: SampleFates): Promise<void> {
  return ledger.transact(async (tx) => {
    const undecided = (await tx.items.samples()).find(
      (item) => item.used && !keep.includes(item.id) && !discard.includes(item.id),
    );
    if (undecided) throw new Refusal('unconfirmed', `You have worked on ${undecided.name}. Say whether to keep it.`);
    await tx.items.adoptSamples(keep);
    await tx.items.deleteSamples();
  });
}
