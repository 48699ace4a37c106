import { utils, write, type CellObject, type WorkSheet } from 'xlsx';

import type { CellValue, Worksheet } from '../types';

const DAY = /^\d{4}-\d\d-\d\d$/;
const DAY_MS = 86_400_000;
/** 1 January 1970 among a spreadsheet's day numbers. */
const UNIX_EPOCH_DAY = 25_569;
/** A column is as wide as the longest value in its first rows, within these numbers of characters. */
const COLUMN_WIDTH = { least: 12, most: 44, rows: 200 };
const MAX_NAME_LENGTH = 31;

/** Text is typed and formatted as text, so that it is never a formula and keeps its leading zeros when edited. */
function cellOf(value: CellValue, holdsDays?: boolean): CellObject {
  if (value === null || value === '') return { t: 'z' };
  if (typeof value === 'number') return { t: 'n', v: value };
  if (holdsDays && DAY.test(value)) return { t: 'n', v: Date.parse(value) / DAY_MS + UNIX_EPOCH_DAY, z: 'yyyy-mm-dd' };
  // In a workbook, _x0041_ stands for a character, and SheetJS does not escape it.
  return { t: 's', v: value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: '@' };
}

function widthOf({ headings, rows }: Worksheet, column: number): number {
  const lengths = [headings, ...rows.slice(0, COLUMN_WIDTH.rows)].map((row) => String(row[column] ?? '').length + 2);
  return Math.min(COLUMN_WIDTH.most, Math.max(COLUMN_WIDTH.least, ...lengths));
}

function sheetOf(worksheet: Worksheet): WorkSheet {
  const { headings, rows, dayColumns = [] } = worksheet;
  const holdsDays = headings.map((heading) => dayColumns.includes(heading));
  return {
    '!data': [headings, ...rows].map((row) => row.map((value, column) => cellOf(value, holdsDays[column]))),
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: headings.length - 1 }),
    '!cols': headings.map((_, column) => ({ wch: widthOf(worksheet, column) })),
  };
}

export function workbookBytes(worksheets: readonly Worksheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const worksheet of worksheets) {
    const name = worksheet.name.replace(/[:\\/?*[\]']/g, ' ').slice(0, MAX_NAME_LENGTH);
    utils.book_append_sheet(workbook, sheetOf(worksheet), name);
  }
  // Where there is no Buffer, this type gives a Uint8Array. 'array' goes through a string, and takes half as long again.
  return write(workbook, { type: 'buffer', bookSST: true, compression: true }) as Uint8Array;
}
