import { addToDay, daysBetween, formatDay, monthsBetween, type Day } from './day';
import { countOf } from './numbers';

/** Up to here a span is told in days, which is how a shop thinks of the next two months. */
const MOST_DAYS = 60;
const MOST_MONTHS = 23;

/** Rounded down, so that food never seems to have longer than it has. */
function span(from: Day, to: Day): string {
  const days = daysBetween(from, to);
  if (days <= MOST_DAYS) return countOf(days, 'day');
  const months = monthsBetween(from, to);
  return months <= MOST_MONTHS ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year');
}

/** "Today", "Yesterday", "4 days ago", "In 3 months". */
export function dayInWords(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day > today) return `In ${span(today, day)}`;
  return daysBetween(day, today) === 1 ? 'Yesterday' : `${span(day, today)} ago`;
}

/** How an expiry stands: "7 months left", "1 day left", "Today", "4 days ago". */
export function timeLeft(expiry: Day, today: Day): string {
  return expiry > today ? `${span(today, expiry)} left` : dayInWords(expiry, today);
}

/** A day that heads a list: "Today", "Yesterday", "Mon 4 Jan", and with its year where that is another. */
export function dayHeading(day: Day, today: Day): string {
  if (day === today || day === addToDay(today, -1)) return dayInWords(day, today);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY');
}
