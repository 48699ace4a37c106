import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_QUANTITY } from '@/config/limits';
import { asBoxes } from '@/features/lots/quantityDraft';
import { regionDateOrder } from '@/shared/utils/region';
import { Refusal } from '@/stock/refusal';
import { readDate } from '@/stock/rules/dates';
import { printedBarcode, readGtin } from '@/stock/rules/gtin';
import { ITEM_DEFAULTS } from '@/stock/rules/itemDetails';
import { moneyFormat } from '@/stock/rules/money';
import { NO_CONTENTS, readPackSum, scannedQuantity, withBarcode } from '@/stock/rules/packs';
import { formatAmount, formatQuantity, inUnits, readQuantity, readUnitCost, stepsOf } from '@/stock/rules/quantity';
import { convertCost, convertQuantity, unitShift } from '@/stock/rules/units';

const SEEDED = { seed: 2027, numRuns: 1000 };
const said = (result) => (result instanceof Refusal ? result.message : result);

const [SINGLE, CASE, TRAY] = ['09521234543213', '19521234543210', '29521234543217'];
const CHEESE = { ...ITEM_DEFAULTS, unit: 'kg', fractional: true };
const GRAMS = { ...ITEM_DEFAULTS, unit: 'g' };
const PESTO = { ...ITEM_DEFAULTS, unit: 'jar', gtin14: CASE, unitsPerBox: 12, packs: [{ name: 'tray', size: 6, gtin: TRAY }] };

const anySteps = fc.oneof(fc.integer({ min: 0, max: 2_000_000 }), fc.integer({ min: 0, max: MAX_QUANTITY }));
const anyKeypad = fc.constantFrom('.', ',');

describe('a typed weight', () => {
  test.each([
    ['4.35', '.', 4350],
    ['4,35', '.', 4350],
    ['0,462', '.', 462],
    ['.5', ',', 500],
    ['1.200', '.', 1200],
    ['1,200', ',', 1200],
    ['1,200.5', '.', 1_200_500],
    ['1.200,5', ',', 1_200_500],
    ['1,200', '.', '1,200 can be read two ways. Type 1200 or 1.2.'],
    ['1.200', ',', '1.200 can be read two ways. Type 1200 or 1,2.'],
    ['0.0005', '.', 'The quantity can have at most 3 decimals.'],
    ['0', '.', 'The quantity must be at least 0.001.'],
    ['1000000', '.', 'The quantity can be at most 999999.999.'],
  ])('%s on a keypad with %s gives %s', (typed, keypad, result) => {
    expect(said(readQuantity(typed, CHEESE, 1, keypad))).toBe(result);
  });

  test('on a whole item is refused where the comma is the decimal mark', () => {
    expect(said(readQuantity('1,250', GRAMS, 1, ','))).toMatch(/Whole numbers only/);
  });
});

test('every quantity that is shown is taken back, with its unit too', () => {
  fc.assert(
    fc.property(anySteps, fc.constantFrom(CHEESE, PESTO), anyKeypad, (qty, item, keypad) => {
      expect(readQuantity(formatQuantity(qty, item, keypad), item, 0, keypad)).toBe(qty);
      expect(readPackSum(formatAmount(qty, item), item, 0)).toBe(qty);
      expect(stepsOf(inUnits(qty, item), item, 0)).toBe(qty);
    }),
    SEEDED,
  );
});

test('every cost that is shown is taken back', () => {
  fc.assert(
    fc.property(anySteps, anyKeypad, fc.constantFrom(null, 'EUR', 'CHF', 'CAD'), (digits, keypad, currency) => {
      for (const [unit, cost] of [
        ['kg', digits / 1e4],
        ['g', digits / 1e7],
      ])
        expect(readUnitCost(moneyFormat(currency).cost(cost), unit, keypad)).toBe(cost);
    }),
    SEEDED,
  );
});

test('a cost in a currency without cents is taken back as it is shown', () => {
  expect(readUnitCost(moneyFormat('KRW').cost(1200), 'ea', '.')).toBe(1200);
});

test('no sum of typed weights is off by a step', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9_999_999 }), { minLength: 1, maxLength: 30 }), (weights) => {
      const typed = weights.map((grams) => `${Math.floor(grams / 1000)}.${String(grams % 1000).padStart(3, '0')}`);
      expect(readPackSum(typed.join(' + '), CHEESE)).toBe(weights.reduce((sum, grams) => sum + grams));
    }),
    SEEDED,
  );
});

test.each([
  ['2 cases + 3', PESTO, 27],
  ['1 box + 2 trays + 1 jar', PESTO, 25],
  ['8 + 2 × 12', PESTO, 32],
  ['2x2.5 + 350 g', CHEESE, 5350],
  ['350\u00A0g', CHEESE, 350],
  ['2 crates', PESTO, expect.stringMatching(/no pack called “crates”/)],
  ['1.5 cases', PESTO, expect.stringMatching(/whole numbers/)],
  ['2 cases +', PESTO, expect.stringMatching(/both sides/)],
  ['30 + -3', PESTO, expect.stringMatching(/negative/)],
  ['0.0005 kg', GRAMS, expect.stringMatching(/3 decimals/)],
])('%s is read as a sum of packs', (typed, item, result) => expect(said(readPackSum(typed, item))).toEqual(result));

test.each([
  ['a typed figure stays', { qty: '12' }, ['', '12', '12']],
  ['text that is no figure stays', { qty: '1.5' }, ['', '12', '1.5']],
  ['a scanned tray is one box', { qty: '6', scanned: '6' }, ['1', '6', '']],
  ['a scanned jar is not added to the boxes', { qty: '1', scanned: '1' }, ['', '12', '']],
  ['five scanned jars stay', { qty: '5', scanned: '5' }, ['', '12', '5']],
])('on changing to boxes, %s', (_, draft, fields) =>
  expect(Object.values(asBoxes({ ...draft, boxes: null }, PESTO))).toEqual(fields),
);

test('units convert exactly, or not at all', () => {
  expect([unitShift('KG', 'grams'), unitShift('ml', 'L'), unitShift('Jars', 'jar'), unitShift('kg', 'l')]).toEqual([
    3,
    -3,
    0,
    null,
  ]);
  expect(convertQuantity(50_000, GRAMS, CHEESE)).toBe(50_000);
  expect(said(convertQuantity(4350, CHEESE, { unit: 'kg', fractional: false }))).toMatch(/4.35 kg cannot be kept in whole/);
  expect([convertCost(0.0183, 'g', 'kg'), convertCost(18.35, 'kg', 'g')]).toEqual([18.3, 0.01835]);
});

test.each([
  ['a count of cases', PESTO, { gtin: CASE, count: 5 }, 60],
  ['a product barcode', { ...PESTO, ean13: SINGLE.slice(1) }, { gtin: SINGLE }, 1],
  ['a case that has no size', { ...PESTO, unitsPerBox: null }, { gtin: CASE }, null],
  ['a count of cases that have no size', { ...PESTO, unitsPerBox: null }, { gtin: CASE, count: 5 }, null],
  ['the pieces in a case that has no size', { ...PESTO, unitsPerBox: null }, { gtin: CASE, count: 9, countsPieces: true }, 9],
  [
    'a retail barcode on a tray that has no size',
    { ...PESTO, packs: [{ name: 'tray', size: null, gtin: SINGLE }] },
    { gtin: SINGLE },
    null,
  ],
  ['the barcode of a bag, for an item in grams', { ...GRAMS, ean13: SINGLE.slice(1) }, { gtin: SINGLE }, null],
  ['a count of none', PESTO, { gtin: CASE, count: 0 }, null],
  ['the weight of a case of jars', PESTO, { gtin: CASE, weights: [{ unit: 'kg', amount: 2.28 }] }, 12],
  ['kilograms for an item in grams', GRAMS, { gtin: CASE, weights: [{ unit: 'kg', amount: 4.35 }] }, 4350],
  ['a weight on a second symbol', CHEESE, { gtin: null, weights: [{ unit: 'kg', amount: 4.35 }] }, 4350],
  ['a weight that would be rounded', CHEESE, { gtin: CASE, weights: [{ unit: 'kg', amount: 0.4625 }] }, null],
  ['pounds for an item in kilograms', CHEESE, { gtin: CASE, weights: [{ unit: 'lb', amount: 9.6 }] }, null],
  ['pounds for an item in pounds', { ...CHEESE, unit: 'lbs' }, { gtin: CASE, weights: [{ unit: 'lb', amount: 9.6 }] }, 9600],
])('a scan with %s', (_, item, code, qty) => expect(scannedQuantity(item, { ...NO_CONTENTS, ...code })).toBe(qty));

test('a linked barcode takes a free place that fits it, and never replaces another', () => {
  const link = (item, gtin, size, name = '') => withBarcode(item, { name, size, gtin });
  expect(link(GRAMS, SINGLE, null)).toEqual({ ean13: SINGLE.slice(1) });
  expect(link(GRAMS, CASE, 12)).toEqual({ gtin14: CASE, unitsPerBox: 12 });
  expect(link({ ...GRAMS, unitsPerBox: 12 }, CASE, 6)).toEqual({ packs: [{ name: '', size: 6, gtin: CASE }] });
  expect(link(PESTO, SINGLE, 12).packs).toEqual([...PESTO.packs, { name: '', size: 12, gtin: SINGLE }]);
});

test.each(['96385074', '036000291452', '9521234543213', CASE])('%s is shown as it is printed', (printed) => {
  expect(printedBarcode(readGtin(printed))).toBe(printed);
});

describe('a date as it is printed', () => {
  test.each([
    '31/05/27',
    '310527',
    '31052027',
    '31.5.2027',
    '05/2027',
    '052027',
    'May 2027',
    '31 MAY 27',
    '20270531',
    '2027-05-31',
  ])('%s is the 31st of May', (text) => expect(readDate(text, 'dayFirst')).toBe('2027-05-31'));

  test('follows the order, except that a valid YYYYMMDD always means that', () => {
    const inEachOrder = (text) => ['dayFirst', 'monthFirst', 'yearFirst'].map((order) => said(readDate(text, order)));
    expect(inEachOrder('100911')).toEqual(['2011-09-10', '2011-10-09', '2010-09-11']);
    expect(inEachOrder('20271105')).toEqual(Array(3).fill('2027-11-05'));
    expect(readDate('20112027', 'dayFirst')).toBe('2027-11-20');
    expect(said(readDate('20270231', 'dayFirst'))).toMatch(/not a real date/);
    expect(said(readDate('310527', 'monthFirst'))).toMatch(/month 31/);
  });

  test('takes its order from the region', () => {
    expect(['en-GB', 'en-US', 'de-DE', 'ko-KR'].map(regionDateOrder)).toEqual([
      'dayFirst',
      'monthFirst',
      'dayFirst',
      'yearFirst',
    ]);
  });
});
