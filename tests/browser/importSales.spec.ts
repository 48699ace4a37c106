import { readStoredDatabase } from '../../tools/browser/storedDatabase';
import { apply, listed, totals } from '../support/importing';
import { openShop } from '../support/shop';
import { expect, test } from './app';
import { chooseList, chooseNewList } from './importing';
import { killAt } from './killing';

const FROM_HOME = { button: /^Import$/ };
const HEADINGS =
  'Date,Time,Time Zone,Category,Item,Qty,Price Point Name,SKU,Gross Sales,Net Sales,Transaction ID,Event Type,Card';
const till = (...rows) =>
  [
    HEADINGS,
    ...rows.map(
      ([day, item, qty, id]) => `${day},09:10:00,London,Pantry,${item},${qty},Regular,,£1,£1,${id},Payment,VISA 4111111111111111`,
    ),
  ].join('\n');

async function stockShop(shop, salt = 30) {
  shop.setDay('2027-03-01');
  await shop.stock({ name: 'Olive oil', unit: 'bottle' }, ['A', '2027-04-30', 1], ['B', '2027-08-31', 10]);
  await shop.stock('Sea salt', ['', null, salt]);
}

test('the till’s file is mended once, then booked in four taps from Home, and never twice', async ({ app, page }) => {
  await app.seed(stockShop);
  await app.open();
  const first = [
    ['2027-03-09', 'Sea salt', 1, 'T1'],
    ['2027-03-09', 'Sea salt', 2, 'T2'],
    ['2027-03-09', 'EVOO', 2, 'T2'],
    ['2027-03-09', 'Gift wrap', 1, 'T2'],
    ['2027-03-09', 'Sea salt', 99, 'T3'],
  ];
  await chooseNewList(app, page, till(...first), FROM_HOME);
  await expect(app.heading(/^Order/)).toHaveText([/T2/, /T3/, /T1/]);
  await app.check('import-sales-errors');
  await app.tap(/^EVOO/);
  await app.check('import-choose-item');
  await app.tap(/^O?\s*Olive oil/);
  await app.tap(/^Gift wrap/);
  await app.tap('It is not stock');
  await app.tap(/Only 27 available/);
  await app.field('Quantity, in ea').fill('19');
  await app.tap('Use this');
  await app.tap(/Row 6/);
  await app.tap('Undo my change');
  await app.tap(/Only 27 available/);
  await app.field('Quantity, in ea').fill('9');
  await app.check('import-mend-quantity');
  await app.tap('Use this');
  await app.tap('Apply 4 rows');
  await expect(app.text('3 orders')).toBeVisible();
  await app.check('import-sales-summary');
  await app.tap('Done');

  const second = till(
    ...first,
    ['2027-03-10', 'EVOO', 3, 'T4'],
    ['2027-03-10', 'Gift wrap', 1, 'T4'],
    ['2027-03-10', 'Sea salt', -1, 'T5'],
  );
  await chooseList(page, second, FROM_HOME);
  await expect(app.text('3 orders already booked')).toBeVisible();
  await app.check('import-sales-second-day');
  await app.tap('Apply 2 rows');
  await app.tap('Done');
  const booked = await app.stored();
  expect(await totals(booked)).toEqual({ 'Olive oil': 6, 'Sea salt': 19 });
  expect(JSON.stringify(await booked.dump())).not.toMatch(/VISA|4111111111111111/);

  await chooseList(page, second, FROM_HOME);
  await expect(app.text('Nothing to import')).toBeVisible();
  await app.check('import-sales-again');
  await app.tap('Done');
  expect(await (await app.stored()).dump()).toEqual(await booked.dump());
});

test('opening stock without dates waits for a choice, and a sack for its weight', async ({ app, page }) => {
  await app.seed((shop) => shop.stock({ name: 'Flour', unit: 'kg', fractional: true }));
  await app.open();
  await chooseNewList(app, page, 'Item,In stock,Unit\nFlour,2,sack\nComté,3.25,kg', FROM_HOME);
  await expect(app.button('Answer above to apply')).toBeDisabled();
  await app.check('import-opening-undated');
  await app.choose('No expiry');
  await app.tap(/^Flour/);
  await app.field('One sack holds, in kg').fill('12.5');
  await app.check('import-mend-pack');
  await app.tap('Use this');
  await expect(app.text('New pack: one sack holds 12.5 kg')).toBeVisible();
  await app.check('import-opening-mended');
  await app.tap('Apply 2 rows');
  await app.tap('Details');
  await expect(app.text(/Opening stock/).first()).toBeVisible();
  await app.check('import-record');
  expect(await totals(await app.stored())).toEqual({ Flour: 25_000, Comté: 3250 });
});

test('a page killed while it stores a till’s orders opens without any of them', async ({ app, page }) => {
  const ORDERS = 1000;
  const file = till(...Array.from({ length: ORDERS }, (_, order) => ['2027-03-09', 'Sea salt', 2, `T${order}`]));
  await app.seed((shop) => stockShop(shop, 5000));
  await app.open();
  await chooseNewList(app, page, file, FROM_HOME);
  await expect(app.button(/^Apply/)).toBeEnabled();
  const before = await (await app.stored()).dump();
  const kill = await killAt(app, page, { file: 'ledger.db', count: 40 });
  await app.tap(/^Apply/);
  page = await kill();
  const stored = async () => openShop({ bytes: await readStoredDatabase(page) });
  expect(await (await stored()).dump()).toEqual(before);

  await chooseList(page, file, FROM_HOME);
  await page.getByRole('button', { name: /^Apply/ }).click();
  await expect(page.getByText('1,000 orders')).toBeVisible();
  expect(await totals(await stored())).toMatchObject({ 'Sea salt': 5000 - 2 * ORDERS });
});

test('totals without a day that may be yesterday’s again wait for their day, and then book only the difference', async ({
  app,
  page,
}) => {
  await app.seed(async (shop) => {
    await stockShop(shop);
    shop.setDay('2027-03-09');
    await apply(shop, listed('out', { name: 'Sea salt', qty: 3 }));
  });
  await app.open('/import');
  await chooseNewList(app, page, 'Item,Qty sold\nSea salt,5\nOlive oil,2');
  await expect(app.text(/^These may be the totals of 9 Mar 2027/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Answer above to apply' })).toBeDisabled();
  await app.check('import-which-day');
  await app.tap('Use that day');
  await app.choose('Day’s totals');
  await app.tap('Apply 2 rows');
  await expect(app.text('Imported 2 rows')).toBeVisible();
  expect(await totals(await app.stored())).toEqual({ 'Olive oil': 9, 'Sea salt': 25 });
});
