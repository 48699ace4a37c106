import { addToDay, type Day } from '@/shared/utils/day';
import type { CostedReceipt } from '@/stock/rules/value';
import { replayValues } from '@/stock/rules/valueHistory';
import type { Quantity } from '@/stock/types';

import type { Sql } from '../connection';
import { readHistories } from '../sums/histories';
import { readOwnReceipts } from '../sums/receipts';
import { NEVER_DUE } from './lots';

const MERGED_AMONG = `
  SELECT c.item_id, c.merged_into, '' FROM lot_corrections c
  WHERE c.merged_into IN (SELECT value FROM json_each(:lotIds))`;

/**
 * Each lot's receipts with a cost up to `day`, newest first, as `lotValue` and `changeValue` take them: at least as many as cover
 * its `qty`, those that it took over in a merge included.
 */
export async function readReceiptsOn(
  sql: Sql,
  lots: readonly { id: number; qty: Quantity }[],
  day: Day | null,
): Promise<Map<number, CostedReceipt[]>> {
  if (lots.length === 0) return new Map();
  const before = day === null ? NEVER_DUE : addToDay(day, 1);
  const receipts = await readOwnReceipts(
    sql,
    lots.map(({ id, qty }) => ({ lotId: id, before, cover: qty })),
  );
  const merged = await readHistories(sql, MERGED_AMONG, { lotIds: JSON.stringify(lots.map(({ id }) => id)) });
  const states = merged.start();
  replayValues(
    states,
    merged.moves.filter((move) => move.stands && move.day < before),
  );
  for (const [lotId, state] of states) receipts.set(lotId, state.receipts);
  return receipts;
}
