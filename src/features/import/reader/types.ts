import type { Day } from '@/shared/utils/day';
import type { ImportKind } from '@/stock/import/types';

/** What a workbook or a JSON row holds as a number. */
export interface NumberCell {
  value: number;
  /** As the spreadsheet shows it. */
  shown: string;
  /** The spreadsheet shows it as a date. */
  isDate?: boolean;
  /** The expiry that it stands for, where it can be a date. */
  day?: Day;
}

export type Cell = string | NumberCell;

export interface TableRow {
  /** Its row number in the spreadsheet. */
  line: number;
  cells: readonly (Cell | undefined)[];
}

/** A list as it was found in a file, a paste or a transfer, before any cell is understood. */
export interface Table {
  headings: readonly string[];
  /** Those under the header that are not empty. */
  rows: readonly TableRow[];
  /** In delimited text, a row with more cells than headings has a stray separator, and its cells have shifted. */
  separator?: string;
  /** Where the source states it. Otherwise the columns tell. */
  kind?: ImportKind;
  /** What was left unread, in words for the owner. */
  notes?: readonly string[];
}

/** Something that the list leaves open. Its answer holds for the whole list. */
export class Question {
  constructor(
    readonly id: string,
    readonly message: string,
    readonly options: readonly { value: string; label: string }[],
  ) {}
}

/** The chosen option's value, by the question's id. */
export type Answers = Readonly<Record<string, string>>;

/** Without the no-break and zero-width spaces that come with text copied from a web page, and would spoil a match. */
export function shownText(cell: Cell | undefined): string {
  const text = typeof cell === 'object' ? cell.shown : (cell ?? '');
  return text.replace(/[\u00A0\u202F\u200B\uFEFF]/g, (space) => (space === '\u00A0' || space === '\u202F' ? ' ' : '')).trim();
}
