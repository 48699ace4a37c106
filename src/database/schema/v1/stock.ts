/**
 * Rows have integer keys, with their UUID in a column beside them: random text keys double the file and slow every write.
 * Items and lots never reuse a key, so that a stale link cannot open another record.
 */
export const STOCK_TABLES = `
CREATE TABLE items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
  sku TEXT,
  ean13 TEXT CHECK (length(ean13) = 13),
  gtin14 TEXT CHECK (length(gtin14) = 14),
  unit TEXT NOT NULL,
  units_per_box INTEGER CHECK (units_per_box > 0),
  safety_stock INTEGER NOT NULL CHECK (safety_stock >= 0),
  lot_tracking INTEGER NOT NULL CHECK (lot_tracking IN (0, 1)),
  photo TEXT,
  note TEXT,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  name_key TEXT NOT NULL,   -- the name without case or accents
  search_key TEXT NOT NULL, -- the same for name, SKU and barcodes
  on_hand INTEGER NOT NULL DEFAULT 0, -- the sum of its lots, kept by movement_posts
  CONSTRAINT archived_item_holds_no_stock CHECK (archived = 0 OR on_hand = 0)
) STRICT;
CREATE UNIQUE INDEX items_by_sku ON items (sku) WHERE archived = 0 AND sku IS NOT NULL;
CREATE UNIQUE INDEX items_by_ean13 ON items (ean13) WHERE archived = 0 AND ean13 IS NOT NULL;
CREATE UNIQUE INDEX items_by_gtin14 ON items (gtin14) WHERE archived = 0 AND gtin14 IS NOT NULL;
CREATE INDEX items_by_name ON items (archived, name_key, id, search_key);
CREATE INDEX items_low ON items (name_key, id) WHERE archived = 0 AND on_hand < safety_stock;
CREATE INDEX items_sample ON items (id) WHERE is_sample = 1;

CREATE TABLE lots (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL UNIQUE,
  item_id INTEGER NOT NULL REFERENCES items,
  lot_no TEXT NOT NULL,
  expiry TEXT CHECK (expiry IS date(expiry, '+0 days')),
  qty INTEGER NOT NULL DEFAULT 0 CHECK (qty BETWEEN 0 AND 999999999),
  received_at TEXT NOT NULL,
  merged_into INTEGER REFERENCES lots DEFERRABLE INITIALLY DEFERRED,
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample IN (0, 1)),
  lot_key TEXT NOT NULL, -- the number without case or accents
  last_movement_id INTEGER NOT NULL DEFAULT 0, -- kept by movement_posts
  last_receipt_id INTEGER NOT NULL DEFAULT 0,  -- likewise; 0 again once an undone receipt leaves the lot empty
  -- No command stores a lot without a date unless the user chose "No expiry".
  no_expiry_confirmed INTEGER GENERATED ALWAYS AS (expiry IS NULL),
  -- The expiry, with "none" sorting last. Unlike NULL, it equals itself in a unique index.
  due TEXT GENERATED ALWAYS AS (ifnull(expiry, '9999-12-31'))
) STRICT;
CREATE UNIQUE INDEX lots_by_identity ON lots (item_id, lot_no, due);
CREATE INDEX lots_fefo ON lots (item_id, due, received_at) WHERE qty > 0;
CREATE INDEX lots_by_due ON lots (due) WHERE qty > 0;
CREATE INDEX lots_by_number ON lots (lot_key);
CREATE INDEX lots_merged ON lots (merged_into) WHERE merged_into IS NOT NULL;

CREATE TABLE operations (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('RECEIVE', 'SHIP', 'WRITE_OFF', 'CORRECT', 'MERGE', 'COUNT', 'IMPORT', 'UNDO')),
  at TEXT NOT NULL,
  undone_by INTEGER REFERENCES operations DEFERRABLE INITIALLY DEFERRED,
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample IN (0, 1))
) STRICT;
CREATE INDEX operations_by_time ON operations (at);
CREATE UNIQUE INDEX operations_undone ON operations (undone_by) WHERE undone_by IS NOT NULL;

-- proposed_lot_id and reverses_id have no foreign key: each would need an index of its own, or deleting the sample
-- stock would scan all history once per row. Both stay within one item, which is only ever deleted whole.
CREATE TABLE movements (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  operation_id INTEGER NOT NULL REFERENCES operations,
  item_id INTEGER NOT NULL REFERENCES items,
  lot_id INTEGER NOT NULL REFERENCES lots,
  type TEXT NOT NULL CHECK (type = 'RECEIVE' OR type = 'SHIP' OR type = 'ADJUST'),
  qty INTEGER NOT NULL CHECK (qty <> 0),
  unit_cost REAL CHECK (unit_cost >= 0),
  memo TEXT,
  source TEXT NOT NULL CHECK (source = 'MANUAL' OR source = 'SCAN' OR source = 'IMPORT' OR source = 'COUNT'),
  reason TEXT CHECK (reason IS NULL OR reason IN ('EXPIRED', 'DAMAGED', 'OWN_USE', 'RETURNED', 'RECALL')),
  proposed_lot_id INTEGER,
  reverses_id INTEGER,
  at TEXT NOT NULL,
  is_sample INTEGER NOT NULL DEFAULT 0 CHECK (is_sample IN (0, 1)),
  CONSTRAINT sign_fits_type CHECK (type = 'ADJUST' OR (qty > 0) = ((type = 'RECEIVE') = (reverses_id IS NULL)))
) STRICT;
CREATE INDEX movements_by_operation ON movements (operation_id);
CREATE INDEX movements_by_item ON movements (item_id, operation_id);
CREATE INDEX movements_by_lot ON movements (lot_id, operation_id);

CREATE TABLE lot_corrections (
  operation_id INTEGER PRIMARY KEY REFERENCES operations,
  item_id INTEGER NOT NULL REFERENCES items,
  lot_id INTEGER NOT NULL REFERENCES lots,
  old_lot_no TEXT NOT NULL,
  old_expiry TEXT,
  new_lot_no TEXT NOT NULL,
  new_expiry TEXT,
  merged_into INTEGER REFERENCES lots
) STRICT;
CREATE INDEX corrections_by_item ON lot_corrections (item_id);
CREATE INDEX corrections_by_lot ON lot_corrections (lot_id);

-- Together these make "a lot's quantity is the sum of its movements" something that no statement can break.
CREATE TRIGGER movement_posts AFTER INSERT ON movements BEGIN
  UPDATE lots SET
    qty = qty + NEW.qty,
    last_movement_id = NEW.id,
    last_receipt_id = CASE WHEN NEW.type <> 'RECEIVE' THEN last_receipt_id WHEN NEW.qty > 0 THEN NEW.id
                           WHEN qty + NEW.qty = 0 THEN 0 ELSE last_receipt_id END,
    merged_into = NULL
  WHERE id = NEW.lot_id AND item_id = NEW.item_id;
  SELECT RAISE(ABORT, 'a movement must name a lot of its item') WHERE changes() = 0;
  UPDATE items SET on_hand = on_hand + NEW.qty WHERE id = NEW.item_id;
END;
CREATE TRIGGER lot_starts_empty BEFORE INSERT ON lots WHEN NEW.qty <> 0
BEGIN SELECT RAISE(ABORT, 'a lot changes only by a movement'); END;
CREATE TRIGGER lot_follows_movements BEFORE UPDATE OF qty, last_movement_id ON lots
WHEN NEW.last_movement_id <= OLD.last_movement_id
  OR NEW.qty - OLD.qty IS NOT (SELECT qty FROM movements WHERE id = NEW.last_movement_id AND lot_id = NEW.id)
BEGIN SELECT RAISE(ABORT, 'a lot changes only by a movement'); END;
CREATE TRIGGER movement_stays_as_written
BEFORE UPDATE OF id, uuid, operation_id, item_id, lot_id, type, qty, unit_cost, memo, source, reason, proposed_lot_id, reverses_id, at ON movements
BEGIN SELECT RAISE(ABORT, 'movements are only ever added'); END;
CREATE TRIGGER movement_stays BEFORE DELETE ON movements WHEN (SELECT is_sample FROM items WHERE id = OLD.item_id) = 0
BEGIN SELECT RAISE(ABORT, 'movements are only ever added'); END;
`;
