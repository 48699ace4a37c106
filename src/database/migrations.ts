import { connect, type Database, type SqlDriver } from './connection';
import { COUNT_TABLES } from './schema/v1/counts';
import { IMPORT_TABLES } from './schema/v1/imports';
import { SETTINGS_TABLES } from './schema/v1/settings';
import { STOCK_TABLES } from './schema/v1/stock';
import { WIDER_INDEXES } from './schema/v2/indexes';
import { SUM_TABLES } from './schema/v2/sums';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [
  STOCK_TABLES + COUNT_TABLES + IMPORT_TABLES + SETTINGS_TABLES,
  SUM_TABLES + WIDER_INDEXES,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `Your stock was saved by a newer version of this app (data version ${version}; this one reads up to ${SCHEMA_VERSION}). ` +
        'Nothing has been changed. Update the app to open it.',
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Brings the database to the current version, in one transaction. One from a newer app is refused before anything is written. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = connect(driver);
  const stored = await database.read((sql) => sql.first<{ user_version: number }>('PRAGMA user_version'));
  const version = stored?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  await database.read((sql) => sql.script(CONNECTION_SETTINGS));
  if (version < SCHEMA_VERSION) {
    await database.write((sql) => sql.script(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${SCHEMA_VERSION};`));
  }
  return database;
}
