import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@/config/import';
import { tooManyColumns } from '@/features/spreadsheet/limits';
import type { Cell } from '@/features/spreadsheet/types';
import type { Transfer } from '@/store/transfer.store';

import { meaningOf } from '../columns/headings';
import { unpackTransfer } from '../transfer/payload';
import { tooManyRows } from './source';
import type { Source } from './types';

function cellOf(value: unknown): Cell | undefined {
  if (typeof value === 'number') return { value, shown: String(value) };
  if (value === null || value === undefined) return undefined;
  // The reader reports this as it does a spreadsheet's own error value.
  return typeof value === 'object' ? '#VALUE!' : String(value);
}

/** The rows' keys are the headings. A null expiry is "no expiry"; any other null is a blank. */
export function readTransfer(transfer: Transfer): Source {
  if (transfer.rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const { kind, rows } = unpackTransfer(transfer);
  const headings = [...new Set(rows.flatMap(({ values }) => [...values.keys()]))];
  if (headings.length > MAX_IMPORT_COLUMNS) throw tooManyColumns();
  const isExpiry = headings.map((heading) => meaningOf(heading)?.role === 'expiry');
  const cellsOf = (values: ReadonlyMap<string, unknown>) =>
    headings.map((key, column) => (isExpiry[column] && values.get(key) === null ? 'none' : cellOf(values.get(key))));
  return {
    kind,
    rows: [{ line: 0, cells: headings }, ...rows.map(({ values, ...row }) => ({ ...row, cells: cellsOf(values) }))],
  };
}
