import { expect, test } from 'vitest';

import { repositoryOn } from '@/database/repository';
import { readLot, readSuccessor } from '@/features/lots/data/lots.repository';
import { correctLot, planCorrection } from '@/stock/commands/correctLot';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { archiveItem, editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOffExpired } from '@/stock/commands/writeOff';

import { openShop } from '../../support/shop';

const A1 = { lotNo: 'A1', expiry: '2027-05-31' };
const AL = { lotNo: 'Al', expiry: '2027-05-31' };

async function twoLots() {
  const shop = await openShop();
  await shop.stock('Olive oil', ['A1', '2027-05-31', 24], ['Al', '2027-05-31', 12]);
  return shop;
}

test('a receipt reopens an emptied lot, which keeps its first received time; each receipt keeps its cost and memo', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Olive oil');
  await receive(shop.ledger, { itemId, ...A1, qty: 2, unitCost: 6.4, memo: 'First' });
  const [first] = await shop.rows('SELECT id, received_at FROM lots');
  await ship(shop.ledger, { itemId, qty: 2 });
  shop.setDay('2027-04-01');
  await receive(shop.ledger, { itemId, ...A1, qty: 3, unitCost: 6.75, memo: 'Second' });
  expect(await shop.rows('SELECT id, received_at FROM lots')).toEqual([first]);
  expect((await shop.rows("SELECT unit_cost, memo FROM movements WHERE type = 'RECEIVE'")).map(Object.values)).toEqual([
    [6.4, 'First'],
    [6.75, 'Second'],
  ]);
});

test('an undo links an opposite movement to each, and is refused where it would stock an archived or untracked item', async () => {
  const shop = await twoLots();
  const shipment = await ship(shop.ledger, { itemId: 1, qty: 36 });
  await editItem(shop.ledger, 1, { lotTracking: false });
  await expect(undo(shop.ledger, shipment)).rejects.toMatchObject({ code: 'untracked' });
  await editItem(shop.ledger, 1, { lotTracking: true });
  await undo(shop.ledger, shipment);
  expect((await shop.rows('SELECT lot_id, qty, reverses_id FROM movements WHERE id > 4')).map(Object.values)).toEqual([
    [1, 24, 3],
    [2, 12, 4],
  ]);

  const again = await ship(shop.ledger, { itemId: 1, qty: 36 });
  await archiveItem(shop.ledger, 1);
  await expect(undo(shop.ledger, again)).rejects.toThrow('Olive oil is archived. Bring it back first.');
});

test('a merge needs confirming, and the old lot leads to the new until it holds stock again', async () => {
  const shop = await twoLots();
  const successor = () => shop.read(async (sql) => (await readSuccessor(sql, (await readLot(sql, 2)).lot)).id);
  await expect(correctLot(shop.ledger, { lotId: 2, to: A1 })).rejects.toMatchObject({ code: 'unconfirmed' });
  await correctLot(shop.ledger, { lotId: 2, to: A1, confirmed: true });
  expect((await shop.rows("SELECT lot_id, qty FROM movements WHERE type = 'ADJUST'")).map(Object.values)).toEqual([
    [2, -12],
    [1, 12],
  ]);
  expect(await successor()).toBe(1);
  await receive(shop.ledger, { itemId: 1, ...AL, qty: 1 });
  expect(await successor()).toBe(2);
});

test('a correction moves no stock, and undoing it brings the old identity back', async () => {
  const shop = await twoLots();
  const correction = await correctLot(shop.ledger, { lotId: 2, to: { lotNo: ' B2 ', expiry: null } });
  expect((await shop.lots())[1]).toEqual(['B2', null, 12]);
  await undo(shop.ledger, correction);
  expect((await shop.lots())[1]).toEqual(['Al', '2027-05-31', 12]);
  expect(await shop.rows('SELECT id FROM movements')).toHaveLength(2);
});

test.each([
  ['a merge', A1],
  ["a correction onto a found lot's line", { lotNo: 'FOUND', expiry: null }],
])('%s shows both entries of the open count, and clears them', async (_, to) => {
  const shop = await twoLots();
  await startCount(shop.ledger, null);
  await enterCount(shop.ledger, { itemId: 1, ...AL }, 11);
  await enterCount(shop.ledger, { itemId: 1, ...to }, 23);
  const plan = await shop.read((sql) => planCorrection(repositoryOn(sql), 2, to));
  expect(plan.clearedEntries.map((entry) => entry.counted)).toEqual([11, 23]);
  await correctLot(shop.ledger, { lotId: 2, to, confirmed: true });
  expect(await shop.rows('SELECT id FROM count_lines')).toEqual([]);
});

test('all expired lots are written off only as they were reviewed', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Kimchi', ['K1', '2027-03-01', 4], ['K2', '2027-03-10', 9]);
  const writeOff = (...reviewed) => writeOffExpired(shop.ledger, { reviewed });
  await expect(writeOff({ lotId: 2, qty: 9 })).rejects.toMatchObject({ code: 'stale' });
  await ship(shop.ledger, { itemId, qty: 1, includeExpired: true });
  await expect(writeOff({ lotId: 1, qty: 4 })).rejects.toMatchObject({ code: 'stale' });
  await writeOff({ lotId: 1, qty: 3 });
  expect((await shop.lots()).map((lot) => lot[2])).toEqual([0, 9]);
});
