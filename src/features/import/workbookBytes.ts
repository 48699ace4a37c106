import { strFromU8, unzipSync } from 'fflate/browser';
import { utils, write, type CellObject } from 'xlsx';

import { ROWS_PER_STEP } from '@/config/import';
import { required } from '@/shared/utils/errors';
import type { OnProgress } from '@/stock/import/steps';

import { zipWriter } from './zipWriter';

export type ExportValue = string | number | null;

export interface ExportTable {
  /** The headings that import reads. */
  headings: string[];
  rows: ExportValue[][];
}

// SheetJS writes a workbook in one call, during which the screen stands still. So it writes a small one for each slice
// of the rows, and their rows and strings are joined here.

const SHEET = 'xl/worksheets/sheet1.xml';
const STRINGS = 'xl/sharedStrings.xml';
const DAY_MS = 86_400_000;
/** 1 January 1970 among a spreadsheet's day numbers. */
const UNIX_EPOCH_DAY = 25_569;
const COLUMN_WIDTHS = { name: 36, other: 16 };

/** Text is typed and formatted as text, so that it is never a formula and keeps its leading zeros when edited. */
function cellOf(value: ExportValue, heading: string | undefined): CellObject {
  if (value === null || value === '') return { t: 'z' };
  if (typeof value === 'number') return { t: 'n', v: value };
  if (heading === 'expiry' && value !== 'none')
    return { t: 'n', v: Date.parse(value) / DAY_MS + UNIX_EPOCH_DAY, z: 'yyyy-mm-dd' };
  // In a workbook, _x0041_ stands for a character, and SheetJS does not escape it.
  return { t: 's', v: value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: '@' };
}

/** SheetJS numbers formats as it meets them, so each slice starts with this row of all formats, which is then dropped. */
const FORMATS_ROW = [cellOf('text', undefined), cellOf('2000-01-01', 'expiry')];

/** A small workbook's parts, by name. Their text has one character for each byte. */
function writeParts(sheetName: string, headings: string[], rows: CellObject[][]) {
  const sheet = {
    '!data': [FORMATS_ROW, ...rows],
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: Math.max(headings.length, FORMATS_ROW.length) - 1 }),
    '!cols': headings.map((heading) => ({ wch: heading === 'name' ? COLUMN_WIDTHS.name : COLUMN_WIDTHS.other })),
  };
  // Where there is no Buffer, this type gives a Uint8Array. 'array' goes through a string, and takes half as long again.
  const parts = unzipSync(write(utils.book_new(sheet, sheetName), { type: 'buffer', bookSST: true }) as Uint8Array);
  return { names: Object.keys(parts), text: (name: string) => strFromU8(required(parts[name], name), true) };
}

export async function workbookBytes(
  sheetName: string,
  { headings, rows }: ExportTable,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const frame = writeParts(sheetName, headings, []);
  const zip = zipWriter();
  for (const name of frame.names) if (name !== SHEET && name !== STRINGS) zip.part(name)(frame.text(name), true);
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: headings.length - 1 });
  const [sheetStart = '', sheetEnd = ''] = frame
    .text(SHEET)
    .replace(/ref="A1:\w+"/g, `ref="${range}"`)
    .split(/<row .*<\/row>/);
  const [stringsStart = '', stringsEnd = ''] = frame
    .text(STRINGS)
    .replace(/ (count|uniqueCount)="\d+"/g, '')
    .split(/<si>.*<\/si>/);
  const [toSheet, toStrings] = [zip.part(SHEET), zip.part(STRINGS)];
  toSheet(sheetStart);
  toStrings(stringsStart);

  const numbers = new Map<string, number>();
  function add(cells: CellObject[][], rowsBefore: number): void {
    const slice = writeParts(sheetName, headings, cells);
    const strings = slice.text(STRINGS).match(/<si>[\s\S]*?<\/si>/g) ?? [];
    const added: string[] = [];
    function numberOf(string: string) {
      if (!numbers.has(string)) {
        numbers.set(string, numbers.size);
        added.push(string);
      }
      return numbers.get(string);
    }
    // All of the users' text is among the strings, so none of it can be taken for these attributes.
    const xml = required(/<\/row>(.*)<\/sheetData>/.exec(slice.text(SHEET))?.[1], 'rows')
      .replace(/( r="[A-Z]*)(\d+)/g, (_, column: string, row: string) => `${column}${rowsBefore + Number(row) - 1}`)
      .replace(/t="s"><v>(\d+)/g, (_, index: string) => `t="s"><v>${numberOf(required(strings[Number(index)], 'string'))}`);
    toSheet(xml);
    toStrings(added.join(''));
  }

  add([headings.map((heading) => cellOf(heading, undefined))], 0);
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    await onProgress?.(start / rows.length);
    const cells = rows
      .slice(start, start + ROWS_PER_STEP)
      .map((row) => row.map((value, index) => cellOf(value, headings[index])));
    add(cells, 1 + start);
  }
  toSheet(sheetEnd, true);
  toStrings(stringsEnd, true);
  return zip.end();
}
