import { jsonResult } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { Day } from '@/shared/utils/day';
import type { Flow, Quantity, WriteOffReason } from '@/stock/types';

import type { Period } from '../periods';

export interface MovementQuery {
  period: Period;
  itemId?: number;
}

export interface ExportedMovement {
  day: Day;
  flow: Flow;
  reason: WriteOffReason | null;
  party: string | null;
  reference: string | null;
  name: string;
  sku: string | null;
  unit: string;
  fractional: number;
  isSample: number;
  lotNo: string;
  expiry: Day | null;
  qty: Quantity;
  unitCost: number | null;
  note: string | null;
}

const paramsOf = ({ period, itemId }: MovementQuery) => ({ ...period, itemId: itemId ?? null });
const OF_ITEMS = 'i.id = ifnull(:itemId, i.id)';

export async function countMovements(sql: Sql, query: MovementQuery): Promise<number> {
  const found = await sql.first<{ moves: number | null }>(
    `SELECT sum(d.moves) AS moves FROM items i CROSS JOIN item_days d ON d.item_id = i.id AND d.day BETWEEN :from AND :to WHERE ${OF_ITEMS}`,
    paramsOf(query),
  );
  return found?.moves ?? 0;
}

/** The movements that stand, by day and in the order of entry. A return has the party and reference of its order. */
export function readMovements(sql: Sql, query: MovementQuery): Promise<ExportedMovement[]> {
  return jsonResult(
    sql,
    `SELECT json_group_array(json_object('day', m.day, 'flow', m.flow, 'reason', m.reason, 'party', p.name, 'reference', o.reference,
       'name', i.name, 'sku', i.sku, 'unit', i.unit, 'fractional', i.fractional, 'isSample', i.is_sample, 'lotNo', l.lot_no,
       'expiry', l.expiry, 'qty', m.qty, 'unitCost', m.unit_cost, 'note', ifnull(m.memo, own.note)) ORDER BY m.day, m.record_id, m.line, m.id) AS json
     FROM items i CROSS JOIN standing_movements m ON m.item_id = i.id AND m.day BETWEEN :from AND :to
       CROSS JOIN lots l ON l.id = m.lot_id CROSS JOIN operations own ON own.id = m.record_id
       CROSS JOIN operations o ON o.id = ifnull(m.order_id, m.record_id) LEFT JOIN parties p ON p.id = o.party_id
     WHERE ${OF_ITEMS}`,
    paramsOf(query),
  );
}
