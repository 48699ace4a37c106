import { expect, test } from 'vitest';

import { figureQueue } from '@/features/count/figureQueue';
import { typeFigures } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { identityKey } from '@/stock/rules/lotIdentity';

import { faultInjector, openShop } from '../../support/shop';

const LOTS = Array.from({ length: 200 }, (_, index) => ({ itemId: 1, lotNo: `N${index}`, expiry: null }));

async function typing() {
  const faults = faultInjector();
  const shop = await openShop({ wrapDriver: faults.wrap });
  await shop.stock('Olive oil');
  await deliver(shop.ledger, { lines: LOTS.map((lot) => ({ ...lot, qty: 500 })) });
  await startCount(shop.ledger, null);
  const stored = async () =>
    (await shop.rows('SELECT counted_qty AS qty FROM count_lines ORDER BY lot_id')).map((line) => line.qty);
  return { faults, stored, queue: figureQueue((typed) => typeFigures(shop.ledger, typed)) };
}

test('600 keys over 200 lots that come during one write are all stored by the next, each on its own lot', async () => {
  const { faults, stored, queue } = await typing();
  const before = faults.statements();
  for (const [index, lot] of LOTS.entries())
    for (const length of [1, 2, 3]) queue.type(lot, String(100 + index).slice(0, length));
  expect(await queue.flush()).toBe(true);
  // Two writes of nine statements each.
  expect(faults.statements() - before).toBe(18);
  expect(await stored()).toEqual(LOTS.map((_, index) => 100 + index));
});

test('what cannot be stored stays waiting, is named, and is stored by the next try', async () => {
  const { faults, stored, queue } = await typing();
  const key = identityKey(LOTS[0]);
  faults.failAfter(3);
  queue.type(LOTS[0], '7');
  expect(await queue.flush()).toBe(false);
  expect([queue.waitingText(key), queue.isUnsaved(key), await stored()]).toEqual(['7', true, []]);
  expect(queue.failure()).toMatch(/lot N0 was not saved.*full/);
  queue.type(LOTS[1], '8');
  expect([await queue.flush(), queue.failure(), await stored()]).toEqual([true, null, [7, 8]]);
});

test('keys that come just after a write are stored without anyone asking', async () => {
  const { stored, queue } = await typing();
  queue.type(LOTS[0], '1');
  await queue.flush();
  queue.type(LOTS[0], '18');
  queue.type(LOTS[1], '4');
  await expect.poll(stored, { timeout: 10_000 }).toEqual([18, 4]);
});
