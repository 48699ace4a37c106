import type { Sql } from '@/database/connection';
import { LOT_COLUMNS, lotStore } from '@/database/stores/lots';
import { readBookedLines, type BookedLine } from '@/features/history/data/history.repository';
import { readItem } from '@/features/items/data/items.repository';
import type { Day } from '@/shared/utils/day';
import { cleanLine, foldText } from '@/shared/utils/text';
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

const NEAR_MATCHES = 3;

export interface LotMatches {
  /** The lot that the receipt would add to. */
  exact: Lot | null;
  /** Lots in stock whose number differs only in case, or which have the same number and another date. */
  near: Lot[];
}

/** `expiry` is undefined while it has not been given. */
export async function readLotMatches(
  sql: Sql,
  itemId: number,
  typedLotNo: string,
  expiry: Day | null | undefined,
): Promise<LotMatches> {
  const lotNo = cleanLine(typedLotNo);
  const [exact = null] = await lotStore(sql).byIdentities(expiry === undefined ? [] : [{ itemId, lotNo, expiry }]);
  if (exact || lotNo === '') return { exact, near: [] };
  const near = await sql.all<Lot>(
    `SELECT ${LOT_COLUMNS} FROM lots l WHERE l.item_id = ? AND l.qty > 0 AND +l.lot_key = ? ORDER BY l.id DESC LIMIT ${NEAR_MATCHES}`,
    itemId,
    foldText(lotNo),
  );
  return { exact, near };
}
