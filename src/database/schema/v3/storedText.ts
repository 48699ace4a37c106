import { MAX_LOT_NO_LENGTH, MAX_SKU_LENGTH } from '@/config/limits';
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
  change: (text: string) => string | null,
  where = unusual(column),
) {
  const rows = await sql.all<{ id: number; text: string }>(`SELECT rowid AS id, ${column} AS text FROM ${table} WHERE ${where}`);
  // Where the clean text is empty and may not be, the row keeps its own.
  await inBulk(
    sql,
    `UPDATE OR IGNORE ${table} SET ${target} = given.text FROM ${jsonRows('id, text')} given
     WHERE ${table}.rowid = given.id AND ${target} IS NOT given.text`,
    rows.map(({ id, text }) => [id, change(text)]),
  );
}

/**
 * Of texts that must differ within their scope, those that would equal another once cleaned, each with a numbered form: "A1 (2)".
 * Left as it is, such a text could never be typed again, and whatever was meant for its row would land on its twin.
 */
function twinsAmong<Row extends { text: string }>(rows: readonly Row[], scopeOf: (row: Row) => string, maxLength: number) {
  const isClean = ({ text }: Row) => text === cleanLine(text);
  const taken = new Set(rows.filter(isClean).map((row) => scopeOf(row) + row.text));
  return rows
    .filter((row) => !isClean(row))
    .flatMap((row) => {
      const clean = cleanLine(row.text);
      let free = clean;
      for (let number = 2; taken.has(scopeOf(row) + free); number++) {
        const mark = ` (${number})`;
        free = cleanLine(clean.slice(0, maxLength - mark.length).trim() + mark);
      }
      taken.add(scopeOf(row) + free);
      return free === clean ? [] : { ...row, free };
    });
}

const LOT_IDENTITIES = `
  WITH named AS (
    SELECT item_id AS itemId, lot_no AS text, expiry FROM lots
    UNION ALL SELECT item_id, new_lot_no, new_expiry FROM count_lines WHERE lot_id IS NULL)
  SELECT DISTINCT * FROM named WHERE itemId IN (SELECT itemId FROM named WHERE ${unusual('text')})`;

const LOT_NUMBERS = [
  ['lots', 'lot_no', 'expiry'],
  ['lot_corrections', 'old_lot_no', 'old_expiry'],
  ['lot_corrections', 'new_lot_no', 'new_expiry'],
  ['count_lines', 'new_lot_no', 'new_expiry'],
] as const;

/** A numbered lot keeps its twin's `lot_key`, so that one hold or trace covers both. */
async function cleanLotNumbers(sql: Sql): Promise<void> {
  await rewrite(sql, 'lots', 'lot_no', 'lot_key', foldText);
  const lots = await sql.all<{ itemId: number; text: string; expiry: string | null }>(LOT_IDENTITIES);
  const twins = twinsAmong(lots, ({ itemId, expiry }) => `${itemId} ${expiry} `, MAX_LOT_NO_LENGTH);
  for (const [table, lotNo, expiry] of LOT_NUMBERS) {
    await inBulk(
      sql,
      `UPDATE ${table} AS t SET ${lotNo} = given.free FROM ${jsonRows('item_id, text, expiry, free')} given
       WHERE t.item_id = given.item_id AND t.${lotNo} = given.text AND t.${expiry} IS given.expiry`,
      twins.map((twin) => [twin.itemId, twin.text, twin.expiry, twin.free]),
    );
    await rewrite(sql, table, lotNo, lotNo, cleanLine);
  }
}

async function cleanSkus(sql: Sql): Promise<void> {
  const items = await sql.all<{ text: string }>('SELECT sku AS text FROM items WHERE archived = 0 AND sku IS NOT NULL');
  const twins = new Map(twinsAmong(items, () => '', MAX_SKU_LENGTH).map(({ text, free }) => [text, free]));
  await rewrite(sql, 'items', 'sku', 'sku', (sku) => (cleanLine(sku) === '' ? null : (twins.get(sku) ?? cleanLine(sku))));
}

/** Earlier versions stored invisible characters and no-break spaces, which text that is typed or imported now never has. */
export async function cleanStoredText(sql: Sql): Promise<void> {
  // They also sorted the numbers in a name digit by digit.
  await rewrite(sql, 'items', 'name', 'name_key', sortKey, `${unusual('name')} OR name GLOB '*[0-9]*'`);
  await rewrite(sql, 'items', 'search_key', 'search_key', (key) => key.split('\n').map(foldText).join('\n'));
  await rewrite(sql, 'items', 'name', 'name', cleanLine);
  await rewrite(sql, 'items', 'unit', 'unit', (unit) => cleanLine(unit) || unit);
  await cleanSkus(sql);
  await cleanLotNumbers(sql);
}
