import { required } from '@/shared/utils/errors';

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
      "SELECT name, pk, hidden FROM pragma_table_xinfo(?, 'main') ORDER BY cid",
      name,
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
  const columns = quotedList(table.columns);
  const firstKey = `SELECT ${key} FROM ${quoted(table.name)} ORDER BY ${key} LIMIT 1`;
  const fromKey = `FROM ${quoted(table.name)} WHERE (${key}) >= (${table.key.map(() => '?').join(', ')}) ORDER BY ${key}`;
  const part = `SELECT json_group_array(json_array(${columns})) AS json FROM (SELECT ${columns} ${fromKey} LIMIT ${size})`;
  for (let start = await sql.first<Record<string, SqlValue>>(firstKey); start;) {
    const values = Object.values(start);
    yield required(await sql.first<{ json: string }>(part, ...values), 'rows').json;
    start = await sql.first(`SELECT ${key} ${fromKey} LIMIT 1 OFFSET ${size}`, ...values);
  }
}

/** Adds rows in the form that `dumpTable` gives, and tells how many there were. */
export async function loadRows(sql: Sql, table: Table, json: string): Promise<number> {
  const values = table.columns.map((_, index) => `row ->> '$[${index}]'`).join(', ');
  // Each row is parsed once, not once for every column. The OFFSET keeps SQLite from undoing that.
  const rows = 'SELECT jsonb(value) AS row FROM json_each(?) LIMIT -1 OFFSET 0';
  await sql.run(`INSERT INTO ${quoted(table.name)} (${quotedList(table.columns)}) SELECT ${values} FROM (${rows})`, json);
  return required(await sql.first<{ rows: number }>('SELECT changes() AS rows'), 'row count').rows;
}

/** Lets `work` put rows in as they are. Call it in a transaction: that brings the triggers back if `work` fails. */
export async function withoutTriggers(sql: Sql, work: () => Promise<void>): Promise<void> {
  const triggers = await sql.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM main.sqlite_master WHERE type = 'trigger' ORDER BY rowid",
  );
  await sql.script(triggers.map(({ name }) => `DROP TRIGGER main.${quoted(name)};`).join('\n'));
  await work();
  await sql.script(triggers.map((trigger) => `${trigger.sql};`).join('\n'));
}
