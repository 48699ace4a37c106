import { archiveItem } from '@/stock/commands/items';

import { expect, test } from './cameraApp';

const EAN = '9521234543213';
const OIL = `(01)0${EAN}`;

const stockOil = (shop) => shop.stock({ name: 'Olive oil', ean13: EAN }, ['A1', '2027-05-31', 5], ['B7', '2027-08-01', 9]);

async function type(app, code) {
  await app.field('Type a code').fill(code);
  await app.tap('Look up');
}

async function expectItem(app, name) {
  await expect(app.heading('Lots')).toBeVisible();
  await expect(app.text(name).first()).toBeVisible();
}

async function expectLotFields(app, lotNo, expiry) {
  await expect(app.field('Lot number')).toHaveValue(lotNo);
  await expect(app.field('Expiry')).toHaveValue(expiry);
}

test('an EAN-13 opens its item once, and the camera is off while away', async ({ app, page, camera }) => {
  await app.seed(stockOil);
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  const running = () => page.evaluate(() => window.tracks.filter((track) => track.readyState === 'live').length);
  const loaded = [];
  page.on('request', (request) => loaded.push(request.url()));
  await app.open();
  expect(loaded.filter((url) => /camera|zxing|Labels/i.test(url))).toEqual([]);

  await app.tab('Scan');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeChecked();
  await expect.poll(running).toBe(1);
  await camera.showCode('ean13', EAN);
  await expectItem(app, 'Olive oil');
  await expect.poll(running).toBe(0);

  await app.tap('Back');
  await expect(app.text('This code was just scanned.')).toBeVisible();
  await app.check('scan');
  await app.tap('Use it again');
  await expectItem(app, 'Olive oil');
});

test('a GS1-128 with month 00 is refused, and day 00 fills the end of the month', async ({ app, camera }) => {
  await app.seed(stockOil);
  // The encoder refuses a wrong date in a GS1-128, so this one is put together by hand.
  await camera.showCode('code128', `^FNC1010${EAN}10C3^FNC117270000`, { parsefnc: true });
  await app.open('/scan');
  await expect(app.text('Invalid date')).toBeVisible();
  await app.check('scan-refused');
  await camera.showCode('gs1-128', `${OIL}(10)B7(17)270200`);
  await expectLotFields(app, 'B7', '20270228');
  await expect(app.text('This date has already passed.')).toHaveCount(1);
  await app.field('Quantity').fill('6');
  await app.tap('Save');
  await expect(app.toast()).toBeVisible();
  const stored = await app.stored();
  expect((await stored.lots()).at(-1)).toEqual(['B7', '2027-02-28', 6]);
  expect(await stored.rows('SELECT source FROM movements WHERE qty = 6')).toEqual([{ source: 'SCAN' }]);
});

test("a DataMatrix of an unknown case links to its product, and keeps the case's lot and date", async ({ app, camera }) => {
  await app.seed(stockOil);
  await camera.showCode('gs1datamatrix', '(01)19521234543210(10)A%41&b(15)271130');
  await app.open('/scan');
  await expect(app.text('It looks like a case of Olive oil.')).toBeVisible();
  await app.check('scan-unknown');
  await app.tap('Link to Olive oil');
  await app.field('It holds').fill('12');
  await app.check('scan-pack-size');
  await app.tap('Link barcode');
  await expectLotFields(app, 'A%41&b', '20271130');
  expect(await (await app.stored()).rows('SELECT gtin14 FROM items')).toEqual([{ gtin14: '19521234543210' }]);
});

test('other barcodes and QRs are read, and an unknown one starts an item', async ({ app, camera }) => {
  await camera.showCode('qrcode', 'https://example.com/menu');
  await app.open('/scan');
  await expect(app.text('Unrecognised code')).toBeVisible();
  for (const [symbology, text, shown] of [
    ['upca', '036000291452', '036000291452'],
    ['ean8', '96385074', '96385074'],
    ['upce', '04252614', '042100005264'],
    ['itf14', '19521234543210', '19521234543210'],
  ]) {
    await camera.showCode(symbology, text);
    await expect(app.text(shown)).toBeVisible();
    await app.tap('Close');
  }
  await camera.showCode('qrcode', `https://example.com/01/0${EAN}/10/N1?17=271130`);
  await app.tap('New item');
  await expect(app.field('Barcode')).toHaveValue(EAN);
  await app.field('Name').fill('Tahini');
  await app.tap('Save and receive');
  await expectLotFields(app, 'N1', '20271130');
});

test('with the camera denied, typed codes still lead everywhere', async ({ app, page }) => {
  await app.seed(async (shop) => {
    await shop.stock({ name: 'Olive oil', ean13: EAN, gtin14: '19521234543210' });
    await archiveItem(shop.ledger, await shop.stock({ name: 'Halva', ean13: '96385074' }));
  });
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await app.open('/scan');
  await expect(app.button('Open system settings')).toBeVisible();
  await type(app, '9521234543214');
  await expect(app.text('wrong check digit')).toBeVisible();
  await expect(app.field('Type a code')).toHaveValue('9521234543214');
  await app.check('scan-denied');

  await type(app, '96385074');
  await app.tap('Bring it back');
  await expectItem(app, 'Halva');
  await app.tap('Back');

  await type(app, '036000291452');
  await app.tap('Link to an item');
  await app.check('scan-link');
  await app.tap(/Olive oil/);
  await app.field('It holds').fill('2');
  await app.tap('Link barcode');
  await expectItem(app, 'Olive oil');
  await app.tap('Back');

  await type(app, '(17)271130(10)N1');
  await app.tap(/Halva/);
  await expectLotFields(app, 'N1', '20271130');
  expect(await (await app.stored()).rows('SELECT ean13, archived FROM items')).toEqual([
    { ean13: EAN, archived: 0 },
    { ean13: '0000096385074', archived: 0 },
  ]);
});

test('in Receive, one code chooses the item and a second fills the lot', async ({ app, camera }) => {
  await app.seed(stockOil);
  await app.open('/receive');
  await camera.showCode('gs1-128', OIL);
  await app.tap('Scan a code');
  await app.field('Quantity of Olive oil').fill('7');
  await camera.showCode('code128', '^FNC11727113010N1', { parsefnc: true });
  await app.tap(/^Olive oil.*Lot N1/);
  await expectLotFields(app, 'N1', '20271130');
  await expect(app.field('Quantity')).toHaveValue('7');
});

test('in Ship and Count, a code picks its lot and books no receipt', async ({ app, camera }) => {
  await app.seed(async (shop) => {
    await stockOil(shop);
    await shop.stock({ name: 'Halva', ean13: '96385074' });
  });
  await app.open('/ship?itemId=1');
  await app.field('Quantity').fill('2');
  await camera.showCode('ean8', '96385074');
  await app.tap('Scan a lot');
  await expect(app.text('This code belongs to Halva, not Olive oil.')).toBeVisible();
  await app.check('scan-in-ship');
  await camera.showCode('gs1-128', `${OIL}(17)270801(10)B7`);
  await app.tap('Confirm');
  await expect(app.toast()).toBeVisible();

  await app.open('/count?itemId=1');
  await app.tap('Scan a lot');
  await expect(app.field(/Counted: .*B7/)).toBeFocused();
  await camera.showCode('gs1datamatrix', `${OIL}(17)271130(10)N1`);
  await app.tap('Scan a lot');
  await expect(app.heading('Found lot')).toBeVisible();
  await expectLotFields(app, 'N1', '20271130');
  expect(await (await app.stored()).rows('SELECT lot_id, qty, source FROM movements WHERE id > 2')).toEqual([
    { lot_id: 2, qty: -2, source: 'SCAN' },
  ]);
});
