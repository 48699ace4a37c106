import { required } from '@/shared/utils/errors';
import { foldText } from '@/shared/utils/text';
import type { CountLines } from '@/stock/ports/counts';
import type { CountLine } from '@/stock/rules/count';

import { inBulk, insertedIds, jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { GIVEN_IDENTITIES, HAS_GIVEN_IDENTITY, identityValues } from '../lots';
import { COUNT_LINES, countLotColumns, FIGURE_COLUMNS, NEWEST_OPERATION, OPEN_SESSION, WITH_FIGURE } from './fragments';

const GIVEN_LOTS = `${GIVEN_IDENTITIES} LEFT JOIN lots l ON ${HAS_GIVEN_IDENTITY}`;

// The id of the open count's line for an identity in GIVEN_LOTS. Without the hint, SQLite reads every line that has no lot.
const GIVEN_LINE = `iif(l.id IS NULL,
  (SELECT id FROM count_lines INDEXED BY count_lines_found WHERE lot_id IS NULL AND session_id = ${OPEN_SESSION}
     AND item_id = given.item_id AND new_lot_no = given.lot_no AND new_expiry IS given.expiry),
  (SELECT id FROM count_lines WHERE lot_id = l.id AND session_id = ${OPEN_SESSION}))`;

const IN_PLACE = `
  SELECT ${countLotColumns('given.lot_no', 'given.expiry')}, ${FIGURE_COLUMNS}
  FROM ${GIVEN_LOTS} CROSS JOIN items i ON i.id = given.item_id LEFT JOIN count_lines c ON c.id = ${GIVEN_LINE} ${WITH_FIGURE}`;

const ADD_LINES = `
  INSERT INTO count_lines (session_id, item_id, lot_id, new_lot_no, new_expiry, new_lot_key, extra)
  SELECT ${OPEN_SESSION}, *, NOT EXISTS (SELECT 1 FROM lots WHERE id = lot_id AND qty > 0)
  FROM ${jsonRows('item_id, lot_id, lot_no, expiry, lot_key')} RETURNING id`;

const SAVE_FIGURES = `
  INSERT INTO count_figures (line_id, place_id, qty, unreadable, retyped, earlier_operation_id, earlier_on, session_id, typed_operation_id, typed_on)
  SELECT given.*, f.after_operation_id, f.counted_on, ${OPEN_SESSION}, ${NEWEST_OPERATION}, :today
  FROM ${jsonRows('line_id, place_id, qty, unreadable, retyped')} given
    LEFT JOIN count_figures f ON given.retyped IS NOT NULL AND f.line_id = given.line_id AND f.place_id = given.place_id
  WHERE true
  ON CONFLICT DO UPDATE SET qty = excluded.qty, unreadable = excluded.unreadable, retyped = excluded.retyped,
    earlier_operation_id = excluded.earlier_operation_id, earlier_on = excluded.earlier_on,
    typed_operation_id = excluded.typed_operation_id, typed_on = excluded.typed_on`;

const UNREADABLE_OF_ITEM = `
  SELECT f.line_id AS lineId, f.place_id AS placeId, f.unreadable AS text FROM count_figures f CROSS JOIN count_lines c ON c.id = f.line_id
  WHERE f.session_id = ${OPEN_SESSION} AND f.unreadable IS NOT NULL AND c.item_id = :itemId`;

const MAKE_READABLE = `
  UPDATE count_figures SET qty = given.qty, unreadable = NULL FROM ${jsonRows('line_id, place_id, qty')} given
  WHERE count_figures.line_id = given.line_id AND count_figures.place_id = given.place_id`;

const SUM_FIGURES = `
  UPDATE count_lines SET (counted_qty, after_operation_id, counted_on) = (
    SELECT sum(f.qty), min(f.after_operation_id), max(f.counted_on) FROM count_figures f
    WHERE f.line_id = count_lines.id AND f.qty IS NOT NULL)
  WHERE id IN (SELECT value FROM json_each(:rows))`;

export function countLines(sql: Sql): CountLines {
  /** Every change to a figure ends here, so that its line's sum follows and no answer outlives it. */
  async function figuresChanged(lineIds: readonly number[]) {
    await inBulk(sql, SUM_FIGURES, lineIds);
    await inBulk(sql, 'DELETE FROM count_answers WHERE line_id IN (SELECT value FROM json_each(:rows))', lineIds);
  }

  const store: CountLines = {
    async lineFor(identity) {
      const query = `${COUNT_LINES} WHERE c.id IN (SELECT ${GIVEN_LINE} FROM ${GIVEN_LOTS})`;
      return (await inBulk<CountLine>(sql, query, [identityValues(identity)]))[0] ?? null;
    },
    stockedLinesOf: (itemId) =>
      sql.all(`${COUNT_LINES} WHERE c.session_id = ${OPEN_SESSION} AND c.item_id = :itemId AND c.counted_qty > 0`, { itemId }),
    inPlace: (identities, placeId) => inBulk(sql, IN_PLACE, identities.map(identityValues), { placeId }),
    async addLines(lots) {
      const rows = lots.map(({ itemId, lotId, lotNo, expiry }) =>
        lotId === null ? [itemId, null, lotNo, expiry, foldText(lotNo)] : [itemId, lotId],
      );
      return insertedIds(await inBulk(sql, ADD_LINES, rows));
    },
    async saveFigures(figures, today) {
      const added = (await store.addLines(figures.filter(({ lineId }) => lineId === null))).reverse();
      const lineIds = figures.map(({ lineId }) => lineId ?? required(added.pop(), 'count line'));
      await inBulk(
        sql,
        SAVE_FIGURES,
        figures.map(({ placeId, counted, unreadable, retyped }, index) => [
          lineIds[index],
          placeId,
          counted,
          unreadable,
          retyped,
        ]),
        { today },
      );
      await figuresChanged(lineIds);
      return lineIds;
    },
    async rereadFigures(itemId, read) {
      const entries = await sql.all<{ lineId: number; placeId: number; text: string }>(UNREADABLE_OF_ITEM, { itemId });
      const figures = entries.map((entry) => ({ ...entry, qty: read(entry.text) })).filter(({ qty }) => qty !== null);
      await inBulk(
        sql,
        MAKE_READABLE,
        figures.map(({ lineId, placeId, qty }) => [lineId, placeId, qty]),
      );
      await figuresChanged(figures.map(({ lineId }) => lineId));
    },
    async setRetyped(lineId, placeId, retyped) {
      await sql.run(
        'UPDATE count_figures SET retyped = :retyped WHERE line_id = :lineId AND place_id = :placeId AND retyped IS NOT NULL',
        { lineId, placeId, retyped },
      );
      await figuresChanged([lineId]);
    },
    async clearFigures(lineIds, unreadableOnly) {
      const statement = `DELETE FROM count_figures WHERE line_id IN (SELECT value FROM json_each(:rows)) AND (qty IS NULL OR NOT :unreadableOnly)`;
      await inBulk(sql, statement, lineIds, { unreadableOnly });
      await figuresChanged(lineIds);
    },
    async saveAnswers(movements) {
      await inBulk(
        sql,
        `INSERT OR REPLACE INTO count_answers (line_id, record_id, qty, included)
         SELECT * FROM ${jsonRows('line_id, record_id, qty, included')}`,
        movements.map(({ lineId, recordId, qty, answer }) => [lineId, recordId, qty, answer === 'after']),
      );
    },
    async removeLines(identities) {
      const statement = `DELETE FROM count_lines WHERE id IN (SELECT ${GIVEN_LINE} FROM ${GIVEN_LOTS})`;
      await inBulk(sql, statement, identities.map(identityValues));
    },
  };
  return store;
}
