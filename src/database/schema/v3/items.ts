export const ITEM_MEASURES = `
ALTER TABLE items ADD COLUMN fractional INTEGER NOT NULL DEFAULT 0 CHECK (fractional = 0 OR fractional = 1);
`;
