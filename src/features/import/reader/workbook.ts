import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';

import { lastDayOfMonth } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';
import { Refusal } from '@/stock/refusal';

import { findColumns } from './columns';
import { noHeader, tableIn, withinRowLimit } from './table';
import { Question, type Cell, type Table } from './types';
import { checkedZip } from './zip';

/** The first bytes of an xlsx or ods file, and of an older or password-protected Excel file. */
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
/** Day numbers from before 2000 to after 2099, in either epoch. A date that has lost its format is still one of these. */
const DAY_NUMBERS = { least: 35_000, most: 73_100 };

const startsWith = (bytes: Uint8Array, signature: readonly number[]) => signature.every((byte, index) => bytes[index] === byte);

export const isWorkbook = (bytes: Uint8Array): boolean => startsWith(bytes, ZIP) || startsWith(bytes, COMPOUND_FILE);

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** Reads the day from the cell's number alone, so that no time zone has a say. A format without the day means the month's end. */
function dayOf(value: number, dateFormat: string, date1904: boolean) {
  const date = SSF.parse_date_code(value, { date1904 }) as { y: number; m: number; d: number } | null;
  if (!date) return undefined;
  const letters = dateFormat.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  const monthOnly = date.d === 1 && /y/i.test(letters) && !/d/i.test(letters);
  return (monthOnly && lastDayOfMonth(date.y, date.m)) || `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}`;
}

function cellOf({ t: type, v: value, w: shown, z: format = '' }: CellObject, date1904: boolean): Cell {
  if (type !== 'n' || typeof value !== 'number') return type === 's' ? String(value ?? '') : (shown ?? '');
  const isDate = format !== 'General' && Boolean(SSF.is_date(String(format)));
  const canBeDate = isDate || (value >= DAY_NUMBERS.least && value <= DAY_NUMBERS.most);
  return {
    value,
    shown: format === 'General' ? String(value) : (shown ?? String(value)),
    isDate,
    day: canBeDate ? dayOf(value, isDate ? String(format) : '', date1904) : undefined,
  };
}

function tableOf(sheet: WorkSheet, date1904: boolean) {
  const grid = ((sheet['!data'] ?? []) as CellObject[][]).map((cells) => cells.map((cell) => cellOf(cell, date1904)));
  const table = tableIn(grid);
  // A cell merged down over several rows speaks for each of them. A quantity must not be booked for each.
  const columns = findColumns(table.headings, ['qty'], {});
  for (const { s: from, e: to } of sheet['!merges'] ?? []) {
    const cell = grid[from.r]?.[from.c];
    if (cell === undefined || from.r < table.headerLine || columns instanceof Question || from.c === columns.qty) continue;
    for (const cells of grid.slice(from.r + 1, to.r + 1)) if (cells) cells[from.c] = cell;
  }
  return table;
}

function open(bytes: Uint8Array, sheetRows: number): WorkBook {
  try {
    // With `nodim` and `dense`, only the cells that exist are visited, whatever range the sheet declares.
    const options = { dense: true, nodim: true, cellNF: true, cellHTML: false, cellFormula: false, sheetRows };
    return read(startsWith(bytes, ZIP) ? checkedZip(bytes) : bytes, options);
  } catch (error) {
    throw new Refusal(
      'malformed',
      `This workbook cannot be opened (${messageOf(error)}). Save it again as xlsx, without a password.`,
    );
  }
}

function listIn({ SheetNames, Sheets, Workbook }: WorkBook): Table {
  const lists = SheetNames.flatMap((name, index) => {
    const sheet = Sheets[name];
    if (!sheet) throw new Refusal('malformed', `The sheet “${name}” is damaged. Save the workbook again as xlsx.`);
    const table = tableOf(sheet, Boolean(Workbook?.WBProps?.date1904));
    return table.score > 0 && !Workbook?.Sheets?.[index]?.Hidden ? [{ ...table, name }] : [];
  });
  // A lone "Name" or "Title" is more likely part of a cover sheet than a header.
  const list = lists.find(({ score }) => score > 1) ?? lists[0];
  if (!list) throw noHeader();
  const others = lists.filter((other) => other !== list).map(({ name }) => `“${name}”`);
  return { ...list, notes: others.length > 0 ? [`Only the sheet “${list.name}” was read, not ${others.join(', ')}.`] : [] };
}

/** The first visible sheet that has a header. */
export function readWorkbook(bytes: Uint8Array): Table {
  return withinRowLimit(bytes.length, (rowsToRead) => listIn(open(bytes, rowsToRead)));
}
