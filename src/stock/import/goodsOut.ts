import { UNDATED_REPEAT_MONTHS } from '@/config/import';
import { addToDay, type Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { SaleMark } from '../ports/imports';
import { isGood, unused, type GoodRow, type ListedRecord, type PlannedRow, type UnusedRow } from './planned';
import { findRepeats } from './repeats';
import type { ImportList } from './types';

const isNumbered = (row: PlannedRow): row is PlannedRow & { record: ListedRecord & { reference: string } } =>
  row.record?.reference !== undefined;

const undatedScope = (day: Day) => `undated ${day.slice(0, 7)}`;

/**
 * Gives what is stored of a booked row, so that a later list is known to hold it again. It goes by what the list says, since
 * the same file comes again without the owner's mends.
 */
export function saleMarker(list: ImportList, today: Day): (row: GoodRow) => SaleMark {
  const listed = new Map(list.rows.map((row) => [row.line, row.values]));
  return (row) => {
    if (isNumbered(row)) return { scope: row.record.key, key: '' };
    const { qty, cases, unit = '', day } = { ...row.values, ...listed.get(row.line) };
    return { scope: day ?? undatedScope(today), key: `${row.item.id} ${qty ?? `${cases} cases`} ${foldText(unit)}` };
  };
}

/** The rows of orders whose number is booked already, by an import or by hand. */
export async function bookedOrders({ imports, records }: StockRepository, rows: readonly PlannedRow[]): Promise<UnusedRow[]> {
  const numbered = rows.filter(isNumbered);
  const sales = new Set(numbered.map(({ record }) => record).filter(({ returns }) => !returns));
  const inLedger = new Set(
    await records.bookedReferences(
      'SHIP',
      [...sales].map(({ reference }) => reference),
    ),
  );
  const marked = new Set(
    (await imports.salesIn([...new Set(numbered.map(({ record }) => record.key))])).map(({ scope }) => scope),
  );
  return numbered
    .filter(({ record }) => marked.has(record.key) || (sales.has(record) && inLedger.has(record.reference)))
    .map((row) => ({ ...unused(row, 'leftOut', 'Already booked.'), booked: true }));
}

/** When an earlier import booked each of the rows without a number that repeat one, by line. Each day is compared by itself. */
export async function repeatedSales(
  { imports }: StockRepository,
  list: ImportList,
  rows: readonly GoodRow[],
  today: Day,
): Promise<Map<number, string>> {
  const markOf = saleMarker(list, today);
  const byScope = groupedBy(
    rows.filter((row) => !isNumbered(row)),
    (row) => markOf(row).scope,
  );
  const undated = Array.from({ length: UNDATED_REPEAT_MONTHS }, (_, months) => undatedScope(addToDay(today, -months, 'month')));
  const scopes = new Set([...byScope.keys(), ...(byScope.has(undatedScope(today)) ? undated : [])]);
  const earlier = groupedBy(await imports.salesIn([...scopes]), ({ scope }) =>
    undated.includes(scope) ? undatedScope(today) : scope,
  );
  return new Map(
    [...byScope].flatMap(([scope, ofScope]) => {
      const before = [...groupedBy(earlier.get(scope) ?? [], (sale) => sale.importId).values()].flatMap((sales) =>
        // A dated export may have been made before that day was over.
        sales.map((sale) => ({ ...sale, importRows: sales.length, partial: sale.partial || !undated.includes(scope) })),
      );
      return [...findRepeats(ofScope, (row) => markOf(row).key, before)].map(([row, at]) => [row.line, at] as const);
    }),
  );
}

/** The sound rows of numbered orders that have a bad one. An order is booked whole or not at all. */
export function heldBack(rows: readonly PlannedRow[]): UnusedRow[] {
  const spoilt = new Map(rows.filter((row) => isNumbered(row) && row.status === 'error').map((row) => [row.record, row.line]));
  return rows
    .filter((row) => isGood(row) && spoilt.has(row.record))
    .map((row) => ({ ...unused(row, 'error', `Waits for row ${spoilt.get(row.record)} of this order.`), heldBack: true }));
}
