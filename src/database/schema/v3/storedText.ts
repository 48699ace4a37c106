import { inBulk, jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { cleanLine, foldText, sortKey } from '@/shared/utils/text';

/** Plain ASCII without a double space is stored and folded as it always was. */
const unusual = (text: string) => `(${text} GLOB '*[^ -~]*' OR ${text} GLOB '*  *')`;

async function rewrite(
  sql: Sql,
  table: string,
  column: string,
  target: string,
  change: (text: string) => string,
  where = unusual(column),
) {
  const rows = await sql.all<{ id: number; text: string }>(`SELECT rowid AS id, ${column} AS text FROM ${table} WHERE ${where}`);
  // Where the clean text is taken, or is empty and may not be, the row keeps its own.
  await inBulk(
    sql,
    `UPDATE OR IGNORE ${table} SET ${target} = given.text FROM ${jsonRows('id, text')} given
     WHERE ${table}.rowid = given.id AND ${target} <> given.text`,
    rows.map(({ id, text }) => [id, change(text)]),
  );
}

/** Earlier versions stored invisible characters and no-break spaces, which text that is typed or imported now never has. */
export async function cleanStoredText(sql: Sql): Promise<void> {
  // They also sorted the numbers in a name digit by digit.
  await rewrite(sql, 'items', 'name', 'name_key', sortKey, `${unusual('name')} OR name GLOB '*[0-9]*'`);
  await rewrite(sql, 'items', 'search_key', 'search_key', (key) => key.split('\n').map(foldText).join('\n'));
  await rewrite(sql, 'lots', 'lot_no', 'lot_key', foldText);
  for (const [table, column] of [
    ['items', 'name'],
    ['items', 'sku'],
    ['lots', 'lot_no'],
    ['lot_corrections', 'old_lot_no'],
    ['lot_corrections', 'new_lot_no'],
    ['count_lines', 'new_lot_no'],
  ] as const) {
    await rewrite(sql, table, column, column, cleanLine);
  }
}
