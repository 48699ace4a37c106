import { required } from '@/shared/utils/errors';

import type { Sql } from './connection';
import type { MigrationStep } from './migrations';
import { indexesOf, quoted, quotedList, without } from './tables';

async function storedColumns(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.all<{ name: string }>("SELECT name FROM pragma_table_info(:table, 'main')", { table });
  return columns.map((column) => column.name);
}

/**
 * A migration step that gives a table a new `definition` (all that follows its name in CREATE TABLE), by the procedure in SQLite's
 * "Making other kinds of table schema changes". Columns that keep their name keep their values, unless `fill` has an expression for
 * them, in which the earlier row is `old`. Indexes, triggers and views are made again as they were: drop first any that should change.
 */
export function rebuildTable(table: string, definition: string, fill: Record<string, string> = {}): MigrationStep {
  const rebuilt = `rebuilt_${table}`;
  return async (sql) => {
    // With foreign keys on, dropping the old table would delete the rows that cascade from it.
    const keys = required(await sql.first<{ foreign_keys: number }>('PRAGMA foreign_keys'), 'foreign key setting');
    if (keys.foreign_keys) throw new Error(`Foreign keys must be off to rebuild ${table}.`);

    const dependants = `type IN ('trigger', 'view') OR ${indexesOf(table)}`;
    await without(sql, dependants, async () => {
      await sql.script(`CREATE TABLE ${rebuilt} ${definition}`);
      const earlier = await storedColumns(sql, table);
      const columns = (await storedColumns(sql, rebuilt)).filter((name) => name in fill || earlier.includes(name));
      const values = columns.map((name) => fill[name] ?? `old.${quoted(name)}`);
      // The counter moves with the table, so that the keys of deleted rows are not given out again. OR ROLLBACK spares SQLite
      // a copy in memory of every page that it writes over.
      await sql.script(`
        UPDATE sqlite_sequence SET name = '${rebuilt}' WHERE name = '${table}';
        INSERT OR ROLLBACK INTO ${rebuilt} (${quotedList(columns)}) SELECT ${values.join(', ')} FROM ${table} AS old;
        DROP TABLE ${table};
        ALTER TABLE ${rebuilt} RENAME TO ${table};`);
    });
  };
}
