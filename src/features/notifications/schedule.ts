import dayjs from 'dayjs';

import { addToDay, localDay, type Day } from '@/shared/utils/day';
import type { Announcement, NoticeSchedule } from '@/stock/ports/notices';
import { lastDueDay } from '@/stock/rules/expiry';

type NoticeSettings = Omit<NoticeSchedule, 'firstDay'>;

export const noticeTime = (day: Day, { notifyTime }: NoticeSettings): Date => dayjs(`${day}T${notifyTime}`).toDate();

/** The expiries that a day's notice covers. A lot booked since the last notice may have expired yesterday. */
export const windowOn = (day: Day, { warnDays }: NoticeSettings) => ({ from: addToDay(day, -1), to: lastDueDay(day, warnDays) });

function nextNoticeDay(now: Date, settings: NoticeSettings): Day {
  const today = localDay(now);
  return noticeTime(today, settings) > now ? today : addToDay(today, 1);
}

export interface Progress {
  /** The latest notice that has come since `earlier` was recorded. */
  came: Announcement | null;
  /** Its first day is today for as long as today's notice has not come, even if the notify time has passed. */
  schedule: NoticeSchedule;
}

/**
 * How far the notices have got. Those that have come did so by the `earlier` settings, whatever the settings are now.
 * `missedDays` had a notice that the phone never showed.
 */
export function progressAt(now: Date, earlier: NoticeSchedule | null, settings: NoticeSettings, missedDays: Day[]): Progress {
  const today = localDay(now);
  const from = (firstDay: Day) => ({ firstDay, notifyTime: settings.notifyTime, warnDays: settings.warnDays });
  // A first day beyond tomorrow was recorded by a clock that ran ahead.
  if (!earlier || earlier.firstDay > addToDay(today, 1)) return { came: null, schedule: from(nextNoticeDay(now, settings)) };

  const waiting = missedDays.reduce((a, b) => (a < b ? a : b), nextNoticeDay(now, earlier));
  const last = addToDay(waiting, -1);
  const came = last < earlier.firstDay ? null : { at: noticeTime(last, earlier).toISOString(), ...windowOn(last, earlier) };
  return { came, schedule: from([waiting, earlier.firstDay].reduce((a, b) => (a > b ? a : b), today)) };
}
