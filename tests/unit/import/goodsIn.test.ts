import { describe, expect, test } from 'vitest';

import { amendDelivery } from '@/stock/commands/amendDelivery';
import { correctLot } from '@/stock/commands/correctLot';
import { deliver } from '@/stock/commands/deliver';
import { hold } from '@/stock/commands/holds';
import { importList } from '@/stock/commands/importList';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';

import { apply, listed, planOf, previewOf, totals } from '../../support/importing';
import { listOf, longList } from '../../support/lists';
import { faultInjector, openShop, TODAY } from '../../support/shop';

const lot = (name, lotNo, qty, more = {}) => ({ name, lotNo, expiry: null, qty, ...more });
const quantities = async (shop) => (await shop.lots()).map(([, , qty]) => qty);
const statuses = ({ rows }) => rows.map((row) => row.status);
const records = (shop) =>
  shop.rows(`SELECT o.id, o.kind, o.day, o.reference, p.name AS party FROM operations o LEFT JOIN parties p ON p.id = o.party_id
             WHERE o.import_id IS NOT NULL ORDER BY o.id`);

describe('goods in', () => {
  test('merge as in Receive, create an item once, and are undone as one', async () => {
    const shop = await openShop();
    await shop.stock('Oil', ['A1', '2027-05-31', 36]);
    const list = await listOf(
      'name,lotNo,expiry,qty,unitCost,memo\nOil,A\u200B1,2027-05-31,10,4.10,PO 7\nMiso,,none,2\nMiso,,none,2\nHalva,,,1',
    );
    expect(await previewOf(shop, list)).toEqual([
      'update: Adds to lot A1 (31 May 2027): 36 → 46; Cost per ea: 4.10',
      'new: New item; Starts the unnumbered lot (No expiry)',
      'update: Adds to the unnumbered lot (No expiry): 2 → 4',
      expect.stringMatching(/^error: The expiry is missing/),
    ]);
    const { importId } = await apply(shop, list);
    expect(await totals(shop)).toEqual({ Oil: 46, Miso: 4 });
    expect(await shop.rows("SELECT type, qty, unit_cost, memo FROM movements WHERE source = 'IMPORT'")).toMatchObject([
      { type: 'RECEIVE', qty: 10, unit_cost: 4.1, memo: 'PO 7' },
      { qty: 2 },
      { qty: 2 },
    ]);
    await undo(shop.ledger, importId);
    expect(await totals(shop)).toEqual({ Oil: 36 });
  });

  test('are a delivery with the party, reference and day of the list or of the owner, which can be amended', async () => {
    const shop = await openShop();
    const list = listed(
      'in',
      lot('Oil', 'A', 5, { party: 'Olio Srl', reference: 'DN-7', day: '2027-03-08' }),
      lot('Miso', 'B', 2),
    );
    await apply(shop, list);
    await apply(shop, listed('in', lot('Oil', 'C', 1)), { record: { party: 'Market', reference: 'R', day: '2027-03-09' } });
    const [first, ...others] = await records(shop);
    expect([first, ...others]).toMatchObject([
      { kind: 'RECEIVE', day: '2027-03-08', reference: 'DN-7', party: 'Olio Srl' },
      { kind: 'RECEIVE', day: '2027-03-09', reference: 'R', party: 'Market' },
    ]);
    await amendDelivery(shop.ledger, { recordId: first.id, lines: [{ itemId: 1, lotNo: 'A', expiry: null, qty: 4 }] });
    expect(await apply(shop, list)).toMatchObject({ importId: null });
    expect(await totals(shop)).toEqual({ Oil: 5, Miso: 0 });
  });

  test('an item with lot tracking off needs no expiry, and takes no lot', async () => {
    const shop = await openShop();
    await shop.stock({ name: 'Salt', lotTracking: false });
    expect(await previewOf(shop, listed('in', { name: 'Salt', qty: 5 }, lot('Salt', 'L1', 5)))).toEqual([
      'new: Adds to stock: 0 → 5',
      expect.stringMatching(/^error: Salt has lot tracking off/),
    ]);
  });

  test('a row that would overfill its lot is an error, and changes nothing on its item', async () => {
    const shop = await openShop();
    await shop.stock('Oil', ['', null, 999_999_990]);
    expect(statuses(await apply(shop, listed('in', lot('Oil', '', 10, { sku: 'A' }), lot('Oil', '', 9))))).toEqual([
      'error',
      'update',
    ]);
    expect(await shop.rows('SELECT sku, on_hand FROM items')).toEqual([{ sku: null, on_hand: 999_999_999 }]);
  });

  test('a lot number that is on hold is marked, whatever its expiry', async () => {
    const shop = await openShop();
    await shop.stock('Oil', ['A', null, 1]);
    await hold(shop.ledger, await shop.lotId('A'));
    const { rows } = await planOf(
      shop,
      listed('in', lot('Oil', 'A', 1), lot('Oil', 'a', 1, { expiry: '2028-01-31' }), lot('Oil', 'B', 1)),
    );
    expect(rows.map((row) => row.receipt.held)).toEqual([true, true, false]);
  });

  test('the same key is applied once', async () => {
    const shop = await openShop();
    const request = { key: 'once', list: listed('in', lot('Oil', 'A', 1)), source: 'QR', choices: { repeats: 'book' } };
    const results = await Promise.allSettled([importList(shop.ledger, request), importList(shop.ledger, request)]);
    expect([results.map((result) => result.status), await quantities(shop)]).toEqual([['fulfilled', 'rejected'], [1]]);
  });

  test('a failure at any statement leaves nothing, and the statements do not grow with the rows', async () => {
    const faults = faultInjector();
    const shop = await openShop({ wrapDriver: faults.wrap });
    await shop.stock('Item 1');
    const [before, list] = [await shop.dump(), await listOf(longList(3))];
    let statements = 0;
    for (; ; statements++) {
      faults.failAfter(statements);
      const failure = await apply(shop, list).then(() => null, String);
      faults.heal();
      if (!failure) break;
      expect([failure, await shop.dump()]).toEqual([expect.stringContaining('storage is full'), before]);
    }
    const start = faults.statements();
    await apply(shop, await listOf(longList(3000)), { repeats: 'book' });
    expect(faults.statements() - start).toBeLessThanOrEqual(statements);
  });
});

describe('the same delivery twice', () => {
  const FOUR = [lot('Oil', 'A', 1), lot('Oil', 'B', 2), lot('Miso', 'C', 3), lot('Miso', 'D', 4)];
  const repeatedLines = async (shop, ...rows) =>
    (await planOf(shop, listed('in', ...rows))).rows.filter((row) => row.repeatOf).map((row) => row.line);

  test('books nothing and is no error, unless the owner says that it came again', async () => {
    const shop = await openShop();
    await apply(shop, listed('in', ...FOUR));
    const before = await shop.dump();
    expect(await apply(shop, listed('in', ...FOUR))).toMatchObject({ importId: null });
    await expect(apply(shop, listed('in', ...FOUR, lot('Oil', 'E', 1)))).rejects.toMatchObject({ code: 'question' });
    expect(await shop.dump()).toEqual(before);
    await apply(shop, listed('in', ...FOUR), { repeats: 'book' });
    expect(await quantities(shop)).toEqual([2, 4, 6, 8]);
  });

  test('is marked from half of the list, each earlier receipt marks one row, and another number marks none', async () => {
    const shop = await openShop();
    await apply(shop, listed('in', ...FOUR), { record: { reference: 'DN-1' } });
    expect(await repeatedLines(shop, FOUR[0], lot('Oil', 'B', 9))).toEqual([2]);
    expect(await repeatedLines(shop, FOUR[0], lot('Oil', 'B', 9), lot('Oil', 'E', 1))).toEqual([]);
    expect(await repeatedLines(shop, FOUR[0], FOUR[0])).toEqual([2]);
    expect(await repeatedLines(shop, { ...FOUR[0], reference: 'dn-1' })).toEqual([2]);
    expect(await repeatedLines(shop, { ...FOUR[0], reference: 'DN-2' })).toEqual([]);
  });

  test('is known by its number where it was entered by hand, or comes again with another quantity', async () => {
    const shop = await openShop();
    const itemId = await shop.stock('Oil');
    const lines = ['A', 'B'].map((lotNo) => ({ itemId, lotNo, expiry: null, qty: 10 }));
    await deliver(shop.ledger, { reference: 'DN-7', lines });
    const note = listed(
      'in',
      lot('Oil', 'A', 4, { reference: 'dn-7' }),
      lot('Oil', 'A', 10),
      lot('Oil', 'B', 12),
      lot('Oil', 'C', 1),
    );
    expect((await previewOf(shop, note))[2]).toMatch(/^leftOut: DN-7 was booked with 10 ea of this lot/);
    await apply(shop, note, { repeats: 'leaveOut' });
    expect(await apply(shop, note)).toMatchObject({ importId: null });
    expect(await quantities(shop)).toEqual([14, 10, 1]);
  });

  test.each([1, 3])('a list mended in %i of 4 rows books only those, and then nothing', async (bad) => {
    const shop = await openShop();
    await apply(shop, listed('in', ...FOUR.map((row, index) => (index < 4 - bad ? row : { ...row, expiry: undefined }))));
    await apply(shop, listed('in', ...FOUR), { repeats: 'leaveOut' });
    expect(await quantities(shop)).toEqual([1, 2, 3, 4]);
    expect(await repeatedLines(shop, ...FOUR)).toEqual([2, 3, 4, 5]);
  });

  test('is seen through a corrected lot, and forgotten after an undo', async () => {
    const shop = await openShop();
    const { importId } = await apply(shop, listed('in', ...FOUR));
    await correctLot(shop.ledger, { lotId: await shop.lotId('A'), to: { lotNo: 'A2', expiry: '2027-09-01' } });
    expect(await repeatedLines(shop, ...FOUR)).toEqual([2, 3, 4, 5]);
    await undo(shop.ledger, importId);
    expect(await repeatedLines(shop, ...FOUR)).toEqual([]);
  });
});

describe('opening stock', () => {
  test('adds the lots that an item lacks, until the item has other history, and is not In', async () => {
    const shop = await openShop();
    await apply(
      shop,
      listed('opening', lot('Oil', 'A', 4), lot('Oil', 'A', 6), lot('Miso', 'M', 2), lot('Salt', 'S', 1), lot('Halva', '', 0)),
    );
    expect(await shop.rows('SELECT DISTINCT flow, day FROM movements')).toEqual([{ flow: 'OPENING', day: TODAY }]);
    await ship(shop.ledger, { itemId: 2, qty: 1 });
    await correctLot(shop.ledger, { lotId: await shop.lotId('S'), to: { lotNo: 'S2', expiry: null } });
    const again = listed('opening', lot('Oil', 'A', 10), lot('Oil', 'B', 3), lot('Miso', 'N', 2), lot('Salt', 'S', 1));
    expect(statuses(await apply(shop, again))).toEqual(['leftOut', 'new', 'leftOut', 'leftOut']);
    expect(await totals(shop)).toEqual({ Oil: 13, Miso: 1, Salt: 1, Halva: 0 });
  });

  test.each([
    ['noExpiry', 12],
    ['itemsOnly', 0],
  ])('without dates waits for a choice, and with %s holds %i', async (undated, held) => {
    const shop = await openShop();
    const list = listed('opening', { name: 'Oil', qty: 12 }, { name: 'Miso', qty: 0 });
    await expect(apply(shop, list)).rejects.toMatchObject({ code: 'question' });
    await apply(shop, list, { undated });
    expect(await totals(shop)).toEqual({ Oil: held, Miso: 0 });
  });
});
