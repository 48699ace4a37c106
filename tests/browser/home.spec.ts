import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { editItem } from '@/stock/commands/items';
import { loadSamples } from '@/stock/commands/samples';

import { expect, test } from './app';

test('acceptance 1: a fresh install opens on the empty Home, with no sign-in', async ({ app, page }) => {
  await app.open();
  await expect(app.button('Add item')).toBeVisible();
  await expect(app.button('Load sample stock')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await app.check('home-empty');
  for (const [tab, blank] of [
    ['Items', 'No items yet'],
    ['Expiring', 'No stock yet'],
  ]) {
    await app.tab(tab);
    await expect(app.heading(blank)).toBeVisible();
    await app.check(`${tab.toLowerCase()}-empty`);
  }
});

test('each count on Home opens the list that it counts', async ({ app }) => {
  await app.open();
  await app.tap('Load sample stock');
  await expect(app.button('3 Due in 14 days')).toBeVisible();
  await app.check('home');

  await app.tap('1 Expired lots');
  await expect(app.text('Lot K0907')).toBeVisible();
  await expect(app.text('Lot K0928')).toHaveCount(0);
  await app.tab('Home');
  await app.tap('3 Due in 14 days');
  await expect(app.text(/ · D-/)).toHaveText(['Last day today · D-day', '5 days left · D-5', '12 days left · D-12']);
  await app.choose('All');
  await expect(app.heading('Later')).toBeVisible();
  await app.check('expiring');

  await app.tab('Home');
  await app.tap('1 Low stock');
  await expect(app.button(/Crème de marrons/)).toBeVisible();
  await expect(app.button(/Tahini/)).toHaveCount(0);
  await app.choose('All');
  await expect(app.button(/Tahini/)).toBeVisible();
  await app.check('items');

  await app.tab('Settings');
  await app.choose('7 days');
  await expect.poll(async () => (await app.stored()).rows('SELECT 1 FROM settings WHERE warn_days = 7')).toHaveLength(1);
  await app.check('settings');
  await app.open();
  await expect(app.button('2 Due in 7 days')).toBeVisible();
});

test('sample data goes whole, except what the user worked on and keeps', async ({ app }) => {
  await app.open();
  await app.tap('Load sample stock');
  await app.tap('Remove sample data');
  await app.tap('Remove');
  await expect(app.button('Load sample stock')).toBeVisible();
  const emptied = await (await app.stored()).dump();
  expect([emptied.items, emptied.lots, emptied.movements, emptied.operations]).toEqual([[], [], [], []]);

  await app.tap('Load sample stock');
  await app.tap('Ship');
  await app.field('Search items').fill('tahini');
  await app.tap(/Tahini/);
  await app.field('Quantity').fill('2');
  await app.tap('Confirm');
  await expect(app.heading('Lots')).toBeVisible();
  await app.tap('Back');
  await app.tap('Remove sample data');
  await expect(app.text('• Tahini, 300 g')).toBeVisible();
  await app.check('sample-removal');
  await app.tap('Keep these, remove the rest');
  await expect(app.button('Remove sample data')).toHaveCount(0);
  expect(await (await app.stored()).rows('SELECT name, on_hand, is_sample FROM items')).toEqual([
    { name: 'Tahini, 300 g', on_hand: 17, is_sample: 0 },
  ]);
});

test('a sample item that was only edited is kept without its made-up stock, and deleting the last item leads back to Add item', async ({
  app,
}) => {
  await app.seed(async (shop) => {
    await loadSamples(shop.ledger, SAMPLE_STOCK);
    shop.setDay('2027-03-11');
    await editItem(shop.ledger, 1, {});
    await editItem(shop.ledger, 2, { name: 'My pesto' });
  });
  await app.open();
  await app.tap('Remove sample data');
  await expect(app.text(/with no stock:\s+• My pesto$/)).toBeVisible();
  await app.tap('Keep these, remove the rest');
  await expect(app.button('0 Expired lots')).toBeVisible();
  const left = await (await app.stored()).dump();
  expect([left.items.map((item) => [item.name, item.on_hand]), left.parties, left.value_days]).toEqual([
    [['My pesto', 0]],
    [],
    [],
  ]);
  await app.open(`/item/edit?id=${left.items[0].id}`);
  await app.tap(/^Delete/);
  await app.tap('Delete and archive');
  await app.tab('Home');
  await expect(app.button('Add item')).toBeVisible();
});

test('counts and D-values roll over at midnight, and on return to the app', async ({ app, page, clock }) => {
  await app.seed((shop) => shop.stock('Feta', ['F1', '2027-03-10', 4], ['F2', '2027-03-12', 4]));
  await app.open();
  await expect(app.text('Last day today')).toBeVisible();
  await expect(app.button('0 Expired lots')).toBeVisible();
  await clock.fastForward('12:00:30');
  await expect(app.button('1 Expired lots')).toBeVisible();
  await expect(app.text('1 day left')).toBeVisible();

  await clock.pauseAt(new Date('2027-03-11T01:00:10Z'));
  await clock.setSystemTime(new Date('2027-03-13T09:00:00Z'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.text('Saturday 13 March 2027')).toBeVisible();
  await clock.resume();
  await expect(app.button('2 Expired lots')).toBeVisible();
});

test('a stale link says so, and leads Home', async ({ app }) => {
  for (const [route, what] of [
    ['/item/99', 'item'],
    ['/lot/abc', 'lot'],
    ['/ship?itemId=7', 'item'],
    ['/receive?itemId=7', 'item'],
    ['/nowhere', 'page'],
  ]) {
    await app.open(route);
    await expect(app.heading(`This ${what} no longer exists`)).toBeVisible();
  }
  await app.check('missing');
  await app.tap('Go to Home');
  await expect(app.button('Add item')).toBeVisible();
});
