import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';

import { readStoredDatabase } from '../../tools/browser/storedDatabase';
import { openShop } from '../support/shop';
import { expect, test } from './app';
import { killAt } from './killing';

const LOTS = [
  ['P', '2027-08-01', 5],
  ['Q', '2027-09-01', 10],
];

/** Each gets a page ready for one tap, which books `after`. */
const COMMANDS = {
  'a shipment': {
    route: '/ship?itemId=1',
    // The form's draft is a write of its own, and must be out of the way of the fault.
    async prepare(page) {
      const draftLines = async () => (await (await storedIn(page)).rows('SELECT 1 FROM draft_lines')).length;
      const earlier = await draftLines();
      await page.getByRole('textbox', { name: 'Quantity' }).fill('8');
      await expect(async () => expect(await draftLines()).toBe(earlier + 1)).toPass();
    },
    button: 'Confirm',
    done: 'Shipped 8 ea of Olive oil.',
    after: [0, 7],
  },
  "a count's Apply": { route: '/count/review', prepare() {}, button: 'Apply', done: 'The count was applied.', after: [4, 12] },
};

async function seedShop(app) {
  await app.seed(async (shop) => {
    const itemId = await shop.stock('Olive oil', ...LOTS);
    await startCount(shop.ledger, null);
    await enterCount(shop.ledger, { itemId, lotNo: 'P', expiry: '2027-08-01' }, 4);
    await enterCount(shop.ledger, { itemId, lotNo: 'Q', expiry: '2027-09-01' }, 12);
  });
}

const storedIn = async (page) => openShop({ bytes: await readStoredDatabase(page) });
const quantitiesIn = async (page) => (await (await storedIn(page)).lots()).map((lot) => lot[2]);

/** Runs in SQLite's worker: from now until it is called again with false, no file can be written. */
function fillStorage(full) {
  const prototype = FileSystemSyncAccessHandle.prototype;
  self.realWrite ??= prototype.write;
  prototype.write = !full
    ? self.realWrite
    : function (bytes, options) {
        // The header of a pooled file needs no new room.
        if (options.at < 4096) return self.realWrite.call(this, bytes, options);
        throw new DOMException('No space available for this operation', 'QuotaExceededError');
      };
}

for (const [name, { route, prepare, button, done, after }] of Object.entries(COMMANDS)) {
  const tap = (page) => page.getByRole('button', { name: button, exact: true }).click();

  test(`${name} that is killed before or during its commit is absent, and can be made again`, async ({ app, page }) => {
    await seedShop(app);
    await app.open(route);
    for (const point of [
      { file: 'ledger.db-journal', count: 8 },
      { file: 'ledger.db', count: 4 },
    ]) {
      await prepare(page);
      const before = await (await storedIn(page)).dump();
      const kill = await killAt(app, page, point);
      await tap(page);
      page = await kill();
      expect(await (await storedIn(page)).dump(), point.file).toEqual(before);
      await page.goto(app.url + route);
      await page.getByRole('button', { name: button, exact: true }).waitFor();
    }
    await prepare(page);
    await tap(page);
    await expect(page.getByTestId('toast')).toContainText(done);
    expect(await quantitiesIn(page)).toEqual(after);
  });

  test(`${name} on full storage says so, keeps what was typed, and goes through once there is room`, async ({ app, page }) => {
    await seedShop(app);
    await app.open(route);
    await prepare(page);
    await page.workers()[0].evaluate(fillStorage, true);
    await tap(page);
    await expect(page.getByRole('alert')).toContainText(/storage.*full/);
    expect(await quantitiesIn(page)).toEqual([5, 10]);
    await page.workers()[0].evaluate(fillStorage, false);
    await tap(page);
    await expect(app.toast()).toContainText(done);
    expect(await quantitiesIn(page)).toEqual(after);
  });
}

test('a count entry that cannot be stored is marked on its row', async ({ app, page }) => {
  await seedShop(app);
  await app.open('/count?resume=1');
  const field = app.field(/^Counted: .*Lot P /);
  await field.waitFor();
  await page.workers()[0].evaluate(fillStorage, true);
  await field.fill('3');
  await expect(page.getByTestId('count-row').first()).toContainText('Not saved');
  await expect(page.getByRole('alert')).toContainText(/lot P was not saved.*full/);
  await expect(app.button('Review')).toBeDisabled();
  await page.workers()[0].evaluate(fillStorage, false);
  await app.tap('Save it again');
  await app.tap('Review');
  await expect(app.text('Book 5 → counted 3')).toBeVisible();
});

test('a second tab says that the ledger is open elsewhere, harms nothing, and takes over once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await seedShop(app);
  await app.open('/ship?itemId=1');
  const second = await context.newPage();
  await second.goto(app.url);
  await expect(second.getByText(/already open in another tab/)).toBeVisible();
  await app.field('Quantity').fill('8');
  await app.tap('Confirm');
  await expect(app.toast()).toContainText('Shipped 8');
  await page.close();
  await expect(async () => {
    await second.getByRole('button', { name: 'Try again' }).click();
    await expect(second.getByText('Expired lots')).toBeVisible({ timeout: 5000 });
  }).toPass();
  expect(await quantitiesIn(second)).toEqual([0, 7]);
});

test('a ledger from a newer version has its own screen, and stays as it is', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await shop.stock('Olive oil', ...LOTS);
    await shop.rows('PRAGMA user_version = 99');
  });
  const before = await readStoredDatabase(page);
  await app.open();
  await expect(app.text(/saved by a newer version of this app/)).toBeVisible();
  await app.check('cannot-open');
  expect(Buffer.compare(await readStoredDatabase(page), before)).toBe(0);
});

test('the web build asks for persistent storage', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await app.open();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a first start that was cut short leaves storage that still restores', async ({ app, page }) => {
  await page.goto(`${app.url}/outside.txt`);
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    for (const name of ['first', 'second']) await pool.getFileHandle(name, { create: true });
  });
  await app.open();
  const chooser = page.waitForEvent('filechooser');
  await app.tap(/^Restore/);
  await (await chooser).setFiles('tests/fixtures/v2/backup.zaego');
  await app.tap('Restore');
  await expect(app.text(/restored/i).first()).toBeVisible();
});
