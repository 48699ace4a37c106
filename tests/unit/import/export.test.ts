import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { read } from 'xlsx';

import { exportRequest } from '@/features/export/exportRequest';
import { shareWorkbook } from '@/features/spreadsheet/shareWorkbook';
import { fakeFiles } from '@/services/files/fake';
import { undo } from '@/stock/commands/undo';

import { importInto, longList, rowsOf } from '../../support/lists';
import { openShop } from '../../support/shop';

const shareExport = (ledger, files, what, onProgress = undefined) =>
  shareWorkbook(files, exportRequest(ledger, what), onProgress);

async function exported(shop, what) {
  const files = fakeFiles();
  await shareExport(shop.ledger, files, what);
  return files.shared[0].bytes();
}

const ITEMS =
  'SELECT name, sku, ean13, gtin14, unit, fractional, category, units_per_box, safety_stock, on_hand FROM items ORDER BY name, sku';

async function stockedShop() {
  const shop = await openShop();
  const codes = { sku: '007', ean13: '036000291452', gtin14: '19521234543210' };
  await shop.stock(
    { name: '=SUM(A1)', ...codes, unit: '@box', unitsPerBox: 12, safetyStock: 1200 },
    ['1E5', '2028-02-29', 1200],
    ['03-04', null, 3],
  );
  await shop.stock({ name: '김치', sku: '+1' }, ['', '2027-01-02', 5]);
  await shop.stock('김치', ['K', '2027-01-02', 6]);
  await shop.stock({ name: 'Comté\u00A0AOP', unit: 'kg', fractional: true, category: 'Cheese', safetyStock: 500 }, [
    'C',
    null,
    4350,
  ]);
  await shop.stock({ name: 'Milk', unit: 'carton', unitsPerBox: 12 }, ['M', null, 5]);
  await shop.stock('Total', ['T', null, 1]);
  return shop;
}

test('exported stock becomes the same items and lots in an empty ledger', async () => {
  const [shop, empty] = [await stockedShop(), await openShop()];
  await importInto(empty, await exported(shop, 'stock'));
  expect(await empty.rows(ITEMS)).toEqual(await shop.rows(ITEMS));
  expect((await empty.lots()).sort()).toEqual((await shop.lots()).sort());
});

test('exported items read back unchanged, with no stock', async () => {
  const [shop, empty] = [await stockedShop(), await openShop()];
  await importInto(empty, await exported(shop, 'items'));
  expect(await empty.rows(ITEMS)).toEqual((await shop.rows(ITEMS)).map((item) => ({ ...item, on_hand: 0 })));
});

test.each(['items', 'stock'])(
  'the %s export holds no sample, and changes nothing in the ledger that it came from',
  async (what) => {
    const shop = await stockedShop();
    await shop.stock('Sample pesto', ['P', null, 3]);
    await shop.rows("UPDATE items SET is_sample = 1 WHERE name = 'Sample pesto'");
    const { rows, importId } = await importInto(shop, await exported(shop, what));
    expect([importId, ...new Set(rows.map((row) => row.status))]).toEqual([null, what === 'items' ? 'unchanged' : 'leftOut']);
  },
);

test('opening stock goes only to items without history, and can come again after an undo', async () => {
  const shop = await openShop();
  await shop.stock('Oil', ['A', null, 5]);
  await shop.stock('Miso');
  expect(await importInto(shop, await exported(shop, 'stock'))).toMatchObject({ importId: null });

  const opening = 'name,lotNo,expiry,onHand\nOil,B,none,9\nMiso,M1,none,2\nMiso,M2,none,3\nHalva,,,0';
  const { rows, importId } = await importInto(shop, opening);
  expect(rows.map((row) => row.status)).toEqual(['leftOut', 'new', 'new', 'new']);
  await undo(shop.ledger, importId);
  await importInto(shop, opening);
  expect(await shop.lots()).toEqual([
    ['A', null, 5],
    ['M1', null, 2],
    ['M2', null, 3],
  ]);
});

test('no cell is a formula, codes are formatted as text, and an expiry is a date', async () => {
  const sheet = read(await exported(await stockedShop(), 'stock'), { dense: true, cellNF: true }).Sheets.Stock['!data'];
  expect(sheet.flat().filter((cell) => cell.f)).toEqual([]);
  expect(sheet[0].at(-1).v).toBe('onHand');
  expect(sheet[1].slice(0, 2)).toMatchObject([
    { t: 's', v: '=SUM(A1)', z: '@' },
    { t: 's', v: '007', z: '@' },
  ]);
  expect(sheet[1].at(-2)).toMatchObject({ t: 'n', w: '2028-02-29' });
});

test('any name and SKU survive the workbook', async () => {
  const pieces = fc.constantFrom(...'<>&"\'=+-@,;\\0 é김', '🍅', '_x0041_', '_x005F_', '&amp;', '<![CDATA[', '</t>');
  const texts = fc
    .sample(fc.array(pieces, { maxLength: 5 }), { seed: 5, numRuns: 200 })
    .map((parts, index) => `${parts.join('')}${index}`);
  const shop = await openShop();
  for (const text of texts) await shop.stock({ name: text, sku: text });
  const pairs = (rows) => rows.map(({ name, sku }) => [name, sku]).sort();
  expect(pairs(await rowsOf(await exported(shop, 'items')))).toEqual(pairs(await shop.rows(ITEMS)));
});

test('an empty export says what to do, and shares nothing', async () => {
  const files = fakeFiles();
  await expect(shareExport((await openShop()).ledger, files, 'stock')).rejects.toThrow('Receive some first');
  expect(files.shared).toEqual([]);
});

/** More items than a page. Namesakes lie across the pages' ends. */
async function longShop() {
  const shop = await openShop();
  const lots = Array.from({ length: 900 }, (_, row) => {
    const item = row % 600;
    const name = `Item ${String(Math.floor(item / 7)).padStart(3, '0')}`;
    return {
      name,
      sku: `S${item}`,
      unit: 'ea',
      fractional: false,
      safetyStock: 0,
      lotNo: `L${row}`,
      expiry: item < 300 ? null : '2027-05-31',
      qty: row + 1,
    };
  }).sort((a, b) => a.sku.slice(1) - b.sku.slice(1));
  await importInto(
    shop,
    [Object.keys(lots[0]), ...lots.map((lot) => Object.values({ ...lot, expiry: lot.expiry ?? 'none' }))].join('\n'),
  );
  return { shop, lots };
}

test('a long export has every lot once and in order, as of its start, and reports its progress', async () => {
  const { shop, lots } = await longShop();
  const [files, shares] = [fakeFiles(), []];
  let meanwhile;
  await shareExport(shop.ledger, files, 'stock', async (share) => {
    shares.push(share);
    meanwhile ??= importInto(shop, longList(5).replaceAll('Item', 'Zucchini').replaceAll(',S', ',Z'));
    await new Promise((resolve) => setTimeout(resolve, 5));
  });
  await meanwhile;
  const bytes = await files.shared[0].bytes();
  expect(await rowsOf(bytes)).toEqual(lots);
  const sheet = read(bytes).Sheets.Stock;
  expect([sheet['!ref'], sheet.K901.w, sheet.L901.v]).toEqual(['A1:L901', '2027-05-31', lots.at(-1).qty]);
  expect(shares.length).toBeGreaterThan(3);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test('an export that is stopped shares nothing', async () => {
  const files = fakeFiles();
  const stop = () => Promise.reject(new Error('Stopped'));
  await expect(shareExport((await stockedShop()).ledger, files, 'stock', stop)).rejects.toThrow('Stopped');
  expect(files.shared).toEqual([]);
});
