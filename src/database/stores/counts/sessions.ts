import type { CountSessions, Overtaking } from '@/stock/ports/counts';

import type { Sql } from '@/database/connection';
import { FIRST_PLACE, NEWEST_OPERATION, OPEN_SESSION } from './fragments';

const APPLIED_SESSION = '(SELECT id FROM count_sessions WHERE operation_id = :operationId)';

/** Each line of the applied count, `old`, beside the open count's line for the same lot, `c`. */
const LINE_PAIRS = `count_lines old CROSS JOIN count_lines c
  ON old.session_id = ${APPLIED_SESSION} AND c.lot_id = old.lot_id AND c.session_id = ${OPEN_SESSION}`;

const FIGURE_VALUES = 'place_id, qty, typed_operation_id, typed_on, retyped, earlier_operation_id, earlier_on';

// A line that was only set to zero has no figure, and is not copied: whether it is zeroed again is decided at the next Apply.
const REOPENING = [
  `INSERT INTO count_sessions (uuid, state, scope_item_id, scope_category, blind, started_at, after_movement_id, place_id)
   SELECT :uuid, 'OPEN', scope_item_id, scope_category, blind, started_at, after_movement_id, ${FIRST_PLACE}
   FROM count_sessions WHERE operation_id = :operationId`,
  `INSERT INTO count_lines (session_id, item_id, lot_id, new_lot_no, extra, counted_qty, after_operation_id, counted_on)
   SELECT ${OPEN_SESSION}, c.item_id, c.lot_id, c.new_lot_no, l.qty = 0, c.counted_qty, min(f.after_operation_id), c.counted_on
   FROM count_lines c CROSS JOIN lots l ON l.id = c.lot_id CROSS JOIN count_figures f ON f.line_id = c.id
   WHERE c.session_id = ${APPLIED_SESSION} GROUP BY c.id`,
  `INSERT INTO count_figures (line_id, session_id, ${FIGURE_VALUES})
   SELECT c.id, c.session_id, ${FIGURE_VALUES} FROM ${LINE_PAIRS} CROSS JOIN count_figures f ON f.line_id = old.id`,
  `INSERT INTO count_answers (line_id, record_id, qty, included)
   SELECT c.id, a.record_id, a.qty, a.included FROM ${LINE_PAIRS} CROSS JOIN count_answers a ON a.line_id = old.id`,
  `UPDATE count_places SET retired = 0
   WHERE retired AND EXISTS (SELECT 1 FROM count_figures WHERE session_id = ${OPEN_SESSION} AND place_id = count_places.id AND qty IS NOT NULL)`,
];

const OVERTAKING = `
  SELECT 'counted' AS cause FROM count_sessions s CROSS JOIN operations o ON o.id = s.operation_id AND o.undone_by IS NULL
    CROSS JOIN count_lines newer ON newer.session_id = s.id
    CROSS JOIN count_lines c ON c.lot_id = newer.lot_id AND c.session_id = ${APPLIED_SESSION}
  WHERE s.operation_id > :operationId
  UNION ALL
  SELECT 'merged' FROM lot_corrections k CROSS JOIN operations o ON o.id = k.operation_id
    CROSS JOIN count_lines c ON c.lot_id IN (k.lot_id, k.merged_into) AND c.session_id = ${APPLIED_SESSION}
  WHERE k.merged_into IS NOT NULL AND ifnull(o.undone_by, o.id) > :operationId
  LIMIT 1`;

export function countSessions(sql: Sql): CountSessions {
  return {
    open: () =>
      sql.first(`SELECT id, scope_item_id AS scopeItemId, scope_category AS scopeCategory, blind, place_id AS placeId,
        started_at AS startedAt, ${NEWEST_OPERATION} AS newestOperation FROM count_sessions WHERE state = 'OPEN'`),
    start: (count) =>
      sql.run(
        `INSERT INTO count_sessions (uuid, scope_item_id, started_at, state, place_id, blind, after_movement_id)
         SELECT :uuid, :scopeItemId, :at, 'OPEN', ${FIRST_PLACE},
           ifnull((SELECT blind FROM count_sessions ORDER BY id DESC LIMIT 1), 0), ifnull(max(id), 0) FROM movements`,
        count,
      ),
    async startFrom(operationId, uuid) {
      for (const statement of REOPENING) await sql.run(statement, { operationId, uuid });
    },
    overtaking: async (operationId) => (await sql.first<{ cause: Overtaking }>(OVERTAKING, { operationId }))?.cause ?? null,
    setOptions: ({ scopeItemId, scopeCategory, blind, placeId }) =>
      sql.run(
        `UPDATE count_sessions SET scope_item_id = :scopeItemId, scope_category = :scopeCategory, blind = :blind, place_id = :placeId
         WHERE state = 'OPEN'`,
        { scopeItemId, scopeCategory, blind, placeId },
      ),
    discard: () =>
      sql.script(`DELETE FROM count_lines WHERE session_id = ${OPEN_SESSION};
        UPDATE count_sessions SET state = 'DISCARDED' WHERE state = 'OPEN'`),

    places: () => sql.all('SELECT id, name FROM count_places WHERE NOT retired ORDER BY id'),
    addPlace: (name) => sql.run('INSERT INTO count_places (name) VALUES (:name)', { name }),
    renamePlace: ({ id, name }) => sql.run('UPDATE count_places SET name = :name WHERE id = :id', { id, name }),
    retirePlace: (id) => sql.run('UPDATE count_places SET retired = 1 WHERE id = :id', { id }),
    async hasEntriesIn(placeId) {
      const where = `FROM count_figures WHERE session_id = ${OPEN_SESSION} AND place_id = :placeId`;
      const query = `SELECT 1 ${where} AND qty IS NOT NULL UNION ALL SELECT 1 ${where} AND unreadable IS NOT NULL LIMIT 1`;
      return (await sql.first(query, { placeId })) !== null;
    },
  };
}
