// Deliveries and orders of many lines, with the taps that each takes from Home.
import { CODE_AWAY_MS } from '@/config/scan';
import { deliver } from '@/stock/commands/deliver';
import { hold } from '@/stock/commands/holds';
import { checkDigit } from '@/stock/rules/gtin';

import { expect, test } from './cameraApp';

const withCheck = (digits) => digits + checkDigit(digits);
const GOODS = ['Anchovies', 'Capers', 'Harissa', 'Pesto', 'Tahini', 'Sumac'].map((name, index) => ({
  name,
  sku: name.slice(0, 3).toUpperCase(),
  unit: 'jar',
  unitsPerBox: 6,
  ean13: withCheck(`95212345000${index}`),
  gtin14: withCheck(`195212345000${index}`),
}));

async function stockGoods(shop) {
  const lines = [];
  for (const item of GOODS) lines.push({ itemId: await shop.stock(item), lotNo: 'OLD', expiry: '2027-09-01', qty: 10 });
  await deliver(shop.ledger, { party: 'Delfino', lines });
}

/** Opens Home, and gives a way to read how many taps the page has had since. */
async function fromHome(app, page) {
  await app.open();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerup', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

const onHand = async (app) => (await (await app.stored()).rows('SELECT on_hand FROM items')).map((item) => item.on_hand);
const total = (page) => page.getByTestId('record-total');

test('a five-line order by scanner takes 3 taps', async ({ app, page, camera }) => {
  await app.seed(stockGoods);
  const taps = await fromHome(app, page);
  await app.tap('Ship');
  await app.tap('Scan a code');
  for (const [index, { ean13 }] of GOODS.slice(0, 5).entries()) {
    await camera.showCode('ean13', ean13);
    await expect(total(page)).toContainText(`${index + 1} jar`);
  }
  // The app freezes with the last code still in sight, which must not count it again.
  await page.evaluate((ms) => {
    for (const end = Date.now() + ms; Date.now() <= end;);
  }, CODE_AWAY_MS);
  await app.check('ship-scanning');
  await app.tap('Confirm');
  await expect(app.toast()).toContainText('Shipped 5 lines.');
  await expect(app.button('Amend')).toBeVisible();
  expect(await taps()).toBe(3);
  expect(await onHand(app)).toEqual([9, 9, 9, 9, 9, 10]);
});

test('a delivery of 12 case codes to a known supplier takes 6 taps', async ({ app, page, camera }) => {
  await app.seed(stockGoods);
  const taps = await fromHome(app, page);
  await app.tap('Receive');
  await app.tap('Scan a code');
  for (let line = 0; line < 12; line++) {
    await camera.showCode('gs1datamatrix', `(01)${GOODS[line % 6].gtin14}(17)280131(10)L${line}`);
    await expect(total(page)).toContainText(`${(line + 1) * 6} jar`);
  }
  await app.tap('Close scanner');
  await app.tap('Supplier');
  await app.tap('Delfino');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Received 12 lines from Delfino.');
  expect(await taps()).toBe(6);
  expect(await onHand(app)).toEqual([22, 22, 22, 22, 22, 22]);
});

test('a hand scanner types into the search, a kill loses no line and books none, and the next record starts empty', async ({
  app,
  page,
  context,
}) => {
  await app.seed(stockGoods);
  await app.open('/receive?party=Delfino');
  await app.field('Search items').focus();
  const [anchovies, capers] = GOODS.map(({ gtin14 }) => `(01)${gtin14}(17)280131(10)K`);
  await page.keyboard.type(`${anchovies}\n${capers}\n9521234543214\n${anchovies}\nTAH\n`);
  await expect(total(page)).toContainText('3 lines · 19 jar');
  await expect(page.getByRole('alert')).toContainText(/1 code to check.*check digit/);
  await expect.poll(async () => (await (await app.stored()).rows('SELECT 1 FROM draft_lines')).length).toBe(3);

  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();
  const next = await app.inNewPage();
  await next.open();
  await expect(next.button(/Unfinished delivery: Delfino.*3 lines/)).toBeVisible();
  await next.check('home-unfinished');
  expect(await onHand(next)).toEqual([10, 10, 10, 10, 10, 10]);

  await next.tap(/Unfinished delivery/);
  await next.tap(/Line 3, Tahini: Give the expiry/);
  await next.choose('No expiry');
  await next.tap('Done');
  await next.tap('Save');
  await expect(next.toast()).toContainText('Received 3 lines from Delfino.');
  expect(await onHand(next)).toEqual([22, 16, 10, 10, 11, 10]);
  await next.tap('Back');
  await expect(next.text('Expired lots')).toBeVisible();
  await expect(next.button(/Unfinished/)).toHaveCount(0);
  await next.tap('Receive');
  await next.tap(/Capers/);
  await expect(next.button('Supplier')).toBeVisible();
});

test('a cheese is received by its weight with a scan and one tap, and sold in three cuts to exactly 0', async ({
  app,
  page,
  camera,
}) => {
  await app.seed((shop) => shop.stock({ name: 'Brie', unit: 'kg', fractional: true, gtin14: '99521234543216' }));
  await camera.showCode('gs1datamatrix', '(01)99521234543216(3103)000462(17)270401(10)B1');
  await app.open('/scan');
  await expect(app.text('New lot: 0.462 kg · 1 Apr 2027')).toBeVisible();
  await app.tap('Save');
  for (const left of ['0.462', '0.308', '0.154']) {
    await expect(page.getByTestId('lots')).toContainText(left);
    await app.tap('Ship');
    await app.field('Quantity').fill('0,154');
    await app.tap('Confirm');
  }
  await expect(app.button('Receive')).toBeVisible();
  await expect(page.getByTestId('lots').getByText('Lot B1')).toHaveCount(0);
  expect(await (await app.stored()).lots()).toEqual([['B1', '2027-04-01', 0]]);
});

test('a hand scanner and a quick thumb lose nothing, and a lot that the book lacks is added as found', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await stockGoods(shop);
    await hold(shop.ledger, 1);
  });
  await app.open('/ship');
  await app.tap('Scan a code');
  const [anchovies, capers] = GOODS.map(({ ean13 }) => ean13);
  await app.field('Type a code').focus();
  await page.keyboard.type([capers, capers, '9521234543214', `(01)0${anchovies}(17)280301(10)NEW`, capers, ''].join('\n'));
  await expect(total(page)).toContainText('4 jar');
  await expect(app.text('1 code not added')).toBeVisible();
  await app.tap('Close scanner');
  await app.button('One more: Capers').evaluate((button) => [button.click(), button.click()]);
  await app.tap(/^Line 2, Anchovies: The book has no stock of lot NEW/);
  await app.tap('Add it as found');
  await app.field('More than the book has').fill('6');
  await app.field('Lot number').fill('old');
  await expect(app.text(/^This lot is on hold/)).toBeVisible();
  await expect(app.button('Add it and go on')).toBeDisabled();
  await app.field('Lot number').fill('NEW');
  await app.tap('Add it and go on');
  await app.tap('Done');
  await app.tap('Confirm');
  await expect(app.toast()).toContainText('Shipped 2 lines');
  expect(await onHand(app)).toEqual([15, 5, 10, 10, 10, 10]);
});

test('new barcodes among a hand scanner’s codes wait for their items, and none of the codes is lost', async ({ app, page }) => {
  await app.seed(stockGoods);
  await app.open('/receive');
  const [known, linked, made] = [GOODS[0].ean13, withCheck('952123459990'), withCheck('952123459991')];
  const pack = (ean13, lotNo) => `(01)0${ean13}(17)280131(10)${lotNo}\n`;
  await app.field('Search items').focus();
  await page.keyboard.type(`${withCheck('952123459992')}\n`);
  await page.keyboard.type(`${pack(known, 'K')}${pack(made, 'M')}${linked}\n(17)280131(10)L\n${pack(known, 'K')}`);
  await app.tap('Scan a code');
  await app.field('Type a code').focus();
  await page.keyboard.type(pack(made, 'N') + pack(known, 'K'));
  await expect(total(page)).toContainText('1 line · 3 jar');
  await expect(app.text('5 codes not added yet')).toBeVisible();
  await app.tap('Close scanner');
  await app.tap('Back');
  await app.tap('Finish later');
  await app.tap(/Unfinished delivery/);
  await app.tap('Leave out');
  await expect(app.text('4 codes not added yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await app.check('new-barcodes');

  await app.tap('Add the new barcode');
  await expect(app.heading('New barcode')).toBeVisible();
  // A scanner's Enter does not close a sheet.
  await page.keyboard.type(pack(known, 'K'));
  await expect(app.text(/^Scanning is paused/)).toBeVisible();
  await app.tap('New item');
  await app.field('Name').fill('Miso');
  await app.tap('Save and receive');
  await expect(app.text('2 codes not added yet')).toBeVisible();
  await app.tap('Add the new barcode');
  await app.tap('Link to an item');
  await app.tap(/Capers/);
  await app.field('It holds').fill('1');
  await app.tap('Link barcode');
  await expect(total(page)).toContainText('4 lines');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Received 4 lines');
  const booked = await (await app.stored()).rows("SELECT item_id, lot_no, qty FROM lots WHERE lot_no <> 'OLD' ORDER BY lot_no");
  expect(booked.map(Object.values)).toEqual([
    [1, 'K', 3],
    [2, 'L', 1],
    [7, 'M', 1],
    [7, 'N', 1],
  ]);
});
