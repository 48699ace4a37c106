import { readStoredDatabase } from '../../tools/browser/storedDatabase';
import { longList } from '../support/lists';
import { openShop } from '../support/shop';
import { expect, test } from './app';
import { chooseList } from './importing';
import { killAt } from './killing';

const ROWS = 3000;

/** Opens the preview of a list that gives an item its SKU, adds to its lot, and makes new items and lots. Gives all that is stored. */
async function openPreview(app, page, rows) {
  await app.seed((shop) => shop.stock('Item 1', ['L1', '2027-05-31', 5]));
  await app.open('/import');
  await chooseList(page, longList(rows));
  await expect(app.button(/^Apply/)).toBeVisible();
  return (await app.stored()).dump();
}

async function expectWholeImport(shop, rows) {
  expect(
    await shop.rows("SELECT count(*) AS lots, sum(qty) AS units, (SELECT name FROM items WHERE sku = 'S1') AS name FROM lots"),
  ).toEqual([{ lots: rows, units: 5 + 2 * rows, name: 'Item 1' }]);
  expect(await shop.rows('SELECT rows_ok FROM import_batches')).toEqual([{ rows_ok: rows }]);
}

/** Runs in the page: answers the next transaction's statement number `count` with SQLite's full-disk error, and does not run it. */
function failStatement(count) {
  const { postMessage } = Worker.prototype;
  let begun = false;
  Worker.prototype.postMessage = function (message) {
    begun ||= message.data.source === 'BEGIN IMMEDIATE';
    const fails = begun && ['exec', 'run'].includes(message.type) && count-- === 0;
    if (fails || message.data.source === 'COMMIT') Worker.prototype.postMessage = postMessage;
    if (fails) this.dispatchEvent(new MessageEvent('message', { data: { id: message.id, error: 'database or disk is full' } }));
    else postMessage.call(this, message);
  };
}

test('a write that fails at any statement leaves nothing, says why, and can be applied again', async ({ app, page }) => {
  const before = await openPreview(app, page, 3);
  const failed = app.text('Nothing was imported. The storage is full.');
  const done = app.text('Imported 3 rows');
  let statement = 0;
  for (; ; statement++) {
    await page.evaluate(failStatement, statement);
    await app.tap('Apply 3 rows');
    await expect(failed.or(done)).toBeVisible();
    if (await done.isVisible()) break;
    expect(await (await app.stored()).dump(), `statement ${statement}`).toEqual(before);
    if (statement === 0) await app.check('import-storage-full');
  }
  expect(statement).toBeGreaterThan(10);
  await expectWholeImport(await app.stored(), 3);
});

const storedIn = async (page) => openShop({ bytes: await readStoredDatabase(page) });

test('a page killed before the commit, or with the ledger half overwritten, opens without any of the import', async ({
  app,
  page,
}) => {
  const before = await openPreview(app, page, ROWS);
  const apply = () => page.getByRole('button', { name: /^Apply/ }).click();
  for (const point of [
    { file: 'ledger.db-journal', count: 12 },
    { file: 'ledger.db', count: 100 },
  ]) {
    const kill = await killAt(app, page, point);
    await apply();
    page = await kill();
    expect(await (await storedIn(page)).dump(), point.file).toEqual(before);
    await page.goto(`${app.url}/import`);
    await chooseList(page, longList(ROWS));
  }
  await apply();
  await expect(page.getByText('Imported 3,000 rows')).toBeVisible();
  await expectWholeImport(await storedIn(page), ROWS);
});
