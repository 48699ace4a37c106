import { QUICK_LOOK_MB } from '@/config/import';
import { loadSheetJs } from '@/features/spreadsheet/loadSheetJs';
import type { Grid } from '@/features/spreadsheet/types';
import { messageOf } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';

import { emptyList, headerIn, MOST_ROWS, tooManyRows } from './source';
import type { Source } from './types';

/** The first bytes of an xlsx or ods file, and of an older or password-protected Excel file. */
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes: Uint8Array, signature: readonly number[]) => signature.every((byte, index) => bytes[index] === byte);

export const isWorkbook = (bytes: Uint8Array): boolean => startsWith(bytes, ZIP) || startsWith(bytes, COMPOUND_FILE);

const hasTable = ({ rows }: Grid) => rows.filter(({ cells }) => cells.length > 1).length > 1;

/**
 * The `wanted` sheet, else the first with a header, else the longest. A lone "Name" or "Title" is more likely part of a cover
 * sheet than a header.
 */
function chooseList(grids: readonly Grid[], wanted?: string) {
  const lists = grids.filter(({ rows }) => rows.length > 0);
  const grid =
    lists.find(({ name }) => name === wanted) ??
    lists.find(({ rows }) => headerIn(rows).score > 1) ??
    [...lists].sort((a, b) => b.rows.length - a.rows.length)[0];
  if (!grid) throw emptyList();
  if (grid.rows.length > MOST_ROWS) throw tooManyRows();
  const tables = lists.filter((other) => other === grid || hasTable(other)).map(({ name }) => name);
  return {
    grid,
    worksheets: tables.length > 1 ? tables : undefined,
    others: lists.flatMap((other) => (other === grid ? [] : `“${other.name}”`)),
  };
}

async function listIn(given: Uint8Array, worksheet?: string): Promise<Source> {
  const { unpackWorkbook, workbookGrids } = await loadSheetJs();
  const bytes = startsWith(given, ZIP) ? unpackWorkbook(given) : given;
  const isLarge = bytes.length > QUICK_LOOK_MB * 2 ** 20;
  const {
    grid: first,
    others,
    worksheets,
  } = chooseList(workbookGrids(bytes, { lastLine: isLarge ? 2 * MOST_ROWS : 0 }), worksheet);
  const { grid } = isLarge ? chooseList(workbookGrids(bytes, { only: first.name })) : { grid: first };
  const notes = [
    ...(others.length > 0 ? [`Only the sheet “${grid.name}” was read, not ${others.join(', ')}.`] : []),
    ...(grid.hiddenLines.length > 0 ? [`${countOf(grid.hiddenLines.length, 'hidden row')} left out.`] : []),
  ];
  return { rows: grid.rows, merges: grid.merges, notes, worksheets };
}

export function readWorkbook(bytes: Uint8Array, worksheet?: string): Promise<Source> {
  return listIn(bytes, worksheet).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'malformed',
      `This workbook cannot be opened (${messageOf(error)}). Save it again as xlsx, without a password.`,
    );
  });
}
