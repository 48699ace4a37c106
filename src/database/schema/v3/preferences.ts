export const PREFERENCES = `
ALTER TABLE settings ADD COLUMN currency TEXT CHECK (currency GLOB '[A-Z][A-Z][A-Z]');
ALTER TABLE settings ADD COLUMN cover_days INTEGER NOT NULL DEFAULT 14 CHECK (cover_days BETWEEN 1 AND 90);
ALTER TABLE settings ADD COLUMN shop_name TEXT;
ALTER TABLE settings ADD COLUMN date_order TEXT CHECK (date_order IN ('dayFirst', 'monthFirst', 'yearFirst'));
`;
