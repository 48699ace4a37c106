import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { offerTransferPart } from '@/features/import/transfer/collect';
import { fileText, partTexts, transferOf } from '@/features/import/transfer/payload';
import { Refusal } from '@/stock/refusal';
import { useTransferStore } from '@/store/transfer.store';

import { importInto, listOf, longList, rowsOf } from '../../support/lists';
import { openShop } from '../../support/shop';

const forget = () => useTransferStore.setState({ collected: [], received: null });
const received = () => useTransferStore.getState().received;
const part = (fields) => JSON.stringify({ v: 1, kind: 'items', part: 1, parts: 2, rows: [], ...fields });

beforeEach(forget);

test('parts of any text stay within 1,500 bytes, and arrive whole in any order with repeats', () => {
  const rows = fc.array(fc.record({ name: fc.string({ unit: 'binary', maxLength: 100 }), qty: fc.nat() }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(rows, fc.array(fc.nat()), (given, strays) => {
      forget();
      const transfer = { kind: 'receipts', rows: given };
      const texts = partTexts(transfer);
      expect(texts.filter((text) => Buffer.byteLength(text) > 1500 || /[^ -~]/.test(text))).toEqual([]);
      const seen = new Set();
      for (const text of [...strays.map((stray) => texts[stray % texts.length]), ...texts.toReversed()]) {
        seen.add(text);
        const complete = seen.size === texts.length;
        expect(offerTransferPart(text)).toEqual({ have: seen.size, of: texts.length, complete });
        if (complete) break;
      }
      expect(received()).toEqual(transfer);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('two transfers of the same shape are never mixed', () => {
  const [a, b] = ['a', 'b'].map((letter) =>
    partTexts({ kind: 'items', rows: [1, 2].map((n) => ({ name: letter.repeat(400) + n })) }),
  );
  expect([a[0], b[1], a[1]].map(offerTransferPart)).toEqual(Array(3).fill({ have: 1, of: 2, complete: false }));
  offerTransferPart(a[0]);
  expect(received().rows.map((row) => row.name[0])).toEqual(['a', 'a']);
});

test('parts without an id work, and other rows under a known number start afresh', () => {
  const named = (number, name) => part({ part: number, parts: 3, rows: [{ name }] });
  const scans = [named(1, 'old'), named(2, 'old'), named(1, 'A'), named(3, 'C'), named(2, 'B')];
  expect(scans.map((text) => offerTransferPart(text).have)).toEqual([1, 2, 1, 2, 3]);
  expect(received().rows).toEqual([{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
});

test.each(['9521234543213', 'lot:v1:abc', 'null', '[]', '{"v":1', '{"url":"x"}'])('%s is not a code of the PC tool', (text) => {
  expect(offerTransferPart(text)).toBeNull();
});

test.each([{ v: 3 }, { kind: 'lots' }, { part: 0 }, { part: 3 }, { parts: 1e9 }, { rows: [['Miso']] }, { id: {} }])(
  'a part with %j is refused, and loses nothing collected',
  (fields) => {
    offerTransferPart(part({}));
    expect(offerTransferPart(part(fields))).toBeInstanceOf(Refusal);
    expect(offerTransferPart(part({ part: 2 }))).toMatchObject({ complete: true });
  },
);

test('any JSON in a part gives rows or a refusal', async () => {
  const key = fc.constantFrom(
    'name',
    'sku',
    'ean13',
    'expiry',
    'qty',
    'unitCost',
    'row',
    'faults',
    '__proto__',
    'constructor',
    '',
  );
  const rows = fc.array(fc.array(fc.tuple(key, fc.jsonValue({ maxDepth: 1 }))).map(Object.fromEntries), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom('items', 'receipts'), async (given, kind) => {
      expect(offerTransferPart(part({ kind, parts: 1, rows: given }))).toMatchObject({ complete: true });
      const text = part({ kind, parts: 1, rows: given });
      const list = await listOf(text, { decimalMark: '.', dateOrder: 'dayFirst' });
      expect(list.id === 'columns' || list.rows.length === given.length).toBe(true);
    }),
    { seed: 8, numRuns: 200 },
  );
});

test.each(['qty', 'onHand'])(
  "the tool's file holds a %s list with its row numbers and bad rows, and it reads the same",
  async (heading) => {
    const list = await listOf(
      `name;sku;lot;expiry;${heading};unitCost\n김치;007;1E5;31.12.2027;1.200;1,125\nTotal;;;none;1;0,5\nBad;;;x;1;`,
    );
    const text = fileText(transferOf(list));
    expect(await listOf(text)).toMatchObject({ kind: heading === 'onHand' ? 'opening' : 'in' });
    expect((await listOf(text)).rows).toEqual(list.rows);
    expect(await rowsOf(text)).toEqual([
      { name: '김치', sku: '007', lotNo: '1E5', expiry: '2027-12-31', qty: 1200, unitCost: 1.125 },
      { name: 'Total', expiry: null, qty: 1, unitCost: 0.5 },
      expect.stringMatching(/“x” is not a whole date/),
    ]);
  },
);

test('the kind that a transfer states decides', async () => {
  expect(await rowsOf(part({ parts: 1, rows: [{ name: 'Miso', qty: 3 }] }))).toEqual([{ name: 'Miso' }]);
  const rows = [{ name: 'Miso', qty: 3 }, { name: 'Oil' }];
  expect(await listOf(part({ parts: 1, kind: 'receipts', rows }))).toMatchObject({
    kind: 'in',
    rows: [{ line: 1 }, { line: 2, faults: [{ field: 'qty' }] }],
  });
});

test('the two lists of version 1 are still sent as version 1, and sales as version 2 with only the columns that are read', async () => {
  expect(JSON.parse(fileText(transferOf(await listOf(longList(1)))))).toMatchObject({ v: 1, kind: 'receipts' });
  const sales = await listOf('Order,Date,Customer,Address,SKU,Qty sold\n7,2027-03-09,Café,1 Mill Lane,1E5,2.5');
  const text = fileText(transferOf(sales));
  expect(JSON.parse(text)).toMatchObject({ v: 2, kind: 'sales' });
  expect(text).not.toContain('Mill');
  expect(await listOf(text)).toMatchObject({ kind: 'out', rows: sales.rows });
});

test('a list that is mended on the PC and sent again books only its mended rows', async () => {
  const shop = await openShop();
  async function send(expiry, choices = {}) {
    const pasted = ['name\tlot\texpiry\tqty', 'Oil\tA\tnone\t1', ...['B', 'C', 'D'].map((lot) => `Oil\t${lot}\t${expiry}\t2`)];
    await importInto(shop, fileText(transferOf(await listOf(pasted.join('\n')))), { choices });
  }
  await send('soon');
  await expect(send('none')).rejects.toMatchObject({ code: 'question' });
  await send('none', { repeats: 'leaveOut' });
  expect((await shop.lots()).map(([lotNo, , qty]) => lotNo + qty)).toEqual(['A1', 'B2', 'C2', 'D2']);
});

test('a row or a list too long for QR codes points to the file', async () => {
  expect(partTexts({ kind: 'receipts', rows: [{ name: 'Miso', memo: '김'.repeat(300) }] }).message).toMatch(
    /Miso.*Save the file/,
  );
  expect(partTexts(transferOf(await listOf(longList(3000)))).message).toMatch(/200 QR codes/);
});

test.each([
  'Order\tStatus\tItem\tSold\n1\tCancelled by customer\tSalt\t5\n1\t\tSalt\tsome\n2\tPaid\tSalt\t1\n2\tVoided\tSalt\t4',
  'Name\tFinancial Status\tLineitem quantity\tLineitem name\tCancelled at\n#1\tpaid\t1\tTip\t2027-03-09\n#1\t\t5\tSalt\t\n#2\tpaid\t1\tSalt\t',
])('nothing of a cancelled order is sent, so none of it is booked', async (pasted) => {
  const shop = await openShop();
  await shop.stock('Salt', ['', null, 30]);
  const transfer = transferOf(await listOf(pasted));
  expect(transfer.rows).toMatchObject([{ qty: 1 }]);
  await importInto(shop, fileText(transfer));
  expect(await shop.rows('SELECT on_hand FROM items')).toEqual([{ on_hand: 29 }]);
});

test('a row that is marked as a refund arrives as a return', async () => {
  const sent = fileText(transferOf(await listOf('Type\tItem\tSold\nRefund\tSalt\t2')));
  expect(await rowsOf(sent)).toEqual([{ name: 'Salt', qty: -2 }]);
});
