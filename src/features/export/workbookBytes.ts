import { utils, write, type CellObject } from 'xlsx';

import type { ExportTable, ExportValue } from './data/export.repository';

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

export function workbookBytes(sheetName: string, { headings, rows }: ExportTable): Uint8Array {
  const sheet = {
    '!data': [
      headings.map((heading) => cellOf(heading, undefined)),
      ...rows.map((row) => row.map((value, index) => cellOf(value, headings[index]))),
    ],
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: headings.length - 1 }),
    '!cols': headings.map((heading) => ({ wch: heading === 'name' ? COLUMN_WIDTHS.name : COLUMN_WIDTHS.other })),
  };
  return new Uint8Array(
    write(utils.book_new(sheet, sheetName), { type: 'array', bookSST: true, compression: true }) as ArrayBuffer,
  );
}
