import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { DELIVERY } from '@/features/receive/deliveryKind';
import { filledBy } from '@/features/receive/receiptLine';
import { totalOf } from '@/features/recordForm/lines';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { hold } from '@/stock/commands/holds';
import { editItem } from '@/stock/commands/items';
import { order } from '@/stock/commands/order';
import { undo } from '@/stock/commands/undo';

import { openForm } from '../../support/forms';
import { openShop } from '../../support/shop';

vi.mock('expo-router', () => ({}));

const OIL = { name: 'Olive oil', unit: 'bottle', ean13: '9521234543213', gtin14: '19521234543210', unitsPerBox: 12 };
const BRIE = { name: 'Brie', unit: 'kg', fractional: true, gtin14: '99521234543216' };
const CASE = `(01)${OIL.gtin14}`;
const CHEESE = `(01)${BRIE.gtin14}`;

async function receiving(...items) {
  const shop = await openShop();
  for (const item of items) await shop.stock(item);
  return { shop, form: await openForm(shop, DELIVERY) };
}

const linesOf = (form) => form.views().map(({ request }) => request && [request.lotNo, request.expiry, request.qty]);

test('the same code adds to its line, another lot is another line, and each unit has its own total', async () => {
  const { form } = await receiving(OIL, BRIE);
  await form.scan(`${CASE}(17)270831(10)A`, `${CHEESE}(3103)000462(17)270401(10)C`, `${CASE}(17)270831(10)B`);
  await form.scan(`${CASE}(17)270831(10)A`, `${CHEESE}(3103)001001(17)270401(10)C`);
  expect(linesOf(form)).toEqual([
    ['A', '2027-08-31', 24],
    ['C', '2027-04-01', 1463],
    ['B', '2027-08-31', 12],
  ]);
  form.edit({ unitCost: '2,50' });
  const entries = form.now().lines.map((line, index) => ({ line, facts: form.factsOf(line), view: form.views()[index] }));
  expect(totalOf(entries)).toEqual({ words: '3 lines · 36 bottle + 1.463 kg', cost: 60e7, uncosted: 2 });
});

test('however the labels are split over symbols, each case is counted once, in its own lot', async () => {
  const { shop } = await receiving(OIL);
  const symbolsOf = {
    whole: (date, lot) => [`${CASE}(17)${date}(10)${lot}`],
    lotApart: (date, lot) => [`${CASE}(17)${date}`, `(10)${lot}`],
    bothApart: (date, lot) => [CASE, `(17)${date}(10)${lot}`],
    eachWithBarcode: (date, lot) => [`${CASE}(17)${date}`, `${CASE}(10)${lot}`],
    secondSeenTwice: (date, lot) => [`${CASE}(17)${date}`, `(10)${lot}`, `(10)${lot}`],
  };
  const label = fc.tuple(
    fc.constantFrom(...Object.values(symbolsOf)),
    fc.constantFrom('270831', '271201'),
    fc.constantFrom('A', 'B'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(label, { minLength: 1, maxLength: 6 }), async (labels) => {
      const form = await openForm(shop, DELIVERY);
      const expected = {};
      for (const [symbols, date, lot] of labels) {
        await form.scan(...symbols(date, lot));
        expected[`${lot} ${date}`] = (expected[`${lot} ${date}`] ?? 0) + 12;
      }
      const lines = linesOf(form).map(([lot, expiry, qty]) => [`${lot} ${expiry.slice(2).replaceAll('-', '')}`, qty]);
      expect(lines.sort()).toEqual(Object.entries(expected).sort());
    }),
    { seed: 12, numRuns: 60 },
  );
});

test('a second symbol needs its first, and never changes another case’s lot', async () => {
  const { form } = await receiving(OIL);
  await expect(form.scan('(10)A')).rejects.toThrow('does not say which item');
  await form.scan(`${CASE}(17)270831(10)A`);
  await expect(form.scan('(10)B')).rejects.toThrow('another case');
  expect(linesOf(form)).toEqual([['A', '2027-08-31', 12]]);
});

test('on a line’s own screen a new date does not keep the last case’s lot, and a typed quantity stays', async () => {
  const { form } = await receiving(OIL);
  await form.choose(1);
  const fill = (code) => form.edit((line, { item }) => filledBy(line, item, code));
  fill({ lotNo: 'A', expiry: '2027-08-31', qty: 12 });
  fill({ expiry: '2027-12-01', qty: 6 });
  expect(linesOf(form)).toEqual([['', '2027-12-01', 6]]);
  form.edit({ qty: '2 cases + 3' });
  fill({ lotNo: 'B', qty: 12 });
  expect(linesOf(form)).toEqual([['B', '2027-12-01', 27]]);
});

test('a weighed case whose code has no weight is said to have added none, until its second symbol gives it', async () => {
  const { form } = await receiving(BRIE);
  expect(await form.scan(`${CHEESE}(3103)000462(17)270401(10)C`)).toBeNull();
  expect(await form.scan(`${CHEESE}(17)270401(10)C`)).toContain('No quantity was added to Brie');
  expect(await form.scan('(3103)000500', '(3103)000500')).toBeNull();
  expect(linesOf(form)).toEqual([['C', '2027-04-01', 962]]);
});

test('a scan never replaces a quantity that cannot be read', async () => {
  const { form } = await receiving(OIL);
  await form.scan(`${CASE}(17)270831(10)A`);
  form.edit({ qty: '1.5' });
  await expect(form.scan(`${CASE}(17)270831(10)A`)).rejects.toThrow(/^Olive oil: Whole numbers/);
  expect(form.now().lines[0].qty).toBe('1.5');
});

test('a past date is said for an item without lot tracking, and a held number in any case and with any date', async () => {
  const { shop } = await receiving({ ...BRIE, lotTracking: false });
  await shop.stock(OIL, ['a7', '2027-05-31', 1]);
  await hold(shop.ledger, await shop.lotId('a7'));
  const form = await openForm(shop, DELIVERY);
  await form.scan(`${CHEESE}(3103)000462(17)270301(10)C`, `${CASE}(17)270831(10)A7`, `${CASE}(17)270831(10)A8`);
  expect(form.views().map((view) => view.warning)).toEqual([
    'The scanned date, 1 Mar 2027, has passed. With lot tracking off, no date is kept.',
    'This lot is on hold. It can be received, but not shipped.',
    null,
  ]);
  expect(linesOf(form)[0]).toEqual(['', null, 462]);
});

test('a delivery that is more than will sell in time says so, and the last cost that stands is offered', async () => {
  const shop = await openShop({ today: '2027-03-01' });
  const itemId = await shop.stock(OIL);
  const receipt = { itemId, lotNo: 'A', expiry: '2027-03-14', qty: 13, unitCost: 4 };
  await deliver(shop.ledger, { lines: [receipt] });
  await undo(shop.ledger, await deliver(shop.ledger, { lines: [{ ...receipt, unitCost: 400 }] }));
  await order(shop.ledger, { lines: [{ itemId, qty: 10 }] });
  shop.setDay('2027-03-10');
  const form = await openForm(shop, DELIVERY);
  // One a day for the ten days to the 19th, of which the three in stock take three.
  await form.scan(`${CASE}(17)270319(10)B`);
  expect(form.views()[0].warning).toContain('about 5 of 12 bottle will expire unsold');
  form.edit({ qty: '7' });
  expect(form.views()[0].warning).toBeNull();
  expect(form.now().facts.get(itemId).lastCost).toBe(4);

  // A second lot would sell by itself, but not on top of the first.
  await form.scan(`${CASE}(17)270318(10)C`);
  form.edit({ qty: '6' }, 1);
  expect(form.views().map((view) => view.warning)).toEqual([null, expect.stringContaining('about 6 of 6 bottle')]);
  form.edit({ qty: '1' });
  expect(form.views().map((view) => view.warning)).toEqual([null, null]);
});

test('a link can start a delivery with its supplier and lines, each of which still needs its expiry', async () => {
  const { shop } = await receiving(OIL, { ...BRIE, lotTracking: false });
  const form = await openForm(shop, DELIVERY, { party: 'Delfino', lines: '1:24,2:4350,9:1' });
  expect(form.now()).toMatchObject({ step: 'list', heading: { party: 'Delfino' }, lines: [{ qty: '24' }, { qty: '4.35' }] });
  expect(linesOf(form)).toEqual([null, ['', null, 4350]]);
});

test('an amendment keeps a line in its lot where that was counted since, or its item no longer tracks lots', async () => {
  const { shop } = await receiving('Jam', 'Tea', 'Salt');
  const lines = [1, 2, 3].map((itemId) => ({ itemId, lotNo: 'A', expiry: null, qty: 5 }));
  const id = await deliver(shop.ledger, { lines });
  await order(shop.ledger, { lines: [{ itemId: 1, qty: 5 }] });
  await editItem(shop.ledger, 1, { lotTracking: false });
  await startCount(shop.ledger, null);
  await enterCount(shop.ledger, { itemId: 2, lotNo: 'A', expiry: null }, 5);
  await applyCount(shop.ledger);

  const form = await openForm(shop, DELIVERY, { amend: String(id) });
  expect(form.now().lines.map((line) => line.locked)).toEqual([true, true, false]);
  form.edit({ qty: '6' }, 2);
  await form.save();
  expect((await shop.lots()).map((lot) => lot[2])).toEqual([0, 5, 6]);
});
