import { read } from 'xlsx';

import { HEADER_SEARCH_ROWS, MAX_ROW_LENGTH, SLICE_LENGTH } from '@/config/import';
import type { OnProgress } from '@/stock/import/steps';
import { Refusal } from '@/stock/refusal';

import { gridFrom, mapCells, noHeader, tableIn, type Grid } from './table';
import type { Table } from './types';

// A list of one column is read with the first, so that commas in its names stay.
const SEPARATORS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;, ]*(?:\r*\n|\r)/i;
const LINE_END = /\r*\n|\r/g;
const TOP_LENGTH = 100_000;
/** `="007"` and `'007` are how programs tell a spreadsheet to keep a code as text. The last is a quoted cell with spaces around it. */
const WRAPPED = /^(?:="(.*)"|'(\d+)|\s+"(.*)"\s*|"(.*)"\s+)$/;

function gridOf(text: string, separator: string, { sheetRows = 0, firstRow = 0 }): Grid {
  // With a `sep=` line and `raw`, SheetJS guesses neither the format, the separator nor the type of a cell.
  const { Sheets } = read(`sep=${separator}\n${text.replace(LINE_END, '\n')}`, {
    type: 'string',
    raw: true,
    dense: true,
    cellText: false,
    sheetRows,
  });
  const rows = Object.values(Sheets)[0]?.['!data'] ?? [];
  return mapCells(rows, (cell) => String(cell.v).replace(WRAPPED, '$1$2$3$4'), firstRow);
}

/** The header's width includes its empty last cells, which SheetJS leaves out. */
function layoutWith(separator: string, top: string) {
  const { score, headings, headerLine } = tableIn(gridOf(top, separator, { sheetRows: 2 * HEADER_SEARCH_ROWS }));
  const trailing = (top.split(LINE_END)[headerLine - 1] ?? '').split(separator).reverse().findIndex(Boolean);
  return { separator, score, width: headings.length + Math.max(trailing, 0) };
}

const openQuote = (line: number) =>
  new Refusal('malformed', `Row ${line} opens a quotation mark (") and does not close it. Remove or close it.`);

/** Where the slice from `start` ends, and its number of rows. As in SheetJS, marks only count in a cell that starts with one. */
function sliceFrom(text: string, separator: string, start: number, firstRow: number) {
  let [end, cell, rows, quoted] = [start, start, 0, false];
  while (end < text.length) {
    const char = text[end++];
    if (char === '"' && text[cell] === '"') quoted = !quoted;
    else if (quoted) {
      if (end - cell > MAX_ROW_LENGTH) throw openQuote(firstRow + rows + 1);
    } else if (char === separator) cell = end;
    else if (char === '\n' || char === '\r') {
      LINE_END.lastIndex = end - 1;
      LINE_END.test(text);
      cell = end = LINE_END.lastIndex;
      rows++;
      if (end - start >= SLICE_LENGTH) break;
    }
  }
  return { end, rows };
}

async function* slicesOf(text: string, separator: string, onProgress?: OnProgress): AsyncGenerator<Grid> {
  for (let start = 0, firstRow = 0; start < text.length;) {
    const { end, rows } = sliceFrom(text, separator, start, firstRow);
    yield gridOf(text.slice(start, end), separator, { firstRow });
    await onProgress?.(end / text.length);
    start = end;
    firstRow += rows;
  }
}

/** A CSV file's text, or cells pasted from a spreadsheet. The separator is the one under which a header appears. */
export async function readDelimited(given: string, onProgress?: OnProgress): Promise<Table> {
  const stated = SEPARATOR_LINE.exec(given);
  const text = given.slice(stated?.[0].length);
  const { separator, score, width } = (stated?.[1] ? [stated[1]] : SEPARATORS)
    .map((candidate) => layoutWith(candidate, text.slice(0, TOP_LENGTH)))
    .reduce((best, other) => ((other.score - best.score || other.width - best.width) > 0 ? other : best));
  if (score === 0) throw noHeader();
  const { rows, headings } = tableIn(await gridFrom(slicesOf(text, separator, onProgress)).whole());
  const swallows = rows.find(({ cells }) =>
    cells.some((cell) => typeof cell === 'string' && cell[0] === '"' && cell.includes('\n')),
  );
  if (swallows) throw openQuote(swallows.line);
  return { rows, headings: Array.from({ length: width }, (_, index) => headings[index] ?? ''), separator };
}
