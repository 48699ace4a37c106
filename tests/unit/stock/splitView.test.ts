import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { viewSplit } from '@/features/ship/splitView';
import { addToDay } from '@/shared/utils/day';
import { createSplitStore } from '@/store/shipSplit';

const TODAY = '2027-03-10';
const BLANK = { qty: '', includeExpired: false, setRows: {}, locked: false, memo: '', scanned: false };

/** Lots in FEFO order, of which the first has expired. */
const lotsOf = (quantities) =>
  quantities.map((qty, index) => ({ id: index + 1, itemId: 1, lotNo: `L${index}`, expiry: addToDay(TODAY, index - 1), qty }));

test('whatever the user does to the split, set rows stay, the rest follows FEFO, and Confirm ships exactly what was asked', () => {
  const small = fc.integer({ min: 1, max: 12 });
  const drafts = fc.record({
    quantities: fc.array(small, { minLength: 1, maxLength: 6 }),
    qty: fc.integer({ min: 1, max: 30 }),
    includeExpired: fc.boolean(),
    setRows: fc.dictionary(fc.constantFrom('1', '2', '3', '4'), fc.integer({ min: 0, max: 8 }).map(String), { maxKeys: 2 }),
  });
  let confirmable = 0;
  fc.assert(
    fc.property(drafts, ({ quantities, qty, includeExpired, setRows }) => {
      const lots = lotsOf(quantities);
      const view = viewSplit(lots, TODAY, { ...BLANK, qty: String(qty), includeExpired, setRows });
      const taken = (lot) => view.rows.find((row) => row.lot === lot)?.qty ?? 0;
      for (const lot of lots.filter(({ id }) => id in setRows)) expect(taken(lot)).toBe(Number(setRows[lot.id]));
      const free = lots.filter(({ id }) => !(id in setRows) && (includeExpired || id > 1));
      expect(free.filter((lot, index) => taken(lot) < lot.qty && free.slice(index + 1).some(taken))).toEqual([]);
      if (!view.takes) return;
      confirmable++;
      expect(view.takes.reduce((sum, take) => sum + take.qty, 0)).toBe(qty);
      expect(lots.filter((lot) => taken(lot) > (includeExpired || lot.id > 1 ? lot.qty : 0))).toEqual([]);
    }),
    { seed: 2027, numRuns: 1000 },
  );
  expect(confirmable).toBeGreaterThan(100);
});

test('lots that are scanned one after another are each taken, in that order', () => {
  const lots = lotsOf([1, 9, 3, 4]);
  const store = createSplitStore({ ...BLANK, qty: '6' });
  const rows = () => viewSplit(lots, TODAY, store.getState()).rows;
  store.getState().putFirst(lots[3]);
  store.getState().putFirst(lots[2], rows()[0]);
  expect(rows().map((row) => [row.lot.id, row.qty])).toEqual([
    [3, 2],
    [4, 4],
  ]);
});
