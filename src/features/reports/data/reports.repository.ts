import type { Sql } from '@/database/connection';
import { addToDay, startOfDay } from '@/shared/utils/day';
import type { WriteOffReason } from '@/stock/types';

import { partsOf, type Period } from '../periods';

/** What moved in one part of the period, in one unit. Write-offs have a row for each reason. */
export interface Flow {
  /** An index into `partsOf(period)`. */
  part: number;
  unit: string;
  reason: WriteOffReason | null;
  inbound: number;
  outbound: number;
  waste: number;
}

export interface ItemFigures {
  id: number;
  name: string;
  unit: string;
  opening: number;
  inbound: number;
  outbound: number;
  waste: number;
  closing: number;
}

export interface Report {
  period: Period;
  flows: Flow[];
  /** The chosen item, or else all that held or moved stock in the period, by name. */
  items: ItemFigures[];
}

/** The instant at which a period starts, and the first one after it. */
const boundsOf = ({ from, to }: Period) => [startOfDay(from).toISOString(), startOfDay(addToDay(to, 1)).toISOString()] as const;

// Both halves of an undone pair are left out. A merge needs no rule: its two adjustments cancel within one item and instant.
const STANDS = 'o.undone_by IS NULL AND m.reverses_id IS NULL';

const sums = (filter: string) => `
  ifnull(sum(m.qty) FILTER (WHERE m.type = 'RECEIVE' AND ${filter}), 0) AS inbound,
  ifnull(-sum(m.qty) FILTER (WHERE m.type = 'SHIP' AND ${filter}), 0) AS outbound,
  ifnull(-sum(m.qty) FILTER (WHERE m.reason IS NOT NULL AND ${filter}), 0) AS waste`;

const flowsQuery = (itemFilter: string) => `
  SELECT p.key AS part, i.unit, m.reason, ${sums('true')}
  FROM json_each(?1) p
  CROSS JOIN operations o ON o.at >= p.value ->> 0 AND o.at < p.value ->> 1
  CROSS JOIN movements m ON m.operation_id = o.id ${itemFilter}
  CROSS JOIN items i ON i.id = m.item_id
  WHERE ${STANDS}
  GROUP BY p.key, i.unit, m.reason`;

// Stock is worked back from what is on hand now, so a recent period reads only recent movements.
const itemsQuery = (itemFilter: string) => `
  WITH moved AS (
    SELECT m.item_id, ${sums('o.at < ?2')}, sum(m.qty) AS since, sum(m.qty) FILTER (WHERE o.at >= ?2) AS after
    FROM operations o CROSS JOIN movements m ON m.operation_id = o.id ${itemFilter}
    WHERE o.at >= ?1 AND ${STANDS}
    GROUP BY m.item_id)
  SELECT i.id, i.name, i.unit, i.on_hand - ifnull(since, 0) AS opening, ifnull(inbound, 0) AS inbound,
    ifnull(outbound, 0) AS outbound, ifnull(waste, 0) AS waste, i.on_hand - ifnull(after, 0) AS closing
  FROM items i LEFT JOIN moved ON moved.item_id = i.id
  WHERE ${itemFilter ? 'i.id = ?3' : 'opening OR closing OR inbound OR outbound OR waste'}
  ORDER BY i.name_key, i.id`;

export async function readReport(sql: Sql, period: Period, itemId?: number): Promise<Report> {
  const item = itemId === undefined ? [] : [itemId];
  const itemFilter = (param: string) => (itemId === undefined ? '' : `AND m.item_id = ${param}`);
  return {
    period,
    flows: await sql.all(flowsQuery(itemFilter('?2')), JSON.stringify(partsOf(period).map(boundsOf)), ...item),
    items: await sql.all(itemsQuery(itemFilter('?3')), ...boundsOf(period), ...item),
  };
}
