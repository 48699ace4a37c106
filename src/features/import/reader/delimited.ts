import { read } from 'xlsx';

import { HEADER_SEARCH_ROWS } from '@/config/import';
import { Refusal } from '@/stock/refusal';

import { noHeader, tableIn, withinRowLimit, type Grid } from './table';
import type { Table } from './types';

// A list of one column is read with the first, so that commas in its names stay.
const SEPARATORS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;, ]*\n/i;
const TOP_LENGTH = 100_000;
/** `="007"` and `'007` are how programs tell a spreadsheet to keep a code as text. The last is a quoted cell with spaces around it. */
const WRAPPED = /^(?:="(.*)"|'(\d+)|\s+"(.*)"\s*|"(.*)"\s+)$/;

function gridOf(text: string, separator: string, sheetRows: number): Grid {
  // With a `sep=` line and `raw`, SheetJS guesses neither the format, the separator nor the type of a cell.
  const { Sheets } = read(`sep=${separator}\n${text}`, { type: 'string', raw: true, dense: true, cellText: false, sheetRows });
  const rows = Object.values(Sheets)[0]?.['!data'] ?? [];
  return rows.map((cells) => cells.map((cell) => String(cell.v).replace(WRAPPED, '$1$2$3$4')));
}

/** The header's width includes its empty last cells, which SheetJS leaves out. */
function layoutWith(separator: string, top: string) {
  const { score, headings, headerLine } = tableIn(gridOf(top, separator, 2 * HEADER_SEARCH_ROWS));
  const trailing = (top.split('\n')[headerLine - 1] ?? '').split(separator).reverse().findIndex(Boolean);
  return { separator, score, width: headings.length + Math.max(trailing, 0) };
}

function refuseOpenQuote({ rows }: Table): void {
  const swallows = rows.find(({ cells }) => cells.some((cell) => typeof cell === 'string' && /^".*\n/.test(cell)));
  if (swallows) {
    throw new Refusal('malformed', `Row ${swallows.line} opens a quotation mark (") and does not close it. Remove or close it.`);
  }
}

/** A CSV file's text, or cells pasted from a spreadsheet. The separator is the one under which a header appears. */
export function readDelimited(given: string): Table {
  const whole = given.replace(/\r*\n|\r/g, '\n');
  const stated = SEPARATOR_LINE.exec(whole);
  const text = whole.slice(stated?.[0].length);
  const { separator, score, width } = (stated?.[1] ? [stated[1]] : SEPARATORS)
    .map((candidate) => layoutWith(candidate, text.slice(0, TOP_LENGTH)))
    .reduce((best, other) => ((other.score - best.score || other.width - best.width) > 0 ? other : best));
  if (score === 0) throw noHeader();
  const table = withinRowLimit(text.length, (rowsToRead) => tableIn(gridOf(text, separator, rowsToRead)));
  refuseOpenQuote(table);
  return { rows: table.rows, headings: Array.from({ length: width }, (_, index) => table.headings[index] ?? ''), separator };
}
