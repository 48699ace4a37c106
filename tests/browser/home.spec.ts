import { expect, test } from './app';

test('Home counts what is stored', async ({ app }) => {
  await app.seed((shop) => shop.stock('Olive oil', ['A1', '2027-03-01', 5]));
  await app.open();
  await expect(app.text('Expired')).toBeVisible();
  await app.check('home');
  expect(await (await app.stored()).lots()).toEqual([['A1', '2027-03-01', 5]]);
});
