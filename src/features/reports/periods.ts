import { MAX_DAILY_BARS, MAX_REPORT_YEARS, MAX_WEEKLY_BARS } from '@/config/reports';
import { addToDay, daysBetween, formatDay, type Day } from '@/shared/utils/day';

/** Local days, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export type Step = 'day' | 'week' | 'month';

const A_MONDAY = '2001-01-01';

/** The day, the week from Monday, or the calendar month that `day` is in. */
export function periodAround(day: Day, step: Step): Period {
  if (step === 'day') return { from: day, to: day };
  if (step === 'week') {
    const from = addToDay(A_MONDAY, Math.floor(daysBetween(A_MONDAY, day) / 7) * 7);
    return { from, to: addToDay(from, 6) };
  }
  const from = `${day.slice(0, 8)}01`;
  return { from, to: addToDay(addToDay(from, 1, 'month'), -1) };
}

/** `period` with one end on `day`. The other end follows where the two would cross, or lie too far apart. */
export function withEnd(period: Period, end: keyof Period, day: Day): Period {
  const within = (value: Day, least: Day, most: Day) => (value < least ? least : value > most ? most : value);
  return end === 'from'
    ? { from: day, to: within(period.to, day, addToDay(day, MAX_REPORT_YEARS, 'year')) }
    : { from: within(period.from, addToDay(day, -MAX_REPORT_YEARS, 'year'), day), to: day };
}

export function stepOf({ from, to }: Period): Step {
  const days = daysBetween(from, to) + 1;
  return days <= MAX_DAILY_BARS ? 'day' : days <= MAX_WEEKLY_BARS * 7 ? 'week' : 'month';
}

/** The parts of a period that each get a pair of bars. The first and the last are cut to fit it. */
export function partsOf(period: Period): Period[] {
  const step = stepOf(period);
  const parts: Period[] = [];
  for (let from = period.from; from <= period.to;) {
    const { to } = periodAround(from, step);
    parts.push({ from, to: to < period.to ? to : period.to });
    from = addToDay(to, 1);
  }
  return parts;
}

/** "10 Mar 2027", "March 2027", "8–14 Mar 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatPeriod({ from, to }: Period): string {
  const month = periodAround(from, 'month');
  if (from === to) return formatDay(from);
  if (from === month.from && to === month.to) return formatDay(from, 'MMMM YYYY');
  if (to <= month.to) return `${formatDay(from, 'D')}–${formatDay(to)}`;
  return `${formatDay(from, from.slice(0, 4) === to.slice(0, 4) ? 'D MMM' : undefined)} – ${formatDay(to)}`;
}

const isMonth = ({ from, to }: Period) => from.endsWith('-01') && to === periodAround(from, 'month').to;

/** `count` periods like this one, each straight after the last, that end with it. */
export function periodsUpTo(period: Period, count: number): Period[] {
  const days = daysBetween(period.from, period.to) + 1;
  return Array.from({ length: count }, (_, index) => {
    const shift = index + 1 - count;
    if (isMonth(period)) return periodAround(addToDay(period.from, shift, 'month'), 'month');
    return { from: addToDay(period.from, shift * days), to: addToDay(period.to, shift * days) };
  });
}
