import { afterEach, expect, test, vi } from 'vitest';

import { amountsOf, countedOf } from '@/features/reports/figures';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { correctLot } from '@/stock/commands/correctLot';
import { archiveItem, editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { loadSamples, removeSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { post } from '@/stock/posting';

import { readReport } from '../../support/reports';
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
  const { flows, items } = await report(shop);
  expect(amountsOf(flows)).toEqual({ inbound: 36, outbound: 0, waste: 4 });
  expect([items[0].closing, countedOf(items[0])]).toEqual([30, -2]);
});

test('a slip that was undone in a later period is in neither, not even in their stock', async () => {
  const shop = await openShop({ today: '2027-02-20' });
  const itemId = await shop.stock('Olive oil', ['A1', null, 10]);
  const slip = await receive(shop.ledger, { itemId, lotNo: 'A1', expiry: null, qty: 9000 });
  shop.setDay('2027-03-02');
  await undo(shop.ledger, slip);
  expect((await report(shop, { from: '2027-02-01', to: '2027-02-28' })).items).toMatchObject([{ inbound: 10, closing: 10 }]);
  expect(await report(shop)).toMatchObject({ flows: [], items: [{ opening: 10, inbound: 0, closing: 10 }] });
});

test('one unit can be looked at alone', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Pesto', unit: 'jar' }, ['P', null, 12]);
  await shop.stock({ name: 'Flour', unit: 'g' }, ['F', null, 5000]);
  expect(await report(shop, MARCH, { unit: 'jar' })).toMatchObject({
    flows: [
      { unit: 'g', inbound: 5000 },
      { unit: 'jar', inbound: 12 },
    ],
    items: [{ name: 'Pesto' }],
  });
});

test('an item takes its past along to a new unit', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Pesto', unit: 'ea' }, ['P', null, 12]);
  await shop.stock({ name: 'Halva', unit: 'ea' }, ['H', null, 5]);
  const slip = await ship(shop.ledger, { itemId, qty: 9 });
  shop.setDay('2027-03-12');
  await undo(shop.ledger, slip);
  await editItem(shop.ledger, itemId, { unit: 'jar' });
  expect((await report(shop)).flows).toMatchObject([
    { unit: 'ea', inbound: 5, outbound: 0 },
    { unit: 'jar', inbound: 12, outbound: 0 },
  ]);
});

test('sample stock leaves the figures when it is removed, and what was kept stays', async () => {
  const shop = await openShop();
  await loadSamples(shop.ledger, SAMPLE_STOCK);
  const slip = await receive(shop.ledger, { itemId: 2, lotNo: 'X', expiry: null, qty: 7 });
  shop.setDay('2027-03-12');
  await undo(shop.ledger, slip);
  const year = { from: '2026-04-01', to: '2027-03-31' };
  const kept = await report(shop, year, { itemId: 1 });
  expect(amountsOf(kept.flows).inbound).toBeGreaterThan(0);
  await removeSamples(shop.ledger, { keep: [1], discard: [2] });
  expect(await report(shop, year)).toEqual(kept);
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
