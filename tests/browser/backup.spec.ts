import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { ship } from '@/stock/commands/ship';

import { rewritten, stockedShop } from '../support/backup';
import { expect, test } from './app';
import { chooseBackup, confirmRestore, seedOldData, storedContent } from './restoring';

async function createBackup(app, page, button = /Create backup/) {
  const download = page.waitForEvent('download');
  await app.tap(button);
  const file = await download;
  await expect(app.heading('Did you save the file?')).toBeVisible();
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('check 11: five items with lots and a photo survive a backup, a wipe and a restore', async ({ app, page, context }) => {
  await app.seed(async (shop) => {
    for (const [index, name] of ['Olive oil', 'Tahini', 'Pesto', '김치', 'Crème de marrons'].entries()) {
      const itemId = await shop.stock(name, [`A${index}`, '2027-05-31', 36], [`B${index}`, null, 10]);
      await ship(shop.ledger, { itemId, qty: index + 1 });
    }
  });
  await app.open('/item/1');
  await app.tap(/^Edit/);
  const picture = new PNG({ width: 300, height: 200 });
  picture.data.forEach((_, index) => (picture.data[index] = index % 4 === 3 ? 255 : (index * 31) % 251));
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Library');
  await (await chooser).setFiles({ name: 'jar.png', mimeType: 'image/png', buffer: PNG.sync.write(picture) });
  await expect(app.button('Remove photo')).toBeVisible();
  await app.tap('Save');
  await expect(app.button(/^Edit/)).toBeVisible();

  await app.open('/settings');
  const { name, bytes } = await createBackup(app, page);
  expect(name).toBe('stock-backup-2027-03-10.zaego');
  const before = await storedContent(page);
  expect([before.items.length, before.lots.length, before.movements.length]).toEqual([5, 10, 15]);
  expect(Object.keys(before.photos)).toEqual([before.items[0].photo]);

  await page.goto(`${app.url}/outside.txt`);
  await (await context.newCDPSession(page)).send('Storage.clearDataForOrigin', { origin: app.url, storageTypes: 'all' });
  await app.open();
  await expect(app.heading('Start your stock ledger')).toBeVisible();
  expect(await storedContent(page)).toMatchObject({ items: [], photos: {} });

  await chooseBackup(page, bytes, 'Restore');
  await expect(page.getByRole('row', { name: /Movements/ })).toHaveText('Movements150');
  await app.check('restore-review-empty');
  await app.tap('Restore');
  await expect(app.toast()).toContainText('Restored the backup of 10 Mar 2027');
  await expect(app.text('Expired lots')).toBeVisible();
  expect(await storedContent(page)).toEqual(before);
  await app.tab('Items');
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 300);
  await app.tab('Settings');
  await expect(app.text(/Last backup: 10 Mar 2027/)).toBeVisible();
});

test('a backup that is cut, damaged or newer is refused and changes nothing', async ({ app, page }) => {
  const backup = await (await stockedShop()).backup();
  const old = await seedOldData(app, page);
  await app.open('/restore');
  await app.check('restore-choose');
  const points = Array.from({ length: 8 }, (_, index) => backup.length - 2 - index * Math.floor(backup.length / 12));
  const flipped = (at) => backup.map((byte, index) => (index === at ? byte ^ 1 : byte));
  const bad = [
    [Buffer.from('name,qty\nOil,3\n'), 'not a backup'],
    [rewritten(backup, ({ manifest }) => manifest.schema++), 'newer version'],
    // Messages alternate, so that each wait is for the file just chosen.
    ...points.flatMap((at) => [
      [backup.subarray(0, at), 'cut off'],
      [flipped(at), 'damaged'],
    ]),
  ];
  for (const [bytes, cause] of bad) {
    await chooseBackup(page, bytes);
    await expect(page.getByRole('alert')).toContainText(cause);
    expect(await storedContent(page)).toEqual(old);
  }
  await app.check('restore-refused');
});

test('a restore over data compares the two and asks; declining keeps everything', async ({ app, page }) => {
  const source = await stockedShop();
  source.setDay('2027-03-08');
  const backup = await source.backup();
  const old = await seedOldData(app, page);
  await app.open('/settings');
  await chooseBackup(page, backup, 'Restore backup');
  await expect(page.getByRole('row', { name: /Lots in stock/ })).toHaveText('Lots in stock41');
  await expect(app.text(/Stock was booked here that is not in the backup/)).toBeVisible();
  await app.check('restore-review');
  await app.tap('Restore');
  await app.check('restore-confirm');
  await app.tap('Cancel');
  await app.tap('Back');
  await expect.poll(() => storedContent(page)).toEqual(old);

  await chooseBackup(page, backup, 'Restore backup');
  expect((await createBackup(app, page, 'Back up this phone first')).bytes.toString()).toContain('"Miso"');
  await app.tap('Yes, it is saved');
  await confirmRestore(page);
  await expect(app.text('Expired lots')).toBeVisible();
  expect(await storedContent(page)).toEqual(await source.content());
});

test('"open with" leads straight to the review', async ({ app }) => {
  const backup = await (await stockedShop()).backup();
  await app.open(`/restore?uri=${encodeURIComponent(`data:;base64,${backup.toString('base64')}`)}`);
  await app.tap('Restore');
  await expect(app.text('Expired lots')).toBeVisible();
  expect((await (await app.stored()).lots())[0]).toEqual(['A1', '2027-05-31', 40]);
});

test('Home reminds after 30 days of changes, until a backup was really saved', async ({ app, page }) => {
  await app.seed((shop) => {
    shop.setDay('2027-02-08');
    return shop.stock('Olive oil', ['A1', '2027-05-31', 36]);
  });
  await app.open();
  await expect(app.text('No backup yet')).toBeVisible();
  await app.check('backup-reminder');
  await createBackup(app, page);
  await app.check('backup-saved');
  await app.tap('No, not saved');
  expect(await (await app.stored()).rows('SELECT last_backup_at AS at FROM settings')).toEqual([{ at: null }]);

  await createBackup(app, page);
  await app.tap('Yes, it is saved');
  await expect(app.text(/only on this phone/)).toBeHidden();
  await app.tab('Settings');
  await expect(app.text(/Last backup: 10 Mar 2027/)).toBeVisible();
});

test('with the storage full no backup is offered, and trying again works', async ({ app, page, context }) => {
  await seedOldData(app, page);
  await app.open('/settings');
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: 1 });
  await app.tap(/Create backup/);
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await app.check('backup-failed');
  await browser.send('Storage.overrideQuotaForOrigin', { origin: app.url });
  await app.tap('Try again');
  await expect(app.heading('Did you save the file?')).toBeVisible();
});
