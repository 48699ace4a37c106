import { RECENT_EXPIRIES } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { itemStore } from '@/database/stores/items';
import { LOT_COLUMNS, lotStore } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { cleanLine, foldText } from '@/shared/utils/text';
import type { Item, Lot } from '@/stock/types';

/** A lot in a list that mixes items. */
export interface NamedLot extends Lot {
  itemName: string;
  unit: string;
  fractional: 0 | 1;
}

/** Selects a `NamedLot`; it goes on with a WHERE. */
export const NAMED_LOTS = `SELECT ${LOT_COLUMNS}, i.name AS itemName, i.unit, i.fractional FROM lots l CROSS JOIN items i ON i.id = l.item_id`;

export async function readLot(sql: Sql, lotId: number): Promise<{ lot: Lot; item: Item } | null> {
  const [lot] = await lotStore(sql).byIds([lotId]);
  return lot ? { lot, item: required(await itemStore(sql).byId(lot.itemId), 'item of the lot') } : null;
}

/** The lot that holds this one's stock now: itself, unless it was merged away. */
export async function readSuccessor(sql: Sql, lot: Lot): Promise<Lot> {
  if (lot.mergedInto === null) return lot;
  return readSuccessor(sql, required((await lotStore(sql).byIds([lot.mergedInto]))[0], 'merged lot'));
}

/** The lots that were ever merged into this one. Their own movements are part of its trace. */
export function readPredecessors(sql: Sql, lot: Lot): Promise<Lot[]> {
  return sql.all(
    `SELECT ${LOT_COLUMNS} FROM lots l WHERE l.id IN (
       SELECT c.lot_id FROM lot_corrections c JOIN operations o ON o.id = c.operation_id
       WHERE c.item_id = :itemId AND c.merged_into = :id AND o.undone_by IS NULL)`,
    { itemId: lot.itemId, id: lot.id },
  );
}

/** The dates last received for an item, newest first. */
export async function readRecentExpiries(sql: Sql, itemId: number): Promise<Day[]> {
  const rows = await sql.all<{ expiry: Day }>(
    `SELECT expiry FROM lots WHERE item_id = :itemId AND expiry IS NOT NULL AND last_receipt_id > 0
     GROUP BY expiry ORDER BY max(last_receipt_id) DESC LIMIT ${RECENT_EXPIRIES}`,
    { itemId },
  );
  return rows.map((row) => row.expiry);
}

const NEAR_MATCHES = 3;

export interface LotMatches {
  /** The lot that has this very identity. */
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
    `SELECT ${LOT_COLUMNS} FROM lots l WHERE l.item_id = :itemId AND l.qty > 0 AND +l.lot_key = :key ORDER BY l.id DESC LIMIT ${NEAR_MATCHES}`,
    { itemId, key: foldText(lotNo) },
  );
  return { exact, near };
}
