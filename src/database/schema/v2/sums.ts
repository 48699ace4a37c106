// An undo counts at the time of the movement that it reverses, so the two cancel in that hour and month.
const dated = (movements: string) => `
  SELECT m.item_id, i.unit, ifnull(m.reason, '') AS reason, m.inbound, m.outbound, m.waste, m.qty,
    ifnull(undone.at, m.at) AS at, ifnull(undone.operation_id, m.operation_id) AS operation_id
  FROM movement_amounts m CROSS JOIN items i ON i.id = m.item_id LEFT JOIN movements undone ON undone.id = m.reverses_id
  WHERE ${movements}`;

const ADD_AMOUNTS =
  'inbound = inbound + excluded.inbound, outbound = outbound + excluded.outbound, waste = waste + excluded.waste';

const addToMonths = (movements: string) => `
  INSERT INTO item_months SELECT item_id, substr(at, 1, 7), inbound, outbound, waste, qty FROM (${dated(movements)}) WHERE true
  ON CONFLICT DO UPDATE SET ${ADD_AMOUNTS}, net = net + excluded.net;`;

/** Adds the movements `m` that meet a condition to their hours, or with a sign of −1 takes them out again. */
export const addToHours = (movements: string, sign: 1 | -1 = 1, unit = 'unit') => `
  INSERT INTO unit_hours
  SELECT substr(at, 1, 13), ${unit}, reason, ${sign} * inbound, ${sign} * outbound, ${sign} * waste, operation_id, operation_id
  FROM (${dated(movements)}) WHERE true
  ON CONFLICT DO UPDATE SET ${ADD_AMOUNTS},
    first_operation_id = min(first_operation_id, excluded.first_operation_id),
    last_operation_id = max(last_operation_id, excluded.last_operation_id);`;

/** Movements summed ahead, so that a report need not read them. Hours and months are UTC, since the phone's time zone can change. */
export const SUM_TABLES = `
CREATE VIEW movement_amounts AS
SELECT *, iif(type = 'RECEIVE', qty, 0) AS inbound, iif(type = 'SHIP', -qty, 0) AS outbound, iif(reason IS NULL, 0, -qty) AS waste
FROM movements;

CREATE TABLE item_months (
  item_id INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
  month TEXT NOT NULL, -- 2027-03
  inbound INTEGER NOT NULL,
  outbound INTEGER NOT NULL,
  waste INTEGER NOT NULL,
  net INTEGER NOT NULL, -- the change in stock, counts included
  PRIMARY KEY (item_id, month)
) STRICT, WITHOUT ROWID;

CREATE TABLE unit_hours (
  hour TEXT NOT NULL, -- 2027-03-04T09
  unit TEXT NOT NULL,
  reason TEXT NOT NULL, -- empty but for write-offs
  inbound INTEGER NOT NULL,
  outbound INTEGER NOT NULL,
  waste INTEGER NOT NULL,
  first_operation_id INTEGER NOT NULL, -- its movements lie between these two
  last_operation_id INTEGER NOT NULL,
  PRIMARY KEY (hour, unit, reason)
) STRICT, WITHOUT ROWID;

${addToMonths('true')}
${addToHours('true')}

CREATE TRIGGER movement_is_summed AFTER INSERT ON movements BEGIN
  ${addToMonths('m.id = NEW.id')}
  ${addToHours('m.id = NEW.id')}
END;
CREATE TRIGGER sums_follow_unit AFTER UPDATE OF unit ON items WHEN OLD.unit <> NEW.unit BEGIN
  ${addToHours('m.item_id = NEW.id', -1, 'OLD.unit')}
  ${addToHours('m.item_id = NEW.id')}
END;
`;
