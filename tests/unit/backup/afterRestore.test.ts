import { expect, onTestFinished, test } from 'vitest';

import { keepNotices } from '@/features/notifications/keepNotices';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { readLabelledLot } from '@/features/scan/data/scan.repository';
import { fakeScheduler } from '@/services/notifications/fake';
import { loadSamples, removeSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';

import { otherShop, stockedShop, withBackups } from '../../support/backup';
import { runSimulation } from '../../support/simulation';

async function expectRestorable(source) {
  const target = await otherShop();
  await target.restore(await source.backup());
  expect(await target.content()).toEqual(await source.content());
}

test.each([11, 12, 13])('whatever simulation %i leaves passes the check and comes back whole', async (seed) => {
  await expectRestorable(withBackups((await runSimulation({ seed, steps: 400 })).shop));
});

test('a ledger with sample stock, or with part of it removed, comes back whole', async () => {
  const source = await stockedShop();
  await loadSamples(source.ledger, SAMPLE_STOCK);
  const used = await source.rows('SELECT id FROM items WHERE is_sample = 1 AND on_hand > 0 LIMIT 2');
  for (const { id } of used) await ship(source.ledger, { itemId: id, qty: 1, includeExpired: true });
  await expectRestorable(source);
  await removeSamples(source.ledger, { keep: [used[0].id], discard: [used[1].id] });
  await expectRestorable(source);
});

test('labels printed before the backup still scan, and those of the replaced data do not', async () => {
  const source = await stockedShop();
  const target = await otherShop();
  const [kept, mergedAway] = await source.rows('SELECT uuid FROM lots ORDER BY id');
  const [replaced] = await target.rows('SELECT uuid FROM lots');
  await target.restore(await source.backup());
  const scan = ({ uuid }) => target.read((sql) => readLabelledLot(sql, { uuid }));
  expect([await scan(kept), await scan(mergedAway)]).toMatchObject([{ lot: { lotNo: 'A1', qty: 40 } }, { lot: { lotNo: 'A1' } }]);
  expect(await scan(replaced)).toBeNull();
});

test('notices are rescheduled for the restored lots', async () => {
  const target = await otherShop();
  const scheduler = fakeScheduler();
  const keeper = keepNotices(target.ledger, scheduler, () => undefined);
  onTestFinished(keeper.stop);
  const pendingDays = async () => (await scheduler.pending()).map(({ at }) => new Date(at).toLocaleDateString('sv'));
  await keeper.syncNow();
  expect(await pendingDays()).toEqual(['2027-07-18', '2027-08-01']);
  await target.restore(await (await stockedShop()).backup());
  await expect.poll(pendingDays, { timeout: 30_000 }).toEqual(['2027-05-17', '2027-05-31']);
});
