import { LATE_DELIVERY_MS } from '@/config/notifications';
import type { SqlLedger } from '@/database/repository';
import { readSettings } from '@/database/stores/settings';
import type { NoticeAccess, Scheduler, TimedNotice } from '@/services/notifications/types';

import { forgetRecovered, readDrops, rememberDrops } from './data/notices.repository';
import { planNotices } from './plan';
import { lowStockNotice } from './wording';

const contentKey = ({ id, at, title, body }: TimedNotice) => JSON.stringify([id, at, title, body]);

/** Changes only what differs. Cancelling comes first, so that the phone's limit is never passed. */
async function replacePending(scheduler: Scheduler, pending: readonly TimedNotice[], plan: readonly TimedNotice[]) {
  const planned = new Set(plan.map(({ id }) => id));
  const current = new Set(pending.map(contentKey));
  for (const notice of pending) if (!planned.has(notice.id)) await scheduler.cancel(notice.id);
  for (const notice of plan) if (!current.has(contentKey(notice))) await scheduler.schedule(notice);
}

/**
 * Brings the phone's notices in line with the ledger, and gives the app's access to them. With `mayAsk`, the user is
 * asked for permission if there is something to announce. Run one at a time.
 */
export async function syncNotices(
  { database, clock }: SqlLedger,
  scheduler: Scheduler,
  mayAsk: () => boolean,
): Promise<NoticeAccess> {
  await forgetRecovered(database);
  let access = await scheduler.access();
  const settings = await database.read(readSettings);
  // Before the clock is read: a notice that arrives while the plan is being made must not look like one that is missing.
  const pending = await scheduler.pending();
  if (!settings.notificationsOn || access === 'denied') {
    await replacePending(scheduler, pending, []);
    return access;
  }

  const now = clock.now();
  const plan = await database.read((sql) => planNotices(sql, now, settings));
  const drops = await database.read(readDrops);
  if (access === 'askable' && plan.length + drops.length > 0 && mayAsk()) access = await scheduler.askAccess();
  if (access !== 'allowed') return access;

  if (drops.length > 0) {
    await scheduler.showNow(lowStockNotice(drops));
    await rememberDrops(database, drops);
  }
  const isOnItsWay = ({ at }: TimedNotice) => at <= now.getTime() && at > now.getTime() - LATE_DELIVERY_MS;
  await replacePending(
    scheduler,
    pending.filter((notice) => !isOnItsWay(notice)),
    plan,
  );
  return access;
}
