import { expect, test } from 'vitest';

import { repositoryOn } from '@/database/repository';
import { readHistoryPage } from '@/features/history/data/history.repository';
import { entryWords } from '@/features/history/entryWords';
import { withLastReceipts } from '@/features/lots/data/receipts.repository';
import { absorbedWords } from '@/features/lots/lateEntry';
import { readPrintedRecords } from '@/features/paperwork/data/paperwork.repository';
import { documentOf } from '@/features/paperwork/documents';
import { readRecord } from '@/features/recordPage/data/record.repository';
import { readTrace } from '@/features/trace/data/trace.repository';
import { traceAnswer } from '@/features/trace/traceWords';
import { amendDelivery, amendOrder, planOrderAmendment } from '@/stock/commands/amend';
import { applyCount } from '@/stock/commands/applyCount';
import { postBatch } from '@/stock/commands/batch';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { order } from '@/stock/commands/order';
import { returnGoods } from '@/stock/commands/returnGoods';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { moneyFormat } from '@/stock/rules/money';

import { openShop, TODAY } from '../../support/shop';

const money = moneyFormat('EUR');

async function stocked(qty) {
  const shop = await openShop();
  const line = { itemId: await shop.stock({ name: 'Pesto', unit: 'jar' }), lotNo: 'A', expiry: null, qty, unitCost: 2 };
  const deliveryId = await deliver(shop.ledger, { party: 'Liguria', day: '2027-03-01', lines: [line] });
  const sell = (sold, details = {}) => order(shop.ledger, { ...details, lines: [{ itemId: line.itemId, qty: sold }] });
  const history = async () =>
    (await shop.read((sql) => readHistoryPage(sql, { of: 'lot', id: 1 }, null))).map((entry) =>
      Object.values(entryWords(entry, { of: 'lot', scale: { fractional: false }, today: TODAY, money })).join(' | '),
    );
  return { shop, ledger: shop.ledger, line, deliveryId, sell, history };
}

test('history tells an amendment as one change, with no balance that the book never had', async () => {
  const { ledger, line, deliveryId, sell, history } = await stocked(100);
  const orderId = await sell(3, { party: 'Rosa', reference: 'SO-1' });
  await amendDelivery(ledger, { recordId: deliveryId, day: '2027-03-02', lines: [{ ...line, qty: 10, unitCost: 2.5 }] });
  await returnGoods(ledger, { orderId, lines: [{ lotId: 1, qty: 1, bin: true }] });
  expect(await history()).toEqual([
    'Returned · Rosa | Today · SO-1 | +1\n−1 · Binned | 0 | → 7',
    'Delivery amended · Liguria | Today | 100 → 10 jar · Cost €2.00 → €2.50 · Day 1 Mar 2027 → 2 Mar 2027 | −90 | → 7',
    'Shipped · Rosa | Today · SO-1 |  | −3 | → 97',
    'Received · Liguria | Tue 2 Mar · entered 10 Mar | €2.00 per jar | +100 | → 100',
  ]);
});

test('a sale that a count had already seen shows both halves, in history and on its page', async () => {
  const { shop, ledger, line, sell, history } = await stocked(10);
  await startCount(ledger, null);
  await enterCount(ledger, line, 8);
  await applyCount(ledger);
  const orderId = await sell(2, { day: '2027-03-09' });
  expect((await history()).slice(0, 2)).toEqual([
    'Shipped | Yesterday · entered 10 Mar | −2\n+2 · Already in the count of 10 Mar 2027 | 0 | → 8',
    'Counted | Today |  | −2 | → 8',
  ]);
  expect(await shop.read((sql) => readRecord(sql, orderId))).toMatchObject({
    lines: [{ qty: -2 }],
    countAdjustments: [{ qty: 2 }],
  });
});

test('an undone order keeps the lines that it had last, and its amendment and undo lead to it', async () => {
  const { shop, ledger, line, sell } = await stocked(10);
  const orderId = await sell(6);
  await amendOrder(ledger, { recordId: orderId, lines: [{ itemId: line.itemId, qty: 4 }] });
  const undoId = await undo(ledger, orderId);
  for (const id of [orderId, orderId + 1, undoId]) {
    expect(await shop.read((sql) => readRecord(sql, id))).toMatchObject({
      id: orderId,
      undoneBy: undoId,
      lines: [{ qty: -4 }],
      sequels: [{ kind: 'AMEND' }],
    });
  }
  expect(await shop.read((sql) => readRecord(sql, undoId + 1))).toBeNull();
});

test("a trace's answer adds up, and names what went to nobody in particular", async () => {
  const { shop, ledger, sell } = await stocked(60);
  await returnGoods(ledger, { orderId: await sell(10, { party: 'Rosa' }), lines: [{ lotId: 1, qty: 1, bin: true }] });
  await sell(5);
  await undo(ledger, await sell(7, { party: 'Cancelled' }));
  await writeOff(ledger, { lotId: 1, qty: 4, reason: 'RETURNED' });
  expect(traceAnswer(await shop.read((sql) => readTrace(sql, 1)))).toBe(
    '60 in from 1 supplier, 14 out to 1 customer (5 with no name), 4 sent back, 1 written off, 41 left',
  );
});

test('a pick list sorts numbers in names by value', async () => {
  const { shop, ledger } = await stocked(1);
  const records = [];
  for (const name of ['Honey 1000 g', 'honey 150 g', 'Honey 25 g']) {
    records.push({ kind: 'SHIP', lines: [{ itemId: await shop.stock(name, ['', null, 1]), qty: 1 }] });
  }
  const { importId } = await ledger.transact((tx) => postBatch(tx, { records, source: 'IMPORT' }));
  const pickList = documentOf('pick', await shop.read((sql) => readPrintedRecords(sql, importId)), { name: null, money });
  expect(pickList.match(/\d+ g\b/g).slice(0, 3)).toEqual(['25 g', '150 g', '1000 g']);
});

test("an import's pick list sums its orders by lot, leaves out an undone one, and keeps users' text as text", async () => {
  const { shop, ledger, line } = await stocked(60);
  const records = [2, 3, 40].map((qty) => ({
    kind: 'SHIP',
    party: `<img src=${qty}>`,
    note: 'Slow payer',
    lines: [{ itemId: line.itemId, qty }],
  }));
  const { importId } = await ledger.transact((tx) => postBatch(tx, { records, source: 'IMPORT' }));
  const [{ id: largest }] = await shop.rows('SELECT max(id) AS id FROM operations');
  await undo(ledger, largest);
  const printed = (id) => shop.read((sql) => readPrintedRecords(sql, id));
  const orders = await printed(importId);
  const [pickList, notes] = ['pick', 'note'].map((kind) => documentOf(kind, orders, { name: '<script>', money }));

  expect(pickList.match(/\d+ jar/g)).toEqual(['5 jar', '2 jar', '3 jar']);
  expect(notes.match(/<article>/g)).toHaveLength(2);
  expect(pickList + notes).not.toMatch(/<img|<script/);
  expect([pickList.includes('Slow payer'), notes.includes('Slow payer')]).toEqual([true, false]);
  expect(documentOf('note', await printed(largest), { name: null, money }).message).toMatch(/nothing to print/);
});

test.each(['A', ''])('lot %j was last received on its latest day, whatever was entered or amended last', async (lotNo) => {
  const shop = await openShop();
  const line = { itemId: await shop.stock('Pesto'), lotNo, expiry: null, qty: 5 };
  await deliver(shop.ledger, { day: '2027-03-08', lines: [line] });
  const recordId = await deliver(shop.ledger, { day: '2027-03-01', lines: [line] });
  await amendDelivery(shop.ledger, { recordId, lines: [{ ...line, unitCost: 2 }] });
  await undo(shop.ledger, await deliver(shop.ledger, { lines: [line] }));
  expect(await shop.read((sql) => withLastReceipts(sql, [{ id: 1 }]))).toEqual([{ id: 1, lastReceivedOn: '2027-03-08' }]);
});

test('moving an order to before a count says that today’s stock changes, and a return goes by its order’s reference', async () => {
  const { shop, ledger, line, sell, history } = await stocked(10);
  await startCount(ledger, null);
  await enterCount(ledger, line, 8);
  await applyCount(ledger);
  const request = { recordId: await sell(2, { reference: 'SO-1' }), day: '2027-03-09', lines: [{ itemId: line.itemId, qty: 2 }] };
  expect(absorbedWords(await shop.read((sql) => planOrderAmendment(repositoryOn(sql), request, TODAY)))).toBe(
    'This changes what the count of 10 Mar 2027 includes, and today’s stock of lot A goes up.',
  );
  await amendOrder(ledger, request);
  await returnGoods(ledger, { orderId: request.recordId, lines: [{ lotId: 1, qty: 1 }] });
  const [returned, amended] = await history();
  expect(returned).toContain('Today · SO-1');
  expect(amended).toContain('+2 · Corrects the count of 10 Mar 2027 | +2 | → 8');
});
