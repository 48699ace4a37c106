import { UNDATED_REPEAT_MONTHS } from '@/config/import';
import { addToDay, type Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { sumOf } from '@/shared/utils/numbers';
import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import type { EarlierSale, SaleMark } from '../ports/imports';
import { namingKey } from './choices';
import { isNumbered } from './orderNumbers';
import { isGood, unused, type GoodRow, type PlannedRow, type Repeat, type UnusedRow } from './planned';
import { findRepeats } from './repeats';
import type { ImportList } from './types';

const undatedScope = (day: Day) => `undated ${day.slice(0, 7)}`;
const undatedScopes = (today: Day) =>
  Array.from({ length: UNDATED_REPEAT_MONTHS }, (_, months) => undatedScope(addToDay(today, -months, 'month')));

/**
 * Gives what is stored of a booked row without a number, so that a later list is known to hold it again. It goes by what the list says, since
 * the same file comes again without the owner's mends.
 */
export function saleMarker(list: ImportList, today: Day): (row: GoodRow) => SaleMark {
  const listed = new Map(list.rows.map((row) => [row.line, row.values]));
  return (row) => {
    const { qty, cases, unit = '', day } = { ...row.values, ...listed.get(row.line) };
    return { scope: day ?? undatedScope(today), key: `${row.item.id} ${qty ?? `${cases} cases`} ${foldText(unit)}` };
  };
}

/** A mark's quantity, and the rest of it: what is counted, and in which unit. */
function partsOf(key: string) {
  const [itemId, amount, ...unit] = key.split(' ');
  return { amount: Number(amount), what: [itemId, ...unit].join(' ') };
}

/** Weights that cancel leave a float's dust. */
const withoutDust = (amount: number) => Number(amount.toFixed(9));

const totalOf = (marks: readonly SaleMark[]) => withoutDust(sumOf(marks, ({ key }) => partsOf(key).amount));

/** The scope of the marks that say how much of a row was not booked, since earlier imports had. */
const deductedScope = (scope: string) => `less ${scope}`;

/** A row's mark and, for a total of which only the difference was booked, one for the rest. An item's marks add up to what is booked. */
export function withDeduction(mark: SaleMark, { shipped = 0, earlierTotal }: GoodRow): SaleMark[] {
  if (!earlierTotal) return [mark];
  const [itemId, amount, ...unit] = mark.key.split(' ');
  const deducted = (-Number(amount) * earlierTotal) / (shipped + earlierTotal);
  return [mark, { scope: deductedScope(mark.scope), key: [itemId, deducted, ...unit].join(' ') }];
}

/** Each item's marks, the latest first. */
const byItem = (sales: readonly EarlierSale[]) =>
  groupedBy(
    [...sales].sort((a, b) => b.importId - a.importId),
    ({ key }) => partsOf(key).what,
  );

/** For each item, the marks of the latest import that had it. */
const latestTotals = (sales: readonly EarlierSale[]) =>
  [...byItem(sales).values()].flatMap((own) => own.filter(({ importId }) => importId === own[0]?.importId));

/** A day with one row for each item is a summary, which a later export gives again with the rest of the day in it. */
const isSummary = (rows: readonly GoodRow[]) => new Set(rows.map((row) => namingKey(row.values))).size === rows.length;

interface KnownTotal {
  row: GoodRow;
  repeat: Repeat;
  /** The row is one of several that make up its item's total. */
  shared: boolean;
  /** The item's rows look like repeats, but less than their total is booked: after an undo, for one. */
  short: boolean;
}

/** The rows of a summary whose item has a total in `earlier`. Where a till has several names for an item, they fill up in turn. */
function knownTotals(rows: readonly GoodRow[], keyOf: (row: GoodRow) => string, earlier: readonly EarlierSale[]): KnownTotal[] {
  const totals = byItem(earlier);
  const amountOf = (row: GoodRow) => partsOf(keyOf(row)).amount;
  // A quantity that the owner has typed in the preview is booked as typed.
  const isMended = (row: GoodRow) => amountOf(row) !== (row.values.qty ?? row.values.cases);
  return [...groupedBy(rows, (row) => partsOf(keyOf(row)).what)].flatMap(([what, own]) => {
    const marks = totals.get(what) ?? [];
    const [latest] = marks;
    const total = totalOf(marks);
    // A mark does not say which pack its row named, so cases and single ones cannot be added up.
    const packs = new Set(own.map((row) => withoutDust((row.shipped ?? 0) / amountOf(row))));
    if (!latest || packs.size > 1 || own.some((row) => total * amountOf(row) <= 0 || isMended(row))) return [];
    const isLatest = (row: GoodRow) => marks.some(({ key, importId }) => importId === latest.importId && key === keyOf(row));
    // A mark does not say which name its row had either, so one name's new figure may equal another's old one.
    const isSeen = (row: GoodRow) => marks.some(({ key }) => key === keyOf(row));
    const short = own.every(own.length > 1 ? isSeen : isLatest) && total / withoutDust(sumOf(own, amountOf)) < 1;
    let rest = total;
    return [...own.filter(isLatest), ...own.filter((row) => !isLatest(row))].map((row, index) => {
      const share = Math.min(rest / amountOf(row), index === own.length - 1 ? Infinity : 1);
      rest = withoutDust(rest - share * amountOf(row));
      return { row, repeat: { at: latest.at, share }, shared: own.length > 1, short };
    });
  });
}

/** An import marks only the totals that it changed. Gives each day's last summary whole, under an id that no import has. */
function lastSummaries(sales: readonly EarlierSale[]): EarlierSale[] {
  return [...groupedBy(sales, ({ day }) => day).values()].flatMap((ofDay, index) =>
    latestTotals(ofDay).map((sale) => ({ ...sale, importId: -1 - index })),
  );
}

/** The repeats among the rows of one day, or among those that give no day. */
function repeatsAmong(
  rows: readonly GoodRow[],
  keyOf: (row: GoodRow) => string,
  earlier: readonly EarlierSale[],
  deductions: readonly EarlierSale[],
  dated: boolean,
) {
  const equalTo = (sales: readonly EarlierSale[]) =>
    findRepeats(
      rows,
      keyOf,
      [...groupedBy(sales, (sale) => sale.importId).values()].flatMap((own) =>
        // A dated export may have been made before that day was over.
        own.map((sale) => ({ ...sale, importRows: own.length, partial: sale.partial || dated })),
      ),
    );
  if (earlier.length === 0 || !isSummary(rows)) return [...equalTo(earlier)];
  const equal = equalTo(dated ? earlier : [...earlier, ...lastSummaries(earlier)]);
  // Totals without a day are those of the day on which they are booked, unless the whole list has been here before.
  const isSameDay = ({ day }: EarlierSale) => dated || day === rows[0]?.record?.day;
  const isKnown = equal.size === rows.length;
  const totals = knownTotals(rows, keyOf, [...earlier, ...deductions].filter(isSameDay)).filter(({ short }) => short || !isKnown);
  const repeats = isKnown || totals.length === 0 ? equal : equalTo(earlier.filter(isSameDay));
  for (const { row, repeat, shared, short } of totals) {
    if (shared || short || !repeats.has(row)) repeats.set(row, repeat);
  }
  return [...repeats].filter(([, { share }]) => share !== 0);
}

/** The rows without a number that repeat an earlier import, by line. Each day is compared by itself. */
export async function repeatedSales(
  { imports }: StockRepository,
  list: ImportList,
  rows: readonly GoodRow[],
  today: Day,
): Promise<Map<number, Repeat>> {
  const markOf = saleMarker(list, today);
  const byScope = groupedBy(
    rows.filter((row) => !isNumbered(row)),
    (row) => markOf(row).scope,
  );
  const undated = undatedScopes(today);
  const scopes = new Set([...byScope.keys(), ...(byScope.has(undatedScope(today)) ? undated : [])]);
  const stored = groupedBy(await imports.salesIn([...scopes, ...[...scopes].map(deductedScope)]), ({ scope }) => scope);
  const marksIn = (own: readonly string[]) => own.flatMap((scope) => stored.get(scope) ?? []);
  const keyOf = (row: GoodRow) => markOf(row).key;
  return new Map(
    [...byScope]
      .flatMap(([scope, ofScope]) => {
        const dated = !undated.includes(scope);
        const compared = dated ? [scope] : undated;
        return repeatsAmong(ofScope, keyOf, marksIn(compared), marksIn(compared.map(deductedScope)), dated);
      })
      .map(([row, repeat]) => [row.line, repeat]),
  );
}

/** The last day with imported totals, where a summary without a day may be a later export of it: it has them all, and more. */
export async function continuedDay(
  { imports }: StockRepository,
  list: ImportList,
  planned: readonly PlannedRow[],
  today: Day,
): Promise<Day | undefined> {
  const rows = planned.filter(isGood);
  if (rows.length === 0 || rows.some((row) => isNumbered(row) || row.values.day) || !isSummary(rows)) return undefined;
  const earlier = await imports.salesIn(undatedScopes(today));
  const day = [...new Set(earlier.map((sale) => sale.day))].sort().at(-1);
  if (day === undefined || day >= today) return undefined;
  const before = latestTotals(earlier.filter((sale) => sale.day === day));
  const marks = rows.map(saleMarker(list, today));
  const now = groupedBy(marks, ({ key }) => partsOf(key).what);
  const fallen = [...byItem(before)].filter(([what, own]) => totalOf(now.get(what) ?? []) < totalOf(own));
  // A row with an error may be an item that seems to be missing.
  const errors = planned.filter(({ status }) => status === 'error').length;
  const mayHaveAll = fallen.length <= errors && fallen.every(([what]) => !now.has(what));
  return mayHaveAll && (fallen.length > 0 || totalOf(marks) > totalOf(before)) ? day : undefined;
}

/** The sound rows of numbered orders that have a bad one. An order is booked whole or not at all. */
export function heldBack(rows: readonly PlannedRow[]): UnusedRow[] {
  const spoilt = new Map(rows.filter((row) => isNumbered(row) && row.status === 'error').map((row) => [row.record, row.line]));
  return rows
    .filter((row) => isGood(row) && spoilt.has(row.record))
    .map((row) => ({ ...unused(row, 'error', `Waits for row ${spoilt.get(row.record)} of this order.`), heldBack: true }));
}
