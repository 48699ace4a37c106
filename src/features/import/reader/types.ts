import type { Cell, Grid, GridRow } from '@/features/spreadsheet/types';
import { cleanText } from '@/shared/utils/text';
import type { ImportKind, RowFault } from '@/stock/import/types';

export interface SourceRow extends GridRow {
  /** What the PC tool found wrong with the cells that it could not send. */
  faults?: readonly RowFault[];
}

/** A list as it was found in a file, a paste or a transfer, before any cell is understood. */
export interface Source {
  /** Those that hold something, titles and the header among them. */
  rows: readonly SourceRow[];
  merges?: Grid['merges'];
  /** Set for delimited text, whose cells have no type. `emptyEnds` counts the empty last cells of each line near the top. */
  delimited?: { separator: string; emptyEnds: readonly number[] };
  /** Where the source states it, as a transfer does. */
  kind?: ImportKind;
  /** The worksheets of a workbook that has several with a table. */
  worksheets?: readonly string[];
  /** What was left unread, in words for the owner. */
  notes?: readonly string[];
}

/** Something that the list leaves open. Its answer holds for the whole list. */
export class Question {
  constructor(
    readonly id: string,
    readonly message: string,
    readonly options: readonly { value: string; label: string }[] = [],
    /** The answer that the command-line tools take. The screens always ask. */
    readonly suggested?: string,
  ) {}
}

/** The chosen option's value, by the question's id. */
export type Answers = Readonly<Record<string, string>>;

export const shownText = (cell: Cell | undefined): string => cleanText(typeof cell === 'object' ? cell.shown : (cell ?? ''));
