import { beforeEach, describe, expect, test } from 'vitest';

import { shortLotCode } from '@/features/labels/lotCode';
import { countedFrom, fillFrom, shipmentFrom } from '@/features/scan/inForms';
import { lookUp } from '@/features/scan/lookUp';
import { afterPack } from '@/features/scan/samePack';
import { correctLot } from '@/stock/commands/correctLot';
import { archiveItem, linkBarcode } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';

import { openShop, TODAY } from '../../support/shop';

const OIL = '09521234543213';
const SALT = '00036000291452';
const CASE_OF_OIL = '19521234543210';

let shop, oil, salt;
beforeEach(async () => {
  shop = await openShop();
  oil = await shop.stock({ name: 'Olive oil', ean13: OIL }, ['A1', '2027-05-31', 5], ['B7', '2027-08-01', 9]);
  salt = await shop.stock({ name: 'Salt', gtin14: SALT, lotTracking: false }, ['', null, 3]);
});

const labelOf = async (lotNo) => `lot:v1:${(await shop.rows('SELECT uuid FROM lots WHERE lot_no = :lotNo', { lotNo }))[0].uuid}`;
const scan = (text, then = (_, match) => match) =>
  shop.read(async (sql) => then(sql, await lookUp(sql, { type: 'typed', text }, TODAY)));
const pick = (text, options = {}) =>
  scan(text, (sql, match) => shipmentFrom(sql, match, options.itemId)).then(
    async ({ lotId }) => (await shop.rows('SELECT lot_no AS lotNo, qty FROM lots WHERE id = :lotId', { lotId }))[0],
  );
const fill = (text, itemId) => scan(text, (sql, match) => fillFrom(sql, match, itemId));

describe('looking up', () => {
  test('a GTIN finds its item by either barcode', async () => {
    expect((await scan(`(01)${OIL}`)).item.id).toBe(oil);
    expect((await scan('036000291452')).item.id).toBe(salt);
  });

  test('a typed lot with a 21 in it needs no brackets once its item has had it', async () => {
    const code = `01${OIL}1727053110B7215`;
    await expect(scan(code)).rejects.toThrow('with its brackets');
    await receive(shop.ledger, { itemId: oil, lotNo: 'B7215', expiry: '2027-05-31', qty: 1 });
    expect(await scan(code)).toMatchObject({ lotNo: 'B7215', item: { id: oil } });
  });

  test('a case barcode only suggests its product', async () => {
    expect(await scan(CASE_OF_OIL)).toMatchObject({ item: null, likelyItem: { id: oil } });
  });

  test('the label of a merged lot leads to the lot that took it over', async () => {
    const label = await labelOf('A1');
    await correctLot(shop.ledger, { lotId: await shop.lotId('A1'), to: { lotNo: 'B7', expiry: '2027-08-01' }, confirmed: true });
    expect((await scan(label)).lot).toMatchObject({ lotNo: 'B7', qty: 14 });
    expect(await pick(`(01)${OIL}(17)270531(10)A1`)).toMatchObject({ lotNo: 'B7' });
  });

  test('an archived item is found by its barcode until an active one takes that, and its labels are not', async () => {
    await ship(shop.ledger, { itemId: oil, qty: 14 });
    await archiveItem(shop.ledger, oil);
    expect((await scan(OIL)).item).toMatchObject({ id: oil, archived: true });
    await expect(scan(await labelOf('A1'))).rejects.toMatchObject({ code: 'not-found' });
    await expect(fill(OIL)).rejects.toThrow('Olive oil is archived');
    const successor = await shop.stock({ name: 'New oil', ean13: OIL });
    expect((await scan(OIL)).item.id).toBe(successor);
  });

  test('the short code on a label finds its lot, and a slip in it finds none', async () => {
    const [lot] = await shop.rows("SELECT id, uuid FROM lots WHERE lot_no = 'B7'");
    expect((await scan(shortLotCode(lot).toLowerCase())).lot.lotNo).toBe('B7');
    await expect(scan(shortLotCode({ ...lot, id: lot.id - 1 }))).rejects.toMatchObject({ code: 'not-found' });
  });

  test('eight typed digits are an EAN-8 where an item has that, and else a UPC-E', async () => {
    const mints = await shop.stock({ name: 'Mints', ean13: '012345000065' });
    expect((await scan('01234565')).item.id).toBe(mints);
    const gum = await shop.stock({ name: 'Gum', ean13: '0000001234565' });
    expect((await scan('01234565')).item.id).toBe(gum);
  });

  test("another ledger's label is not recognised", async () => {
    await expect(scan("lot:v1:' OR 1=1 --")).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('picking a lot', () => {
  test('by label, by all of a GS1 code, or by the part that it has', async () => {
    const before = await shop.dump();
    for (const code of [await labelOf('B7'), `(01)${OIL}(17)270801(10)B7`, `(01)${OIL}(10)B7`, '(17)270801', '(10)B7']) {
      expect(await pick(code, { itemId: oil })).toMatchObject({ lotNo: 'B7', qty: 9 });
      expect(await pick(code)).toMatchObject({ lotNo: 'B7', qty: 9 });
    }
    expect(await shop.dump()).toEqual(before);
  });

  test('an emptied lot can be counted, but not shipped', async () => {
    await ship(shop.ledger, { itemId: oil, qty: 5 });
    for (const code of [await labelOf('A1'), `(01)${OIL}(17)270531(10)A1`]) {
      expect(await scan(code, countedFrom)).toMatchObject({ lotNo: 'A1', qty: 0 });
      expect((await scan(code, shipmentFrom)).unbooked).toEqual({ lotNo: 'A1', expiry: '2027-05-31' });
    }
  });

  test('a product barcode gives Ship only the item, and Count its first lot or a found one', async () => {
    expect(await scan(OIL, shipmentFrom)).toMatchObject({ item: { id: oil }, lotId: undefined, qty: 1 });
    expect(await scan('(10)B7', shipmentFrom)).toMatchObject({ item: { id: oil }, lotId: await shop.lotId('B7') });
    expect(await scan(OIL, countedFrom)).toMatchObject({ lotNo: 'A1' });
    await ship(shop.ledger, { itemId: oil, qty: 14 });
    expect(await scan(OIL, countedFrom)).toEqual({ itemId: oil, lotNo: '', expiry: null });
  });

  test('an item without lot tracking gives its one lot, whatever the code says', async () => {
    const code = `(01)${SALT}(17)270801(10)Z`;
    expect(await scan(code, shipmentFrom)).toMatchObject({ item: { id: salt }, lotId: undefined });
    expect(await scan(code, countedFrom)).toMatchObject({ itemId: salt, lotNo: '', qty: 3 });
  });

  test("another item's code is refused by name", async () => {
    await expect(pick(await labelOf('A1'), { itemId: salt })).rejects.toThrow('This code belongs to Olive oil, not Salt.');
    await expect(pick(`(01)${CASE_OF_OIL}(10)B7`, { itemId: oil })).rejects.toThrow('No item has this barcode');
  });

  test('a lot that is not in the ledger is handed on as found, where its item is known', async () => {
    const code = `(01)${OIL}(17)270901(10)B7`;
    expect((await scan(code, shipmentFrom)).unbooked).toEqual({ lotNo: 'B7', expiry: '2027-09-01' });
    expect(await scan(code, countedFrom)).toEqual({ itemId: oil, lotNo: 'B7', expiry: '2027-09-01' });
    await expect(scan('(10)b7', countedFrom)).rejects.toThrow('There is no stock of lot b7.');
  });
});

test('a code fills only the parts of a receipt that it carries', async () => {
  expect(await fill('(17)270531(10)N1', oil)).toStrictEqual({ itemId: oil, lotNo: 'N1', expiry: '2027-05-31' });
  expect(await fill('(10)N1')).toStrictEqual({ lotNo: 'N1' });
  expect(await fill(OIL)).toStrictEqual({ itemId: oil, qty: 1 });
  await expect(fill('(3103)004350', oil)).rejects.toThrow('no lot, date or quantity');
  await expect(fill(`(01)${OIL}(10)N1`, salt)).rejects.toThrow('belongs to Olive oil');
});

test('an item keeps every barcode that is linked to it, each with its size, and no other item can take one', async () => {
  const tray = { name: 'tray', size: 6, gtin: '29521234543217' };
  await linkBarcode(shop.ledger, oil, { name: '', size: 12, gtin: CASE_OF_OIL });
  await linkBarcode(shop.ledger, oil, tray);
  await linkBarcode(shop.ledger, oil, tray);
  const fills = await Promise.all([OIL, CASE_OF_OIL, tray.gtin].map((code) => fill(code)));
  expect(fills.map(({ qty }) => qty)).toEqual([1, 12, 6]);
  await expect(linkBarcode(shop.ledger, salt, tray)).rejects.toThrow('Olive oil already has the barcode 29521234543217.');
});

test('(30) counts the pieces in a case, and without it a case that has no size is left to the owner', async () => {
  await shop.stock({ name: 'Quail', gtin14: CASE_OF_OIL });
  const codes = [`(01)${CASE_OF_OIL}(30)18`, `(02)${CASE_OF_OIL}(37)5`, CASE_OF_OIL];
  expect(await Promise.all(codes.map(async (code) => (await fill(code)).qty))).toEqual([18, undefined, undefined]);
});

test('two codes in sight together are one pack, unless they disagree or are both whole labels', async () => {
  const beside = async (last, next) =>
    afterPack({ texts: [last], match: await scan(last) }, next, await scan(next), [last]).meant;
  const label = `(01)${OIL}(17)270531(10)A1`;
  expect(await beside(label, OIL)).toBeNull();
  expect(await beside(OIL, label)).toMatchObject({ gtin: null, lotNo: 'A1', item: { id: oil } });
  expect(await beside(`(01)${OIL}(3103)004350`, `${label}(3103)004350`)).toMatchObject({ gtin: null, weights: [] });
  expect(await beside(`${label}(3103)004350`, `${label}(3103)004100`)).toMatchObject({ gtin: OIL });
  expect(await beside(`${label}(21)1`, `${label}(21)2`)).toMatchObject({ gtin: OIL });
  expect(await beside(label, `(01)${SALT}`)).toMatchObject({ gtin: SALT });
});

test('a code that is lost and found again adds nothing while its pack’s other code is in sight, and adds once both have gone', async () => {
  const label = `(01)${OIL}(17)270531(10)A1`;
  const [bare, full] = [await scan(OIL), await scan(label)];
  const { pack } = afterPack(afterPack(null, OIL, bare, []).pack, label, full, [OIL]);
  expect(afterPack(pack, label, full, [OIL]).meant).toBeNull();
  expect(afterPack(pack, label, full, []).meant).toBe(full);
});
