import type { ImportKind } from '@/stock/import/types';

import { keyOf } from '../columns/headings';
import { columnsUnder, knownLayoutOf, type KnownLayout, type RowTest } from '../columns/knownLayouts';
import { usedColumns, type Layout } from '../columns/layout';
import { QUANTITY_ROLES, type Columns, type Role } from '../columns/roles';
import { shownText, type Source, type SourceRow } from './types';

/** A source's rows under its header, with what each column is. */
export interface Table {
  kind: ImportKind;
  headings: readonly string[];
  columns: Columns;
  rows: readonly SourceRow[];
  known?: KnownLayout;
  /** In delimited text, a row that is wider than its header has a stray separator, and its cells have shifted. */
  delimited?: { separator: string; width: number };
  /** Blank where the list has no such column. */
  text(row: SourceRow, role: Role): string;
  /** Gives the test for one of a known layout's rules. */
  tester(test: RowTest): (row: SourceRow) => boolean;
}

/** A cell merged down over several rows speaks for each of them. A quantity must not be booked for each. */
function withMerges(rows: readonly SourceRow[], { merges = [] }: Source, columns: Columns): readonly SourceRow[] {
  const tall = merges.filter(
    ({ column, firstLine, lastLine }) => lastLine > firstLine && !QUANTITY_ROLES.some((role) => columns[role] === column),
  );
  if (tall.length === 0) return rows;
  const copies = rows.map((row) => ({ ...row, cells: [...row.cells] }));
  const places = new Map(copies.map(({ line }, place) => [line, place]));
  for (const { column, firstLine, lastLine } of tall) {
    const first = places.get(firstLine) ?? copies.length;
    for (let place = first + 1, row; (row = copies[place]) && row.line <= lastLine; place++)
      row.cells[column] = copies[first]?.cells[column];
  }
  return copies;
}

export function tableOf(source: Source, layout: Layout, kind: ImportKind): Table {
  const { headerAt, headings } = layout;
  const columns = usedColumns(layout);
  const header = source.rows[headerAt];
  const keys = headings.map(keyOf);
  return {
    kind,
    headings,
    columns,
    rows: withMerges(source.rows.slice(headerAt + 1), source, columns),
    known: knownLayoutOf(headings),
    delimited: source.delimited && {
      separator: source.delimited.separator,
      width: header ? header.cells.length + (source.delimited.emptyEnds[header.line - 1] ?? 0) : Infinity,
    },
    text: ({ cells }, role) => shownText(cells[columns[role] ?? -1]),
    tester(test) {
      const checks = Object.entries(test).map(([heading, pattern]) => ({
        column: columnsUnder(heading, keys)[0] ?? -1,
        pattern,
      }));
      return ({ cells }) => checks.every(({ column, pattern }) => pattern.test(shownText(cells[column])));
    },
  };
}
