import { PNG } from 'pngjs';

import { archiveItem } from '@/stock/commands/items';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';

test('search finds a name, SKU or barcode in any case, accent or script', async ({ app }) => {
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Crème de marrons', sku: 'CM-250' });
    await shop.stock({ name: 'Ελιές Καλαμών', ean13: '9521234543213' });
    await shop.stock('김치');
  });
  await app.open('/items');
  const names = app.text(/^(Crème de marrons|Ελιές Καλαμών|김치)$/);
  for (const [search, name] of [
    ['MARRONS creme', 'Crème de marrons'],
    ['ελιες', 'Ελιές Καλαμών'],
    ['김', '김치'],
    ['cm-2', 'Crème de marrons'],
    ['4543213', 'Ελιές Καλαμών'],
  ]) {
    await app.field('Search').fill(search);
    await expect(names).toHaveText([name]);
  }
  await app.field('Search').fill('%');
  await expect(app.heading('Nothing found')).toBeVisible();
});

test('Item edit names each fault at its field, and keeps a shrunk photo', async ({ app, page }) => {
  await app.seed((shop) => shop.stock({ name: 'Tahini', sku: 'T-1' }));
  await app.open('/item/edit');
  await app.field('Barcode').fill('9521234543214');
  await app.tap('Save and receive');
  await expect(app.field('Name')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.text('Barcode 9521234543214 has a wrong check digit.')).toBeVisible();
  await app.field('Name').fill('Peanut butter');
  await app.field('Barcode').fill('036000291452');
  await app.field('SKU').fill('T-1');
  await app.tap('Save and receive');
  await expect(app.text('Tahini already has the SKU T-1.').first()).toBeVisible();
  await app.field('SKU').fill('PB');

  const picture = new PNG({ width: 2000, height: 1000 });
  picture.data.fill(200);
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Library');
  await (await chooser).setFiles({ name: 'jar.png', mimeType: 'image/png', buffer: PNG.sync.write(picture) });
  await expect(app.button('Remove photo')).toBeVisible();
  await app.tap('Save and receive');
  await expect(app.field('Lot number')).toBeVisible();

  await app.open('/item/2');
  await expect(app.text('SKU PB · Barcode 036000291452')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 800);
});

test('an item is archived only without stock, and can be brought back', async ({ app }) => {
  await app.seed((shop) => shop.stock('Tahini', ['T1', '2027-09-01', 5]));
  await app.open('/item/1');
  await app.tap('Edit item');
  await app.field('Name').fill('');
  await app.tap('Save');
  await app.field('Name').fill('Tahini');
  await expect(app.text('needs a name')).toHaveCount(0);
  await app.tap('Delete item');
  await expect(app.text(/Tahini still has 5 ea in stock/)).toBeVisible();
  await app.check('item-edit');
  await app.tap('Back');
  await app.tap('Ship');
  await app.tap('Take all from this lot');
  await app.tap('Confirm');
  await app.tap('Edit item');
  await app.tap('Delete item');
  await app.tap('Delete and archive');
  await expect(app.heading('No items yet')).toBeVisible();
  await app.choose('Archived');
  await app.tap(/^.?Tahini/);
  await expect(app.text('Shipped')).toBeVisible();
  await app.tap('Bring back');
  await expect(app.button('Receive')).toBeVisible();
});

test('changing the unit of an item with stock says that nothing is converted', async ({ app }) => {
  await app.seed((shop) => shop.stock({ name: 'Tahini', unit: 'jar' }, ['T1', null, 50]));
  await app.open('/item/edit?id=1');
  await app.field('Unit').fill('kg');
  await app.tap('Save');
  await expect(app.text('50 jar becomes 50 kg')).toBeVisible();
  await app.tap('Cancel');
  expect(await (await app.stored()).rows('SELECT unit FROM items')).toEqual([{ unit: 'jar' }]);
});

test('grams convert to kilograms, with the safety stock and a new pack', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Flour', unit: 'g', safetyStock: 2500 }, ['F1', null, 50_000]);
    await shop.stock({ name: 'Sugar', sku: 'S1', category: 'Baking' });
  });
  await app.open('/item/1');
  await app.tap('Edit item');
  await app.field('Name').fill('sugar');
  await expect(app.text('Another item is called Sugar (SKU S1).')).toBeVisible();
  await app.field('Name').fill('Flour');
  await app.field('Unit').fill('kg');
  await expect(app.field('Safety stock')).toHaveValue('2.5');
  await expect(page.getByRole('switch', { name: /Sold by weight/ })).toBeChecked();
  await app.tap('Add a category');
  await app.field('Category').fill('baking');
  await app.tap('Add a pack or barcode');
  await app.field('Pack 1 name').fill('sack');
  await app.field('Pack 1 holds').fill('12,5');
  await app.field('Pack 1 barcode').fill('19521234543210');
  await app.check('item-packs');
  await app.tap('Save');
  await expect(app.text('50,000 g becomes 50 kg')).toBeVisible();
  await app.tap('Convert');
  await expect(app.text(/^50\skg$/).first()).toBeVisible();
  const stored = await app.stored();
  expect(await stored.rows('SELECT safety_stock, category, size FROM items JOIN item_packs ON item_id = id')).toEqual([
    { safety_stock: 2500, category: 'Baking', size: 12_500 },
  ]);
});

test('Low stock on Home opens without an earlier search, and an archived match is pointed to', async ({ app }) => {
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Tahini', sku: 'T1', safetyStock: 9 }, ['A', '2027-03-12', 2]);
    await shop.stock({ name: 'Tahini', sku: 'T2', unit: 'kg', fractional: true }, ['B', '2027-11-12', 4350]);
    await archiveItem(shop.ledger, await shop.stock('Halva'));
  });
  await app.open('/items');
  await expect(app.text('SKU T2')).toBeVisible();
  await app.check('items');
  await app.choose('Low stock');
  await app.field('Search').fill('halva');
  await expect(app.button('Show archived')).toBeVisible();
  await app.tab('Home');
  await app.tap(/Low stock/);
  await expect(app.field('Search')).toHaveValue('');
  await expect(app.text('SKU T1')).toBeVisible();
});

test('turning lot tracking on offers to name the blank lot', async ({ app, page }) => {
  await app.seed((shop) => shop.stock({ name: 'Sea salt', lotTracking: false }, ['', null, 9]));
  await app.open('/item/1');
  await app.tap('Edit item');
  await page.getByRole('switch', { name: /Lot tracking/ }).click();
  await app.tap('Save');
  await app.tap('Give them a number and date');
  await app.field('Lot number').fill('S1');
  await app.field('Expiry').fill('20290101');
  await app.tap('Save');
  await expect(page.getByTestId('lots')).toContainText(/Lot S1.*1 Jan 2029/);

  await app.tap('Edit item');
  await page.getByRole('switch', { name: /Lot tracking/ }).click();
  await app.tap('Save');
  await expect(app.text('Lot tracking must stay on while lot S1 holds stock.').first()).toBeVisible();
});

test('history pages as it is scrolled, and holds only about a screenful', async ({ app }) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Tahini', ['T1', '2027-09-01', 500]);
    for (let shipment = 0; shipment < 130; shipment++) await ship(shop.ledger, { itemId, qty: 1 });
  });
  await app.open('/item/1');
  await app.scrollTo(app.text('+500'));
  await expect(app.text('→ 499')).toBeVisible();
  await expect.poll(() => app.text(/^→ /).count()).toBeLessThan(50);
});

test('long names and the largest quantities break no screen', async ({ app }) => {
  const name = 'Geräucherter Wildlachs aus Alaska in Dillsenfsoße, Familienpackung mit Meerrettich, 1200 g';
  await app.seed((shop) =>
    shop.stock(
      { name, unit: 'vacuum packs' },
      ['LOT-2027-000123456789-AB', '2027-03-12', 999_999_999],
      ['B', '2027-03-01', 999_999_999],
    ),
  );
  for (const route of ['/', '/items', '/expiring', '/item/1', '/lot/1', '/receive?itemId=1', '/ship?itemId=1']) {
    await app.open(route);
    await expect(app.text(name).first()).toBeVisible();
    await app.check(`long${route.replace(/\W+/g, '-')}`);
  }
});

test('a search that fits an item and a lot number lists both, the item first', async ({ app }) => {
  await app.seed(async (shop) => {
    await shop.stock('Tahini', ['M15', null, 5]);
    await shop.stock('Miso M1');
  });
  await app.open('/items');
  for (const search of ['m', 'm1']) {
    await app.field('Search').fill(search);
    await expect(app.button(/Miso M1|Lot M15/)).toHaveText([/Miso M1/, /Lot M15/]);
    await app.field('Search').fill('quince');
    await expect(app.heading('Nothing found')).toBeVisible();
  }
});
