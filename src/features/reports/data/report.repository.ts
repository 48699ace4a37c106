import { TREND_PERIODS } from '@/config/reports';
import type { Sql } from '@/database/connection';

import { partsOf, periodsUpTo, type Period } from '../periods';
import { readUnitFlows, readValueFlows, type UnitFlow, type ValueFlow } from './flows.repository';
import { readWaste, readWastedItems, type Waste, type WastedItem } from './waste.repository';

/** All of a report but its turnover table. */
export interface Report {
  /** The periods that `units` and `values` are split into. */
  parts: Period[];
  units: UnitFlow[];
  values: ValueFlow[];
  /** The periods that `waste` is split into: some before the report's own, and then that. */
  trend: Period[];
  waste: Waste[];
  wastedItems: WastedItem[];
  hasSamples: boolean;
}

export async function readReport(sql: Sql, period: Period, itemId?: number): Promise<Report> {
  const parts = partsOf(period);
  // Before the ledger began there was no waste to record, which is not the same as none.
  const known = await sql.first<{ start: string | null; hasSamples: number }>(
    `SELECT (SELECT min(day) FROM item_starts WHERE item_id = ifnull(:itemId, item_id)) AS start,
       EXISTS (SELECT 1 FROM items WHERE is_sample = 1 AND id = ifnull(:itemId, id)) AS hasSamples`,
    { itemId: itemId ?? null },
  );
  const trend = periodsUpTo(period, TREND_PERIODS).filter(({ to }) => to === period.to || to >= (known?.start ?? period.to));
  return {
    parts,
    units: await readUnitFlows(sql, parts, itemId),
    values: await readValueFlows(sql, parts, itemId),
    trend,
    waste: await readWaste(sql, trend, itemId),
    wastedItems: itemId === undefined ? await readWastedItems(sql, period) : [],
    hasSamples: known?.hasSamples === 1,
  };
}
