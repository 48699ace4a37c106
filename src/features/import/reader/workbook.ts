import { SSF, type CellObject, type Range } from 'xlsx';

import { HEADER_SEARCH_ROWS, QUICK_LOOK_BYTES } from '@/config/import';
import { lastDayOfMonth } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';
import type { OnProgress } from '@/stock/import/steps';
import { Refusal } from '@/stock/refusal';

import { findColumns } from './columns';
import { isXlsx, slicedBook, wholeBook, type Book } from './sheets';
import { gridFrom, mapCells, MOST_ROWS, noHeader, tableIn } from './table';
import { Question, type Cell, type Table } from './types';
import { openZip } from './zip';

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

function sheetReader({ slices }: Book['sheets'][number], date1904: boolean) {
  let merges: Range[] = [];
  async function* grids() {
    for await (const slice of slices()) {
      merges = slice['!merges'] ?? merges;
      yield mapCells((slice['!data'] ?? []) as CellObject[][], (cell) => cellOf(cell, date1904));
    }
  }
  const { top, whole } = gridFrom(grids());

  async function table() {
    const grid = await whole();
    const found = tableIn(grid);
    // A cell merged down over several rows speaks for each of them. A quantity must not be booked for each.
    const columns = findColumns(found.headings, ['qty'], {});
    for (const { s: from, e: to } of merges) {
      const cell = grid[from.r]?.[from.c];
      if (cell === undefined || from.r < found.headerLine || columns instanceof Question || from.c === columns.qty) continue;
      for (const cells of grid.slice(from.r + 1, to.r + 1)) if (cells) cells[from.c] = cell;
    }
    return found;
  }
  return { top, table };
}

/** Of the other sheets, only the top is read. */
async function listIn({ sheets, date1904 }: Book): Promise<Table | undefined> {
  const lists = [];
  for (const sheet of sheets) {
    const { top, table } = sheetReader(sheet, date1904);
    const { score } = tableIn(await top());
    if (score > 0) lists.push({ name: sheet.name, score, table });
  }
  // A lone "Name" or "Title" is more likely part of a cover sheet than a header.
  const list = lists.find(({ score }) => score > 1) ?? lists[0];
  if (!list) return undefined;
  const others = lists.filter((other) => other !== list).map(({ name }) => `“${name}”`);
  const notes = others.length > 0 ? [`Only the sheet “${list.name}” was read, not ${others.join(', ')}.`] : [];
  return { ...(await list.table()), notes };
}

/** For xls, ods and the like, which cannot be cut into slices. */
async function listInOnePiece(bytes: Uint8Array) {
  if (bytes.length > QUICK_LOOK_BYTES) await listIn(wholeBook(bytes, MOST_ROWS + HEADER_SEARCH_ROWS));
  return listIn(wholeBook(bytes));
}

async function listInZip(bytes: Uint8Array, onProgress?: OnProgress) {
  const zip = openZip(bytes, onProgress);
  if (!isXlsx(zip)) return listInOnePiece(await zip.uncompressed());
  const list = await listIn(await slicedBook(zip));
  await zip.checkRest();
  return list;
}

/** The first visible sheet that has a header. */
export async function readWorkbook(bytes: Uint8Array, onProgress?: OnProgress): Promise<Table> {
  const list = await (startsWith(bytes, ZIP) ? listInZip(bytes, onProgress) : listInOnePiece(bytes)).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'malformed',
      `This workbook cannot be opened (${messageOf(error)}). Save it again as xlsx, without a password.`,
    );
  });
  if (!list) throw noHeader();
  return list;
}
