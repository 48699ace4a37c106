import { describe, expect, test } from 'vitest';

import { listOf, rowsOf } from '../../support/lists';

/** One column of a list whose other cells are sound. */
function listWith(field, ...cells) {
  const rows = cells.map((cell) => ({ name: 'Miso', expiry: 'none', qty: '1', [field]: cell }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)].map((row) => row.join('\t')).join('\n');
}
const columnOf = async (field, cells, answers = {}) =>
  (await rowsOf(listWith(field, ...cells), answers)).map((row) => (typeof row === 'string' ? row : row[field]));

test.each([
  ['sku', '007', '007'],
  ['sku', '="007"', '007'],
  ['sku', "'007", '007'],
  ['name', "'Nduja", "'Nduja"],
  ['name', '=1+1', '=1+1'],
  ['name', '12" pizza', '12" pizza'],
  ['name', 'Olive\u00A0oil\u200B', 'Olive oil'],
  ['lotNo', '1E5', '1E5'],
  ['lotNo', '03-04', '03-04'],
  ['lotNo', 'N/A', 'N/A'],
  ['ean13', '36000291452', '0036000291452'],
  ['ean13', '３６０００２９１４５２', '0036000291452'],
  ['ean13', '36,000,291,452', '0036000291452'],
  ['ean13', '9 521234 543213', '9521234543213'],
  ['ean13', '9521234543213.0', '9521234543213'],
  ['ean13', '9.521234543213E+12', '9521234543213'],
  ['ean13', '96385074', '0000096385074'],
  ['ean13', '04252614', '0042100005264'],
  ['ean13', 'n/a', undefined],
  ['gtin14', '19521234543210', '19521234543210'],
  ['qty', '1 200', 1200],
  ['qty', '1\u202F200', 1200],
  ['qty', '1’200', 1200],
  ['qty', '12.0', 12],
  ['qty', '0,500', 0.5],
  ['qty', '−3', -3],
  ['qty', '(3)', -3],
  ['qty', '3-', -3],
  ['reference', '4,471', '4471'],
  ['reference', '0471.0', '0471'],
  ['fractional', 'Y', true],
  ['category', 'Pantry > Oils', 'Pantry > Oils'],
  ['day', '2027-03-09 23:30:00 -0500', '2027-03-09'],
  ['qty', '12,00', 12],
  ['qty', '3.6E+01', 36],
  ['qty', '1,200.00', 1200],
  ['qty', '1.200.000', 1_200_000],
  ['qty', '1,20,000', 120_000],
  ['unitCost', '$4.10', 4.1],
  ['unitCost', '1.234,5 €', 1234.5],
  ['unitCost', 'CHF 0.125', 0.125],
  ['safetyStock', '0', 0],
  ['expiry', 'No expiry', null],
  ['expiry', 'NONE', null],
  ['expiry', '2/2028', '2028-02-29'],
  ['expiry', '05/05/2027', '2027-05-05'],
])('%s “%s” is %s', async (field, cell, value) => {
  expect(await columnOf(field, [cell])).toEqual([value]);
});

test.each([
  '20270531',
  '2027-05-31',
  '2027.5.31',
  '2027. 5. 31.',
  '2027/05/31',
  '2027年5月31日',
  '31 May 2027',
  '31-May-27',
  '31MAY2027',
  'May 31st, 2027',
  'Monday, 31 May 2027',
  '31.05.2027',
  '31/05/27',
  '5/31/27',
  '5/31/2027 12:00:00 AM',
  '2027-05-31T00:00:00.000Z',
  '05/2027',
  '2027-05',
  'May 2027',
  'May-27',
  '05/27',
])('“%s” is 31 May 2027', async (cell) => {
  expect(await columnOf('expiry', [cell])).toEqual(['2027-05-31']);
});

test.each([
  ['ean13', '8.80123E+12', /digits are lost/],
  ['ean13', '8,80123E+12', /digits are lost/],
  ['sku', '8.80123E+12', /digits are lost/],
  ['lotNo', '1.00E+05', /digits are lost/],
  ['ean13', '9521234543214', /check digit/],
  ['ean13', '17', /8, 12, 13 or 14 digits/],
  ['ean13', '19521234543210', /case barcode/],
  ['sku', '#N/A', /shows #N\/A/],
  ['name', 'x'.repeat(101), /at most 100/],
  ['qty', '', /quantity is missing/],
  ['qty', '3 boxes', /not a number/],
  ['qty', '$3', /not a number/],
  ['qty', '1 2', /not a number/],
  ['qty', '1.23E+03', /digits are lost/],
  ['expiry', '2027-02-29', /not a real date/],
  ['expiry', '13/2027', /not a real date/],
  ['expiry', '31 Mai 2027', /not a real date/],
  ['expiry', '1999-12-31', /2000 to 2099/],
  ['expiry', 'May 27', /not a whole date/],
  ['expiry', '-', /not a whole date/],
  ['expiry', '2027-05-30T22:00:00Z', /not a whole date/],
  ['expiry', '46538', /Format the column as dates/],
])('%s “%s” is an error', async (field, cell, reason) => {
  expect(await columnOf(field, [cell])).toEqual([expect.stringMatching(reason)]);
});

describe('the decimal mark', () => {
  const priced = (qty, ...prices) => ['name;expiry;qty;price', ...prices.map((price) => `Miso;none;${qty};${price}`)].join('\n');

  test.each([
    ['1,200', '$4.10', 1200],
    ['1.000', '2,35', 1000],
    ['1.000', '$4.10', 1],
    ['1,000', '2,35 €', 1],
  ])('%s beside %s is %s', async (qty, price, value) => {
    expect(await rowsOf(priced(qty, price))).toMatchObject([{ qty: value }]);
  });

  test.each([[['4']], [['4.10', '2,35']], [['05.2027']], [['3.4.2027']], [['2.500']]])(
    'is asked for beside %j',
    async (prices) => {
      expect(await listOf(priced('1.000', ...prices))).toMatchObject({
        id: 'decimalMark',
        message: expect.stringContaining('Row 2'),
      });
    },
  );

  test('is not shown by a code or a name', async () => {
    expect(await listOf('name;lot;expiry;qty\n1.5;2.35;none;1.000')).toMatchObject({ id: 'decimalMark' });
  });

  test('one answer holds for every row', async () => {
    const { options } = await listOf(listWith('qty', '1,000', '2,000'));
    expect(options.map((option) => option.label)).toEqual(['Thousands: 1000', 'Decimals: 1']);
    expect(await columnOf('qty', ['1,000', '2,000'], { decimalMark: options[0].value })).toEqual([1000, 2000]);
    expect(await columnOf('qty', ['1,000', '2,000'], { decimalMark: options[1].value })).toEqual([1, 2]);
  });
});

describe('the order of day and month', () => {
  test('follows the column as a whole', async () => {
    expect(await columnOf('expiry', ['03/04/2027', '13/04/2027'])).toEqual(['2027-04-03', '2027-04-13']);
    expect(await columnOf('expiry', ['03/04/2027', '04/13/2027'])).toEqual(['2027-03-04', '2027-04-13']);
  });

  test('is asked for where no row settles it, not even a date that cannot be', async () => {
    const cells = ['03/04/2027', '2027-05-31', '31/02/2027'];
    const { options } = await listOf(listWith('expiry', ...cells));
    expect(options.map((option) => option.label)).toEqual(['Day first: 3 Apr 2027', 'Month first: 4 Mar 2027']);
    expect(await columnOf('expiry', cells, { dateOrder: 'monthFirst' })).toEqual([
      '2027-03-04',
      '2027-05-31',
      expect.stringMatching(/real date/),
    ]);
  });

  test('is asked for where rows disagree, and those that do not fit the answer are errors', async () => {
    const cells = ['13/04/2027', '04/13/2027', '03/04/2027'];
    expect(await listOf(listWith('expiry', ...cells))).toMatchObject({
      id: 'dateOrder',
      message: expect.stringContaining('Row 4'),
    });
    expect(await columnOf('expiry', cells, { dateOrder: 'dayFirst' })).toEqual([
      '2027-04-13',
      expect.stringMatching(/real date/),
      '2027-04-03',
    ]);
  });

  test('is asked for where a short year may come first', async () => {
    const cells = ['27.05.31', '28.03.15'];
    const { options } = await listOf(listWith('expiry', ...cells));
    expect(options.map((option) => option.label)).toEqual(['Day first: 27 May 2031', 'Year first: 31 May 2027']);
    expect(await columnOf('expiry', cells, { dateOrder: 'yearFirst' })).toEqual(['2027-05-31', '2028-03-15']);
  });
});
