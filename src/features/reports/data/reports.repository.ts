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
const STANDS = 'm.reverses_id IS NULL AND m.operation_id NOT IN (SELECT id FROM operations WHERE undone_by IS NOT NULL)';

/**
 * Over `movements m`: it stands, and was booked from `from` to just before `to`. Movements are stored in the order of their
 * operations, so these lie in one stretch that can be read straight through. The test of `at` covers a clock that was set back.
 */
function bookedIn(from: string, to: string, itemParam: string | null): string {
  const operation = (end: 'min' | 'max') => `(SELECT ${end}(+id) FROM operations WHERE at >= ${from} AND at < ${to})`;
  const stretch = itemParam
    ? `m.item_id = ${itemParam} AND m.operation_id BETWEEN ${operation('min')} AND ${operation('max')}`
    : `m.id BETWEEN (SELECT id FROM movements WHERE operation_id >= ${operation('min')} ORDER BY operation_id, id LIMIT 1)
       AND (SELECT id FROM movements WHERE operation_id <= ${operation('max')} ORDER BY operation_id DESC, id DESC LIMIT 1)`;
  return `${stretch} AND m.at >= ${from} AND m.at < ${to} AND ${STANDS}`;
}

const AMOUNTS = `sum(iif(m.type = 'RECEIVE', m.qty, 0)) AS inbound, -sum(iif(m.type = 'SHIP', m.qty, 0)) AS outbound,
  -sum(iif(m.reason IS NULL, 0, m.qty)) AS waste`;

const flowsQuery = (oneItem: boolean) => `
  WITH parts AS MATERIALIZED (SELECT key AS part, value ->> 0 AS start, value ->> 1 AS stop FROM json_each(?1))
  SELECT p.part, i.unit, m.reason, ${AMOUNTS}
  FROM parts p CROSS JOIN movements m ON ${bookedIn('p.start', 'p.stop', oneItem ? '?2' : null)} CROSS JOIN items i ON i.id = m.item_id
  GROUP BY p.part, i.unit, m.reason`;

const END_OF_TIME = "'9999'";

// Stock is worked back from what is on hand now, so a recent period reads only recent movements.
const itemsQuery = (oneItem: boolean) => `
  WITH during AS (
    SELECT m.item_id, ${AMOUNTS}, sum(m.qty) AS net FROM movements m
    WHERE ${bookedIn('?1', '?2', oneItem ? '?3' : null)} GROUP BY +m.item_id),
  since AS (
    SELECT m.item_id, sum(m.qty) AS net FROM movements m WHERE ${bookedIn('?2', END_OF_TIME, oneItem ? '?3' : null)} GROUP BY +m.item_id)
  SELECT i.id, i.name, i.unit, i.on_hand - ifnull(since.net, 0) - ifnull(during.net, 0) AS opening, ifnull(inbound, 0) AS inbound,
    ifnull(outbound, 0) AS outbound, ifnull(waste, 0) AS waste, i.on_hand - ifnull(since.net, 0) AS closing
  FROM items i LEFT JOIN during ON during.item_id = i.id LEFT JOIN since ON since.item_id = i.id
  WHERE ${oneItem ? 'i.id = ?3' : 'opening OR closing OR inbound OR outbound OR waste'}
  ORDER BY i.name_key, i.id`;

export async function readReport(sql: Sql, period: Period, itemId?: number): Promise<Report> {
  const item = itemId === undefined ? [] : [itemId];
  const oneItem = itemId !== undefined;
  return {
    period,
    flows: await sql.all(flowsQuery(oneItem), JSON.stringify(partsOf(period).map(boundsOf)), ...item),
    items: await sql.all(itemsQuery(oneItem), ...boundsOf(period), ...item),
  };
}
