import { HEADER_SEARCH_ROWS, MAX_IMPORT_ROWS, QUICK_LOOK_BYTES } from '@/config/import';
import { formatNumber } from '@/shared/utils/numbers';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';

import { headerScore } from './columns';
import { shownText, type Cell, type Table, type TableRow } from './types';

/** A sheet's cells by row and column. Rows and cells that hold nothing may be missing. */
export type Grid = readonly (readonly (Cell | undefined)[] | undefined)[];

/** Room beyond the row limit for totals and repeated headers, which are only told from data later. */
const SPARE_ROWS = 500;

export const noHeader = () =>
  new Refusal(
    'malformed',
    'No header row was found. The list needs a row of headings above its items, with at least one of name, sku or ean13.',
  );

export const tooManyRows = () =>
  new Refusal(
    'invalid-input',
    `This list has more than ${formatNumber(MAX_IMPORT_ROWS)} rows, the limit for one import. Split it.`,
  );

const headingsOf = (cells: TableRow['cells']) => Array.from(cells, (cell) => cleanLine(shownText(cell)));

/** The header is the row near the top that names the most fields, so that a title such as "Items" is not taken for it. */
export function tableIn(grid: Grid): Table & { score: number; headerLine: number } {
  // flatMap passes over missing rows, however far down the last one is.
  const filled = grid.flatMap((cells, index) => (cells?.some(shownText) ? [{ line: index + 1, cells }] : []));
  const scores = filled.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => headerScore(headingsOf(cells)));
  const score = Math.max(0, ...scores);
  const at = scores.indexOf(score);
  const header = filled[at];
  return { headings: headingsOf(header?.cells ?? []), rows: filled.slice(at + 1), score, headerLine: header?.line ?? 0 };
}

/** Reads a source of `size` bytes. `read` takes the number of rows to stop at, or 0 for all. */
export function withinRowLimit(size: number, read: (rowsToRead: number) => Table): Table {
  const most = MAX_IMPORT_ROWS + SPARE_ROWS;
  if (size > QUICK_LOOK_BYTES && read(most + 2 * HEADER_SEARCH_ROWS).rows.length > most) throw tooManyRows();
  return read(0);
}
