import type { Sql } from '@/database/connection';
import { dueOn, expiredOn } from '@/database/stockRules';
import { addToDay, startOfDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { lastDueDay } from '@/stock/rules/expiry';
import type { OperationKind } from '@/stock/types';

export interface HomeCounts {
  expiredLots: number;
  dueLots: number;
  lowItems: number;
  hasItems: 0 | 1;
  hasSamples: 0 | 1;
  hasHistory: 0 | 1;
}

export async function readHomeCounts(sql: Sql, today: Day, warnDays: number): Promise<HomeCounts> {
  const counts = await sql.first<HomeCounts>(
    `SELECT (SELECT count(*) FROM lots l WHERE ${expiredOn(':today')}) AS expiredLots,
       (SELECT count(*) FROM lots l WHERE ${dueOn(':today', ':lastDue')}) AS dueLots,
       (SELECT count(*) FROM low_items) AS lowItems,
       EXISTS (SELECT 1 FROM items WHERE archived = 0) AS hasItems,
       EXISTS (SELECT 1 FROM items WHERE is_sample = 1) AS hasSamples,
       EXISTS (SELECT 1 FROM operations) AS hasHistory`,
    { today, lastDue: lastDueDay(today, warnDays) },
  );
  return required(counts, 'counts');
}

/** How many records of each kind were entered on a day, and stand. An import counts by its records. */
export function readBooked(sql: Sql, day: Day): Promise<{ kind: OperationKind; count: number }[]> {
  // Left to itself, SQLite reads all of history in the order of kinds, to save sorting a day's rows.
  return sql.all(
    `SELECT kind, count(*) AS count FROM operations INDEXED BY operations_by_time
     WHERE at >= :start AND at < :end AND undone_by IS NULL AND is_sample = 0 GROUP BY kind`,
    { start: startOfDay(day).toISOString(), end: startOfDay(addToDay(day, 1)).toISOString() },
  );
}
