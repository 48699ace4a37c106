import { str as crc32 } from 'crc-32';

import { groupedBy } from '@/shared/utils/groups';
import { sumOf } from '@/shared/utils/numbers';
import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { SaleMark } from '../ports/imports';
import { namingKey } from './choices';
import { isGood, unused, type ListedRecord, type OutdatedOrder, type PlannedRow, type Repeat, type UnusedRow } from './planned';
import type { ImportList, RowValues } from './types';

type NumberedRow = PlannedRow & { record: ListedRecord & { reference: string } };

export const isNumbered = (row: PlannedRow): row is NumberedRow => row.record?.reference !== undefined;

/** The day's first receipt, on a till that starts its numbers afresh: "1", "0001" or "2-001". */
const FIRST_NUMBER = /(^|\D)0*1$/;
/** So many receipts, all with the goods that their numbers had on another day, are hardly chance. */
const TOO_MANY_ALIKE = 3;
const REDATED = 'This order number was booked for another day.';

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

function goodsOf(rows: readonly PlannedRow[]): OutdatedOrder['goods'] {
  if (rows.some((row) => row.status === 'error')) return null;
  return [...groupedBy(rows.filter(isGood), (row) => row.item)].map(([item, own]) => ({
    item,
    qty: sumOf(own, (row) => row.shipped ?? 0),
  }));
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
 * The rows of orders that are booked already, by an import or by hand, and the booked orders that the list shows as
 * changed or cancelled since.
 *
 * Some tills start their numbers afresh each day, so numbers that were booked for another day are new orders. Where they
 * look like the same orders under other dates, their rows are given as `repeats`, which the owner is asked about.
 */
export async function bookedOrders({ imports, records }: StockRepository, list: ImportList, rows: readonly PlannedRow[]) {
  const marks = orderMarks(list, rows);
  const cancelled = cancelledOrders(list, [...marks.values()]);
  const asked = [...marks.values(), ...cancelled.map(({ mark }) => mark)];
  const stored = await imports.ordersNumbered(asked.map((mark) => [mark.scope, dayIn(mark)]));
  const earlier = groupedBy(stored, ({ scope }) => scope);
  const sales = [...marks.keys()].filter(({ returns }) => !returns);
  const references = [...sales, ...cancelled].flatMap(({ reference }) => reference ?? []);
  const inLedger = new Map((await records.bookedReferences('SHIP', references)).map(({ reference, id }) => [reference, id]));

  const ofSameDay = (mark: SaleMark) => earlier.get(mark.scope)?.find((other) => mayShareDay(mark, other));
  const hasGoodsOf = (mark: SaleMark, other = mark) => goodsIn(mark) === goodsIn(other);
  const onOtherDays = [...marks.values()].filter((mark) => earlier.has(mark.scope) && !ofSameDay(mark));
  const isReused = (among: readonly SaleMark[]) =>
    [...groupedBy(among, ({ scope }) => scope).values()].some((ofNumber) => new Set(ofNumber.map(dayIn)).size > 1);
  const alike = onOtherDays.filter((mark) => hasGoodsOf(mark, earlier.get(mark.scope)?.[0]));
  const areAlike = onOtherDays.some(({ scope }) => FIRST_NUMBER.test(scope))
    ? alike.length === onOtherDays.length && alike.length >= TOO_MANY_ALIKE
    : alike.length * 2 >= onOtherDays.length;
  const redated = new Set(areAlike && !isReused(stored) && !isReused([...marks.values()]) ? onOtherDays : []);
  const bookedId = (mark: SaleMark, { reference = '', returns }: Partial<ListedRecord>) =>
    earlier.has(mark.scope) ? ofSameDay(mark)?.id : returns ? undefined : inLedger.get(reference);

  const booked = new Map(
    [...marks].flatMap(([record, mark]) => {
      const id = bookedId(mark, record);
      return id === undefined ? [] : [[record, { id, differs: !hasGoodsOf(mark, ofSameDay(mark)) }] as const];
    }),
  );
  const rowsOf = groupedBy(rows, (row) => row.record);
  const reasonFor = (record: ListedRecord) =>
    booked.get(record)?.differs ? 'Already booked, with other goods.' : 'Already booked.';
  return {
    drops: rows
      .filter(isNumbered)
      .filter(({ record }) => booked.has(record))
      .map((row): UnusedRow => ({ ...unused(row, 'leftOut', reasonFor(row.record)), booked: true })),
    repeats: rows.filter(isNumbered).flatMap((row): [number, Repeat][] => {
      const mark = marks.get(row.record);
      const before = mark && isGood(row) && redated.has(mark) && earlier.get(mark.scope)?.[0];
      return before ? [[row.line, { at: before.at, reason: REDATED }]] : [];
    }),
    outdated: [
      ...cancelled.flatMap(({ reference, mark }): OutdatedOrder[] => {
        const id = bookedId(mark, { reference });
        return id === undefined ? [] : [{ id, reference, now: 'cancelled', goods: [] }];
      }),
      ...[...booked].flatMap(([record, { id, differs }]): OutdatedOrder[] => {
        const now = record.returns ? 'refundChanged' : 'changed';
        return differs ? [{ id, reference: record.reference ?? '', now, goods: goodsOf(rowsOf.get(record) ?? []) }] : [];
      }),
    ],
  };
}
