import { expect, test } from 'vitest';

import { readStockValue, readValueSummary } from '@/features/value/data/value.repository';
import { valueWorkbook } from '@/features/value/valueWorkbook';
import { addToDay } from '@/shared/utils/day';
import { amendDelivery } from '@/stock/commands/amend';
import { correctLot } from '@/stock/commands/correctLot';
import { deliver } from '@/stock/commands/deliver';
import { hold, release } from '@/stock/commands/holds';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { moneyFormat } from '@/stock/rules/money';
import { costOf, inCurrency } from '@/stock/rules/value';

import { readReport, rowsOf } from '../../support/reports';
import { testScenarios } from '../../support/scenarios';
import { openShop, TODAY } from '../../support/shop';

testScenarios('figures.json');

const MARCH = { period: { from: '2027-03-01', to: '2027-03-31' } };
const valueOn = async (shop, day = TODAY) => inCurrency((await shop.read((sql) => readStockValue(sql, day))).value, 7);

async function shopWith(details, options) {
  const shop = await openShop(options);
  const itemId = await shop.stock(details);
  const take = (lotNo, qty, unitCost, expiry = null) => receive(shop.ledger, { itemId, lotNo, expiry, qty, unitCost });
  return { ...shop, itemId, take };
}

test.each([
  [null, '1,234.57', '0.0125'],
  ['EUR', '€1,234.57', '€0.0125'],
  ['KRW', '₩1,235', '₩0.0125'],
])('money in %s is rounded once, half up, as it is shown', (currency, amount, cost) => {
  const money = moneyFormat(currency);
  expect([money.amount(costOf(1, 1234.565, { fractional: false })), money.cost(0.0125)]).toEqual([amount, cost]);
});

test('weights are valued exactly, and a huge mistyped cost leaves no trace once undone', async () => {
  const shop = await shopWith({ name: 'Manchego', unit: 'kg', fractional: true });
  await shop.take('A', 462, 12.3457);
  await undo(shop.ledger, await shop.take('B', 999_999_999, 999_999_999));
  expect(await valueOn(shop)).toBe(5.7037134);
});

test('waste is valued at the lot’s cost just before it, whatever comes later that day', async () => {
  const shop = await shopWith('Pesto');
  await shop.take('A', 10, 2);
  await shop.take('A', 10, 4);
  await writeOff(shop.ledger, { lotId: 1, qty: 2, reason: 'DAMAGED' });
  await shop.take('A', 10, 9);
  expect((await readReport(shop, MARCH)).money.waste).toBe(6);
});

test('a cost that is added later values the days and sales since, through a merge', async () => {
  const shop = await shopWith('Pesto', { today: '2027-03-01' });
  const line = { itemId: shop.itemId, lotNo: 'a1', expiry: null, qty: 10 };
  const recordId = await deliver(shop.ledger, { lines: [line] });
  await shop.take('A1', 5, 3);
  shop.setDay('2027-03-05');
  await correctLot(shop.ledger, { lotId: 1, to: { lotNo: 'A1', expiry: null }, confirmed: true });
  await ship(shop.ledger, { itemId: shop.itemId, qty: 4 });
  expect(await shop.read((sql) => readStockValue(sql, '2027-03-01'))).toMatchObject({ costed: 1, uncosted: 1 });
  await amendDelivery(shop.ledger, { recordId, lines: [{ ...line, unitCost: 2 }] });
  expect([await valueOn(shop, '2027-03-01'), await valueOn(shop), (await readReport(shop, MARCH)).money]).toEqual([
    35,
    27,
    { bought: 35, sold: 8, waste: 0 },
  ]);
});

test('a lot with many receipts is valued by as many as cover it', async () => {
  const shop = await shopWith({ name: 'Salt', lotTracking: false });
  for (let day = 1; day <= 20; day++) {
    shop.setDay(addToDay(TODAY, day));
    await shop.take('', 1, day);
  }
  shop.setDay('2027-04-01');
  await ship(shop.ledger, { itemId: shop.itemId, qty: 2 });
  expect(await valueOn(shop, '2027-04-01')).toBe(207);
});

test('today’s value is of what is on the shelf, also of goods that a wrong clock dated in the future', async () => {
  const shop = await shopWith('Feta', { today: '2028-03-10' });
  await shop.take('A', 10, 2.5);
  await hold(shop.ledger, 1);
  shop.setDay(TODAY);
  await shop.take('B', 1, 4);
  const [totals, lots] = await rowsOf(valueWorkbook(shop.ledger.database, TODAY, null, TODAY));
  expect(totals.map((row) => row[1])).toEqual([29, 0, 25]);
  expect(lots.map((row) => row[7])).toEqual([4, 25]);
});

test('a past day has its own expired and held stock apart, whatever became of it, and its file adds up', async () => {
  const shop = await shopWith({ name: 'Feta', unit: 'tub' }, { today: '2027-02-01' });
  await shop.take('OLD', 4, 2.5, '2027-03-20');
  await shop.take('HELD', 2, 3);
  await shop.take('FREE', 1, null);
  await hold(shop.ledger, 2);
  shop.setDay(TODAY);
  await release(shop.ledger, 2);
  await hold(shop.ledger, 3);
  expect((await shop.read((sql) => readValueSummary(sql, TODAY))).held).toEqual({ value: 0, costed: 0, uncosted: 1 });
  await writeOff(shop.ledger, { lotId: 1, qty: 4, reason: 'EXPIRED' });
  await correctLot(shop.ledger, { lotId: 1, to: { lotNo: 'OLD', expiry: '2027-02-20' } });
  const { expired } = await shop.read((sql) => readValueSummary(sql, '2027-02-20'));
  expect(expired.costed).toBe(0);
  expect(await rowsOf(valueWorkbook(shop.ledger.database, '2027-02-28', 'EUR'))).toEqual([
    [
      ['All stock', 16, 2, 1],
      ['Of which expired', 10, 1, 0],
      ['Of which on hold', 6, 1, 0],
    ],
    [
      ['Feta', null, 'OLD', '2027-02-20', 4, 'tub', 2.5, 10, 'Expired'],
      ['Feta', null, 'HELD', null, 2, 'tub', 3, 6, 'On hold'],
      ['Feta', null, 'FREE', null, 1, 'tub', null, null, 'No cost'],
    ],
  ]);
  await expect(rowsOf(valueWorkbook(shop.ledger.database, '2027-01-31', null))).rejects.toThrow('No lot held stock');
});
