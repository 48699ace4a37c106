import path from 'node:path';

import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';

import { replaceStoredDatabase } from '../../tools/browser/storedDatabase';
import { expect, test } from './app';

async function trade(shop) {
  const { ledger } = shop;
  shop.setDay('2027-02-20');
  const oil = await shop.stock({ name: 'Olive oil', unit: 'bottle' }, ['A1', '2028-05-31', 100]);
  await shop.stock({ name: 'Stone-ground spelt flour from the mill at Vale de Cambra', unit: 'g' }, ['F', null, 250_000]);
  shop.setDay('2027-03-02');
  await ship(ledger, { itemId: oil, qty: 30 });
  const pesto = await shop.stock({ name: 'Pesto', unit: 'jar' }, ['P1', '2027-04-01', 12]);
  shop.setDay('2027-03-09');
  await receive(ledger, { itemId: oil, lotNo: 'A2', expiry: '2028-06-30', qty: 24 });
  await ship(ledger, { itemId: oil, qty: 10 });
  await ship(ledger, { itemId: pesto, qty: 12 });
  await undo(ledger, await ship(ledger, { itemId: oil, qty: 50 }));
  await writeOff(ledger, { lotId: 1, qty: 4, reason: 'DAMAGED' });
}

const totals = (app) =>
  app
    .text(/^Unit$/)
    .locator('../..')
    .getByRole('row')
    .filter({ hasNotText: 'Unit' });

test('a report shows the totals, bars, waste and turnover of its period', async ({ app, page }) => {
  await app.seed(trade);
  await app.open('/reports');
  await expect(app.text('March 2027').first()).toBeVisible();
  await expect(totals(app)).toHaveText(['bottle24404', 'jar12120']);
  await expect(app.text(/Enter unit costs as you receive/)).toBeVisible();
  await expect(page.getByRole('row', { name: /Damaged/ })).toHaveText('Damaged4 bottle');
  const heights = () => page.locator('svg rect').evaluateAll((bars) => bars.map((bar) => Number(bar.getAttribute('height'))));
  await expect
    .poll(async () => (await heights()).map((height, _, all) => Math.round((height / all[0]) * 30)))
    .toEqual([30, 24, 10]);
  await app.check('reports-month');

  const rows = app.button(/turnover/);
  await expect(rows).toHaveText([
    'Olive oilStock 100 → 80 bottleIn 24 · Out 40 · Waste 40.44turnover',
    /spelt.*0\.00turnover/,
    'PestoStock 0 → 0 jarIn 12 · Out 12—turnover',
  ]);
  await rows.last().scrollIntoViewIfNeeded();
  await app.choose('Slowest first');
  await expect(rows.first()).toContainText('spelt');
  await expect(rows.last()).toBeInViewport();
  await app.check('reports-turnover');

  await app.choose('Week');
  await expect(app.text('8–14 Mar 2027').first()).toBeVisible();
  await expect(totals(app)).toHaveText(['bottle24104', 'jar0120']);
  await expect(app.button('Next week')).toBeHidden();
  await app.choose('jar');
  await app.tap('Previous week');
  await app.tap('Show figures');
  await expect(page.getByRole('row', { name: /^2 Mar/ })).toHaveText('2 Mar 2027120');
  await app.check('reports-week');
});

test('a report narrows to one item and to any days', async ({ app, page }) => {
  await app.seed(trade);
  await app.open('/reports?itemId=1');
  await expect(totals(app)).toHaveText(['bottle24404']);
  await app.choose('Custom');
  await page.locator('input[name="Pick the first day"]').fill('2026-11-01');
  await expect(app.heading('In and out per week')).toBeVisible();
  await expect(totals(app)).toHaveText(['bottle124404']);
  await app.check('reports-custom');

  await app.tap('Olive oil');
  await app.check('reports-item-filter');
  await app.tap('All items');
  await expect(totals(app)).toHaveText(['bottle124404', 'g250,00000', 'jar12120']);
  await page.locator('input[name="Pick the last day"]').fill('2026-10-05');
  await expect(app.text('From 5 Oct 2026')).toBeVisible();
  await expect(app.heading('No stock in this period')).toBeVisible();
  await app.check('reports-empty');

  await app.open('/reports?itemId=99');
  await expect(app.heading('This item no longer exists')).toBeVisible();
});

test('the item filter scrolls through a long list', async ({ app }) => {
  await app.seed(async (shop) => {
    for (let number = 10; number < 60; number++) await shop.stock(`Spice ${number}`);
  });
  await app.open('/reports');
  await app.tap('All items');
  await app.button(/Spice 10/).waitFor();
  await app.scrollTo(app.button(/Spice 59/));
  await app.tap(/Spice 59/);
  await expect(app.button(/turnover/)).toHaveText('Spice 59Stock 0 → 0 eaIn 0 · Out 0—turnover');
});

test('a version 1 ledger is upgraded as it opens, and its history is in the report', async ({ app, page }) => {
  await replaceStoredDatabase(page, app.url, path.resolve('tests/fixtures/v1/ledger.db'));
  await app.open('/reports');
  await expect(totals(app)).toHaveText(['bottle4050', 'ea2400', 'jar1201']);
  await expect(app.button(/turnover/).first()).toHaveText('Olive oilStock 0 → 33 bottleIn 40 · Out 5 · Counts −20.30turnover');
});
