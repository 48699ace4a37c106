import { expect, test } from 'vitest';

import { readAtRisk } from '@/features/outlook/data/atRisk.repository';
import { orderedQty, readToOrder } from '@/features/outlook/data/toOrder.repository';
import { orderText } from '@/features/outlook/orderSharing';
import { riskWords } from '@/features/outlook/words';
import { deliver } from '@/stock/commands/deliver';
import { hold } from '@/stock/commands/holds';
import { markReduced, setOrderQuantities } from '@/stock/commands/marks';
import { order } from '@/stock/commands/order';
import { undo } from '@/stock/commands/undo';
import { moneyFormat } from '@/stock/rules/money';
import { addedRisk } from '@/stock/rules/outlook';

import { openShop, TODAY } from '../../support/shop';

const toOrder = (shop, today = TODAY) => shop.read((sql) => readToOrder(sql, { today }, 14));
const atRisk = (shop) => shop.read((sql) => readAtRisk(sql, { today: TODAY }));

test('lots at risk come most value first, and a held one is neither at risk nor cover', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Pesto', unit: 'jar', safetyStock: 9 });
  const lines = [
    { itemId, lotNo: 'X', expiry: '2027-03-14', qty: 26, unitCost: 2.35 },
    { itemId, lotNo: 'Y', expiry: '2027-03-29', qty: 10, unitCost: 20 },
  ];
  await deliver(shop.ledger, { day: '2027-02-11', lines });
  await order(shop.ledger, { day: '2027-03-01', lines: [{ itemId, qty: 14 }] });
  expect((await atRisk(shop)).lots.map((lot) => riskWords(lot, moneyFormat(null)))).toEqual([
    'About 2 of 10 will be left on 29 Mar · 40.00',
    'About 10 of 12 will be left on 14 Mar · 23.50',
  ]);
  expect(await shop.read((sql) => readAtRisk(sql, { today: TODAY }, 1))).toMatchObject({
    lots: [{ lotNo: 'Y' }],
    count: 2,
    total: { value: 635_000_000, costed: 2, uncosted: 0 },
  });
  await hold(shop.ledger, 2);
  expect((await atRisk(shop)).lots).toMatchObject([{ lotNo: 'X' }]);
  expect(await toOrder(shop)).toMatchObject([{ available: 12, suggested: 14 }]);
});

test('a weighed lot at risk is valued by its cost per unit', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Comté', unit: 'kg', fractional: true });
  await deliver(shop.ledger, {
    day: '2027-02-11',
    lines: [{ itemId, lotNo: 'M', expiry: '2027-03-14', qty: 1500, unitCost: 20 }],
  });
  expect((await atRisk(shop)).lots).toMatchObject([{ fractional: 1, atRisk: 1500, value: 300_000_000 }]);
});

test('an undone delivery does not make an item old enough for a forecast', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Pesto', ['X', '2027-03-14', 5]);
  const slip = await deliver(shop.ledger, { day: '2027-02-01', lines: [{ itemId, lotNo: 'Z', expiry: null, qty: 1 }] });
  expect((await atRisk(shop)).hasRates).toBe(true);
  await undo(shop.ledger, slip);
  expect(await atRisk(shop)).toMatchObject({ lots: [], count: 0, hasRates: false });
});

test('a delivery with an earlier date adds the risk of the lots that it pushes back', () => {
  const rate = { out: 28, days: 28 };
  const shelf = [{ qty: 10, daysLeft: 9 }];
  expect([4, 29, 200].map((daysLeft) => addedRisk(shelf, { qty: 3, daysLeft }, rate))).toEqual([3, 0, 0]);
});

test('the order list goes by last supplier, and keeps what the owner set until the goods come', async () => {
  const shop = await openShop({ today: '2027-03-08' });
  const oil = await shop.stock({ name: 'Oil', unit: 'bottle', safetyStock: 10, unitsPerBox: 6 });
  const feta = await shop.stock('Feta', ['F', '2027-03-09', 3]);
  const bring = (party, day) => deliver(shop.ledger, { party, day, lines: [{ itemId: oil, lotNo: '', expiry: null, qty: 1 }] });
  await bring('Liguria');
  await bring('Kreta', '2027-03-07');
  await undo(shop.ledger, await bring('Slip'));
  const listed = async (today) => (await toOrder(shop, today)).map((line) => [line.supplier, line.itemId, orderedQty(line)]);
  expect(await listed()).toEqual([
    ['Liguria', oil, 12],
    [null, feta, 0],
  ]);

  await setOrderQuantities(shop.ledger, [{ itemId: oil, qty: 24 }]);
  expect(orderText({ supplier: 'Liguria', day: TODAY, lines: (await toOrder(shop)).slice(0, 1) })).toBe(
    'Order for Liguria, 10 Mar 2027\n• Oil: 24 bottle (4 boxes)',
  );
  expect((await listed('2027-05-01'))[0]).toEqual(['Liguria', oil, 12]);
  await bring('Kreta');
  expect((await listed())[0]).toEqual(['Kreta', oil, 12]);
});

test('a reduced lot loses its mark when more of it is delivered, and not when some is sold', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Pesto', ['X', '2027-03-14', 5], ['Y', '2027-03-15', 5]);
  for (const lotId of [1, 2]) await markReduced(shop.ledger, lotId, true);
  await order(shop.ledger, { lines: [{ itemId, qty: 1 }] });
  await deliver(shop.ledger, { lines: [{ itemId, lotNo: 'Y', expiry: '2027-03-15', qty: 6 }] });
  expect(await shop.rows('SELECT lot_id FROM reduced_lots')).toEqual([{ lot_id: 1 }]);
});
