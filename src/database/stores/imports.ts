import { foldText } from '@/shared/utils/text';
import type { ImportStore } from '@/stock/ports/imports';

import { inBulk } from '../bulk';
import type { Sql } from '../connection';
import { ITEM_COLUMNS, toItem, type ItemRow } from './items';
import { GIVEN_IDENTITIES, HAS_GIVEN_IDENTITY, identityValues } from './lots';

// Each movement is tested against the imports while still in the index, so a lot's other history is never read.
const RECEIPTS_INTO = `
  WITH asked AS MATERIALIZED (SELECT * FROM ${GIVEN_IDENTITIES}),
  known AS (
    SELECT given.*, l.id AS lot_id FROM asked given CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}
    UNION
    SELECT given.*, c.lot_id FROM asked given CROSS JOIN lot_corrections c
      ON c.item_id = given.item_id AND c.old_lot_no = given.lot_no AND c.old_expiry IS given.expiry)
  SELECT known.item_id AS itemId, known.lot_no AS lotNo, known.expiry, m.qty,
    b.at, b.id AS batchId, b.rows_ok AS batchReceipts, b.rows_error AS batchErrors
  FROM known
    CROSS JOIN movements m ON m.lot_id = known.lot_id
    CROSS JOIN import_batches b ON b.operation_id = m.operation_id
    CROSS JOIN operations o ON o.id = b.operation_id
  WHERE o.undone_by IS NULL`;

const WITH_HISTORY = `
  SELECT j.value AS id FROM json_each(?1) j WHERE EXISTS (
    SELECT 1 FROM movements m CROSS JOIN operations o ON o.id = m.operation_id
    WHERE m.item_id = j.value AND m.reverses_id IS NULL AND o.undone_by IS NULL)`;

export function importStore(sql: Sql): ImportStore {
  return {
    async activeByNames(names) {
      const statement = `SELECT ${ITEM_COLUMNS} FROM json_each(?1) j CROSS JOIN items i WHERE i.archived = 0 AND i.name_key = j.value`;
      return (await inBulk<ItemRow>(sql, statement, names.map(foldText))).map(toItem);
    },
    withHistory: async (itemIds) => (await inBulk<{ id: number }>(sql, WITH_HISTORY, itemIds)).map((row) => row.id),
    receiptsInto: (identities) => inBulk(sql, RECEIPTS_INTO, identities.map(identityValues)),
    hasBatch: async (uuid) => (await sql.first('SELECT 1 FROM import_batches WHERE uuid = ?', uuid)) !== null,
    addBatch: ({ uuid, kind, source, rowsOk, rowsError, at, operationId }) =>
      sql.run(
        'INSERT INTO import_batches (uuid, kind, source, rows_ok, rows_error, at, operation_id) VALUES (?, ?, ?, ?, ?, ?, ?)',
        ...[uuid, kind === 'items' ? 'ITEMS' : 'RECEIPTS', source, rowsOk, rowsError, at, operationId],
      ),
  };
}
