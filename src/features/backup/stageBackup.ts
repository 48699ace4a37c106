import { findFault } from '@/database/audit';
import { StorageError, type Database } from '@/database/connection';
import { fillScratch, migrateScratch, replaceContent, type Scratch } from '@/database/scratch';
import { recordBackup } from '@/database/stores/settings';
import type { PickedFile } from '@/services/files/types';
import type { PhotoFolder } from '@/services/photos/types';
import type { OnProgress } from '@/shared/utils/progress';

import { holdsOperation, readLatestOperation, readPhotoNames, readTotals } from './data/backup.repository';
import { lineReader } from './file/lines';
import { readManifest } from './file/manifest';
import { damaged } from './file/refusals';
import type { Totals } from './types';
import { checkPhotoName, unpackPhotos, unpackTables } from './unpackBackup';
import { removeUnusedPhotos } from './unusedPhotos';

export interface RestoreTarget {
  database: Database;
  photos: PhotoFolder;
  openScratch(): Promise<Scratch>;
}

/** A backup that has passed every check, and waits beside the present data. */
export interface StagedBackup {
  createdAt: string;
  totals: Totals;
  /** When this phone's latest entry was booked, if the backup does not hold it. */
  missingEntryAt: string | null;
  /** Puts it in place of the present data, in one transaction. If that fails, it can be tried again. */
  restore(onProgress: OnProgress): Promise<void>;
  /** Frees the scratch database, and the photos of whichever side lost. Never fails. */
  discard(): Promise<void>;
}

/**
 * A name always means the same picture, so the backup's photos can wait in the folder beside the present ones, and
 * the database alone decides which are in use. One that is in use is never written to.
 */
async function photoKeeper({ database, photos }: RestoreTarget) {
  const stored = new Set(await photos.names());
  const inUse = new Set((await database.read(readPhotoNames)).filter((name) => stored.has(name)));
  const written: string[] = [];
  return {
    async keep(name: string, base64: string) {
      if (inUse.has(name)) return;
      written.push(name);
      await photos.writeBase64(name, base64).catch((cause: unknown) => {
        throw new StorageError(cause);
      });
    },
    /** For a file that turned out to be bad, whose photos cannot be trusted even where an item lacks its own. */
    takeBack: () => Promise.allSettled(written.map((name) => photos.remove(name))),
  };
}

async function requirePhotos(photos: PhotoFolder, names: readonly string[]): Promise<void> {
  const stored = new Set(await photos.names());
  if (!names.every((name) => stored.has(name))) throw new Error('The photos changed since the check. Choose the backup again.');
}

/** Unpacks and checks the whole file, without touching the present data. */
export async function stageBackup(target: RestoreTarget, file: PickedFile, onProgress: OnProgress): Promise<StagedBackup> {
  const { database, photos } = target;
  const keeper = await photoKeeper(target);
  const scratch = await target.openScratch();
  const discardScratch = () => scratch.discard().catch(() => undefined);
  const reader = lineReader(file, onProgress);
  try {
    const manifest = await readManifest(reader);
    const staged = await fillScratch(scratch, manifest.schema, (sql, tables) => unpackTables(reader, manifest, sql, tables));
    const photoNames = await unpackPhotos(reader, manifest, keeper.keep);
    await reader.finish();

    await migrateScratch(staged, manifest.schema);
    (await staged.read(readPhotoNames)).forEach(checkPhotoName);
    const fault = await staged.read(findFault);
    if (fault) throw damaged(fault);
    // The restored data has a backup: this one.
    await recordBackup(staged, manifest.createdAt);
    const latest = await database.read(readLatestOperation);
    const isHeld = latest !== null && (await staged.read((sql) => holdsOperation(sql, latest.uuid)));
    return {
      createdAt: manifest.createdAt,
      totals: { ...(await staged.read(readTotals)), photos: photoNames.length },
      missingEntryAt: latest && !isHeld ? latest.at : null,
      async restore(onRestoreProgress) {
        await requirePhotos(photos, photoNames);
        await replaceContent(database, staged, onRestoreProgress);
      },
      discard: () => discardScratch().then(() => removeUnusedPhotos(database, photos)),
    };
  } catch (error) {
    await Promise.all([discardScratch(), keeper.takeBack()]);
    throw error;
  } finally {
    await reader.close();
  }
}
