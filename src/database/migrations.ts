import type { Sql } from './connection';
import { COUNT_TABLES } from './schema/v1/counts';
import { IMPORT_TABLES } from './schema/v1/imports';
import { SETTINGS_TABLES } from './schema/v1/settings';
import { STOCK_TABLES } from './schema/v1/stock';
import { WIDER_INDEXES } from './schema/v2/indexes';
import { SUM_TABLES } from './schema/v2/sums';
import { VERSION_3 } from './schema/v3';
import { countRows } from './tables';

/** A script, or work that SQL alone cannot do. It runs in the upgrade's transaction, with foreign keys off, so nothing cascades. */
export type MigrationStep = string | ((sql: Sql) => Promise<void>);

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
export const MIGRATIONS: readonly (readonly MigrationStep[])[] = [
  [STOCK_TABLES + COUNT_TABLES + IMPORT_TABLES + SETTINGS_TABLES],
  [SUM_TABLES, WIDER_INDEXES],
  VERSION_3,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function readVersion(sql: Sql): Promise<number> {
  return (await sql.first<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
}

/** Runs migration steps, and fails if a table that is still there has lost a row. Call it in a transaction, with foreign keys off. */
export async function applySteps(sql: Sql, steps: readonly MigrationStep[], onProgress?: (share: number) => void): Promise<void> {
  const before = await countRows(sql);
  for (const [index, step] of steps.entries()) {
    await (typeof step === 'string' ? sql.script(step) : step(sql));
    onProgress?.((index + 1) / steps.length);
  }
  for (const [table, rows] of await countRows(sql)) {
    if (rows < (before.get(table) ?? 0)) throw new Error(`The upgrade would have lost rows of ${table}.`);
  }
}
