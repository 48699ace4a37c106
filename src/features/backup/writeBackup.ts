import { BACKUP_ROWS_PER_LINE } from '@/config/backup';
import { readVersion } from '@/database/migrations';
import type { SqlLedger } from '@/database/repository';
import { dumpTable, readTables } from '@/database/tables';
import type { WriteBytes } from '@/services/files/types';
import type { PhotoFolder } from '@/services/photos/types';
import { sumOf } from '@/shared/utils/numbers';
import type { OnProgress } from '@/shared/utils/progress';

import { readPhotoNames } from './data/backup.repository';
import { FORMAT, FORMAT_VERSION, photoLine, rowsLine, type Manifest } from './file/format';
import { lineWriter } from './file/lines';

/** Streams the whole ledger to `write`, and gives the moment that it shows. No change can come between its first line and its last. */
export function writeBackup(
  { database, clock }: SqlLedger,
  photos: PhotoFolder,
  write: WriteBytes,
  onProgress: OnProgress,
): Promise<string> {
  return database.read(async (sql) => {
    const tables = await readTables(sql);
    // A photo that has gone missing must not keep the stock from being backed up.
    const stored = new Set(await photos.names());
    const photoNames = (await readPhotoNames(sql)).filter((name) => stored.has(name));
    const manifest: Manifest = {
      format: FORMAT,
      version: FORMAT_VERSION,
      schema: await readVersion(sql),
      createdAt: clock.now().toISOString(),
      tables: tables.map(({ name, columns, rows }) => ({ name, columns, rows })),
      photos: photoNames.length,
    };

    const writer = lineWriter(write);
    const total = sumOf(tables, (table) => Math.ceil(table.rows / BACKUP_ROWS_PER_LINE)) + photoNames.length;
    let done = 0;
    async function put(line: string) {
      await writer.line(line);
      await onProgress(++done / total);
    }
    await writer.line(JSON.stringify(manifest));
    for (const table of tables) {
      for await (const json of dumpTable(sql, table, BACKUP_ROWS_PER_LINE)) await put(rowsLine(table.name).around(json));
    }
    for (const name of photoNames) await put(photoLine(name).around(await photos.readBase64(name)));
    await writer.finish();
    return manifest.createdAt;
  });
}
