// A draft's uuid is the key that it will be booked with. The trigger drops it in the transaction that books it, so no
// kill can leave a record both booked and on offer.
export const DRAFTS = `
CREATE TABLE drafts (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind = 'RECEIVE' OR kind = 'SHIP'),
  typed TEXT NOT NULL -- JSON: the party, day, reference and note
) STRICT;

CREATE TABLE draft_lines (
  draft_id INTEGER NOT NULL REFERENCES drafts ON DELETE CASCADE,
  number INTEGER NOT NULL,
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  typed TEXT NOT NULL, -- JSON: the line's fields as they were typed
  PRIMARY KEY (draft_id, number)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER booking_ends_draft AFTER INSERT ON operations BEGIN
  DELETE FROM drafts WHERE uuid = NEW.uuid;
END;

-- Finds the last cost that a new line is offered.
CREATE INDEX movements_costed ON movements (item_id, day) WHERE unit_cost IS NOT NULL;
`;
