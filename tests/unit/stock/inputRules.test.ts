import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { foldText } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';
import { readDate } from '@/stock/rules/dates';
import { expiryWarning } from '@/stock/rules/expiry';
import { readBoxes, readQuantity, readUnitCost, WHOLE } from '@/stock/rules/quantity';

const SEEDED = { seed: 2027 };
const said = (result) => (result instanceof Refusal ? result.message : result);

describe('a typed quantity', () => {
  test.each([
    ['36', 36],
    [' 007 ', 7],
    ['1 200', 1200],
    ['1,200', 1200],
    ['３６', 36],
    ['999999999', 999_999_999],
    ['', null],
  ])('%j is %j', (typed, qty) => {
    expect(readQuantity(typed, WHOLE)).toBe(qty);
  });

  test.each([
    ['1.5', /whole numbers only.*sold by weight/i],
    ['1.200', /whole numbers only/i],
    ['0', /at least 1/],
    ['-3', /negative/],
    ['1000000000', /at most 999,999,999/],
    ['1e3', /digits/],
    ['1 2', /digits/],
  ])('%j is refused with its cause', (typed, cause) => {
    expect(said(readQuantity(typed, WHOLE))).toMatch(cause);
  });

  test('is never clamped or rounded: whatever is accepted is exactly its digits', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789 .,-e') });
    fc.assert(
      fc.property(keys, (typed) => {
        const qty = readQuantity(typed, WHOLE, 0);
        if (typeof qty === 'number')
          expect(qty).toBe(Math.abs(Number(typed.replace(/,(?=0*\s*$)(?!000\s*$)/, '.').replace(/[ ,]/g, ''))));
      }),
      { ...SEEDED, numRuns: 2000 },
    );
  });
});

test('boxes × units per box, plus loose units', () => {
  expect(readBoxes({ boxes: '3', perBox: '12', loose: '5' }, WHOLE)).toBe(41);
  expect(readBoxes({ boxes: '', perBox: '12', loose: '' }, WHOLE)).toBeNull();
  expect(said(readBoxes({ boxes: '3', perBox: '', loose: '5' }, WHOLE))).toMatch(/how many units a box holds/);
  expect(said(readBoxes({ boxes: '100000', perBox: '100000', loose: '' }, WHOLE))).toMatch(/at most/);
});

test('a cost takes either decimal mark, and one that reads two ways is refused', () => {
  expect(['4.10', '4,10', '0,125', '1200', ''].map((typed) => readUnitCost(typed))).toEqual([4.1, 4.1, 0.125, 1200, null]);
  expect(said(readUnitCost('1,200'))).toBe('1,200 can be read two ways. Type 1200 or 1.2.');
  expect(said(readUnitCost('0.00001'))).toMatch(/4 decimals/);
});

describe('a typed expiry', () => {
  test('is accepted exactly where the calendar has that day, from 2000 to 2099', () => {
    const parts = fc.tuple(
      fc.integer({ min: 1995, max: 2104 }),
      fc.integer({ min: 0, max: 13 }),
      fc.integer({ min: 0, max: 32 }),
    );
    fc.assert(
      fc.property(parts, ([year, month, date]) => {
        const days = [0, 31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 0][month];
        const texts = [year, month, date].map((part) => String(part).padStart(2, '0'));
        const reading = readDate(texts.join(''), 'monthFirst');
        const real = year >= 2000 && year <= 2099 && date >= 1 && date <= days;
        expect(reading instanceof Refusal ? null : reading).toBe(real ? texts.join('-') : null);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });

  test('warns when it is past or over five years off', () => {
    const warnings = ['2027-03-09', '2027-03-10', '2032-03-10', '2032-03-11'].map((day) => expiryWarning(day, '2027-03-10'));
    expect(warnings).toEqual([expect.stringMatching(/passed/), null, null, expect.stringMatching(/5 years/)]);
  });
});

test.each([
  ['Crème', 'CREME'],
  ['Straße', 'STRASSE'],
  ['Smørrebrød', 'smorrebrod'],
  ['ΕΛΙΈΣ', 'ελιες'],
  ['İncir', 'incir'],
  ['ＡＢ１', 'ab1'],
  ['Мёд', 'МЕД'],
])('search takes %s and %s as the same', (one, other) => expect(foldText(one)).toBe(foldText(other)));
