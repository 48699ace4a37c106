import { describe, expect, test, vi } from 'vitest';

import { readSource } from '@/features/import/reader/file';
import { fakeFile } from '@/services/files/fake';

import { listOf, longList, rowsOf, withSheetXml, workbook } from '../../support/lists';

const PESTO = { name: 'Pesto, basil', lotNo: 'L1', expiry: '2027-05-31', qty: 6 };
const HEADER = 'name;lot;expiry;qty';
const ROW = 'Pesto, basil;L1;2027-05-31;6';

test.each(
  Object.entries({
    commas: 'name,lot,expiry,qty\n"Pesto, basil",L1,2027-05-31,6',
    tabs: `${HEADER}\n${ROW}`.replaceAll(';', '\t'),
    'a BOM and CRLF': `\uFEFF${HEADER}\r\n${ROW}\r\n`,
    'CR alone': `${HEADER}\r${ROW}\r`,
    'a sep line': `sep=|\r\n${HEADER}\r\n${ROW}`.replaceAll(';', '|'),
    'spaces around cells': `name; lot; expiry; qty\n "Pesto, basil" ; L1 ; 2027-05-31 ; 6`,
    'trailing separators': `${HEADER};\n${ROW};`,
    'a column without a heading': `${HEADER};\n${ROW};checked`,
    'titles that look like a header': `Items\nName;Deli Ltd\n\n${HEADER}\n${ROW}`,
    'a title that starts like another format': `ID <4471>\n${HEADER}\n${ROW}`,
    'empty rows and rules': `${HEADER}\n;;;\n \n-----\n;-;-;-\n${ROW}\n\n`,
    'a totals row': `${HEADER}\n${ROW}\nGrand total (1 item):;;;6`,
    'a line number beside the description': `Item;Description;lot;expiry;qty\n1;${ROW}`,
    'a totals label under the dates': `${HEADER}\n${ROW}\n;;Total;6`,
    'a remark on a row of its own': `${HEADER};notes\n${ROW}\n;;;;checked`,
    'the header again': `${HEADER}\n${ROW}\n${HEADER}`,
    'the usual words': `PRODUCT_NAME;Batch #;Best-Before (YYYY-MM-DD);Stock Quantity\n${ROW}`,
    'a description beside the name': `Item;Lot no.;Use by;Qty;Description\n${ROW};Green`,
  }),
)('a list with %s reads as a clean one', async (_, text) => {
  expect(await rowsOf(text)).toEqual([PESTO]);
});

test('an item list takes the usual words', async () => {
  expect(await rowsOf('Item,Item code,UPC,Pack size,Reorder level\nMiso,M1,036000291452,6,2')).toEqual([
    { name: 'Miso', sku: 'M1', ean13: '0036000291452', unitsPerBox: 6, safetyStock: 2 },
  ]);
});

test('rows keep the numbers that the spreadsheet shows, and the notes say what was not read', async () => {
  const list = await listOf(`Delivery\n\n${HEADER};Price;\n${ROW};2;x\n\n"Miso\nwhite";L2;none;1\nTotal;;;7`);
  expect(list.rows.map((row) => row.line)).toEqual([4, 6]);
  expect(list.notes).toEqual(['2 columns ignored: “Price”, column 6.', 'Skipped as totals, headings or remarks: row 7.']);
});

test('a list of one column keeps the commas in its names', async () => {
  expect(await rowsOf('name\nPesto, basil')).toEqual([{ name: 'Pesto, basil' }]);
  expect(await rowsOf('name,,\nPesto,,')).toEqual([{ name: 'Pesto' }]);
});

test('a product called Total is a product, but a total that adds up the barcodes is not', async () => {
  expect(await rowsOf(`${HEADER}\nTotal;L1;none;6`)).toMatchObject([{ name: 'Total' }]);
  expect(await rowsOf('name,ean\nTotal,96385074\nTotal 0%,')).toMatchObject([{ name: 'Total' }, { name: 'Total 0%' }]);
  expect(await rowsOf('name,ean\nMiso,96385074\nOil,9521234543213\nTotal,9521330928287')).toHaveLength(2);
});

test('a stray separator is an error, not a smaller quantity', async () => {
  expect(await rowsOf('name,expiry,qty\nMiso,none,1,200')).toEqual([expect.stringMatching(/more cells than the header/)]);
});

test.each([
  ['Windows-1252', Buffer.from('name\nCrème', 'latin1'), /CSV UTF-8/],
  ['UTF-16', Buffer.from('\uFEFFname\nMiso', 'utf16le'), /CSV UTF-8/],
  ['nothing', '', /empty/],
  ['only a header', HEADER, /no rows/],
  ['an open quote', `${HEADER}\n"Miso;L1;none;1\n${ROW}`, /Row 2 opens a quotation mark/],
  ['other JSON', '{"name":"Miso"}', /not a whole file of the PC tool/],
  ['one part of three', '{"v":1,"kind":"items","part":2,"parts":3,"rows":[]}', /part 2 of 3/],
  ['half a workbook', workbook({ A: [['name'], ['Miso']] }).slice(0, 2000), /cut off/],
])('a file of %s is refused with the cause', async (_, content, cause) => {
  await expect(listOf(content)).rejects.toThrow(cause);
});

describe('limits', () => {
  test('10,000 rows and a totals row are read, and 10,001 refused', async () => {
    expect(await rowsOf(`${longList(10_000)}\nTotal,,,,20000`)).toHaveLength(10_000);
    await expect(listOf(longList(10_001))).rejects.toThrow('10,000 rows');
  });

  const wide = (columns) => `name${',x'.repeat(columns - 1)}\nMiso`;
  const newKeys = Array.from({ length: 9000 }, (_, row) => ({ name: 'Miso', [`k${row}`]: 1 }));
  const farCell = (xml) => xml.replace('r="B2"', 'r="XFD2"');

  test.each([
    ['text', wide(201)],
    ['text with an endless row far down', `${longList(300)}\n${'a,'.repeat(9_000_000)}`],
    ['a workbook', workbook({ A: [wide(201).split(',')] })],
    ['a workbook with a value in its last column', withSheetXml(workbook({ A: [['name'], ['Miso', 1]] }), farCell)],
    ['a PC-tool file with a new key in each row', JSON.stringify({ v: 1, kind: 'items', part: 1, parts: 1, rows: newKeys })],
  ])('%s is refused for more than 200 columns', async (_, content) => {
    await expect(listOf(content)).rejects.toThrow('more than 200 columns');
  });

  test('200 columns are read', async () => {
    expect(await rowsOf(wide(200))).toEqual([{ name: 'Miso' }]);
  });

  test('a name that is mostly spaces is too long', async () => {
    expect(await rowsOf(`name,sku\nTotal${' '.repeat(400_000)}x,1`)).toEqual([expect.stringMatching(/at most 100/)]);
  });

  test('a far longer list is refused from its top alone', async () => {
    await expect(readSource(fakeFile('list', longList(50_000)))).rejects.toThrow('10,000 rows');
  });

  test('a large file of empty rows is read to its end', async () => {
    expect(await rowsOf(`${HEADER}\n${';;;;;;;;;\n'.repeat(110_000)}${ROW}`)).toEqual([PESTO]);
  });

  test('over 20 MB is refused unread', async () => {
    const bytes = vi.fn();
    await expect(readSource({ size: 20 * 2 ** 20 + 1, bytes })).rejects.toThrow('20 MB');
    expect(bytes).not.toHaveBeenCalled();
  });
});
