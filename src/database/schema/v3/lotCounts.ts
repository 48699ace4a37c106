/** What a late record or an undo needs to know of counts: a row for each lot of each applied count that was not undone. */
export const LOT_COUNTS = `
CREATE VIEW lot_counts AS
SELECT c.id AS line_id, c.session_id, c.lot_id, c.item_id, o.id AS operation_id,
  c.counted_on AS day, c.counted_qty AS qty, c.after_operation_id, s.found_for
FROM count_lines c CROSS JOIN count_sessions s ON s.id = c.session_id CROSS JOIN operations o ON o.id = s.operation_id
WHERE o.undone_by IS NULL;
`;
