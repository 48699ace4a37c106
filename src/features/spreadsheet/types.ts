import type { Day } from '@/shared/utils/day';

/** Text is written as text, never as a formula or a number. Null is an empty cell. */
export type CellValue = string | number | null;

/** A table to be written. */
export interface Worksheet {
  name: string;
  headings: readonly string[];
  rows: readonly (readonly CellValue[])[];
  /** The headings under which a `Day` is written as a date. Other text there, such as "none", stays text. */
  dayColumns?: readonly string[];
}

/** What a workbook holds as a number. */
export interface NumberCell {
  value: number;
  /** As the spreadsheet shows it. */
  shown: string;
  /** The spreadsheet shows it as a date. */
  isDate?: boolean;
  /** The day that it stands for, where it can be a date. */
  day?: Day;
}

/** A cell that was read. */
export type Cell = string | NumberCell;

export interface GridRow {
  /** Its row number in the spreadsheet. */
  line: number;
  /** Up to the last one that holds something. */
  cells: readonly (Cell | undefined)[];
}

/** A worksheet that was read. */
export interface Grid {
  name: string;
  /** Those that are in view and hold something. */
  rows: GridRow[];
  /** The row numbers of those that hold something but are hidden or filtered out. */
  hiddenLines: number[];
  /** Cells that are merged down over several rows. */
  merges: { column: number; firstLine: number; lastLine: number }[];
}
