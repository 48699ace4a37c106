// How the forms hold up to thumbs: double taps, Backspace, an open keyboard, and work that is interrupted.
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';
import { counted } from './counting';

const OIL = { name: 'Olive oil', ean13: '9521234543213' };
const A1 = ['A1', '2027-05-31', 20];
const B2 = ['B2', '2027-08-31', 10];
const KEYBOARD_OPEN = { width: 320, height: 330 };

async function scan(app, button, code) {
  await app.tap(button);
  await app.field('Type a code').fill(code);
  await app.tap('Look up');
}

async function countedThenShipped(shop) {
  const itemId = await shop.stock(OIL, A1, B2);
  await startCount(shop.ledger, null);
  await enterCount(shop.ledger, { itemId, lotNo: 'A1', expiry: A1[1] }, 18);
  await ship(shop.ledger, { itemId, qty: 5 });
}

test('a double tap on Review does not apply the count', async ({ app, page, clock }) => {
  await app.seed((shop) => shop.stock(OIL, A1));
  await app.open('/count');
  await counted(app, 'A1').fill('18');
  const box = await app.button('Review').boundingBox();
  // With the clock held, the second touch is within the same double tap however slow the machine is.
  await app.button('Review').click({ trial: true });
  await clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(box.x + 20, box.y + 20);
  while (!(await app.button('Apply').isVisible())) await clock.runFor(5);
  await page.touchscreen.tap(box.x + 20, box.y + 20);
  await clock.resume();
  await app.tap('Back');
  await expect(counted(app, 'A1')).toHaveValue('18');
  expect(await (await app.stored()).lots()).toEqual([A1]);
});

test('mending a figure with Backspace keeps the question about what moved, and a new figure clears the answer', async ({
  app,
  page,
}) => {
  await app.seed(countedThenShipped);
  await app.open('/count?resume=1');
  await counted(app, 'A1').click();
  for (const key of ['End', 'Backspace', 'Backspace', '1', '9']) await page.keyboard.press(key);
  await app.tap('Review');
  // The list asks the same question, so the answer must wait for the review.
  await app.heading('Review').waitFor();
  await app.choose('Corrects the earlier figure');
  await app.choose('I counted before this');
  await app.tap('Back');
  await app.tap('Review');
  await expect(app.text(/^Leaves 14/)).toBeVisible();

  await app.tap('Back');
  await counted(app, 'A1').clear();
  await counted(app, 'B2').click();
  await counted(app, 'A1').fill('14');
  await app.tap('Review');
  await expect(app.button('Apply')).toBeDisabled();
  await app.choose('Counted again just now');
  await expect(app.text('Book 15 → counted 14')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('with the keyboard open on a small phone, the field in use and the check of the date stay in view', async ({
  app,
  page,
}) => {
  await app.seed((shop) => shop.stock(OIL, A1, B2));
  await page.setViewportSize(KEYBOARD_OPEN);
  await app.open('/receive?itemId=1');
  await expect(app.field('Lot number')).toBeFocused();
  await page.keyboard.type('B2\n20270830\n10');
  await expect(app.text('New lot: 10 ea · 30 Aug 2027')).toBeInViewport();
  await expect(app.text('Similar to Lot B2 · 31 Aug 2027')).toBeInViewport();
  await expect(app.field('Quantity')).toBeInViewport();
  await app.check('short-receive');
  await app.tap('Add another');
  await app.tap('Another lot of Olive oil');
  await expect(app.field('Lot number')).toBeInViewport({ ratio: 1 });
  await app.check('short-receive-next');

  await app.open('/ship?itemId=1');
  await app.field('Quantity').fill('3');
  await expect(app.text('31 May 2027')).toBeInViewport({ ratio: 1 });
  await app.check('short-ship');
  await app.field('Quantity').clear();
  await app.open('/count');
  await counted(app, 'A1').click();
  await expect(counted(app, 'A1')).toBeInViewport({ ratio: 1 });
  await app.check('short-count');
});

test('a lot that is scanned before the item is chosen is the one that ships, and an added lot takes the keys', async ({
  app,
  page,
}) => {
  await app.seed((shop) => shop.stock(OIL, A1, B2));
  await app.open('/ship');
  await scan(app, 'Scan a code', '(01)09521234543213(17)270831(10)B2');
  await app.tap(/^Olive oil/);
  await app.field('Quantity').fill('3');
  await app.tap('Add a lot');
  await app.tap(/^Lot A1/);
  await expect(app.field(/^Take from lot A1/)).toBeFocused();
  await page.keyboard.type('1');
  await app.tap('Done');
  await app.tap('Confirm');
  await expect(app.heading('Lots')).toBeVisible();
  expect((await (await app.stored()).lots()).map((lot) => lot[2])).toEqual([19, 8]);
});

test('in a delivery, a new barcode becomes an item, and a second scan does not inherit the first one’s date', async ({
  app,
  page,
}) => {
  await app.open('/receive?party=Delfino');
  await scan(app, 'Scan a code', '(01)09521234543213(17)270831(10)B2');
  await app.tap('Add the new barcode');
  await page.getByRole('dialog').getByRole('button', { name: 'New item' }).click();
  await app.field('Name').fill('Olive oil');
  await app.tap('Save and receive');
  await expect(app.heading('Delfino')).toBeVisible();
  await app.tap(/^Olive oil.*Lot B2/);
  await expect(app.field('Expiry')).toHaveValue('20270831');
  await scan(app, 'Scan a code', '(01)09521234543213(10)B9');
  await expect(app.field('Lot number')).toHaveValue('B9');
  await expect(app.field('Expiry')).toHaveValue('');
  await expect(app.button('Add another')).toBeDisabled();
  await scan(app, 'Scan a code', '(17)271201');
  await expect(app.field('Quantity')).toBeFocused();
  await expect(app.text('New lot: 1 ea · 1 Dec 2027')).toBeVisible();
});

test('in a count, a product barcode leads to its lots, and a found lot is checked against the book', async ({ app, page }) => {
  await app.seed((shop) => shop.stock(OIL, A1, B2));
  await app.open();
  await app.tap(/Count all items/);
  await scan(app, 'Scan a lot', OIL.ean13);
  await expect(counted(app, 'A1')).toBeFocused();
  await scan(app, 'Scan a lot', '(01)09521234543213(17)270831(10)b2');
  await expect(app.field('Quantity')).toBeFocused();
  await page.keyboard.type('9');
  await page.goBack();
  await app.tap('Keep editing');
  await app.tap(/^Use that lot/);
  await expect(app.text('Counts Lot B2 · 31 Aug 2027, book 10')).toBeVisible();
  await app.tap('Add to the count');
  await expect(counted(app, 'B2')).toHaveValue('9');
  await expect(page.getByTestId('count-row')).toHaveCount(2);
});

test('a sheet ends the typing behind it, keeps the focus in its own field, and asks before dropping boxes', async ({
  app,
  page,
}) => {
  await app.seed((shop) => shop.stock({ ...OIL, unitsPerBox: 12 }, A1));
  await app.open('/count?itemId=1');
  await counted(app, 'A1').fill('5');
  // As on a phone, this tap leaves the focus in the row.
  await app.button('Found lot').dispatchEvent('click');
  await expect(app.field('Lot number')).toBeFocused();
  await app.tap('Close');
  await expect(counted(app, 'A1')).not.toBeFocused();

  await app.tap(/^Add boxes or units/);
  await expect(app.field('Boxes')).toBeFocused();
  await page.keyboard.type('2');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Count 29 ea');
  await expect(counted(app, 'A1')).toHaveValue('29');
});

test('Ship leads to Receive where there is no stock, and says what a row typed on its own still needs', async ({ app }) => {
  await app.seed((shop) => shop.stock(OIL));
  await app.open('/ship?itemId=1');
  await expect(app.heading('No stock to ship')).toBeVisible();
  await app.check('ship-no-stock');
  await app.tap('Receive');
  await app.choose('No expiry');
  await app.field('Quantity').fill('6');
  await app.tap('Save');
  await app.tap('Ship');
  await app.field(/^Take from/).fill('4');
  await expect(app.text('Type the total in Quantity. The lots add up to 4.')).toBeVisible();
});
