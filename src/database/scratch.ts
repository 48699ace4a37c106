import { required } from '@/shared/utils/errors';
import type { OnProgress } from '@/shared/utils/progress';

import { connect, type Database, type Sql, type SqlDriver } from './connection';
import { createSchema } from './create';
import { applySteps, MIGRATIONS } from './migrations';
import { quoted, quotedList, readTables, withoutTriggers, type Table } from './tables';

/** An empty database file on a connection of its own, where a backup is unpacked and checked. */
export interface Scratch {
  driver: SqlDriver;
  /** Closes and deletes it. */
  discard(): Promise<void>;
}

// Nothing here has to survive a crash, so it keeps no journal. Foreign keys are checked once all rows are in.
// It is written and read in long runs, for which large pages take fewer calls to the storage.
const SCRATCH_SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA foreign_keys = OFF;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

/** Builds schema `version` in the scratch database, and lets `fill` load its tables. */
export async function fillScratch(
  scratch: Scratch,
  version: number,
  fill: (sql: Sql, tables: Table[]) => Promise<void>,
): Promise<Database> {
  const database = connect(scratch.driver);
  await database.read((sql) => sql.script(SCRATCH_SETTINGS));
  await database.write(async (sql) => {
    await createSchema(sql, version);
    const tables = await readTables(sql);
    await withoutTriggers(sql, () => fill(sql, tables));
  });
  return database;
}

/** Takes a filled scratch database from `version` to the current one. The caller audits the result. */
export async function migrateScratch(database: Database, version: number): Promise<void> {
  const steps = MIGRATIONS.slice(version).flat();
  if (steps.length > 0) await database.write((sql) => applySteps(sql, steps));
  await database.read((sql) => sql.script('PRAGMA foreign_keys = ON'));
}

/**
 * With `*`, SQLite copies a table and its indexes as they are stored, several times faster than row by row. It takes that for a table
 * with generated columns too (see xferOptimization in its source), unless a unique index makes it prepare the slow way as well.
 * OR ROLLBACK spares it a statement journal in memory.
 */
function copyStatement({ name, columns, hasGeneratedColumns, hasUniqueIndex }: Table): string {
  const source = hasGeneratedColumns && hasUniqueIndex ? `(${quotedList(columns)}) SELECT ${quotedList(columns)}` : 'SELECT *';
  return `DELETE FROM main.${quoted(name)}; INSERT OR ROLLBACK INTO main.${quoted(name)} ${source} FROM staged.${quoted(name)};`;
}

/** Gives `live` the rows of `staged` in place of its own, in one transaction. Both must be at the current version. */
export async function replaceContent(live: Database, staged: Database, onProgress: OnProgress): Promise<void> {
  const { file, tables } = await staged.read(async (sql) => {
    const tables = await readTables(sql);
    await sql.script('PRAGMA shrink_memory');
    const main = await sql.first<{ file: string }>("SELECT file FROM pragma_database_list WHERE name = 'main'");
    return { file: required(main, 'scratch file').file, tables };
  });
  // SQLite takes these settings only outside a transaction. The three steps join the queue together, so nothing
  // else can run while foreign keys are off.
  const attached = live.read(async (sql) => {
    await sql.run('ATTACH :file AS staged', { file });
    await sql.script('PRAGMA staged.journal_mode = OFF; PRAGMA foreign_keys = OFF');
  });
  const replaced = live.write(async (sql) => {
    await attached;
    await withoutTriggers(sql, async () => {
      for (const [index, table] of tables.entries()) {
        await onProgress(index / tables.length);
        await sql.script(copyStatement(table));
      }
    });
  });
  // The checkpoint gives back the space of the log, which has grown to the size of the whole ledger.
  const detached = live.read(async (sql) => {
    const tidy = () => sql.script('PRAGMA foreign_keys = ON; DETACH staged; PRAGMA wal_checkpoint(TRUNCATE)');
    await tidy().catch(tidy);
  });
  await Promise.allSettled([attached, replaced, detached]);
  await replaced;
}
