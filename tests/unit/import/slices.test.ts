import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { read, write } from 'xlsx';

import { readTable } from '@/features/import/reader/file';
import { slicedBook, wholeBook } from '@/features/import/reader/sheets';
import { openZip } from '@/features/import/reader/zip';
import { fakeFile } from '@/services/files/fake';

import { longList, rowsOf, withSheetXml, workbook } from '../../support/lists';
import { books, xlsxOf } from './anyWorkbook';

const slicing = vi.hoisted(() => ({ length: undefined }));
vi.mock('@/config/import', async (original) => {
  const config = await original();
  return {
    ...config,
    get SLICE_LENGTH() {
      return slicing.length ?? config.SLICE_LENGTH;
    },
  };
});
afterEach(() => (slicing.length = undefined));

/** All that the importer takes from a workbook. */
async function contentOf({ date1904, sheets }, count = () => {}) {
  const content = [];
  for (const { name, slices } of sheets) {
    const sheet = { name, date1904, cells: [], merges: [] };
    for await (const slice of slices()) {
      count();
      sheet.merges.push(...(slice['!merges'] ?? []));
      for (const [row, cells] of Object.entries(slice['!data']))
        cells.forEach(({ t, v, w, z }, column) => sheet.cells.push(t === 's' ? [row, column, v] : [row, column, t, v, w, z]));
    }
    content.push(sheet);
  }
  return content;
}

test('a workbook read in slices of any length equals one whole read', async () => {
  let slices = 0;
  const numRuns = Number(process.env.SLICE_RUNS ?? 100);
  await fc.assert(
    fc.asyncProperty(books, fc.integer({ min: 5, max: 900 }), async (book, length) => {
      slicing.length = length;
      const sliced = await contentOf(await slicedBook(openZip(xlsxOf(book, false))), () => slices++);
      expect(sliced).toEqual(await contentOf(wholeBook(xlsxOf(book, true))));
    }),
    { seed: 6, numRuns },
  );
  expect(slices).toBeGreaterThan(5 * numRuns);
});

test('a CSV read in slices of any length equals one whole read', async () => {
  const pieces = fc.constantFrom('a', '김', '🍅', ',', ',', '"', '""', ',"', '",', ' ', '\n', '\r\n', '\r', '\r\r\n');
  // The reader also takes the marks and spaces off a cell such as ` "a" `.
  const bare = (cells) => cells.map((cell) => cell.replace(/["\s]/g, ''));
  await fc.assert(
    fc.asyncProperty(fc.array(pieces, { maxLength: 40, size: 'max' }), fc.integer({ min: 1, max: 20 }), async (parts, length) => {
      const text = `name,sku\n${parts.join('')}`;
      const { Sheets } = read(`sep=,\n${text.replace(/\r*\n|\r/g, '\n')}`, { type: 'string', raw: true, dense: true });
      const whole = Sheets.Sheet1['!data'].map((cells) => cells.map((cell) => cell.v));
      const filled = (rows) => rows.filter(([line, cells]) => line > 1 && cells.join('').trim());
      slicing.length = length;
      const table = await readTable(fakeFile('list', `\uFEFF${text}`)).catch((error) => error);
      if (table instanceof Error) expect(whole[/^Row (\d+) opens/.exec(table.message)[1] - 1].join()).toMatch(/".*\n/);
      else
        expect(filled(table.rows.map(({ line, cells }) => [line, bare(cells)]))).toEqual(
          filled(whole.map((cells, row) => [row + 1, bare(cells)])),
        );
    }),
    { seed: 7, numRuns: 500 },
  );
});

const listRows = (rows) =>
  longList(rows)
    .split('\n')
    .map((line) => line.split(','));
const withSharedStrings = (bytes) => write(read(bytes), { type: 'buffer', bookSST: true, compression: true });

async function sharesOf(content) {
  const shares = [];
  const table = await readTable(fakeFile('list', content), async (share) => void shares.push(share)).catch((error) => error);
  return { shares, table };
}

test.each([
  ['CSV', () => longList(5000)],
  ['workbook', () => withSharedStrings(workbook({ A: listRows(2000) }))],
])('the progress through a %s rises in small steps to its end', async (_, content) => {
  const { shares } = await sharesOf(content());
  const steps = shares.map((share, index) => share - (shares[index - 1] ?? 0));
  expect(steps.every((step) => step >= 0 && step < 0.25)).toBe(true);
  expect(shares.at(-1)).toBe(1);
});

const repeated = (times) =>
  withSheetXml(workbook({ A: [['name', 'sku']], B: [['name'], ['Miso']] }), (xml) =>
    xml.replace('</row>', `</row>${'<row><c><v>1</v></c></row>'.repeat(times)}`),
  );

test('a workbook far past the row limit is refused from its top alone', async () => {
  const { shares, table } = await sharesOf(repeated(200_000));
  expect(table.message).toContain('10,000 rows');
  expect(shares.at(-1)).toBeLessThan(0.1);
});

test.each([
  ['ends inside its rows', (xml) => xml.slice(0, xml.lastIndexOf('<row')), /damaged/],
  ['names a string that is not there', (xml) => xml.replace('<v>0</v>', '<v>99</v>'), /damaged/],
  ['has a row without end', (xml) => xml.replace('</row>', ' '.repeat(5_200_000)), /too long/],
])('a sheet that %s is refused', async (_, rewrite, cause) => {
  slicing.length = 500_000;
  await expect(rowsOf(withSheetXml(withSharedStrings(workbook({ A: listRows(3) })), rewrite))).rejects.toThrow(cause);
});

test('a quotation mark that swallows a large file is named by its row', async () => {
  await expect(rowsOf(`${longList(2000)}\n"Miso,${'x\n'.repeat(2_100_000)}`)).rejects.toThrow('Row 2002 opens a quotation mark');
});

test.each(['xls', 'xlsb', 'ods'])('an %s workbook is read in one piece', async (bookType) => {
  const bytes = write(read(workbook({ A: listRows(3) })), { type: 'buffer', bookType });
  expect(await rowsOf(bytes)).toEqual(await rowsOf(longList(3)));
});
