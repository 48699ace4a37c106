import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { read, utils } from 'xlsx';

import { amendDelivery } from '@/stock/commands/amend';
import { deliver } from '@/stock/commands/deliver';
import { order } from '@/stock/commands/order';

import { printedPages } from '../support/printedPages';
import { expect, test } from './app';

const HOSTILE = '<b>Fish</b> & "Chips"';

/** A delivery two days ago, an order yesterday and two today. Gives the lines of the delivery. */
async function trading(shop) {
  const pesto = await shop.stock({ name: 'Pesto alla Genovese 190 g', unit: 'jar' });
  const feta = await shop.stock({ name: 'Feta', unit: 'kg', fractional: true });
  const lines = [
    { itemId: pesto, lotNo: 'L2407', expiry: '2027-10-31', qty: 60, unitCost: 2.5 },
    { itemId: feta, lotNo: 'F1', expiry: '2027-03-20', qty: 4350, unitCost: 12 },
    { itemId: feta, lotNo: 'F2', expiry: '2027-06-20', qty: 5000 },
  ];
  await deliver(shop.ledger, { party: 'Liguria Foods', reference: 'INV-1042', day: '2027-03-08', lines });
  await order(shop.ledger, { party: HOSTILE, day: '2027-03-09', lines: [{ itemId: pesto, qty: 3 }] });
  await order(shop.ledger, { party: HOSTILE, reference: '=1+1', lines: [{ itemId: pesto, qty: 5 }] });
  await order(shop.ledger, {
    party: 'Café Rosa',
    reference: 'SO-7',
    lines: [
      { itemId: pesto, qty: 6 },
      { itemId: feta, qty: 4500 },
    ],
  });
  return lines;
}

/** Gives the number of taps on the page since it was loaded, as the page itself saw them. */
async function countingTaps(page) {
  await page.addInitScript(() => addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true));
  return () => page.evaluate(() => window.taps);
}

const quantities = async (app) => (await (await app.stored()).lots()).map((lot) => lot.at(-1));

test("today's order is cancelled in 4 taps from Home, after seeing every lot that moves", async ({ app, page }) => {
  await app.seed(trading);
  const taps = await countingTaps(page);
  await app.open();
  await app.tap(/^Activity/);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', 'Yesterday', 'Mon 8 Mar']);
  await app.check('activity');
  await app.tap(/^Café Rosa/);
  await expect(app.heading('Café Rosa')).toBeVisible();
  await app.check('record-order');
  await app.tap('Undo');
  await expect(page.getByTestId('undo-moves')).toHaveText(
    /Pesto.*L2407.*\+6→ 52 jar.*F1.*\+4\.35→ 4\.35\skg.*F2.*\+0\.15→ 5\skg/,
  );
  await app.check('undo');
  expect(await quantities(app)).toEqual([46, 0, 4850]);
  await app.tap('Undo order');
  await expect(app.text(/^This order was undone/)).toBeVisible();
  expect(await taps()).toBe(4);
  expect(await quantities(app)).toEqual([52, 4350, 5000]);

  await app.tap('Back');
  await expect(app.button(/^Café Rosa Undo of order/)).toBeVisible();
  await app.field('Search').fill('1042');
  await expect(app.button(/Café Rosa/)).toHaveCount(0);
  await app.choose('Orders');
  await app.tap('Show everything');
  await app.tap(/^Liguria Foods/);
  await app.tap('Undo');
  await expect(app.heading('Not undone')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Amend' }).click();
  await expect(app.button('Save changes')).toBeVisible();
  await expect(app.text(/Lot L2407/)).toBeVisible();
});

test('a return takes 3 taps from its order, and what is binned does not come back into stock', async ({ app, page }) => {
  await app.seed(trading);
  const taps = await countingTaps(page);
  await app.open('/record/4');
  await app.tap('Return');
  await app.tap(/^All 6: Pesto/);
  await app.tap('Take back 6 jar');
  await expect(app.heading('Since then')).toBeVisible();
  expect(await taps()).toBe(3);
  expect(await quantities(app)).toEqual([52, 0, 4850]);

  await app.tap('Return');
  await expect(app.text(/6 jar shipped · 6 already back/)).toBeVisible();
  await app.field(/Coming back: Feta · Lot F1/).fill('4.4');
  await expect(app.text('At most 4.35 kg can come back.')).toBeVisible();
  await expect(app.button('Take back')).toBeDisabled();
  await app.field(/Coming back: Feta · Lot F1/).fill('0.35');
  await page.getByRole('switch', { name: /^Bin it/ }).click();
  await app.check('return');
  await app.button('Take back 0.35 kg').dblclick();
  await expect(app.text('0.35 kg · Binned')).toHaveCount(1);
  expect(await quantities(app)).toEqual([52, 0, 4850]);

  await app.tap(/^Feta Lot F1/);
  await expect(app.text(/^→ /)).toHaveText(['→ 0', '→ 0', '→ 4.35']);
  await app.tap(/^Returned · Café Rosa/);
  await expect(app.button('The order that it came back from')).toBeVisible();
});

test('a recalled lot is held and its list shared in 6 taps and the lot number, in the dark', async ({ app, page }) => {
  await app.seed(trading);
  await page.emulateMedia({ colorScheme: 'dark' });
  const taps = await countingTaps(page);
  await app.open();
  await app.check('home-dark');
  await app.tab('Items');
  await app.field('Search').click();
  await page.keyboard.type('l2407');
  await app.tap(/Lot L2407/);
  await expect(app.heading('History')).toBeVisible();
  await app.check('lot-dark');
  await app.tap('Trace or hold');
  await expect(app.text('60 in from 1 supplier, 14 out to 2 customers, 46 left')).toBeVisible();
  await app.tap('Hold');
  await expect(app.button('Release')).toBeVisible();
  await app.check('trace-dark');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share')]);
  expect(await taps()).toBe(6);

  const { Customers, Suppliers } = read(Buffer.concat(await (await download.createReadStream()).toArray())).Sheets;
  const rows = (worksheet) =>
    utils
      .sheet_to_json(worksheet, { raw: false })
      .map((row) => [row.Customer ?? row.Supplier, row.Day, row.Reference, row.Quantity]);
  expect(rows(Customers)).toEqual([
    [HOSTILE, '2027-03-09', undefined, '3'],
    [HOSTILE, '2027-03-10', '=1+1', '5'],
    ['Café Rosa', '2027-03-10', 'SO-7', '6'],
  ]);
  expect(rows(Suppliers)).toEqual([['Liguria Foods', '2027-03-08', 'INV-1042', '60']]);

  await app.tap('Done');
  await app.tap(/Chips.*2 orders/);
  await app.tap(/^9 Mar 2027/);
  await expect(app.button(/^Pesto.*On hold/)).toBeVisible();
  await app.tap('Back');
  await app.tap('Release');
  await app.tap('Release lot');
  await expect(app.button('Hold')).toBeVisible();
});

test('a delivery shows its total and its amendment, keeps its earlier details, and gets labels', async ({ app }) => {
  await app.seed(async (shop) => {
    const [pesto, ...rest] = await trading(shop);
    await amendDelivery(shop.ledger, { recordId: 1, lines: [{ ...pesto, qty: 48, unitCost: 2.25 }, ...rest] });
  });
  await app.open('/item/1');
  await expect(app.button(/^Delivery amended.*60 → 48 jar · Cost 2\.50 → 2\.25.*−12 → 34$/)).toBeVisible();
  await app.check('item-history');
  await app.tap(/^Delivery amended/);
  await expect(app.text('160.20')).toBeVisible();
  await expect(app.text('The total leaves out 1 line with no cost.')).toBeVisible();
  await app.check('record-delivery');
  await app.tap('Edit details');
  await app.field('Reference').fill('INV-1043');
  await app.check('record-details');
  await app.tap('Save');
  await expect(app.text(/Reference: INV-/)).toHaveText([/INV-1043/, /INV-1042/]);
  await app.tap('Print labels');
  await expect(app.button('Print 2 labels on 1 sheet')).toBeVisible();
});

test("parties are renamed and merged, and a delivery note prints their text as text under the shop's name", async ({
  app,
  page,
}) => {
  await app.seed(trading);
  await page.addInitScript(() => (window.print = () => (top.printed = `<!doctype html>${document.documentElement.outerHTML}`)));
  await app.open('/settings');
  await app.tap(/^Shop name/);
  await app.field('Shop name').fill('Olive <i>& Fig');
  await app.tap('Save');
  await app.tap(/^Customers and suppliers/);
  await app.tap(/^Liguria/);
  await app.field('Name').fill('Liguria Ltd');
  await app.field('Minimum shelf life').fill('30');
  await app.check('party');
  await app.tap('Save');
  await expect(app.button(/^Liguria Ltd.*Needs 30 days left/)).toBeVisible();
  await app.check('parties');
  await app.tap(/^Café Rosa/);
  await app.tap('Merge');
  await page.getByRole('dialog').getByRole('button', { name: HOSTILE }).click();
  await app.tap('Merge');
  await expect(app.button(/^Café Rosa/)).toHaveCount(0);

  await app.open('/record/4');
  await app.tap('Share PDF');
  await app.tap('Delivery note');
  const paper = await page.context().newPage();
  await paper.setContent(await (await page.waitForFunction(() => window.printed)).jsonValue());
  const [note, ...more] = await printedPages(await paper.pdf({ preferCSSPageSize: true }));
  if (process.env.SHOTS) writeFileSync(path.join(process.env.SHOTS, 'delivery-note.png'), note.picture());
  expect(more).toEqual([]);
  const words = note.texts
    .map(({ text }) => text)
    .join(' ')
    .replace(/\s+/g, ' ');
  for (const part of [
    'Delivery note Olive <i>& Fig',
    `${HOSTILE} 10 Mar 2027 · Reference SO-7`,
    'L2407 31 Oct 2027 6 jar',
    'F2 20 Jun 2027 0.15 kg',
  ])
    expect(words).toContain(part);
});
