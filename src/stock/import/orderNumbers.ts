import { str as crc32 } from 'crc-32';

import { groupedBy } from '@/shared/utils/groups';
import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { SaleMark } from '../ports/imports';
import { namingKey } from './choices';
import { unused, type ListedRecord, type PlannedRow, type UnusedRow } from './planned';
import type { ImportList, RowValues } from './types';

type NumberedRow = PlannedRow & { record: ListedRecord & { reference: string } };

export const isNumbered = (row: PlannedRow): row is NumberedRow => row.record?.reference !== undefined;

/** An order can have several refunds, so each day's has a scope of its own. */
function markOf(reference: string, rows: readonly RowValues[], returns = false): SaleMark {
  const day = rows.find((values) => values.day)?.day ?? '';
  const goods = crc32(String(rows.map((values) => `${namingKey(values)} ${values.qty ?? values.cases}`).sort()));
  return { scope: `${returns ? `return ${day}` : 'order'} ${foldText(reference)}`, key: `${day} ${goods}` };
}

const dayIn = ({ key }: SaleMark) => key.split(' ')[0] ?? '';
const goodsIn = ({ key }: SaleMark) => key.split(' ')[1];
const mayShareDay = (one: SaleMark, other: SaleMark) => !dayIn(one) || !dayIn(other) || dayIn(one) === dayIn(other);

/** Each numbered order's number, day and goods as the list gives them, since the same file comes again without the owner's mends. */
export function orderMarks(list: ImportList, rows: readonly PlannedRow[]): Map<ListedRecord, SaleMark> {
  const listed = new Map(list.rows.map((row) => [row.line, row.values]));
  return new Map(
    [...groupedBy(rows.filter(isNumbered), (row) => row.record)].map(([record, own]) => {
      const values = own.flatMap(({ line }) => listed.get(line) ?? []);
      return [record, markOf(record.reference, values, record.returns)];
    }),
  );
}

/** Orders with no row left but cancelled ones. */
function cancelledOrders({ cancelled = [] }: ImportList, standing: readonly SaleMark[]) {
  const byScope = groupedBy(standing, (mark) => mark.scope);
  const sales = cancelled.filter(({ reference, qty = 0 }) => reference && qty >= 0);
  return [...groupedBy(sales, ({ reference, day }) => `${day} ${reference}`).values()]
    .map((rows) => ({ reference: rows[0]?.reference ?? '', rows }))
    .map(({ reference, rows }) => ({ reference, mark: markOf(reference, rows) }))
    .filter(({ mark }) => !byScope.get(mark.scope)?.some((other) => mayShareDay(mark, other)));
}

/**
 * The rows of orders that are booked already, by an import or by hand, and the numbers of booked orders that the list shows as
 * changed or cancelled since.
 *
 * Some tills start their numbers afresh each day, so numbers that were booked for another day are new orders. The exception is
 * where no number is known to have been used twice, and half or more hold the same goods as then: only the dates have changed.
 */
export async function bookedOrders({ imports, records }: StockRepository, list: ImportList, rows: readonly PlannedRow[]) {
  const marks = orderMarks(list, rows);
  const cancelled = cancelledOrders(list, [...marks.values()]);
  const asked = [...marks.values(), ...cancelled.map(({ mark }) => mark)];
  const stored = await imports.ordersNumbered(asked.map((mark) => [mark.scope, dayIn(mark)]));
  const earlier = groupedBy(stored, ({ scope }) => scope);
  const sales = [...marks.keys()].filter(({ returns }) => !returns);
  const references = [...sales, ...cancelled].flatMap(({ reference }) => reference ?? []);
  const inLedger = new Set(await records.bookedReferences('SHIP', references));

  const ofSameDay = (mark: SaleMark) => earlier.get(mark.scope)?.find((other) => mayShareDay(mark, other));
  const hasGoodsOf = (mark: SaleMark, other = mark) => goodsIn(mark) === goodsIn(other);
  const onOtherDays = [...marks.values()].filter((mark) => earlier.has(mark.scope) && !ofSameDay(mark));
  const isReused = (among: readonly SaleMark[]) =>
    [...groupedBy(among, ({ scope }) => scope).values()].some((ofNumber) => new Set(ofNumber.map(dayIn)).size > 1);
  const alike = onOtherDays.filter((mark) => hasGoodsOf(mark, earlier.get(mark.scope)?.[0]));
  const redated =
    alike.length > 0 && alike.length * 2 >= onOtherDays.length && !isReused(stored) && !isReused([...marks.values()]);
  const isBooked = (mark: SaleMark, { reference = '', returns }: Partial<ListedRecord>) =>
    earlier.has(mark.scope) ? redated || Boolean(ofSameDay(mark)) : !returns && inLedger.has(reference);

  const booked = new Map(
    [...marks]
      .filter(([record, mark]) => isBooked(mark, record))
      .map(([record, mark]) => [record, !hasGoodsOf(mark, ofSameDay(mark))]),
  );
  const reasonFor = (record: ListedRecord) => (booked.get(record) ? 'Already booked, with other goods.' : 'Already booked.');
  return {
    drops: rows
      .filter(isNumbered)
      .filter(({ record }) => booked.has(record))
      .map((row): UnusedRow => ({ ...unused(row, 'leftOut', reasonFor(row.record)), booked: true })),
    outdated: {
      changed: [...booked].flatMap(([{ reference }, differs]) => (differs && reference) || []),
      cancelled: cancelled.flatMap(({ reference, mark }) => (isBooked(mark, { reference }) ? reference : [])),
    },
  };
}
