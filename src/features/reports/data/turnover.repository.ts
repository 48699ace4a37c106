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

// Stock is worked back from what is on hand now, so a recent period reads only recent days.
const pageOf = (oneItem: boolean) => `
  WITH sums AS MATERIALIZED (
    SELECT i.id, i.name, i.name_key AS nameKey, i.unit, i.fractional, i.is_sample AS isSample,
      ${['inbound', 'outbound', 'waste', 'counts'].map((sum) => `ifnull(sum(d.${sum}), 0) AS ${sum}`).join(', ')},
      i.on_hand - (SELECT ifnull(sum(net), 0) FROM item_days WHERE item_id = i.id AND day > :to) AS closing
    FROM items i LEFT JOIN item_days d ON d.item_id = i.id AND d.day BETWEEN :from AND :to
    ${oneItem ? 'WHERE i.id = :itemId' : ''} GROUP BY i.id),
  stocks AS (
    SELECT *, closing - inbound + outbound + waste - counts AS opening FROM sums
    WHERE ${oneItem} OR closing OR inbound OR outbound OR waste OR counts),
  figures AS (SELECT *, iif(opening + closing > 0, outbound * 2.0 / (opening + closing), NULL) AS turnover FROM stocks)
  SELECT *, ifnull(:sign * turnover, 1e15) AS rank FROM figures
  WHERE :rank IS NULL OR (rank, nameKey, id) > (:rank, :nameKey, :id) ORDER BY rank, nameKey, id LIMIT ${PAGE_SIZE}`;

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
