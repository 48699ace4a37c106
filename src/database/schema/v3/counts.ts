import { inBulk, jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { MigrationStep } from '@/database/migrations';
import { rebuildTable } from '@/database/rebuild';
import { localDay } from '@/shared/utils/day';
import { foldText } from '@/shared/utils/text';

const PLACES_AND_SESSIONS = `
-- Where there is only one place, the owner never sees it. A removed place is retired, since past counts name it.
CREATE TABLE count_places (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  retired INTEGER NOT NULL DEFAULT 0 CHECK (retired = 0 OR retired = 1)
) STRICT;
INSERT INTO count_places (id, name) VALUES (1, 'Shelf');

ALTER TABLE count_sessions ADD COLUMN scope_category TEXT;
ALTER TABLE count_sessions ADD COLUMN blind INTEGER NOT NULL DEFAULT 0 CHECK (blind = 0 OR blind = 1);
ALTER TABLE count_sessions ADD COLUMN place_id INTEGER NOT NULL DEFAULT 1 REFERENCES count_places;
-- The order for which the stock was found. It has no foreign key, since the count stays if the order is removed.
ALTER TABLE count_sessions ADD COLUMN found_for INTEGER;

ALTER TABLE count_lines ADD COLUMN counted_on TEXT;
ALTER TABLE count_lines ADD COLUMN new_lot_key TEXT;`;

/**
 * Earlier versions did not store when a figure was entered. An applied one takes the day of its Apply. An open one takes the
 * earliest day that it can have, so that no later movement passes for one that it has seen.
 */
async function dateLines(sql: Sql): Promise<void> {
  const moments = await sql.all<{ sessionId: number; operationId: number; at: string }>(`
    SELECT DISTINCT s.id AS sessionId, c.after_operation_id AS operationId,
      ifnull(s.applied_at, max(s.started_at, ifnull(o.at, ''))) AS at
    FROM count_lines c CROSS JOIN count_sessions s ON s.id = c.session_id LEFT JOIN operations o ON o.id = c.after_operation_id`);
  await inBulk(
    sql,
    `UPDATE count_lines SET counted_on = given.day FROM ${jsonRows('session_id, operation_id, day')} given
     WHERE count_lines.session_id = given.session_id AND count_lines.after_operation_id = given.operation_id`,
    moments.map(({ sessionId, operationId, at }) => [sessionId, operationId, localDay(at)]),
  );
}

async function foldFoundLots(sql: Sql): Promise<void> {
  const lines = await sql.all<{ id: number; lotNo: string }>(
    'SELECT id, new_lot_no AS lotNo FROM count_lines WHERE lot_id IS NULL',
  );
  await inBulk(
    sql,
    `UPDATE count_lines SET new_lot_key = given.lot_key FROM ${jsonRows('id, lot_key')} given WHERE count_lines.id = given.id`,
    lines.map(({ id, lotNo }) => [id, foldText(lotNo)]),
  );
}

const FIGURES = `
-- What was entered for a lot in a place. Its moment is the newest operation and the local day when it was entered.
CREATE TABLE count_figures (
  line_id INTEGER NOT NULL REFERENCES count_lines ON DELETE CASCADE,
  place_id INTEGER NOT NULL REFERENCES count_places,
  session_id INTEGER NOT NULL, -- its line's, for the progress in a place
  qty INTEGER CHECK (qty BETWEEN 0 AND 999999999),
  unreadable TEXT, -- what was typed, where it is no quantity
  typed_operation_id INTEGER NOT NULL,
  typed_on TEXT NOT NULL,
  -- Set where it replaced a figure after the lot had moved. Unless the lot was counted again, the earlier moment holds.
  retyped TEXT CHECK (retyped = 'unanswered' OR retyped = 'again' OR retyped = 'mends'),
  earlier_operation_id INTEGER,
  earlier_on TEXT,
  after_operation_id INTEGER GENERATED ALWAYS AS (iif(retyped <> 'again', earlier_operation_id, typed_operation_id)),
  counted_on TEXT GENERATED ALWAYS AS (iif(retyped <> 'again', earlier_on, typed_on)),
  PRIMARY KEY (line_id, place_id),
  CHECK (qty IS NULL OR unreadable IS NULL),
  CHECK ((retyped IS NULL) = (earlier_operation_id IS NULL))
) STRICT, WITHOUT ROWID;
CREATE INDEX count_figures_by_place ON count_figures (session_id, place_id) WHERE qty IS NOT NULL;
CREATE INDEX count_figures_unreadable ON count_figures (session_id) WHERE unreadable IS NOT NULL;

-- Whether a line's figures include a record that was booked after them.
-- record_id has no foreign key, which would need an index of its own: the line goes with its lot before the record can.
CREATE TABLE count_answers (
  line_id INTEGER NOT NULL REFERENCES count_lines ON DELETE CASCADE,
  record_id INTEGER NOT NULL,
  qty INTEGER NOT NULL, -- what the record moved on the lot
  included INTEGER NOT NULL CHECK (included = 0 OR included = 1),
  PRIMARY KEY (line_id, record_id)
) STRICT, WITHOUT ROWID;

-- Earlier versions overwrote a figure with its result at Apply, so such a figure has seen everything up to its count.
INSERT INTO count_figures (line_id, place_id, session_id, qty, unreadable, typed_operation_id, typed_on)
SELECT c.id, 1, s.id, c.counted_qty, c.unreadable, ifnull(s.operation_id, c.after_operation_id), c.counted_on
FROM count_lines c CROSS JOIN count_sessions s ON s.id = c.session_id WHERE c.counted_qty IS NOT NULL OR c.unreadable IS NOT NULL;

DROP TRIGGER lot_fills_or_empties;`;

const LINES = `(
  id INTEGER PRIMARY KEY,
  session_id INTEGER NOT NULL REFERENCES count_sessions ON DELETE CASCADE,
  item_id INTEGER NOT NULL,
  lot_id INTEGER REFERENCES lots ON DELETE CASCADE,
  new_lot_no TEXT, -- these three name a found lot
  new_lot_key TEXT,
  new_expiry TEXT,
  extra INTEGER NOT NULL DEFAULT 0, -- while open: its lot is found or empty, so only this line puts it on the list
  counted_qty INTEGER CHECK (counted_qty >= 0), -- the sum of its figures; 0 with no figure where it was set to zero
  after_operation_id INTEGER, -- that of its first figure
  counted_on TEXT, -- that of its last figure
  book_qty INTEGER, -- these three are as at Apply
  difference INTEGER,
  value REAL, -- of the difference, as Money; NULL where the lot had no cost
  CHECK (lot_id IS NOT NULL OR new_lot_no IS NOT NULL)
) STRICT`;

const ONCE_APPLIED = (value: string) =>
  `(SELECT ${value} FROM count_sessions s WHERE s.id = old.session_id AND s.state = 'APPLIED')`;

// Earlier versions valued a difference at the lot's latest receipt with a cost. This is that receipt as it was at Apply.
const COST_AT_APPLY = `(
  SELECT m.unit_cost FROM movements m CROSS JOIN operations o ON o.id = m.operation_id
  WHERE m.lot_id = old.lot_id AND m.operation_id < s.operation_id AND m.unit_cost IS NOT NULL AND m.qty > 0
    AND ifnull(o.undone_by > s.operation_id, true) ORDER BY m.operation_id DESC LIMIT 1)`;

const AFTER_REBUILD = `
CREATE INDEX count_lines_differing ON count_lines (session_id) WHERE difference <> 0;
CREATE TRIGGER lot_fills_or_empties AFTER UPDATE OF qty ON lots WHEN (OLD.qty = 0) <> (NEW.qty = 0) BEGIN
  UPDATE tallies SET lots_in_stock = lots_in_stock + iif(NEW.qty = 0, -1, 1);
  UPDATE count_lines SET extra = NEW.qty = 0 WHERE lot_id = NEW.id AND session_id = (SELECT id FROM count_sessions WHERE state = 'OPEN');
END;`;

export const COUNT_STEPS: readonly MigrationStep[] = [
  PLACES_AND_SESSIONS,
  dateLines,
  foldFoundLots,
  FIGURES,
  rebuildTable('count_lines', LINES, {
    extra: 'NOT EXISTS (SELECT 1 FROM lots WHERE id = old.lot_id AND qty > 0)',
    book_qty: ONCE_APPLIED('old.book_qty'),
    difference: ONCE_APPLIED('old.counted_qty - old.book_qty'),
    value: ONCE_APPLIED(
      `iif(old.counted_qty = old.book_qty, NULL, (old.counted_qty - old.book_qty) * round(${COST_AT_APPLY} * 10000) * 1000)`,
    ),
  }),
  AFTER_REBUILD,
];
