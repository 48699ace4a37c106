import { readFileSync } from 'node:fs';

import { redirectSystemPath } from '@/features/import/openWith';

import { stockedShop } from '../support/backup';
import { totals } from '../support/importing';
import { longList } from '../support/lists';
import { expect, test } from './app';
import { chooseList, chooseNewList } from './importing';

const stockOil = (shop) => shop.stock({ name: 'Olive oil', sku: '007', unit: 'bottle' }, ['A1', '2027-05-31', 36]);
const lotsOf = async (app) => (await app.stored()).lots();

const delivery = (tahiniExpiry) => `Product name,Item code,Batch,Best before,Quantity,Price
OLIO EVO 500ML,007,A1,2027-05-31,10,4.10
"Crème de marrons, 250 g",CM-250,1E5,05/2028,"1,200",2.35
Tahini,,T9,${tahiniExpiry},4,3.00`;

test('a delivery is previewed and applied, and its mended file books only the mended row', async ({ app, page }) => {
  await app.seed(stockOil);
  await app.open('/import');
  await app.check('import-guide');
  await chooseNewList(app, page, delivery('2027-02-30'));
  await expect(app.text('Adds to lot A1 (31 May 2027): 36 → 46')).toBeVisible();
  await expect(app.text('1 column ignored: “Price”.')).toBeVisible();
  await expect(app.text('OLIO EVO')).toHaveCount(0);
  await expect(app.text('not a real date')).toBeVisible();
  await app.tap('Supplier');
  await app.field('Name of the supplier').fill('Olio Srl');
  await app.tap('Add “Olio Srl”');
  await expect(app.heading('Delivery · Olio Srl · 10 Mar 2027')).toHaveCount(2);
  await app.check('import-preview');
  await app.button('Apply 2 rows').dblclick();
  await expect(app.text('1 delivery, 1 new lot, 1 new item')).toBeVisible();
  await app.check('import-summary');
  const booked = [
    ['A1', '2027-05-31', 46],
    ['1E5', '2028-05-31', 1200],
  ];
  expect(await lotsOf(app)).toEqual(booked);

  await app.tap('Fix them now');
  await app.tap(/^Tahini/);
  await app.field('Expiry').fill('20270630');
  await app.check('import-mend-expiry');
  await app.tap('Use this');
  await app.tap('Apply 1 row');
  await app.tap('Undo this import');
  await app.tap('Undo import');
  await expect(app.text('Import undone')).toBeVisible();

  await app.open('/import');
  await chooseList(page, delivery('2027-06-30'));
  await expect(app.text('Booked 10 Mar 2027')).toHaveCount(2);
  await expect(app.button(/^Apply/)).toBeHidden();
  await app.check('import-repeats');
  await app.choose('Book them again');
  await expect(app.button('Apply 3 rows')).toBeVisible();
  await app.choose('Leave them out');
  await app.tap('Apply 1 row');
  await expect(app.text('2 rows left out')).toBeVisible();
  expect(await lotsOf(app)).toEqual([...booked, ['T9', '2027-06-30', 0], ['T9', '2027-06-30', 4]]);
  expect(await totals(await app.stored())).toEqual({ 'Olive oil': 46, 'Crème de marrons, 250 g': 1200, Tahini: 4 });
  await app.tap('Done');
  await expect(app.text('Expired lots')).toBeVisible();
});

test('10,001 rows are refused, and 10,000 import with progress and a screenful of rows', async ({ app, page }) => {
  await app.open('/import');
  await chooseList(page, longList(10_001));
  await expect(page.getByRole('alert')).toContainText('more than 10,000 rows');
  await app.check('import-refused');

  await page.evaluate(() => {
    window.progress = new Set();
    new MutationObserver(() => {
      const bar = document.querySelector('[role=progressbar][aria-valuenow]');
      if (bar) window.progress.add(`${bar.ariaLabel} ${bar.ariaValueNow}`);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await chooseList(page, longList(10_000));
  await expect(app.text('Row 2 ·').first()).toBeVisible();
  expect(await app.text(/^Row \d+/).count()).toBeLessThan(100);
  await app.tap('Apply 10,000 rows');
  await expect(app.text('Imported 10,000 rows')).toBeVisible();
  const steps = await page.evaluate(() => [...window.progress]);
  for (const label of ['Reading', 'Saving']) expect(steps.some((step) => step.startsWith(label))).toBe(true);
  expect(await (await app.stored()).rows('SELECT count(*) AS lots, sum(qty) AS units FROM lots')).toEqual([
    { lots: 10_000, units: 20_000 },
  ]);
});

test('the empty Home imports a workbook, and loads the spreadsheet code only then', async ({ app, page }) => {
  const loaded = [];
  page.on('response', (response) => response.url().endsWith('.js') && loaded.push(response.text().catch(() => '')));
  const hasSheetJs = async () => (await Promise.all(loaded)).some((script) => script.includes('sharedStrings'));
  await app.open();
  await expect(app.button('Import file')).toBeVisible();
  expect(await hasSheetJs()).toBe(false);
  await chooseNewList(app, page, readFileSync('tests/fixtures/imports/workbook.xlsx'), {
    name: 'stock.xlsx',
    button: 'Import file',
  });
  await app.tap('Apply 2 rows');
  expect(await hasSheetJs()).toBe(true);
  await app.tap('Done');
  await expect(app.text('Expired lots')).toBeVisible();
  expect(await lotsOf(app)).toEqual([
    ['12', '2027-05-31', 6],
    ['0012', '2028-02-29', 36],
  ]);
});

test('both exports read back, and the stock export adds nothing to the stock that it came from', async ({ app, page }) => {
  await app.seed(stockOil);
  for (const [what, effect] of [
    ['items', 'Nothing changes'],
    ['stock', 'opening stock is not added'],
  ]) {
    await app.open('/settings');
    const download = page.waitForEvent('download');
    await app.tap(new RegExp(`Export ${what}`));
    expect((await download).suggestedFilename()).toBe(`${what}-2027-03-10.xlsx`);
    const bytes = readFileSync(await (await download).path());
    await app.tap('Done');
    await app.tap(/Import file/);
    await chooseList(page, bytes, { name: `${what}.xlsx` });
    await expect(app.text(effect)).toBeVisible();
  }
  await expect(app.button(/^Apply/)).toBeHidden();
  await app.check('import-opening-stock');
});

test('an export shows its progress and can be cancelled, and an empty one says what to do', async ({ app, page }) => {
  await app.seed((shop) => shop.stock('Miso'));
  await app.open('/settings');
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await app.tap(/Export stock/);
  await expect(page.getByRole('alert')).toContainText('Receive some first');
  await app.check('export-empty');
  await app.tap('OK');

  // The export waits for its code, which is held back here.
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/sheetJs-*.js', (route) => held.then(() => route.fallback()));
  await app.tap(/Export items/);
  await expect(page.getByRole('progressbar', { name: 'Making the file' })).toBeVisible();
  await app.check('export-progress');
  await app.tap('Cancel');
  release();
  await app.tap(/Export items/);
  await app.tap('Done');
  await expect.poll(() => downloads).toEqual(['items-2027-03-10.xlsx']);
});

test('"open with" gets the address with its escapes, and hands a backup without a name on to Restore', async ({ app, page }) => {
  // The web build opens no file: or content: address, so a data: address takes its place in the link.
  const linkTo = (address) => redirectSystemPath({ path: `content:${address}` }).replace('content%3A', '');
  await app.open(linkTo('data:,name%0AFish%20%26%20chips%20%231%2520'));
  await expect(app.text('Fish & chips #1%20')).toBeVisible();

  await app.open('/import?from=qr');
  await expect(page.getByRole('alert')).toContainText('Scan its codes again');
  await chooseList(page, await (await stockedShop()).backup(), { name: 'document' });
  await expect(app.button('Restore')).toBeEnabled();
});
