import { MAX_PENDING_NOTICES } from '@/config/notifications';
import type { Sql } from '@/database/connection';
import type { TimedNotice } from '@/services/notifications/types';
import { addToDay } from '@/shared/utils/day';
import type { NoticeSchedule } from '@/stock/ports/notices';
import { lastDueDay } from '@/stock/rules/expiry';

import { readExpiryDays, readUnannounced } from './data/notices.repository';
import { noticeTime, windowOn } from './schedule';
import { expiryNotice, LAST_NOTICE_LINE } from './wording';

/** The expiry notices of a schedule: one a day at most, for the nearest days that have any. */
export async function planNotices(sql: Sql, schedule: NoticeSchedule): Promise<TimedNotice[]> {
  const { firstDay, warnDays } = schedule;
  // Every expiry past the window adds a day of its own, so this many are enough to fill the plan and one more.
  const expiries = await readExpiryDays(sql, firstDay, MAX_PENDING_NOTICES + warnDays + 1);
  // Lots that are inside the window without having passed its edge: booked there, or reached by a wider window.
  const unannounced = await readUnannounced(sql, { ...windowOn(firstDay, schedule), day: firstDay });

  const expiryDays = [...expiries.keys()];
  const warningDays = expiryDays.map((day) => addToDay(day, -warnDays));
  const candidates = [...expiryDays, ...warningDays, ...(unannounced.count > 0 ? [firstDay] : [])];
  const days = [...new Set(candidates)].filter((day) => day >= firstDay).sort();
  return days.slice(0, MAX_PENDING_NOTICES).map((day, index) => {
    const notice = expiryNotice(day, warnDays, {
      expiring: expiries.get(day),
      unannounced: day === firstDay ? unannounced : undefined,
      warned: expiries.get(lastDueDay(day, warnDays)),
    });
    const runsOut = index === MAX_PENDING_NOTICES - 1 && days.length > MAX_PENDING_NOTICES;
    const body = runsOut ? `${notice.body}\n${LAST_NOTICE_LINE}` : notice.body;
    return { ...notice, body, id: `expiry-${day}`, at: noticeTime(day, schedule).getTime() };
  });
}
