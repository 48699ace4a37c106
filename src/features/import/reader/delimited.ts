import { HEADER_SEARCH_ROWS } from '@/config/import';
import { tooManyColumns } from '@/features/spreadsheet/limits';
import { loadSheetJs } from '@/features/spreadsheet/loadSheetJs';
import type { GridRow } from '@/features/spreadsheet/types';
import { Refusal } from '@/stock/refusal';

import { emptyList, headerIn, MOST_ROWS, tooManyRows } from './source';
import type { Source } from './types';

// A list of one column is read with the first, so that commas in its names stay.
const SEPARATORS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;, ]*(?:\r*\n|\r)/i;
const LINE_END = /\r{1,2}\n|\r/g;
/** Far more than the quoted text of any real row adds. A line with these is refused before its cells fill the memory. */
const MOST_SEPARATORS = 5000;
const TOP = { length: 100_000, lines: 2 * HEADER_SEARCH_ROWS };

/** The right separator shows the most headings, and the widest header. With none recognised, it parts the most rows. */
function fitOf(separator: string, top: string, rows: readonly GridRow[]) {
  const emptyEnds = top.split('\n', TOP.lines).map((line) => Math.max(0, line.split(separator).reverse().findIndex(Boolean)));
  const { at, score } = headerIn(rows);
  const { line = 0, cells = [] } = rows[at] ?? {};
  const spread = score > 0 ? cells.length + (emptyEnds[line - 1] ?? 0) : rows.filter((row) => row.cells.length > 1).length;
  return { separator, emptyEnds, score, spread };
}

function refuseOpenQuote({ line, cells }: GridRow): void {
  if (cells.some((cell) => typeof cell === 'string' && cell[0] === '"' && cell.includes('\n'))) {
    throw new Refusal('malformed', `Row ${line} opens a quotation mark (") and does not close it. Remove or close it.`);
  }
}

/** A CSV file's text, or cells pasted from a spreadsheet. */
export async function readDelimited(given: string): Promise<Source> {
  const { separatedRows } = await loadSheetJs();
  const stated = SEPARATOR_LINE.exec(given);
  const text = given.slice(stated?.[0].length).replace(LINE_END, '\n');
  const top = text.slice(0, TOP.length);
  const { separator, emptyEnds } = (stated?.[1] ? [stated[1]] : SEPARATORS)
    .map((candidate) => fitOf(candidate, top, separatedRows(top, candidate, TOP.lines)))
    .reduce((best, other) => ((other.score - best.score || other.spread - best.spread) > 0 ? other : best));
  const lines = text.split('\n', 2 * MOST_ROWS);
  if (lines.some((line) => line.length > MOST_SEPARATORS && line.split(separator, MOST_SEPARATORS).length === MOST_SEPARATORS))
    throw tooManyColumns();
  // The top of a very long text is read first, so that one far past the row limit is refused quickly.
  const isLong = lines.length === 2 * MOST_ROWS;
  if (isLong && separatedRows(text, separator, 2 * MOST_ROWS).length > MOST_ROWS) throw tooManyRows();
  const rows = separatedRows(text, separator);
  if (rows.length === 0) throw emptyList();
  if (rows.length > MOST_ROWS) throw tooManyRows();
  rows.forEach(refuseOpenQuote);
  return { rows, delimited: { separator, emptyEnds } };
}
