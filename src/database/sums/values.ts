import type { Day } from '@/shared/utils/day';
import type { Money } from '@/stock/rules/value';
import { replayValues, type Valued } from '@/stock/rules/valueHistory';
import type { Quantity, WriteOffReason } from '@/stock/types';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';
import { readHistories, WAS_MERGED, WHOLE_ITEMS, type Histories, type StoredMove } from './histories';

/** A row of `value_days`. */
export interface ValueDay extends Omit<Valued, 'value'> {
  kind: 'STOCK' | 'IN' | 'OUT' | WriteOffReason;
  day: Day;
  itemId: number;
  high: number;
  low: number;
  qty: Quantity;
}

const HIGH = 2 ** 32;

export const amountOf = ({ high, low }: Pick<ValueDay, 'high' | 'low'>): Money => high * HIGH + low;

/** Selects a `Valued` from a group of `value_days` rows. */
export const VALUED_COLUMNS = `ifnull(sum(high) * ${HIGH}.0 + sum(low), 0) AS value, ifnull(sum(costed), 0) AS costed, ifnull(sum(uncosted), 0) AS uncosted`;

/** The sums by day of the movements that count as `added`, less those of the movements that count as `removed`. */
export function sumValues(histories: Histories, added?: 'stands', removed?: 'valued'): ValueDay[] {
  const rows = new Map<string, ValueDay>();
  function add(sign: number, kind: ValueDay['kind'], day: Day, amount: Money | null, itemId = 0, qty = 0) {
    const key = `${kind}${day}${itemId}`;
    const row = rows.get(key) ?? { kind, day, itemId, high: 0, low: 0, qty: 0, costed: 0, uncosted: 0 };
    rows.set(key, row);
    const high = Math.trunc((amount ?? 0) / HIGH);
    row.high += sign * high;
    row.low += sign * ((amount ?? 0) - high * HIGH);
    row.qty += sign * qty;
    row[amount === null ? 'uncosted' : 'costed'] += sign;
  }
  function replay(sign: 1 | -1, counts: (move: StoredMove) => boolean) {
    replayValues(histories.start(), histories.moves.filter(counts), ({ move, itemId, worth, before, after }) => {
      const loss = worth === null ? null : -worth;
      if (before !== undefined) add(-sign, 'STOCK', move.day, before);
      if (after !== undefined) add(sign, 'STOCK', move.day, after);
      if (move.flow === 'IN') add(sign, 'IN', move.day, worth);
      else if (move.flow === 'OUT') add(sign, 'OUT', move.day, loss);
      else if (move.reason !== null) add(sign, move.reason, move.day, loss, itemId, -move.qty);
    });
  }
  if (added) replay(1, (move) => move[added]);
  if (removed) replay(-1, (move) => move[removed]);
  return [...rows.values()].filter((row) => row.high || row.low || row.qty || row.costed || row.uncosted);
}

const COLUMNS = 'kind, day, item_id, high, low, qty, costed, uncosted';

async function addToValueDays(sql: Sql, rows: readonly ValueDay[]): Promise<void> {
  await inBulk(
    sql,
    `INSERT INTO value_days SELECT * FROM ${jsonRows(COLUMNS)} WHERE true ON CONFLICT DO UPDATE SET high = high + excluded.high,
       low = low + excluded.low, qty = qty + excluded.qty, costed = costed + excluded.costed, uncosted = uncosted + excluded.uncosted`,
    rows.map((row) => [row.kind, row.day, row.itemId, row.high, row.low, row.qty, row.costed, row.uncosted]),
  );
}

const MARK_VALUED = 'UPDATE valuation SET movement_id = ifnull((SELECT max(id) FROM movements), 0)';
const NEWLY_MOVED = 'SELECT item_id, lot_id, day FROM movements WHERE id > (SELECT movement_id FROM valuation)';

/**
 * Brings `value_days` up to the last movement; every transaction of the ledger ends with it. A late entry or an amendment changes
 * what its lots were worth on later days too, so their histories are valued with and without the new movements, and the difference is added.
 */
export async function valueNewMovements(sql: Sql): Promise<void> {
  const histories = await readHistories(sql, NEWLY_MOVED);
  if (histories.moves.length === 0) return;
  await addToValueDays(sql, sumValues(histories, 'stands', 'valued'));
  await sql.run(MARK_VALUED);
}

/** Adds the whole history of some items to `value_days`, or takes it out again. */
export async function valueItems(sql: Sql, itemIds: readonly number[], way: 'add' | 'remove'): Promise<void> {
  const histories = await readHistories(sql, WHOLE_ITEMS, { itemIds: JSON.stringify(itemIds) });
  await addToValueDays(sql, way === 'add' ? sumValues(histories, 'stands') : sumValues(histories, undefined, 'valued'));
}

/** Bounds the memory that an upgrade needs, however few items the history is on. */
const MOVEMENTS_AT_A_TIME = 10_000;

// The merged lots of an item are valued together. They are equals in the running total's order, so they fall into one batch.
const LOT_BATCHES = `
  SELECT json_group_array(lot_id) AS lotIds FROM (
    SELECT lot_id, sum(moves) OVER (ORDER BY item_id, iif(${WAS_MERGED}, 0, lot_id)) / CAST(:batchSize AS INTEGER) AS batch
    FROM (SELECT id AS lot_id, item_id, (SELECT count(*) FROM movements WHERE lot_id = l.id) AS moves FROM lots l) w)
  GROUP BY batch`;

const WHOLE_LOTS = "SELECT item_id, id, '' FROM lots WHERE id IN (SELECT value FROM json_each(:lotIds))";

/** Fills an empty `value_days`. */
export async function valueAllMovements(sql: Sql, batchSize = MOVEMENTS_AT_A_TIME): Promise<void> {
  for (const batch of await sql.all<{ lotIds: string }>(LOT_BATCHES, { batchSize })) {
    await addToValueDays(sql, sumValues(await readHistories(sql, WHOLE_LOTS, batch), 'stands'));
  }
  await sql.run(MARK_VALUED);
}
