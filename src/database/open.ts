import { findFault } from './audit';
import { connect, type Database, type Sql, type SqlDriver } from './connection';
import { applySteps, MIGRATIONS, SCHEMA_VERSION } from './migrations';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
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

async function migrate(sql: Sql, version: number): Promise<void> {
  await applySteps(sql, MIGRATIONS.slice(version).flat());
  const fault = version > 0 && (await findFault(sql));
  if (fault) throw new Error(`The upgrade was stopped because ${fault}. Nothing was changed.`);
  await sql.script(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}

/** Brings the database to the current version, in one transaction. One from a newer app is refused before anything is written. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = connect(driver);
  const stored = await database.read((sql) => sql.first<{ user_version: number }>('PRAGMA user_version'));
  const version = stored?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  await database.read((sql) => sql.script(`${CONNECTION_SETTINGS} PRAGMA foreign_keys = OFF`));
  if (version < SCHEMA_VERSION) await database.write((sql) => migrate(sql, version));
  await database.read((sql) => sql.script('PRAGMA foreign_keys = ON'));
  return database;
}
