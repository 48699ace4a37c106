import { describe, expect, test } from 'vitest';

import { repositoryOn } from '@/database/repository';
import { addToDay } from '@/shared/utils/day';
import { amendDelivery, amendOrder, dateDeliveryToday, planDeliveryAmendment } from '@/stock/commands/amend';
import { applyCount } from '@/stock/commands/applyCount';
import { correctLot } from '@/stock/commands/correctLot';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver, planDelivery } from '@/stock/commands/deliver';
import { hold, release } from '@/stock/commands/holds';
import { order, planOrder } from '@/stock/commands/order';
import { editRecord, saveParty } from '@/stock/commands/parties';
import { returnGoods } from '@/stock/commands/returnGoods';
import { ship } from '@/stock/commands/ship';
import { planUndo, undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';

import { openShop, TODAY } from '../../support/shop';

const day = (days) => addToDay(TODAY, days);
const A = { itemId: 1, lotNo: 'A', expiry: day(50) };
const B = { itemId: 1, lotNo: 'B', expiry: day(200) };

/** Pesto, with 10 in lot A and 10 in lot B since a week ago, as operation 1. */
async function stockedShop() {
  const shop = await openShop();
  await shop.stock('Pesto');
  await deliver(shop.ledger, { day: day(-7), lines: [A, B].map((lot) => ({ ...lot, qty: 10 })) });
  return {
    ...shop,
    plan: (planner, request, today = TODAY) => shop.read((sql) => planner(repositoryOn(sql), request, today)),
    quantities: async () => (await shop.lots()).map(([, , qty]) => qty),
    sell: (qty, more = {}) => order(shop.ledger, { lines: [{ itemId: 1, qty }], ...more }),
    async count(lot, qty) {
      await startCount(shop.ledger, null);
      await enterCount(shop.ledger, lot, qty);
      return applyCount(shop.ledger);
    },
  };
}

describe('a plan', () => {
  test('shows each line’s lots, what was left out and why, and which line is short, and writes nothing', async () => {
    const shop = await stockedShop();
    const others = [
      ['old', -1, 1],
      ['short', 20, 2],
      ['held', 300, 4],
    ];
    await deliver(shop.ledger, { lines: others.map(([lotNo, days, qty]) => ({ itemId: 1, lotNo, expiry: day(days), qty })) });
    await hold(shop.ledger, await shop.lotId('held'));
    await saveParty(shop.ledger, { name: 'Market', minDays: 30 });
    const before = await shop.dump();
    const plan = await shop.plan(planOrder, { party: ' market ', lines: [12, 9].map((qty) => ({ itemId: 1, qty })) });
    expect(plan.lines).toMatchObject([
      {
        rows: [
          { lot: A, qty: 10 },
          { lot: B, qty: 2 },
        ],
        available: 20,
        leftOut: { expired: 1, shortDated: 2, held: 4 },
        refusal: null,
      },
      { rows: [], available: 8 },
    ]);
    expect(plan.refusal).toMatchObject({ message: 'Only 8 available', details: { line: 1 } });
    expect(await shop.dump()).toEqual(before);
  });

  test('names a bad line of a delivery, and warns of a hold on a number that no lot has with that date', async () => {
    const shop = await stockedShop();
    await hold(shop.ledger, 1);
    const lines = [
      { ...A, lotNo: 'a', expiry: null, qty: 1 },
      { ...B, qty: 1 },
      { ...B, qty: 1, unitCost: -1 },
      { ...B, itemId: 9, qty: 1 },
    ];
    const plan = await shop.plan(planDelivery, { lines });
    expect(plan.lines).toMatchObject([
      { lot: null, held: true },
      { lot: { id: 2 }, held: false },
      { refusal: { code: 'invalid-input' } },
      { refusal: { code: 'not-found' } },
    ]);
    await expect(deliver(shop.ledger, { lines })).rejects.toMatchObject({ details: { line: 2 } });
  });

  test('says what a count absorbs, when an answer is needed, and when the clock is behind', async () => {
    const shop = await stockedShop();
    await shop.count(A, 8);
    const lines = [{ itemId: 1, qty: 12 }];
    expect(await shop.plan(planOrder, { day: day(-1), lines })).toMatchObject({
      absorbed: [{ lot: A, qty: -10, day: TODAY }],
      countedOn: null,
      lastDay: null,
    });
    expect(await shop.plan(planOrder, { day: TODAY, lines }, day(1))).toMatchObject({
      countedOn: TODAY,
      refusal: { code: 'counted' },
    });
    expect(await shop.plan(planOrder, { lines }, day(-1))).toMatchObject({ lastDay: TODAY, absorbed: [] });
  });

  test('of an undo lists every lot that it moves, and none that a count keeps as it is', async () => {
    const shop = await stockedShop();
    await shop.count(A, 8);
    const id = await shop.sell(13, { day: day(-1) });
    expect(await shop.plan(planUndo, id)).toMatchObject({ moves: [{ item: { name: 'Pesto' }, lot: B, qty: 3 }], refusal: null });
    await undo(shop.ledger, id);
    expect(await shop.quantities()).toEqual([8, 10]);
  });
});

test('a refused undo gives advice that fits what was to be undone', async () => {
  const shop = await stockedShop();
  const count = await shop.count(B, 15);
  const merge = await correctLot(shop.ledger, { lotId: 1, to: B, confirmed: true });
  await shop.sell(24);
  const advice = async (id) => (await shop.plan(planUndo, id)).refusal.message.split('. ').at(-1);
  expect(await advice(1)).toMatch(/^Use Amend/);
  expect(await advice(count)).toMatch(/count the lot again/);
  expect(await advice(merge)).toMatch(/separate the two lots/);
});

test('a receipt cannot be undone, or dated later, past the day on which its goods were sold', async () => {
  const shop = await stockedShop();
  await shop.sell(10, { day: day(-5) });
  await deliver(shop.ledger, { lines: [{ ...A, qty: 50 }] });
  await expect(undo(shop.ledger, 1)).rejects.toMatchObject({ code: 'already-used' });
  const lines = [B, A].map((lot) => ({ ...lot, qty: 10 }));
  const refusals = async (days) =>
    (await shop.plan(planDeliveryAmendment, { recordId: 1, day: day(days), lines })).lines.map((line) => line.refusal?.code);
  expect(await refusals(-5)).toEqual([undefined, undefined]);
  expect(await refusals(-4)).toEqual([undefined, 'already-used']);
});

test('a locked line takes from its lot alone', async () => {
  const shop = await stockedShop();
  const locked = { itemId: 1, picks: [{ lotId: 2, qty: 0 }], locked: true };
  await expect(ship(shop.ledger, { ...locked, qty: 11 })).rejects.toThrow('Only 10 available in lot B');
  await expect(ship(shop.ledger, { ...locked, qty: 1, takes: [{ lotId: 1, qty: 1 }] })).rejects.toMatchObject({ code: 'locked' });
  await ship(shop.ledger, { ...locked, qty: 4 });
  expect(await shop.quantities()).toEqual([10, 6]);
});

test('found stock is a count, booked only with its order, which absorbs the forgotten delivery', async () => {
  const shop = await stockedShop();
  const found = { lotNo: 'C', expiry: null, qty: 6 };
  await expect(order(shop.ledger, { lines: [{ itemId: 1, qty: 27, found: [found] }] })).rejects.toThrow('Only 26 available');
  expect(await shop.quantities()).toEqual([10, 10]);
  await order(shop.ledger, { lines: [{ itemId: 1, qty: 24, found: [found] }] });
  await deliver(shop.ledger, { day: day(-2), lines: [{ itemId: 1, ...found }] });
  expect(await shop.quantities()).toEqual([0, 0, 2]);
  expect(await shop.rows("SELECT sum(qty) AS qty FROM movements WHERE flow = 'COUNT'")).toEqual([{ qty: 0 }]);
});

describe('while a count is open', () => {
  test('a sale from before the figure is taken off once, and asks nothing', async () => {
    const shop = await stockedShop();
    await startCount(shop.ledger, null);
    await enterCount(shop.ledger, A, 8);
    await shop.sell(2, { day: day(-1) });
    await applyCount(shop.ledger);
    expect(await shop.quantities()).toEqual([8, 10]);
  });

  test.each([
    ['after', 7, 7],
    ['before', 4, 6],
  ])('an order that the review answered "%s" for is later amended by that answer', async (answerForAll, counted, amended) => {
    const shop = await stockedShop();
    await startCount(shop.ledger, null);
    await enterCount(shop.ledger, A, 7);
    shop.setDay(day(1));
    const recordId = await shop.sell(3);
    await applyCount(shop.ledger, { answerForAll });
    expect(await shop.quantities()).toEqual([counted, 10]);
    await amendOrder(shop.ledger, { recordId, lines: [{ itemId: 1, qty: 1 }] });
    expect(await shop.quantities()).toEqual([amended, 10]);
  });
});

test('a count made while the clock was a year ahead does not swallow later sales', async () => {
  const shop = await stockedShop();
  shop.setDay(day(365));
  await shop.count(A, 10);
  shop.setDay(TODAY);
  await shop.sell(2);
  await shop.sell(3, { day: day(-1) });
  expect(await shop.quantities()).toEqual([5, 10]);
});

test('goods received while the clock was a year ahead go out once their delivery has today’s date', async () => {
  const shop = await stockedShop();
  shop.setDay(day(365));
  const deliveryId = await deliver(shop.ledger, { party: 'Mill', lines: [{ ...B, qty: 30, unitCost: 2 }] });
  const orderId = await shop.sell(4, { includeExpired: true });
  shop.setDay(TODAY);
  await expect(shop.sell(21, { day: day(-1) })).rejects.toThrow();
  await shop.sell(15);
  const takings = [
    () => shop.sell(2),
    () => writeOff(shop.ledger, { lotId: 2, qty: 2, reason: 'DAMAGED' }),
    () => shop.count(B, 29),
  ];
  for (const take of takings) await expect(take()).rejects.toMatchObject({ code: 'future', details: { deliveryId } });

  await dateDeliveryToday(shop.ledger, deliveryId);
  await shop.sell(31);
  await amendOrder(shop.ledger, { recordId: orderId, day: TODAY, lines: [{ itemId: 1, qty: 4 }] });
  expect(await shop.quantities()).toEqual([0, 0]);
  expect(await shop.rows('SELECT max(day) AS day, max(unit_cost) AS cost FROM standing_movements')).toEqual([
    { day: TODAY, cost: 2 },
  ]);
});

test('a clock that is set back cannot take goods out before they came in', async () => {
  const shop = await stockedShop();
  shop.setDay(day(-8));
  await expect(shop.sell(1)).rejects.toThrow('is booked in on 3 Mar 2027, but the phone’s clock says 2 Mar 2027');
  shop.setDay(day(-7));
  await shop.sell(1);
  expect(await shop.quantities()).toEqual([9, 10]);
});

test('an order can be dated up to the day of its return, and no later while that stands', async () => {
  const shop = await stockedShop();
  const recordId = await shop.sell(3, { day: day(-2) });
  const returnId = await returnGoods(shop.ledger, { orderId: recordId, lines: [{ lotId: 1, qty: 1 }] });
  shop.setDay(day(2));
  const redate = (days) => amendOrder(shop.ledger, { recordId, day: day(days), lines: [{ itemId: 1, qty: 3 }] });
  await expect(redate(1)).rejects.toMatchObject({ code: 'returned' });
  await redate(0);
  await undo(shop.ledger, returnId);
  await redate(1);
  expect(await shop.quantities()).toEqual([7, 10]);
});

test('what comes back to a merged lot goes on to the lot that took it over', async () => {
  const shop = await stockedShop();
  const recordId = await shop.sell(6);
  await correctLot(shop.ledger, { lotId: 1, to: B, confirmed: true });
  shop.setDay(day(1));
  await returnGoods(shop.ledger, { orderId: recordId, lines: [{ lotId: 1, qty: 1 }] });
  await amendOrder(shop.ledger, { recordId, lines: [{ itemId: 1, qty: 4 }] });
  await amendOrder(shop.ledger, { recordId, day: day(1), lines: [{ itemId: 1, qty: 4 }] });
  expect(await shop.rows('SELECT qty, merged_into FROM lots')).toEqual([
    { qty: 0, merged_into: 2 },
    { qty: 17, merged_into: null },
  ]);
});

test('an amendment books only the lines that differ, and once for a double tap', async () => {
  const shop = await stockedShop();
  const request = {
    key: 'one-form',
    recordId: 1,
    lines: [
      { ...A, qty: 10 },
      { ...B, qty: 10, unitCost: 2 },
    ],
  };
  await Promise.all([amendDelivery(shop.ledger, request), amendDelivery(shop.ledger, request)]);
  expect(
    (await shop.rows('SELECT lot_id, qty, unit_cost, day, line FROM movements WHERE operation_id > 1')).map(Object.values),
  ).toEqual([
    [2, 10, 2, day(-7), 1],
    [2, -10, null, day(-7), 1],
  ]);
  await expect(undo(shop.ledger, 2)).rejects.toThrow('Amend the record again');
});

test('a hold on an unnumbered lot covers it alone, and follows it through a correction and its undo', async () => {
  const shop = await openShop();
  await shop.stock('Salt', ['', day(5), 1], ['', day(6), 1], ['N', day(7), 1]);
  const held = async () => (await shop.rows('SELECT id FROM held_lots ORDER BY id')).map((lot) => lot.id);
  await hold(shop.ledger, 1);
  expect(await held()).toEqual([1]);
  const correction = await correctLot(shop.ledger, { lotId: 1, to: { lotNo: 'n', expiry: day(5) } });
  expect(await held()).toEqual([1, 3]);
  await undo(shop.ledger, correction);
  await release(shop.ledger, 3);
  expect(await held()).toEqual([1]);
});

test('an edit keeps the earlier details, and one that changes nothing leaves no trace', async () => {
  const shop = await stockedShop();
  await editRecord(shop.ledger, 1, { party: 'Mill', reference: 'R1' });
  await editRecord(shop.ledger, 1, { party: 'MILL ' });
  await editRecord(shop.ledger, 1, { reference: null, note: 'Dented' });
  await expect(editRecord(shop.ledger, 1, { party: 'x'.repeat(101) })).rejects.toMatchObject({ details: { field: 'party' } });
  expect((await shop.rows('SELECT party, reference, note FROM record_edits')).map(Object.values)).toEqual([
    [null, null, null],
    ['Mill', 'R1', null],
  ]);
  expect(await shop.read((sql) => repositoryOn(sql).records.byId(1))).toMatchObject({
    party: 'Mill',
    reference: null,
    note: 'Dented',
  });
});

test('an order reads only the lots that FEFO may reach, and those that were chosen', async () => {
  const shop = await openShop();
  const expiries = { old: day(-1), held: TODAY, A: day(1), B: day(2), C: day(3), D: null };
  await shop.stock('Tahini', ...Object.entries(expiries).map(([lotNo, expiry]) => [lotNo, expiry, 5]));
  await hold(shop.ledger, 2);
  const read = async (qty, goodOn, chosen = []) => {
    const lots = await shop.ledger.transact((tx) => tx.lots.around([1], chosen, { wanted: new Map([[1, qty]]), goodOn }));
    return lots.map((lot) => lot.lotNo).join(' ');
  };
  expect(await read(5, TODAY)).toBe('old held A');
  expect(await read(6, TODAY, [6])).toBe('old held A B D');
  expect(await read(1, day(3))).toBe('old held A B C');
  expect(await read(21, TODAY)).toBe('old held A B C D');
});
