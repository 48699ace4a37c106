import type { JournalStore } from '@/stock/ports/journal';

import { inBulk, insertedIds, jsonRows } from '../bulk';
import type { Sql } from '../connection';
import { addParties, keyOf } from './parties';

const OPERATIONS = `
  SELECT o.id, o.kind, o.at, o.day, o.dated_by AS datedBy, o.is_late AS isLate, o.counted, p.name AS party, o.reference, o.note,
    o.parent_id AS parentId, o.import_id AS importId, o.undone_by AS undoneBy
  FROM operations o LEFT JOIN parties p ON p.id = o.party_id`;

const OPERATION_VALUES = 'uuid, kind, day, is_late, counted, reference, reference_key, note, parent_id, import_id, is_sample';
const ADD_OPERATIONS = `
  INSERT INTO operations (${OPERATION_VALUES}, party_id, at)
  SELECT ${OPERATION_VALUES}, (SELECT id FROM parties WHERE name_key = party_key), :at FROM ${jsonRows(`${OPERATION_VALUES}, party_key`)}
  RETURNING id`;

const MOVEMENT_VALUES = `uuid, operation_id, record_id, day, line, item_id, lot_id, type, qty, source, is_opening,
  unit_cost, memo, reason, proposed_lot_id, order_id, offsets_id, reverses_id`;
const ADD_MOVEMENTS = `
  INSERT INTO movements (${MOVEMENT_VALUES}, at, is_sample)
  SELECT given.*, o.at, o.is_sample FROM ${jsonRows(MOVEMENT_VALUES)} given CROSS JOIN operations o ON o.id = given.operation_id`;

const MOVEMENT_COLUMNS = `m.id, m.record_id AS recordId, m.day, m.line, m.item_id AS itemId, m.lot_id AS lotId, m.type, m.qty, m.source,
  m.is_opening AS isOpening, m.unit_cost AS unitCost, m.memo, m.reason, m.proposed_lot_id AS proposedLotId, m.order_id AS orderId,
  m.offsets_id AS offsetsId, m.reverses_id AS reversesId`;

/** The operation `:id` and, if it is an import, its records. */
export const WITH_IMPORTED = '(SELECT :id AS id UNION ALL SELECT id FROM operations WHERE import_id = :id)';

const TO_UNDO = `
  SELECT ${MOVEMENT_COLUMNS} FROM standing_movements m WHERE m.record_id IN ${WITH_IMPORTED} OR m.offsets_id IN ${WITH_IMPORTED} ORDER BY m.id`;

const GAIN_AFTER = `
  SELECT ${MOVEMENT_COLUMNS} FROM standing_movements m WHERE m.item_id = :itemId AND m.day > :day AND +m.lot_id = :id AND m.qty > 0
  ORDER BY m.type <> 'RECEIVE', m.day LIMIT 1`;

const MARK_UNDONE = `
  UPDATE operations SET undone_by = :undoId
  WHERE +undone_by IS NULL AND (id IN ${WITH_IMPORTED} OR (+kind = 'AMEND' AND parent_id IN ${WITH_IMPORTED}))`;

interface CorrectionRow {
  item_id: number;
  lot_id: number;
  old_lot_no: string;
  old_expiry: string | null;
  new_lot_no: string;
  new_expiry: string | null;
  merged_into: number | null;
}

const SETTLEMENT_AFTER = `
  SELECT c.lot_id AS lotId, 'COUNT' AS "by" FROM json_each(:lotIds) j CROSS JOIN lot_counts c ON c.lot_id = j.value
    WHERE c.operation_id > :id AND c.found_for IS NOT :id
  UNION ALL
  -- A correction in place moves no stock, so only a merge can settle it; a count cannot.
  SELECT c.lot_id, 'MERGE' FROM (
      SELECT value AS lot_id FROM json_each(:lotIds) UNION ALL SELECT lot_id FROM lot_corrections WHERE operation_id = :id) touched
    CROSS JOIN lot_corrections c ON c.lot_id = touched.lot_id
    CROSS JOIN operations o ON o.id = c.operation_id
    WHERE o.id > :id AND o.undone_by IS NULL AND c.merged_into IS NOT NULL
  LIMIT 1`;

export function journalStore(sql: Sql): JournalStore {
  return {
    operationById: (id) => sql.first(`${OPERATIONS} WHERE o.id = :id`, { id }),
    operationByUuid: (uuid) => sql.first(`${OPERATIONS} WHERE o.uuid = :uuid`, { uuid }),
    async addOperations(operations, at) {
      await addParties(sql, operations);
      const rows = operations.map((o) => [
        ...[o.uuid, o.kind, o.day, o.isLate ?? false, o.counted, o.reference, keyOf(o.reference), o.note],
        ...[o.parentId, o.importId, o.isSample ?? false, keyOf(o.party)],
      ]);
      return insertedIds(await inBulk(sql, ADD_OPERATIONS, rows, { at }));
    },
    markUndone: (id, undoId) => sql.run(MARK_UNDONE, { id, undoId }),
    async addMovements(movements) {
      const rows = movements.map((m) => [
        ...[m.uuid, m.operationId, m.recordId, m.day, m.line, m.itemId, m.lotId, m.type, m.qty, m.source, m.isOpening ?? 0],
        ...[m.unitCost, m.memo, m.reason, m.proposedLotId, m.orderId, m.offsetsId, m.reversesId],
      ]);
      await inBulk(sql, ADD_MOVEMENTS, rows);
    },
    movementsOf: (id) => sql.all(`SELECT ${MOVEMENT_COLUMNS} FROM movements m WHERE m.operation_id = :id ORDER BY m.id`, { id }),
    hasMovements: async (id) => (await sql.first('SELECT 1 FROM movements WHERE operation_id = :id LIMIT 1', { id })) !== null,
    standing: (id) =>
      sql.all(`SELECT ${MOVEMENT_COLUMNS} FROM standing_movements m WHERE m.record_id = :id ORDER BY m.line, m.id`, { id }),
    gainAfter: ({ id, itemId }, day) => sql.first(GAIN_AFTER, { id, itemId, day }),
    toUndo: (id) => sql.all(TO_UNDO, { id }),
    addCorrection: (operationId, { itemId, lotId, from, to, mergedInto }) =>
      sql.run(
        `INSERT INTO lot_corrections (operation_id, item_id, lot_id, old_lot_no, old_expiry, new_lot_no, new_expiry, merged_into)
         VALUES (:operationId, :itemId, :lotId, :oldNo, :oldExpiry, :newNo, :newExpiry, :mergedInto)`,
        {
          operationId,
          itemId,
          lotId,
          mergedInto,
          oldNo: from.lotNo,
          oldExpiry: from.expiry,
          newNo: to.lotNo,
          newExpiry: to.expiry,
        },
      ),
    async correctionOf(operationId) {
      const row = await sql.first<CorrectionRow>('SELECT * FROM lot_corrections WHERE operation_id = :operationId', {
        operationId,
      });
      return (
        row && {
          itemId: row.item_id,
          lotId: row.lot_id,
          from: { lotNo: row.old_lot_no, expiry: row.old_expiry },
          to: { lotNo: row.new_lot_no, expiry: row.new_expiry },
          mergedInto: row.merged_into,
        }
      );
    },
    settlementAfter: (id, lotIds) => sql.first(SETTLEMENT_AFTER, { id, lotIds: JSON.stringify(lotIds) }),
  };
}
