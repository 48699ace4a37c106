import { afterEach, expect, test, vi } from 'vitest';

import { findFault } from '@/database/audit';
import { movementsWorkbook } from '@/features/reports/movementsWorkbook';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { correctLot } from '@/stock/commands/correctLot';
import { deliver } from '@/stock/commands/deliver';
import { order } from '@/stock/commands/order';
import { returnGoods } from '@/stock/commands/returnGoods';
import { postBatch } from '@/stock/commands/batch';
import { archiveItem, editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { loadSamples, removeSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { post } from '@/stock/posting';

import { readReport, rowsOf } from '../../support/reports';
import { openShop } from '../../support/shop';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const report = (shop, period = MARCH, query = {}) => readReport(shop, { period, ...query });

afterEach(() => vi.unstubAllEnvs());

test('turnover is outbound over the average of opening and closing stock', async () => {
  const shop = await openShop({ today: '2027-02-28' });
  const itemId = await shop.stock('Olive oil', ['A1', null, 100]);
  shop.setDay('2027-03-31');
  await ship(shop.ledger, { itemId, qty: 40 });
  shop.setDay('2027-04-01');
  await ship(shop.ledger, { itemId, qty: 25 });
  const [item] = (await report(shop)).items;
  expect(item).toMatchObject({ opening: 100, inbound: 0, outbound: 40, closing: 60 });
  expect(item.turnover).toBe(0.5);
});

test('an item that sold out within the period has no turnover figure, is listed last, and shows though archived', async () => {
  const shop = await openShop();
  await shop.stock('Anchovies', ['A', null, 5]);
  const idle = await shop.stock('Never stocked');
  const pesto = await shop.stock('Pesto', ['P', null, 12]);
  await ship(shop.ledger, { itemId: pesto, qty: 12 });
  await archiveItem(shop.ledger, pesto);
  const { items } = await report(shop);
  expect(items.map((item) => [item.name, item.turnover])).toEqual([
    ['Anchovies', 0],
    ['Pesto', null],
  ]);
  expect((await report(shop, MARCH, { itemId: idle })).items).toMatchObject([{ turnover: null }]);
});

test('merges, count differences and write-offs are neither inbound nor outbound', async () => {
  const shop = await openShop();
  const { ledger } = shop;
  await shop.stock('Olive oil', ['A1', null, 24], ['a1', null, 12]);
  await correctLot(ledger, { lotId: 2, to: { lotNo: 'A1', expiry: null }, confirmed: true });
  await writeOff(ledger, { lotId: 1, qty: 4, reason: 'DAMAGED' });
  await ledger.transact(async (tx) => {
    const [lot] = await tx.lots.byIds([1]);
    return post(tx, { kind: 'COUNT' }, [{ lot, type: 'ADJUST', qty: -2, source: 'COUNT' }]);
  });
  const { totals, items } = await report(shop);
  expect(totals).toEqual({ ea: [36, 0, 4] });
  expect([items[0].closing, items[0].counts]).toEqual([30, -2]);
});

test('a slip that was undone in a later period is in neither, not even in their stock', async () => {
  const shop = await openShop({ today: '2027-02-20' });
  const itemId = await shop.stock('Olive oil', ['A1', null, 10]);
  const slip = await receive(shop.ledger, { itemId, lotNo: 'A1', expiry: null, qty: 9000 });
  shop.setDay('2027-03-02');
  await undo(shop.ledger, slip);
  expect((await report(shop, { from: '2027-02-01', to: '2027-02-28' })).items).toMatchObject([{ inbound: 10, closing: 10 }]);
  expect(await report(shop)).toMatchObject({ units: [], items: [{ opening: 10, inbound: 0, closing: 10 }] });
});

test('unlike units are never added, and whole and weighed items of one unit are', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Pesto', unit: 'jar' }, ['P', null, 12]);
  await shop.stock({ name: 'Flour', unit: 'g' }, ['F', null, 5000]);
  await shop.stock({ name: 'Saffron', unit: 'g', fractional: true }, ['S', null, 2500]);
  expect((await report(shop)).totals).toEqual({ g: [5002.5, 0, 0], jar: [12, 0, 0] });
});

test('returns lower Out, goods sent back lower In, and opening stock is neither, in quantity, value and the export', async () => {
  const shop = await openShop();
  const { ledger } = shop;
  const itemId = await shop.stock({ name: 'Pesto', unit: 'jar' });
  const line = { itemId, lotNo: 'P', expiry: '2027-09-01' };
  const opening = { kind: 'OPENING', day: '2027-03-01', lines: [{ ...line, qty: 5, unitCost: 1 }] };
  await ledger.transact((tx) => postBatch(tx, { records: [opening], source: 'MANUAL' }));
  await deliver(ledger, { day: '2027-03-02', party: 'Genova', reference: 'D1', lines: [{ ...line, qty: 10, unitCost: 2 }] });
  const orderId = await order(ledger, { day: '2027-03-03', party: 'Café', reference: 'O1', lines: [{ itemId, qty: 8 }] });
  await returnGoods(ledger, { orderId, lines: [{ lotId: 1, qty: 2, bin: true }] });
  await writeOff(ledger, { lotId: 1, qty: 3, reason: 'RETURNED' });
  await undo(ledger, await ship(ledger, { itemId, qty: 1 }));

  for (const query of [{}, { itemId }]) {
    expect(await report(shop, MARCH, query)).toMatchObject({
      totals: { jar: [7, 6, 2] },
      money: { bought: 14, sold: 7, waste: 4 },
      items: [{ opening: 5, closing: 4 }],
    });
  }
  const [rows] = await rowsOf(movementsWorkbook(ledger.database, { period: MARCH }));
  expect(rows.map((row) => [...row.slice(0, 4), row[6], row[8]])).toEqual([
    ['2027-03-01', 'Opening stock', null, null, 'P', 5],
    ['2027-03-02', 'Received', 'Genova', 'D1', 'P', 10],
    ['2027-03-03', 'Shipped', 'Café', 'O1', 'P', -8],
    ['2027-03-10', 'Returned by customer', 'Café', 'O1', 'P', 2],
    ['2027-03-10', 'Written off: Damaged', 'Café', null, 'P', -2],
    ['2027-03-10', 'Back to supplier', null, null, 'P', -3],
  ]);
});

test('an item takes its past along to a new unit', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Pesto', unit: 'ea' }, ['P', null, 12]);
  await shop.stock({ name: 'Halva', unit: 'ea' }, ['H', null, 5]);
  const slip = await ship(shop.ledger, { itemId, qty: 9 });
  shop.setDay('2027-03-12');
  await undo(shop.ledger, slip);
  await editItem(shop.ledger, itemId, { unit: 'jar' });
  expect((await report(shop)).totals).toEqual({ ea: [5, 0, 0], jar: [12, 0, 0] });
});

test('sample stock leaves the figures when it is removed, and what was kept stays', async () => {
  const shop = await openShop();
  await loadSamples(shop.ledger, SAMPLE_STOCK);
  const slip = await receive(shop.ledger, { itemId: 2, lotNo: 'X', expiry: null, qty: 7 });
  shop.setDay('2027-03-12');
  await undo(shop.ledger, slip);
  const year = { from: '2026-04-01', to: '2027-03-31' };
  await ship(shop.ledger, { itemId: 1, qty: 1 });
  const { totals, money, bars, items } = await report(shop, year, { itemId: 1 });
  expect([totals, money]).toEqual([{ bottle: [60, 23, 0] }, { bought: 392.4, sold: 147.2, waste: 0 }]);
  await removeSamples(shop.ledger, { keep: [1], discard: [2] });
  expect(await report(shop, year)).toMatchObject({
    totals,
    money,
    bars,
    items: [{ ...items[0], isSample: 0 }],
    hasSamples: false,
  });
  expect(await shop.read(findFault)).toBeNull();
});

test.each(['fastest', 'slowest'])(
  'the table pages through equal turnovers, %s first, with none missed or repeated',
  async (order) => {
    const shop = await openShop({ today: '2027-02-28' });
    for (let number = 0; number < 100; number++) await shop.stock(`Item ${number % 7}`, ['L', null, 7]);
    shop.setDay('2027-03-15');
    for (let itemId = 1; itemId <= 100; itemId++) await ship(shop.ledger, { itemId, qty: 1 + (itemId % 3) });
    const { items } = await report(shop, MARCH, { order });
    const sign = order === 'fastest' ? -1 : 1;
    expect(new Set(items.map((item) => item.id)).size).toBe(100);
    expect(items).toEqual(
      [...items].sort((a, b) => sign * (a.outbound - b.outbound) || a.name.localeCompare(b.name) || a.id - b.id),
    );
  },
);

test.each([
  ['Asia/Seoul', '2027-03-28', '2027-03-27T15:00:00.000Z', '2027-03-28T15:00:00.000Z'],
  ['Asia/Kathmandu', '2027-04-01', '2027-03-31T18:15:00.000Z', '2027-04-01T18:15:00.000Z'],
  ['Australia/Eucla', '2027-03-16', '2027-03-15T15:15:00.000Z', '2027-03-16T15:15:00.000Z'],
  ['America/St_Johns', '2027-03-31', '2027-03-31T02:30:00.000Z', '2027-04-01T02:30:00.000Z'],
  ['Pacific/Marquesas', '2027-12-31', '2027-12-31T09:30:00.000Z', '2028-01-01T09:30:00.000Z'],
  ['Europe/Lisbon', '2027-03-28', '2027-03-28T00:00:00.000Z', '2027-03-28T23:00:00.000Z'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T07:00:00.000Z', '2027-11-08T08:00:00.000Z'],
  ['America/Havana', '2027-03-14', '2027-03-14T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
])('in %s, %s runs from %s to just before %s', async (zone, day, start, end) => {
  vi.stubEnv('TZ', zone);
  const shop = await openShop();
  const itemId = await shop.stock('Olive oil');
  const instants = [start, end].flatMap((instant) => [Date.parse(instant) - 1, Date.parse(instant)]);
  for (const [index, instant] of instants.entries()) {
    shop.clock.set(new Date(instant));
    await receive(shop.ledger, { itemId, lotNo: '', expiry: null, qty: 10 ** index });
  }
  const oneDay = await report(shop, { from: day, to: day });
  expect(oneDay.bars).toMatchObject([{ inbound: 110 }]);
  expect(oneDay.items).toMatchObject([{ opening: 1, closing: 111 }]);
});
