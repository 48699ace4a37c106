import type { Sql } from '@/database/connection';
import { lotStore } from '@/database/stores/lots';
import { readBookedLines, type BookedLine } from '@/features/history/data/history.repository';
import { readItem } from '@/features/items/data/items.repository';
import type { Item, Lot } from '@/stock/types';

export interface ReceiveStart {
  item: Item;
  lockedLot: Lot | null;
  /** The undone receipt that is being booked again. */
  redone: BookedLine | null;
}

export async function readReceiveStart(
  sql: Sql,
  itemId: number,
  lockedLotId?: number,
  redoId?: number,
): Promise<ReceiveStart | null> {
  const item = await readItem(sql, itemId);
  const [lockedLot = null] = await lotStore(sql).byIds(lockedLotId === undefined ? [] : [lockedLotId]);
  if (!item || (lockedLotId !== undefined && lockedLot?.itemId !== itemId)) return null;
  return { item, lockedLot, redone: (await readBookedLines(sql, redoId, itemId))[0] ?? null };
}
