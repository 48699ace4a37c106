import { expect, test } from './app';
import { chooseList } from './importing';

const lotsOf = async (app) => (await app.stored()).lots();

test('a list in another language is mapped once, and the next one goes straight to its preview', async ({ app, page }) => {
  const delivery = (lot) =>
    `납품서;거래처;날짜;비고;확인;서명\n상품명;로트번호;소비기한;수량;주소\n올리브유;${lot};2027.04.30;36;세종대로 1`;
  await app.open('/import');
  await chooseList(page, delivery('A'));
  await expect(app.button('Continue')).toBeDisabled();
  await app.tap('Headings in row 1');
  await app.check('columns-header');
  await app.tap(/^Row 2/);
  for (const [heading, role] of Object.entries({
    상품명: 'Name',
    로트번호: 'Lot number',
    소비기한: 'Expiry',
    수량: 'Quantity',
  })) {
    await app.tap(new RegExp(`^${heading}`));
    if (role === 'Name') await app.check('columns-role');
    await page.getByRole('radio', { name: role, exact: true }).click();
  }
  await expect(app.text('came in or went out')).toBeVisible();
  await app.check('columns');
  await app.choose('Goods in');
  await app.tap('Continue');
  await app.tap(/^Apply/);
  await app.tap('Done');

  await app.open('/import');
  await chooseList(page, delivery('B'));
  await app.tap(/^Change/);
  await expect(page.getByRole('radio', { name: 'Goods in' })).toBeChecked();
  await app.tap('Back');
  await app.tap(/^Apply/);
  await expect(app.button('Done')).toBeVisible();
  expect(await lotsOf(app)).toEqual([
    ['A', '2027-04-30', 36],
    ['B', '2027-04-30', 36],
  ]);
});

test('a list that can be read two ways asks, and the answer can be changed', async ({ app, page }) => {
  await app.open('/import');
  await chooseList(page, 'name;expiry;qty\nMiso;03/04/2027;1.000');
  await app.tap('Thousands: 1000');
  await expect(app.text('Row 2 has the date 03/04/2027')).toBeVisible();
  await app.check('import-question');
  await app.tap('Month first: 4 Mar 2027');
  await expect(app.text('This date has already passed.')).toBeVisible();
  await app.tap(/^Change/);
  await app.check('columns-filled');
  await app.tap('Continue');
  await app.tap('Thousands: 1000');
  await app.tap('Day first: 3 Apr 2027');
  await app.tap(/^Apply/);
  await expect(app.button('Done')).toBeVisible();
  expect(await lotsOf(app)).toEqual([['', '2027-04-03', 1000]]);
});
