import { required } from '@/shared/utils/errors';

import { jsonRows } from './bulk';
import type { Sql, SqlValue } from './connection';

/** A table as the schema itself describes it, so that a new one is backed up without being listed anywhere. */
export interface Table {
  name: string;
  /** Without those that SQLite works out from others. */
  columns: string[];
  hasGeneratedColumns: 0 | 1;
  /** A primary key counts, unless it is the rowid. */
  hasUniqueIndex: 0 | 1;
  /** The columns that order its rows. */
  key: string[];
  rows: number;
}

export const quoted = (name: string) => `"${name}"`;
export const quotedList = (names: readonly string[]) => names.map(quoted).join(', ');

const TABLES = `
  SELECT name, wr FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND (name NOT GLOB 'sqlite_*' OR name = 'sqlite_sequence')`;

// sqlite_sequence comes last, since loading any other table changes it.
const SHAPES = `
  SELECT json_object(
    'name', t.name,
    'columns', json_group_array(c.name ORDER BY c.cid) FILTER (WHERE NOT c.hidden),
    'hasGeneratedColumns', max(c.hidden) > 0,
    'hasUniqueIndex', EXISTS (SELECT 1 FROM pragma_index_list(t.name, 'main') WHERE "unique"),
    'key', json(iif(t.wr, json_group_array(c.name ORDER BY c.pk) FILTER (WHERE c.pk > 0), '["rowid"]'))) AS json
  FROM (${TABLES}) t CROSS JOIN pragma_table_xinfo(t.name, 'main') c
  GROUP BY t.name ORDER BY t.name = 'sqlite_sequence', t.name`;

async function rowsIn(sql: Sql, tables: readonly { name: string }[]): Promise<Map<string, number>> {
  if (tables.length === 0) return new Map();
  const counts = tables.map(({ name }) => `SELECT '${name}' AS name, count(*) AS rows FROM ${quoted(name)}`);
  return new Map(
    (await sql.all<{ name: string; rows: number }>(counts.join(' UNION ALL '))).map(({ name, rows }) => [name, rows]),
  );
}

/** The number of rows in each of the app's own tables, by its name. */
export async function countRows(sql: Sql): Promise<Map<string, number>> {
  return rowsIn(sql, await sql.all(`${TABLES} AND name <> 'sqlite_sequence'`));
}

export async function readTables(sql: Sql): Promise<Table[]> {
  const shapes = (await sql.all<{ json: string }>(SHAPES)).map(({ json }) => JSON.parse(json) as Omit<Table, 'rows'>);
  const rows = await rowsIn(sql, shapes);
  return shapes.map((shape) => ({ ...shape, rows: required(rows.get(shape.name), 'row count') }));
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
  await sql.script(parts.map((part) => part.sql).join(';\n'));
}

/** Lets `work` put rows in as they are. Call it in a transaction. */
export const withoutTriggers = (sql: Sql, work: () => Promise<void>) => without(sql, "type = 'trigger'", work);

/** Meets those of a table's indexes that can be dropped. */
export const indexesOf = (table: string) => `(type = 'index' AND tbl_name = '${table}' AND sql IS NOT NULL)`;

/** An index is built much faster from all its rows than row by row. A unique one refuses its table's rows only then. */
export const withoutIndexes = (sql: Sql, table: string, work: () => Promise<void>) => without(sql, indexesOf(table), work);
