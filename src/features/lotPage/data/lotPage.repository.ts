import type { Sql } from '@/database/connection';
import { readLot, readPredecessors, readSuccessor } from '@/features/lots/data/lots.repository';
import { withLastReceipts } from '@/features/lots/data/receipts.repository';
import { required } from '@/shared/utils/errors';

/** A lot with its item, and the lots that merges tie it to. */
export async function readLotOverview(sql: Sql, lotId: number) {
  const found = await readLot(sql, lotId);
  if (!found) return null;
  const lot = required((await withLastReceipts(sql, [found.lot]))[0], 'lot');
  return { item: found.item, lot, successor: await readSuccessor(sql, lot), predecessors: await readPredecessors(sql, lot) };
}

export type LotOverview = NonNullable<Awaited<ReturnType<typeof readLotOverview>>>;
