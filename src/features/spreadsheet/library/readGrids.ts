import { read, SSF, type CellObject, type WorkSheet } from 'xlsx';

import { MAX_IMPORT_COLUMNS } from '@/config/import';
import { lastDayOfMonth } from '@/shared/utils/day';

import { tooManyColumns } from '../limits';
import type { Cell, Grid, GridRow } from '../types';

/** Day numbers from before 2000 to after 2099, in either epoch. A date that has lost its format is still one of these. */
const DAY_NUMBERS = { least: 35_000, most: 73_100 };
/** `="007"` and `'007` are how programs tell a spreadsheet to keep a code as text. The last is a quoted cell with spaces around it. */
const WRAPPED = /^(?:="(.*)"|'(\d+)|\s+"(.*)"\s*|"(.*)"\s+)$/;

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** Reads the day from the cell's number alone, so that no time zone has a say. A format without the day means the month's end. */
function dayOf(value: number, dateFormat: string, date1904: boolean) {
  const date = SSF.parse_date_code(value, { date1904 }) as { y: number; m: number; d: number } | null;
  if (!date) return undefined;
  const letters = dateFormat.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  const monthOnly = date.d === 1 && /y/i.test(letters) && !/d/i.test(letters);
  return (monthOnly && lastDayOfMonth(date.y, date.m)) || `${date.y}-${twoDigits(date.m)}-${twoDigits(date.d)}`;
}

function cellOf({ t: type, v: value, w: shown, z: format = '' }: CellObject, date1904: boolean): Cell {
  if (type !== 'n' || typeof value !== 'number') return type === 's' ? String(value ?? '') : (shown ?? '');
  const isDate = format !== 'General' && Boolean(SSF.is_date(String(format)));
  const canBeDate = isDate || (value >= DAY_NUMBERS.least && value <= DAY_NUMBERS.most);
  return {
    value,
    shown: format === 'General' ? String(value) : (shown ?? String(value)),
    isDate,
    day: canBeDate ? dayOf(value, isDate ? String(format) : '', date1904) : undefined,
  };
}

const isFilled = (cell: CellObject | undefined) => cell?.v !== undefined && /\S/.test(String(cell.v));

/** Visits only the rows that exist, however far down the last one is. */
function filledRows(sheet: WorkSheet | undefined, cellFrom: (cell: CellObject) => Cell): GridRow[] {
  return Object.entries((sheet?.['!data'] ?? []) as CellObject[][]).flatMap(([index, cells]) => {
    const width = cells.findLastIndex(isFilled) + 1;
    if (width > MAX_IMPORT_COLUMNS) throw tooManyColumns();
    return width > 0 ? [{ line: Number(index) + 1, cells: cells.slice(0, width).map(cellFrom) }] : [];
  });
}

/** The visible worksheets of an xlsx, xls or ods file: down to `lastLine` where that is given, and only the one called `only`. */
export function workbookGrids(bytes: Uint8Array, { lastLine = 0, only }: { lastLine?: number; only?: string } = {}): Grid[] {
  // With `nodim` and `dense`, a sheet's declared range is not trusted. `cellStyles` is what reports hidden rows.
  const options = { dense: true, nodim: true, cellStyles: true, cellHTML: false, cellFormula: false };
  const { SheetNames, Sheets, Workbook } = read(bytes, { ...options, sheetRows: lastLine, sheets: only });
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.flatMap((name, index) => {
    if (Workbook?.Sheets?.[index]?.Hidden || (only ?? name) !== name) return [];
    const sheet = Sheets[name];
    if (!sheet) throw new Error(`the sheet “${name}” is damaged`);
    const rows = filledRows(sheet, (cell) => cellOf(cell, date1904));
    const isHidden = ({ line }: GridRow) => sheet['!rows']?.[line - 1]?.hidden;
    return {
      name,
      rows: rows.filter((row) => !isHidden(row)),
      hiddenLines: rows.filter(isHidden).map(({ line }) => line),
      merges: (sheet['!merges'] ?? []).map(({ s, e }) => ({ column: s.c, firstLine: s.r + 1, lastLine: e.r + 1 })),
    };
  });
}

/** The rows of delimited text, down to `lastLine` where that is given. Every cell is text. */
export function separatedRows(text: string, separator: string, lastLine = 0): GridRow[] {
  // With a `sep=` line and `raw`, SheetJS guesses neither the format, the separator nor the type of a cell.
  const options = { type: 'string', raw: true, dense: true, cellText: false, sheetRows: lastLine } as const;
  const { Sheets } = read(`sep=${separator}\n${text}`, options);
  return filledRows(Object.values(Sheets)[0], ({ v = '' }) => String(v).replace(WRAPPED, '$1$2$3$4'));
}
