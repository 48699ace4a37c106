import { deliver } from '@/stock/commands/deliver';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';

const OIL = { name: 'Olive oil', unit: 'bottle', unitsPerBox: 12 };

test('acceptance 2, 3 and 12: boxes make a lot, an equal receipt merges, with no connection and across a reload', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await app.tap('Add item');
  await page.keyboard.type('Olive oil');
  await app.field('Units per box').fill('12');
  await app.check('item-new');
  await app.tap('Save and receive');

  await app.field('Lot number').fill('A1');
  await app.field('Expiry').fill('20270531');
  await expect(app.text('Mon 31 May 2027')).toBeVisible();
  await expect(app.text('2 months left')).toBeVisible();
  await app.tap('Boxes');
  await app.field('Boxes').fill('3');
  await expect(app.text('New lot: 36 ea')).toBeVisible();
  await app.check('receive-boxes');
  await app.tap('Save');
  await expect(page.getByTestId('lots')).toContainText(/Lot A1.*31 May 2027.*36/);

  // Two taps beside the keys: Enter moves the focus on.
  await app.tap('Receive');
  await expect(app.field('Lot number')).toBeFocused();
  await page.keyboard.type(' A1 \n20270531\n10');
  await expect(app.text('Adds to lot A1: 36 → 46')).toBeVisible();
  await app.check('receive');
  await app.button('Save').dblclick();
  await expect(page.getByTestId('lots')).toContainText('46');

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('lots')).toContainText('46');
  await expect(app.text(/^→ /)).toHaveText(['→ 46', '→ 36']);
  await app.check('item');
  expect(await (await app.stored()).lots()).toEqual([['A1', '2027-05-31', 46]]);
});

test('acceptance 4: Save waits for an expiry or "No expiry"', async ({ app }) => {
  const itemId = await app.seed((shop) => shop.stock(OIL));
  await app.open(`/receive?itemId=${itemId}`);
  await app.field('Quantity').fill('5');
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Expiry').fill('20270230');
  await expect(app.text(/not a real date/)).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.choose('No expiry');
  await app.field('Quantity').fill('1.5');
  await expect(app.text(/^Whole numbers only/)).toBeVisible();
  await app.field('Quantity').fill('5');
  await app.tap('Save');
  await expect(app.heading('Lots')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT expiry, no_expiry_confirmed AS confirmed, qty FROM lots')).toEqual([
    { expiry: null, confirmed: 1, qty: 5 },
  ]);
});

test('a delivery is typed from lot to lot and item to item, names its bad line, and is booked as one', async ({ app, page }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock(OIL);
    await deliver(shop.ledger, { lines: [{ itemId, lotNo: 'A1', expiry: '2027-05-31', qty: 6, unitCost: 6.4 }] });
    await shop.stock({ name: 'Sea salt', lotTracking: false });
  });
  await app.open();
  await app.tap('Receive');
  await app.check('receive-choose');
  await app.tap(/Olive oil/);
  await app.field('Lot number').fill('a1');
  await expect(app.text('Similar to Lot A1 · 31 May 2027')).toBeInViewport();
  await app.check('receive-near');
  await app.tap(/^Use that lot/);
  await app.tap('Boxes');
  await app.field('Boxes').fill('1');
  await app.tap('Last cost 6.40');
  await app.field('Memo').fill('Note 50%25 & co');
  await app.tap('Add another');

  await app.tap('Another lot of Olive oil');
  await expect(app.field('Lot number')).toBeFocused();
  await page.keyboard.type('B2');
  await page.locator('input[name="Pick a date"]').fill('2027-03-01');
  await expect(app.text('This date has already passed.').first()).toBeVisible();
  await app.field('Boxes').fill('2');
  await app.tap('Add another');

  await app.tap(/^.?Sea salt/);
  await expect(app.field('Expiry')).toHaveCount(0);
  await app.field('Quantity').fill('1.5');
  await app.tap('Done');
  await expect(page.getByRole('alert')).toContainText('Line 3, Sea salt: Whole numbers only');
  await expect(app.button('Save')).toBeDisabled();
  await app.check('receive-list-fault');
  await app.field('Quantity of Sea salt').fill('8');
  await app.tap('One more: Sea salt');
  await app.tap('Use the last cost for 1 line');
  await expect(page.getByTestId('record-total')).toHaveText(/3 lines · 36 bottle \+ 9 ea230.401 with no cost/);
  await app.tap('Supplier');
  await app.field('Name of the supplier').fill('Delfino');
  await app.check('party-chooser');
  await app.tap('Add “Delfino”');
  await app.field('Reference').fill('DN-7');
  await app.check('receive-list');
  await app.tap('Save');
  await expect(app.toast()).toContainText('Received 3 lines from Delfino.');

  const stored = await app.stored();
  expect(await stored.lots()).toEqual([
    ['A1', '2027-05-31', 18],
    ['B2', '2027-03-01', 24],
    ['', null, 9],
  ]);
  expect(await stored.rows('SELECT reference, note FROM operations WHERE id > 1')).toEqual([
    { reference: 'DN-7', note: 'Note 50%25 & co' },
  ]);
});

test('a receipt of 100 for 10 is amended after 3 are sold, and cannot be removed', async ({ app, page }) => {
  await app.seed(async (shop) => ship(shop.ledger, { itemId: await shop.stock(OIL, ['A%41', '2027-05-31', 100]), qty: 3 }));
  await app.open('/receive?amend=1');
  await app.field('Quantity of Olive oil').fill('1');
  await app.tap('Remove Olive oil');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(app.button('Save changes')).toBeDisabled();
  await app.tap('Put back');
  await app.field('Quantity of Olive oil').fill('10');
  await app.check('receive-amend');
  await app.tap('Save changes');
  await expect(app.toast()).toContainText('The delivery was amended.');
  expect(await (await app.stored()).lots()).toEqual([['A%41', '2027-05-31', 7]]);
});

test('a double tap on an item chooses no expiry, and Back goes by the chooser and asks before it drops work', async ({
  app,
  page,
  clock,
}) => {
  await app.seed((shop) => shop.stock(OIL));
  await app.open();
  await app.tap('Receive');
  await app.tap(/Olive oil/);
  const chip = await page.getByRole('radio', { name: 'No expiry' }).boundingBox();
  await app.tap('Back');
  await app.button(/Olive oil/).click({ trial: true });
  // With the clock held, the second touch is within the same double tap however slow the machine is.
  await clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.button(/Olive oil/).tap();
  while (!(await app.field('Lot number').isVisible())) await clock.runFor(5);
  await page.touchscreen.tap(chip.x + 20, chip.y + 20);
  await clock.resume();
  await expect(page.getByRole('radio', { name: 'No expiry' })).not.toBeChecked();

  await app.field('Lot number').fill('A1');
  await app.tap('Back');
  await app.check('leave-question');
  await app.tap('Keep editing');
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Lot number')).toHaveValue('A1');
  await app.tap('Back');
  await app.tap('Leave');
  await expect(app.text('Choose the item')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Expired lots')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT * FROM drafts')).toEqual([]);
});
