import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { COUNT_PAGE_SIZE } from '@/config/limits';
import { openDatabase } from '@/database/open';
import { readListPage } from '@/features/count/data/countList.repository';
import { readCountRecord, readLastCounted, readRecordedLines } from '@/features/count/data/pastCounts.repository';
import { readProgress } from '@/features/count/data/progress.repository';
import { readReviewFacts } from '@/features/count/data/review.repository';
import { readCountScan } from '@/features/count/data/scans.repository';
import { resultWorkbook } from '@/features/count/resultWorkbook';
import { viewReview } from '@/features/count/reviewView';
import { totalOf } from '@/features/count/totals';
import { readWhyNotReopened } from '@/features/history/data/undo.repository';
import { lookUp } from '@/features/scan/lookUp';
import { deliver } from '@/stock/commands/deliver';
import { amendOrder } from '@/stock/commands/amend';
import { applyCount } from '@/stock/commands/applyCount';
import { correctLot } from '@/stock/commands/correctLot';
import { addToCount, answerMovements, answerRetyped, clearFigures, enterCount, typeFigures } from '@/stock/commands/countEntry';
import { removePlace, savePlace } from '@/stock/commands/countPlaces';
import { changeCount, reopenCount, startCount } from '@/stock/commands/countSession';
import { archiveItem, editItem } from '@/stock/commands/items';
import { order } from '@/stock/commands/order';
import { receive } from '@/stock/commands/receive';
import { returnGoods } from '@/stock/commands/returnGoods';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { inCurrency } from '@/stock/rules/value';

import { memoryDriver } from '../../../tools/memoryLedger';
import { seededRandom } from '../../../tools/seededRandom';
import { faultInjector, openShop } from '../../support/shop';

const A1 = { itemId: 1, lotNo: 'A1', expiry: '2027-05-31' };
const B2 = { itemId: 1, lotNo: 'B2', expiry: '2027-08-31' };
const FOUND = { itemId: 1, lotNo: 'ÉTÉ', expiry: null };
const [SHELF, BACK_ROOM] = [1, 2];

function withCounting(shop) {
  const facts = (zeroing = false) => shop.read((sql) => readReviewFacts(sql, zeroing));
  const record = (operationId) => shop.read((sql) => readCountRecord(sql, operationId));
  return {
    ...shop,
    facts,
    record,
    later: async () => (await facts()).plan.lines.flatMap((line) => line.later),
    quantities: async () => (await shop.lots()).map((lot) => lot[2]),
    type: async (lot, text, placeId?) => (await typeFigures(shop.ledger, [{ lot, text }], placeId))[0],
    sell: (qty) => ship(shop.ledger, { itemId: 1, qty }),
    recorded: async (operationId) => {
      const applied = await record(operationId);
      return shop.read((sql) => readRecordedLines(sql, applied, 'all'));
    },
    async listed(query = {}) {
      const progress = await shop.read(readProgress);
      const lines = await shop.allPages((sql, after) =>
        readListPage(sql, { ...progress, filter: 'all', search: '', ...query }, after),
      );
      return lines.map((line) => line.lotNo);
    },
  };
}

/** Book 20 and 10 since the 1st, and a count started on the 10th. */
async function counting(options?) {
  const shop = await openShop({ today: '2027-03-01', ...options });
  await shop.stock('Olive oil', ['A1', '2027-05-31', 20], ['B2', '2027-08-31', 10]);
  shop.setDay('2027-03-10');
  await startCount(shop.ledger, null);
  return withCounting(shop);
}

test('a sale is asked about though the clock went back after the figure was entered', async () => {
  const shop = await counting();
  await shop.type(A1, '18');
  shop.setDay('2027-03-09');
  await shop.sell(5);
  await expect(applyCount(shop.ledger)).rejects.toMatchObject({ code: 'moved' });
  await applyCount(shop.ledger, { answerForAll: 'before' });
  expect(await shop.quantities()).toEqual([13, 10]);
});

describe('a new figure on a lot that has moved', () => {
  async function retyped(...texts) {
    const shop = await counting();
    await shop.type(A1, '18');
    await shop.sell(5);
    await answerMovements(shop.ledger, await shop.later(), 'before');
    for (const text of texts) await shop.type(A1, text);
    return { ...shop, say: (what) => answerRetyped(shop.ledger, { ...A1, placeId: SHELF }, what) };
  }

  test('holds Apply back until it is said what it is, and counted again starts afresh', async () => {
    const { ledger, say, quantities } = await retyped('1', '13');
    await expect(applyCount(ledger, { answerForAll: 'before' })).rejects.toMatchObject({ code: 'moved' });
    await say('mends');
    await say('again');
    await applyCount(ledger);
    expect(await quantities()).toEqual([13, 10]);
  });

  test('as a mend keeps its moment and loses its answers, also by way of a blank or of text that is no quantity', async () => {
    const { ledger, say, later, quantities } = await retyped('', '1.', '19');
    await say('again');
    await say('mends');
    expect(await later()).toMatchObject([{ qty: -5, answer: null }]);
    await applyCount(ledger, { answerForAll: 'before' });
    expect(await quantities()).toEqual([14, 10]);
  });

  test('asks nothing after "Count again"', async () => {
    const { ledger, facts, type, quantities } = await retyped();
    await clearFigures(ledger, [(await facts()).plan.lines[0].id]);
    expect(await type(A1, '13')).toMatchObject({ retyped: null, moved: 0 });
    expect((await facts()).recomputedLots).toBe(1);
    await applyCount(ledger);
    expect(await quantities()).toEqual([13, 10]);
  });

  test('is asked about when packs are added too', async () => {
    const { ledger } = await retyped();
    expect((await addToCount(ledger, A1, 12)).line).toMatchObject({ counted: 30, retyped: 'unanswered' });
  });
});

describe('later movements', () => {
  test('each has its own answer, which survives a restart and another movement', async () => {
    const shop = await counting();
    await shop.type(A1, '30');
    await receive(shop.ledger, { ...A1, qty: 10 });
    await shop.sell(10);
    const [received, shipped] = await shop.later();
    await answerMovements(shop.ledger, [received], 'after');
    await answerMovements(shop.ledger, [shipped], 'before');

    const { ledger, facts, quantities, recorded } = withCounting(await openShop({ bytes: shop.driver.exportBytes() }));
    const reviewedAt = (await facts()).progress.newestOperation;
    const breakage = await writeOff(ledger, { lotId: 1, qty: 1, reason: 'DAMAGED' });
    await expect(applyCount(ledger, { reviewedAt })).rejects.toMatchObject({ code: 'stale' });
    expect((await facts()).plan.refusal.code).toBe('moved');
    await undo(ledger, breakage);
    const count = await applyCount(ledger);
    expect(await quantities()).toEqual([20, 10]);
    expect(await recorded(count)).toMatchObject([{ bookQty: 20, counted: 30, allowedFor: [-10], difference: 0 }]);
  });

  test('one that is dated before the figure has been seen, and one of its own day is asked about', async () => {
    const { ledger, type, later, setDay, quantities } = await counting();
    await type(A1, '18');
    setDay('2027-03-12');
    await order(ledger, { day: '2027-03-09', lines: [{ itemId: 1, qty: 2 }] });
    expect(await later()).toEqual([]);
    await order(ledger, { day: '2027-03-10', lines: [{ itemId: 1, qty: 1 }] });
    expect(await later()).toMatchObject([{ qty: -1 }]);
    await applyCount(ledger, { answerForAll: 'before' });
    expect(await quantities()).toEqual([17, 10]);
  });

  test('an amendment of an earlier record has been seen, one of a later record changes its question, and a return is another', async () => {
    const { ledger, type, sell, later, quantities } = await counting();
    const amend = (recordId, qty) => amendOrder(ledger, { recordId, lines: [{ itemId: 1, qty }] });
    const earlier = await sell(2);
    await type(A1, '16');
    await amend(earlier, 4);
    expect(await later()).toEqual([]);
    const orderId = await sell(5);
    await amend(orderId, 3);
    await returnGoods(ledger, { orderId, lines: [{ lotId: 1, qty: 1 }] });
    expect(await later()).toMatchObject([{ recordId: orderId, qty: -3 }, { qty: 1 }]);
    await applyCount(ledger, { answerForAll: 'before' });
    expect(await quantities()).toEqual([14, 10]);
  });

  test('an earlier order that is moved to a day after the figure is asked about', async () => {
    const { ledger, type, sell, later, setDay } = await counting();
    const recordId = await sell(2);
    await type(A1, '20');
    setDay('2027-03-11');
    await amendOrder(ledger, { recordId, day: '2027-03-11', lines: [{ itemId: 1, qty: 2 }] });
    expect(await later()).toMatchObject([{ recordId, qty: -2 }]);
  });

  test('a late sale that the last count absorbs leaves the open count as it is', async () => {
    const { ledger, type, later, setDay, quantities } = await counting();
    await type(A1, '18');
    await applyCount(ledger);
    await startCount(ledger, null);
    await type(A1, '17');
    setDay('2027-03-11');
    await order(ledger, { day: '2027-03-10', counted: 'after', lines: [{ itemId: 1, qty: 2 }] });
    expect(await later()).toEqual([]);
    await applyCount(ledger);
    expect(await quantities()).toEqual([17, 10]);
  });

  test.each([
    ['before', '2027-03-10', -2],
    ['after', '2027-03-11', -7],
  ])('with the answer %s, the adjustment is dated %s', async (answerForAll, day, qty) => {
    const { ledger, type, setDay, rows } = await counting();
    await type(A1, '18');
    setDay('2027-03-11');
    await receive(ledger, { ...A1, qty: 5 });
    setDay('2027-03-12');
    await applyCount(ledger, { answerForAll });
    expect(await rows("SELECT day, qty FROM movements WHERE source = 'COUNT'")).toEqual([{ day, qty }]);
  });

  // The test keeps its own shelf, and the answers are the truth about it.
  test.each([1, 2, 3, 4])('with true answers, every lot ends as its shelf: seed %i', async (seed) => {
    const random = seededRandom(seed);
    const { ledger, type, later, quantities } = await counting();
    await receive(ledger, { ...A1, qty: 500 });
    let shelf = 490;
    const truth = new Map();
    await type(A1, String(shelf));
    for (let step = 0; step < 25; step++) {
      if (random(5) === 0) {
        if ((await type(A1, String(shelf))).retyped) await answerRetyped(ledger, { ...A1, placeId: SHELF }, 'again');
        continue;
      }
      const qty = (1 + random(9)) * (random(2) ? 1 : -1);
      const id = await (qty > 0 ? receive(ledger, { ...A1, qty }) : ship(ledger, { itemId: 1, qty: -qty }));
      truth.set(id, ['before', 'after', 'undone'][random(3)]);
      if (truth.get(id) === 'before') shelf += qty;
      if (truth.get(id) === 'undone') await undo(ledger, id);
    }
    for (const movement of await later()) await answerMovements(ledger, [movement], truth.get(movement.recordId));
    await applyCount(ledger);
    expect(await quantities()).toEqual([shelf, 10]);
  });
});

describe('the record', () => {
  test('keeps the figure as typed and the value as at Apply', async () => {
    const { ledger, type, sell, recorded, stock } = await counting();
    const itemId = await stock('Pesto');
    const lot = { ...A1, itemId };
    await receive(ledger, { ...lot, qty: 20, unitCost: 4 });
    await type(lot, '18');
    await ship(ledger, { itemId, qty: 5 });
    await sell(1);
    const count = await applyCount(ledger, { answerForAll: 'before' });
    await receive(ledger, { ...lot, qty: 20, unitCost: 18 });
    const [line] = await recorded(count);
    expect({ ...line, value: inCurrency(line.value) }).toMatchObject({
      counted: 18,
      allowedFor: [-5],
      difference: -2,
      value: -8,
    });
  });

  test('has a matching line without a movement, which settles its lot', async () => {
    const { ledger, read, rows } = await counting();
    await enterCount(ledger, A1, 20);
    const count = await applyCount(ledger);
    expect(await rows('SELECT id FROM movements WHERE operation_id = :count', { count })).toEqual([]);
    expect(await read((sql) => readLastCounted(sql, 1))).toMatchObject({ counted: 20, day: '2027-03-10' });
    await expect(undo(ledger, 1)).rejects.toMatchObject({ code: 'settled' });
    await undo(ledger, 2);
    await undo(ledger, count);
    expect(await read((sql) => readLastCounted(sql, 1))).toBeNull();
  });

  test('totals weights exactly, also beside an item that is kept in whole units of the same name', async () => {
    const { ledger, type, stock, facts } = await counting();
    const cheese = await stock({ name: 'Comté', unit: 'kg', fractional: true }, ['C', null, 2320]);
    const flour = await stock({ name: 'Flour', unit: 'kg' }, ['C', null, 25]);
    await type({ itemId: cheese, lotNo: 'C', expiry: null }, '2,3');
    await type({ itemId: flour, lotNo: 'C', expiry: null }, '24');
    expect(totalOf(viewReview(await facts()).results, -1).units).toBe('1.02 kg');
    await type({ itemId: cheese, lotNo: 'C', expiry: null }, '2.3001');
    await expect(applyCount(ledger)).rejects.toMatchObject({ code: 'invalid-quantity' });
  });
});

describe('reopening', () => {
  test('keeps the start, so a lot received during the count is still not zeroed', async () => {
    const { ledger, type, quantities } = await counting();
    await type(A1, '18');
    await receive(ledger, { ...FOUND, qty: 48 });
    const count = await applyCount(ledger, { zeroUncounted: true });
    await undo(ledger, count);
    await reopenCount(ledger, count);
    await applyCount(ledger, { zeroUncounted: true });
    expect(await quantities()).toEqual([18, 0, 48]);
  });

  test('keeps figures and answers, and asks about what has moved since', async () => {
    const { ledger, type, sell, later, quantities } = await counting();
    await type(A1, '18');
    await sell(5);
    const count = await applyCount(ledger, { answerForAll: 'before' });
    await expect(reopenCount(ledger, count)).rejects.toMatchObject({ code: 'stale' });
    await sell(1);
    await undo(ledger, count);
    await reopenCount(ledger, count);
    expect(await later()).toMatchObject([
      { qty: -5, answer: 'before' },
      { qty: -1, answer: null },
    ]);
    await applyCount(ledger, { answerForAll: 'before' });
    expect(await quantities()).toEqual([12, 10]);
  });

  test.each([
    [/merged/, (ledger) => correctLot(ledger, { lotId: 2, to: A1, confirmed: true })],
    [/already open/, (ledger) => startCount(ledger, null)],
    [/counted again/, (ledger) => startCount(ledger, 1).then(() => enterCount(ledger, A1, 3).then(() => applyCount(ledger)))],
  ])('is neither offered nor done where it cannot work: %s', async (cause, meanwhile) => {
    const { ledger, type, read } = await counting();
    await type(A1, '18');
    const count = await applyCount(ledger);
    await undo(ledger, count);
    expect(await read((sql) => readWhyNotReopened(sql, count))).toBeNull();
    await meanwhile(ledger);
    expect(await read((sql) => readWhyNotReopened(sql, count))).toMatch(cause);
    await expect(reopenCount(ledger, count)).rejects.toThrow(cause);
  });
});

describe('places', () => {
  async function inTwoPlaces() {
    const shop = await counting();
    await savePlace(shop.ledger, { name: 'Back room' });
    await shop.type(A1, '8');
    await changeCount(shop.ledger, { placeId: BACK_ROOM });
    return shop;
  }

  test('a lot keeps a figure in each, "not counted" is per place, and the xlsx has a column for each', async () => {
    const { ledger, listed, type, read, record, quantities } = await inTwoPlaces();
    expect([await listed({ filter: 'uncounted' }), await listed({ filter: 'uncounted', placeId: SHELF })]).toEqual([
      ['A1', 'B2'],
      ['B2'],
    ]);
    expect(await type(A1, '24')).toMatchObject({ counted: 24, elsewhere: 8 });
    await type(B2, '10');
    expect((await read(readProgress)).places.map((place) => place.countedLots)).toEqual([1, 2]);
    const count = await applyCount(ledger);
    expect(await quantities()).toEqual([32, 10]);
    const [{ headings, rows }] = await resultWorkbook(ledger, await record(count)).worksheets(async () => {});
    expect([headings.slice(5), ...rows.map((row) => row.slice(5))]).toEqual([
      ['book', 'in Shelf', 'in Back room', 'counted', 'moved since', 'result', 'difference', 'value of difference'],
      [20, 8, 24, 32, 0, 32, 12, null],
      [10, null, 10, 10, 0, 10, 0, null],
    ]);
  });

  test('a movement between two figures is asked about once', async () => {
    const { ledger, type, sell, later, quantities } = await inTwoPlaces();
    await sell(3);
    expect(await type(A1, '12')).toMatchObject({ retyped: null });
    expect(await later()).toMatchObject([{ qty: -3 }]);
    await applyCount(ledger, { answerForAll: 'before' });
    expect(await quantities()).toEqual([17, 10]);
  });

  test('one with figures cannot be removed, nor a name be given twice', async () => {
    const { ledger, read } = await inTwoPlaces();
    await expect(savePlace(ledger, { name: ' back ROOM' })).rejects.toMatchObject({ code: 'duplicate' });
    await expect(removePlace(ledger, SHELF)).rejects.toThrow('has figures in Shelf');
    await removePlace(ledger, BACK_ROOM);
    expect(await read(readProgress)).toMatchObject({ placeId: SHELF, places: [] });
  });
});

describe('scope and zeroing', () => {
  test('zeroing takes blanked lots too, and skips those received into since the start', async () => {
    const { ledger, facts, type, quantities, stock } = await counting();
    await type(A1, '3');
    await type(A1, '');
    await receive(ledger, { ...B2, qty: 1 });
    await stock('Tahini', ['T1', null, 4]);
    expect((await facts(true)).plan.skipped.map((lot) => lot.lotNo)).toEqual(['B2', 'T1']);
    await applyCount(ledger, { zeroUncounted: true });
    expect(await quantities()).toEqual([0, 11, 4]);
  });

  test('a count of one item zeroes no other', async () => {
    const { ledger, quantities, stock } = await counting();
    const itemId = await stock('Tahini', ['T1', null, 4]);
    await startCount(ledger, itemId, { discardOpen: true });
    await applyCount(ledger, { zeroUncounted: true });
    expect(await quantities()).toEqual([20, 10, 0]);
  });

  test('a count of a category lists and zeroes only that, and keeps figures entered outside it', async () => {
    const { ledger, type, listed, read, quantities, stock } = await counting();
    await stock({ name: 'Tahini', category: 'Pastes' }, ['T1', null, 4]);
    await startCount(ledger, null, { discardOpen: true });
    await type(A1, '19');
    await changeCount(ledger, { scopeCategory: 'Pastes' });
    expect([await listed(), (await read(readProgress)).listedLots]).toEqual([['A1', 'T1'], 2]);
    await applyCount(ledger, { zeroUncounted: true });
    expect(await quantities()).toEqual([19, 10, 0]);
  });
});

describe('found lots', () => {
  test('are searched without case or accents', async () => {
    const { ledger, listed } = await counting();
    await enterCount(ledger, FOUND, 2);
    expect([await listed({ search: 'été' }), await listed({ search: 'ETE' })]).toEqual([['ÉTÉ'], ['ÉTÉ']]);
  });

  test('keep their item from being deleted, or from losing its lot tracking', async () => {
    const { ledger, stock, quantities } = await counting();
    const itemId = await stock('Tahini');
    await enterCount(ledger, { ...FOUND, itemId }, 2);
    await expect(archiveItem(ledger, itemId)).rejects.toThrow('open count');
    await expect(editItem(ledger, itemId, { lotTracking: false })).rejects.toThrow('open count');
    await applyCount(ledger);
    expect(await quantities()).toEqual([20, 10, 2]);
  });
});

test('a write that fails at any point of Apply leaves the stock unchanged and the count open with its entries', async () => {
  const faults = faultInjector();
  const { ledger, dump, sell, quantities } = await counting({ wrapDriver: faults.wrap });
  await enterCount(ledger, A1, 18);
  await enterCount(ledger, FOUND, 4);
  await sell(5);
  const before = await dump();
  let failures = 0;
  for (; ; failures++) {
    faults.failAfter(failures);
    const failure = await applyCount(ledger, { answerForAll: 'before', zeroUncounted: true }).then(
      () => null,
      (error) => error,
    );
    faults.heal();
    if (!failure) break;
    expect(failure.message).toMatch(/storage is full/);
    expect(await dump()).toEqual(before);
  }
  expect(failures).toBeGreaterThan(10);
  expect(await quantities()).toEqual([13, 0, 4]);
});

test('a version 2 ledger keeps its past count’s value, and its open count’s question about a shipment', async () => {
  const driver = await memoryDriver(new Uint8Array(readFileSync('tests/fixtures/v2/ledger.db')));
  // As that version stored a receipt at a new cost into the lot counted earlier, and a sale from the lot being counted.
  await driver.script(`
    INSERT INTO operations (id, uuid, kind, at) VALUES (11, 'a', 'RECEIVE', '2027-03-05T12:00:00.000Z'), (12, 'b', 'SHIP', '2027-03-05T12:00:00.000Z');
    INSERT INTO movements (uuid, operation_id, item_id, lot_id, type, qty, unit_cost, source, at) VALUES
      ('a', 11, 1, 1, 'RECEIVE', 1, 99, 'MANUAL', '2027-03-05T12:00:00.000Z'), ('b', 12, 2, 3, 'SHIP', -4, NULL, 'MANUAL', '2027-03-05T12:00:00.000Z');`);
  const [guard] = await driver.query("SELECT sql FROM sqlite_master WHERE name = 'movement_stays_as_written'", []);
  await driver.script(`DROP TRIGGER movement_stays_as_written; UPDATE movements SET unit_cost = 4.1 WHERE id = 1; ${guard.sql}`);
  await openDatabase(driver);
  const { ledger, recorded, later, listed, quantities } = withCounting(await openShop({ bytes: driver.exportBytes() }));
  const [past] = await recorded(10);
  expect({ ...past, value: inCurrency(past.value) }).toMatchObject({
    bookQty: 35,
    counted: 33,
    difference: -2,
    value: -8.2,
  });
  expect([await later(), await listed({ search: 'f1' })]).toMatchObject([[{ qty: -4, answer: null }], ['F1']]);
  await applyCount(ledger, { answerForAll: 'before' });
  expect(await quantities()).toEqual([34, 0, 6, 24, 2]);
});

test('a weight typed for a whole item becomes its figure, with its moment, once the item is sold by weight', async () => {
  const shop = await counting();
  await shop.type(A1, '18.35');
  await shop.sell(5);
  await editItem(shop.ledger, 1, { fractional: true });
  await expect(applyCount(shop.ledger)).rejects.toMatchObject({ code: 'moved' });
  await applyCount(shop.ledger, { answerForAll: 'before' });
  expect(await shop.quantities()).toEqual([13_350, 10_000]);
});

test('a scanned pack may be of a found lot, or of a lot that the book has under another name', async () => {
  const shop = await counting();
  const itemId = await shop.stock({ name: 'Brie', ean13: '9521234543213' }, ['', '2027-04-05', 6], ['m9', '2027-04-20', 6]);
  const candidates = (text) =>
    shop.read(async (sql) => {
      const scan = await readCountScan(sql, await lookUp(sql, { type: 'typed', text }, '2027-03-10'));
      return scan.candidates.map((lot) => lot.lotNo);
    });
  expect(await candidates('(01)09521234543213(17)270405(10)M7')).toEqual(['', 'M7']);
  expect(await candidates('(01)09521234543213(17)270420(10)M9')).toEqual(['m9', 'M9']);
  await enterCount(shop.ledger, { itemId, lotNo: 'M7', expiry: '2027-04-05' }, 1);
  expect(await candidates('(01)09521234543213(17)270405(10)M7')).toEqual([]);
  expect(await candidates('9521234543213')).toEqual(['', 'm9', 'M7']);
});

test('a list of several pages has every lot once, in order', async () => {
  const shop = withCounting(await openShop());
  const lines = [];
  for (const name of ['Anchovies', 'Basil', 'Capers']) {
    const itemId = await shop.stock(name);
    for (let lot = 0; lot < COUNT_PAGE_SIZE * 0.75; lot++) lines.push({ itemId, lotNo: `${name}${lot}`, expiry: null, qty: 1 });
  }
  await deliver(shop.ledger, { lines });
  await startCount(shop.ledger, null);
  expect(await shop.listed()).toEqual(lines.map((line) => line.lotNo));
});
