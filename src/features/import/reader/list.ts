import { MAX_IMPORT_ROWS } from '@/config/import';
import type { Day } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { mapInSteps, partOf, type OnProgress } from '@/shared/utils/progress';
import type { ImportList } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';

import { openPoint, type Layout } from '../columns/layout';
import { listOfSome } from '../listOfSome';
import { withCostSettled } from './caseCost';
import { findDateStyle } from './dateStyle';
import { findDecimalMark } from './numbers';
import { cancelled, withoutGoods } from './passedOver';
import { rowReader } from './row';
import { tooManyRows } from './source';
import { tableOf, type Table } from './table';
import { Question, shownText, type Answers, type Source, type SourceRow } from './types';

export interface ReadList extends ImportList {
  /** The known layout that it has. */
  origin?: string;
  /** What was left unread, in words for the owner. */
  notes: string[];
}

function ignoredNote({ headings, rows, columns, known, delimited }: Table): string[] {
  if (known) return [];
  const ignored = new Set(headings.flatMap((heading, index) => (heading ? [index] : [])));
  for (const { cells } of rows) cells.forEach((cell, index) => !ignored.has(index) && shownText(cell) && ignored.add(index));
  for (const index of Object.values(columns)) ignored.delete(index);
  const names = [...ignored]
    .filter((index) => index < (delimited?.width ?? Infinity))
    .sort((a, b) => a - b)
    .map((index) => (headings[index] ? `“${headings[index]}”` : `column ${index + 1}`));
  return names.length > 0 ? [`${countOf(names.length, 'column')} ignored: ${listOfSome(names)}.`] : [];
}

const rowsNote = (what: string, rows: readonly SourceRow[]) =>
  rows.length > 0 ? [`Skipped as ${what}: row ${listOfSome(rows.map((row) => row.line))}.`] : [];

/** The one row reader, for files, pasted lists and QR transfers. Gives the next open question, until `answers` settles all. */
export async function readList(
  source: Source,
  layout: Layout,
  { today, answers = {}, onProgress }: { today: Day; answers?: Answers; onProgress?: OnProgress },
): Promise<ReadList | Question> {
  const open = openPoint(layout);
  if (open !== null || !layout.kind) return new Question('columns', open ?? '');
  const settled = withCostSettled(source, layout, answers);
  if (settled instanceof Question) return settled;
  const table = tableOf(source, settled, layout.kind);
  // A transfer holds only rows that were meant as data.
  const [isWithoutGoods, isCancelled] = [source.kind ? () => false : withoutGoods(table), cancelled(table)];
  const sorted = { read: [] as SourceRow[], noGoods: [] as SourceRow[], cancelled: [] as SourceRow[] };
  const sort = (row: SourceRow) => sorted[isWithoutGoods(row) ? 'noGoods' : isCancelled(row) ? 'cancelled' : 'read'].push(row);
  await mapInSteps(table.rows, sort, partOf(onProgress, 0, 0.2));
  const rows = sorted.read;
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  // Cancelled orders alone are still worth a preview, which names those that are booked.
  const cancelledSales = table.kind === 'out' ? sorted.cancelled : [];
  if (rows.length + cancelledSales.length === 0) {
    throw new Refusal(
      'invalid-input',
      sorted.cancelled.length > 0 ? 'Every row in this list is cancelled.' : 'This list has no rows under its header.',
    );
  }

  const mark = await findDecimalMark(table.rows, table.columns, answers, partOf(onProgress, 0.2, 0.4));
  if (mark instanceof Question) return mark;
  const expiry = findDateStyle(rows, table.columns.expiry, 'date', today, answers);
  if (expiry instanceof Question) return expiry;
  const day = findDateStyle([...rows, ...cancelledSales], table.columns.day, 'day', today, answers);
  if (day instanceof Question) return day;

  const readRow = rowReader(table, { mark, expiry, day });
  return {
    kind: table.kind,
    origin: layout.origin,
    rows: await mapInSteps(rows, readRow, partOf(onProgress, 0.4, 1)),
    cancelled: cancelledSales.map((row) => readRow(row).values),
    notes: [
      ...(source.notes ?? []),
      ...ignoredNote(table),
      ...rowsNote(table.known ? 'not about goods' : 'totals, headings or remarks', sorted.noGoods),
      ...rowsNote('cancelled', sorted.cancelled),
    ],
  };
}
