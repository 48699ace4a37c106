import { beforeAll, describe, expect, test } from 'vitest';

import { readActivityPage } from '@/features/activity/data/activity.repository';
import { foldText } from '@/shared/utils/text';
import { correctLot } from '@/stock/commands/correctLot';
import { deliver } from '@/stock/commands/deliver';
import { order } from '@/stock/commands/order';
import { returnGoods } from '@/stock/commands/returnGoods';
import { undo } from '@/stock/commands/undo';

import { seededRandom } from '../../../tools/seededRandom';
import { openShop } from '../../support/shop';

const ITEMS = 50;
const PARTIES = ['Café Rosa', 'Rosario', '100% _Deli_', null];

let shop;
/** What the test booked, kept apart from the ledger. */
const booked = [];

beforeAll(async () => {
  shop = await openShop();
  const random = seededRandom(12);
  const note = (id, kind, day, ...words) => booked.push({ id, kind, day, words: words.filter(Boolean).map(foldText) });
  const named = (lines) => lines.flatMap(({ itemId }) => [`Jam ${itemId}`, `Batch-${itemId}`]);
  const all = [];
  for (let item = 1; item <= ITEMS; item++)
    all.push({ itemId: await shop.stock(`Jam ${item}`), lotNo: `Batch-${item}`, expiry: null, qty: 500 });
  note(await deliver(shop.ledger, { day: '2027-03-01', lines: all }), 'RECEIVE', '2027-03-01', ...named(all));

  for (let round = 0; round < 170; round++) {
    // Some orders name more items than a page has rows, and the last day is busier than a page.
    const lines = (round % 60 === 59 ? all : [all[random(ITEMS)]]).map(({ itemId }) => ({ itemId, qty: 1 }));
    const [party, reference, day] = [PARTIES[random(4)], `SO-${round}`, round % 2 ? '2027-03-10' : `2027-03-0${2 + random(8)}`];
    const id = await order(shop.ledger, { party, reference, day, lines });
    note(id, 'SHIP', day, party, reference, ...named(lines));
    const back = [{ lotId: lines[0].itemId, qty: 1, bin: true }];
    if (round % 10 === 3)
      note(await returnGoods(shop.ledger, { orderId: id, lines: back }), 'RETURN', '2027-03-10', party, ...named(lines));
    if (round % 10 === 5) note(await undo(shop.ledger, id), 'UNDO', '2027-03-10', ...named(lines));
  }
});

const listed = (query) => shop.allPages((sql, after) => readActivityPage(sql, query, after));

describe.each([[[]], [['SHIP']], [['RETURN', 'RECEIVE']], [['COUNT']]])('with the kinds %j', (kinds) => {
  const ofKind = () => booked.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind));

  test('everything is listed once, by day and then by entry', async () => {
    const expected = ofKind().sort((a, b) => b.day.localeCompare(a.day) || b.id - a.id);
    expect((await listed({ search: '', kinds })).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });

  test.each(['CAFE', 'rosa', '% _', 'so-1', 'jam', 'Lot batch-4', 'atch-', "'"])('%j finds what names it', async (search) => {
    const text = foldText(search).replace('lot ', '');
    const expected = ofKind().filter(({ words }) => words.some((word) => word.includes(text)));
    expect((await listed({ search, kinds })).map(({ id }) => id)).toEqual(expected.map(({ id }) => id).reverse());
  });
});

test('one or two characters find a reference or lot number only where they are the whole of it', async () => {
  const small = await openShop();
  const itemId = await small.stock('Jam', ['B7', null, 5], ['B77', null, 5]);
  for (const reference of ['9', '19'])
    await order(small.ledger, { reference, lines: [{ itemId, qty: 1, takes: [{ lotId: 2, qty: 1 }] }] });
  const found = async (search) =>
    (await small.read((sql) => readActivityPage(sql, { search, kinds: [] }, null))).map(({ id }) => id);
  expect([await found('b7'), await found('9')]).toEqual([[1], [3]]);
});

test('a correction that moved no stock is found by its item and by either number, and so is the lot’s delivery', async () => {
  const small = await openShop();
  await small.stock('Jam', ['OLD-1', null, 5]);
  await small.stock('Tea', ['T-1', null, 5]);
  await correctLot(small.ledger, { lotId: 1, to: { lotNo: 'NEW-1', expiry: null } });
  const found = async (search, kinds = []) =>
    (await small.read((sql) => readActivityPage(sql, { search, kinds }, null))).map(({ id }) => id);
  for (const search of ['jam', 'old-1', 'Lot new-1']) expect(await found(search)).toEqual([3, 1]);
  expect([await found('tea'), await found('jam', ['RECEIVE'])]).toEqual([[2], [1]]);
});

test('a row sums its record: an undone order as it stood, and a return without what it binned', async () => {
  const entries = await listed({ search: '', kinds: [] });
  expect(entries.at(-1)).toMatchObject({ kind: 'RECEIVE', items: ITEMS, itemName: 'Jam 1' });
  expect(entries.find(({ undoneBy }) => undoneBy !== null)).toMatchObject({ kind: 'SHIP', lines: 1, qty: -1 });
  expect(entries.find(({ kind }) => kind === 'RETURN')).toMatchObject({ lines: 1, qty: 1 });
});

test.each([
  ['', []],
  ['', ['RETURN', 'COUNT']],
  ['rosa', ['SHIP']],
])('a page for %j and %j reads neither operations nor movements from end to end', async (search, kinds) => {
  const plan = await shop.read((sql) =>
    readActivityPage({ all: (text, params) => sql.all(`EXPLAIN QUERY PLAN ${text}`, params) }, { search, kinds }, null),
  );
  expect(plan.filter(({ detail }) => /^SEARCH (o|operations) /.test(detail))).not.toEqual([]);
  expect(plan.filter(({ detail }) => /^SCAN (o|r|own|m|operations|movements)\b/.test(detail))).toEqual([]);
});
