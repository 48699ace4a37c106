import { RATE_DAYS } from '@/config/outlook';
import { jsonResult } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { dueOn } from '@/database/stockRules';
import { FEFO_ORDER } from '@/database/stores/lots';
import { addToDay, type Day } from '@/shared/utils/day';
import { rateOf, type Rate, type SellableLot } from '@/stock/rules/outlook';
import type { Quantity } from '@/stock/types';

/** A forecast covers one item, or with none given all of them. */
export interface OutlookQuery {
  today: Day;
  itemId?: number;
}

const daysFrom = (from: string, to: string) => `CAST(julianday(${to}) - julianday(${from}) AS INTEGER)`;

const ratesOf = (oneItem: boolean) => `
  WITH sold AS MATERIALIZED (
    SELECT item_id, sum(outbound) AS qty FROM item_days
    WHERE outbound <> 0 AND day BETWEEN :first AND :today ${oneItem ? 'AND item_id = :itemId' : ''} GROUP BY +item_id)
  SELECT json_group_array(json_array(s.item_id, ifnull(sold.qty, 0), ${daysFrom('s.day', ':today')})) AS json
  FROM item_starts s LEFT JOIN sold ON sold.item_id = s.item_id ${oneItem ? 'WHERE s.item_id = :itemId' : ''}`;

/** The rate of each item that has ever moved. It is null where that is too short a time. */
export async function readRates(sql: Sql, { today, itemId }: OutlookQuery): Promise<Map<number, Rate | null>> {
  const params = { today, first: addToDay(today, 1 - RATE_DAYS), itemId: itemId ?? null };
  const rows = await jsonResult<[itemId: number, out: Quantity, age: number]>(sql, ratesOf(itemId !== undefined), params);
  return new Map(rows.map(([id, out, age]) => [id, rateOf(out, age)]));
}

export interface NearLot extends SellableLot {
  id: number;
  itemId: number;
  daysLeft: number;
  /** In FEFO order, among those that were read with it. */
  place: number;
}

/** The lots that may be shipped and have at most `days` left, in FEFO order. */
export async function readNearLots(sql: Sql, { today, itemId }: OutlookQuery, days: number): Promise<NearLot[]> {
  const rows = await jsonResult<[id: number, itemId: number, qty: Quantity, daysLeft: number]>(
    sql,
    `SELECT json_group_array(json_array(l.id, l.item_id, l.qty, ${daysFrom(':today', 'l.expiry')}) ORDER BY ${FEFO_ORDER}) AS json
     FROM lots l WHERE ${dueOn(':today', ':last')} AND l.id NOT IN held_lots
       ${itemId === undefined ? '' : 'AND l.item_id = :itemId'}`,
    { today, last: addToDay(today, days), itemId: itemId ?? null },
  );
  return rows.map(([id, lotItemId, qty, daysLeft], place) => ({ id, itemId: lotItemId, qty, daysLeft, place }));
}
