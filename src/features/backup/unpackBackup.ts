import { StorageError, type Sql } from '@/database/connection';
import { loadRows, quoted, rowsIn, withoutIndexes, type Table } from '@/database/tables';

import { isPhotoName, photoLine, rowsLine, type Manifest } from './file/format';
import type { LineReader } from './file/lines';
import { damaged } from './file/refusals';

/** SQLite's words for rows that it will not take, as against a fault of the storage. */
const REFUSED_ROWS = /constraint|malformed JSON|datatype mismatch|cannot store|non-deterministic/i;

const shapeOf = (tables: Readonly<Manifest['tables']>) => JSON.stringify(tables.map(({ name, columns }) => [name, columns]));

/** Loads the rows that follow the manifest. Names in SQL come from `tables`, the app's own, and never from the file. */
export async function unpackTables(reader: LineReader, manifest: Manifest, sql: Sql, tables: readonly Table[]): Promise<void> {
  if (shapeOf(manifest.tables) !== shapeOf(tables)) throw damaged('its tables are not those of this app');
  for (const [index, table] of tables.entries()) {
    const badRows = () => damaged(`its ${table.name.replaceAll('_', ' ')} cannot be read`);
    const rows = manifest.tables[index]?.rows ?? 0;
    await sql.script(`DELETE FROM ${quoted(table.name)}`);
    if (rows === 0) continue;
    await withoutIndexes(sql, table.name, async () => {
      for (let json; (json = rowsLine(table.name).inside(await reader.peek())) !== null;) {
        await reader.line();
        // The next line is got ready while SQLite's thread loads this one. If that fails, the next look says so.
        await Promise.all([loadRows(sql, table, json), reader.peek().catch(() => undefined)]);
      }
      if ((await rowsIn(sql, [table])).get(table.name) !== rows) throw badRows();
    }).catch((error: unknown) => {
      throw error instanceof StorageError && REFUSED_ROWS.test(error.detail) ? badRows() : error;
    });
  }
}

/** Hands each photo that follows the tables to `keep`. Gives their names. */
export async function unpackPhotos(
  reader: LineReader,
  manifest: Manifest,
  keep: (name: string, base64: string) => Promise<void>,
): Promise<string[]> {
  const names: string[] = [];
  while (names.length < manifest.photos) {
    const line = await reader.line();
    const name = line.split('"', 4)[3] ?? '';
    const base64 = photoLine(name).inside(line);
    if (base64 === null || !isBase64(base64)) throw damaged('a photo cannot be read');
    checkPhotoName(name);
    await keep(name, base64);
    names.push(name);
  }
  return names;
}

export function checkPhotoName(name: string): void {
  if (!isPhotoName(name)) throw damaged('a photo has a name that is not allowed');
}

// On Hermes a pattern takes many times as long over a photo as the built-in decoder.
function isBase64(text: string): boolean {
  try {
    // The decoder also takes text with spaces or without its padding, which gives another length.
    return Math.ceil(atob(text).length / 3) * 4 === text.length;
  } catch {
    return false;
  }
}
