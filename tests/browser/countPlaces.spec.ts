import { readFileSync } from 'node:fs';

import { read, utils } from 'xlsx';

import { expect, test } from './app';
import { apply, counted, rowOf, rowsInView } from './counting';

const EAN = '9521234543213';
const CASE = '19521234543210';

test('8 on the shelf and 2 × 12 in the back room apply as 32, across a restart, and are shared as xlsx', async ({
  app,
  page,
}) => {
  await app.seed(async (shop) => {
    const packs = [{ name: 'case', size: 12, gtin: null }];
    await shop.stock({ name: 'Artichoke hearts in oil, 280 g', unit: 'jar', unitsPerBox: 6, packs }, ['A1', '2027-05-31', 30]);
    for (let item = 0; item < 8; item++)
      await shop.stock(`Extra virgin olive oil no. ${item}`, [`L24-071${item}`, '2027-08-31', 5]);
  });
  await app.open('/count');
  await counted(app, 'A1').waitFor();
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(6);
  await app.tap('Count options');
  await app.tap(/Add a place/);
  await app.field('Name of the place').fill('Back room');
  await app.tap('Save place');
  await app.button(/Back room/).waitFor();
  await app.check('count-options');
  await app.tap('Done');
  await counted(app, 'A1').fill('8');
  await app.choose('Back room');
  await expect(app.text(/Back room · 0 of 9 lots/)).toBeVisible();

  await app.open('/count?resume=1');
  await expect(app.text(/Back room · 0 of 9 lots/)).toBeVisible();
  await expect(counted(app, 'A1')).toHaveValue('');
  await app.tap(/^Add boxes or units: .*A1/);
  await app.field('Boxes').fill('2');
  await app.choose('case of 12');
  await app.tap('Count 24 jar');
  await expect(counted(app, 'A1')).toHaveValue('24');
  await expect(rowOf(page, 'A1')).toContainText('8 elsewhere');
  await expect(rowOf(page, 'A1')).not.toContainText(/short|over/);
  await expect.poll(() => rowsInView(page)).toBeGreaterThanOrEqual(6);
  await app.check('count-places');

  await app.open('/count/review');
  await expect(app.text('Shelf 8 + Back room 24')).toBeVisible();
  await app.check('count-places-review');
  expect((await (await apply(app)).lots())[0]).toEqual(['A1', '2027-05-31', 32]);
  const download = page.waitForEvent('download');
  await app.tap(/Share/);
  const workbook = read(readFileSync(await (await download).path()));
  expect(utils.sheet_to_json(workbook.Sheets.Count)).toMatchObject([
    { lot: 'A1', book: 30, 'in Shelf': 8, 'in Back room': 24, counted: 32, difference: 2 },
  ]);
});

test('a blind count of one category takes a weight, and scans that each add a pack', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Comté', unit: 'kg', fractional: true, category: 'Chilled' }, ['C1', '2027-04-30', 4350]);
    const pesto = { name: 'Pesto', unit: 'jar', category: 'Chilled', ean13: EAN, gtin14: CASE, unitsPerBox: 12 };
    await shop.stock(pesto, ['P1', '2027-04-01', 37], ['P2', '2027-06-01', 4]);
    await shop.stock({ name: 'Olive oil', ean13: '4006381333931' }, ['A1', '2027-05-31', 20]);
  });
  await app.open('/count');
  await app.tap('Count options');
  await page.getByRole('switch', { name: /Blind count/ }).click();
  await app.choose('Chilled');
  await app.tap('Done');
  await expect(app.text(/0 of 3 lots/)).toBeVisible();
  await counted(app, 'C1').pressSequentially('4.33');
  await expect(rowOf(page, 'C1')).not.toContainText(/4\.35|short|Match/);

  const scan = async (code) => {
    await app.field('Type a code').fill(code);
    await app.tap('Look up');
  };
  await app.tap('Scan a lot');
  await page.getByRole('switch', { name: /Each scan adds/ }).click();
  await scan(`(01)${CASE}(17)270401(10)P1`);
  // Both taps land before the first can be stored.
  await app.button('Add another').evaluate((button) => [button.click(), button.click()]);
  await expect(app.text('Added 12 jar: 36 counted')).toBeVisible();
  await app.tap('Undo this scan');
  await scan(EAN);
  await app.tap(/^Lot P1/);
  await expect(app.text('Added 1 jar: 25 counted')).toBeVisible();
  await app.check('count-scanning');
  await scan('4006381333931');
  await expect(app.heading('Count Olive oil too?')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Close');
  await expect(counted(app, 'P1')).toHaveValue('25');
  await app.check('count-blind');

  await app.tap('Review');
  await expect(app.text('Short: 0.02 kg, 12 jar')).toBeVisible();
  expect((await (await apply(app)).lots()).map((lot) => lot[2])).toEqual([4330, 25, 4, 20]);
});

test('a hand scanner’s codes wait behind a question, and its Enter presses no button', async ({ app, page }) => {
  const oil = '4006381333931';
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Pesto', unit: 'jar', ean13: EAN }, ['P1', '2027-04-01', 37], ['P2', '2027-06-01', 4]);
    await shop.stock({ name: 'Olive oil', unit: 'tin', ean13: oil }, ['A1', '2027-05-31', 20]);
  });
  const scan = (...codes) => page.keyboard.type(`${codes.join('\n')}\n`);
  const question = app.heading('Which lot of Pesto?');
  await app.open('/count');
  await app.tap('Scan a lot');
  await page.getByRole('switch', { name: /Each scan adds/ }).click();
  await app.field('Type a code').focus();
  await scan('5000112637922', EAN);
  await expect(question).toBeVisible();
  await expect(app.text('1 code before this one not added')).toBeVisible();
  await scan(oil, oil);
  await app.check('count-scan-question');
  await app.tap(/^Lot P1/);
  await expect(app.text('Added 1 tin: 2 counted')).toBeVisible();
  await app.tap('Add another');
  await scan(EAN);
  await expect(question).toBeVisible();
  await expect(app.field('Type a code')).toBeFocused();
  await scan(oil, '9521234543214');
  await expect(app.text('2 more codes will be taken after this.')).toBeVisible();

  await app.tap('Close');
  await expect(app.field('Type a code')).toBeHidden();
  await app.tap(/^Lot P2/);
  await expect(app.text(/9521234543214 could not be used/)).toBeVisible();
  await app.tap('OK');
  for (const [lot, figure] of Object.entries({ A1: '4', P1: '1', P2: '1' })) await expect(counted(app, lot)).toHaveValue(figure);
});
