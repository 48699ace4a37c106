import { beforeAll, expect, test } from 'vitest';

import { readExpiringPage } from '@/features/expiring/data/expiring.repository';
import { readHistoryPage } from '@/features/history/data/history.repository';
import { readSearchPage } from '@/features/items/data/search.repository';
import { readRecentExpiries } from '@/features/lots/data/lots.repository';
import { addToDay } from '@/shared/utils/day';
import { deliver } from '@/stock/commands/deliver';
import { receive } from '@/stock/commands/receive';
import { undo } from '@/stock/commands/undo';

import { openShop, TODAY } from '../../support/shop';
import { runSimulation } from '../../support/simulation';

let shop;

beforeAll(async () => {
  shop = await openShop();
  for (let index = 0; index < 95; index++) await shop.stock(`${index % 2 ? 'Éclair' : 'eclair'} x${index % 7}`);
  const receipts = Array.from({ length: 190 }, (_, index) => ({
    itemId: 1,
    lotNo: `${index % 2 ? 'X' : 'ax'}${index}`,
    expiry: index % 19 === 18 ? null : addToDay(TODAY, (index % 19) - 5),
    qty: 1,
  }));
  await deliver(shop.ledger, { lines: receipts });
});

test('search pages through equal names, then lot numbers, with none missed or repeated', async () => {
  const hits = await shop.allPages((sql, after) => readSearchPage(sql, { filter: 'active', search: 'x', today: TODAY }, after), {
    shortPages: true,
  });
  expect(hits.map((hit) => (hit.item ? 'item' : hit.lot.lotNo[0]))).toEqual(
    ['item', 'X', 'a'].flatMap((kind) => Array(95).fill(kind)),
  );
  expect(new Set(hits.map((hit) => JSON.stringify(hit))).size).toBe(285);
  expect(hits[0].item).toMatchObject({ onHand: 190, expiredQty: 50, nearestExpiry: '2027-03-05' });
});

test('the Expiring groups part at today and at the warning window, with no expiry last', async () => {
  const group = (name) => shop.allPages((sql, after) => readExpiringPage(sql, { group: name, today: TODAY, warnDays: 7 }, after));
  const [expired, due, later] = [await group('expired'), await group('due'), await group('later')];
  expect([expired, due, later].map((lots) => [lots.length, lots[0].expiry, lots.at(-1).expiry])).toEqual([
    [50, '2027-03-05', '2027-03-09'],
    [80, '2027-03-10', '2027-03-17'],
    [60, '2027-03-18', null],
  ]);
  expect(await group('all')).toEqual([...expired, ...due, ...later]);
});

test('history shows every movement and correction once, with the balance that a forward sum gives', async () => {
  const { shop: simulated } = await runSimulation({ seed: 77, steps: 900 });
  for (const [ledger, id] of [
    [shop, 1],
    [simulated, 1],
    [simulated, 2],
    [simulated, 3],
  ]) {
    const entries = (await ledger.allPages((sql, after) => readHistoryPage(sql, { of: 'item', id }, after))).reverse();
    const summed = await ledger.rows(
      `SELECT operation_id AS id, sum(sum(qty)) OVER (ORDER BY operation_id) AS balance, count(nullif(qty, 0)) AS moves FROM (
         SELECT operation_id, qty FROM movements WHERE item_id = :id UNION ALL SELECT operation_id, 0 FROM lot_corrections WHERE item_id = :id)
       GROUP BY operation_id ORDER BY operation_id`,
      { id },
    );
    expect(entries.map((entry) => ({ id: entry.id, balance: entry.balance, moves: entry.moves.length }))).toEqual(summed);
  }
});

test('the expiry chips are the last five distinct dates, without one that was undone', async () => {
  const { ledger, stock, read } = await openShop();
  const itemId = await stock('Tahini');
  let last;
  for (const month of [1, 2, 3, 4, 5, 6, 2, 9])
    last = await receive(ledger, { itemId, lotNo: `T${last}`, expiry: `2028-0${month}-01`, qty: 1 });
  await undo(ledger, last);
  expect(await read((sql) => readRecentExpiries(sql, itemId))).toEqual([2, 6, 5, 4, 3].map((month) => `2028-0${month}-01`));
});
