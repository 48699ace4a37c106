import type { GridRow, NumberCell } from '@/features/spreadsheet/types';
import { formatDay, type Day } from '@/shared/utils/day';
import type { DateOrder } from '@/shared/utils/region';
import { Refusal } from '@/stock/refusal';
import { inOrder, unorderedParts } from '@/stock/rules/dates';

import { swapped, withoutZone, type DateStyle } from './dates';
import { Question, type Answers } from './types';

const ORDER_NAMES: Record<DateOrder, string> = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };
const ORDERS = Object.keys(ORDER_NAMES) as DateOrder[];

/** A date whose order is open, with the day that each order makes of it. */
interface Written extends Partial<Record<DateOrder, Day>> {
  line: number;
  text: string;
  hasShortYear: boolean;
}

function writtenDates(rows: readonly GridRow[], column: number): Written[] {
  const seen = new Set<string>();
  return rows.flatMap(({ line, cells }) => {
    const text = cells[column];
    if (typeof text !== 'string' || seen.has(text)) return [];
    seen.add(text);
    const parts = unorderedParts(withoutZone(text));
    if (!parts) return [];
    const days = ORDERS.map((order) => [order, inOrder(parts, order)]).filter(([, day]) => !(day instanceof Refusal));
    return days.length > 0 ? [{ line, text: text.trim(), hasShortYear: parts[2].length === 2, ...Object.fromEntries(days) }] : [];
  });
}

/** The orders that the column as a whole allows. 27.05.31 may start with its year, if that puts the dates nearer to today. */
function possibleOrders(dates: readonly Written[], today: Day): DateOrder[] {
  const fits = (order: DateOrder) => dates.every((date) => date[order]);
  const yearLast = (['dayFirst', 'monthFirst'] as const).filter(fits);
  const orders: DateOrder[] = yearLast.length > 0 ? yearLast : ['dayFirst', 'monthFirst'];
  const yearsOff = (day = today) => Math.abs(parseInt(day) - parseInt(today));
  const furthest = (dayOf: (date: Written) => Day | undefined) => Math.max(...dates.map((date) => yearsOff(dayOf(date))));
  const mayBeYearFirst =
    dates.every((date) => date.hasShortYear && date.yearFirst) &&
    furthest((date) => date.yearFirst) < furthest((date) => date.dayFirst ?? date.monthFirst);
  return mayBeYearFirst ? [...orders, 'yearFirst'] : orders;
}

function findOrder(dates: readonly Written[], today: Day, id: string, answers: Answers): DateOrder | Question {
  const orders = possibleOrders(dates, today);
  const disputed = dates.filter((date) => new Set(orders.map((order) => date[order])).size > 1);
  const example = disputed.find((date) => orders.every((order) => date[order])) ?? disputed[0];
  if (!example) return orders[0] ?? 'dayFirst';
  return (
    orders.find((order) => order === answers[id]) ??
    new Question(
      id,
      `Row ${example.line} has the date ${example.text}, and the other dates do not settle the order of day and month. Which is it?`,
      orders.map((order) => {
        const day = example[order];
        return { value: order, label: ORDER_NAMES[order] + (day ? `: ${formatDay(day)}` : '') };
      }),
    )
  );
}

/**
 * A spreadsheet of the other region turns 03/04/2027 into the wrong day, and leaves 31/12/2027 as text. Its trace is a
 * column in which only the dates that it could not swap are text.
 */
function suspectCell(rows: readonly GridRow[], column: number, dates: readonly Written[]) {
  if (dates.length === 0 || dates.some((date) => date.dayFirst && date.monthFirst)) return undefined;
  const stored = rows.flatMap(({ line, cells }) => {
    const day = (cells[column] as Partial<NumberCell> | undefined)?.day;
    return day ? [{ line, day }] : [];
  });
  return stored.every(({ day }) => Number(day.slice(-2)) <= 12) ? stored.find(({ day }) => swapped(day) !== day) : undefined;
}

/** How a column writes its dates. It is asked for only where a date depends on it, and `topic` keeps the columns' answers apart. */
export function findDateStyle(
  rows: readonly GridRow[],
  column: number | undefined,
  topic: 'date' | 'day',
  today: Day,
  answers: Answers,
): DateStyle | Question {
  if (column === undefined) return { order: 'dayFirst' };
  const dates = writtenDates(rows, column);
  const order = findOrder(dates, today, `${topic}Order`, answers);
  if (order instanceof Question) return order;
  const suspect = suspectCell(rows, column, dates);
  const answer = answers[`${topic}Cells`];
  if (!suspect || answer) return { order, swapCells: Boolean(suspect) && answer === 'swapped' };
  return new Question(
    `${topic}Cells`,
    `Some dates are text and some are not, so the spreadsheet may have swapped day and month. Which date is row ${suspect.line}?`,
    [
      { value: 'asStored', label: formatDay(suspect.day) },
      { value: 'swapped', label: formatDay(swapped(suspect.day)) },
    ],
  );
}
