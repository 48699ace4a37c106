import { LATE_DELIVERY_MS } from '@/config/notifications';
import type { SqlLedger } from '@/database/repository';
import { noticeStore } from '@/database/stores/notices';
import { readSettings } from '@/database/stores/settings';
import type { NoticeAccess, Scheduler, TimedNotice } from '@/services/notifications/types';
import { addToDay, localDay } from '@/shared/utils/day';
import { recordLowStockNotice, recordNoticeSchedule, recordRecoveries } from '@/stock/commands/notices';

import { readDrops, readRecovered } from './data/notices.repository';
import { planNotices } from './plan';
import { noticeTime, progressAt, windowOn } from './schedule';
import { lowStockNotice } from './wording';

const contentKey = ({ id, at, title, body }: TimedNotice) => JSON.stringify([id, at, title, body]);

/** Leaves alone those that are `armed` as planned. Cancelling comes first, so that the phone's limit is never passed. */
async function replacePending(scheduler: Scheduler, pending: TimedNotice[], plan: TimedNotice[], armed: boolean) {
  const planned = new Set(plan.map(({ id }) => id));
  const current = new Set(armed ? pending.map(contentKey) : []);
  for (const notice of pending) if (!planned.has(notice.id)) await scheduler.cancel(notice.id);
  for (const notice of plan) if (!current.has(contentKey(notice))) await scheduler.schedule(notice);
}

export interface SyncOptions {
  /** Whether the user may be asked for permission now that there is something to announce. */
  mayAsk(): boolean;
  /** False at launch: after a force stop, Android still lists the pending notices, but their alarms are gone. */
  armed: boolean;
}

/**
 * Brings the phone's notices in line with the ledger, and gives the app's access to them. Run one at a time. It writes only
 * what has changed, since a write refreshes every screen and starts another sync.
 */
export async function syncNotices(
  ledger: SqlLedger,
  scheduler: Scheduler,
  { mayAsk, armed }: SyncOptions,
): Promise<NoticeAccess> {
  const { database, clock } = ledger;
  const recovered = await database.read(readRecovered);
  if (recovered.length > 0) await recordRecoveries(ledger, recovered);

  let access = await scheduler.access();
  const settings = await database.read(readSettings);
  const earlier = await database.read((sql) => noticeStore(sql).schedule());
  // Before the clock is read: a notice that arrives while the plan is being made must not look like one that is missing.
  const listed = await scheduler.pending();
  const now = clock.now();
  const isOnItsWay = ({ at }: TimedNotice) => armed && at <= now.getTime() && at > now.getTime() - LATE_DELIVERY_MS;
  const pending = listed.filter((notice) => !isOnItsWay(notice));
  const missedDays = pending.filter(({ at }) => at <= now.getTime()).map(({ at }) => localDay(new Date(at)));
  const { came, schedule } = progressAt(now, earlier, settings, missedDays);

  if (!settings.notificationsOn || access === 'denied') {
    if (earlier) await recordNoticeSchedule(ledger, null, came);
    await replacePending(scheduler, listed, [], armed);
    return access;
  }

  const record = () => recordNoticeSchedule(ledger, schedule, came);
  if (earlier && (came || JSON.stringify(schedule) !== JSON.stringify(earlier))) await record();
  const plan = await database.read((sql) => planNotices(sql, schedule));
  const drops = await database.read(readDrops);
  if (access === 'askable' && plan.length + drops.length > 0 && mayAsk()) access = await scheduler.askAccess();
  if (access !== 'allowed') return access;

  if (drops.length > 0) {
    await scheduler.showNow(lowStockNotice(drops));
    await recordLowStockNotice(
      ledger,
      drops.map(({ id }) => id),
    );
  }
  const [overdue] = plan.filter(({ at }) => at <= now.getTime());
  await replacePending(scheduler, pending, plan.slice(overdue ? 1 : 0), armed);
  if (noticeTime(schedule.firstDay, schedule) <= now) {
    // Today's notice has not come, and its time is past: it was moved earlier, or the phone dropped it.
    if (overdue) await scheduler.showNow(overdue);
    const shown = { at: now.toISOString(), ...windowOn(schedule.firstDay, schedule) };
    await recordNoticeSchedule(ledger, { ...schedule, firstDay: addToDay(schedule.firstDay, 1) }, shown);
  } else if (!earlier) {
    await record();
  }
  return access;
}
