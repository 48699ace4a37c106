import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { changeSettings } from '@/database/stores/settings';
import { keepNotices } from '@/features/notifications/keepNotices';
import { syncNotices } from '@/features/notifications/syncNotices';
import { fakeScheduler } from '@/services/notifications/fake';
import { addToDay, formatInstant, localDay } from '@/shared/utils/day';
import { correctLot } from '@/stock/commands/correctLot';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';

import { openShop, TODAY } from '../../support/shop';

const day = (offset) => addToDay(TODAY, offset);

/** A shop at noon on 10 March 2027, with notices at 09:00 and a window of 14 days. */
async function openPhone({ scheduler = fakeScheduler(), ...options } = {}) {
  const shop = await openShop(options);
  const sync = () => syncNotices(shop.ledger, scheduler, { mayAsk: () => true, armed: true });
  return {
    ...shop,
    scheduler,
    sync,
    setTime: (offset, time) => shop.clock.set(new Date(`${day(offset)}T${time}`)),
    /** Lets the time pass with the app closed, then opens it. */
    async liveUntil(offset, time) {
      this.setTime(offset, time);
      await scheduler.deliver(shop.clock.now());
      await sync();
    },
    bodies: () => scheduler.shown.map(({ body }) => body),
    async change(settings) {
      await changeSettings(shop.ledger.database, settings);
      await sync();
    },
    async planned() {
      await sync();
      return (await scheduler.pending()).map(({ at, title, body }) => [formatInstant(new Date(at)), title, body]);
    },
  };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('expiry', () => {
  test('each lot in stock is announced at the window and on its day, in one notice a day', async () => {
    const phone = await openPhone();
    await phone.stock('Pesto', ['P1', day(20), 1], ['', day(34), 1], ['P3', null, 1]);
    await ship(phone.ledger, { itemId: await phone.stock('Miso', ['M1', day(25), 2]), qty: 2 });
    expect(await phone.planned()).toEqual([
      ['16 Mar 2027, 09:00', '1 lot is near expiry', 'In 14 days: Pesto (P1)'],
      ['30 Mar 2027, 09:00', '1 lot expires today', 'Today: Pesto (P1)\nIn 14 days: Pesto'],
      ['13 Apr 2027, 09:00', '1 lot expires today', 'Today: Pesto'],
    ]);
  });

  test('a long day names three lots and counts the rest', async () => {
    const phone = await openPhone();
    await phone.stock('Feta', ...['A', 'B', 'C', 'D', 'E'].map((lotNo) => [lotNo, day(1), 1]));
    expect(await phone.planned()).toEqual([
      ['11 Mar 2027, 09:00', '5 lots expire today', 'Today: Feta (A), Feta (B), Feta (C) and 2 more'],
    ]);
  });

  test('a lot that arrives, or is corrected, inside the window is named in the next notice only', async () => {
    const phone = await openPhone();
    await phone.stock('Feta', ['F1', day(5), 1], ['F2', day(0), 1], ['F3', null, 1]);
    expect((await phone.planned())[0]).toEqual([
      '11 Mar 2027, 09:00',
      '2 lots are near expiry',
      'Newly due: Feta (F2) D+1, Feta (F1) D-4',
    ]);
    await phone.liveUntil(1, '16:00');
    expect(await phone.planned()).toEqual([['15 Mar 2027, 09:00', '1 lot expires today', 'Today: Feta (F1)']]);
    await correctLot(phone.ledger, { lotId: await phone.lotId('F3'), to: { lotNo: 'F3', expiry: day(9) } });
    expect((await phone.planned())[0]).toEqual(['12 Mar 2027, 09:00', '1 lot is near expiry', 'Newly due: Feta (F3) D-7']);
  });

  test('700 lots over two years leave 60 notices, for the nearest days, refilled as time passes', async () => {
    const phone = await openPhone();
    const offsets = Array.from({ length: 700 }, (_, lot) => 15 + ((lot * 37) % 730));
    await phone.stock('Olives', ...offsets.map((offset, lot) => [`L${lot}`, day(offset), 1]));
    for (const passed of [0, 300]) {
      await phone.liveUntil(passed, '20:00');
      const pending = await phone.scheduler.pending();
      const wanted = new Set(offsets.flatMap((offset) => [offset, offset - 14]).filter((offset) => offset > passed));
      expect(pending.map(({ at }) => localDay(new Date(at)))).toEqual([...wanted].map(day).sort().slice(0, 60));
      expect(pending.filter(({ body }) => body.includes('Open the app'))).toEqual([pending.at(-1)]);
    }
  });

  test('notices follow the settings, and keep their local time across a clock change', async () => {
    vi.stubEnv('TZ', 'Europe/Lisbon');
    const phone = await openPhone();
    await phone.stock('Pesto', ['P1', day(30), 1]);
    await changeSettings(phone.ledger.database, { warnDays: 30, notifyTime: '18:30' });
    await phone.sync();
    expect((await phone.scheduler.pending()).map(({ at }) => new Date(at).toISOString())).toEqual([
      '2027-03-10T18:30:00.000Z',
      '2027-04-09T17:30:00.000Z',
    ]);
    await changeSettings(phone.ledger.database, { notificationsOn: false });
    expect(await phone.planned()).toEqual([]);
  });

  test('an unchanged plan touches nothing, and a notice that Android is late with is left to arrive', async () => {
    const phone = await openPhone();
    await phone.stock('Pesto', ['P1', day(15), 1]);
    const before = await phone.planned();
    const calls = [vi.spyOn(phone.scheduler, 'schedule'), vi.spyOn(phone.scheduler, 'cancel'), vi.fn()];
    phone.ledger.database.onChange(calls[2]);
    expect(await phone.planned()).toEqual(before);
    for (const call of calls) expect(call).not.toHaveBeenCalled();
    phone.setTime(1, '09:20');
    expect(await phone.planned()).toEqual(before);
    expect(await phone.planned()).toEqual(before);
    expect(calls.map((call) => call.mock.calls.length)).toEqual([0, 0, 1]);
  });

  test('a wider window announces the lots between the two, once, and no others again', async () => {
    const phone = await openPhone();
    await phone.stock('Feta', ['A', day(10), 1], ['B', day(20), 1], ['C', day(31), 1]);
    await phone.sync();
    await phone.liveUntil(1, '12:00');
    for (const warnDays of [7, 30]) await phone.change({ warnDays });
    await phone.liveUntil(2, '12:00');
    await phone.liveUntil(9, '12:00');
    expect(phone.bodies()).toEqual(['Newly due: Feta (A) D-9', 'Newly due: Feta (B) D-18, Feta (C) D-29']);
  });

  test.each([
    ['later, after it came', '09:00', '18:00'],
    ['earlier, to a time that has passed', '18:00', '09:00'],
    ['later, before it came', '13:00', '18:00'],
  ])('a notice comes once on the day that its time is moved %s', async (_, from, to) => {
    const phone = await openPhone();
    await phone.stock('Feta', ['A', day(15), 1]);
    await phone.change({ notifyTime: from });
    await phone.liveUntil(1, '12:00');
    await phone.change({ notifyTime: to });
    await phone.liveUntil(1, '23:00');
    expect(phone.bodies()).toEqual(['In 14 days: Feta (A)']);
    await phone.liveUntil(5, '23:00');
    expect(phone.bodies()).toHaveLength(1);
  });

  test('more stock does not announce a lot again, and one that entered while notices were off is not lost', async () => {
    const phone = await openPhone();
    const itemId = await phone.stock('Feta', ['A', day(15), 1], ['B', day(17), 1]);
    await phone.sync();
    await phone.liveUntil(1, '12:00');
    await receive(phone.ledger, { itemId, lotNo: 'A', expiry: day(15), qty: 5 });
    await phone.change({ notificationsOn: false });
    await phone.liveUntil(4, '12:00');
    await phone.change({ notificationsOn: true });
    await phone.liveUntil(6, '12:00');
    expect(phone.bodies()).toEqual(['In 14 days: Feta (A)', 'Newly due: Feta (B) D-12']);
  });

  test('a clock that ran a year ahead does not silence the notices', async () => {
    const phone = await openPhone();
    await phone.stock('Feta', ['A', day(15), 1]);
    await phone.liveUntil(365, '12:00');
    await phone.liveUntil(0, '13:00');
    await phone.liveUntil(1, '12:00');
    expect(phone.bodies()).toEqual(['In 14 days: Feta (A)']);
  });

  test('a notice that arrives while the plan is being made is not sent again', async () => {
    const phone = await openPhone();
    await phone.stock('Pesto', ['P1', day(15), 1]);
    await phone.sync();
    // The app is put to sleep just after it has read the clock, and wakes when the notice has come.
    const asleepAt = phone.clock.now();
    vi.spyOn(phone.clock, 'now').mockImplementationOnce(() => {
      phone.setTime(1, '10:00');
      void phone.scheduler.deliver(phone.clock.now());
      return asleepAt;
    });
    await phone.sync();
    await phone.scheduler.deliver(phone.clock.now());
    expect(phone.scheduler.shown.map(({ body }) => body)).toEqual(['In 14 days: Pesto (P1)']);
  });

  test('whenever lots arrive, each is warned of once and announced on its day', async () => {
    const arrival = fc.record({ hours: fc.integer({ min: 0, max: 200 }), life: fc.integer({ min: 2, max: 40 }) });
    await fc.assert(
      fc.asyncProperty(fc.array(arrival, { minLength: 1, maxLength: 3 }), async (arrivals) => {
        const phone = await openPhone();
        const lots = [];
        for (const { hours, life } of arrivals) {
          const now = new Date(phone.clock.now().getTime() + hours * 3_600_000 + 60_000);
          phone.clock.set(now);
          await phone.scheduler.deliver(now);
          const next = addToDay(localDay(now), now.getHours() < 9 ? 0 : 1);
          const lot = { lotNo: `L${lots.length}`, expiry: addToDay(localDay(now), life) };
          lots.push({ ...lot, warning: [next, addToDay(lot.expiry, -14)].sort()[1] });
          await phone.stock('Feta', [lot.lotNo, lot.expiry, 1]);
          await phone.sync();
        }
        await phone.scheduler.deliver(new Date('2030-01-01'));
        for (const { lotNo, expiry, warning } of lots) {
          const naming = phone.scheduler.shown.filter(({ body }) => body.includes(`(${lotNo})`));
          expect(naming.map(({ at }) => localDay(new Date(at)))).toEqual([warning, expiry]);
        }
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});

describe('low stock', () => {
  const OIL = { name: 'Olive oil', safetyStock: 10 };

  test('fires once per drop, again after a recovery, and remembers that across a restart', async () => {
    let phone = await openPhone();
    const { scheduler } = phone;
    const itemId = await phone.stock(OIL, ['A', null, 12]);
    async function move(qty) {
      await (qty > 0
        ? receive(phone.ledger, { itemId, lotNo: 'A', expiry: null, qty })
        : ship(phone.ledger, { itemId, qty: -qty }));
      await phone.sync();
      return scheduler.shown.length;
    }
    expect([await move(-2), await move(-1), await move(-1)]).toEqual([0, 1, 1]);
    phone = await openPhone({ scheduler, bytes: phone.driver.exportBytes() });
    expect([await move(-1), await move(2), await move(1), await move(-4)]).toEqual([1, 1, 1, 2]);
    expect(scheduler.shown[1]).toEqual({ title: '1 item is below safety stock', body: 'Olive oil (6 of 10 ea)', list: 'low' });
  });

  test('a weight shows in its unit', async () => {
    const phone = await openPhone();
    const itemId = await phone.stock({ name: 'Feta', unit: 'kg', fractional: true, safetyStock: 2500 }, ['A', null, 3000]);
    await ship(phone.ledger, { itemId, qty: 654 });
    await phone.sync();
    expect(phone.bodies()).toEqual(['Feta (2.346 of 2.5 kg)']);
  });

  test('a new item has not dropped', async () => {
    const phone = await openPhone();
    await phone.stock(OIL);
    await phone.stock(OIL, ['A', null, 3]);
    await phone.sync();
    expect(phone.scheduler.shown).toEqual([]);
  });

  test('a drop that could not be shown is tried again, and goes with its sample item', async () => {
    const phone = await openPhone();
    await ship(phone.ledger, { itemId: await phone.stock(OIL, ['A', null, 12]), qty: 5 });
    vi.spyOn(phone.scheduler, 'showNow').mockRejectedValueOnce(new Error('busy'));
    await expect(phone.sync()).rejects.toThrow('busy');
    await phone.sync();
    expect(phone.scheduler.shown).toHaveLength(1);
    await phone.rows('UPDATE items SET is_sample = 1');
    await phone.ledger.transact((tx) => tx.samples.remove());
    expect(await phone.rows('SELECT * FROM low_stock_notices')).toEqual([]);
  });
});

describe('keeping up', () => {
  async function keep(scheduler) {
    const phone = await openPhone({ scheduler });
    vi.useFakeTimers();
    const report = vi.fn();
    return { ...phone, report, keeper: keepNotices(phone.ledger, scheduler, report) };
  }

  test('a burst of changes is planned once, afterwards, and its own write ends in rest', async () => {
    const phone = await keep(fakeScheduler());
    const itemId = await phone.stock({ name: 'Feta', safetyStock: 9 }, ['A', day(20), 5], ['B', day(21), 5]);
    await ship(phone.ledger, { itemId, qty: 2 });
    expect(await phone.scheduler.pending()).toEqual([]);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await phone.scheduler.pending()).toHaveLength(4);
    expect(phone.report).toHaveBeenCalledTimes(2);
  });

  test('a scheduling failure is reported, leaves the stock stored, and is made good next time', async () => {
    const phone = await keep(fakeScheduler());
    vi.spyOn(phone.scheduler, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
    await phone.stock('Feta', ['A', day(20), 5]);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(phone.report).toHaveBeenLastCalledWith({ fault: 'Too many alarms' });
    expect(await phone.lots()).toEqual([['A', day(20), 5]]);
    await phone.keeper.syncNow();
    expect(phone.report).toHaveBeenLastCalledWith({ access: 'allowed', fault: null });
    expect(await phone.scheduler.pending()).toHaveLength(2);
  });

  test.each([
    ['allowed', 2],
    ['askable', 0],
    ['denied', 0],
  ])('permission is asked once, when there is first something to announce, and ends %s', async (answer, pending) => {
    const phone = await keep(fakeScheduler('askable', answer));
    const ask = vi.spyOn(phone.scheduler, 'askAccess');
    await phone.keeper.syncNow();
    expect(ask).not.toHaveBeenCalled();
    await phone.stock('Feta', ['A', day(20), 5]);
    await Promise.all([phone.keeper.syncNow(), phone.keeper.syncNow()]);
    expect(ask).toHaveBeenCalledOnce();
    expect(phone.report).toHaveBeenLastCalledWith({ access: answer, fault: null });
    expect(await phone.scheduler.pending()).toHaveLength(pending);
  });
});
