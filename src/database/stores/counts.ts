import type { CountStore } from '@/stock/ports/counts';

import { inBulk } from '../bulk';
import type { Sql } from '../connection';
import { GIVEN_IDENTITIES, HAS_GIVEN_IDENTITY, identityValues } from './lots';

export const OPEN_SESSION = "(SELECT id FROM count_sessions WHERE state = 'OPEN')";

/** The ids of the open count's lines for the identities in `?1`. */
const LINES_OF_GIVEN = `
  SELECT c.id FROM ${GIVEN_IDENTITIES} CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}
    CROSS JOIN count_lines c ON c.lot_id = l.id AND c.session_id = ${OPEN_SESSION}
  UNION ALL
  SELECT c.id FROM ${GIVEN_IDENTITIES} CROSS JOIN count_lines c
    ON c.lot_id IS NULL AND c.session_id = ${OPEN_SESSION}
    AND c.item_id = given.item_id AND c.new_lot_no = given.lot_no AND c.new_expiry IS given.expiry`;

export function countStore(sql: Sql): CountStore {
  return {
    async entryFor(identity) {
      const statement = `SELECT counted_qty AS counted FROM count_lines WHERE id IN (${LINES_OF_GIVEN})`;
      const [line] = await inBulk<{ counted: number }>(sql, statement, [identityValues(identity)]);
      return line?.counted ?? null;
    },
    async clearEntries(identities) {
      await inBulk(sql, `DELETE FROM count_lines WHERE id IN (${LINES_OF_GIVEN})`, identities.map(identityValues));
    },
    shiftBaselines: (undoneOperationId) =>
      sql.run(
        `UPDATE count_lines SET book_qty = book_qty - undone.qty
         FROM (SELECT lot_id, sum(qty) AS qty FROM movements WHERE operation_id = ?1 GROUP BY lot_id) undone
         WHERE count_lines.lot_id = undone.lot_id AND +session_id = ${OPEN_SESSION} AND after_operation_id >= ?1`,
        undoneOperationId,
      ),
  };
}
