import { QUICK_LOOK_MB } from '@/config/import';
import { loadSheetJs } from '@/features/spreadsheet/loadSheetJs';
import type { Grid } from '@/features/spreadsheet/types';
import { messageOf } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';

import { findColumns } from './columns';
import { MOST_ROWS, noHeader, tableIn, tooManyRows } from './table';
import { Question, type Table } from './types';

/** The first bytes of an xlsx or ods file, and of an older or password-protected Excel file. */
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes: Uint8Array, signature: readonly number[]) => signature.every((byte, index) => bytes[index] === byte);

export const isWorkbook = (bytes: Uint8Array): boolean => startsWith(bytes, ZIP) || startsWith(bytes, COMPOUND_FILE);

/** A cell merged down over several rows speaks for each of them. A quantity must not be booked for each. */
function tableOf({ rows, merges }: Grid) {
  const table = tableIn(rows);
  const columns = findColumns(table.headings, ['qty'], {});
  const byLine = new Map(table.rows.map((row) => [row.line, row]));
  for (const { column, firstLine, lastLine } of merges) {
    const cell = byLine.get(firstLine)?.cells[column];
    if (cell === undefined || columns instanceof Question || column === columns.qty) continue;
    for (let line = firstLine + 1; line <= lastLine; line++) Object.assign(byLine.get(line)?.cells ?? [], { [column]: cell });
  }
  return table;
}

function chooseList(grids: readonly Grid[]) {
  const lists = grids.map((grid) => ({ grid, score: tableIn(grid.rows).score })).filter(({ score }) => score > 0);
  // A lone "Name" or "Title" is more likely part of a cover sheet than a header.
  const grid = (lists.find(({ score }) => score > 1) ?? lists[0])?.grid;
  if (!grid) throw noHeader();
  if (grid.rows.length > MOST_ROWS) throw tooManyRows();
  return { grid, others: lists.flatMap((other) => (other.grid === grid ? [] : `“${other.grid.name}”`)) };
}

async function listIn(given: Uint8Array): Promise<Table> {
  const { unpackWorkbook, workbookGrids } = await loadSheetJs();
  const bytes = startsWith(given, ZIP) ? unpackWorkbook(given) : given;
  const isLarge = bytes.length > QUICK_LOOK_MB * 2 ** 20;
  const { grid: first, others } = chooseList(workbookGrids(bytes, { lastLine: isLarge ? 2 * MOST_ROWS : 0 }));
  const { grid } = isLarge ? chooseList(workbookGrids(bytes, { only: first.name })) : { grid: first };
  const notes = [
    ...(others.length > 0 ? [`Only the sheet “${grid.name}” was read, not ${others.join(', ')}.`] : []),
    ...(grid.hiddenLines.length > 0 ? [`${countOf(grid.hiddenLines.length, 'hidden row')} left out.`] : []),
  ];
  return { ...tableOf(grid), notes };
}

/** The first visible sheet that has a header. */
export function readWorkbook(bytes: Uint8Array): Promise<Table> {
  return listIn(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'malformed',
      `This workbook cannot be opened (${messageOf(error)}). Save it again as xlsx, without a password.`,
    );
  });
}
