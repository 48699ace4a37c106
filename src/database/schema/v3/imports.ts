import type { MigrationStep } from '@/database/migrations';
import { rebuildTable } from '@/database/rebuild';

const BATCHES = `(
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('ITEMS', 'RECEIPTS', 'SHIPMENTS', 'OPENING')),
  source TEXT NOT NULL CHECK (source IN ('FILE', 'QR')),
  rows_ok INTEGER NOT NULL,
  rows_error INTEGER NOT NULL,
  at TEXT NOT NULL,
  operation_id INTEGER UNIQUE REFERENCES operations -- null for an item list of an earlier version
) STRICT`;

const TABLES = `
CREATE INDEX items_by_sku_in_any_case ON items (sku COLLATE NOCASE) WHERE sku IS NOT NULL;

-- What tells that a row of goods out has been booked. The key is only compared, and holds the quantity as the list gave it.
CREATE TABLE import_sales (
  id INTEGER PRIMARY KEY,
  operation_id INTEGER NOT NULL REFERENCES operations ON DELETE CASCADE,
  scope TEXT NOT NULL,
  key TEXT NOT NULL
) STRICT;
CREATE INDEX import_sales_by_scope ON import_sales (scope, key);
CREATE INDEX import_sales_by_operation ON import_sales (operation_id);

-- The items that an import made or changed, for its undo. The details are JSON, and null for an item that it made.
CREATE TABLE import_items (
  id INTEGER PRIMARY KEY,
  import_id INTEGER NOT NULL REFERENCES operations ON DELETE CASCADE,
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  old_details TEXT,
  new_details TEXT,
  taken_back_at TEXT -- when the undo archived it
) STRICT;
CREATE INDEX import_items_by_import ON import_items (import_id);
CREATE INDEX import_items_by_item ON import_items (item_id);

-- The item that the owner chose for a name or code in a list. Null is "not stock". The newest row for a key holds.
CREATE TABLE import_choices (
  id INTEGER PRIMARY KEY,
  naming_key TEXT NOT NULL,
  item_id INTEGER REFERENCES items ON DELETE CASCADE,
  import_id INTEGER NOT NULL REFERENCES operations ON DELETE CASCADE
) STRICT;
CREATE INDEX import_choices_by_key ON import_choices (naming_key);
CREATE INDEX import_choices_by_item ON import_choices (item_id);
CREATE INDEX import_choices_by_import ON import_choices (import_id);
`;

export const IMPORT_STEPS: readonly MigrationStep[] = [rebuildTable('import_batches', BATCHES), TABLES];
