import { messageOf, required } from '@/shared/utils/errors';

import { findFault } from './audit';
import { connect, StorageError, type Database, type Sql, type SqlDriver } from './connection';
import { createSchema } from './create';
import { applySteps, MIGRATIONS, readVersion, SCHEMA_VERSION } from './migrations';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

const MARK_CURRENT = `PRAGMA user_version = ${SCHEMA_VERSION}`;

/**
 * An upgrade writes the largest tables anew, with more indexes, and SQLite's log holds a second copy until the commit. A ledger of
 * 155 MB grows by 80 MB and has a log of 230 MB, so this leaves a margin.
 */
const ROOM_PER_STORED_BYTE = 3;
const MEGABYTE = 1_000_000;
const LEAST_MEGABYTES = 10;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `Your stock was saved by a newer version of this app (data version ${version}; this one reads up to ${SCHEMA_VERSION}). ` +
        'Nothing has been changed. Update the app to open it.',
    );
    this.name = 'NewerDatabaseError';
  }
}

/** The upgrade was rolled back. `database` is still at its earlier version: it can be backed up, but not worked in. */
export class UpgradeError extends Error {
  constructor(
    readonly database: Database,
    storedBytes: number,
    cause: unknown,
  ) {
    const megabytes = Math.max(LEAST_MEGABYTES, Math.ceil((storedBytes * ROOM_PER_STORED_BYTE) / MEGABYTE));
    const reason =
      cause instanceof StorageError && cause.mayBeFull
        ? `The storage is full. Free ${megabytes} MB for the upgrade, then try again.`
        : messageOf(cause);
    super(`${reason} Your stock is stored as it was.`, { cause });
    this.name = 'UpgradeError';
  }
}

async function readStoredBytes(sql: Sql): Promise<number> {
  const size = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
  return required(await sql.first<{ bytes: number }>(size), 'database size').bytes;
}

async function audit(sql: Sql): Promise<void> {
  const fault = await findFault(sql);
  if (fault) throw new Error(`The upgrade was stopped because ${fault}.`);
}

async function upgrade(database: Database, version: number, onProgress?: (share: number) => void): Promise<void> {
  const storedBytes = await database.read(readStoredBytes);
  const steps = [...MIGRATIONS.slice(version).flat(), audit, MARK_CURRENT];
  onProgress?.(0);
  await database
    .write((sql) => applySteps(sql, steps, onProgress))
    .catch((cause: unknown) => {
      throw new UpgradeError(database, storedBytes, cause);
    });
  // The log has grown to the size of the ledger. Should this fail, SQLite still reads the commit from the log.
  await database.read((sql) => sql.script('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
}

/**
 * Brings the database to the current version, in one transaction. One from a newer app is refused before anything is written.
 * `onUpgrade` is called only where a stored ledger is upgraded, with the share that is done.
 */
export async function openDatabase(driver: SqlDriver, onUpgrade?: (share: number) => void): Promise<Database> {
  const database = connect(driver);
  const version = await database.read(readVersion);
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version < SCHEMA_VERSION) {
    // SQLite takes this setting only outside a transaction.
    await database.read((sql) => sql.script(`${CONNECTION_SETTINGS} PRAGMA foreign_keys = OFF`));
    if (version > 0) await upgrade(database, version, onUpgrade);
    else await database.write((sql) => createSchema(sql, SCHEMA_VERSION).then(() => sql.script(MARK_CURRENT)));
  }
  await database.read((sql) => sql.script(`${CONNECTION_SETTINGS} PRAGMA foreign_keys = ON`));
  return database;
}
