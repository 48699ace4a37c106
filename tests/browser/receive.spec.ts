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

  // Two taps beside the keys: the focus moves on by itself.
  await app.tap('Receive');
  await expect(app.field('Lot number')).toBeFocused();
  await page.keyboard.type(' A1 \n2027053110');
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
  await expect(app.text('2027-02-30 is not a real date.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.choose('No expiry');
  await app.field('Quantity').fill('1.5');
  await expect(app.text(/Whole numbers only; use a smaller unit such as g/)).toBeVisible();
  await app.field('Quantity').fill('5');
  await app.tap('Save');
  await expect(app.heading('Lots')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT expiry, no_expiry_confirmed AS confirmed, qty FROM lots')).toEqual([
    { expiry: null, confirmed: 1, qty: 5 },
  ]);
});

test('a delivery goes on from lot to lot and item to item, with its memo', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await shop.stock(OIL, ['A1', '2027-05-31', 6]);
    await shop.stock({ name: 'Sea salt', lotTracking: false });
  });
  await app.open();
  await app.tap('Receive');
  await app.check('receive-choose');
  await app.tap(/Olive oil/);
  await app.field('Lot number').fill('a1');
  await expect(app.text('A similar lot is in stock: Lot A1 · 31 May 2027.')).toBeVisible();
  await app.check('receive-near');
  await app.tap(/^Use that lot/);
  await app.field('Quantity').fill('4');
  await app.field('Unit cost').fill('6,40');
  await app.field('Memo').fill('Note 50%25 & co');
  await app.tap('Save and add another lot');

  await expect(app.field('Lot number')).toHaveValue('');
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Lot number').fill('B2');
  await page.locator('input[name="Pick a date"]').fill('2027-03-01');
  await expect(app.text('This date has already passed.')).toBeVisible();
  await app.field('Quantity').fill('2');
  await app.tap('Save and add another lot');

  await expect(page.getByRole('radio')).toHaveText(['No expiry', '1 Mar 2027', '31 May 2027']);
  await app.field('Lot number').fill('C3');
  await app.choose('31 May 2027');
  await expect(app.field('Quantity')).toBeFocused();
  await page.keyboard.type('3');
  await app.tap('Save and next item');

  await app.tap(/^.?Sea salt/);
  await expect(app.field('Expiry')).toHaveCount(0);
  await app.field('Quantity').fill('9');
  await app.tap('Save');
  await expect(app.heading('Lots')).toBeVisible();

  const stored = await app.stored();
  expect(await stored.lots()).toEqual([
    ['A1', '2027-05-31', 10],
    ['B2', '2027-03-01', 2],
    ['C3', '2027-05-31', 3],
    ['', null, 9],
  ]);
  const receipts = await stored.rows('SELECT memo, unit_cost FROM movements WHERE id > 1 ORDER BY id');
  expect(receipts.map(Object.values)).toEqual([6.4, null, null, null].map((cost) => ['Note 50%25 & co', cost]));
});

test('a mistyped receipt is undone and booked again with one edit', async ({ app }) => {
  const itemId = await app.seed((shop) => shop.stock(OIL));
  await app.open(`/receive?itemId=${itemId}&lotNo=A%2541&expiry=2027-05-31`);
  await app.field('Quantity').fill('360');
  await app.tap('Save');
  await app.tap('Undo');
  await app.tap('Edit and redo');
  await expect(app.field('Quantity')).toHaveValue('360');
  await app.field('Quantity').fill('36');
  await app.tap('Save');
  await expect(app.text(/^→ /)).toHaveText(['→ 36', '→ 0', '→ 360']);
  await expect(app.text('Undone')).toHaveCount(1);
  expect(await (await app.stored()).lots()).toEqual([['A%41', '2027-05-31', 36]]);
});

test('Back asks before it drops typed work', async ({ app, page }) => {
  const itemId = await app.seed((shop) => shop.stock(OIL));
  await app.open(`/item/${itemId}`);
  await app.tap('Receive');
  await app.field('Lot number').fill('A1');
  await app.tap('Back');
  await app.check('leave-question');
  await app.tap('Keep editing');
  await expect(app.field('Lot number')).toHaveValue('A1');
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Lot number')).toHaveValue('A1');
  await app.tap('Back');
  await app.tap('Leave');
  await expect(app.heading('Lots')).toBeVisible();
});
