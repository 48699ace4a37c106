import { required } from '@/shared/utils/errors';
import type { DateOrder } from '@/shared/utils/region';

import type { Database, Sql } from '../connection';

export interface Settings {
  warnDays: number;
  /** Local time of day, "HH:MM". */
  notifyTime: string;
  notificationsOn: boolean;
  lastBackupAt: string | null;
  /** An ISO code. With none, money shows as a bare number. */
  currency: string | null;
  /** The days of trade that an order should cover. */
  coverDays: number;
  /** The name of the label paper last chosen. */
  labelPaper: string | null;
  /** Heads a delivery note. */
  shopName: string | null;
  /** How a typed date is read. With none, the phone's region decides. */
  dateOrder: DateOrder | null;
}

const COLUMNS: Record<keyof Settings, string> = {
  warnDays: 'warn_days',
  notifyTime: 'notify_time',
  notificationsOn: 'notifications_on',
  lastBackupAt: 'last_backup_at',
  currency: 'currency',
  coverDays: 'cover_days',
  labelPaper: 'label_sheet',
  shopName: 'shop_name',
  dateOrder: 'date_order',
};

const listed = (format: (name: string, column: string) => string) =>
  Object.entries(COLUMNS)
    .map(([name, column]) => format(name, column))
    .join(', ');

export async function readSettings(sql: Sql): Promise<Settings> {
  const row = await sql.first<Settings>(`SELECT ${listed((name, column) => `${column} AS ${name}`)} FROM settings`);
  const stored = required(row, 'settings');
  return { ...stored, notificationsOn: Boolean(stored.notificationsOn) };
}

export function changeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async (sql) => {
    const settings = { ...(await readSettings(sql)), ...changes };
    await sql.run(`UPDATE settings SET ${listed((name, column) => `${column} = :${name}`)}`, settings);
  });
}

/** Records that a backup made at `createdAt` holds all that the ledger holds now. */
export function recordBackup(database: Database, createdAt: string): Promise<void> {
  const statement = `UPDATE settings SET last_backup_at = :createdAt, items_changed_at = NULL,
    backed_up_operation_id = ifnull((SELECT max(id) FROM operations), 0)`;
  return database.write((sql) => sql.run(statement, { createdAt }));
}
