export const NOTICE_TABLES = `
-- The settings with which the phone's pending expiry notices were scheduled. Empty while none can come.
CREATE TABLE notice_schedule (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  first_day TEXT NOT NULL, -- the earliest day whose notice is not known to have come
  notify_time TEXT NOT NULL,
  warn_days INTEGER NOT NULL
) STRICT;

-- Lots inside the warning window that a notice has named, with the date that they had then.
CREATE TABLE announced_lots (
  lot_id INTEGER PRIMARY KEY REFERENCES lots ON DELETE CASCADE,
  expiry TEXT NOT NULL
) STRICT;
`;
