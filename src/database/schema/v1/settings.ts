export const SETTINGS_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  warn_days INTEGER NOT NULL DEFAULT 14 CHECK (warn_days IN (7, 14, 30)),
  notify_time TEXT NOT NULL DEFAULT '09:00' CHECK (notify_time GLOB '[0-2][0-9]:[0-5][0-9]' AND notify_time < '24'),
  notifications_on INTEGER NOT NULL DEFAULT 1 CHECK (notifications_on IN (0, 1)),
  label_sheet TEXT, -- the label paper last chosen
  last_backup_at TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

-- Items whose fall below safety stock has been announced. A row goes when its item recovers.
CREATE TABLE low_stock_notices (
  item_id INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE
) STRICT;
`;
