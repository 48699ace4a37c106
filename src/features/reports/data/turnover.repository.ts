import { PAGE_SIZE } from '@/config/limits';
import { jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';

import type { Period } from '../periods';
import { bookedInSpan, cutsOf } from './cuts';

export interface ItemFigures {
  id: number;
  name: string;
  unit: string;
  opening: number;
  inbound: number;
  outbound: number;
  waste: number;
  closing: number;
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
  unit?: string;
}

// Stock is worked back from what is on hand now, so a recent period reads only recent months.
// Parameters: 1 the spans, 2–3 the first month and the one after the last, 4 the item, 5 the unit, 6 the order, 7–9 the place.
const pageOf = (oneItem: boolean) => `
  WITH spans AS MATERIALIZED ${jsonRows('start, stop, during, since')},
  ends AS MATERIALIZED (
    SELECT m.item_id, sum(during * m.inbound) AS inbound, sum(during * m.outbound) AS outbound, sum(during * m.waste) AS waste,
      sum(during * m.qty) AS net, sum(since * m.qty) AS since
    FROM spans s CROSS JOIN movement_amounts m ON ${bookedInSpan(oneItem ? '?4' : null)} GROUP BY +m.item_id),
  sums AS (
    SELECT i.id, i.name, i.name_key AS nameKey, i.unit,
      ${['inbound', 'outbound', 'waste', 'net'].map((sum) => `ifnull(e.${sum}, 0) + ifnull(sum(t.${sum}), 0) AS ${sum}`).join(', ')},
      i.on_hand - ifnull(e.since, 0) - (SELECT ifnull(sum(net), 0) FROM item_months WHERE item_id = i.id AND month >= ?3) AS closing
    FROM items i LEFT JOIN ends e ON e.item_id = i.id LEFT JOIN item_months t ON t.item_id = i.id AND t.month >= ?2 AND t.month < ?3
    WHERE ${oneItem ? 'i.id = ?4' : '?4 IS NULL'} AND i.unit = ifnull(?5, i.unit) GROUP BY i.id LIMIT -1),
  figures AS (
    SELECT id, name, nameKey, unit, closing - net AS opening, inbound, outbound, waste, closing,
      iif(2 * closing - net > 0, outbound * 2.0 / (2 * closing - net), NULL) AS turnover
    FROM sums WHERE ?4 OR closing OR net OR inbound OR outbound OR waste)
  SELECT *, ifnull(?6 * turnover, 1e15) AS rank FROM figures
  WHERE ?7 IS NULL OR (rank, nameKey, id) > (?7, ?8, ?9) ORDER BY rank, nameKey, id LIMIT ${PAGE_SIZE}`;

/** The chosen item, or else all that held or moved stock in the period. Equals are in order of name, and those without a figure last. */
export function readTurnoverPage(sql: Sql, query: TurnoverQuery, after: ItemFigures | null): Promise<ItemFigures[]> {
  const [from, to] = cutsOf(query.period, 'month');
  const spans = [
    [from.start, from.stop, from.sign, 0],
    [to.start, to.stop, -to.sign, to.sign],
  ];
  return sql.all(
    pageOf(query.itemId !== undefined),
    ...[JSON.stringify(spans), from.bucket, to.bucket, query.itemId ?? null, query.unit ?? null],
    ...[query.order === 'fastest' ? -1 : 1, after?.rank ?? null, after?.nameKey ?? null, after?.id ?? null],
  );
}
