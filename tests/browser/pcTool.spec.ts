import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import axe from 'axe-core';

import { expect, test as base } from './cameraApp';
import { chooseList } from './importing';

/** The built tool, opened from disk on a computer with no network. */
const test = base.extend({
  tool: async ({ browser }, use) => {
    const computer = await browser.newContext({
      viewport: { width: 1280, height: 900 },
      isMobile: false,
      hasTouch: false,
      offline: true,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await computer.newPage();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => /^https?:/.test(request.url()) && faults.push(request.url()));
    await page.goto(pathToFileURL(path.resolve('dist/pc-tool.html')).href);
    await use(page);
    await computer.close();
    expect(faults).toEqual([]);
  },
});

async function paste(tool, rows) {
  await tool.evaluate((text) => navigator.clipboard.writeText(text), rows.map((cells) => cells.join('\t')).join('\n'));
  await tool.getByLabel('Paste your list').press('ControlOrMeta+v');
}
const press = (tool, name) => tool.getByRole('button', { name }).click();

async function check(tool, name) {
  if (process.env.SHOTS) await tool.screenshot({ path: path.join(process.env.SHOTS, `${name}.png`) });
  await tool.evaluate(axe.source);
  expect(await tool.evaluate(async () => (await window.axe.run()).violations.map((rule) => rule.id))).toEqual([]);
}

test('a pasted delivery goes through the camera, in parts, and becomes lots', async ({ tool, app, camera }) => {
  const lots = Array.from({ length: 14 }, (_, lot) => [`0${lot}`, `2027-06-${10 + lot}`, lot + 1]);
  await paste(tool, [
    ['Product', 'Batch', 'Best before', 'Qty'],
    ...lots.map((lot) => ['김치 Crème 🍅', ...lot]),
    ['<b>Halva</b>', 'H', 'soon', 1],
  ]);
  await expect(tool.getByRole('alert')).toContainText('1 bad row');
  await expect(tool.getByRole('row').nth(1)).toContainText('<b>Halva</b> — Expiry: “soon” is not a whole date.');
  await check(tool, 'pc-tool');

  await press(tool, 'Show 3 QR codes');
  await expect(tool.getByText('Code 2 of 3')).toBeVisible();
  const pictures = {};
  for (let step = 0; step < 3; step++) {
    await press(tool, 'Next');
    pictures[await tool.locator('#part').textContent()] = await tool.getByRole('img', { name: 'QR code' }).screenshot();
  }
  await check(tool, 'pc-tool-codes');

  await app.open('/scan');
  await camera.show(pictures['Code 3 of 3']);
  await expect(app.text('1 of 3')).toBeVisible();
  await camera.show(pictures['Code 3 of 3'], pictures['Code 1 of 3']);
  await expect(app.text('2 of 3')).toBeVisible();
  await camera.show(pictures['Code 2 of 3']);
  await app.tap('Apply 14 rows');
  await expect(app.text('Imported 14 rows')).toBeVisible();
  const shop = await app.stored();
  expect(await shop.lots()).toEqual(lots);
  expect(await shop.rows('SELECT name, source FROM items, import_batches')).toEqual([{ name: '김치 Crème 🍅', source: 'QR' }]);
});

test('the tool is told its columns once, a second paste replaces the first, and its saved file imports', async ({
  tool,
  app,
  page,
}) => {
  const headings = ['Artikel', 'Nummer', 'Mindestbestand', 'Regal'];
  await paste(tool, [headings, ['Salz', '001', '2', 'A']]);
  await expect(tool.getByText('Choose the column that has the name')).toBeVisible();
  await tool.getByLabel('What is this list?').selectOption('Item list');
  await tool.getByLabel('Artikel', { exact: true }).selectOption('Name');
  await tool.getByLabel('Nummer', { exact: true }).selectOption('SKU');
  await tool.getByLabel('Mindestbestand', { exact: true }).selectOption('Safety stock');
  await check(tool, 'pc-tool-columns');
  await press(tool, 'Show 1 QR code');
  await press(tool, 'Close');

  await paste(tool, [headings, ['Miso', '007', '1,200', 'Backroom']]);
  await press(tool, 'Thousands: 1200');
  await expect(tool.getByText('Item list: 1 row ready.')).toBeVisible();
  const download = tool.waitForEvent('download');
  await press(tool, 'Save file');
  const saved = readFileSync(await (await download).path());
  expect(saved.toString()).not.toContain('Backroom');

  await app.open('/import');
  await chooseList(page, saved, { name: (await download).suggestedFilename() });
  await expect(app.text('Row 2')).toBeVisible();
  await app.tap(/^Apply/);
  await expect(app.button('Done')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT name, sku, safety_stock FROM items')).toEqual([
    { name: 'Miso', sku: '007', safety_stock: 1200 },
  ]);
});
