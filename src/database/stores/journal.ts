import { required } from '@/shared/utils/errors';
import type { JournalStore } from '@/stock/ports/journal';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';

const OPERATIONS = 'SELECT id, kind, at, undone_by AS undoneBy FROM operations';
const WRITTEN_COLUMNS = 'uuid, item_id, lot_id, type, qty, source, unit_cost, memo, reason, proposed_lot_id, reverses_id';

interface CorrectionRow {
  item_id: number;
  lot_id: number;
  old_lot_no: string;
  old_expiry: string | null;
  new_lot_no: string;
  new_expiry: string | null;
  merged_into: number | null;
}

// A correction in place moves no stock, so only a merge can settle it; a count cannot.
const SETTLEMENT_AFTER = `
  WITH moved AS (SELECT lot_id FROM movements WHERE operation_id = ?1)
  SELECT c.lot_id AS lotId, 'COUNT' AS "by" FROM moved
    CROSS JOIN count_lines c ON c.lot_id = moved.lot_id
    CROSS JOIN count_sessions s ON s.id = c.session_id
    CROSS JOIN operations o ON o.id = s.operation_id
    WHERE o.id > ?1 AND o.undone_by IS NULL
  UNION ALL
  SELECT c.lot_id, 'MERGE' FROM (SELECT lot_id FROM moved UNION ALL SELECT lot_id FROM lot_corrections WHERE operation_id = ?1) touched
    CROSS JOIN lot_corrections c ON c.lot_id = touched.lot_id
    CROSS JOIN operations o ON o.id = c.operation_id
    WHERE o.id > ?1 AND o.undone_by IS NULL AND c.merged_into IS NOT NULL
  LIMIT 1`;

export function journalStore(sql: Sql): JournalStore {
  return {
    operationById: (id) => sql.first(`${OPERATIONS} WHERE id = ?`, id),
    operationByUuid: (uuid) => sql.first(`${OPERATIONS} WHERE uuid = ?`, uuid),
    async addOperation({ uuid, kind, at, isSample }) {
      const statement = 'INSERT INTO operations (uuid, kind, at, is_sample) VALUES (?, ?, ?, ?) RETURNING id';
      return required(await sql.first<{ id: number }>(statement, uuid, kind, at, Number(isSample)), 'new operation').id;
    },
    markUndone: (id, undoId) => sql.run('UPDATE operations SET undone_by = ? WHERE id = ?', undoId, id),
    async addMovements(operationId, movements) {
      await inBulk(
        sql,
        `INSERT INTO movements (${WRITTEN_COLUMNS}, operation_id, at, is_sample)
         SELECT given.*, o.id, o.at, o.is_sample FROM operations o CROSS JOIN ${jsonRows(WRITTEN_COLUMNS)} given WHERE o.id = ?2`,
        movements.map(({ uuid, itemId, lotId, details: m }) => [
          uuid,
          itemId,
          lotId,
          m.type,
          m.qty,
          m.source,
          m.unitCost,
          m.memo,
          m.reason,
          m.proposedLotId,
          m.reversesId,
        ]),
        operationId,
      );
    },
    movementsOf: (operationId) =>
      sql.all(
        `SELECT id, item_id AS itemId, lot_id AS lotId, type, qty, source, unit_cost AS unitCost, memo, reason,
           proposed_lot_id AS proposedLotId, reverses_id AS reversesId
         FROM movements WHERE operation_id = ? ORDER BY id`,
        operationId,
      ),
    addCorrection: (operationId, { itemId, lotId, from, to, mergedInto }) =>
      sql.run(
        `INSERT INTO lot_corrections (operation_id, item_id, lot_id, old_lot_no, old_expiry, new_lot_no, new_expiry, merged_into)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        ...[operationId, itemId, lotId, from.lotNo, from.expiry, to.lotNo, to.expiry, mergedInto],
      ),
    async correctionOf(operationId) {
      const row = await sql.first<CorrectionRow>('SELECT * FROM lot_corrections WHERE operation_id = ?', operationId);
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
    settlementAfter: (operationId) => sql.first(SETTLEMENT_AFTER, operationId),
  };
}
