import type { Database } from '@/database/connection';
import type { PhotoFolder } from '@/services/photos/types';

import { readPhotoNames } from './data/backup.repository';

/** Never fails: a photo that is left over only takes space, and the next sweep tries again. */
export async function removeUnusedPhotos(database: Database, photos: PhotoFolder): Promise<void> {
  try {
    const stored = await photos.names();
    if (stored.length === 0) return;
    const used = new Set(await database.read(readPhotoNames));
    await Promise.allSettled(stored.filter((name) => !used.has(name)).map((name) => photos.remove(name)));
  } catch (error) {
    console.warn('Unused photos were not removed.', error);
  }
}
