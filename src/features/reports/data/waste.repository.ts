import { WASTED_ITEMS_SHOWN } from '@/config/reports';
import type { Sql } from '@/database/connection';
import { VALUED_COLUMNS } from '@/database/sums/values';
import type { Scale } from '@/stock/rules/quantity';
import type { Valued } from '@/stock/rules/valueHistory';
import type { Quantity, WriteOffReason } from '@/stock/types';

import type { Period } from '../periods';
import { inParts, partsParam, TO_THOUSANDTHS } from './flows.repository';

/** What was written off in one period, for one reason, in thousandths of one unit. */
export interface Waste extends Valued {
  part: number;
  reason: WriteOffReason;
  unit: string;
  waste: number;
}

export interface WastedItem extends Valued, Scale {
  id: number;
  name: string;
  unit: string;
  qty: Quantity;
}

// Goods sent back to the supplier are no waste.
const WASTE = `${inParts('value_days')} CROSS JOIN items i ON i.id = d.item_id
  WHERE d.kind IN ('EXPIRED', 'DAMAGED', 'OWN_USE', 'RECALL') AND d.qty <> 0 AND +d.item_id = ifnull(:itemId, d.item_id)`;

export function readWaste(sql: Sql, parts: readonly Period[], itemId?: number): Promise<Waste[]> {
  return sql.all(
    `SELECT p.key AS part, d.kind AS reason, i.unit, sum(d.qty * ${TO_THOUSANDTHS}) AS waste, ${VALUED_COLUMNS}
     FROM ${WASTE} GROUP BY p.key, d.kind, i.unit`,
    { parts: partsParam(parts), itemId: itemId ?? null },
  );
}

/** The items with the dearest waste. Those without a cost follow, by how often they were written off. */
export function readWastedItems(sql: Sql, period: Period): Promise<WastedItem[]> {
  return sql.all(
    `SELECT i.id, i.name, i.unit, i.fractional, sum(d.qty) AS qty, ${VALUED_COLUMNS}
     FROM ${WASTE} GROUP BY i.id ORDER BY value DESC, sum(d.uncosted) DESC, i.name_key LIMIT ${WASTED_ITEMS_SHOWN}`,
    { parts: partsParam([period]), itemId: null },
  );
}
