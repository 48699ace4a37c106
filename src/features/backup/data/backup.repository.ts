import { BACKUP_REMINDER_DAYS } from '@/config/backup';
import type { Sql } from '@/database/connection';
import { addToDay, startOfDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { Totals } from '../types';

/** The photos that items use, archived ones included. */
export async function readPhotoNames(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ photo: string }>('SELECT DISTINCT photo FROM items WHERE photo IS NOT NULL');
  return rows.map((row) => row.photo);
}

const TOTALS = `
  SELECT (SELECT count(*) FROM items WHERE archived = 0) AS items,
         (SELECT count(*) FROM lots WHERE qty > 0) AS lots,
         (SELECT count(*) FROM movements) AS movements,
         (SELECT count(photo) FROM items) AS photos,
         (SELECT max(at) FROM operations) AS lastEntryAt`;

export async function readTotals(sql: Sql): Promise<Totals> {
  return required(await sql.first<Totals>(TOTALS), 'totals');
}

// What the user booked on a sample item goes with the sample stock, so it does not count either.
const CHANGED_BETWEEN = `
  SELECT EXISTS (
    SELECT 1 FROM operations o WHERE o.at > ?1 AND o.at < ?2 AND EXISTS (
      SELECT 1 FROM movements m CROSS JOIN items i ON i.id = m.item_id WHERE m.operation_id = o.id AND i.is_sample = 0
      UNION ALL
      SELECT 1 FROM lot_corrections c CROSS JOIN items i ON i.id = c.item_id WHERE c.operation_id = o.id AND i.is_sample = 0)
  ) OR EXISTS (
    SELECT 1 FROM items WHERE ?1 < ?2 AND is_sample = 0 AND (created_at > ?1 AND created_at < ?2 OR updated_at > ?1 AND updated_at < ?2)
  ) AS changed`;

/** Whether a change to the user's own stock has gone without a backup for too long. */
export async function readBackupOverdue(sql: Sql, lastBackupAt: string | null, today: Day): Promise<boolean> {
  const before = startOfDay(addToDay(today, 1 - BACKUP_REMINDER_DAYS)).toISOString();
  return (await sql.first<{ changed: number }>(CHANGED_BETWEEN, lastBackupAt ?? '', before))?.changed === 1;
}
