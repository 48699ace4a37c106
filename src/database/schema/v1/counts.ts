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
  counted_lots INTEGER NOT NULL DEFAULT 0, -- its lines that have a figure, kept by triggers
  CHECK ((state = 'APPLIED') = (operation_id IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX one_open_count ON count_sessions (state) WHERE state = 'OPEN';

-- A lot gets its line when something is entered for it. A line names its lot, or else the identity of a found lot.
CREATE TABLE count_lines (
  id INTEGER PRIMARY KEY,
  session_id INTEGER NOT NULL REFERENCES count_sessions ON DELETE CASCADE,
  item_id INTEGER NOT NULL,
  lot_id INTEGER REFERENCES lots ON DELETE CASCADE,
  new_lot_no TEXT,
  new_expiry TEXT,
  book_qty INTEGER NOT NULL, -- while open, the baseline: the book quantity when the figure was entered
  counted_qty INTEGER CHECK (counted_qty BETWEEN 0 AND 999999999),
  unreadable TEXT, -- what was typed, where it is no quantity
  after_operation_id INTEGER NOT NULL, -- the newest operation when the figure was entered
  extra INTEGER NOT NULL DEFAULT 0, -- while open: the sheet would not list it otherwise, being found, empty or out of scope
  CHECK (lot_id IS NOT NULL OR new_lot_no IS NOT NULL),
  CHECK (counted_qty IS NULL OR unreadable IS NULL)
) STRICT;
CREATE UNIQUE INDEX count_lines_by_lot ON count_lines (lot_id, session_id);
CREATE UNIQUE INDEX count_lines_found ON count_lines (session_id, item_id, new_lot_no, ifnull(new_expiry, '')) WHERE lot_id IS NULL;
CREATE INDEX count_lines_by_session ON count_lines (session_id);
CREATE INDEX count_lines_extra ON count_lines (session_id) WHERE extra = 1;

-- A found lot's line becomes that lot's line as soon as the lot exists, whichever command brings it.
CREATE TRIGGER found_lot_arrives AFTER INSERT ON lots BEGIN
  UPDATE count_lines SET lot_id = NEW.id
  WHERE lot_id IS NULL AND session_id = (SELECT id FROM count_sessions WHERE state = 'OPEN')
    AND item_id = NEW.item_id AND new_lot_no = NEW.lot_no AND new_expiry IS NEW.expiry;
END;
CREATE TRIGGER found_lots_follow_item AFTER DELETE ON items BEGIN
  DELETE FROM count_lines WHERE lot_id IS NULL AND item_id = OLD.id;
END;

-- "212 of 700 lots" is read after every key, so both figures are kept as they change instead of being counted.
CREATE TABLE tallies (id INTEGER PRIMARY KEY CHECK (id = 1), lots_in_stock INTEGER NOT NULL) STRICT;
INSERT INTO tallies VALUES (1, 0);
CREATE TRIGGER lot_fills_or_empties AFTER UPDATE OF qty ON lots WHEN (OLD.qty = 0) <> (NEW.qty = 0) BEGIN
  UPDATE tallies SET lots_in_stock = lots_in_stock + iif(NEW.qty = 0, -1, 1);
  UPDATE count_lines SET extra = NEW.qty = 0 WHERE lot_id = NEW.id
    AND session_id = (SELECT id FROM count_sessions WHERE state = 'OPEN' AND ifnull(scope_item_id, NEW.item_id) = NEW.item_id);
END;
CREATE TRIGGER stocked_lot_goes AFTER DELETE ON lots WHEN OLD.qty > 0
BEGIN UPDATE tallies SET lots_in_stock = lots_in_stock - 1; END;
CREATE TRIGGER counted_line_comes AFTER INSERT ON count_lines WHEN NEW.counted_qty IS NOT NULL
BEGIN UPDATE count_sessions SET counted_lots = counted_lots + 1 WHERE id = NEW.session_id; END;
CREATE TRIGGER counted_line_goes AFTER DELETE ON count_lines WHEN OLD.counted_qty IS NOT NULL
BEGIN UPDATE count_sessions SET counted_lots = counted_lots - 1 WHERE id = OLD.session_id; END;
CREATE TRIGGER line_is_counted_or_blanked AFTER UPDATE OF counted_qty ON count_lines
WHEN (OLD.counted_qty IS NULL) <> (NEW.counted_qty IS NULL)
BEGIN UPDATE count_sessions SET counted_lots = counted_lots + iif(NEW.counted_qty IS NULL, -1, 1) WHERE id = NEW.session_id; END;
`;
