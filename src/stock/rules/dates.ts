import { FIRST_EXPIRY_YEAR, LAST_EXPIRY_YEAR } from '@/config/limits';
import { calendarDay, lastDayOfMonth, type Day } from '@/shared/utils/day';
import type { DateOrder } from '@/shared/utils/region';

import { Refusal } from '../refusal';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
// A time with a zone could fall on another day here, unless it only marks the start or the end of the day.
const TIME = /(?:,? |t)(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?|(?:00:00:00|23:59:59)(?:\.\d+)? ?(?:z|utc|[+-]\d\d:?\d\d))$/;

/** Each order, with the way in which it writes the 31st of May 2027. */
export const DATE_STYLES: Record<DateOrder, { name: string; pattern: string; example: string }> = {
  dayFirst: { name: 'Day first', pattern: 'DDMMYY', example: '310527' },
  monthFirst: { name: 'Month first', pattern: 'MMDDYY', example: '053127' },
  yearFirst: { name: 'Year first', pattern: 'YYMMDD', example: '270531' },
};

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

function monthNumber(month: string): number {
  return /\d/.test(month) ? Number(month) : MONTHS.findIndex((name) => name.startsWith(month)) + 1;
}

/** Without a day, the month's last. */
function dayFrom(year: string, month: string, date?: string): Day | Refusal {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  if (fullYear < FIRST_EXPIRY_YEAR || fullYear > LAST_EXPIRY_YEAR) {
    return new Refusal('invalid-date', `The date must have a year from ${FIRST_EXPIRY_YEAR} to ${LAST_EXPIRY_YEAR}.`);
  }
  const number = monthNumber(month);
  const day = date === undefined ? lastDayOfMonth(fullYear, number) : calendarDay(fullYear, number, Number(date));
  const written = [`year ${fullYear}`, `month ${month}`, date && `day ${date}`].filter(Boolean).join(', ');
  return day ?? new Refusal('invalid-date', `That is not a real date: ${written}.`);
}

/** Forms that tell their own order, each with the places of its year, month and day. */
const FORMS: readonly [form: RegExp, year: number, month: number, date?: number][] = [
  [/^(20\d\d)(0[1-9]|1[0-2])(\d\d)$/, 1, 2, 3],
  [/^(\d{4}) (\d\d?|[a-z]{3,}) (\d\d?)$/, 1, 2, 3],
  [/^(\d\d?) ([a-z]{3,}) (\d\d|\d{4})$/, 3, 2, 1],
  [/^([a-z]{3,}) (\d\d?) (\d\d|\d{4})$/, 3, 1, 2],
  [/^(\d\d?|[a-z]{3,}) (\d{4})$/, 2, 1],
  [/^(\d{4}) (\d\d|[a-z]{3,})$/, 1, 2],
];

const OPEN_FORMS = [/^(\d\d?) (\d\d?) (\d\d|\d{4})$/, /^(\d\d)(\d\d)(\d\d|20\d\d)$/];

type Unordered = [string, string, string];

/** The three numbers of a date that does not tell its own order, such as 03/04/2027 or 030427. */
export function unorderedParts(text: string): Unordered | null {
  const parts = partsOf(text);
  if (FORMS.some(([form]) => form.test(parts))) return null;
  const [, first, second, third] = OPEN_FORMS.map((form) => form.exec(parts)).find(Boolean) ?? [];
  return first && second && third ? [first, second, third] : null;
}

/** A year of four digits at the end cannot come first, and is read day first, as most imported goods print it. */
export function inOrder([first, second, third]: Unordered, order: DateOrder): Day | Refusal {
  if (order === 'yearFirst' && third.length === 2) return dayFrom(first, second, third);
  return order === 'monthFirst' ? dayFrom(third, first, second) : dayFrom(third, second, first);
}

/** The one reader of dates, typed or imported. `order` settles those that do not tell their own. Null for text that is no date. */
export function dateIn(text: string, order: DateOrder): Day | Refusal | null {
  const parts = partsOf(text);
  for (const [form, year, month, date] of FORMS) {
    const found = form.exec(parts);
    if (found) return dayFrom(found[year] ?? '', found[month] ?? '', date === undefined ? undefined : found[date]);
  }
  // 05/2027 from a number pad. With the month first, those digits are a whole date.
  const [, monthAlone, itsYear] = /^(0[1-9]|1[0-2])(20\d\d)$/.exec(parts) ?? [];
  if (monthAlone && itsYear && order !== 'monthFirst') return dayFrom(itsYear, monthAlone);
  const unordered = unorderedParts(text);
  if (unordered) return inOrder(unordered, order);
  const [, year, month, date] = /^(\d{4})(\d\d)(\d\d)$/.exec(parts) ?? [];
  return year && month ? dayFrom(year, month, date) : null;
}

/** As `dateIn`, with advice for text that is no date. */
export function readDate(text: string, order: DateOrder): Day | Refusal {
  const advice = `Type the date as ${DATE_STYLES[order].example} or 20270531 for 31 May 2027, or as 05/2027 for the end of a month.`;
  return dateIn(text, order) ?? new Refusal('invalid-date', advice);
}
