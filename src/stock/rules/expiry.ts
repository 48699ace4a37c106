import { DISTANT_EXPIRY_YEARS, FIRST_EXPIRY_YEAR, LAST_EXPIRY_YEAR } from '@/config/limits';
import { addToDay, calendarDay, daysBetween, formatDay, type Day } from '@/shared/utils/day';

import { Refusal } from '../refusal';

export type ExpiryStatus = 'expired' | 'due' | 'later';

/** A lot is still good on its expiry day. */
export function isExpired(expiry: Day | null, today: Day): boolean {
  return expiry !== null && expiry < today;
}

/** The last expiry that counts as due. */
export function lastDueDay(today: Day, warnDays: number): Day {
  return addToDay(today, warnDays);
}

export function expiryStatus(expiry: Day | null, today: Day, warnDays: number): ExpiryStatus {
  if (isExpired(expiry, today)) return 'expired';
  return expiry !== null && expiry <= lastDueDay(today, warnDays) ? 'due' : 'later';
}

/** "D-5" five days before the expiry, "D-day" on it, "D+3" three days after. */
export function dValue(expiry: Day, today: Day): string {
  const days = daysBetween(today, expiry);
  return days === 0 ? 'D-day' : days > 0 ? `D-${days}` : `D+${-days}`;
}

export function formatExpiry(expiry: Day | null): string {
  return expiry === null ? 'No expiry' : formatDay(expiry);
}

export function checkExpiry(expiry: Day): Day | Refusal {
  const [, year = NaN, month = NaN, date = NaN] = (/^(\d{4})-(\d\d)-(\d\d)$/.exec(expiry) ?? []).map(Number);
  if (year < FIRST_EXPIRY_YEAR || year > LAST_EXPIRY_YEAR) {
    return new Refusal('invalid-date', `The date must start with a year from ${FIRST_EXPIRY_YEAR} to ${LAST_EXPIRY_YEAR}.`);
  }
  return calendarDay(year, month, date) ?? new Refusal('invalid-date', `${expiry} is not a real date.`);
}

/** A date that is allowed, but worth a second look. */
export function expiryWarning(expiry: Day, today: Day): string | null {
  if (isExpired(expiry, today)) return 'This date has already passed.';
  return expiry > addToDay(today, DISTANT_EXPIRY_YEARS, 'year')
    ? `This date is more than ${DISTANT_EXPIRY_YEARS} years away.`
    : null;
}
