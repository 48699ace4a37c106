import { HEADER_SEARCH_ROWS } from '@/config/import';
import { loadSheetJs } from '@/features/spreadsheet/loadSheetJs';
import type { GridRow } from '@/features/spreadsheet/types';
import { Refusal } from '@/stock/refusal';

import { MOST_ROWS, noHeader, tableIn, tooManyRows } from './table';
import type { Table } from './types';

// A list of one column is read with the first, so that commas in its names stay.
const SEPARATORS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;, ]*(?:\r*\n|\r)/i;
const LINE_END = /\r{1,2}\n|\r/g;
const TOP_LENGTH = 100_000;

/** The header's width includes its empty last cells, which SheetJS leaves out. */
function layoutWith(separator: string, top: string, rows: GridRow[]) {
  const { score, headings, headerLine } = tableIn(rows);
  const trailing = (top.split('\n')[headerLine - 1] ?? '').split(separator).reverse().findIndex(Boolean);
  return { separator, score, width: headings.length + Math.max(trailing, 0) };
}

function refuseOpenQuote({ line, cells }: GridRow): void {
  if (cells.some((cell) => typeof cell === 'string' && cell[0] === '"' && cell.includes('\n'))) {
    throw new Refusal('malformed', `Row ${line} opens a quotation mark (") and does not close it. Remove or close it.`);
  }
}

/** A CSV file's text, or cells pasted from a spreadsheet. The separator is the one under which a header appears. */
export async function readDelimited(given: string): Promise<Table> {
  const { separatedRows } = await loadSheetJs();
  const stated = SEPARATOR_LINE.exec(given);
  const text = given.slice(stated?.[0].length).replace(LINE_END, '\n');
  const top = text.slice(0, TOP_LENGTH);
  const { separator, score, width } = (stated?.[1] ? [stated[1]] : SEPARATORS)
    .map((candidate) => layoutWith(candidate, top, separatedRows(top, candidate, 2 * HEADER_SEARCH_ROWS)))
    .reduce((best, other) => ((other.score - best.score || other.width - best.width) > 0 ? other : best));
  if (score === 0) throw noHeader();
  const isLong = text.split('\n', 2 * MOST_ROWS).length === 2 * MOST_ROWS;
  if (isLong && separatedRows(text, separator, 2 * MOST_ROWS).length > MOST_ROWS) throw tooManyRows();
  const { rows, headings } = tableIn(separatedRows(text, separator));
  rows.forEach(refuseOpenQuote);
  return { rows, headings: Array.from({ length: width }, (_, index) => headings[index] ?? ''), separator };
}
