import type { MigrationStep } from '@/database/migrations';
import { valueAllMovements } from '@/database/sums/values';

const DROP_VERSION_2_SUMS = `
DROP TRIGGER movement_is_summed;
DROP TRIGGER sums_follow_unit;
DROP VIEW movement_amounts;
DROP TABLE item_months;
DROP TABLE unit_hours;
`;

const ADD_FLOWS = 'inbound = inbound + excluded.inbound, outbound = outbound + excluded.outbound, waste = waste + excluded.waste';

const thousandths = (fractional: string) => `iif(${fractional}, 1, 1000)`;

const addToUnit = (source: string, unit: string, factor: string) => `
  INSERT INTO unit_days SELECT day, ${unit}, inbound * ${factor}, outbound * ${factor}, waste * ${factor} FROM ${source}
  ON CONFLICT DO UPDATE SET ${ADD_FLOWS};`;

const ITEM_START = `
  DELETE FROM item_starts WHERE item_id = NEW.item_id;
  INSERT INTO item_starts SELECT item_id, day FROM item_days WHERE item_id = NEW.item_id AND moves > 0 ORDER BY day LIMIT 1;`;

// A reversal has the day and the flow of what it reverses, so adding up every movement gives the sums of those that stand.
const QUANTITY_SUMS = `
CREATE VIEW movement_sums AS
SELECT id, item_id, day, iif(flow = 'IN', qty, 0) AS inbound, iif(flow = 'OUT', -qty, 0) AS outbound, iif(flow = 'WASTE', -qty, 0) AS waste,
  iif(flow = 'COUNT', qty, 0) AS counts, qty AS net, iif(reverses_id IS NULL, 1, -1) AS moves
FROM movements;

CREATE TABLE item_days (
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  day TEXT NOT NULL,
  inbound INTEGER NOT NULL,
  outbound INTEGER NOT NULL,
  waste INTEGER NOT NULL,
  counts INTEGER NOT NULL,
  net INTEGER NOT NULL, -- the change in stock, opening stock included
  moves INTEGER NOT NULL, -- how many movements stand
  PRIMARY KEY (item_id, day)
) STRICT, WITHOUT ROWID;

-- In thousandths of the unit, so that whole and weighed items with the same unit add up.
CREATE TABLE unit_days (
  day TEXT NOT NULL,
  unit TEXT NOT NULL,
  inbound INTEGER NOT NULL,
  outbound INTEGER NOT NULL,
  waste INTEGER NOT NULL,
  PRIMARY KEY (day, unit)
) STRICT, WITHOUT ROWID;

-- The day of each item's first movement that stands.
CREATE TABLE item_starts (item_id INTEGER PRIMARY KEY REFERENCES items ON DELETE CASCADE, day TEXT NOT NULL) STRICT;

INSERT INTO item_days SELECT item_id, day, sum(inbound), sum(outbound), sum(waste), sum(counts), sum(net), sum(moves)
FROM movement_sums GROUP BY +item_id, day;
${addToUnit('item_days CROSS JOIN items ON id = item_id WHERE true', 'unit', thousandths('fractional'))}
INSERT INTO item_starts SELECT item_id, min(day) FROM item_days WHERE moves > 0 GROUP BY item_id;
CREATE INDEX item_days_sold ON item_days (day, item_id, outbound) WHERE outbound <> 0;

CREATE TRIGGER movement_is_summed AFTER INSERT ON movements BEGIN
  INSERT INTO item_days SELECT item_id, day, inbound, outbound, waste, counts, net, moves FROM movement_sums WHERE id = NEW.id
  ON CONFLICT DO UPDATE SET ${ADD_FLOWS}, counts = counts + excluded.counts, net = net + excluded.net, moves = moves + excluded.moves;
  ${addToUnit('movement_sums m CROSS JOIN items i ON i.id = m.item_id WHERE m.id = NEW.id', 'unit', thousandths('fractional'))}
END;
CREATE TRIGGER item_day_begins AFTER INSERT ON item_days
WHEN NEW.day < ifnull((SELECT day FROM item_starts WHERE item_id = NEW.item_id), '~') BEGIN ${ITEM_START} END;
CREATE TRIGGER item_day_empties_or_fills AFTER UPDATE OF moves ON item_days WHEN OLD.moves = 0 OR NEW.moves = 0 BEGIN ${ITEM_START} END;

CREATE TRIGGER sums_follow_unit AFTER UPDATE OF unit, fractional ON items WHEN OLD.unit <> NEW.unit OR OLD.fractional <> NEW.fractional BEGIN
  ${addToUnit('item_days WHERE item_id = NEW.id', 'OLD.unit', `-${thousandths('OLD.fractional')}`)}
  ${addToUnit('item_days WHERE item_id = NEW.id', 'NEW.unit', thousandths('NEW.fractional'))}
END;
`;

const VALUE_SUMS = `
-- What moved each day, at cost. An amount is high × 2^32 + low: the two parts add up exactly, however large a mistyped cost was.
CREATE TABLE value_days (
  kind TEXT NOT NULL, -- IN, OUT, the reason of waste, or STOCK for the change in what the stock is worth
  day TEXT NOT NULL,
  item_id INTEGER NOT NULL, -- 0, but for waste
  high INTEGER NOT NULL,
  low INTEGER NOT NULL,
  qty INTEGER NOT NULL, -- 0, but for waste
  costed INTEGER NOT NULL, -- the movements with a cost; for STOCK, the change in the number of lots
  uncosted INTEGER NOT NULL,
  PRIMARY KEY (kind, day, item_id)
) STRICT, WITHOUT ROWID;

-- The last movement that value_days holds. Only inside a transaction is there a later one.
CREATE TABLE valuation (id INTEGER PRIMARY KEY CHECK (id = 1), movement_id INTEGER NOT NULL) STRICT;
INSERT INTO valuation VALUES (1, 0);

CREATE INDEX receipts_by_lot ON movements (lot_id, day, record_id, line, id, qty, unit_cost)
WHERE type = 'RECEIVE' AND unit_cost IS NOT NULL AND reverses_id IS NULL AND reversed_by IS NULL;
CREATE INDEX corrections_merging ON lot_corrections (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX receipts_by_item ON movements (item_id, day, record_id) WHERE type = 'RECEIVE' AND reverses_id IS NULL AND reversed_by IS NULL;

-- Lots that moved after their expiry, with the last day on which they did. Beside the expired lots in stock, only these can have
-- held expired stock on an earlier day.
CREATE TABLE lots_moved_expired (lot_id INTEGER PRIMARY KEY REFERENCES lots ON DELETE CASCADE, day TEXT NOT NULL) STRICT;
INSERT INTO lots_moved_expired
SELECT m.lot_id, max(m.day) FROM movements m CROSS JOIN lots l ON l.id = m.lot_id WHERE m.day > l.expiry GROUP BY +m.lot_id;
CREATE TRIGGER expired_lot_moves AFTER INSERT ON movements WHEN NEW.day > (SELECT expiry FROM lots WHERE id = NEW.lot_id) BEGIN
  INSERT INTO lots_moved_expired VALUES (NEW.lot_id, NEW.day) ON CONFLICT DO UPDATE SET day = max(day, excluded.day);
END;
CREATE TRIGGER moved_lot_is_redated AFTER UPDATE OF expiry ON lots BEGIN
  DELETE FROM lots_moved_expired WHERE lot_id = NEW.id;
  INSERT INTO lots_moved_expired SELECT lot_id, max(day) FROM movements WHERE lot_id = NEW.id AND day > NEW.expiry GROUP BY lot_id;
END;
`;

/**
 * Sums by day, so that a report or a value reads days and not movements. The last step is live code: a later version that changes
 * what it reads must move it to the end of its own steps.
 */
export const SUM_STEPS: readonly MigrationStep[] = [DROP_VERSION_2_SUMS, QUANTITY_SUMS, VALUE_SUMS, valueAllMovements];
