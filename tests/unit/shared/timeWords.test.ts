import { expect, test } from 'vitest';

import { dayHeading, dayInWords, timeLeft } from '@/shared/utils/timeWords';

const TODAY = '2027-01-06';

test.each([
  ['2027-01-06', 'Today'],
  ['2027-01-07', '1 day left'],
  ['2027-03-07', '60 days left'],
  ['2027-03-08', '2 months left'],
  ['2027-09-05', '7 months left'],
  ['2027-09-06', '8 months left'],
  ['2029-01-05', '23 months left'],
  ['2030-01-05', '2 years left'],
  ['2027-01-05', 'Yesterday'],
  ['2027-01-02', '4 days ago'],
  ['2026-07-06', '6 months ago'],
])('an expiry of %s reads "%s"', (expiry, words) => expect(timeLeft(expiry, TODAY)).toBe(words));

test('a day to come is not called left', () => expect(dayInWords('2027-01-09', TODAY)).toBe('In 3 days'));

test('a heading gives the year only where it is another', () => {
  const days = ['2027-01-06', '2027-01-05', '2027-01-04', '2026-12-31'];
  expect(days.map((day) => dayHeading(day, TODAY))).toEqual(['Today', 'Yesterday', 'Mon 4 Jan', 'Thu 31 Dec 2026']);
});
