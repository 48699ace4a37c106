import { MAX_IMPORT_ROWS } from '@/config/import';
import type { Day } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { mapInSteps, partOf, type OnProgress } from '@/shared/utils/progress';
import type { ImportList } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';

import { columnName, FIELDS, findColumns, isOnHand, RECEIPT_FIELDS, type Columns } from './columns';
import { findDateStyle } from './dateStyle';
import { findDecimalMark } from './numbers';
import { rowsWithoutData } from './passedOver';
import { rowReader } from './row';
import { tooManyRows } from './table';
import { Question, shownText, type Answers, type Table } from './types';

export interface ReadList extends ImportList {
  /** What was left unread, in words for the owner. */
  notes: string[];
}

const LISTED_AT_MOST = 12;

function listed(things: readonly (string | number)[]): string {
  const more = things.length - LISTED_AT_MOST;
  return things.slice(0, LISTED_AT_MOST).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function ignoredColumns({ headings, rows, separator }: Table, columns: Columns): string[] {
  const ignored = new Set(headings.flatMap((heading, index) => (heading ? [index] : [])));
  for (const { cells } of rows) cells.forEach((cell, index) => !ignored.has(index) && shownText(cell) && ignored.add(index));
  for (const index of Object.values(columns)) ignored.delete(index);
  return [...ignored]
    .filter((index) => !separator || index < headings.length)
    .sort((a, b) => a - b)
    .map((index) => columnName(headings[index], index));
}

function columnsOf({ headings, kind }: Table, answers: Answers) {
  const quantity = findColumns(headings, kind === 'items' ? [] : ['qty'], answers);
  if (quantity instanceof Question) return quantity;
  const receiving = kind === 'in' || quantity.qty !== undefined;
  const columns = findColumns(headings, receiving ? FIELDS : FIELDS.filter((field) => !RECEIPT_FIELDS.includes(field)), answers);
  return columns instanceof Question ? columns : { columns, receiving, opening: isOnHand(headings[columns.qty ?? -1] ?? '') };
}

/** The one row reader, for files, pasted lists and QR transfers. Gives the next open question, until `answers` settles all. */
export async function readList(
  table: Table,
  { today, answers = {}, onProgress }: { today: Day; answers?: Answers; onProgress?: OnProgress },
): Promise<ReadList | Question> {
  const found = columnsOf(table, answers);
  if (found instanceof Question) return found;
  const { columns, receiving, opening } = found;
  const passedOver = await rowsWithoutData(table, columns, partOf(onProgress, 0, 0.2));
  const rows = table.rows.filter((row) => !passedOver.has(row));
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (rows.length === 0) throw new Refusal('invalid-input', 'This list has no rows under its header.');

  const mark = await findDecimalMark(table.rows, columns, answers, partOf(onProgress, 0.2, 0.4));
  if (mark instanceof Question) return mark;
  const dates = findDateStyle(rows, columns.expiry ?? -1, today, answers);
  if (dates instanceof Question) return dates;

  const readRow = rowReader(table, { columns, mark, dates, needsQty: receiving, leastQty: opening ? 0 : 1 });
  const ignored = ignoredColumns(table, columns);
  const lines = [...passedOver].map((row) => row.line);
  return {
    kind: opening ? 'opening' : receiving ? 'in' : 'items',
    rows: await mapInSteps(rows, readRow, partOf(onProgress, 0.4, 1)),
    notes: [
      ...(table.notes ?? []),
      ...(ignored.length > 0 ? [`${countOf(ignored.length, 'column')} ignored: ${listed(ignored)}.`] : []),
      ...(lines.length > 0 ? [`Passed over as totals, headings or remarks: row ${listed(lines)}.`] : []),
    ],
  };
}
