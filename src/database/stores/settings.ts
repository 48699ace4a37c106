import { required } from '@/shared/utils/errors';

import type { Database, Sql } from '../connection';

export interface Settings {
  warnDays: number;
  /** Local time of day, "HH:MM". */
  notifyTime: string;
  notificationsOn: boolean;
  lastBackupAt: string | null;
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const row = await sql.first<Omit<Settings, 'notificationsOn'> & { notificationsOn: number }>(
    'SELECT warn_days AS warnDays, notify_time AS notifyTime, notifications_on AS notificationsOn, last_backup_at AS lastBackupAt FROM settings',
  );
  const stored = required(row, 'settings');
  return { ...stored, notificationsOn: stored.notificationsOn === 1 };
}

export function changeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async (sql) => {
    const { warnDays, notifyTime, notificationsOn, lastBackupAt } = { ...(await readSettings(sql)), ...changes };
    const statement = 'UPDATE settings SET warn_days = ?, notify_time = ?, notifications_on = ?, last_backup_at = ?';
    await sql.run(statement, warnDays, notifyTime, Number(notificationsOn), lastBackupAt);
  });
}
