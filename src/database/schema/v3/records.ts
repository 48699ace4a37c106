import { inBulk, jsonRows } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import type { MigrationStep } from '@/database/migrations';
import { rebuildTable } from '@/database/rebuild';
import { addToDay, startOfDay } from '@/shared/utils/day';

import { JOURNAL_TRIGGERS } from './journalTriggers';

/** SQLite does not know the phone's time zone, so it is told when each local day around the stored times begins. */
async function listDayStarts(sql: Sql): Promise<void> {
  const dates = await sql.all<{ date: string }>('SELECT DISTINCT substr(at, 1, 10) AS date FROM operations');
  const days = new Set(dates.flatMap(({ date }) => [-1, 0, 1].map((shift) => addToDay(date, shift))));
  await sql.script('CREATE TEMP TABLE day_starts (start TEXT PRIMARY KEY, day TEXT) WITHOUT ROWID');
  const rows = [...days].map((day) => [startOfDay(day).toISOString(), day]);
  await inBulk(sql, `INSERT OR REPLACE INTO day_starts SELECT * FROM ${jsonRows('start, day')}`, rows);
}

const localDayOf = (instant: string) => `(SELECT day FROM temp.day_starts WHERE start <= ${instant} ORDER BY start DESC LIMIT 1)`;

// A CHECK with IN builds a table for every row that it tests, which makes a restore several times slower.
const oneOf = (column: string, values: string) => `CHECK (${values.replace(/\w+/g, `${column} = '$&'`).replaceAll(',', ' OR')})`;

const PARTIES = `
CREATE TABLE parties (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE, -- the name without case or accents
  sort_key TEXT NOT NULL, -- the same, with numbers in their order
  min_days INTEGER CHECK (min_days >= 0), -- the least shelf life that this customer takes
  last_delivery_id INTEGER NOT NULL DEFAULT 0, -- these two put the most recent first; 0 is never
  last_order_id INTEGER NOT NULL DEFAULT 0,
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample = 0 OR is_sample = 1)
) STRICT;
CREATE INDEX parties_by_name ON parties (sort_key);

DROP INDEX operations_undone;
DROP INDEX lots_fefo;
DROP INDEX lots_by_due;
DROP TRIGGER movement_posts;
DROP TRIGGER movement_stays_as_written;
`;

const OPERATIONS = `(
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL, -- unique by an index of its own, which a restore can build after the rows are in
  kind TEXT NOT NULL ${oneOf('kind', 'SHIP, RECEIVE, OPENING, RETURN, AMEND, WRITE_OFF, CORRECT, MERGE, COUNT, IMPORT, UNDO')},
  at TEXT NOT NULL, -- when it was entered
  day TEXT NOT NULL, -- the local day on which the goods moved
  dated_by INTEGER REFERENCES operations, -- the amendment that last changed the day
  is_late INTEGER NOT NULL DEFAULT 0 CHECK (is_late = 0 OR is_late = 1), -- dated back or imported, so a count may have seen it
  counted TEXT ${oneOf('counted', 'before, after')}, -- the owner's answer about a count on the same day
  party_id INTEGER REFERENCES parties,
  reference TEXT,
  reference_key TEXT, -- the reference without case or accents
  note TEXT,
  parent_id INTEGER REFERENCES operations, -- what it amends or undoes, or the order that it returns goods from
  import_id INTEGER REFERENCES operations, -- the import that brought it
  undone_by INTEGER REFERENCES operations DEFERRABLE INITIALLY DEFERRED,
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample = 0 OR is_sample = 1)
) STRICT`;

// proposed_lot_id, reverses_id and reversed_by have no foreign key: each would need an index of its own, or deleting the
// sample stock would scan all history once per row. They stay within one item, which is only ever deleted whole.
const MOVEMENTS = `(
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  operation_id INTEGER NOT NULL REFERENCES operations, -- the operation that wrote it
  record_id INTEGER NOT NULL REFERENCES operations, -- the one that it counts for
  line INTEGER NOT NULL DEFAULT 0, -- its place in that record
  item_id INTEGER NOT NULL REFERENCES items,
  lot_id INTEGER NOT NULL REFERENCES lots,
  type TEXT NOT NULL ${oneOf('type', 'SHIP, RECEIVE, ADJUST')},
  qty INTEGER NOT NULL CHECK (qty <> 0),
  unit_cost REAL CHECK (unit_cost >= 0),
  memo TEXT,
  source TEXT NOT NULL ${oneOf('source', 'MANUAL, SCAN, IMPORT, COUNT')},
  reason TEXT ${oneOf('reason', 'EXPIRED, DAMAGED, OWN_USE, RETURNED, RECALL')},
  is_opening INTEGER NOT NULL DEFAULT 0 CHECK (is_opening = 0 OR is_opening = 1),
  proposed_lot_id INTEGER,
  order_id INTEGER REFERENCES operations, -- on a return: the order that the goods come back from
  offsets_id INTEGER REFERENCES operations, -- on a count's or a merge's late adjustment: the record that made it necessary
  reverses_id INTEGER,
  reversed_by INTEGER, -- kept by movement_is_reversed
  at TEXT NOT NULL,
  day TEXT NOT NULL, -- a reversal has the day of what it reverses, so the two cancel in every period
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample = 0 OR is_sample = 1),
  -- The figure of a report that it belongs to. Goods sent back to the supplier lower In, and a return lowers Out.
  flow TEXT GENERATED ALWAYS AS (CASE
    WHEN type = 'SHIP' THEN 'OUT' WHEN is_opening THEN 'OPENING' WHEN type = 'RECEIVE' OR reason = 'RETURNED' THEN 'IN'
    WHEN reason IS NOT NULL THEN 'WASTE' WHEN source = 'COUNT' THEN 'COUNT' ELSE 'MERGE' END),
  CONSTRAINT sign_fits_type CHECK (type = 'ADJUST' OR (qty > 0) = ((type = 'RECEIVE' OR order_id IS NOT NULL) = (reverses_id IS NULL)))
) STRICT`;

const ofOriginal = (column: string) =>
  `(SELECT o.${column} FROM operations o WHERE o.id = ifnull((SELECT operation_id FROM movements WHERE id = old.reverses_id), old.operation_id))`;

const LINKS = `
UPDATE operations SET parent_id = undone.id FROM operations undone WHERE undone.undone_by IS NOT NULL AND operations.id = undone.undone_by;
UPDATE movements SET reversed_by = reversal.id FROM movements reversal WHERE reversal.reverses_id IS NOT NULL AND movements.id = reversal.reverses_id;

ALTER TABLE lots ADD COLUMN received_on TEXT NOT NULL DEFAULT ''; -- the day of its first receipt
UPDATE lots SET received_on = ifnull(${localDayOf('lots.received_at')}, substr(received_at, 1, 10));
DROP TABLE temp.day_starts;
`;

const INDEXES = `
CREATE INDEX lots_fefo ON lots (item_id, due, received_on, id, lot_key) WHERE qty > 0;
CREATE INDEX lots_by_due ON lots (due, id, item_id, qty, received_on) WHERE qty > 0; -- a forecast reads nothing else of a lot
CREATE UNIQUE INDEX operations_by_uuid ON operations (uuid);
CREATE INDEX operations_by_day ON operations (day);
CREATE INDEX operations_by_kind ON operations (kind, day);
CREATE INDEX operations_by_party ON operations (party_id, id, kind) WHERE party_id IS NOT NULL;
CREATE INDEX operations_by_reference ON operations (reference_key) WHERE reference_key IS NOT NULL;
CREATE INDEX operations_by_parent ON operations (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX operations_by_import ON operations (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX operations_redated ON operations (dated_by) WHERE dated_by IS NOT NULL;
CREATE INDEX operations_undone ON operations (undone_by) WHERE undone_by IS NOT NULL;
CREATE INDEX movements_by_record ON movements (record_id);
CREATE INDEX movements_by_day ON movements (item_id, day, lot_id, qty);
CREATE INDEX movements_by_order ON movements (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX movements_by_offset ON movements (offsets_id) WHERE offsets_id IS NOT NULL;

-- What the ledger would hold if every record had been right at first: nothing undone, and nothing that an amendment replaced.
CREATE VIEW standing_movements AS SELECT * FROM movements WHERE reverses_id IS NULL AND reversed_by IS NULL;

-- The rule isLow. The index holds exactly these items; left to itself, SQLite would read all active ones.
CREATE VIEW low_items AS SELECT * FROM items INDEXED BY items_low WHERE archived = 0 AND on_hand < safety_stock;

-- A row holds a record's party, reference and note as they were before an edit.
CREATE TABLE record_edits (
  id INTEGER PRIMARY KEY,
  operation_id INTEGER NOT NULL REFERENCES operations ON DELETE CASCADE,
  at TEXT NOT NULL,
  party TEXT,
  reference TEXT,
  note TEXT
) STRICT;
CREATE INDEX edits_by_record ON record_edits (operation_id);
`;

const HOLDS = `
-- A hold names a lot number, or else the one lot that has none.
CREATE TABLE holds (
  id INTEGER PRIMARY KEY,
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  lot_key TEXT NOT NULL,
  lot_id INTEGER REFERENCES lots ON DELETE CASCADE,
  at TEXT NOT NULL,
  released_at TEXT, -- it is kept, for the stock value of an earlier day
  CHECK ((lot_key = '') = (lot_id IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX holds_once ON holds (item_id, lot_key, ifnull(lot_id, 0)) WHERE released_at IS NULL;

CREATE VIEW lot_holds AS
SELECT l.id, h.at, h.released_at FROM holds h CROSS JOIN lots l ON l.item_id = h.item_id AND +l.lot_key = h.lot_key WHERE h.lot_id IS NULL
UNION ALL SELECT lot_id, at, released_at FROM holds WHERE lot_id IS NOT NULL;

-- Test a lot with "l.id IN held_lots".
CREATE VIEW held_lots AS SELECT id FROM lot_holds WHERE released_at IS NULL;

WITH RECURSIVE recalled (lot_id, at) AS (
  SELECT lot_id, at FROM standing_movements WHERE reason = 'RECALL'
  UNION SELECT merged_into, at FROM recalled CROSS JOIN lots ON id = lot_id WHERE merged_into IS NOT NULL)
INSERT OR IGNORE INTO holds (item_id, lot_key, lot_id, at)
SELECT item_id, lot_key, iif(lot_key = '', id, NULL), at FROM recalled CROSS JOIN lots ON id = lot_id ORDER BY at;
`;

export const RECORD_STEPS: readonly MigrationStep[] = [
  PARTIES,
  listDayStarts,
  rebuildTable('operations', OPERATIONS, { day: localDayOf('old.at'), is_late: "old.kind = 'IMPORT'" }),
  rebuildTable('movements', MOVEMENTS, { day: ofOriginal('day'), record_id: ofOriginal('id'), line: 'old.id' }),
  LINKS,
  INDEXES,
  HOLDS,
  JOURNAL_TRIGGERS,
];
