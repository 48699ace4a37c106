import type { Database } from '@/database/connection';
import { photoFolder } from '@/services/photos/folder';

import { removeUnusedPhotos } from './unusedPhotos';

/** Deletes the photos that no item uses. Do not call it while a screen may be adding one. */
export function sweepPhotos(database: Database): Promise<void> {
  return removeUnusedPhotos(database, photoFolder);
}
