import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatPeriod, partsOf, periodAround, stepOf, withEnd } from '@/features/reports/periods';
import { addToDay } from '@/shared/utils/day';

test.each([
  ['2027-03-08', 'week', '8–14 Mar 2027'],
  ['2027-03-14', 'week', '8–14 Mar 2027'],
  ['2027-03-31', 'week', '29 Mar – 4 Apr 2027'],
  ['2027-01-01', 'week', '28 Dec 2026 – 3 Jan 2027'],
  ['2000-06-15', 'week', '12–18 Jun 2000'],
  ['2028-02-29', 'month', 'February 2028'],
  ['2027-03-10', 'day', '10 Mar 2027'],
])('%s is in the %s %s', (day, step, words) => expect(formatPeriod(periodAround(day, step))).toBe(words));

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-12-31', 'week'],
  ['2028-06-30', 'month'],
])('from 1 January 2027 to %s, there are bars per %s', (to, step) => expect(stepOf({ from: '2027-01-01', to })).toBe(step));

test('the parts of any period cover each of its days once', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.oneof(fc.nat(40), fc.nat(3660)), (start, days) => {
      const period = { from: addToDay('2020-01-01', start), to: addToDay('2020-01-01', start + days) };
      const parts = partsOf(period);
      expect([...parts.map((part) => part.from), addToDay(period.to, 1)]).toEqual([
        period.from,
        ...parts.map((part) => addToDay(part.to, 1)),
      ]);
      expect(parts.filter((part) => part.to < part.from)).toEqual([]);
    }),
    { seed: 5 },
  );
});

test('moving one end takes the other along where they would cross or lie over ten years apart', () => {
  const march = { from: '2027-03-01', to: '2027-03-31' };
  expect(withEnd(march, 'from', '2027-02-01')).toEqual({ from: '2027-02-01', to: '2027-03-31' });
  expect(withEnd(march, 'from', '2027-04-05')).toEqual({ from: '2027-04-05', to: '2027-04-05' });
  expect(withEnd(march, 'to', '2027-02-01')).toEqual({ from: '2027-02-01', to: '2027-02-01' });
  expect(withEnd(march, 'from', '2001-01-01')).toEqual({ from: '2001-01-01', to: '2011-01-01' });
});
