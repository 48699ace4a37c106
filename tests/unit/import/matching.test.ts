import { describe, expect, test } from 'vitest';

import { archiveItem, editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { undo } from '@/stock/commands/undo';
import { namingKey } from '@/stock/import/choices';

import { apply, listed, previewOf, totals } from '../../support/importing';
import { importInto } from '../../support/lists';
import { openShop } from '../../support/shop';

const [EAN, OTHER_EAN] = ['9521234543213', '9520000000172'];
const items = async (shop) =>
  (await shop.rows('SELECT name, sku, ean13, unit, safety_stock FROM items WHERE archived = 0 ORDER BY id')).map(Object.values);
const goods = (...rows) => listed('in', ...rows.map((row) => ({ qty: 1, expiry: null, ...row })));

test('an item list matches by SKU in any case, then barcode, then name, and a blank leaves the stored value alone', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Oil', sku: 'é-7a', unit: 'bottle', safetyStock: 4 });
  await shop.stock({ name: 'Miso', packs: [{ name: '', size: null, gtin: EAN }] });
  await shop.stock('Crème');
  await shop.stock({ name: 'Salt', sku: 'S' });
  const list = listed(
    'items',
    { name: 'Olive oil', sku: 'É-7A', unit: 'Bottles' },
    { sku: 'M1', ean13: EAN, safetyStock: 0 },
    { name: 'CREME', ean13: OTHER_EAN },
    { name: 'Salt' },
    { name: 'Salt', sku: 'T' },
    { sku: 'X9' },
  );
  expect(await previewOf(shop, list)).toEqual([
    'update: Name: Oil → Olive oil',
    'update: SKU: none → M1',
    `update: Barcode: none → ${OTHER_EAN}`,
    'unchanged: Nothing changes',
    'new: New item · SKU T',
    'error: No item has this SKU or barcode, and a new item needs a name.',
  ]);
  await apply(shop, list);
  expect(await items(shop)).toEqual([
    ['Olive oil', 'é-7a', null, 'bottle', 4],
    ['Miso', 'M1', null, 'ea', 0],
    ['Crème', null, OTHER_EAN, 'ea', 0],
    ['Salt', 'S', null, 'ea', 0],
    ['Salt', 'T', null, 'ea', 0],
  ]);
  expect(await shop.rows('SELECT kind, source, rows_ok, rows_error FROM import_batches')).toEqual([
    { kind: 'ITEMS', source: 'FILE', rows_ok: 4, rows_error: 1 },
  ]);
});

test('a row that could be two items, or contradicts an earlier row, is an error', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Oil', sku: 'A' });
  await shop.stock({ name: 'Oil', gtin14: EAN });
  const rows = [
    { sku: 'A', ean13: EAN },
    { name: 'Miso', sku: 'N/A', safetyStock: 1 },
    { name: 'Halva', sku: 'N/A' },
    { name: 'MISO', safetyStock: 2 },
  ];
  expect(await previewOf(shop, listed('items', ...rows, { name: 'Oil' }))).toEqual([
    `error: This row is Oil, but the barcode ${EAN} belongs to Oil.`,
    'new: New item · SKU N/A · safety stock 1',
    'error: An earlier row gives the SKU N/A to Miso.',
    'error: Safety stock: Row 3 is the same item, and gives another value.',
    'error: 2 items have this name. Choose the one that is meant.',
  ]);
});

test('a sample item is never matched, and a row for an archived item says so', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Oil', sku: 'A' });
  await archiveItem(shop.ledger, await shop.stock({ name: 'Miso', sku: 'B', ean13: EAN }));
  await shop.rows('UPDATE items SET is_sample = 1 WHERE id = 1');
  const archived = 'error: Miso is archived. Bring it back first.';
  expect(
    await previewOf(
      shop,
      listed('items', { name: 'Oil', sku: 'A' }, { name: 'Oil' }, { sku: 'b' }, { ean13: EAN }, { name: 'miso' }),
    ),
  ).toEqual([
    'error: The sample item Oil has the SKU A. Remove the sample data first.',
    'new: New item',
    archived,
    archived,
    archived,
  ]);
});

test('a list of goods only fills blanks', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Oil', sku: 'mine', ean13: EAN, unit: 'bottle', safetyStock: 4 });
  await shop.stock({ name: 'Miso', sku: 'M' });
  await apply(
    shop,
    goods({ name: '1', sku: 'theirs', ean13: EAN, unit: 'ea', safetyStock: 9 }, { name: '2', sku: 'm', ean13: OTHER_EAN }),
  );
  expect(await items(shop)).toEqual([
    ['Oil', 'mine', EAN, 'bottle', 4],
    ['Miso', 'M', OTHER_EAN, 'ea', 0],
  ]);
});

test('an item list changes the unit of an item without history, with its sizes, and of no other', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Cumin', unit: 'g', safetyStock: 500 });
  await shop.stock({ name: 'Rice', unit: 'kg' }, ['', null, 5]);
  const list = listed('items', { name: 'Cumin', unit: 'kg', fractional: true }, { name: 'Rice', fractional: true });
  expect(await previewOf(shop, list)).toEqual([
    'update: Unit: g → kg; Sold by weight: no → yes',
    'error: Sold by weight: Rice has history in whole kg. Change that on the item itself.',
  ]);
  await apply(shop, list);
  expect(await shop.rows('SELECT unit, fractional, safety_stock FROM items WHERE id = 1')).toEqual([
    { unit: 'kg', fractional: 1, safety_stock: 500 },
  ]);
});

test('the item that the owner chooses is remembered for that name and code together, and takes neither', async () => {
  const shop = await openShop();
  const oil = await shop.stock('Oil');
  const theirs = { name: 'OLIO EVO', sku: '1001' };
  await apply(shop, goods(theirs), { items: { [namingKey(theirs)]: oil } });
  await apply(shop, goods({ ...theirs, qty: 2 }, { name: 'Halva', sku: '1001' }));
  expect(await totals(shop)).toEqual({ Oil: 3, Halva: 1 });
  expect((await items(shop))[0]).toEqual(['Oil', null, null, 'ea', 0]);
});

describe('the undo of an import', () => {
  test('takes back its items, their details and its choices, so that the mended list starts afresh', async () => {
    const shop = await openShop();
    const oil = await shop.stock('Oil');
    const before = await items(shop);
    const list = goods({ name: 'Oil', ean13: EAN }, { name: 'Comté', sku: 'C' }, { name: 'Halva' });
    await undo(shop.ledger, (await apply(shop, list, { items: { [namingKey({ name: 'Halva' })]: oil } })).importId);
    expect(await items(shop)).toEqual(before);
    await apply(shop, goods({ name: 'Comté', sku: 'C', unit: 'kg', qty: 1.5 }, { name: 'Halva' }));
    expect(await totals(shop)).toEqual({ Oil: 0, Comté: 1500, Halva: 1 });
  });

  test('leaves an item that has since been used or edited, and a code that another item has taken', async () => {
    const shop = await openShop();
    for (const sku of ['A', 'B']) await shop.stock({ name: `Old ${sku}`, sku });
    await shop.stock({ name: 'Salt', sku: 'C', ean13: EAN });
    const rows = [
      { name: 'New A', sku: 'A' },
      { name: 'New B', sku: 'B' },
      { sku: 'C', ean13: OTHER_EAN },
      { name: 'Used' },
      { name: 'Unused' },
    ];
    const { importId } = await apply(shop, listed('items', ...rows));
    await editItem(shop.ledger, 2, { name: 'My B', ean13: EAN });
    await receive(shop.ledger, { itemId: 4, lotNo: '', expiry: null, qty: 1 });
    await undo(shop.ledger, importId);
    expect((await items(shop)).map(([name, , ean13]) => [name, ean13])).toEqual([
      ['Old A', null],
      ['My B', EAN],
      ['Salt', OTHER_EAN],
      ['Used', null],
    ]);
  });
});

test.each(['02345055', '0000002345055'])(
  'eight digits that are both a UPC-E and an EAN-8 find the item that has %s',
  async (ean13) => {
    const shop = await openShop();
    await shop.stock({ name: 'Gum', ean13 });
    const before = await items(shop);
    await importInto(shop, 'name,ean13,expiry,qty\nChewing gum,02345055,none,3');
    await importInto(shop, 'ean13,safetyStock\n02345055,0');
    expect([await items(shop), await totals(shop)]).toEqual([before, { Gum: 3 }]);
  },
);
