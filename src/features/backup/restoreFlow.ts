import { create } from 'zustand';

import type { Database } from '@/database/connection';
import { openScratch } from '@/database/expoScratch';
import type { PickedFile } from '@/services/files/types';
import { photoFolder } from '@/services/photos/folder';
import { messageOf } from '@/shared/utils/errors';
import { showingProgress } from '@/shared/utils/progress';

import type { StagedBackup } from './stageBackup';

export type RestoreStep =
  | { step: 'choose'; refusal?: string }
  | { step: 'check'; share: number }
  | { step: 'review'; backup: StagedBackup }
  | { step: 'replace'; share: number };

/** The one restore that can be under way. It starts before its screen opens, and has the only scratch database. */
export const useRestoreStep = create<{ current: RestoreStep }>(() => ({ current: { step: 'choose' } }));

const show = (current: RestoreStep) => useRestoreStep.setState({ current });

let check = new AbortController();
/** Settles when the latest work is over, with the backup that it leaves staged. */
let work: Promise<StagedBackup | null> = Promise.resolve(null);

/** Stops a check, and frees what it unpacked. A replacement that has begun runs to its end first. */
export function dropRestore(): void {
  check.abort();
  work = work.then((backup) => backup?.discard()).then(() => null);
  show({ step: 'choose' });
}

export function checkBackup(database: Database, getFile: () => Promise<PickedFile>): void {
  dropRestore();
  const { signal } = (check = new AbortController());
  const showUnlessDropped = (next: RestoreStep) => signal.aborted || show(next);
  show({ step: 'check', share: 0 });
  work = work.then(async () => {
    try {
      const [{ stageBackup }, file] = await Promise.all([import('./stageBackup'), getFile()]);
      const onProgress = showingProgress((share) => show({ step: 'check', share }), signal);
      const backup = await stageBackup({ database, photos: photoFolder, openScratch }, file, onProgress);
      showUnlessDropped({ step: 'review', backup });
      return backup;
    } catch (error) {
      showUnlessDropped({ step: 'choose', refusal: messageOf(error) });
      return null;
    }
  });
}

/** After a failure the review shows again, so that the user can free some space and retry. */
export async function replaceWith(backup: StagedBackup): Promise<void> {
  const { signal } = check;
  if (signal.aborted || (await work) !== backup) throw new Error('Another backup was opened meanwhile.');
  const showUnlessDropped = (next: RestoreStep) => signal.aborted || show(next);
  show({ step: 'replace', share: 0 });
  const replaced = backup.restore(showingProgress((share) => showUnlessDropped({ step: 'replace', share })));
  work = replaced.then(
    () => backup.discard().then(() => null),
    () => {
      showUnlessDropped({ step: 'review', backup });
      return backup;
    },
  );
  await work;
  await replaced;
}
