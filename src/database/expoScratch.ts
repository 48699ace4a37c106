import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { expoDriverOn } from './expoDriver';
import type { Scratch } from './scratch';

const SCRATCH_FILE = 'restore.db';

/** Frees the file that a killed restore leaves behind. expo-sqlite rejects where there is none, as is usual. */
export function removeScratch(): Promise<void> {
  return deleteDatabaseAsync(SCRATCH_FILE).catch(() => undefined);
}

/** There is one at a time. */
export async function openScratch(): Promise<Scratch> {
  await removeScratch();
  const database = await openDatabaseAsync(SCRATCH_FILE, { useNewConnection: true });
  return { driver: expoDriverOn(database), discard: () => database.closeAsync().finally(removeScratch) };
}
