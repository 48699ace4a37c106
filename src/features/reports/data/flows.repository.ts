import { jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { WriteOffReason } from '@/stock/types';

import { partsOf, type Period } from '../periods';
import { bookedInSpan, boundsOf, cutsOf } from './cuts';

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

const SPANS = `WITH spans AS MATERIALIZED ${jsonRows('part, start, stop, sign')}`;

const movements = (itemParam: string | null) => `
  SELECT s.part, i.unit, m.reason, s.sign * m.inbound AS inbound, s.sign * m.outbound AS outbound, s.sign * m.waste AS waste
  FROM spans s CROSS JOIN movement_amounts m ON ${bookedInSpan(itemParam)} CROSS JOIN items i ON i.id = m.item_id`;

const HOURS = `
  SELECT p.key, h.unit, nullif(h.reason, ''), h.inbound, h.outbound, h.waste
  FROM json_each(?2) p CROSS JOIN unit_hours h ON h.hour >= p.value ->> 0 AND h.hour < p.value ->> 1`;

const flowsOf = (rows: string) => `${SPANS}
  SELECT part, unit, reason, sum(inbound) AS inbound, sum(outbound) AS outbound, sum(waste) AS waste FROM (${rows})
  GROUP BY part, unit, reason HAVING sum(inbound) OR sum(outbound) OR sum(waste)`;

export function readFlows(sql: Sql, period: Period, itemId?: number): Promise<Flow[]> {
  const parts = partsOf(period);
  if (itemId !== undefined) {
    const spans = parts.map((part, index) => [index, ...boundsOf(part), 1]);
    return sql.all(flowsOf(movements('?2')), JSON.stringify(spans), itemId);
  }
  const cuts = parts.map((part) => cutsOf(part, 'hour'));
  const spans = cuts.flatMap(([from, to], index) => [
    [index, from.start, from.stop, from.sign],
    [index, to.start, to.stop, -to.sign],
  ]);
  const hours = cuts.map(([from, to]) => [from.bucket, to.bucket]);
  return sql.all(flowsOf(`${movements(null)} UNION ALL ${HOURS}`), JSON.stringify(spans), JSON.stringify(hours));
}
