import { MAX_IMPORT_ROWS } from '@/config/import';
import type { Transfer } from '@/store/transfer.store';

import { findColumns } from './columns';
import { tooManyRows } from './table';
import { Question, type Cell, type Table } from './types';

function cellOf(value: unknown): Cell | undefined {
  if (typeof value === 'number') return { value, shown: String(value) };
  if (value === null || value === undefined) return undefined;
  // The reader reports this as it does a spreadsheet's own error value.
  return typeof value === 'object' ? '#VALUE!' : String(value);
}

/** The rows' keys are the headings. A null expiry is "no expiry"; any other null is a blank. */
export function readTransfer({ kind, rows }: Transfer): Table {
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const headings = [...new Set(rows.flatMap(Object.keys))];
  const columns = findColumns(headings, ['expiry'], {});
  const expiry = columns instanceof Question ? undefined : columns.expiry;
  return {
    kind: kind === 'items' ? 'items' : 'in',
    headings,
    rows: rows.map((row, index) => {
      const values = new Map(Object.entries(row));
      const cells = headings.map((key, column) =>
        column === expiry && values.get(key) === null ? 'none' : cellOf(values.get(key)),
      );
      return { line: index + 1, cells };
    }),
  };
}
