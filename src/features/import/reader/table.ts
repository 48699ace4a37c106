import { HEADER_SEARCH_ROWS, MAX_IMPORT_ROWS } from '@/config/import';
import { formatNumber } from '@/shared/utils/numbers';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';

import { headerScore } from './columns';
import { shownText, type Cell, type Table, type TableRow } from './types';

/** A sheet's cells by row and column. Rows and cells that hold nothing may be missing. */
export type Grid = ((Cell | undefined)[] | undefined)[];

/** Passes over missing rows without counting through them, as `map` would for a slice from far down a sheet. */
export function mapCells<From>(rows: readonly From[][], map: (cell: From) => Cell | undefined, firstRow = 0): Grid {
  const grid: Grid = [];
  for (const [index, cells] of Object.entries(rows)) grid[firstRow + Number(index)] = cells.map(map);
  return grid;
}

/** Room beyond the row limit for totals and repeated headers, which are only told from data later. */
const SPARE_ROWS = 500;
/** A sheet with more filled rows than this is past the limit, whatever they hold. */
export const MOST_ROWS = HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + SPARE_ROWS;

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

/** Puts a sheet together from its slices, and takes no more of them than are needed. */
export function gridFrom(slices: AsyncIterator<Grid>) {
  const grid: Grid = [];
  let filled = 0;

  async function beyond(rows: number): Promise<boolean> {
    while (filled <= rows) {
      const slice = await slices.next();
      if (slice.done) return false;
      for (const [index, cells] of Object.entries(slice.value)) {
        if (!cells?.some(shownText)) continue;
        const begun = grid[Number(index)];
        grid[Number(index)] = begun ? Object.assign(begun, cells) : cells;
        if (!begun) filled++;
      }
    }
    return true;
  }

  return {
    /** At least the rows that can hold the header. */
    top: () => beyond(HEADER_SEARCH_ROWS).then(() => grid),
    async whole() {
      if (await beyond(MOST_ROWS)) throw tooManyRows();
      return grid;
    },
  };
}
