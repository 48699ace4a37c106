import type { Day } from '@/shared/utils/day';
import { sumOf } from '@/shared/utils/numbers';
import type { CostedReceipt } from '@/stock/rules/value';
import type { Quantity } from '@/stock/types';

import { jsonValue } from '../bulk';
import type { Sql } from '../connection';

/** Asks for as many of a lot's newest receipts before a day as cover a quantity. */
export interface ReceiptsWanted {
  lotId: number;
  before: Day;
  cover: Quantity;
}

/** Nearly every lot has fewer. An item without lot tracking keeps one lot for years, and must not have all its receipts read. */
const FIRST_LIMIT = 8;

// `:days` has the day for each lot's id, and the result its receipts. The conditions are those of the index receipts_by_lot.
const RECEIPTS = `
  SELECT json_group_object(j.key, (SELECT json_group_array(json_array(qty, unit_cost)) FROM (
    SELECT qty, unit_cost FROM standing_movements
    WHERE lot_id = CAST(j.key AS INTEGER) AND day < j.value AND type = 'RECEIVE' AND unit_cost IS NOT NULL
    ORDER BY day DESC, record_id DESC, line DESC, id DESC LIMIT :limit)) -> '$') AS json
  FROM json_each(:days) j`;

/** Each lot's own receipts with a cost, newest first. Those that it took over in a merge come from `replayValues`. */
export async function readOwnReceipts(sql: Sql, lots: readonly ReceiptsWanted[]): Promise<Map<number, CostedReceipt[]>> {
  const receipts = new Map<number, CostedReceipt[]>();
  for (let [wanted, limit] = [lots, FIRST_LIMIT]; wanted.length > 0; limit *= FIRST_LIMIT) {
    const days = JSON.stringify(Object.fromEntries(wanted.map(({ lotId, before }) => [lotId, before])));
    const found = await jsonValue<Record<number, [Quantity, number][]>>(sql, RECEIPTS, { days, limit });
    wanted = wanted.filter(({ lotId, cover }) => {
      const own = (found[lotId] ?? []).map(([qty, unitCost]) => ({ qty, unitCost }));
      receipts.set(lotId, own);
      return own.length === limit && sumOf(own, (receipt) => receipt.qty) < cover;
    });
  }
  return receipts;
}
