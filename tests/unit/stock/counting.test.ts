import { expect, test } from 'vitest';

import { readLastCounted } from '@/features/count/data/pastCounts.repository';
import { readReviewFacts } from '@/features/count/data/review.repository';
import { viewReview } from '@/features/count/reviewView';
import { applyCount } from '@/stock/commands/applyCount';
import { addToCount, blankLines, enterCount, typeCount } from '@/stock/commands/countEntry';
import { reopenCount, startCount } from '@/stock/commands/countSession';
import { archiveItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { questionKey } from '@/store/countAnswers';

import { faultInjector, openShop } from '../../support/shop';

const A1 = { itemId: 1, lotNo: 'A1', expiry: '2027-05-31' };
const B2 = { itemId: 1, lotNo: 'B2', expiry: '2027-08-31' };
const FOUND = { itemId: 1, lotNo: 'F', expiry: null };

async function counting(options) {
  const shop = await openShop(options);
  await shop.stock('Olive oil', ['A1', '2027-05-31', 20], ['B2', '2027-08-31', 10]);
  await startCount(shop.ledger, null);
  return {
    ...shop,
    facts: (zeroing = false) => shop.read((sql) => readReviewFacts(sql, zeroing)),
    quantities: async () => (await shop.lots()).map((lot) => lot[2]),
  };
}

test('editing or adding to a figure keeps its baseline, also by way of text that is no quantity', async () => {
  const { ledger, quantities } = await counting();
  await typeCount(ledger, A1, '7');
  await ship(ledger, { itemId: 1, qty: 5 });
  await typeCount(ledger, A1, '6.');
  await typeCount(ledger, A1, '6');
  expect(await addToCount(ledger, A1, 12)).toMatchObject({ counted: 18, baseline: 20, book: 15 });
  await applyCount(ledger, { answerForAll: 'before' });
  expect(await quantities()).toEqual([13, 10]);
});

test('"Count again" drops the baseline, and the review then only warns that the book changed', async () => {
  const { ledger, facts, quantities } = await counting();
  await typeCount(ledger, A1, '18');
  await ship(ledger, { itemId: 1, qty: 5 });
  await blankLines(ledger, (await facts()).lines);
  await typeCount(ledger, A1, '13');
  expect((await facts()).recomputedLots).toBe(1);
  await applyCount(ledger);
  expect(await quantities()).toEqual([13, 10]);
});

test('each moved line takes its own answer, which lapses if the lot moves again', async () => {
  const { ledger, facts, quantities, rows } = await counting();
  await enterCount(ledger, A1, 18);
  await enterCount(ledger, B2, 8);
  await ship(ledger, {
    itemId: 1,
    qty: 7,
    takes: [
      { lotId: 1, qty: 5 },
      { lotId: 2, qty: 2 },
    ],
  });
  const reviewed = await facts();
  const given = Object.fromEntries(
    reviewed.lines.map((line) => [questionKey(reviewed.progress, line), line.lotId === 1 ? 'before' : 'after']),
  );
  const view = viewReview(reviewed, given);
  expect(view.results.map((result) => result.difference)).toEqual([-2]);

  const breakage = await writeOff(ledger, { lotId: 2, qty: 1, reason: 'DAMAGED' });
  await expect(
    applyCount(ledger, { answers: view.answers, reviewedAt: reviewed.progress.newestOperation }),
  ).rejects.toMatchObject({ code: 'stale' });
  expect(viewReview(await facts(), given).refusal.code).toBe('moved');

  await undo(ledger, breakage);
  await applyCount(ledger, { answers: view.answers });
  expect(await quantities()).toEqual([13, 8]);
  expect((await rows('SELECT book_qty, counted_qty FROM count_lines')).map(Object.values)).toEqual([
    [15, 13],
    [8, 8],
  ]);
});

test('a matching line writes no movement, stays on record and settles its lot', async () => {
  const { ledger, read, rows } = await counting();
  await enterCount(ledger, A1, 20);
  const count = await applyCount(ledger);
  expect(await rows('SELECT id FROM movements WHERE operation_id = ?', count)).toEqual([]);
  expect(await read((sql) => readLastCounted(sql, 1))).toMatchObject({ counted: 20 });
  await expect(undo(ledger, 1)).rejects.toMatchObject({ code: 'settled' });
  await undo(ledger, 2);
  await undo(ledger, count);
  expect(await read((sql) => readLastCounted(sql, 1))).toBeNull();
});

test('zeroing the uncounted lots takes blanked ones too, and skips those received into since the start', async () => {
  const { ledger, facts, quantities, stock } = await counting();
  await typeCount(ledger, A1, '3');
  await typeCount(ledger, A1, '');
  await receive(ledger, { ...B2, qty: 1 });
  await stock('Tahini', ['T1', null, 4]);
  const view = viewReview(await facts(true), {});
  expect(view.rows.filter((row) => row.section === 'skipped').map((row) => row.line.lotNo)).toEqual(['B2', 'T1']);
  await applyCount(ledger, { zeroUncounted: true });
  expect(await quantities()).toEqual([0, 11, 4]);
});

test('an undone count is not reopened once stock has moved, nor one that still stands', async () => {
  const { ledger, facts } = await counting();
  await enterCount(ledger, A1, 18);
  const count = await applyCount(ledger);
  await expect(reopenCount(ledger, count)).rejects.toMatchObject({ code: 'stale' });
  await undo(ledger, count);
  await ship(ledger, { itemId: 1, qty: 1 });
  await expect(reopenCount(ledger, count)).rejects.toMatchObject({ code: 'stale' });
  expect(await facts()).toBeNull();
});

test('a count of one item zeroes no other', async () => {
  const { ledger, quantities, stock } = await counting();
  const itemId = await stock('Tahini', ['T1', null, 4]);
  await startCount(ledger, itemId, { discardOpen: true });
  await applyCount(ledger, { zeroUncounted: true });
  expect(await quantities()).toEqual([20, 10, 0]);
});

test('a count that would stock an archived item is refused, and stays open', async () => {
  const { ledger, facts, stock } = await counting();
  const itemId = await stock('Tahini');
  await enterCount(ledger, { ...FOUND, itemId }, 2);
  await archiveItem(ledger, itemId);
  await expect(applyCount(ledger)).rejects.toThrow('Tahini is archived');
  expect((await facts()).progress.countedLots).toBe(1);
});

test('a write that fails at any point of Apply leaves the stock unchanged and the count open with its entries', async () => {
  const faults = faultInjector();
  const { ledger, dump, quantities } = await counting({ wrapDriver: faults.wrap });
  await enterCount(ledger, A1, 18);
  await enterCount(ledger, FOUND, 4);
  await ship(ledger, { itemId: 1, qty: 5 });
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
