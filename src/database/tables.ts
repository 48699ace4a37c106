import { required } from '@/shared/utils/errors';

import { jsonRows } from './bulk';
import type { Sql, SqlValue } from './connection';

/** A table as the schema itself describes it, so that a new one is backed up without being listed anywhere. */
export interface Table {
  name: string;
  /** Without those that SQLite works out from others. */
  columns: string[];
  hasGeneratedColumns: boolean;
  /** The columns that order its rows. */
  key: string[];
  rows: number;
}

export const quoted = (name: string) => `"${name}"`;
export const quotedList = (names: readonly string[]) => names.map(quoted).join(', ');

// sqlite_sequence comes last, since loading any other table changes it.
const TABLES = `
  SELECT name, wr AS withoutRowid FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND (name NOT GLOB 'sqlite_*' OR name = 'sqlite_sequence')
  ORDER BY name = 'sqlite_sequence', name`;

export async function readTables(sql: Sql): Promise<Table[]> {
  const tables: Table[] = [];
  for (const { name, withoutRowid } of await sql.all<{ name: string; withoutRowid: number }>(TABLES)) {
    const columns = await sql.all<{ name: string; pk: number; hidden: number }>(
      "SELECT name, pk, hidden FROM pragma_table_xinfo(:name, 'main') ORDER BY cid",
      { name },
    );
    const primaryKey = columns.filter((column) => column.pk > 0).sort((a, b) => a.pk - b.pk);
    tables.push({
      name,
      columns: columns.filter((column) => !column.hidden).map((column) => column.name),
      hasGeneratedColumns: columns.some((column) => column.hidden),
      key: withoutRowid ? primaryKey.map((column) => column.name) : ['rowid'],
      rows: required(await sql.first<{ rows: number }>(`SELECT count(*) AS rows FROM ${quoted(name)}`), 'row count').rows,
    });
  }
  return tables;
}

/** A table's rows as JSON lists of lists, `size` rows to each. SQLite writes the JSON, so no row becomes a JavaScript object. */
export async function* dumpTable(sql: Sql, table: Table, size: number): AsyncGenerator<string> {
  const key = quotedList(table.key);
  // Without a name of its own, a rowid would come back under that of the table's integer key.
  const namedKey = table.key.map((column) => `${quoted(column)} AS ${quoted(column)}`).join(', ');
  const columns = quotedList(table.columns);
  const firstKey = `SELECT ${namedKey} FROM ${quoted(table.name)} ORDER BY ${key} LIMIT 1`;
  const fromKey = `FROM ${quoted(table.name)} WHERE (${key}) >= (${table.key.map((column) => `:${column}`).join(', ')}) ORDER BY ${key}`;
  const part = `SELECT json_group_array(json_array(${columns})) AS json FROM (SELECT ${columns} ${fromKey} LIMIT ${size})`;
  for (let start = await sql.first<Record<string, SqlValue>>(firstKey); start;) {
    yield required(await sql.first<{ json: string }>(part, start), 'rows').json;
    start = await sql.first(`SELECT ${namedKey} ${fromKey} LIMIT 1 OFFSET ${size}`, start);
  }
}

/** Adds rows in the form that `dumpTable` gives, and tells how many there were. */
export async function loadRows(sql: Sql, table: Table, json: string): Promise<number> {
  const columns = quotedList(table.columns);
  await sql.run(`INSERT INTO ${quoted(table.name)} (${columns}) SELECT * FROM ${jsonRows(columns)}`, { rows: json });
  return required(await sql.first<{ rows: number }>('SELECT changes() AS rows'), 'row count').rows;
}

/** Drops the parts of the schema that meet a condition, and makes them again after `work`. If that fails, the rollback does. */
export async function without(sql: Sql, condition: string, work: () => Promise<void>): Promise<void> {
  const parts = await sql.all<{ type: string; name: string; sql: string }>(
    `SELECT type, name, sql FROM main.sqlite_master WHERE ${condition} ORDER BY rowid`,
  );
  await sql.script(parts.map(({ type, name }) => `DROP ${type} IF EXISTS main.${quoted(name)};`).join('\n'));
  await work();
  await sql.script(parts.map((part) => `${part.sql}\n;`).join('\n'));
}

/** Lets `work` put rows in as they are. Call it in a transaction. */
export const withoutTriggers = (sql: Sql, work: () => Promise<void>) => without(sql, "type = 'trigger'", work);

/** An index is built much faster from all its rows than row by row. Unique ones stay, to refuse a row as it comes. */
export const withoutPlainIndexes = (sql: Sql, work: () => Promise<void>) => without(sql, "sql LIKE 'CREATE INDEX %'", work);

/** The number of rows in each table, by its name. */
export async function countRows(sql: Sql): Promise<Map<string, number>> {
  const tables = await sql.all<{ name: string }>(`SELECT name FROM (${TABLES}) WHERE name <> 'sqlite_sequence'`);
  if (tables.length === 0) return new Map();
  const counts = tables.map(({ name }) => `SELECT '${name}' AS name, count(*) AS rows FROM ${quoted(name)}`);
  return new Map(
    (await sql.all<{ name: string; rows: number }>(counts.join(' UNION ALL '))).map(({ name, rows }) => [name, rows]),
  );
}
