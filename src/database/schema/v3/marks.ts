export const MARK_TABLES = `
-- Lots that have their "Reduced" sticker.
CREATE TABLE reduced_lots (lot_id INTEGER PRIMARY KEY REFERENCES lots ON DELETE CASCADE) STRICT;

-- What the owner set or shared on To order, in place of the suggestion, until the item is next delivered.
CREATE TABLE order_quantities (
  item_id INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  qty INTEGER NOT NULL CHECK (qty BETWEEN 0 AND 999999999),
  day TEXT NOT NULL
) STRICT;

-- Goods that have just come have no sticker, so their lot is no longer reduced as a whole.
CREATE TRIGGER goods_are_delivered AFTER INSERT ON movements WHEN NEW.type = 'RECEIVE' AND NEW.record_id = NEW.operation_id BEGIN
  DELETE FROM order_quantities WHERE item_id = NEW.item_id AND day <= NEW.day;
  DELETE FROM reduced_lots WHERE lot_id = NEW.lot_id;
END;
`;
