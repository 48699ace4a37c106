export const COUNT_TABLES = `
CREATE TABLE count_sessions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  scope_item_id INTEGER REFERENCES items ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('OPEN', 'APPLIED', 'DISCARDED')),
  started_at TEXT NOT NULL,
  after_movement_id INTEGER NOT NULL, -- the newest movement when the count began
  applied_at TEXT,
  operation_id INTEGER UNIQUE REFERENCES operations, -- every applied count has one, even with no difference
  CHECK ((state = 'APPLIED') = (operation_id IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX one_open_count ON count_sessions (state) WHERE state = 'OPEN';

-- Only lots that were counted have a line. A line names its lot, or else the identity of a found lot.
CREATE TABLE count_lines (
  id INTEGER PRIMARY KEY,
  session_id INTEGER NOT NULL REFERENCES count_sessions ON DELETE CASCADE,
  item_id INTEGER NOT NULL,
  lot_id INTEGER REFERENCES lots ON DELETE CASCADE,
  new_lot_no TEXT,
  new_expiry TEXT,
  book_qty INTEGER NOT NULL, -- while open, the baseline: the book quantity when the figure was entered
  counted_qty INTEGER NOT NULL CHECK (counted_qty BETWEEN 0 AND 999999999),
  after_operation_id INTEGER NOT NULL, -- the newest operation when the figure was entered
  CHECK (lot_id IS NOT NULL OR new_lot_no IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX count_lines_by_lot ON count_lines (lot_id, session_id) WHERE lot_id IS NOT NULL;
CREATE UNIQUE INDEX count_lines_found ON count_lines (session_id, item_id, new_lot_no, ifnull(new_expiry, '')) WHERE lot_id IS NULL;
CREATE INDEX count_lines_by_session ON count_lines (session_id);

-- A found lot's line becomes that lot's line as soon as the lot exists, whichever command brings it.
CREATE TRIGGER found_lot_arrives AFTER INSERT ON lots BEGIN
  UPDATE count_lines SET lot_id = NEW.id
  WHERE lot_id IS NULL AND session_id = (SELECT id FROM count_sessions WHERE state = 'OPEN')
    AND item_id = NEW.item_id AND new_lot_no = NEW.lot_no AND new_expiry IS NEW.expiry;
END;

CREATE TRIGGER found_lots_follow_item AFTER DELETE ON items BEGIN
  DELETE FROM count_lines WHERE lot_id IS NULL AND item_id = OLD.id;
END;
`;
