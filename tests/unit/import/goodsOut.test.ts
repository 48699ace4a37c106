import { describe, expect, test } from 'vitest';

import { findFault } from '@/database/audit';
import { readStillOutdated } from '@/features/import/data/plan.repository';
import { fileText, transferOf } from '@/features/import/transfer/payload';
import { amendOrder } from '@/stock/commands/amend';
import { deliver } from '@/stock/commands/deliver';
import { order } from '@/stock/commands/order';
import { editRecord } from '@/stock/commands/parties';
import { undo } from '@/stock/commands/undo';
import { namingKey } from '@/stock/import/choices';
import { afterApplying } from '@/stock/import/plan';

import { runScenario } from '../../../tools/replay/runScenario';
import { apply, listed, planOf, previewOf, totals } from '../../support/importing';
import { listOf } from '../../support/lists';
import { faultInjector, openShop, TODAY } from '../../support/shop';

async function stockedShop(options = {}, salt = 30) {
  const shop = await openShop(options);
  const [oil, itemId] = [await shop.stock('Oil'), await shop.stock('Salt')];
  const lines = [
    { itemId: oil, lotNo: 'A', expiry: '2027-03-08', qty: 2 },
    { itemId: oil, lotNo: 'B', expiry: '2027-08-31', qty: 10 },
    { itemId, lotNo: '', expiry: null, qty: salt },
  ];
  await deliver(shop.ledger, { day: '2027-03-01', lines });
  return shop;
}

const sales = (...rows) =>
  listed('out', ...rows.map(([name, qty, day, reference, party]) => ({ name, qty, day, reference, party })));
const statuses = ({ rows }) => rows.map((row) => row.status);
const orders = async (shop) =>
  (
    await shop.rows(
      `SELECT o.kind, o.day, o.reference, p.name FROM operations o LEFT JOIN parties p ON p.id = o.party_id
       WHERE o.import_id IS NOT NULL ORDER BY o.id`,
    )
  ).map(Object.values);

test('rows become an order for each number, else for each day, booked by FEFO as of their days', async () => {
  const shop = await stockedShop();
  const list = sales(
    ['Oil', 1, '2027-03-09', '8'],
    ['Oil', 1, '2027-03-07', '7'],
    ['Salt', 2, undefined, '7', 'Café'],
    ['Salt', 1, '2027-03-08'],
    ['Salt', 1, '2027-03-08'],
  );
  await apply(shop, list);
  expect(await orders(shop)).toEqual([
    ['SHIP', '2027-03-07', '7', 'Café'],
    ['SHIP', '2027-03-08', null, null],
    ['SHIP', '2027-03-09', '8', null],
  ]);
  expect((await shop.lots()).map(([, , qty]) => qty)).toEqual([1, 9, 26]);
});

test('an order with a bad, unknown or short line waits whole, and without a number only that row does', async () => {
  const shop = await stockedShop();
  const list = listed(
    'out',
    { name: 'Salt', qty: 1, reference: '1' },
    { name: 'Oil', reference: '1', faults: [{ field: 'qty', message: 'Unreadable.' }] },
    { name: 'Salt', qty: 1, reference: '2' },
    { name: 'Gift wrap', qty: 1, reference: '2' },
    { name: 'Salt', qty: 30, reference: '3' },
    { name: 'Oil', qty: 11, reference: '3' },
    { name: 'Oil', qty: 11 },
    { name: 'Salt', qty: 30 },
    { name: 'Salt', qty: 1, day: '2027-03-11' },
  );
  expect(await previewOf(shop, list)).toEqual([
    'error: Waits for row 3 of this order.',
    'error: Unreadable.',
    'error: Waits for row 5 of this order.',
    'error: No item has this name or code.',
    'error: Waits for row 7 of this order.',
    'error: The list has 11 ea. Only 10 available. Left out: 2 ea expired.',
    expect.stringMatching(/^error: The list has 11 ea. Only 10 available/),
    'update: ',
    expect.stringContaining('is still to come'),
  ]);
  await apply(shop, list);
  expect(await totals(shop)).toEqual({ Oil: 12, Salt: 0 });
});

test('each error is mended in place, and what is not stock is remembered until an item has its name', async () => {
  const shop = await stockedShop();
  const list = sales(
    ['OLIO', 1, TODAY, '1'],
    ['Gift wrap', 1, TODAY, '1'],
    ['Salt', 99, TODAY, '2'],
    ['Salt', 1, '2027-04-01', '3'],
  );
  expect((await planOf(shop, list)).rows.map((row) => row.mend)).toEqual(['item', 'item', 'qty', 'day']);
  const items = { [namingKey({ name: 'OLIO' })]: 1, [namingKey({ name: 'Gift wrap' })]: null };
  await apply(shop, list, { items, mends: { 4: { qty: 9 }, 5: { day: TODAY } } });
  expect(await totals(shop)).toEqual({ Oil: 11, Salt: 20 });

  const next = sales(['olio', 1, TODAY, '4'], ['Gift wrap', 1, TODAY, '4']);
  expect(statuses(await planOf(shop, next))).toEqual(['update', 'leftOut']);
  await shop.stock('Gift wrap', ['', null, 5]);
  expect(statuses(await planOf(shop, next))).toEqual(['update', 'update']);
});

test('a till’s own barcode does not stop a sale, and a row without any name is nobody’s choice', async () => {
  const shop = await stockedShop();
  const faults = [{ field: 'ean13', message: 'Not a barcode.' }];
  const list = listed('out', { name: 'Salt', qty: 1, reference: '1', faults }, { qty: 1, reference: '1', faults });
  expect(await previewOf(shop, list)).toEqual(['error: Waits for row 3 of this order.', 'error: Not a barcode.']);
  expect((await planOf(shop, list, { mends: { 3: { ean13: undefined } } })).rows[1]).toMatchObject({
    status: 'error',
    reason: expect.stringContaining('needs a name'),
  });
  expect(statuses(await apply(shop, list, { skipped: { 3: true } }))).toEqual(['update', 'leftOut']);
});

test('a refund goes back to the lots last shipped, once, even above its sale and under its number', async () => {
  const shop = await stockedShop();
  await apply(shop, sales(['Oil', -1, '2027-03-07', '7'], ['Oil', 3, '2027-03-07', '7']));
  const longer = sales(
    ['Oil', -1, '2027-03-09', '7'],
    ['Oil', -1, '2027-03-07', '7'],
    ['Oil', 3, '2027-03-07', '7'],
    ['Salt', -1, TODAY, '9'],
  );
  expect(statuses(await apply(shop, longer))).toEqual(['update', 'leftOut', 'leftOut', 'error']);
  expect((await shop.lots()).map(([, , qty]) => qty)).toEqual([1, 10, 30]);
});

test.each([
  ['Date,Receipt number,Receipt type,Item,Sold', 'Sale', 'Refund'],
  ['Date,Order,Type,Item,Sold', '', 'RETURN'],
  ['Date,Transaction ID,Event Type,Item,Qty,Price Point Name', 'Payment', 'Refund'],
])('a row marked as a refund is one return, whatever its sign: %s', async (headings, sale, refund) => {
  const shop = await stockedShop();
  const rows = [`${TODAY},7,${sale},Salt,9`, `${TODAY},7,${refund},Salt,2`, `${TODAY},8,${refund},Salt,-1`];
  const list = await listOf([headings, ...rows].join('\n'));
  await apply(shop, list);
  expect(await apply(shop, list)).toMatchObject({ importId: null });
  expect((await totals(shop)).Salt).toBe(24);
});

test('a refund whose quantity is mended is still a return, also through the PC tool', async () => {
  const list = await listOf('Type,Item,Sold\nSale,Salt,9\nRefund,Salt,two');
  for (const given of [list, await listOf(fileText(transferOf(list)))]) {
    const shop = await stockedShop();
    await apply(shop, given, { mends: { 3: { qty: 2 } } });
    expect((await totals(shop)).Salt).toBe(23);
  }
});

describe('exports that overlap', () => {
  test('a number is booked once: by hand, by an import, and after its reference was edited; not after an undo', async () => {
    const shop = await stockedShop();
    await order(shop.ledger, { reference: 'a-1', lines: [{ itemId: 2, qty: 1 }] });
    const list = sales(['Salt', 1, TODAY, 'A-1'], ['Salt', 2, TODAY, 'A-2']);
    const { importId } = await apply(shop, list);
    const [{ id }] = await shop.rows('SELECT id FROM operations WHERE import_id IS NOT NULL');
    await editRecord(shop.ledger, id, { party: null, reference: 'Mine', note: null });
    const before = await shop.dump();
    expect(await apply(shop, list, { repeats: 'book' })).toMatchObject({ importId: null });
    expect(await shop.dump()).toEqual(before);
    await undo(shop.ledger, importId);
    expect(statuses(await planOf(shop, list))).toEqual(['leftOut', 'update']);
  });

  test('a till that starts its numbers afresh each day has every day booked, and each once', async () => {
    const shop = await stockedShop();
    const day = (date, ...amounts) => amounts.map((qty, place) => ['Salt', qty, date, String(place + 1)]);
    const [monday, tuesday, wednesday] = [day('2027-03-08', 1, 2, 3), day('2027-03-09', 1, 4, 1), day(TODAY, 2, 2)];
    await apply(shop, sales(...monday, ...tuesday));
    expect((await orders(shop)).map(([, date]) => date)).toEqual([...monday, ...tuesday].map(([, , date]) => date));
    await apply(shop, sales(...tuesday, ...wednesday));
    expect(await apply(shop, sales(...monday, ...tuesday, ...wednesday))).toMatchObject({ importId: null });
    expect(await totals(shop)).toEqual({ Oil: 12, Salt: 14 });
  });

  const receipts = (date, first, amounts) => sales(...amounts.map((qty, place) => ['Salt', qty, date, String(first + place)]));

  test.each([
    [[1, 2], [1, 3], 23],
    [[1, 2], [1, 2], 24],
    [[1, 1, 2, 1], [1, 1, 3, 1], 19],
  ])('such a till’s second day is booked though it is much like the first: %j, %j', async (monday, tuesday, left) => {
    const shop = await stockedShop();
    await apply(shop, receipts('2027-03-08', 1, monday));
    await apply(shop, receipts('2027-03-09', 1, tuesday));
    expect(await apply(shop, receipts('2027-03-09', 1, tuesday))).toMatchObject({ importId: null });
    expect((await totals(shop)).Salt).toBe(left);
  });

  test.each([
    [1001, [1, 2], [1, 3], 23],
    [1, [1, 2, 3], [1, 2, 3], 18],
  ])(
    'what looks like the same orders under other dates is booked only if the owner says so: from %i',
    async (first, before, after, left) => {
      const shop = await stockedShop();
      await apply(shop, receipts('2027-03-08', first, before));
      const list = receipts(TODAY, first, after);
      expect((await planOf(shop, list)).questions.repeats).toHaveLength(after.length);
      expect(await apply(shop, list)).toMatchObject({ importId: null });
      await expect(apply(shop, receipts(TODAY, first, [...after, 1]))).rejects.toMatchObject({ code: 'question' });
      await apply(shop, list, { repeats: 'book' });
      expect(await apply(shop, list, { repeats: 'book' })).toMatchObject({ importId: null });
      expect((await totals(shop)).Salt).toBe(left);
    },
  );

  test('a refund that was booked does not stand for its sale, which had to wait', async () => {
    const shop = await stockedShop();
    const list = sales(['Salt', 5, TODAY, '6'], ['Salt', 3, TODAY, '7'], ['OLIO', 1, TODAY, '7'], ['Salt', -1, TODAY, '7']);
    await apply(shop, list);
    await apply(shop, list, { items: { [namingKey({ name: 'OLIO' })]: 1 } });
    expect(await totals(shop)).toEqual({ Oil: 11, Salt: 23 });
  });

  test('a refund whose day was mended is known again', async () => {
    const shop = await stockedShop();
    const list = sales(['Salt', 5, '2027-03-08', '6'], ['Salt', -1, '2027-03-07', '7']);
    await apply(shop, list, { mends: { 3: { day: TODAY } } });
    expect(statuses(await planOf(shop, list))).toEqual(['leftOut', 'leftOut']);
  });

  test('orders that were changed or cancelled after booking are named, and can be put right one by one', async () => {
    const shop = await stockedShop();
    const file = (...rows) => listOf(['Order,Date,Status,Item,Sold', ...rows].join('\n'));
    const row = (number, status, qty) => `${number},${TODAY},${status},Salt,${qty}`;
    await apply(shop, await file(row(1, 'Paid', 1), row(2, 'Paid', 1), row(3, 'Paid', 1), row(3, 'Cancelled', 4)));
    const later = await file(
      row(1, 'Cancelled', 1),
      row(2, 'Paid', 2),
      row(3, 'Paid', 1),
      row(3, 'Cancelled', 4),
      row(4, 'Cancelled', 1),
    );
    const { outdated } = await planOf(shop, later);
    expect(outdated).toMatchObject([
      { reference: '1', now: 'cancelled' },
      { reference: '2', now: 'changed' },
    ]);
    const stillOutdated = () => shop.read((sql) => readStillOutdated(sql, outdated, 9));
    await undo(shop.ledger, outdated[0].id);
    expect(await stillOutdated()).toMatchObject([{ reference: '2', goods: [{ qty: 2 }] }]);
    await amendOrder(shop.ledger, { recordId: outdated[1].id, lines: [{ itemId: 2, qty: 2 }] });
    expect(await stillOutdated()).toEqual([]);
    expect(await apply(shop, later)).toMatchObject({ importId: null });
    expect((await totals(shop)).Salt).toBe(27);

    const id = await order(shop.ledger, { reference: '4', lines: [{ itemId: 2, qty: 1 }] });
    expect((await planOf(shop, later)).outdated[0]).toMatchObject({ id, reference: '4', now: 'cancelled' });
  });

  test('a day’s totals that come again book only what has changed, unless the owner says that they are more sales', async () => {
    const shop = await stockedShop();
    const summary = (salt, oil) => sales(['Salt', salt, TODAY], ['Oil', oil, TODAY]);
    await apply(shop, summary(3, 2));
    await expect(apply(shop, summary(5, 2))).rejects.toMatchObject({ code: 'question' });
    await apply(shop, summary(5, 2), { repeats: 'leaveOut' });
    await apply(shop, summary(9, 1), { repeats: 'leaveOut' });
    expect(await apply(shop, summary(9, 1))).toMatchObject({ importId: null });
    expect(await apply(shop, summary(5, 2))).toMatchObject({ importId: null });
    expect(await totals(shop)).toEqual({ Oil: 11, Salt: 21 });
    await apply(shop, summary(4, 3), { repeats: 'book' });
    expect(await totals(shop)).toEqual({ Oil: 8, Salt: 17 });
    expect(await shop.read(findFault)).toBeNull();
  });

  test.each([TODAY, undefined])('a day’s totals are compared with all that stands booked for it: day %s', async (day) => {
    const shop = await stockedShop();
    const salt = async (qty, repeats) => (await apply(shop, sales(['Salt', qty, day]), { repeats })).importId;
    const morning = await salt(3);
    await salt(4, 'book');
    await salt(10, 'leaveOut');
    expect((await totals(shop)).Salt).toBe(20);
    await undo(shop.ledger, morning);
    await salt(12, 'leaveOut');
    expect((await totals(shop)).Salt).toBe(18);
    await salt(11, 'leaveOut');
    await salt(13, 'leaveOut');
    expect((await totals(shop)).Salt).toBe(17);
  });

  test('a till’s running totals without a day are those of the day on which they are booked', async () => {
    const shop = await stockedShop();
    await shop.stock('Miso', ['', null, 9]);
    const summary = (salt, oil, miso) => sales(['Salt', salt], ['Oil', oil], ['Miso', miso]);
    await apply(shop, summary(3, 2, 1));
    await expect(apply(shop, summary(5, 3, 1))).rejects.toMatchObject({ code: 'question' });
    await apply(shop, summary(5, 3, 1), { repeats: 'leaveOut' });
    expect(await totals(shop)).toEqual({ Oil: 9, Salt: 25, Miso: 8 });

    shop.setDay('2027-03-11');
    expect(await apply(shop, summary(5, 3, 1))).toMatchObject({ importId: null });
    await apply(shop, summary(6, 4, 1), { record: { day: TODAY }, repeats: 'leaveOut' });
    await apply(shop, summary(1, 1, 2));
    expect(await apply(shop, summary(6, 4, 1))).toMatchObject({ importId: null });
    // Two of these totals happen to be yesterday's.
    await apply(shop, summary(6, 4, 3), { repeats: 'leaveOut' });
    expect(await totals(shop)).toEqual({ Oil: 4, Salt: 18, Miso: 5 });
  });

  test.each([
    ['book', { Oil: 5, Salt: 23 }],
    ['leaveOut', { Oil: 7, Salt: 26 }],
  ])('a row that is mended after Apply follows the answer “%s”, and the others are booked once', async (repeats, left) => {
    const shop = await stockedShop();
    await apply(shop, sales(['Salt', 3], ['Oil', 2]));
    const later = sales(['Salt', 4], ['OLIO', 5]);
    const { rows } = await apply(shop, later, { repeats });
    await apply(shop, later, { ...afterApplying({ repeats }, rows), items: { [namingKey({ name: 'OLIO' })]: 1 } });
    expect(await totals(shop)).toEqual(left);
  });

  test('a row that is mended after Apply is not taken for an equal one that was booked', async () => {
    const shop = await stockedShop();
    const list = sales(['OLIO', 1], ['Oil', 1], ['Salt', 1], ['Salt', 1]);
    const { rows } = await apply(shop, list);
    const mended = await apply(shop, list, { ...afterApplying({}, rows), items: { [namingKey({ name: 'OLIO' })]: 1 } });
    expect(statuses(mended)).toEqual(['update', 'leftOut', 'leftOut', 'leftOut']);
    expect(await totals(shop)).toEqual({ Oil: 10, Salt: 28 });
  });

  test('rows that were left out as repeats stay out when the rest is mended', async () => {
    const shop = await stockedShop();
    await apply(shop, sales(['Salt', 1], ['Salt', 2], ['Oil', 2]));
    const list = sales(['Salt', 1], ['Salt', 2], ['Salt', 3], ['Salt', 4], ['OLIO', 1]);
    const choices = { repeats: 'leaveOut' };
    const { rows } = await apply(shop, list, choices);
    await apply(shop, list, { ...afterApplying(choices, rows), items: { [namingKey({ name: 'OLIO' })]: 1 } });
    expect(await totals(shop)).toEqual({ Oil: 9, Salt: 20 });
  });

  test.each([TODAY, undefined])('the same totals again make up for an earlier import that was undone: day %s', async (day) => {
    const shop = await stockedShop();
    const morning = await apply(shop, sales(['Salt', 3, day], ['Oil', 1, day]));
    const evening = sales(['Salt', 5, day], ['Oil', 4, day]);
    await apply(shop, evening, { repeats: 'leaveOut' });
    await undo(shop.ledger, morning.importId);
    await apply(shop, evening, { repeats: 'leaveOut' });
    expect(await totals(shop)).toEqual({ Oil: 8, Salt: 25 });
    expect(await apply(shop, evening)).toMatchObject({ importId: null });
  });

  test('an item that the till has under two names has one total for the day', async () => {
    const shop = await stockedShop();
    const summary = (oil, olio) => sales(['Oil', oil, TODAY], ['OLIO', olio, TODAY]);
    await apply(shop, summary(1, 2), { items: { [namingKey({ name: 'OLIO' })]: 1 } });
    await expect(apply(shop, summary(3, 4))).rejects.toMatchObject({ code: 'question' });
    await apply(shop, summary(4, 2), { repeats: 'leaveOut' });
    expect((await totals(shop)).Oil).toBe(6);
    await apply(shop, summary(5, 3), { repeats: 'leaveOut' });
    expect((await totals(shop)).Oil).toBe(4);
    expect(await apply(shop, summary(5, 3))).toMatchObject({ importId: null });
  });

  test.each([TODAY, undefined])('a total under two names may rise to figures that were seen before: day %s', async (day) => {
    const shop = await stockedShop();
    const summary = (oil, olio) => sales(['Oil', oil, day], ['OLIO', olio, day]);
    await apply(shop, summary(1, 2), { items: { [namingKey({ name: 'OLIO' })]: 1 } });
    await apply(shop, summary(1, 4), { repeats: 'leaveOut' });
    await apply(shop, summary(2, 4), { repeats: 'leaveOut' });
    expect((await totals(shop)).Oil).toBe(6);
    for (const again of [summary(2, 4), summary(1, 2)]) expect(await apply(shop, again)).toMatchObject({ importId: null });
  });

  test.each([TODAY, undefined])('a second name that is mended after Apply adds to its item’s total: day %s', async (day) => {
    const shop = await stockedShop();
    await apply(shop, sales(['Oil', 2, day]));
    const evening = sales(['Oil', 3, day], ['OLIO', 2, day]);
    const choices = { repeats: 'leaveOut' };
    const { rows } = await apply(shop, evening, choices);
    await apply(shop, evening, { ...afterApplying(choices, rows), items: { [namingKey({ name: 'OLIO' })]: 1 } });
    expect((await totals(shop)).Oil).toBe(7);
  });

  test('totals without a day may be the last booked day’s only where none of those has fallen', async () => {
    const shop = await stockedShop();
    await apply(shop, sales(['Salt', 3], ['Oil', 2]));
    shop.setDay('2027-03-12');
    const dayFor = async (list, choices) => (await planOf(shop, list, choices)).questions.likelyDay;
    expect(await dayFor(sales(['Salt', 5], ['Oil', 3]))).toBe(TODAY);
    expect(await dayFor(sales(['Salt', 5], ['Oil', 3]), { record: { day: '2027-03-12' } })).toBeUndefined();
    expect(await dayFor(sales(['Salt', 5], ['Oil', 1]))).toBeUndefined();
    expect(await dayFor(sales(['Salt', 3], ['Oil', 2]))).toBeUndefined();
    expect(await dayFor(sales(['Salt', 5]))).toBeUndefined();
    expect(await dayFor(sales(['Salt', 5], ['OLIO', 3]))).toBe(TODAY);
    expect(await dayFor(sales(['Salt', 2], ['OLIO', 3]))).toBeUndefined();
    await expect(apply(shop, sales(['Salt', 5], ['Oil', 3]))).rejects.toMatchObject({ code: 'question' });
  });

  test('without numbers, each day is compared by itself, however little of it the earlier export had', async () => {
    const shop = await stockedShop();
    await apply(shop, sales(['Salt', 1, '2027-03-08'], ['Salt', 1, '2027-03-09']));
    const later = sales(['Salt', 1, '2027-03-09'], ['Salt', 1, '2027-03-09'], ['Oil', 1, '2027-03-09'], ['Salt', 1, TODAY]);
    await expect(apply(shop, later)).rejects.toMatchObject({ code: 'question' });
    expect(statuses(await apply(shop, later, { repeats: 'leaveOut' }))).toEqual(['leftOut', 'update', 'update', 'update']);
    expect(await apply(shop, later)).toMatchObject({ importId: null });
    expect(await totals(shop)).toEqual({ Oil: 11, Salt: 26 });
  });

  test('a list without days is known again next month, whatever was mended in its preview', async () => {
    const shop = await stockedShop();
    const list = sales(['Salt', 1], ['Oil', 11]);
    await apply(shop, list, { mends: { 3: { qty: 1 } }, record: { day: '2027-03-09' } });
    shop.setDay('2027-04-02');
    expect(statuses(await planOf(shop, list))).toEqual(['leftOut', 'leftOut']);
  });
});

test.each([
  ['before', 6],
  ['after', 8],
])('sales on the day of a count need an answer, and “%s” leaves %i', async (counted, left) => {
  const sold = { do: 'import', kind: 'out', csv: 'Item,Qty\nOil,2' };
  const steps = [
    { do: 'receive', item: 'Oil', lot: ['A', null], qty: 10 },
    { do: 'startCount' },
    { do: 'count', item: 'Oil', lot: ['A', null], qty: 8 },
    { do: 'applyCount' },
    sold,
    { ...sold, counted },
    { do: 'items' },
  ];
  expect((await runScenario({ name: 'counted', today: TODAY, steps })).slice(4)).toEqual([
    { refused: 'question' },
    { booked: 1, errors: 0 },
    { items: [['Oil', 'ea', left]] },
  ]);
});

const manySales = (count, prefix) =>
  sales(
    ...Array.from({ length: count }, (_, row) => [
      'Salt',
      row % 10 === 3 ? -1 : 2,
      `2027-03-0${2 + (row % 7)}`,
      `${prefix}${row}`,
      `Customer ${row}`,
    ]),
  );

test('a failure at any statement leaves nothing, and the statements do not grow with the orders', async () => {
  const faults = faultInjector();
  const shop = await stockedShop({ wrapDriver: faults.wrap }, 100_000);
  await apply(shop, sales(['Salt', 9, '2027-03-01']));
  const before = await shop.dump();
  let statements = 0;
  for (; ; statements++) {
    faults.failAfter(statements);
    const failure = await apply(shop, manySales(10, 'A')).then(() => null, String);
    faults.heal();
    if (!failure) break;
    expect([failure, await shop.dump()]).toEqual([expect.stringContaining('storage is full'), before]);
  }
  const start = faults.statements();
  const { rows, importId } = await apply(shop, manySales(3000, 'B'));
  expect(faults.statements() - start).toBeLessThanOrEqual(statements);
  expect(rows.filter((row) => row.status !== 'update')).toEqual([]);
  await undo(shop.ledger, importId);
  expect(await totals(shop)).toEqual({ Oil: 12, Salt: 100_000 - 9 - 17 });
  expect(await shop.read(findFault)).toBeNull();
});
