import { deliver } from '@/stock/commands/deliver';

import { stockedShop } from '../support/backup';
import { expect, test } from './app';
import { killAt } from './killing';
import { chooseBackup, confirmRestore, seedOldData, storedContent } from './restoring';

let backup, restored;
test.beforeAll(async () => {
  const shop = await stockedShop();
  const receipts = Array.from({ length: 3000 }, (_, lot) => ({
    itemId: 1,
    lotNo: `L${lot}`,
    expiry: null,
    qty: 1,
    memo: 'm'.repeat(900),
  }));
  await deliver(shop.ledger, { lines: receipts });
  backup = await shop.backup();
  restored = await shop.content();
});

test('a page killed during the check opens with the old data', async ({ app, page }) => {
  const old = await seedOldData(app, page);
  await app.open('/restore');
  const kill = await killAt(app, page, { file: 'restore.db', count: 200 });
  await chooseBackup(page, backup);
  const next = await kill();
  expect(await storedContent(next)).toEqual(old);

  await next.goto(`${app.url}/restore`);
  await chooseBackup(next, backup);
  await confirmRestore(next);
  await expect(next.getByTestId('toast')).toContainText('Restored');
  expect(await storedContent(next)).toEqual(restored);
});

for (const [moment, point, survivor] of [
  ['while the old pages are saved', { file: 'ledger.db-journal', count: 10 }, 'old'],
  ['with the ledger half overwritten', { file: 'ledger.db', count: 400 }, 'old'],
  ['after the commit, before the old photos go', { file: 'restore.db', count: 1 }, 'new'],
]) {
  test(`a page killed ${moment} opens with all the ${survivor} data`, async ({ app, page }) => {
    const old = await seedOldData(app, page);
    await app.open('/restore');
    await chooseBackup(page, backup);
    await expect(app.button('Restore')).toBeEnabled();
    const kill = await killAt(app, page, point);
    await confirmRestore(page);
    const next = await kill();
    // The photos that nothing uses are removed after the start.
    await expect(async () => expect(await storedContent(next)).toEqual(survivor === 'old' ? old : restored)).toPass({
      timeout: 30_000,
    });
  });
}

test('with the storage full, the check and the swap both say so and keep the old data', async ({ app, page, context }) => {
  const old = await seedOldData(app, page);
  await app.open('/restore');
  const browser = await context.newCDPSession(page);
  async function leaveRoom(bytes) {
    const { usage } = await browser.send('Storage.getUsageAndQuota', { origin: app.url });
    await browser.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize: usage + bytes });
  }

  await leaveRoom(1e6);
  await chooseBackup(page, backup);
  await expect(page.getByRole('alert')).toContainText(/storage.*full/);
  expect(await storedContent(page)).toEqual(old);

  await leaveRoom(1e9);
  await chooseBackup(page, backup);
  await expect(app.button('Restore')).toBeEnabled();
  await leaveRoom(1e6);
  await confirmRestore(page);
  await expect(page.getByRole('alert')).toContainText(/storage.*full/);
  await app.check('restore-storage-full');
  expect({ ...(await storedContent(page)), photos: old.photos }).toEqual(old);

  await leaveRoom(1e9);
  await confirmRestore(page);
  await expect(app.toast()).toContainText('Restored');
  expect(await storedContent(page)).toEqual(restored);
});
