import { HEADER_SEARCH_ROWS, MAX_IMPORT_ROWS } from '@/config/import';
import type { GridRow } from '@/features/spreadsheet/types';
import { formatNumber } from '@/shared/utils/numbers';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';

import { headerScore } from '../columns/headings';
import { knownLayoutOf } from '../columns/knownLayouts';
import { shownText, type Source } from './types';

/** Room beyond the row limit for totals and repeated headers, which are only told from data later. */
const SPARE_ROWS = 500;
/** A sheet with more filled rows than this is past the limit, whatever they hold. */
export const MOST_ROWS = HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + SPARE_ROWS;
/** Longer text is no heading, and not worth the work of comparing. */
const HEADING_LENGTH = 100;

export const tooManyRows = () =>
  new Refusal(
    'invalid-input',
    `This list has more than ${formatNumber(MAX_IMPORT_ROWS)} rows, the limit for one import. Split it.`,
  );

export const emptyList = () => new Refusal('malformed', 'This file is empty.');

const headingOf = (cell: GridRow['cells'][number]) => cleanLine(shownText(cell).slice(0, HEADING_LENGTH));

/** One for each column that the header or a row near it reaches. */
export function headingsAt({ rows }: Source, headerAt: number): string[] {
  const width = Math.max(0, ...rows.slice(Math.max(headerAt, 0), headerAt + HEADER_SEARCH_ROWS).map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => headingOf(rows[headerAt]?.cells[column]));
}

/**
 * The header is the row near the top that names the most roles, so that a title such as "Items" is not taken for it.
 * Where no heading is recognised, the score is 0, and the first row with the most words is suggested.
 */
export function headerIn(rows: readonly GridRow[]): { at: number; score: number } {
  const top: string[][] = [];
  for (const { cells } of rows.slice(0, HEADER_SEARCH_ROWS)) {
    const headings = Array.from(cells, headingOf);
    if (headings.length > 2 && knownLayoutOf(headings)) return { at: top.length, score: headings.length };
    top.push(headings);
  }
  const scores = top.map(headerScore);
  const score = Math.max(0, ...scores);
  const ranks = score > 0 ? scores : top.map((cells) => cells.filter((cell) => /\p{L}/u.test(cell)).length);
  return { at: ranks.indexOf(Math.max(...ranks)), score };
}
