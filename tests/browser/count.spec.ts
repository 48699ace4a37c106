import { COUNT_PAGE_SIZE } from '@/config/limits';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';
import { apply, counted, rowOf } from './counting';

const A1 = ['A1', '2027-05-31', 20];
const B2 = ['B2', '2027-08-31', 10];

const identity = (itemId, [lotNo, expiry]) => ({ itemId, lotNo, expiry });

/** Keeps SQLite from answering, and gives the way to let it go on. */
async function holdDatabase(page) {
  const [sqlite] = page.workers();
  await sqlite.evaluate(() => {
    const { onmessage } = self;
    const released = new Promise((resolve) => (self.release = resolve));
    self.onmessage = (event) => released.then(() => onmessage(event));
  });
  return () => sqlite.evaluate(() => self.release());
}

test('acceptance 9 and 12: book 20, count 18, Apply, with no connection and the field still in focus', async ({
  app,
  page,
  context,
}) => {
  await app.seed((shop) => shop.stock('Olive oil', A1));
  await app.open('/item/1');
  await context.setOffline(true);
  await app.tap('Count');
  await counted(app, 'A1').pressSequentially('18');
  await app.button('Review').dispatchEvent('click');
  await expect(app.text('Book 20 → counted 18')).toBeVisible();
  await app.button('Apply').dblclick();
  await expect(app.text(/^Count result/)).toBeVisible();
  const stored = await app.stored();
  expect(await stored.rows("SELECT qty, source FROM movements WHERE type = 'ADJUST'")).toEqual([{ qty: -2, source: 'COUNT' }]);
  await app.tap('Done');
  await page.getByTestId('lots').getByText('18').click();
  await expect(app.text('18 ea on 10 Mar 2027')).toBeVisible();
});

test('book 20, count 18, ship 5: an answer survives a reload, and 13 counted again ends at 13', async ({ app, page }) => {
  await app.seed((shop) => shop.stock('Olive oil', A1, B2));
  await app.open();
  await app.tap(/Count all items/);
  await counted(app, 'A1').fill('18');
  await expect(app.text('1 of 2 lots')).toBeVisible();
  await app.tap('Back');
  await app.tap('Ship');
  await app.tap(/Olive oil/);
  await app.field('Quantity').fill('5');
  await app.tap('Confirm');
  await expect(app.heading('Lots')).toBeVisible();

  await app.open();
  await expect(app.text('1 of 2 lots')).toBeVisible();
  await app.check('home-counting');
  await app.tap('Resume');
  await expect(counted(app, 'A1')).toHaveValue('18');
  await expect(rowOf(page, 'A1')).toContainText('Moved since counted');
  await app.tap('Review');
  await expect(app.button('Apply')).toBeDisabled();
  await app.choose('My count already includes it');
  await expect(app.text('Leaves 18 · adjusts by +3')).toBeVisible();
  await app.choose(/^I counted before/);
  await expect(app.text('Leaves 13 · adjusts by −2')).toBeVisible();
  await app.check('count-moved');
  await app.open('/count/review');
  await expect(app.text('Counted 18, then 5 ea went out. Book 15 → 13')).toBeVisible();

  await app.open('/count?resume=1');
  await expect(app.button(/^Match the book: .*A1/)).toHaveCount(0);
  await counted(app, 'A1').fill('13');
  await app.choose('Counted again just now');
  await expect(rowOf(page, 'A1')).toContainText('2 short');
  await app.check('count-retyped');
  await app.tap('Review');
  expect(await (await apply(app)).lots()).toEqual([['A1', '2027-05-31', 13], B2]);
});

test('a whole list: Next, matches, boxes, a found lot, totals, a mix-up, past counts and undo', async ({ app, page }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock({ name: 'Olive oil', unit: 'bottle', unitsPerBox: 12 });
    for (const lot of [A1, B2]) await receive(shop.ledger, { ...identity(itemId, lot), qty: lot[2], unitCost: 6.4 });
    await shop.stock({ name: 'Pesto', unit: 'jar', unitsPerBox: 12 }, ['P1', '2027-04-01', 30], ['P2', '2027-06-01', 4]);
    await shop.stock('Tahini');
  });
  await app.open('/count');
  await counted(app, 'A1').click();
  await page.keyboard.type('17\n13\n7');
  await expect(rowOf(page, 'A1')).toContainText('3 short');
  await app.tap(/^Add boxes or units: .*P1/);
  await app.field('Boxes').fill('2');
  await app.check('count-add');
  await app.tap('Count 31 jar');
  await expect(counted(app, 'P1')).toHaveValue('31');
  await app.tap(/^Match the book: .*P2/);
  await expect(counted(app, 'P2')).toHaveValue('4');

  await app.tap('Found lot');
  await app.tap(/^.?Tahini/);
  await app.field('Lot number').fill('T9');
  await app.field('Quantity').fill('6');
  await expect(app.button('Add to the count')).toBeDisabled();
  await app.field('Expiry').fill('20271001');
  await app.check('count-found');
  await app.tap('Add to the count');
  await expect(counted(app, 'T9')).toHaveValue('6');
  await expect(app.text('5 of 5 lots')).toBeVisible();
  await app.tap(/^Remove: .*T9/);
  await expect(app.text(/^The 6 ea entered for Tahini/)).toBeVisible();
  await app.tap('Keep it');
  await app.check('count-list');

  await app.tap('Review');
  await expect(app.text('Short: 3 bottle')).toBeVisible();
  await expect(app.text('Over: 3 bottle, 1 jar, 6 ea')).toBeVisible();
  await expect(app.text(/^Value/)).toHaveText(['Value 19.20', 'Value 19.20, and 2 lots with no cost']);
  await expect(app.text('A mix-up? +3 on lot B2')).toBeVisible();
  await app.check('count-review');
  expect((await (await apply(app)).lots()).map((lot) => lot[2])).toEqual([17, 13, 31, 4, 6]);
  await app.check('count-result');

  await app.open('/count/past');
  await app.check('count-past');
  await app.tap(/5 lots counted · 4 differences/);
  await app.choose('All counted lots');
  await expect(app.text('Book 4 → counted 4')).toBeVisible();
  await app.tap('Undo this count');
  await expect(app.text(/can then be reopened with its figures/)).toBeVisible();
  const release = await holdDatabase(page);
  await app.tap('Undo count');
  await expect(app.toast()).toContainText('Undoing the count…');
  await release();
  await expect(app.toast()).toContainText('The count was undone.');
  await expect(app.text(/^This count was undone/)).toBeVisible();
  expect((await (await app.stored()).lots()).map((lot) => lot[2])).toEqual([20, 10, 30, 4, 0]);

  await app.tap('Reopen with these figures');
  await expect(app.button(/^Match the book: .*A1/)).toHaveCount(0);
  await counted(app, 'A1').fill('19');
  await app.tap('Review');
  expect((await (await apply(app)).lots()).map((lot) => lot[2])).toEqual([19, 13, 31, 4, 6]);
});

test('a negative, fractional or oversized entry is named on its row, survives a reload, and holds Apply back', async ({
  app,
  page,
}) => {
  await app.seed((shop) => shop.stock('Olive oil', A1, B2));
  await app.open('/count?itemId=1');
  await counted(app, 'B2').fill('9');
  for (const [text, fault] of [
    ['-1', 'cannot be negative'],
    ['1000000000', 'at most 999,999,999'],
    ['1.5', 'Whole numbers only'],
  ]) {
    await counted(app, 'A1').clear();
    await counted(app, 'A1').pressSequentially(text);
    await expect(rowOf(page, 'A1')).toContainText(fault);
  }
  await app.tap('Review');
  await expect(app.text(/“1.5”/)).toBeVisible();
  await app.open('/count?resume=1');
  await expect(counted(app, 'A1')).toHaveValue('1.5');
  await expect(counted(app, 'B2')).toHaveValue('9');
  await app.tap('Review');
  await expect(app.button('Apply')).toBeDisabled();
  await app.tap(/^Clear Olive/);
  await app.tap('Clear it');
  await app.tap('Back');
  await expect(counted(app, 'A1')).toHaveValue('');
  await app.tap('Review');
  expect(await (await apply(app)).lots()).toEqual([A1, ['B2', '2027-08-31', 9]]);
});

test('in a long list, figures stay with their lots through scrolling, search and filters', async ({ app, page }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Olive oil');
    const receipts = Array.from({ length: 120 }, (_, index) => ({ itemId, lotNo: `N${index}`, expiry: null, qty: 200 }));
    await deliver(shop.ledger, { lines: receipts });
  });
  await app.open('/count');
  await counted(app, 'N0').click();
  for (let index = 0; index < 50; index++) {
    await expect(counted(app, `N${index}`)).toBeFocused();
    await page.keyboard.type(`${100 + index}\n`);
  }
  await expect(app.text('50 of 120 lots')).toBeVisible();
  await expect(counted(app, 'N20')).toHaveCount(0);
  await expect(counted(app, 'N50')).toHaveValue('');
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, -50_000);
  await expect(counted(app, 'N1')).toHaveValue('101');
  const lines = await (await app.stored()).rows('SELECT lot_id + 99 AS expected, counted_qty AS counted FROM count_lines');
  expect(lines.filter((line) => line.counted === line.expected)).toHaveLength(50);

  await app.choose('Not counted');
  await expect(page.getByTestId('count-row').first()).toContainText('Lot N50 ');
  await counted(app, 'N50').pressSequentially('200');
  await expect(rowOf(page, 'N50')).toContainText('Matches');
  await app.choose('Differences');
  await app.field('Search the list').fill('n5');
  await expect(page.getByTestId('count-row')).toHaveText([/Lot N5 /]);

  await app.open('/lot/100');
  await app.tap('Count');
  await expect(counted(app, 'N99')).toBeFocused();
  await app.tap('Show the list from its top');
  await expect(counted(app, 'N0')).toHaveValue('100');
});

test('fast figures land on their own lots, also out of view, and nowhere once they outrun the rows read', async ({
  app,
  page,
  clock,
}) => {
  const lots = Array.from({ length: COUNT_PAGE_SIZE + 10 }, (_, index) => ({ lotNo: `N${index}`, expiry: null, qty: 500 }));
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Olive oil');
    await deliver(shop.ledger, { lines: lots.map((lot) => ({ ...lot, itemId })) });
  });
  await app.open('/count');
  await counted(app, 'N0').click();
  await page.keyboard.type('1\n2\n3\n4\n5\n6\n7\n8\n9\n10\n1');
  await expect(async () => {
    await app.scrollBy(600);
    expect(await counted(app, 'N25').count()).toBe(0);
    expect(
      await page
        .getByTestId('count-row')
        .filter({ hasText: /Lot N[5-9]\d / })
        .count(),
    ).toBeGreaterThan(0);
  }).toPass({ intervals: [100], timeout: 30_000 });
  await expect(counted(app, 'N10')).toBeFocused();

  // With the database held, the next page cannot arrive.
  const release = await holdDatabase(page);
  await clock.pauseAt(new Date('2027-03-10T13:00:00Z'));
  await page.keyboard.type(`1${'\n'.repeat(COUNT_PAGE_SIZE - 11)}240\n241\n`);
  await release();
  // With the clock stopped the pause between two writes cannot end, as in a phone's background. Leaving the app stores what waits.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(async () => (await app.stored()).rows('SELECT 1 FROM count_lines WHERE counted_qty = 240')).toHaveLength(1);
  await clock.resume();
  await expect(app.text(/^The list could not keep up.*Lot N239 /)).toBeVisible();
  await page.keyboard.type('99\n');
  await app.tap('Review');
  await expect(app.button('Apply')).toBeEnabled();
  const lines = await (await app.stored()).rows('SELECT lot_id AS lotId, counted_qty AS qty FROM count_lines ORDER BY lot_id');
  expect(lines).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 240].map((qty) => ({ lotId: qty, qty })));
});

test('asking for another count offers to resume, widen or discard', async ({ app }) => {
  await app.seed(async (shop) => {
    await shop.stock('Olive oil', A1);
    await shop.stock('Tahini', B2);
    await startCount(shop.ledger, 1);
    await enterCount(shop.ledger, identity(1, A1), 18);
  });
  await app.open('/count?itemId=2');
  await expect(app.text('A count of Olive oil is open')).toBeVisible();
  await app.check('count-other');
  await app.tap('Resume it');
  await expect(app.text('1 of 1 lot')).toBeVisible();
  await app.open('/count');
  await app.tap('Extend it to all items');
  await expect(app.text('1 of 2 lots')).toBeVisible();
  await app.open('/count?itemId=2');
  await app.tap('Resume it');
  await expect(counted(app, 'B2')).toBeFocused();
  await app.open('/count?itemId=2');
  await app.tap('Discard it and start again');
  await app.tap('Discard');
  await expect(app.text('0 of 1 lot')).toBeVisible();
  await app.tap('Count options');
  await app.tap('Discard count');
  await app.tap('Discard');
  await expect(app.heading('Lot Tracker')).toBeVisible();
  expect(await (await app.stored()).lots()).toEqual([A1, B2]);
});

test('uncounted lots go to zero only when asked, and moved lots take one answer for all', async ({ app, page }) => {
  await app.seed(async (shop) => {
    const oil = await shop.stock('Olive oil', A1, B2);
    const pesto = await shop.stock('Pesto', ['P1', '2027-04-01', 30]);
    await startCount(shop.ledger, null);
    await enterCount(shop.ledger, identity(oil, A1), 0);
    await enterCount(shop.ledger, identity(oil, B2), 7);
    await ship(shop.ledger, { itemId: oil, qty: 22 });
    await receive(shop.ledger, { itemId: pesto, lotNo: 'P2', expiry: null, qty: 4 });
  });
  await app.open('/count/review');
  await app.tap('Answer for all');
  await app.tap('I counted before this');
  await expect(app.text(/^Count 1 lot again/)).toBeVisible();
  await app.tap('Answer for all');
  await app.tap('My count already includes it');
  await page.getByRole('switch').click();
  await expect(app.text('1 lot will be emptied.')).toBeVisible();
  await expect(app.heading('Not set to zero: received since the count began')).toBeVisible();
  expect((await (await apply(app)).lots()).map((lot) => lot[2])).toEqual([0, 7, 0, 4]);
});
