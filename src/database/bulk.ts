import { BULK_ROWS } from '@/config/limits';
import { required } from '@/shared/utils/errors';

import type { Sql, SqlParams, SqlValue } from './connection';

export type BulkRow = readonly (SqlValue | boolean | undefined)[];

/**
 * Runs a statement whose `:rows` is a JSON list, a chunk of `values` at a time, and gives all result rows. One statement
 * per row is twenty times slower through expo-sqlite. An empty list runs nothing.
 */
export async function inBulk<Row = never>(
  sql: Sql,
  statement: string,
  values: readonly (BulkRow | SqlValue)[],
  params?: SqlParams,
): Promise<Row[]> {
  const chunks: Row[][] = [];
  for (let start = 0; start < values.length; start += BULK_ROWS) {
    const rows = JSON.stringify(values.slice(start, start + BULK_ROWS));
    chunks.push(await sql.all<Row>(statement, { ...params, rows }));
  }
  return chunks.flat();
}

/** A subquery that gives `:rows`, a JSON list of rows, as a table with these column names. */
export function jsonRows(columns: string): string {
  const fields = columns.split(/,\s*/).map((name, index) => `row ->> '$[${index}]' AS ${name}`);
  // The OFFSET keeps SQLite from folding the two queries into one, which would parse the row again for every column.
  return `(SELECT ${fields.join(', ')} FROM (SELECT jsonb(value) AS row FROM json_each(:rows) LIMIT -1 OFFSET 0))`;
}

/** The keys from `INSERT … RETURNING id`, in the order of the inserted rows. SQLite hands keys out in that order, but may return them in any. */
export function insertedIds(rows: readonly { id: number }[]): number[] {
  return rows.map((row) => row.id).sort((a, b) => a - b);
}

/** The result of a query that gives one JSON value named `json`. That crosses from SQLite many times faster than thousands of rows. */
export async function jsonValue<Value>(sql: Sql, statement: string, params: SqlParams): Promise<Value> {
  return JSON.parse(required(await sql.first<{ json: string }>(statement, params), 'result').json) as Value;
}

/** The same, where the value is a list of rows. */
export const jsonResult: <Row>(sql: Sql, statement: string, params: SqlParams) => Promise<Row[]> = jsonValue;

/** The SQL for each field of a row. */
export type Fields<Row> = Record<keyof Row, string>;

export const asColumns = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([name, value]) => `${value} AS ${name}`)
    .join(', ');

/** In place of `asColumns`, for `jsonResult`. */
export const asJson = (fields: Record<string, string>) =>
  `json_group_array(json_object(${Object.entries(fields)
    .map(([name, value]) => `'${name}', ${value}`)
    .join(', ')})) AS json`;

/** As `inBulk`, for a statement that selects `asJson`. */
export async function jsonInBulk<Row>(sql: Sql, statement: string, values: readonly (BulkRow | SqlValue)[]): Promise<Row[]> {
  return (await inBulk<{ json: string }>(sql, statement, values)).flatMap(({ json }) => JSON.parse(json) as Row[]);
}
