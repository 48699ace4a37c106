import { formatDay, lastDayOfMonth, type Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { checkExpiry } from '@/stock/rules/expiry';

import { shownText, type Cell } from './types';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateStyle {
  order: DateOrder;
  /** The spreadsheet took day for month in the cells that it made dates. */
  swapCells?: boolean;
}

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const NO_EXPIRY = /^(none|no[ -]?expiry)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
// A time with a zone could fall on another day here, unless it only marks the start or the end of the day.
const TIME = /(?:,? |t)(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?|(?:00:00:00|23:59:59)(?:\.\d+)? ?(?:z|utc|[+-]\d\d:?\d\d))$/;

/** A date's numbers and words, with one space between them. */
function partsOf(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .replace(/[\s.,/\u2010-\u2015年月日년월일-]+/g, ' ')
    .trim();
}

/** The three numbers of a date that does not tell its own order, such as 03/04/2027. */
export function unorderedParts(text: string): [string, string, string] | null {
  const [, first, second, third] = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/.exec(partsOf(text)) ?? [];
  return first && second && third ? [first, second, third] : null;
}

function monthNumber(month: string): number {
  return /\d/.test(month) ? Number(month) : MONTHS.findIndex((name) => name.startsWith(month)) + 1;
}

/** Without a day, the month's last. */
function dayFrom(year: string, month: string, date?: string): Day | Refusal {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = date ?? lastDayOfMonth(Number(fullYear), monthNumber(month))?.slice(-2) ?? '';
  return checkExpiry([fullYear, ...[String(monthNumber(month)), day].map((part) => part.padStart(2, '0'))].join('-'));
}

export function inOrder([first, second, third]: [string, string, string], order: DateOrder): Day | Refusal {
  if (order === 'yearFirst' && third.length === 2) return dayFrom(first, second, third);
  return order === 'monthFirst' ? dayFrom(third, first, second) : dayFrom(third, second, first);
}

/** Forms that tell their own order, each with the places of its year, month and day. */
const FORMS: readonly [form: RegExp, year: number, month: number, date?: number][] = [
  [/^(\d{4})(\d\d)(\d\d)$/, 1, 2, 3],
  [/^(\d{4}) (\d\d?|[a-z]{3,}) (\d\d?)$/, 1, 2, 3],
  [/^(\d\d?) ([a-z]{3,}) (\d\d|\d{4})$/, 3, 2, 1],
  [/^([a-z]{3,}) (\d\d?) (\d\d|\d{4})$/, 3, 1, 2],
  [/^(\d\d?|[a-z]{3,}) (\d{4})$/, 2, 1],
  [/^(\d{4}) (\d\d|[a-z]{3,})$/, 1, 2],
];

function dayInText(text: string, order: DateOrder): Day | Refusal {
  const parts = partsOf(text);
  for (const [form, year, month, date] of FORMS) {
    const found = form.exec(parts);
    if (found) return dayFrom(found[year] ?? '', found[month] ?? '', date === undefined ? undefined : found[date]);
  }
  const unordered = unorderedParts(text);
  if (unordered) return inOrder(unordered, order);
  const advice = /^\d{5}$/.test(parts) ? 'Format the column as dates and save again.' : 'Write it as 2027-05-31, or as “none”.';
  return new Refusal('invalid-date', `“${text}” is not a whole date. ${advice}`);
}

export const swapped = (day: Day): Day => formatDay(day, 'YYYY-DD-MM');

/** Gives the reader of one column's cells. Null is "no expiry". A list repeats few dates, so each is worked out once. */
export function expiryReader({ order, swapCells }: DateStyle): (cell: Cell) => Day | null | Refusal {
  const known = new Map<string, Day | Refusal>();
  return (cell) => {
    const stored = typeof cell === 'string' ? undefined : cell.day;
    const text = stored
      ? swapCells
        ? swapped(stored)
        : stored
      : typeof cell === 'string'
        ? shownText(cell)
        : String(cell.value);
    if (NO_EXPIRY.test(text.toLowerCase())) return null;
    const day = known.get(text) ?? dayInText(text, order);
    known.set(text, day);
    return day;
  };
}
