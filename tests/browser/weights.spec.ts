import { expect, test } from './cameraApp';

test('a cheese is received by the weight on its label, and sold in three cuts to exactly nothing', async ({
  app,
  page,
  camera,
}) => {
  await app.seed((shop) => shop.stock({ name: 'Comté', unit: 'kg', fractional: true }));
  await camera.showCode('gs1-128', '(01)99521234543216(3103)000462(15)270405(10)M77');
  await app.open('/scan');
  await app.tap('Link to an item');
  await app.tap(/Comté/);
  await expect(app.field('Quantity')).toHaveValue('0.462');
  await app.check('receive-weight');
  await app.tap('Save');
  await expect(page.getByTestId('lots')).toContainText(/Lot M77.*0\.462/);

  for (const cut of ['0.154', '0,154', '154 g']) {
    await app.tap('Ship');
    await app.field('Quantity').fill('0.1545');
    await expect(app.text('at most 3 decimals').first()).toBeVisible();
    await app.field('Quantity').fill(cut);
    await app.tap('Confirm');
    await expect(app.heading('Lots')).toBeVisible();
  }
  await expect(app.text(/^0\skg$/)).toBeVisible();
  await expect(page.getByTestId('lots').getByText('Lot M77')).toHaveCount(0);
  expect(await (await app.stored()).lots()).toEqual([['M77', '2027-04-05', 0]]);
});

test('Receive takes a date as printed, packs, a new case code and a symbol with only a lot', async ({ app, camera }) => {
  await app.seed((shop) => shop.stock({ name: 'Pesto', unit: 'jar', packs: [{ name: 'tray', size: 6, gtin: null }] }));
  await app.open('/settings');
  await app.choose('Day first');
  await expect(app.text(/^For 31 May 2027, type 310527/)).toBeVisible();
  await app.open('/receive?itemId=1');

  await camera.showCode('itf14', '19521234543210');
  await app.tap('Scan a code');
  await app.tap('Link to Pesto');
  await app.field('It holds').fill('12');
  await app.tap('Link barcode');
  await expect(app.field('Quantity')).toHaveValue('12');
  await camera.showCode('code128', '^FNC110B7', { parsefnc: true });
  await app.tap('Scan a code');
  await expect(app.field('Lot number')).toHaveValue('B7');
  await app.tap('Boxes');
  await app.field('Boxes').fill('3');
  await expect(app.text('= 36 jar')).toBeVisible();
  await app.tap('Type the total');

  await app.field('Quantity').fill('3');
  await app.field('Expiry').pressSequentially('202705311');
  await expect(app.field('Quantity')).toHaveValue('3');
  await expect(app.field('Expiry')).toHaveAttribute('aria-invalid', 'true');
  await app.field('Expiry').fill('040527');
  await expect(app.text('Tue 4 May 2027')).toBeVisible();
  await app.tap('Boxes');
  await app.field('Boxes').fill('2');
  await app.choose('tray of 6');
  await expect(app.text('= 15 jar')).toBeVisible();
  await app.check('receive-packs');
  await app.tap('Save');
  await expect(app.heading('Lots')).toBeVisible();
  expect(await (await app.stored()).lots()).toEqual([['B7', '2027-05-04', 15]]);
});
