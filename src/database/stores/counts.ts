import { required } from '@/shared/utils/errors';
import type { CountStore } from '@/stock/ports/counts';
import type { EnteredLine } from '@/stock/rules/count';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';
import { GIVEN_IDENTITIES, HAS_GIVEN_IDENTITY, identityValues } from './lots';

const OPEN_SESSION = "(SELECT id FROM count_sessions WHERE state = 'OPEN')";
const NEWEST_OPERATION = '(SELECT ifnull(max(id), 0) FROM operations)';

/** Selects a `CountLine` from `count_lines c` and `lots l`, either of which may be missing. */
export const LINE_COLUMNS = `ifnull(l.item_id, c.item_id) AS itemId, l.id AS lotId, ifnull(l.lot_no, c.new_lot_no) AS lotNo,
  iif(l.id IS NULL, c.new_expiry, l.expiry) AS expiry, ifnull(l.qty, 0) AS book, ifnull(c.book_qty, l.qty) AS baseline,
  c.counted_qty AS counted, c.unreadable`;

/** Over the same tables: the line is no plain match. */
export const NEEDS_SETTLING = `(c.counted_qty <> ifnull(l.qty, 0) OR (c.counted_qty IS NOT NULL AND c.book_qty <> ifnull(l.qty, 0))
  OR c.unreadable IS NOT NULL)`;

const ENTERED_LINES = `SELECT c.id, ${LINE_COLUMNS} FROM count_lines c LEFT JOIN lots l ON l.id = c.lot_id`;

/** The ids of the open count's lines for the identities in `?1`. */
const LINES_OF_GIVEN = `
  SELECT c.id FROM ${GIVEN_IDENTITIES} CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}
    CROSS JOIN count_lines c ON c.lot_id = l.id AND c.session_id = ${OPEN_SESSION}
  UNION ALL
  SELECT c.id FROM ${GIVEN_IDENTITIES} CROSS JOIN count_lines c INDEXED BY count_lines_found
    ON c.lot_id IS NULL AND c.session_id = ${OPEN_SESSION}
    AND c.item_id = given.item_id AND c.new_lot_no = given.lot_no AND c.new_expiry IS given.expiry`;

const ADD_LINES = `
  INSERT INTO count_lines (session_id, item_id, lot_id, new_lot_no, new_expiry, book_qty, counted_qty, unreadable, after_operation_id, extra)
  SELECT s.id, item_id, lot_id, iif(lot_id IS NULL, lot_no, NULL), iif(lot_id IS NULL, expiry, NULL), baseline, counted, unreadable,
    ${NEWEST_OPERATION}, ifnull(s.scope_item_id, item_id) <> item_id OR NOT EXISTS (SELECT 1 FROM lots WHERE id = lot_id AND qty > 0)
  FROM count_sessions s CROSS JOIN ${jsonRows('item_id, lot_no, expiry, lot_id, baseline, counted, unreadable')} WHERE s.state = 'OPEN'`;

// Stock that a merge brought in is as new to the lot as a receipt; stock that an undo put back is not.
const UNCOUNTED_LOTS = `
  SELECT ${LINE_COLUMNS}, l.last_movement_id > s.after_movement_id AND EXISTS (
      SELECT 1 FROM movements m JOIN operations o ON o.id = m.operation_id
      WHERE m.lot_id = l.id AND m.id > s.after_movement_id AND m.qty > 0 AND m.reverses_id IS NULL AND o.undone_by IS NULL
    ) AS receivedSince
  FROM count_sessions s CROSS JOIN lots l INDEXED BY lots_fefo LEFT JOIN count_lines c ON c.lot_id = l.id AND c.session_id = s.id
  WHERE s.state = 'OPEN' AND l.qty > 0 AND l.item_id BETWEEN ifnull(s.scope_item_id, 0) AND ifnull(s.scope_item_id, 1e18)
    AND c.counted_qty IS NULL AND c.unreadable IS NULL`;

/** Statements that make the counts which meet a condition cover all items. */
export const widening = (condition: string) => `
  UPDATE count_lines SET extra = 0 WHERE extra = 1 AND session_id IN (SELECT id FROM count_sessions WHERE ${condition})
    AND EXISTS (SELECT 1 FROM lots WHERE id = lot_id AND qty > 0);
  UPDATE count_sessions SET scope_item_id = NULL WHERE ${condition}`;

export function countStore(sql: Sql): CountStore {
  const store: CountStore = {
    open: () =>
      sql.first(`SELECT id, scope_item_id AS scopeItemId, started_at AS startedAt, ${NEWEST_OPERATION} AS newestOperation
        FROM count_sessions WHERE state = 'OPEN'`),
    start: ({ uuid, scopeItemId, at }) =>
      sql.run(
        `INSERT INTO count_sessions (uuid, scope_item_id, started_at, state, after_movement_id)
         SELECT ?, ?, ?, 'OPEN', ifnull(max(id), 0) FROM movements`,
        ...[uuid, scopeItemId, at],
      ),
    async startFrom(operationId, { uuid, at }) {
      const applied = await sql.first<{ id: number; scopeItemId: number | null }>(
        'SELECT id, scope_item_id AS scopeItemId FROM count_sessions WHERE operation_id = ?',
        operationId,
      );
      const { id, scopeItemId } = required(applied, 'applied count');
      await store.start({ uuid, scopeItemId, at });
      await store.addLines(await sql.all(`${ENTERED_LINES} WHERE c.session_id = ?`, id));
    },
    async addSpotCount({ operationId, uuid, at, lots }) {
      await sql.run(
        `INSERT INTO count_sessions (uuid, state, started_at, applied_at, operation_id, after_movement_id)
         VALUES (:uuid, 'APPLIED', :at, :at, :operationId, 0)`,
        { uuid, at, operationId },
      );
      await inBulk(
        sql,
        `INSERT INTO count_lines (item_id, lot_id, book_qty, counted_qty, session_id, after_operation_id)
         SELECT *, (SELECT max(id) FROM count_sessions), :operationId - 1 FROM ${jsonRows('item_id, lot_id, book_qty, counted_qty')}`,
        lots.map((lot) => [lot.itemId, lot.lotId, lot.bookQty, lot.counted]),
        { operationId },
      );
    },
    widen: () => sql.script(widening("state = 'OPEN'")),
    discard: () =>
      sql.script(`DELETE FROM count_lines WHERE session_id = ${OPEN_SESSION};
        UPDATE count_sessions SET state = 'DISCARDED' WHERE state = 'OPEN'`),
    async close(operationId, at) {
      await sql.run(`DELETE FROM count_lines WHERE session_id = ${OPEN_SESSION} AND (counted_qty IS NULL OR lot_id IS NULL)`);
      await sql.run(
        "UPDATE count_sessions SET state = 'APPLIED', operation_id = ?, applied_at = ? WHERE state = 'OPEN'",
        operationId,
        at,
      );
    },

    lineFor: async (identity) =>
      (await inBulk<EnteredLine>(sql, `${ENTERED_LINES} WHERE c.id IN (${LINES_OF_GIVEN})`, [identityValues(identity)]))[0] ??
      null,
    async addLines(lines) {
      await inBulk(
        sql,
        ADD_LINES,
        lines.map((line) => [...identityValues(line), line.lotId, line.baseline, line.counted, line.unreadable]),
      );
    },
    async updateLines(lines, fresh) {
      await inBulk(
        sql,
        `UPDATE count_lines SET book_qty = given.baseline, counted_qty = given.counted, unreadable = given.unreadable,
           after_operation_id = iif(?2, ${NEWEST_OPERATION}, after_operation_id)
         FROM ${jsonRows('id, baseline, counted, unreadable')} given WHERE count_lines.id = given.id`,
        lines.map((line) => [line.id, line.baseline, line.counted, line.unreadable]),
        Number(fresh),
      );
    },
    async removeLines(identities) {
      await inBulk(sql, `DELETE FROM count_lines WHERE id IN (${LINES_OF_GIVEN})`, identities.map(identityValues));
    },
    shiftBaselines: (undoneOperationId) =>
      sql.run(
        `UPDATE count_lines SET book_qty = book_qty - undone.qty
         FROM (SELECT lot_id, sum(qty) AS qty FROM movements WHERE operation_id = ?1 GROUP BY lot_id) undone
         WHERE count_lines.lot_id = undone.lot_id AND +session_id = ${OPEN_SESSION} AND after_operation_id >= ?1`,
        undoneOperationId,
      ),

    linesToSettle: () => sql.all(`${ENTERED_LINES} WHERE c.session_id = ${OPEN_SESSION} AND ${NEEDS_SETTLING}`),
    uncountedLots: () => sql.all(UNCOUNTED_LOTS),
  };
  return store;
}
