export const IMPORT_TABLES = `
CREATE TABLE import_batches (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('ITEMS', 'RECEIPTS')),
  source TEXT NOT NULL CHECK (source IN ('FILE', 'QR')),
  rows_ok INTEGER NOT NULL,
  rows_error INTEGER NOT NULL,
  at TEXT NOT NULL,
  operation_id INTEGER UNIQUE REFERENCES operations -- set where the import booked receipts
) STRICT;
`;
