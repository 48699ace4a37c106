import { read } from 'xlsx';

import { HEADER_SEARCH_ROWS, MAX_ROW_LENGTH, SLICE_LENGTH } from '@/config/import';
import { mapInSteps, partOf, type OnProgress } from '@/stock/import/steps';
import { Refusal } from '@/stock/refusal';

import { gridFrom, mapCells, noHeader, tableIn, type Grid } from './table';
import type { Table, TableRow } from './types';

// A list of one column is read with the first, so that commas in its names stay.
const SEPARATORS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;, ]*(?:\r*\n|\r)/i;
const LINE_END = /\r*\n|\r/g;
const TOP_LENGTH = 100_000;
/** `="007"` and `'007` are how programs tell a spreadsheet to keep a code as text. The last is a quoted cell with spaces around it. */
const WRAPPED = /^(?:="(.*)"|'(\d+)|\s+"(.*)"\s*|"(.*)"\s+)$/;

function gridOf(text: string, separator: string, { sheetRows = 0, firstRow = 0 }): Grid {
  // With a `sep=` line and `raw`, SheetJS guesses neither the format, the separator nor the type of a cell.
  const { Sheets } = read(`sep=${separator}\n${text}`, {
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
  const trailing = (top.split('\n')[headerLine - 1] ?? '').split(separator).reverse().findIndex(Boolean);
  return { separator, score, width: headings.length + Math.max(trailing, 0) };
}

const openQuote = (line: number) =>
  new Refusal('malformed', `Row ${line} opens a quotation mark (") and does not close it. Remove or close it.`);

function refuseOpenQuote({ line, cells }: TableRow): void {
  if (cells.some((cell) => typeof cell === 'string' && cell[0] === '"' && cell.includes('\n'))) throw openQuote(line);
}

/** The text a piece at a time, with every line end as LF. No piece ends between a CR and what follows it. */
function* piecesOf(text: string): Generator<{ piece: string; share: number }> {
  for (let start = 0; start < text.length;) {
    let end = Math.min(start + SLICE_LENGTH, text.length);
    while (end < text.length && text[end - 1] === '\r') end++;
    yield { piece: text.slice(start, end).replace(LINE_END, '\n'), share: end / text.length };
    start = end;
  }
}

/**
 * A slice for each piece, cut at its last line end outside quotation marks. As in SheetJS, those only count in a cell that
 * starts with one.
 */
async function* slicesOf(whole: string, separator: string, onProgress?: OnProgress): AsyncGenerator<Grid> {
  let [text, at, cell, quoted, firstRow] = ['', 0, 0, false, 0];
  for (const { piece, share } of piecesOf(whole)) {
    text += piece;
    let [end, rows] = [0, 0];
    for (; at < text.length; at++) {
      const char = text[at];
      if (char === '"' && text[cell] === '"') quoted = !quoted;
      if (quoted || (char !== separator && char !== '\n')) continue;
      cell = at + 1;
      if (char === '\n') [end, rows] = [cell, rows + 1];
    }
    if (quoted && at - cell > MAX_ROW_LENGTH) throw openQuote(firstRow + rows + 1);
    if (rows > 0) {
      yield gridOf(text.slice(0, end), separator, { firstRow });
      [text, at, cell, firstRow] = [text.slice(end), at - end, cell - end, firstRow + rows];
    }
    await onProgress?.(share);
  }
  yield gridOf(text, separator, { firstRow });
}

/** A CSV file's text, or cells pasted from a spreadsheet. The separator is the one under which a header appears. */
export async function readDelimited(given: string, onProgress?: OnProgress): Promise<Table> {
  const stated = SEPARATOR_LINE.exec(given);
  const text = given.slice(stated?.[0].length);
  const layouts = [];
  for (const candidate of stated?.[1] ? [stated[1]] : SEPARATORS) {
    await onProgress?.(0);
    layouts.push(layoutWith(candidate, text.slice(0, TOP_LENGTH).replace(LINE_END, '\n')));
  }
  const { separator, score, width } = layouts.reduce((best, other) =>
    (other.score - best.score || other.width - best.width) > 0 ? other : best,
  );
  if (score === 0) throw noHeader();
  const { rows, headings } = tableIn(await gridFrom(slicesOf(text, separator, onProgress)).whole());
  await mapInSteps(rows, refuseOpenQuote, partOf(onProgress, 1, 1));
  return { rows, headings: Array.from({ length: width }, (_, index) => headings[index] ?? ''), separator };
}
