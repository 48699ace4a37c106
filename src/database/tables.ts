import { required } from '@/shared/utils/errors';

import { jsonRows } from './bulk';
import type { Sql, SqlParams } from './connection';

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

export async function rowsIn(sql: Sql, tables: readonly { name: string }[]): Promise<Map<string, number>> {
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

/**
 * A table's rows as JSON lists of lists, `size` rows to each. SQLite writes the JSON, so no row becomes a JavaScript object, and its
 * thread makes the next list while the caller stores the last.
 */
export async function* dumpTable(sql: Sql, table: Table, size: number): AsyncGenerator<string> {
  const [key, columns] = [quotedList(table.key), quotedList(table.columns)];
  const keyObject = `json_object(${table.key.map((column) => `'${column}', ${quoted(column)}`).join(', ')})`;
  function readPart(start?: SqlParams) {
    const rest = start ? `WHERE (${key}) >= (${table.key.map((column) => `:${column}`).join(', ')})` : '';
    const from = `FROM ${quoted(table.name)} ${rest} ORDER BY ${key}`;
    const part = sql.first<{ json: string; nextKey: string | null }>(
      `SELECT json_group_array(json_array(${columns})) AS json, (SELECT ${keyObject} ${from} LIMIT 1 OFFSET ${size}) AS nextKey
       FROM (SELECT ${columns} ${from} LIMIT ${size})`,
      start,
    );
    return { part, settled: part.catch(() => undefined) };
  }
  for (let ahead = table.rows > 0 ? readPart() : null; ahead;) {
    const { json, nextKey } = required(await ahead.part, 'rows');
    ahead = nextKey === null ? null : readPart(JSON.parse(nextKey) as SqlParams);
    try {
      yield json;
    } finally {
      // A caller that stops must not give up the connection with a statement still running.
      await ahead?.settled;
    }
  }
}

/** Adds rows in the form that `dumpTable` gives. */
export function loadRows(sql: Sql, table: Table, json: string): Promise<void> {
  const columns = quotedList(table.columns);
  return sql.run(`INSERT INTO ${quoted(table.name)} (${columns}) SELECT * FROM ${jsonRows(columns)}`, { rows: json });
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
