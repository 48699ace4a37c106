import { readFileSync } from 'node:fs';

import { read, utils } from 'xlsx';

import { changeSettings } from '@/database/stores/settings';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { loadSamples } from '@/stock/commands/samples';

import { auditorOf, total } from '../support/auditor';
import { expect, test } from './app';

/** Half a cent rounds up, which a float alone cannot be trusted to do. */
const toCents = (amount) => (amount + 1e-9).toFixed(2);

async function sampleShop(shop) {
  await loadSamples(shop.ledger, SAMPLE_STOCK);
  await changeSettings(shop.ledger.database, { currency: 'EUR' });
  return auditorOf(shop);
}

async function sharedWorksheets(page, share) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  const { Sheets } = read(readFileSync(await download.path()));
  return Object.values(Sheets).map((sheet) => utils.sheet_to_json(sheet, { header: 1 }));
}

test('the month-end value is shared in three taps from Home', async ({ app, page }) => {
  const auditor = await app.seed(sampleShop);
  const valueOn = (day) => toCents(total(auditor.lotsOn(day), (lot) => lot.value));
  await app.open();
  await expect(app.button(/^Stock value/)).toContainText(`€${valueOn('2027-03-10')}`);
  const [totals, lots] = await sharedWorksheets(page, async () => {
    await app.tap(/^Stock value/);
    await app.choose('End of February');
    await app.tap('Share as xlsx');
  });
  expect(totals[1].slice(0, 2)).toEqual(['All stock', Number(valueOn('2027-02-28'))]);
  expect(toCents(total(lots.slice(1), (row) => row[7]))).toBe(valueOn('2027-02-28'));
  await app.tap('Done');

  await app.choose('Today');
  await app.tap(/^Kimchi/);
  await expect(app.button(/Lot K0907/)).toContainText('4 pack at €3.10');
  await app.check('value');
  await app.tap('Back');
  await app.tap('Reports');
  await app.tap('Previous month');
  await expect(app.text('These figures include sample stock.')).toBeVisible();
  await expect(page.getByRole('row', { name: /^Expired/ })).toHaveText('Expired4 pack, 2 tub€16.20');
  await app.check('reports-value');
  await app.heading('Waste over time').scrollIntoViewIfNeeded();
  await app.check('reports-waste');
  const [movements] = await sharedWorksheets(page, () => app.tap(/^Export movements/));
  expect(movements).toHaveLength(1 + auditor.standing.filter(({ day }) => day.startsWith('2027-02')).length);
});

test('the morning round sees what will not sell and why, and marks what it has stickered', async ({ app, page }) => {
  await app.seed(sampleShop);
  await app.open();
  await app.button(/lots at risk/).scrollIntoViewIfNeeded();
  await app.check('home-outlook');
  await app.tap(/lots at risk/);
  await expect(app.button(/will be left/).first()).toContainText('About 6 of 15 will be left on 22 Mar · €18.60');
  await app.check('at-risk');
  await app.tap(/^Kimchi/);
  await expect(page.getByRole('row', { name: /^Sold in/ })).toHaveText('Sold in the last 28 days21');
  await app.check('at-risk-working');
  await app.tap('Mark as reduced');
  await app.choose('Not reduced');
  await expect(app.button(/^Kimchi/)).toHaveCount(0);
  await app.choose('Due');
  await expect(app.text(/^Lot /)).toHaveText(['Lot F33', 'Lot P118']);
  await app.choose('Any mark');
  await app.field('Search lots').fill('kimchi 0928');
  await expect(app.text(/^Lot /)).toHaveText(['Lot K0928']);
  await app.check('expiring-search');

  await app.tab('Home');
  await app.tap('3 Due in 14 days');
  await expect(app.text(/^Lot /)).toHaveCount(3);
  await app.tap(/^More for lot P118/);
  await app.tap('Open the lot');
  await expect(page).toHaveURL(/\/lot\/\d+$/);
});

test('an order is changed, shared, and still there to start its delivery after a restart', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.seed(sampleShop);
  await app.open('/settings');
  await app.tap(/^Currency/);
  await app.field('Another currency’s code').fill('sek');
  await app.check('currency');
  await app.tap('Use this code');
  await expect(app.button(/^Currency/)).toContainText(/SEK, as in SEK\s12\.50/);
  await app.tab('Home');
  await app.tap('To order');
  await app.tap(/^Enough for 14 days/);
  await app.field('Days').fill('15');
  await app.tap('Save');
  await expect(app.button(/^Enough for 15 days/)).toBeVisible();
  await app.tap(/^Kimchi/);
  await app.field('Quantity to order').fill('2.5');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText('Whole numbers only');
  await app.check('to-order-line');
  await app.field('Quantity to order').fill('20');
  await app.tap('Save');
  await expect(app.button(/^Kimchi/)).toContainText('Suggested: 10 pack');
  await app.check('to-order');
  await app.tap('Share order: Sample Importers');
  await app.tap('As text');
  await expect(app.toast()).toContainText('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('• Kimchi, 400 g: 20 pack (2 boxes)');
  await app.open('/to-order');
  await app.tap('Receive order: Sample Importers');
  await expect(app.heading('Sample Importers')).toBeVisible();
  await expect(app.text(/Kimchi/).first()).toBeVisible();
  await app.check('order-delivery');
});
