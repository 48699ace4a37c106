import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readCode } from '@/features/scan/codes/readCode';
import { Refusal } from '@/stock/refusal';
import { checkExpiry } from '@/stock/rules/expiry';
import { checkDigit } from '@/stock/rules/gtin';

import { testScenarios } from '../../support/scenarios';
import { TODAY } from '../../support/shop';

const GS = '\u001d';
const GTIN = '09521234543213';
const TYPES = ['ean13', 'ean8', 'upc_a', 'itf14', 'code128', 'datamatrix', 'qr', 'typed'];

function read(type, text, today = TODAY) {
  const reading = readCode({ type, text }, today);
  return reading instanceof Refusal ? reading.code : [reading.kind, reading.gtin, reading.lotNo, reading.expiry];
}

describe('scenarios', () => testScenarios('gs1.json'));
describe('packs', () => testScenarios('packs.json'));

test.each([
  ['ean13', '9521234543213', GTIN],
  ['ean13', '036000291452', '00036000291452'], // iOS drops the leading 0
  ['upc_a', '036000291452', '00036000291452'],
  ['ean8', '96385074', '00000096385074'],
  ['upc_e', '04252614', '00042100005264'],
  ['upc_e', '0042100005264', '00042100005264'], // a browser expands it
  ['upc_e', '01234531', '00012300000451'],
  ['upc_e', '01234543', '00012340000053'],
  ['upc_e', '01234565', '00012345000065'],
  ['ean8', '01234565', '00000001234565'],
  ['itf14', '19521234543210', '19521234543210'],
  ['code128', '9521234543213', GTIN],
  ['typed', ' 9 521234 543213 ', GTIN],
  ['typed', '９５２１２３４５４３２１３', GTIN],
])('%s %s is a product barcode', (type, text, gtin) => {
  expect(read(type, text)).toEqual(['product', gtin, null, null]);
});

test.each([
  ['typed', `(01) ${GTIN} (17) 270531 (10) A(1)`, GTIN, 'A(1)', '2027-05-31'],
  ['typed', '(10)B7', null, 'B7', null],
  ['typed', `01${GTIN}1727053110B7`, GTIN, 'B7', '2027-05-31'],
  ['typed', `01${GTIN}10B717270531`, GTIN, 'B7', '2027-05-31'],
  ['typed', `01 ${GTIN} 10 M77 15 270405 3103 004350`, GTIN, 'M77', '2027-04-05'],
  ['typed', `01${GTIN}1727053110L17270101`, GTIN, 'L17270101', '2027-05-31'],
  ['code128', `01${GTIN}10B717270531`, GTIN, 'B717270531', null],
  ['code128', '1727053110B7', null, 'B7', '2027-05-31'],
  ['code128', `10B7${GS}17270531`, null, 'B7', '2027-05-31'],
  ['code128', `]C101${GTIN}${GS}17270531${GS}10B7${GS}`, GTIN, 'B7', '2027-05-31'],
  ['qr', `]Q301${GTIN}10B7`, GTIN, 'B7', null],
  ['qr', 'HTTPS://BRAND.EXAMPLE/P/01/9521234543213/22/X/10/A%2F1/21/9?utm=%&15=270500#top', GTIN, 'A/1', '2027-05-31'],
  ['qr', `https://brand.example/01/${GTIN}`, GTIN, null, null],
])('%s %j is a GS1 code', (type, text, ...parts) => {
  expect(read(type, text)).toEqual(['gs1', ...parts]);
});

test.each([
  ["a courier's number that starts like a lot", 'code128', '1029384756', 'malformed'],
  ['a web address', 'qr', 'https://example.com/offers', 'malformed'],
  ['a pallet number alone', 'code128', ']C100395212340000000175', 'malformed'],
  ['a lot glued to the next fields', 'code128', `01${GTIN}10ABCDEFGHIJ1727053111260101`, 'malformed'],
  ['a typed count that runs into a lot', 'typed', `02${GTIN}37510123`, 'malformed'],
  ['a typed lot that runs into a count', 'typed', `02${GTIN}10A375`, 'malformed'],
  ['two lots', 'typed', '(10)A(10)B', 'malformed'],
  ['an empty lot', 'typed', `(01)${GTIN}(10)`, 'malformed'],
  ['a broken escape', 'qr', `https://brand.example/01/${GTIN}/10/%E0`, 'malformed'],
  ['a mistyped barcode', 'typed', '9521234543214', 'check-digit'],
  ['month 00 with no GS1 mark', 'code128', `01${GTIN}17270000`, 'invalid-date'],
  ['a lot and a bad date with no GS1 mark', 'code128', '1727000010B7', 'invalid-date'],
  ['a very long text', 'qr', `01${GTIN}91${'9'.repeat(1e6)}`, 'malformed'],
])('%s is refused', (_, type, text, code) => {
  expect(read(type, text)).toBe(code);
});

test.each([
  'B711260101',
  'B713270301',
  'B71126010117270531',
  'B71126010121S9',
  'B721S10',
  'B7211234',
  'M772100004567',
  'A 21 9',
  'B7215',
  'L24072112',
  'B721AB',
])('a typed lot that may run into another field asks for brackets: %s', (rest) =>
  expect(readCode({ type: 'typed', text: `01${GTIN}10${rest}` }, TODAY).message).toContain('with its brackets'),
);

test.each([
  'L2104',
  'A21',
  '210315',
  '20210315',
  'LOT210327',
  '270121A',
  '20261113',
  '11260101',
  'L1113',
  'L21A05',
  'B21-07',
  '2711040512',
])('an ordinary lot is typed without brackets: %s', (lot) =>
  expect(read('typed', `01${GTIN}10${lot}17270531`)).toEqual(['gs1', GTIN, lot, '2027-05-31']),
);

test('a typed lot is not doubted for a field that the code has elsewhere', () => {
  expect(read('typed', `01${GTIN}1126010110L11260101`)).toEqual(['gs1', GTIN, 'L11260101', null]);
});

test('a symbol with only a lot is read in a form that is open on an item', () => {
  expect(read('code128', '10B7')).toBe('malformed');
  expect(readCode({ type: 'code128', text: '10B7' }, TODAY, true)).toMatchObject({ gtin: null, lotNo: 'B7' });
});

test('the century is the one from 49 years back to 50 ahead', () => {
  expect(read('typed', '(17)771231').at(-1)).toBe('2077-12-31');
  expect(read('typed', '(17)780101')).toBe('invalid-date');
  expect(read('typed', '(17)780101', '2028-01-01').at(-1)).toBe('2078-01-01');
});

test('any text gives a reading or a refusal', () => {
  const pieces = [
    GS,
    ']C1',
    '01',
    GTIN,
    '10',
    '17',
    '15',
    '270531',
    '(',
    ')',
    '(17)',
    '%',
    '/',
    '?',
    '=',
    'https://a/01/',
    'lot:v1:',
  ];
  const codeLike = fc
    .array(fc.oneof(fc.constantFrom(...pieces), fc.stringMatching(/^[0-9A]{0,6}$/)))
    .map((parts) => parts.join(''));
  const kinds = new Set();
  fc.assert(
    fc.property(fc.constantFrom(...TYPES), fc.oneof(codeLike, fc.string({ unit: 'binary' })), (type, text) => {
      const reading = readCode({ type, text }, TODAY);
      kinds.add(reading.kind ?? reading.code);
      if (reading.gtin) expect(reading.gtin).toMatch(/^\d{14}$/);
      if (reading.expiry) expect(checkExpiry(reading.expiry)).toBe(reading.expiry);
    }),
    { seed: 4, numRuns: 30_000 },
  );
  expect([...kinds].sort()).toEqual(['check-digit', 'gs1', 'invalid-date', 'label', 'malformed', 'product']);
});

test('GTIN, lot and date come back from any order of fields, among any others', () => {
  const others = [`21S10${GS}`, '3103001250', '11260101', `70032705311200${GS}`, '4149521234543213', `3712${GS}`];
  const cases = fc
    .record({
      digits: fc.stringMatching(/^\d{13}$/),
      lotNo: fc.stringMatching(/^[A-Za-z0-9%&<()/-]{1,20}$/),
      date: fc.date({ min: new Date('2000-01-01'), max: new Date('2077-12-31'), noInvalidDate: true }),
      extra: fc.subarray(others),
    })
    .chain(({ digits, lotNo, date, extra }) => {
      const [gtin, expiry] = [digits + checkDigit(digits), date.toISOString().slice(0, 10)];
      const fields = [`01${gtin}`, `10${lotNo}${GS}`, `17${expiry.replaceAll('-', '').slice(2)}`, ...extra];
      return fc.tuple(fc.constant(['gs1', gtin, lotNo, expiry]), fc.shuffledSubarray(fields, { minLength: fields.length }));
    });
  fc.assert(
    fc.property(cases, fc.constantFrom('', ']C1', ']d2', GS), ([parts, fields], mark) => {
      expect(read('datamatrix', mark + fields.join('').replace(/\u001d$/, ''))).toEqual(parts);
    }),
    { seed: 4, numRuns: 2000 },
  );
});
