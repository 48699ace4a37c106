import { readFileSync } from 'node:fs';
import path from 'node:path';

import { replaceStoredDatabase } from '../../tools/browser/storedDatabase';
import { otherShop } from '../support/backup';
import { expect, test } from './app';

/** Put before the script of SQLite's worker: the ledger's writes wait for a word from the page, and then find the storage full. */
const FULL_STORAGE = `{
  const { write } = FileSystemSyncAccessHandle.prototype;
  FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
    if (options.at < 4096) return write.call(this, bytes, options);
    const wait = new XMLHttpRequest();
    wait.open('GET', '/held.txt', false);
    wait.send();
    throw new DOMException('No space available for this operation', 'QuotaExceededError');
  };
}`;

test('an upgrade shows progress, and on full storage says how much to free and still gives a backup', async ({
  app,
  page,
  context,
}) => {
  await replaceStoredDatabase(page, app.url, path.resolve('tests/fixtures/v2/ledger.db'));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route('**/held.txt', (route) => released.then(() => route.fulfill({ body: '' })));
  await context.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: FULL_STORAGE + (await response.text()) });
  });

  await app.open();
  await expect(page.getByRole('progressbar', { name: 'Upgrading' })).toBeVisible();
  await app.check('upgrading');
  release();
  await expect(app.text(/Free 10 MB for the upgrade/)).toBeVisible();
  await app.check('upgrade-failed');

  const download = page.waitForEvent('download');
  await app.tap('Save a backup');
  const backup = readFileSync(await (await download).path());
  expect(JSON.parse(String(backup).split('\n')[0]).schema).toBe(2);
  const restored = await otherShop();
  await restored.restore(backup);
  await app.tap('Yes, it is saved');

  await context.unrouteAll();
  await app.tap('Try again');
  await expect(app.text('Expired lots')).toBeVisible();
  expect(await (await app.stored()).lots()).toEqual(await restored.lots());
  expect(await restored.lots()).toHaveLength(4);
});
