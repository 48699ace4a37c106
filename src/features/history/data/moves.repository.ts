import type { Day } from '@/shared/utils/day';
import type { Flow, LotIdentity, Quantity, Source, WriteOffReason } from '@/stock/types';

/** A movement with all that a screen says about it. */
export interface Move extends LotIdentity {
  id: number;
  operationId: number;
  recordId: number;
  itemId: number;
  itemName: string;
  unit: string;
  fractional: 0 | 1;
  lotId: number;
  held: 0 | 1;
  qty: Quantity;
  day: Day;
  flow: Flow;
  source: Source;
  unitCost: number | null;
  memo: string | null;
  reason: WriteOffReason | null;
  isReversal: 0 | 1;
  /** It adjusts a count or a merge for a record that was entered after it. */
  isLate: 0 | 1;
  /** The lot that FEFO proposed, where this one was taken in its place. */
  proposedLotNo: string | null;
  proposedExpiry: Day | null;
}

/** Selects a `Move`, where `from` ends in `movements m`. It goes on with a WHERE. */
export const movesFrom = (from = 'movements m') => `
  SELECT m.id, m.operation_id AS operationId, m.record_id AS recordId, m.item_id AS itemId, i.name AS itemName, i.unit, i.fractional,
    m.lot_id AS lotId, l.lot_no AS lotNo, l.expiry, l.id IN held_lots AS held, m.qty, m.day, m.flow, m.source, m.unit_cost AS unitCost, m.memo,
    m.reason, m.reverses_id IS NOT NULL AS isReversal, m.offsets_id IS NOT NULL AS isLate,
    proposed.lot_no AS proposedLotNo, proposed.expiry AS proposedExpiry
  FROM ${from} CROSS JOIN lots l ON l.id = m.lot_id CROSS JOIN items i ON i.id = m.item_id
    LEFT JOIN lots proposed ON proposed.id = m.proposed_lot_id`;

/** Over `movements m`: the lines of `operations r` as they stand, or as they stood when it was undone. */
export const IS_LINE = `m.record_id = r.id AND m.reverses_id IS NULL
  AND (m.reversed_by IS NULL OR (SELECT operation_id FROM movements WHERE id = m.reversed_by) = r.undone_by)`;
