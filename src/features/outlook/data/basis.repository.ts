import { RATE_DAYS } from '@/config/outlook';
import { jsonResult, jsonValue } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { dueOn, isFractional } from '@/database/stockRules';
import { FEFO_ORDER } from '@/database/stores/lots';
import { addToDay, type Day } from '@/shared/utils/day';
import { rateOf, type Rate, type SellableLot } from '@/stock/rules/outlook';
import type { Scale } from '@/stock/rules/quantity';
import type { Quantity } from '@/stock/types';

/** A forecast covers one item, or with none given all of them. */
export interface OutlookQuery {
  today: Day;
  itemId?: number;
}

const daysFrom = (from: string, to: string) => `CAST(julianday(${to}) - julianday(${from}) AS INTEGER)`;

// Lists of plain numbers cross faster than rows. Script adds up the days, since SQLite would first sort them by item.
// Any age from RATE_DAYS on gives the same rate, so only a younger one is worked out.
const ratesOf = (ofItems: string) => `
  SELECT format('[%s,%s,%s,%s]', sold.ids, sold.qtys, started.ids, started.ages) AS json
  FROM (SELECT json_group_array(item_id) AS ids, json_group_array(outbound) AS qtys FROM item_days
      WHERE outbound <> 0 AND day BETWEEN :first AND :today AND ${ofItems}) sold,
    (SELECT json_group_array(item_id) AS ids, json_group_array(iif(day < :first, ${RATE_DAYS}, ${daysFrom('day', ':today')})) AS ages
      FROM item_starts WHERE ${ofItems}) started`;

type RateLists = [soldIds: number[], soldQtys: Quantity[], startedIds: number[], ages: number[]];

/** The rate of each item that has ever moved. It is null where that is too short a time. */
export async function readRates(sql: Sql, { today, itemId }: OutlookQuery): Promise<Map<number, Rate | null>> {
  const statement = ratesOf(itemId === undefined ? 'true' : 'item_id = :itemId');
  const params = { today, first: addToDay(today, 1 - RATE_DAYS), itemId: itemId ?? null };
  const [soldIds, soldQtys, startedIds, ages] = await jsonValue<RateLists>(sql, statement, params);
  const sold = new Map<number, Quantity>();
  soldIds.forEach((id, index) => sold.set(id, (sold.get(id) ?? 0) + (soldQtys[index] ?? 0)));
  const rates = new Map<number, Rate | null>();
  startedIds.forEach((id, index) => rates.set(id, rateOf(sold.get(id) ?? 0, ages[index] ?? null)));
  return rates;
}

export interface NearLot extends SellableLot, Scale {
  id: number;
  itemId: number;
  daysLeft: number;
  /** In FEFO order, among those that were read with it. */
  place: number;
}

/** The lots that may be shipped and have at most `days` left, in FEFO order. */
export async function readNearLots(sql: Sql, { today, itemId }: OutlookQuery, days: number): Promise<NearLot[]> {
  const rows = await jsonResult<[id: number, itemId: number, qty: Quantity, daysLeft: number, fractional: number]>(
    sql,
    `SELECT json_group_array(json_array(id, item_id, qty, ${daysFrom(':today', 'due')}, ${isFractional('item_id')})) AS json FROM (
       SELECT l.id, l.item_id, l.qty, l.due FROM lots l WHERE ${dueOn(':today', ':last')} AND l.id NOT IN held_lots
       ${itemId === undefined ? '' : 'AND l.item_id = :itemId'} ORDER BY ${FEFO_ORDER})`,
    { today, last: addToDay(today, days), itemId: itemId ?? null },
  );
  return rows.map(([id, lotItemId, qty, daysLeft, fractional], place) => ({
    id,
    itemId: lotItemId,
    qty,
    daysLeft,
    fractional,
    place,
  }));
}
