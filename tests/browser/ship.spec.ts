import { order } from '@/stock/commands/order';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';

test.use({ today: '2026-07-01' });

const P = ['P', '2026-08-01', 5];
const Q = ['Q', '2026-09-01', 10];
const R = ['R', '2026-10-01', 10];
const OLD = ['OLD', '2026-06-20', 6];

const take = (app, lotNo) => app.field(new RegExp(`^Take from lot ${lotNo},`));
const rowOf = (page, lotNo) => page.getByTestId('split-row').filter({ hasText: `Lot ${lotNo} ` });

async function openShip(app, ...lots) {
  const itemId = await app.seed((shop) => shop.stock('Olive oil', ...lots));
  await app.open(`/item/${itemId}`);
  await app.tap('Ship');
  await expect(app.field('Quantity')).toBeFocused();
}

/** Confirms, and gives the stored shipment as [lot, quantity, proposed lot]. */
async function confirm(app) {
  await app.tap('Confirm');
  await expect(app.heading('Lots')).toBeVisible();
  const rows = await (
    await app.stored()
  ).rows(
    `SELECT l.lot_no, m.qty, p.lot_no AS proposed FROM movements m JOIN lots l ON l.id = m.lot_id
     LEFT JOIN lots p ON p.id = m.proposed_lot_id WHERE type = 'SHIP' ORDER BY m.id`,
  );
  return rows.map(Object.values);
}

test('acceptance 5, 7 and 12: earliest expiry first, never more than there is, with no connection', async ({
  app,
  page,
  context,
}) => {
  await openShip(app, Q, P);
  await context.setOffline(true);
  await page.keyboard.type('50');
  await expect(page.getByRole('alert')).toContainText('Only 15 available');
  await expect(app.button('Confirm')).toBeDisabled();
  await app.field('Quantity').fill('8');
  await expect(take(app, 'P')).toHaveValue('5');
  await expect(take(app, 'Q')).toHaveValue('3');
  await expect(app.text('5 from lot P + 3 from lot Q')).toBeVisible();
  await app.check('ship');
  expect(await confirm(app)).toEqual([
    ['P', -5, null],
    ['Q', -3, null],
  ]);
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('lots')).toHaveText(/^Lot Q.*7ea$/);
});

test('acceptance 6: the second row is changed to a later lot, and the proposal is kept', async ({ app, page }) => {
  await openShip(app, P, Q, R);
  await page.keyboard.type('8');
  await rowOf(page, 'Q').getByRole('button', { name: 'Change lot' }).click();
  await app.check('ship-choose-lot');
  await app.tap(/^Lot R/);
  await app.field('Memo').fill('Café order');
  expect(await confirm(app)).toEqual([
    ['P', -5, null],
    ['R', -3, 'Q'],
  ]);
  await expect(app.text('Taken instead of lot Q · 1 Sep 2026')).toBeVisible();
  await expect(app.text('Café order')).toBeVisible();
});

test('acceptance 6: everything is taken from the later lot with one tap', async ({ app, page }) => {
  await openShip(app, P, Q);
  await page.keyboard.type('8');
  await rowOf(page, 'Q').getByRole('button', { name: 'Take all from this lot' }).click();
  expect(await confirm(app)).toEqual([['Q', -8, 'P']]);
});

test('rows that were set stay set while the rest rebalances', async ({ app, page }) => {
  await openShip(app, P, Q, R);
  await page.keyboard.type('8');
  await take(app, 'P').fill('9');
  await expect(rowOf(page, 'P')).toContainText('Only 5 available in lot P');
  await expect(app.button('Confirm')).toBeDisabled();
  await take(app, 'P').fill('1');
  await expect(take(app, 'Q')).toHaveValue('7');
  await app.tap('Add a lot');
  await app.tap(/^Lot R/);
  await take(app, 'R').fill('2');
  await expect(take(app, 'Q')).toHaveValue('5');
  await app.field('Quantity').fill('10');
  expect(await confirm(app)).toEqual([
    ['P', -1, null],
    ['Q', -7, 'P'],
    ['R', -2, 'P'],
  ]);
});

test('an expired lot ships only with the switch, also when it is tapped in Expiring', async ({ app, page }) => {
  await openShip(app, OLD, P);
  await page.keyboard.type('8');
  await expect(page.getByRole('alert')).toContainText(/Only 5 available.*Left out: 6 ea expired/);

  await app.open('/expiring');
  await app.tap(/^Olive oil\s*Lot OLD/);
  await app.field('Quantity').fill('8');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(app.button('Confirm')).toBeDisabled();
  await expect(app.button('Write off lot OLD')).toBeVisible();
  await app.check('ship-expired');
  await page.getByRole('switch').click();
  await expect(app.text(/This takes 6 ea of expired stock/)).toBeVisible();
  expect(await confirm(app)).toEqual([
    ['OLD', -6, null],
    ['P', -2, null],
  ]);
});

test('a lot put first is filled first', async ({ app }) => {
  await app.seed((shop) => shop.stock('Olive oil', P, Q));
  await app.open('/expiring');
  await app.tap(/^Olive oil\s*Lot Q/);
  await app.field('Quantity').fill('12');
  expect(await confirm(app)).toEqual([
    ['Q', -10, 'P'],
    ['P', -2, null],
  ]);
});

test('a locked lot is the only one until the user lets FEFO take the rest', async ({ app, page }) => {
  await app.seed((shop) => shop.stock('Olive oil', P, Q));
  await app.open('/ship?itemId=1&lockedLotId=2&source=SCAN');
  await expect(app.text('An earlier expiry is in stock: lot P, 1 Aug 2026.')).toBeVisible();
  await app.field('Quantity').fill('12');
  await expect(page.getByRole('alert')).toContainText('Only 10 available in lot Q');
  await expect(app.text('of 10 ea')).toBeVisible();
  await app.check('ship-locked');
  await app.tap('Take the rest by earliest expiry');
  expect(await confirm(app)).toEqual([
    ['Q', -10, 'P'],
    ['P', -2, null],
  ]);
  await expect(app.text(/· scanned$/)).toBeVisible();
});

test('an order is amended on its own lots', async ({ app, page }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Olive oil', P, Q);
    await ship(shop.ledger, { itemId, qty: 6, takes: [{ lotId: 2, qty: 6 }] });
  });
  await app.open('/ship?amend=3');
  await app.tap('One less: Olive oil');
  await app.tap('One less: Olive oil');
  await expect(page.getByTestId('record-line')).toContainText('Lot Q');
  await app.tap('Save changes');
  await expect(app.toast()).toContainText('The order was amended.');
  expect((await (await app.stored()).lots()).map((lot) => lot[2])).toEqual([5, 6]);
});

test('where the book is short, what was found is added and the order goes on', async ({ app, page }) => {
  await openShip(app, P);
  await page.keyboard.type('7');
  await app.tap('I found more on the shelf');
  await expect(app.field('More than the book has')).toHaveValue('2');
  await app.check('ship-found');
  await app.tap('Add it and go on');
  await expect(app.text('Found 2 ea of lot P.')).toBeVisible();
  expect(await confirm(app)).toEqual([['P', -7, null]]);
});

test('a sale dated on a count’s day asks which came first, and says what the count has absorbed', async ({ app, clock }) => {
  await app.seed(async (shop) => {
    shop.setDay('2026-06-30');
    const itemId = await shop.stock('Olive oil', Q);
    await order(shop.ledger, { lines: [{ itemId, qty: 1, found: [{ lotNo: 'Q', expiry: Q[1], qty: 1 }] }] });
  });
  await app.open('/ship?itemId=1');
  await app.field('Quantity').fill('2');
  await app.tap('Today');
  await app.check('day-chooser');
  await app.choose('Yesterday');
  await expect(app.text('You counted this stock on 30 Jun 2026. Which came first?')).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();
  await app.choose('My count already includes it');
  await expect(app.text(/today’s stock of lot Q stays as it is/)).toBeVisible();
  await app.check('ship-late');
  await app.tap('Confirm');
  await expect(app.toast()).toContainText('already includes this');
  expect((await (await app.stored()).lots())[0][2]).toBe(10);

  await clock.setSystemTime(new Date('2026-06-29T12:00:00Z'));
  await app.open('/ship?itemId=1');
  await expect(app.text(/The clock says 29 Jun 2026, but the last entry was made on 1 Jul 2026/)).toBeVisible();
});

test('Back asks before it drops a lot row that was typed without a total', async ({ app }) => {
  await openShip(app, P, Q);
  await take(app, 'P').fill('3');
  await app.tap('Back');
  await expect(app.heading(/without saving/)).toBeVisible();
  await app.tap('Discard');
  await expect(app.button('Receive')).toBeVisible();
  expect(await (await app.stored()).rows('SELECT * FROM drafts')).toEqual([]);
});
