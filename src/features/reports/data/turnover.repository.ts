import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import type { Scale } from '@/stock/rules/quantity';
import type { Quantity } from '@/stock/types';

import type { Period } from '../periods';

/** opening + inbound − outbound − waste + counts = closing. */
export interface ItemFigures extends Scale {
  id: number;
  name: string;
  unit: string;
  isSample: number;
  /** With the opening stock that was entered during the period. */
  opening: Quantity;
  inbound: Quantity;
  outbound: Quantity;
  waste: Quantity;
  counts: Quantity;
  closing: Quantity;
  /** Outbound ÷ the average of opening and closing stock. Null where there was none on average. */
  turnover: number | null;
  /** With `nameKey` and `id`, its place in the list. */
  rank: number;
  nameKey: string;
}

export type TurnoverOrder = 'fastest' | 'slowest';

export interface TurnoverQuery {
  period: Period;
  order: TurnoverOrder;
  itemId?: number;
}

const ITS_DAYS = 'item_days d WHERE d.item_id = i.id AND d.day BETWEEN :from AND :to';
const FLOWS = ['inbound', 'outbound', 'waste', 'counts'];
const CHANGE = 'ifnull(sum(inbound - outbound - waste + counts), 0)';

// Stock is worked back from what is on hand now, so a recent period reads only recent days. Every item is ranked on the two sums
// that a turnover needs, and only the page gets the rest. Each OFFSET keeps SQLite from working a column out again at each use.
const pageOf = (oneItem: boolean) => `
  WITH stocks AS (
    SELECT id, name_key, on_hand - (SELECT ifnull(sum(net), 0) FROM item_days WHERE item_id = i.id AND day > :to) AS closing
    FROM items i ${oneItem ? 'WHERE id = :itemId' : ''} LIMIT -1 OFFSET 0),
  turnovers AS (
    SELECT *, (SELECT total(outbound) * 2 / max(2 * i.closing - ${CHANGE}, 0) FROM ${ITS_DAYS}) AS turnover FROM stocks i LIMIT -1 OFFSET 0),
  page AS (
    SELECT *, ifnull(:sign * turnover, 1e15) AS rank FROM turnovers i
    WHERE (${oneItem} OR closing OR turnover IS NOT NULL OR (SELECT ${FLOWS.map((flow) => `sum(${flow})`).join(' OR ')} FROM ${ITS_DAYS}))
      AND (:rank IS NULL OR (rank, name_key, id) > (:rank, :nameKey, :id))
    ORDER BY rank, name_key, id LIMIT ${PAGE_SIZE})
  SELECT i.id, i.name, i.name_key AS nameKey, i.unit, i.fractional, i.is_sample AS isSample, closing, turnover, rank,
    closing - ${CHANGE} AS opening, ${FLOWS.map((flow) => `ifnull(sum(${flow}), 0) AS ${flow}`).join(', ')}
  FROM page CROSS JOIN items i ON i.id = page.id LEFT JOIN item_days d ON d.item_id = i.id AND d.day BETWEEN :from AND :to
  GROUP BY i.id ORDER BY rank, nameKey, i.id`;

/** The chosen item, or else all that held or moved stock in the period. Equals are in order of name, and those without a figure last. */
export function readTurnoverPage(sql: Sql, query: TurnoverQuery, after: ItemFigures | null): Promise<ItemFigures[]> {
  return sql.all(pageOf(query.itemId !== undefined), {
    ...query.period,
    itemId: query.itemId ?? null,
    sign: query.order === 'fastest' ? -1 : 1,
    rank: after?.rank ?? null,
    nameKey: after?.nameKey ?? null,
    id: after?.id ?? null,
  });
}
