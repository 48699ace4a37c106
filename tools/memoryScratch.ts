import type { Scratch } from '@/database/scratch';

import { memoryDriver } from './memoryLedger';

/** A scratch database on in-memory SQLite. All of sql.js shares one file system, so a ledger can attach it. */
export async function memoryScratch(): Promise<Scratch> {
  const driver = await memoryDriver();
  return { driver, discard: async () => driver.close() };
}
