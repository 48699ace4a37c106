import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';
import type { CountResults } from '@/stock/ports/counts';
import type { CountLine, LaterMovement } from '@/stock/rules/count';
import { changeValue } from '@/stock/rules/value';

import { inBulk, jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { readReceiptsOn } from '../costs';
import { FEFO_ORDER } from '../lots';
import {
  COUNT_LINES,
  countLotColumns,
  FIRST_DAY,
  FIRST_PLACE,
  IN_SCOPE,
  isLater,
  NEWEST_OPERATION,
  OPEN_SESSION,
} from './fragments';
import { countLines } from './lines';

const LATER_MOVEMENTS = `
  SELECT c.id AS lineId, m.record_id AS recordId, (SELECT name FROM parties WHERE id = r.party_id) AS party, r.at, m.day, sum(m.qty) AS qty,
    CASE a.included WHEN 1 THEN 'after' WHEN 0 THEN 'before' END AS answer
  FROM count_lines c CROSS JOIN standing_movements m ON ${isLater('c.after_operation_id', FIRST_DAY)}
    CROSS JOIN operations r ON r.id = m.record_id LEFT JOIN count_answers a ON a.line_id = c.id AND a.record_id = m.record_id
  WHERE c.session_id = ${OPEN_SESSION} AND c.counted_qty IS NOT NULL
  GROUP BY c.id, m.record_id HAVING sum(m.qty) <> 0 ORDER BY m.day, m.record_id`;

const UNREADABLE_LINES = `(SELECT line_id FROM count_figures WHERE session_id = ${OPEN_SESSION} AND unreadable IS NOT NULL)`;

const LINES_TO_SETTLE = `${COUNT_LINES} WHERE c.session_id = ${OPEN_SESSION}
  AND (c.counted_qty <> ifnull(l.qty, 0) OR c.id IN (SELECT value FROM json_each(:movedLines)) OR c.id IN ${UNREADABLE_LINES})
  ORDER BY iif(l.id IS NULL, c.id, 0), i.name_key, i.id, ${FEFO_ORDER}`;

// Stock that a merge or a return brought in is as new to the lot as a receipt; stock that an undo put back is not.
// The hint keeps SQLite from reading every emptied lot as well.
const UNCOUNTED_LOTS = `
  SELECT ${countLotColumns()}, l.last_movement_id > s.after_movement_id AND EXISTS (
      SELECT 1 FROM standing_movements m WHERE m.lot_id = l.id AND +m.id > s.after_movement_id AND m.qty > 0) AS receivedSince
  FROM count_sessions s CROSS JOIN items i ON ${IN_SCOPE} CROSS JOIN lots l INDEXED BY lots_fefo ON l.item_id = i.id AND l.qty > 0
    LEFT JOIN count_lines c ON c.lot_id = l.id AND c.session_id = s.id
  WHERE s.state = 'OPEN' AND c.counted_qty IS NULL AND ifnull(c.id, 0) NOT IN ${UNREADABLE_LINES}
  ORDER BY i.name_key, i.id, ${FEFO_ORDER}`;

const ADD_ZERO_LINES = `
  INSERT INTO count_lines (item_id, lot_id, session_id, counted_qty, after_operation_id, counted_on)
  SELECT *, ${OPEN_SESSION}, 0, ${NEWEST_OPERATION}, :today FROM ${jsonRows('item_id, lot_id')} WHERE true
  ON CONFLICT DO UPDATE SET counted_qty = 0, after_operation_id = excluded.after_operation_id, counted_on = excluded.counted_on
  RETURNING id, lot_id AS lotId`;

const OPEN_LINES = `(SELECT id FROM count_lines WHERE session_id = ${OPEN_SESSION})`;

// A found lot that came to nothing was never made, so its line goes with the blank ones.
const DROP_WHAT_IS_NO_RECORD = `
  DELETE FROM count_lines WHERE session_id = ${OPEN_SESSION} AND (counted_qty IS NULL OR lot_id IS NULL);
  DELETE FROM count_figures WHERE line_id IN ${OPEN_LINES} AND qty IS NULL;
  DELETE FROM count_answers WHERE line_id IN ${OPEN_LINES};`;

const RECORD_DIFFERENCES = `
  UPDATE count_lines SET difference = given.difference, value = given.value,
    book_qty = (SELECT qty FROM lots WHERE id = lot_id) - given.difference
  FROM ${jsonRows('id, difference, value')} given WHERE count_lines.id = given.id`;

const RECORD_MATCHES = `
  UPDATE count_lines SET difference = 0, book_qty = (SELECT qty FROM lots WHERE id = lot_id)
  WHERE session_id = ${OPEN_SESSION} AND difference IS NULL`;

const SPOT_SESSION = `
  INSERT INTO count_sessions (uuid, state, scope_item_id, started_at, applied_at, operation_id, found_for, place_id, blind, after_movement_id)
  SELECT :uuid, 'APPLIED', :scopeItemId, :at, :at, :operationId, :orderId, ${FIRST_PLACE},
    ifnull((SELECT blind FROM count_sessions ORDER BY id DESC LIMIT 1), 0), ifnull(max(id), 0) FROM movements RETURNING id`;

const SPOT_LINES = `
  INSERT INTO count_lines (item_id, lot_id, book_qty, counted_qty, value, difference, session_id, after_operation_id, counted_on)
  SELECT *, counted_qty - book_qty, :sessionId, :operationId - 1, :day FROM ${jsonRows('item_id, lot_id, book_qty, counted_qty, value')}`;

const SPOT_FIGURES = `
  INSERT INTO count_figures (line_id, place_id, session_id, qty, typed_operation_id, typed_on)
  SELECT id, ${FIRST_PLACE}, session_id, counted_qty, after_operation_id, counted_on FROM count_lines WHERE session_id = :sessionId`;

const NO_MOVEMENTS: readonly LaterMovement[] = [];

export function countResults(sql: Sql): CountResults {
  // An empty lot is valued by its newest receipt, so at least one is read.
  const costedReceipts: CountResults['costedReceipts'] = (lots) =>
    readReceiptsOn(
      sql,
      lots.flatMap(({ lotId, bookQty }) => (lotId === null ? [] : { id: lotId, qty: Math.max(bookQty, 1) })),
      null,
    );

  return {
    async linesToSettle() {
      const later = groupedBy(await sql.all<LaterMovement>(LATER_MOVEMENTS), ({ lineId }) => lineId);
      const lines = await sql.all<CountLine>(LINES_TO_SETTLE, { movedLines: JSON.stringify([...later.keys()]) });
      return lines.map((line) => Object.assign(line, { later: later.get(line.id) ?? NO_MOVEMENTS }));
    },
    uncountedLots: () => sql.all(UNCOUNTED_LOTS),
    costedReceipts,
    async addZeroLines(lots, today) {
      const rows = lots.map(({ itemId, lotId }) => [itemId, lotId]);
      const lines = await inBulk<{ id: number; lotId: number }>(sql, ADD_ZERO_LINES, rows, { today });
      const lineOf = new Map(lines.map(({ id, lotId }) => [lotId, id]));
      return lots.map(({ lotId }) => required(lineOf.get(lotId), 'count line'));
    },
    async close({ operationId, at, differences, answers }) {
      await inBulk(
        sql,
        RECORD_DIFFERENCES,
        differences.map(({ lineId, difference, value }) => [lineId, difference, value]),
      );
      await sql.script(DROP_WHAT_IS_NO_RECORD + RECORD_MATCHES);
      await countLines(sql).saveAnswers(answers);
      await sql.run(
        "UPDATE count_sessions SET state = 'APPLIED', operation_id = :operationId, applied_at = :at WHERE state = 'OPEN'",
        {
          operationId,
          at,
        },
      );
    },
    async addSpotCount({ operationId, orderId, uuid, at, day, lots }) {
      const itemIds = [...new Set(lots.map(({ itemId }) => itemId))];
      const scopeItemId = itemIds.length === 1 ? (itemIds[0] ?? null) : null;
      const session = await sql.first<{ id: number }>(SPOT_SESSION, { uuid, scopeItemId, at, operationId, orderId });
      const sessionId = required(session, 'new count').id;
      const weighed = await inBulk<{ id: number }>(
        sql,
        'SELECT i.id FROM json_each(:rows) j CROSS JOIN items i ON i.id = j.value WHERE i.fractional',
        itemIds,
      );
      const receipts = await costedReceipts(lots);
      const rows = lots.map(({ itemId, lotId, bookQty, counted }) => {
        const scale = { fractional: weighed.some(({ id }) => id === itemId) };
        return [itemId, lotId, bookQty, counted, changeValue(counted - bookQty, bookQty, receipts.get(lotId) ?? [], scale)];
      });
      await inBulk(sql, SPOT_LINES, rows, { sessionId, operationId, day });
      await sql.run(SPOT_FIGURES, { sessionId });
    },
  };
}
