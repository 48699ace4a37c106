import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';

test('one lot, or all expired lots, are written off in three taps or fewer', async ({ app }) => {
  await app.seed(async (shop) => {
    await shop.stock('Kimchi', ['K1', '2027-03-01', 4], ['K2', '2027-03-20', 9]);
    await shop.stock('Feta', ['F1', '2027-03-09', 2], ['F2', '2027-03-10', 3]);
  });
  await app.open('/expiring');
  await app.tap('More for lot K2 of Kimchi');
  await app.tap('Write off');
  await app.choose('Damaged');
  await app.field('Quantity').fill('10');
  await expect(app.text('Only 9 available in lot K2')).toBeVisible();
  await expect(app.button('Write off')).toBeDisabled();
  await app.field('Quantity').fill('9');
  await app.check('write-off');
  await app.tap('Write off 9 ea');
  await app.tap('Write off all');
  await expect(app.button('Write off 2 lots')).toBeVisible();
  await app.check('write-off-expired');
  await app.tap('Write off 2 lots');
  await expect(app.heading('Expiring')).toBeVisible();
  await expect(app.text(/^Lot /)).toHaveText(['Lot F2']);
  const written = await (await app.stored()).rows("SELECT qty, reason FROM movements WHERE type = 'ADJUST' ORDER BY id");
  expect(written.map(Object.values)).toEqual([
    [-9, 'DAMAGED'],
    [-4, 'EXPIRED'],
    [-2, 'EXPIRED'],
  ]);
  await app.choose('Expired');
  await expect(app.text(/shows here from the day after its expiry/)).toBeVisible();
  await app.choose('All');
  await app.undo();
  await expect(app.text(/^Lot /)).toHaveText(['Lot K1', 'Lot F1', 'Lot F2']);
});

test('a lot is corrected in place, then merged, and the old one leads to the new', async ({ app, page }) => {
  await app.seed((shop) => shop.stock('Olive oil', ['A1', '2027-05-31', 24], ['Al', '2028-05-31', 12]));
  await app.open('/item/1');
  await page.getByTestId('lots').getByText('Lot Al').click();
  await app.tap('Correct');
  await app.field('Expiry').fill('20270531');
  await app.check('lot-correct');
  await app.tap('Save');
  await expect(app.text(/Was Lot Al · 31 May 2028/)).toBeVisible();

  await app.tap('Correct');
  await app.field('Lot number').fill('A1');
  await app.tap('Save');
  await expect(app.text(/24 \+ 12 = 36/)).toBeVisible();
  await app.tap('Merge');
  await expect(app.text('Merged with Lot Al · 31 May 2027.')).toBeVisible();
  await app.check('lot');
  expect(await (await app.stored()).lots()).toEqual([
    ['A1', '2027-05-31', 36],
    ['Al', '2027-05-31', 0],
  ]);

  await app.open('/item/1');
  await app.tap(/^Received.*Lot Al/);
  await app.tap('Undo');
  await expect(app.text(/lot Al of Olive oil was merged into another lot/)).toBeVisible();
  await app.tap('OK');
  await app.tap(/^Olive oil Lot Al.*\+12/);
  await app.tap('Open lot A1');
  await expect(app.text('Merged with Lot Al · 31 May 2027.')).toBeVisible();
});

test('a recalled lot is traced by its number, though it is empty', async ({ app }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Tahini', ['Tx-5520', '2027-09-01', 5]);
    await ship(shop.ledger, { itemId, qty: 2, memo: 'Café order' });
    await ship(shop.ledger, { itemId, qty: 3, memo: '<b>Market</b> stall' });
  });
  await app.open('/items');
  await app.field('Search').fill('X-55');
  await app.tap(/Lot Tx-5520/);
  await expect(app.text('Café order')).toBeVisible();
  await expect(app.text('<b>Market</b> stall')).toBeVisible();
  await expect(app.text(/^→ /)).toHaveText(['→ 0', '→ 3', '→ 5']);
});
