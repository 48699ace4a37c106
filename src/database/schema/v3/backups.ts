const NOTE_ITEM_CHANGE = `
  UPDATE settings SET items_changed_at = NEW.updated_at WHERE items_changed_at IS NULL OR items_changed_at > NEW.updated_at;`;

// A backup that is dated in the future was made with a wrong clock, so its time says nothing about what it holds.
const BACKUP_TIME = "iif(last_backup_at <= strftime('%Y-%m-%dT%H:%M:%fZ', 'now'), last_backup_at, '')";

/** What the last backup lacks. It is told by the order of changes, since the phone's clock can be wrong. */
export const BACKUP_MARKS = `
ALTER TABLE settings ADD COLUMN backed_up_operation_id INTEGER NOT NULL DEFAULT 0;
ALTER TABLE settings ADD COLUMN items_changed_at TEXT; -- the earliest change to one of the owner's items that no backup holds
UPDATE settings SET
  backed_up_operation_id = ifnull((SELECT max(id) FROM operations WHERE at <= ${BACKUP_TIME}), 0),
  items_changed_at = (SELECT min(updated_at) FROM items WHERE is_sample = 0 AND updated_at > ${BACKUP_TIME});

CREATE TRIGGER new_item_awaits_backup AFTER INSERT ON items WHEN NEW.is_sample = 0 BEGIN ${NOTE_ITEM_CHANGE} END;
CREATE TRIGGER edited_item_awaits_backup AFTER UPDATE OF updated_at, is_sample ON items WHEN NEW.is_sample = 0
BEGIN ${NOTE_ITEM_CHANGE} END;
`;
