import type { Cell, GridRow, NumberCell } from '@/features/spreadsheet/types';
import type { ImportKind } from '@/stock/import/types';

export type { Cell, NumberCell };
export type TableRow = GridRow;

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
