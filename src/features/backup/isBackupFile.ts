import type { PickedFile } from '@/services/files/types';

import { FORMAT } from './file/format';

const START = `{"format":"${FORMAT}"`;

/** Tells a backup by its first bytes, for a file that comes from another app without its name. */
export async function isBackupFile(file: PickedFile): Promise<boolean> {
  for await (const chunk of file.chunks()) return new TextDecoder().decode(chunk.subarray(0, START.length)) === START;
  return false;
}
