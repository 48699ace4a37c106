import dayjs from 'dayjs';

import { MAX_PENDING_NOTICES } from '@/config/notifications';
import type { Sql } from '@/database/connection';
import type { Settings } from '@/database/stores/settings';
import type { TimedNotice } from '@/services/notifications/types';
import { addToDay, localDay, type Day } from '@/shared/utils/day';
import { lastDueDay } from '@/stock/rules/expiry';

import { readArrivals, readExpiryDays } from './data/notices.repository';
import { expiryNotice, LAST_NOTICE_LINE } from './wording';

/** The expiry notices that should be pending at `now`: one a day at most, for the nearest days that have any. */
export async function planNotices(sql: Sql, now: Date, { warnDays, notifyTime }: Settings): Promise<TimedNotice[]> {
  const timeOn = (day: Day) => dayjs(`${day}T${notifyTime}`).toDate();
  const today = localDay(now);
  const first = timeOn(today) > now ? today : addToDay(today, 1);
  const dayBefore = addToDay(first, -1);

  // Every expiry past the window adds a day of its own, so this many are enough to fill the plan and one more.
  const expiries = await readExpiryDays(sql, first, MAX_PENDING_NOTICES + warnDays + 1);
  // What came in since the last notice time may have missed its warning day.
  const arrived = await readArrivals(sql, {
    since: timeOn(dayBefore),
    from: dayBefore,
    before: lastDueDay(first, warnDays),
    except: first,
  });

  const expiryDays = [...expiries.keys()];
  const candidates = [...expiryDays, ...expiryDays.map((day) => addToDay(day, -warnDays)), ...(arrived.count > 0 ? [first] : [])];
  const days = [...new Set(candidates)].filter((day) => day >= first).sort();
  return days.slice(0, MAX_PENDING_NOTICES).map((day, index) => {
    const notice = expiryNotice(day, warnDays, {
      expiring: expiries.get(day),
      arrived: day === first ? arrived : undefined,
      warned: expiries.get(lastDueDay(day, warnDays)),
    });
    const runsOut = index === MAX_PENDING_NOTICES - 1 && days.length > MAX_PENDING_NOTICES;
    const body = runsOut ? `${notice.body}\n${LAST_NOTICE_LINE}` : notice.body;
    return { ...notice, body, id: `expiry-${day}`, at: timeOn(day).getTime() };
  });
}
