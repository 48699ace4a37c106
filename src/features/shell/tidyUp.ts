import { removeScratch } from '@/database/expoScratch';
import type { SqlLedger } from '@/database/repository';
import { sweepPhotos } from '@/features/backup/sweepPhotos';

/** Removes what an edit or an interrupted restore left behind. The ledger is sound whether or not this works. */
export const tidyUp = ({ database }: SqlLedger) => Promise.allSettled([sweepPhotos(database), removeScratch()]);
