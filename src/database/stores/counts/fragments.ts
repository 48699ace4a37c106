// The SQL that the count's store and its screens' reads share. Throughout, `s` is a session, `c` a line, `f` a figure,
// `l` the line's lot and `i` its item.

export const OPEN_SESSION = "(SELECT id FROM count_sessions WHERE state = 'OPEN')";
export const NEWEST_OPERATION = '(SELECT ifnull(max(id), 0) FROM operations)';
export const FIRST_PLACE = '(SELECT min(id) FROM count_places WHERE NOT retired)';

export const IN_SCOPE = '(ifnull(s.scope_item_id, i.id) = i.id AND (s.scope_category IS NULL OR s.scope_category IS i.category))';

const ITEM_AND_BOOK = 'i.id AS itemId, i.name AS itemName, i.unit, i.fractional, l.id AS lotId, ifnull(l.qty, 0) AS bookQty';

/** Selects a `CountLot`. Without a lot, its number and expiry are taken from the two expressions. */
export const countLotColumns = (lotNo = 'c.new_lot_no', expiry = 'c.new_expiry') =>
  `${ITEM_AND_BOOK}, ifnull(l.lot_no, ${lotNo}) AS lotNo, iif(l.id IS NULL, ${expiry}, l.expiry) AS expiry`;

/**
 * The movements `m` of the line's lot that a figure of this moment may not have seen. It has seen the goods of a record dated back
 * to an earlier day, of one entered before it (however that is amended) and of one that an applied count absorbed. A wrong clock dates
 * nothing back. An undone movement no longer stands, and a count's adjustment moves no goods.
 */
export const isLater = (afterOperationId: string, day: string) => `
  m.lot_id = c.lot_id AND m.operation_id > ${afterOperationId} AND m.source <> 'COUNT'
  AND (m.day > ${day} OR (m.record_id > ${afterOperationId}
    AND (m.day = ${day} OR NOT (SELECT is_late FROM operations WHERE id = m.record_id))))
  AND NOT EXISTS (SELECT 1 FROM standing_movements o WHERE o.offsets_id = m.record_id AND +o.lot_id = m.lot_id)`;

/** The day of the line's first figure. */
export const FIRST_DAY = '(SELECT min(counted_on) FROM count_figures WHERE line_id = c.id AND qty IS NOT NULL)';

/** Whether the lot has moved since the figure `f`. */
export const HAS_MOVED = `(f.line_id IS NOT NULL AND EXISTS (
  SELECT 1 FROM standing_movements m WHERE ${isLater('f.after_operation_id', 'f.counted_on')}
  GROUP BY m.record_id HAVING sum(m.qty) <> 0))`;

/** With `countLotColumns`, selects a `PlacedLine` in `:placeId`. */
export const FIGURE_COLUMNS = `c.id AS lineId, :placeId AS placeId, f.qty AS counted, f.unreadable, f.retyped, ${HAS_MOVED} AS moved,
  (SELECT sum(qty) FROM count_figures WHERE line_id = c.id AND place_id <> :placeId) AS elsewhere`;

export const WITH_FIGURE = 'LEFT JOIN count_figures f ON f.line_id = c.id AND f.place_id = :placeId';

export const WITH_LOT_AND_ITEM = 'CROSS JOIN items i ON i.id = c.item_id LEFT JOIN lots l ON l.id = c.lot_id';

/** Selects `CountLine`s. */
export const COUNT_LINES = `
  SELECT c.id, ${countLotColumns()}, c.counted_qty AS counted, c.counted_on AS countedOn,
    (SELECT max(unreadable) FROM count_figures WHERE line_id = c.id) AS unreadable,
    (SELECT min(place_id) FROM count_figures f WHERE line_id = c.id AND retyped = 'unanswered' AND qty IS NOT NULL AND ${HAS_MOVED})
      AS retypedIn
  FROM count_lines c ${WITH_LOT_AND_ITEM}`;
