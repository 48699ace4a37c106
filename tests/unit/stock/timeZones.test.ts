import { afterAll, expect, test } from 'vitest';

import { addToDay, daysBetween, localDay, startOfDay } from '@/shared/utils/day';
import { ship } from '@/stock/commands/ship';
import { dValue, expiryStatus } from '@/stock/rules/expiry';

import { openShop } from '../../support/shop';

const ownZone = process.env.TZ;
afterAll(() => void (ownZone === undefined ? delete process.env.TZ : (process.env.TZ = ownZone)));

// Each day but the last is one on which the clocks change there. Santiago's has no midnight.
const ZONES = [
  ['America/Los_Angeles', '2027-03-14', 420],
  ['America/Santiago', '2027-09-05', 180],
  ['Europe/Berlin', '2027-10-31', -60],
  ['Pacific/Auckland', '2027-04-04', -720],
  ['Asia/Kathmandu', '2027-03-10', -345],
];

test.each(ZONES)('in %s, a lot is good until the end of %s and no longer', async (zone, day, offsetAtNoon) => {
  process.env.TZ = zone;
  expect(new Date(`${day}T12:00`).getTimezoneOffset()).toBe(offsetAtNoon);

  const shop = await openShop({ today: addToDay(day, -1) });
  const itemId = await shop.stock('Feta', ['F1', day, 5]);
  const nextMidnight = startOfDay(addToDay(day, 1)).getTime();
  shop.clock.set(new Date(nextMidnight - 1));
  expect(localDay(shop.clock.now())).toBe(day);
  await ship(shop.ledger, { itemId, qty: 1 });

  // The screen may still show the lot as good; the command looks at the clock again.
  shop.clock.set(new Date(nextMidnight));
  await expect(ship(shop.ledger, { itemId, qty: 1, takes: [{ lotId: 1, qty: 1 }] })).rejects.toMatchObject({ code: 'expired' });
  expect(await shop.lots()).toEqual([['F1', day, 4]]);

  const before = addToDay(day, -3);
  expect([localDay(startOfDay(day)), daysBetween(before, addToDay(day, 3))]).toEqual([day, 6]);
  expect([dValue(day, before), dValue(day, day), dValue(before, day)]).toEqual(['D-3', 'D-day', 'D+3']);
  expect([-1, 0, 7, 8].map((days) => expiryStatus(addToDay(before, days), before, 7))).toEqual([
    'expired',
    'due',
    'due',
    'later',
  ]);
});
