import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { assign, NO_HEADER, openPoint } from '@/features/import/columns/layout';
import { layoutUnder, readConfirmed, readSource, remember, suggestedList, suggestionFor } from '@/features/import/listFor';
import { fakeFile } from '@/services/files/fake';

import { apply } from '../../support/importing';
import { listOf, rowsOf, workbook } from '../../support/lists';
import { openShop } from '../../support/shop';

const file = (content) => fakeFile('list', content);
const valuesOf = (list) => list.rows.map((row) => row.values);
const suggestionOn = async (shop, content) => suggestionFor(shop.ledger, await readSource(file(content)));

test.each([
  ['name,sku', 'items'],
  ['name,expiry,qty', 'in'],
  ['Item,Batch,Cases', 'in'],
  ['Item,Qty received', 'in'],
  ['Item,Lot,Net weight (kg)', 'in'],
  ['Item,Weight (kg)', 'items'],
  ['Item,Batch,Units sold', 'out'],
  ['Item,Batch,In stock [High Street]', 'opening'],
  ['Product_Name,Product_ID,Expiration_Date,Stock_Quantity', 'opening'],
  ['name,qty', null],
  ['Date,Item,Qty,SKU', null],
  ['Item,Qty shipped', null],
  ['Item,Batch,Qty,Customer', null],
  ['Order no,Item,Best before,Qty', null],
  ['Item,Batch,Menge', null],
  ['Item,Received,Sold', null],
])('a list headed %s is taken for %s', async (header, kind) => {
  expect(layoutUnder(await readSource(file(`${header}\nMiso`)), 0).kind).toBe(kind);
});

test('a list whose direction is open is not read', async () => {
  expect(await listOf('Item,Qty\nBag,7')).toMatchObject({ id: 'columns', message: expect.stringMatching(/came in or went out/) });
});

test.each([
  ['Quantity (kg)', '', { qty: 3, unit: 'kg' }],
  ['Qty in g', 'grams', { qty: 3, unit: 'grams' }],
  ['Qty [sacks]', '', { qty: 3, unit: 'sacks' }],
  ['Qty (units)', 'jar', { qty: 3, unit: 'jar' }],
  ['Quantity (cases)', 'jar', { cases: 3, unit: 'jar' }],
  ['Quantity (required)', '', { qty: 3 }],
  ['On hand (High Street)', '', { qty: 3 }],
])('3 under %s with the unit “%s” is %j', async (heading, unit, values) => {
  expect(await rowsOf(`name,lot,unit,${heading}\nMiso,,${unit},3`)).toEqual([{ name: 'Miso', ...values }]);
});

test.each([
  ['Quantity (kg)', 'g', 'kg'],
  ['Qty in kg', 'sack', 'kg'],
  ['Qty (units)', 'case', 'units'],
])('under %s, the unit “%s” is left to the owner', async (heading, unit, said) => {
  const { rows } = await listOf(`name,lot,unit,${heading}\nMiso,,${unit},500`);
  expect(rows[0].faults).toMatchObject([{ field: 'unit', units: [said, unit] }]);
});

test('a cost beside a column of cases is asked about, and booked for each unit either way', async () => {
  const text = 'Item,Lot,Expiry,Cases,Units per case,Unit cost\nOil,A,none,3,12,7.20';
  expect(await listOf(text)).toMatchObject({ id: 'costOf' });
  const shop = await openShop();
  await apply(shop, await suggestedList(shop.ledger, file(text)));
  await apply(shop, await listOf(text, { costOf: 'single' }), { repeats: 'book' });
  expect((await shop.rows('SELECT qty, unit_cost FROM movements')).map(Object.values)).toEqual([
    [36, 0.6],
    [36, 7.2],
  ]);
});

test('“Units” is the quantity or the unit, as its values show', async () => {
  expect(await rowsOf('Item,Lot,Units\nMiso,,3')).toEqual([{ name: 'Miso', qty: 3 }]);
  expect(await rowsOf('Item,Lot,Qty,Units\nMiso,,3,kg')).toEqual([{ name: 'Miso', qty: 3, unit: 'kg' }]);
});

test('a bad row keeps its other cells, and has a fault for each bad one', async () => {
  expect((await listOf('Supplier,Ref,Date,name,expiry,qty\nMill,D7,2027-03-09,Miso,soon,')).rows).toMatchObject([
    {
      values: { party: 'Mill', reference: 'D7', day: '2027-03-09', name: 'Miso' },
      faults: [{ field: 'expiry' }, { field: 'qty' }],
    },
  ]);
});

test('two columns for one role are left to the owner', async () => {
  const source = await readSource(file('name,Best before,Use by,qty\nMiso,2027-05-01,2027-06-01,1'));
  const layout = layoutUnder(source, 0);
  expect(openPoint(layout)).toMatch(/“Best before” or “Use by”/);
  expect(openPoint(assign(layout, 1, null))).toMatch(/could be “Use by”/);
  expect(assign(layout, 2, 'expiry')).toMatchObject({ columns: { expiry: 2 }, doubts: [] });
});

const GERMAN = { name: 'Artikel', lotNo: 'Charge', expiry: 'MHD', qty: 'Menge in kg' };
const CELLS = { Artikel: 'Käse, alt', Charge: 'L1', MHD: '31.05.2027', 'Menge in kg': '2,5', Anschrift: 'Mühlweg 1' };
const CHEESE = { name: 'Käse, alt', lotNo: 'L1', expiry: '2027-05-31', qty: 2.5, unit: 'kg' };
const german = (headings, title = '') =>
  title + [headings, headings.map((heading) => CELLS[heading])].map((row) => row.join(';')).join('\n');

test('a choice is remembered for its headings in any order, under any title, and holds no cell', async () => {
  const shop = await openShop();
  const first = german(Object.keys(CELLS), 'Lieferung 4471, Mühle\n');
  expect(await suggestionOn(shop, first)).toMatchObject({ settled: false, layout: { headerAt: 1, kind: null, columns: {} } });
  expect(valuesOf(await suggestedList(shop.ledger, file(first), { kind: 'in', columns: GERMAN }))).toEqual([CHEESE]);
  expect(JSON.stringify(await shop.rows('SELECT * FROM list_layouts'))).not.toMatch(/hlweg|L1|4471/i);

  const orders = fc.shuffledSubarray(Object.keys(CELLS), { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(orders, fc.constantFrom('', 'Items\n\n'), fc.boolean(), async (headings, title, asWorkbook) => {
      const text = german(headings, title);
      const content = asWorkbook ? workbook({ A: text.split('\n').map((line) => line.split(';')) }) : text;
      expect(await suggestionOn(shop, content)).toMatchObject({ settled: true });
      expect(valuesOf(await suggestedList(shop.ledger, file(content)))).toEqual([CHEESE]);
    }),
    { seed: 4, numRuns: 30 },
  );
  expect(await suggestionOn(shop, german(Object.keys(CELLS).slice(0, 4)))).toMatchObject({ settled: false });
});

test('a changed choice replaces the remembered one, but the app’s own headings always mean the same', async () => {
  const shop = await openShop();
  for (const kind of ['in', 'out']) await suggestedList(shop.ledger, file('Item,Qty\nMiso,1'), { kind });
  expect((await suggestedList(shop.ledger, file('Item,Qty\nOil,2'))).kind).toBe('out');
  await suggestedList(shop.ledger, file('name,expiry,qty\nMiso,none,1'), { kind: 'opening' });
  expect(await suggestionOn(shop, 'name,expiry,qty\nOil,none,2')).toMatchObject({ settled: true, layout: { kind: 'in' } });
});

test.each([
  ['Barcode,Qty', true],
  ['Date,Item,Qty', true],
  ['Item,Sold', false],
  ['Item,Qty,Net sales', false],
])('the direction of a second list headed %s is asked again: %s', async (headings, asksDirection) => {
  const shop = await openShop();
  const text = `${headings}\n${headings.replace(/[^,]+/g, '7')}`;
  await suggestedList(shop.ledger, file(text), { kind: 'out' });
  expect(await suggestionOn(shop, text)).toMatchObject({ asksDirection, settled: !asksDirection });
});

test('headings that have been booked both ways are asked about each time, and a mere change of mind is not', async () => {
  const shop = await openShop();
  const text = 'Barcode,Qty,Price\n96385074,1,2';
  const source = await readSource(file(text));
  const choose = (kind, booked) =>
    remember(shop.ledger, source, { layout: { ...layoutUnder(source, 0), kind }, answers: {}, settled: false }, booked);
  await choose('in', false);
  await choose('out', true);
  expect(await suggestionOn(shop, text)).toMatchObject({ settled: true, layout: { kind: 'out' } });
  for (const [kind, booked] of [
    ['in', false],
    ['in', true],
    ['out', true],
  ]) {
    await choose(kind, booked);
    expect(await suggestionOn(shop, text)).toMatchObject({ asksDirection: true, layout: { kind: null, columns: { qty: 1 } } });
  }
});

test('a column that was a delivery’s expiry is confirmed again before the list may be read as sales', async () => {
  const shop = await openShop();
  const text = 'Item,Qty,Date\nMiso,1,2027-03-01';
  const source = await readSource(file(text));
  for (const [kind, role] of [
    ['out', 'day'],
    ['in', 'expiry'],
  ]) {
    const layout = assign({ ...layoutUnder(source, 0), kind }, 2, role);
    await remember(shop.ledger, source, { layout, answers: {}, settled: false }, true);
  }
  expect(await suggestionOn(shop, text)).toMatchObject({ asksDirection: false, settled: false, layout: { kind: null } });
});

test.each([
  ['the till', 'Date,Item,Qty sold\n03/02/2027,Miso,1', 'dayOrder', { rows: [{ values: { day: '2027-03-02' } }] }],
  ['a supplier', 'Best before,Item,Qty\n03/02/2028,Miso,1', 'dateOrder', { id: 'dateOrder' }],
])('the order of day and month is asked once only of the owner’s own sales: %s', async (_, text, id, next) => {
  const shop = await openShop();
  const source = await readSource(file(text));
  await readConfirmed(shop.ledger, source, { layout: layoutUnder(source, 0), answers: { [id]: 'monthFirst' }, settled: false });
  expect(await suggestedList(shop.ledger, file(text))).toMatchObject(next);
});

test('a list without headings is read from its first row, and not remembered', async () => {
  const shop = await openShop();
  const source = await readSource(file('96385074,4\n9521234543213,1'));
  const layout = assign(assign({ ...layoutUnder(source, NO_HEADER), kind: 'out' }, 0, 'ean13'), 1, 'qty');
  expect(valuesOf(await readConfirmed(shop.ledger, source, { layout, answers: {}, settled: false }))).toMatchObject([
    { qty: 4 },
    { qty: 1 },
  ]);
  expect(await shop.rows('SELECT * FROM list_layouts')).toEqual([]);
});

test('one cancelled line does not cancel the rest of its order', async () => {
  const text = 'Order,Status,Item,Sold\n7,Cancelled,Miso,1\n7,Sent,Oil,1\n8,Cancelled,Salt,1\n8,,Halva,1';
  expect(await listOf(text)).toMatchObject({ rows: [{ label: 'Oil' }], notes: ['Skipped as cancelled: row 2, 4, 5.'] });
});

test('a cancelled receipt does not cancel another day’s with the same number', async () => {
  const text =
    'Date,Order,Void,Item,Sold\n2027-03-08 09:00,1,yes,Miso,1\n2027-03-08 09:01,1,,Salt,1\n,1,,Halva,1\n2027-03-09 09:00,1,,Oil,1';
  expect((await listOf(text)).rows).toMatchObject([{ label: 'Oil' }]);
});
