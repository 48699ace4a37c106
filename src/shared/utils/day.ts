import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day, `YYYY-MM-DD`. Days compare as text, and are never instants. */
export type Day = string;

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day that the phone's calendar shows at an instant. */
export function localDay(instant: Date | string): Day {
  return dayjs(instant).format(DAY_FORMAT);
}

/** The instant at which a day begins on the phone. */
export function startOfDay(day: Day): Date {
  return dayjs(day).toDate();
}

/** The day with these parts, or null where the calendar has none. Months count from 1. */
export function calendarDay(year: number, month: number, date: number): Day | null {
  // A date that the month lacks rolls over into another. An import checks thousands, so this does without dayjs.
  const instant = new Date(Date.UTC(year, month - 1, date));
  const exists = instant.getUTCFullYear() === year && instant.getUTCMonth() === month - 1 && instant.getUTCDate() === date;
  return exists && year <= 9999 ? instant.toISOString().slice(0, 10) : null;
}

export function lastDayOfMonth(year: number, month: number): Day | null {
  const first = calendarDay(year, month, 1);
  return first && dayjs.utc(first).endOf('month').format(DAY_FORMAT);
}

// Arithmetic runs in UTC, where every day has 24 hours, so daylight saving cannot shift a result.
export function addToDay(day: Day, amount: number, unit: 'day' | 'month' | 'year' = 'day'): Day {
  return dayjs.utc(day).add(amount, unit).format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Whole calendar months. */
export function monthsBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'month');
}

/** "31 May 2027": the month is a word, so no reader can swap it with the day. */
export function formatDay(day: Day, pattern = 'D MMM YYYY'): string {
  return dayjs.utc(day).format(pattern);
}

export function formatInstant(instant: Date | string): string {
  return dayjs(instant).format('D MMM YYYY, HH:mm');
}
