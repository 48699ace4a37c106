import { unzipSync, zipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { read, utils, write } from 'xlsx';

import { readSource } from '@/features/import/reader/file';
import { fakeFile } from '@/services/files/fake';

import { listOf, rowsOf, withSheetXml, workbook } from '../../support/lists';

const number = (v, z) => ({ t: 'n', v, z });
const MAY_31 = 46538;
const dated = (...cells) => [['name', 'expiry', 'qty'], ...cells.map((cell) => ['Miso', cell, 1])];
const expiriesOf = async (bytes, answers = {}) => (await rowsOf(bytes, answers)).map((row) => row.expiry);

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Seoul'])('date cells keep their day in %s', async (zone) => {
  vi.stubEnv('TZ', zone);
  const in1900 = workbook({ A: dated(number(MAY_31, 'm/d/yy'), number(MAY_31 + 0.99, 'yyyy-mm-dd hh:mm'), MAY_31, 20270531) });
  const in1904 = workbook(
    { A: dated(number(MAY_31 - 1462, 'd mmm yyyy')) },
    (book) => (book.Workbook = { WBProps: { date1904: true } }),
  );
  const iso = withSheetXml(in1900, (xml) => xml.replace(`><v>${MAY_31}</v>`, ' t="d"><v>2027-05-31T00:00:00</v>'));
  expect((await Promise.all([in1900, in1904, iso].map((bytes) => expiriesOf(bytes)))).flat()).toEqual(
    Array(9).fill('2027-05-31'),
  );
});

test('a date shown as month and year is the end of that month', async () => {
  expect(await expiriesOf(workbook({ A: dated(number(MAY_31 - 30, 'mmm-yy'), number(MAY_31 - 30, 'dd/mm/yyyy')) }))).toEqual([
    '2027-05-31',
    '2027-05-01',
  ]);
});

test('dates that a spreadsheet of another region may have swapped are asked about', async () => {
  const march4 = number(46450, 'm/d/yy');
  const bytes = workbook({ A: dated(march4, '31/12/2027') });
  expect((await listOf(bytes)).options.map((option) => option.label)).toEqual(['4 Mar 2027', '3 Apr 2027']);
  expect(await expiriesOf(bytes, { dateCells: 'swapped' })).toEqual(['2027-04-03', '2027-12-31']);
  expect(await expiriesOf(bytes, { dateCells: 'asStored' })).toEqual(['2027-03-04', '2027-12-31']);
  expect(await expiriesOf(workbook({ A: dated(march4, number(MAY_31, 'm/d/yy'), '31/12/2027') }))).toHaveLength(3);
});

test.each([
  ['sku', number(7, '000'), '007'],
  ['sku', 8801234567893, '8801234567893'],
  ['lotNo', number(1234, '#,##0'), '1234'],
  ['ean13', number(9521234543213, '0.00E+00'), '9521234543213'],
  ['ean13', 36000291452, '0036000291452'],
  ['qty', 0.1 * 3 * 10, 3],
  ['qty', number(1200, '#,##0'), 1200],
  ['unitCost', number(4.1, '"$"0.00'), 4.1],
  ['lotNo', number(100000, '0.00E+00'), /digits are lost/],
  ['lotNo', 1.23456789012345e17, /digits are lost/],
  ['lotNo', number(46450, 'd-mmm'), /made this the date 4-Mar/],
  ['qty', number(1.5, '0'), 1.5],
  ['sku', '1E+05', '1E+05'],
  ['lotNo', '1.00E+05', '1.00E+05'],
  ['qty', number(46450, 'd-mmm'), /is a date/],
  ['sku', { t: 'e', v: 0x17 }, /shows #REF!/],
])('%s stored as %j gives %s', async (field, cell, expected) => {
  const row = { name: 'Miso', expiry: 'none', qty: 1, [field]: cell };
  expect(await rowsOf(workbook({ A: [Object.keys(row), Object.values(row)] }))).toEqual([
    expected instanceof RegExp ? expect.stringMatching(expected) : expect.objectContaining({ [field]: expected }),
  ]);
});

test('the first visible sheet with a header is read, and the others are named', async () => {
  const items = (name) => [
    ['name', 'sku'],
    [name, '1'],
  ];
  const bytes = workbook(
    { Cover: [['Title', 'Spring order']], Old: items('Old'), March: items('Miso'), April: items('Oil') },
    (book) => utils.book_set_sheet_visibility(book, 'Old', 1),
  );
  expect(await listOf(bytes)).toMatchObject({
    rows: [{ label: 'Miso' }],
    notes: [expect.stringMatching(/sheet “March” was read.*“April”/)],
  });
});

test('a merged cell speaks for each of its rows, but a merged quantity is booked once', async () => {
  const rows = [
    ['name', 'lot', 'expiry', 'qty'],
    ['Miso', 'L1', '2027-05-31', 4],
    [null, null, '2027-06-30', 5],
    [null, null, '2027-07-31'],
  ];
  const bytes = workbook({ A: rows }, (book) => (book.Sheets.A['!merges'] = ['A2:A4', 'B2:B4', 'D3:D4'].map(utils.decode_range)));
  expect(await rowsOf(bytes)).toMatchObject([{ qty: 4 }, { name: 'Miso', lotNo: 'L1', qty: 5 }, 'The quantity is missing.']);
});

test('hidden rows are left out, and the list says so', async () => {
  const bytes = workbook(
    { A: dated('2027-01-01', '2027-02-02', '2027-03-03') },
    (book) => (book.Sheets.A['!rows'] = [{}, {}, { hidden: true }]),
  );
  expect(await listOf(bytes)).toMatchObject({ rows: [{ line: 2 }, { line: 4 }], notes: ['1 hidden row left out.'] });
});

test.each(['xls', 'xlsb', 'ods'])('an %s workbook reads as an xlsx does', async (bookType) => {
  const bytes = workbook({ A: dated('none', '2027-05-31') });
  expect(await expiriesOf(write(read(bytes), { type: 'buffer', bookType }))).toEqual([null, '2027-05-31']);
});

test('an empty shared string does not shift those after it', async () => {
  const parts = unzipSync(
    write(
      read(
        workbook({
          A: [
            ['name', 'sku'],
            ['Miso', 'gone'],
            ['Oil', 'O1'],
          ],
        }),
      ),
      { type: 'buffer', bookSST: true },
    ),
  );
  parts['xl/sharedStrings.xml'] = Buffer.from(
    Buffer.from(parts['xl/sharedStrings.xml']).toString().replace('<si><t>gone</t></si>', '<si/>'),
  );
  expect(await rowsOf(zipSync(parts))).toEqual([{ name: 'Miso' }, { name: 'Oil', sku: 'O1' }]);
});

test('a large workbook is read to its last row, or refused from its top alone', async () => {
  const padded = (rows) => (xml) =>
    xml.replace(/(r="[A-C]?)3"/g, '$1900000"').replace('</row>', `</row>${rows}${' '.repeat(11 * 2 ** 20)}`);
  const bytes = workbook({ A: dated('none', 'none') });
  expect((await listOf(withSheetXml(bytes, padded('')))).rows).toMatchObject([{ line: 2 }, { line: 900_000 }]);
  await expect(listOf(withSheetXml(bytes, padded('<row><c><v>1</v></c></row>'.repeat(30_000))))).rejects.toThrow('10,000 rows');
});

test.each(['A1:XFD1048576', 'A1:A1'])('a declared range of %s is not trusted', async (range) => {
  const bytes = withSheetXml(workbook({ A: dated('none', 'none') }), (xml) =>
    xml.replace(/<dimension ref="[^"]*"/, `<dimension ref="${range}"`).replace(/(r="[A-C]?)3"/g, '$1900000"'),
  );
  expect((await listOf(bytes)).rows).toMatchObject([
    { line: 2, values: { qty: 1 } },
    { line: 900_000, values: { qty: 1 } },
  ]);
});

test('a workbook with several tables names their sheets, and any of them can be read', async () => {
  const day = (qty) => [
    ['Item', 'Sold'],
    ['Miso', qty],
  ];
  const file = fakeFile('list', workbook({ Cover: [['Sales']], Monday: day('1'), Tuesday: day('2') }));
  expect((await readSource(file)).worksheets).toEqual(['Monday', 'Tuesday']);
  expect((await readSource(file, 'Tuesday')).rows.map((row) => row.cells)).toEqual(day('2'));
  expect((await readSource(fakeFile('list', workbook({ Cover: [['Sales']], Monday: day('1') })))).worksheets).toBeUndefined();
});

test('an ods file is read, unless it has hidden rows, which would be booked', async () => {
  const ods = new Uint8Array(write(read(workbook({ A: dated('none', 'none') })), { type: 'array', bookType: 'ods' }));
  expect(await rowsOf(ods)).toHaveLength(2);
  const parts = unzipSync(ods);
  const content = Buffer.from(parts['content.xml']).toString();
  parts['content.xml'] = Buffer.from(content.replace(/(.*<table:table-row)/s, '$1 table:visibility="collapse"'));
  await expect(listOf(zipSync(parts))).rejects.toThrow(/hidden rows/);
});
