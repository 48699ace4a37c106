import { describe, expect, test } from 'vitest';

import { repositoryOn } from '@/database/repository';
import { effectWords } from '@/features/import/words';
import { correctLot } from '@/stock/commands/correctLot';
import { importList } from '@/stock/commands/importList';
import { undo } from '@/stock/commands/undo';
import { isGood, planImport } from '@/stock/import/plan';

import { importInto, listOf, longList } from '../../support/lists';
import { faultInjector, openShop } from '../../support/shop';

const EAN = '9521234543213';
const receipts = (...rows) => ['name,lotNo,expiry,qty', ...rows].join('\n');
const items = (shop) =>
  shop.rows('SELECT name, sku, ean13, unit, safety_stock FROM items ORDER BY id').then((rows) => rows.map(Object.values));

async function planOf(shop, text) {
  const list = await listOf(text);
  return shop.read((sql) => planImport(repositoryOn(sql), list));
}
const previewOf = async (shop, text) =>
  (await planOf(shop, text)).map((row) => `${row.status}: ${isGood(row) ? effectWords(row).join('; ') : row.reason}`);
const repeatedLines = async (shop, text) =>
  (await planOf(shop, text)).filter((row) => row.receipt?.repeatOf).map((row) => row.line);

describe('matching', () => {
  test('by SKU, then barcode, then name, and a blank leaves the stored value alone', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Oil', sku: '007', unit: 'bottle', safetyStock: 4 });
    await shop.stock({ name: 'Miso', ean13: EAN });
    await shop.stock('Halva');
    const text = `name,sku,ean13,safetyStock\nOlive oil,007,,\n,M1,${EAN},0\nHalva,,,9\nhalva,,,\n,X9,,`;
    expect(await previewOf(shop, text)).toEqual([
      'update: Name: Oil → Olive oil',
      'update: SKU: none → M1',
      'update: Safety stock: 0 → 9',
      'new: New item',
      'error: No item has this SKU or barcode, and a new item needs a name.',
    ]);
    await importInto(shop, text);
    expect(await items(shop)).toEqual([
      ['Olive oil', '007', null, 'bottle', 4],
      ['Miso', 'M1', EAN, 'ea', 0],
      ['Halva', null, null, 'ea', 9],
      ['halva', null, null, 'ea', 0],
    ]);
    expect(await shop.rows('SELECT kind, source, rows_ok, rows_error, operation_id FROM import_batches')).toEqual([
      { kind: 'ITEMS', source: 'FILE', rows_ok: 4, rows_error: 1, operation_id: null },
    ]);
  });

  test('a row that could be two items, or contradicts an earlier row, is an error', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Oil', sku: 'A' });
    await shop.stock({ name: 'Oil', gtin14: EAN });
    expect(await previewOf(shop, `name,sku,ean13\n,A,${EAN}\nOil,,\nMiso,N/A,\nMISO,N/A,\nHalva,N/A,`)).toEqual([
      `error: This row is Oil, but the barcode ${EAN} belongs to Oil.`,
      'error: 2 items have this name. Add a SKU or a barcode.',
      'new: New item · SKU N/A',
      'update: Nothing changes',
      expect.stringMatching(/^error: Name: Row 4 is the same item/),
    ]);
  });

  test('sample and archived items are never matched', async () => {
    const shop = await openShop();
    for (const item of [
      { name: 'Oil', sku: 'A' },
      { name: 'Miso', sku: 'B' },
    ])
      await shop.stock(item);
    await shop.rows('UPDATE items SET is_sample = (id = 1), archived = (id = 2)');
    expect(await previewOf(shop, 'name,sku\nOil,A\nOil,\nMiso,B')).toEqual([
      'error: The sample item Oil has the SKU A. Remove the sample data first.',
      'new: New item',
      'new: New item · SKU B',
    ]);
  });

  test('a receiving list can leave item details as they are', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Oil', sku: 'mine', ean13: EAN });
    await importInto(shop, `name,sku,ean,expiry,qty\nOLIO EVO,theirs,${EAN},none,3`, { keepDetails: true });
    expect([await items(shop), await shop.lots()]).toEqual([[['Oil', 'mine', EAN, 'ea', 0]], [['', null, 3]]]);
  });
});

describe('receipts', () => {
  test('merge as in Receive, create an item once, and are undone as one', async () => {
    const shop = await openShop();
    await shop.stock('Oil', ['A1', '2027-05-31', 36]);
    const text = 'name,lotNo,expiry,qty,unitCost,memo\nOil,A1,2027-05-31,10,4.10,PO 7\nMiso,,none,2\nMiso,,none,2\nHalva,,,1';
    expect(await previewOf(shop, text)).toEqual([
      'update: Adds to lot A1 (31 May 2027): 36 → 46; Unit cost: 4.10',
      'new: New item; Starts the unnumbered lot (No expiry)',
      'update: Adds to the unnumbered lot (No expiry): 2 → 4',
      expect.stringMatching(/^error: The expiry is missing/),
    ]);
    const { operationId } = await importInto(shop, text);
    expect((await items(shop)).map(([name]) => name)).toEqual(['Oil', 'Miso']);
    expect(
      await shop.rows('SELECT type, source, qty, unit_cost, memo FROM movements WHERE operation_id = ?', operationId),
    ).toMatchObject([{ type: 'RECEIVE', source: 'IMPORT', qty: 10, unit_cost: 4.1, memo: 'PO 7' }, { qty: 2 }, { qty: 2 }]);
    await undo(shop.ledger, operationId);
    expect(await shop.lots()).toEqual([
      ['A1', '2027-05-31', 36],
      ['', null, 0],
    ]);
  });

  test('an item with lot tracking off needs no expiry, and takes no lot', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Salt', lotTracking: false });
    expect(await previewOf(shop, receipts('Salt,,,5', 'Salt,L1,2027-05-31,5'))).toEqual([
      'new: Adds to stock: 0 → 5',
      expect.stringMatching(/^error: Salt has lot tracking off/),
    ]);
  });

  test('a row that would overfill its lot is an error, and changes nothing on its item', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Oil', sku: 'A' }, ['', null, 999_999_990]);
    const { rows } = await importInto(shop, 'name,sku,expiry,qty\nRenamed,A,none,10\n,A,none,9');
    expect(rows.map((row) => row.status)).toEqual(['error', 'update']);
    expect([(await items(shop))[0][0], await shop.lots()]).toEqual(['Oil', [['', null, 999_999_999]]]);
  });

  test('the same key is applied once', async () => {
    const shop = await openShop();
    const request = { key: 'once', list: await listOf(receipts('Oil,A,none,1')), source: 'QR', repeats: 'book' };
    const results = await Promise.allSettled([importList(shop.ledger, request), importList(shop.ledger, request)]);
    expect([results.map((result) => result.status), await shop.lots()]).toEqual([['fulfilled', 'rejected'], [['A', null, 1]]]);
  });

  test('a failure at any statement leaves nothing, and the statements do not grow with the rows', async () => {
    const faults = faultInjector();
    const shop = await openShop({ wrapDriver: faults.wrap });
    await shop.stock({ name: 'Old name', sku: 'S1' });
    const before = await shop.dump();
    let statements = 0;
    for (; ; statements++) {
      faults.failAfter(statements);
      const failure = await importInto(shop, longList(3)).then(() => null, String);
      faults.heal();
      if (!failure) break;
      expect([failure, await shop.dump()]).toEqual([expect.stringContaining('storage is full'), before]);
    }
    const start = faults.statements();
    await importInto(shop, longList(3000));
    expect(faults.statements() - start).toBeLessThanOrEqual(statements);
  });
});

describe('importing twice', () => {
  const FOUR = ['Oil,A,none,1', 'Oil,B,none,2', 'Miso,C,none,3', 'Miso,D,none,4'];
  const quantities = async (shop) => (await shop.lots()).map(([, , qty]) => qty);

  test('needs an answer, and books again only if told to', async () => {
    const shop = await openShop();
    await importInto(shop, receipts(...FOUR));
    await expect(importInto(shop, receipts(...FOUR))).rejects.toMatchObject({ code: 'unconfirmed' });
    await expect(importInto(shop, receipts(...FOUR), { repeats: 'leaveOut' })).rejects.toThrow('No row is left');
    expect(await quantities(shop)).toEqual([1, 2, 3, 4]);
    await importInto(shop, receipts(...FOUR), { repeats: 'book' });
    expect(await quantities(shop)).toEqual([2, 4, 6, 8]);
  });

  test('marks from half of the list, and each earlier receipt marks one row', async () => {
    const shop = await openShop();
    await importInto(shop, receipts(...FOUR));
    expect(await repeatedLines(shop, receipts(FOUR[0], 'Oil,B,none,9'))).toEqual([2]);
    expect(await repeatedLines(shop, receipts(FOUR[0], 'Oil,B,none,9', 'Oil,E,none,1'))).toEqual([]);
    expect(await repeatedLines(shop, receipts(FOUR[0], FOUR[0]))).toEqual([2]);
  });

  test.each([1, 3])('a file mended in %i of 4 rows books only those, and then nothing', async (bad) => {
    const shop = await openShop();
    await importInto(shop, receipts(...FOUR.map((row, index) => (index < 4 - bad ? row : row.replace('none', '')))));
    await importInto(shop, receipts(...FOUR), { repeats: 'leaveOut' });
    expect(await quantities(shop)).toEqual([1, 2, 3, 4]);
    expect(await repeatedLines(shop, receipts(...FOUR))).toEqual([2, 3, 4, 5]);
  });

  test('sees through a corrected lot, and forgets an import that was undone', async () => {
    const shop = await openShop();
    const { operationId } = await importInto(shop, receipts(...FOUR));
    await correctLot(shop.ledger, { lotId: await shop.lotId('A'), to: { lotNo: 'A2', expiry: '2027-09-01' } });
    expect(await repeatedLines(shop, receipts(...FOUR))).toEqual([2, 3, 4, 5]);
    await undo(shop.ledger, operationId);
    expect(await repeatedLines(shop, receipts(...FOUR))).toEqual([]);
  });
});
