import type { Day } from '@/shared/utils/day';
import type { LotState, Move } from '@/stock/rules/valueHistory';
import type { Flow, Quantity, WriteOffReason } from '@/stock/types';

import { jsonResult } from '../bulk';
import type { Sql, SqlParams } from '../connection';
import { readOwnReceipts } from './receipts';

export interface StoredMove extends Move {
  /** It stands now. */
  stands: boolean;
  /** It stood when `value_days` was last brought up to date. */
  valued: boolean;
}

/** Some lots' movements from a day on. */
export interface Histories {
  moves: StoredMove[];
  /** The lots as they were before those movements. Each call gives a fresh copy for `replayValues` to change. */
  start(): Map<number, LotState>;
}

/** Over `wanted w`: its lot was ever on either side of a merge. */
export const WAS_MERGED = `EXISTS (
  SELECT 1 FROM lot_corrections c WHERE c.item_id = w.item_id AND c.merged_into IS NOT NULL AND w.lot_id IN (+c.lot_id, +c.merged_into))`;

// Movements are found by item and day. Where a wanted lot was merged, all of its item's merged lots are read from their start.
const historiesOf = (wanted: string) => `
  WITH wanted (item_id, lot_id, day) AS MATERIALIZED (${wanted}),
  starts AS MATERIALIZED (SELECT item_id, min(day) AS day FROM wanted GROUP BY item_id),
  merges AS MATERIALIZED (
    SELECT lot_id, merged_into FROM lot_corrections WHERE merged_into IS NOT NULL
      AND item_id IN (SELECT item_id FROM wanted w WHERE ${WAS_MERGED})),
  merged AS MATERIALIZED (SELECT lot_id FROM merges UNION SELECT merged_into FROM merges),
  chosen AS (
    SELECT m.id, s.day AS since FROM starts s CROSS JOIN movements m ON m.item_id = s.item_id AND m.day >= s.day
    WHERE +m.lot_id IN (SELECT lot_id FROM wanted) AND +m.lot_id NOT IN merged
    UNION ALL SELECT m.id, '' FROM merged CROSS JOIN movements m ON m.lot_id = merged.lot_id)
  SELECT json_group_array(json_array(m.lot_id, m.record_id, m.day, m.flow, m.qty, m.unit_cost, m.reason, m.reversed_by IS NULL,
    m.id <= v.movement_id AND ifnull(m.reversed_by > v.movement_id, 1), m.item_id, i.fractional, l.qty, chosen.since)
    ORDER BY m.day, m.record_id, m.line, m.id) AS json
  FROM valuation v CROSS JOIN chosen CROSS JOIN movements m ON m.id = chosen.id
    CROSS JOIN lots l ON l.id = m.lot_id CROSS JOIN items i ON i.id = m.item_id
  WHERE m.reverses_id IS NULL`;

type MoveCells = [lotId: number, recordId: number, Day, Flow, Quantity, unitCost: number | null, WriteOffReason | null];
type Row = [...MoveCells, stands: number, valued: number, itemId: number, fractional: number, lotQty: Quantity, since: Day];

/** The histories of the lots that the query `wanted` gives as (item, lot, day), from that day on at the least. */
export async function readHistories(sql: Sql, wanted: string, params: SqlParams = {}): Promise<Histories> {
  const lots = new Map<number, Omit<LotState, 'receipts'> & { since: Day; gains: Quantity }>();
  const moves = (await jsonResult<Row>(sql, historiesOf(wanted), params)).map((row): StoredMove => {
    const [lotId, recordId, day, flow, qty, unitCost, reason, stands, valued, itemId, fractional, lotQty, since] = row;
    const lot = lots.get(lotId) ?? { itemId, fractional, qty: lotQty, since, gains: 0 };
    lots.set(lotId, lot);
    if (stands) lot.qty -= qty;
    if (qty > 0) lot.gains += qty;
    return { lotId, recordId, day, flow, qty, unitCost, reason, stands: stands === 1, valued: valued === 1 };
  });
  const earlier = await readOwnReceipts(
    sql,
    [...lots].flatMap(([lotId, lot]) => (lot.since === '' ? [] : { lotId, before: lot.since, cover: lot.qty + lot.gains })),
  );
  return {
    moves,
    start: () =>
      new Map(
        [...lots].map(([lotId, { itemId, fractional, qty }]) => [
          lotId,
          { itemId, fractional, qty, receipts: earlier.get(lotId) ?? [] },
        ]),
      ),
  };
}

/** For `readHistories`: the whole history of the items in the JSON list `:itemIds`. */
export const WHOLE_ITEMS = "SELECT item_id, id, '' FROM lots WHERE item_id IN (SELECT value FROM json_each(:itemIds))";
