import type { Sql } from '@/database/connection';
import { lotStore } from '@/database/stores/lots';
import { readBookedLines } from '@/features/history/data/history.repository';
import { readItem } from '@/features/items/data/items.repository';

/** The item, its lots in FEFO order, and the lines of the undone shipment that is being booked again. */
export async function readShipStart(sql: Sql, itemId: number, redoId?: number) {
  const item = await readItem(sql, itemId);
  return item && { item, lots: await lotStore(sql).inStock(itemId), redone: await readBookedLines(sql, redoId, itemId) };
}
