import { HEADER_SEARCH_ROWS, MAX_IMPORT_ROWS } from '@/config/import';
import type { GridRow } from '@/features/spreadsheet/types';
import { formatNumber } from '@/shared/utils/numbers';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';

import { headerScore } from './columns';
import { shownText, type Table } from './types';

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

const headingsOf = (cells: GridRow['cells']) => Array.from(cells, (cell) => cleanLine(shownText(cell)));

/** The header is the row near the top that names the most fields, so that a title such as "Items" is not taken for it. */
export function tableIn(filled: readonly GridRow[]): Table & { score: number; headerLine: number } {
  const scores = filled.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => headerScore(headingsOf(cells)));
  const score = Math.max(0, ...scores);
  const at = scores.indexOf(score);
  const header = filled[at];
  return { headings: headingsOf(header?.cells ?? []), rows: filled.slice(at + 1), score, headerLine: header?.line ?? 0 };
}
