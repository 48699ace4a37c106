export const ITEM_MEASURES = `
ALTER TABLE items ADD COLUMN fractional INTEGER NOT NULL DEFAULT 0 CHECK (fractional = 0 OR fractional = 1);
ALTER TABLE items ADD COLUMN category TEXT;
CREATE INDEX items_weighed ON items (id) WHERE fractional = 1;
CREATE INDEX items_by_category ON items (category) WHERE archived = 0 AND category IS NOT NULL;

-- An item's packs and barcodes, beyond the two that its own row holds.
CREATE TABLE item_packs (
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  size INTEGER CHECK (size > 0),
  gtin TEXT CHECK (length(gtin) = 14),
  PRIMARY KEY (item_id, position),
  CHECK (size IS NOT NULL OR gtin IS NOT NULL)
) STRICT, WITHOUT ROWID;
CREATE INDEX packs_by_gtin ON item_packs (gtin) WHERE gtin IS NOT NULL;

-- Item edit as it stands, as JSON, for as long as the camera is in front of it.
CREATE TABLE kept_item_form (id INTEGER PRIMARY KEY CHECK (id = 1), typed TEXT NOT NULL) STRICT;
`;
