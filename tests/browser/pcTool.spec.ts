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

const paste = (tool, rows) => tool.getByLabel('Paste your list').fill(rows.map((cells) => cells.join('\t')).join('\n'));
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

test('the tool asks what the list leaves open, and its saved file imports', async ({ tool, app, page }) => {
  await paste(tool, [['Miso', '007']]);
  await expect(tool.getByRole('alert')).toContainText('No header row');
  await paste(tool, [
    ['name', 'sku', 'min stock'],
    ['Miso', '007', '1,200'],
  ]);
  await press(tool, 'Thousands: 1200');
  const download = tool.waitForEvent('download');
  await press(tool, 'Save file');

  await app.open('/import');
  await chooseList(page, readFileSync(await (await download).path()), { name: (await download).suggestedFilename() });
  await app.tap('Apply 1 row');
  await expect(app.text('1 new item.')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT name, sku, safety_stock FROM items')).toEqual([
    { name: 'Miso', sku: '007', safety_stock: 1200 },
  ]);
});
