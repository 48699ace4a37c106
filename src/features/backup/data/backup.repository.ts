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
         (SELECT count(photo) FROM items) AS photos`;

export async function readTotals(sql: Sql): Promise<Totals> {
  return required(await sql.first<Totals>(TOTALS), 'totals');
}

export function readLatestOperation(sql: Sql): Promise<{ uuid: string; at: string } | null> {
  return sql.first('SELECT uuid, at FROM operations ORDER BY id DESC LIMIT 1');
}

export async function holdsOperation(sql: Sql, uuid: string): Promise<boolean> {
  return (await sql.first('SELECT 1 FROM operations WHERE uuid = :uuid', { uuid })) !== null;
}

// What the user booked on a sample item goes with the sample stock, so it does not count. The + keeps the search to the
// operations since the backup, where the index of times would lead through all history.
const OVERDUE = `
  SELECT 1 FROM settings s WHERE s.items_changed_at < :before OR EXISTS (
    SELECT 1 FROM operations o WHERE o.id > s.backed_up_operation_id AND +o.at < :before AND EXISTS (
      SELECT 1 FROM movements m CROSS JOIN items i ON i.id = m.item_id WHERE m.operation_id = o.id AND i.is_sample = 0
      UNION ALL
      SELECT 1 FROM lot_corrections c CROSS JOIN items i ON i.id = c.item_id WHERE c.operation_id = o.id AND i.is_sample = 0))`;

/** Whether a change to the user's own stock has gone without a backup for too long. */
export async function readBackupOverdue(sql: Sql, today: Day): Promise<boolean> {
  const before = startOfDay(addToDay(today, 1 - BACKUP_REMINDER_DAYS)).toISOString();
  return (await sql.first(OVERDUE, { before })) !== null;
}
