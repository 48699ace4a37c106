import { beforeEach, describe, expect, test, vi } from 'vitest';

import { keepNotices } from '@/features/notifications/keepNotices';
import { syncNotices } from '@/features/notifications/syncNotices';
import { scheduler } from '@/services/notifications/scheduler';
import { addToDay, localDay } from '@/shared/utils/day';

import { openShop } from '../../support/shop';

const phone = vi.hoisted(() => ({}));

// A stand-in with the habits that expo-notifications' source shows on each platform.
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (phone.handler = handler),
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => (phone.os === 'ios' || phone.channels.size > 0 ? { status: 'granted' } : phone.permission),
  getAllScheduledNotificationsAsync: async () => JSON.parse(JSON.stringify([...phone.pending.values()])),
  cancelScheduledNotificationAsync: async (id) => void [phone.pending.delete(id), phone.alarms.delete(id)],
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    phone.calls++;
    if (phone.os === 'android' && !phone.channels.has(trigger.channelId)) throw new Error('No such channel');
    if (trigger.type === undefined) {
      if ((await phone.handler.handleNotification()).shouldShowBanner) phone.shown.push(content);
    } else if (trigger.date <= Date.now()) {
      if (phone.os === 'ios') throw new Error('time interval must be greater than 0');
    } else if (phone.pending.has(identifier) || phone.pending.size < 64) {
      phone.pending.set(identifier, { identifier, content, trigger: { type: 'timeInterval' } });
      // Android lists what it stored (ExpoSchedulingDelegate.kt), whether or not the alarm that it set is still there.
      phone.alarms.add(identifier);
    }
  },
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listener = listener;
    return { remove: () => (phone.listener = null) };
  },
}));

const LOW = { title: 'Low', body: 'Feta', list: 'low' };
const tapOn = (content) => ({ notification: { request: { content } } });

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => {
    const permission = { status: os === 'ios' ? 'undetermined' : 'denied', granted: false, canAskAgain: true };
    Object.assign(phone, {
      os,
      permission,
      channels: new Set(),
      pending: new Map(),
      alarms: new Set(),
      shown: [],
      calls: 0,
      lastTap: null,
    });
  });

  test('a first sync asks, and a full plan is kept whole, left alone, and moved on', async () => {
    const today = localDay(new Date());
    const shop = await openShop({ today });
    await shop.stock('Olives', ...Array.from({ length: 100 }, (_, lot) => [`L${lot}`, addToDay(today, 20 + lot), 1]));
    const sync = () => syncNotices(shop.ledger, scheduler, { mayAsk: () => true, armed: true });
    await sync();
    await sync();
    expect([phone.pending.size, phone.calls, phone.shown]).toEqual([60, 60, []]);
    shop.clock.set(new Date(`${addToDay(today, 40)}T20:00`));
    for (const [id, { content }] of phone.pending) if (content.data.at <= shop.clock.now()) phone.pending.delete(id);
    await sync();
    expect([...phone.pending.keys()].sort()).toEqual(Array.from({ length: 60 }, (_, n) => `expiry-${addToDay(today, 41 + n)}`));
  });

  test('after a force stop, a launch sets every alarm again and makes up for the notices that never came', async () => {
    const today = localDay(new Date());
    const shop = await openShop({ today });
    await shop.stock('Olives', ['A', addToDay(today, 16), 1], ['B', addToDay(today, 40), 1]);
    async function launch() {
      const keeper = keepNotices(shop.ledger, scheduler, () => {});
      await keeper.syncNow();
      await keeper.syncNow();
      keeper.stop();
    }
    await launch();
    phone.alarms.clear();
    shop.setDay(addToDay(today, 4));
    await launch();
    expect([...phone.alarms].sort()).toEqual([16, 26, 40].map((days) => `expiry-${addToDay(today, days)}`));
    expect(phone.shown.map(({ body }) => body)).toEqual(['Newly due: Olives (A) D-12']);
  });

  test('a notice shows while the app is open, and so does one whose time has just passed', async () => {
    await scheduler.access();
    await scheduler.showNow(LOW);
    await scheduler.schedule({ ...LOW, id: 'late', at: Date.now() - 1 });
    expect(phone.shown).toHaveLength(2);
  });

  test('the tap that started the app is passed on once, and later taps as they come', async () => {
    await scheduler.access();
    await scheduler.showNow(LOW);
    await scheduler.showNow({ ...LOW, list: 'expiring' });
    phone.lastTap = tapOn(phone.shown[0]);
    const opened = [];
    scheduler.onTap((list) => opened.push(list))();
    scheduler.onTap((list) => opened.push(list));
    phone.listener(tapOn(phone.shown[1]));
    expect(opened).toEqual(['low', 'expiring']);
  });

  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'allowed'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('%j is %s', async (permission, access) => {
    phone.permission = permission;
    expect(await scheduler.access()).toBe(access);
  });
});
