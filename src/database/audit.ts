import type { Sql } from './connection';

// One pass over the movements in their stored order. Summing lot by lot would jump all over the file.
const SUM_MOVEMENTS = `
  CREATE TEMP TABLE lot_sums (lot_id INTEGER PRIMARY KEY, item_id INTEGER, qty INTEGER, last_id INTEGER);
  INSERT INTO lot_sums SELECT lot_id, item_id, qty, id FROM movements WHERE true ORDER BY id
  ON CONFLICT DO UPDATE SET
    item_id = CASE WHEN item_id = excluded.item_id THEN item_id END, qty = qty + excluded.qty, last_id = excluded.last_id;`;

/** What triggers and foreign keys keep true in a live ledger. Each query finds a row that breaks its rule. */
const FAULTS: Record<string, string> = {
  'a record refers to another that is missing': 'SELECT 1 FROM pragma_foreign_key_check',
  'a lot’s quantity is not the sum of its movements': `
    SELECT 1 FROM lots l LEFT JOIN lot_sums s ON s.lot_id = l.id
    WHERE l.qty <> ifnull(s.qty, 0) OR l.last_movement_id <> ifnull(s.last_id, 0)`,
  'a movement names a lot of another item': `
    SELECT 1 FROM lot_sums s CROSS JOIN lots l ON l.id = s.lot_id WHERE s.item_id IS NOT l.item_id`,
  'an item’s total is not the sum of its lots': `
    SELECT 1 FROM items i WHERE on_hand <> (SELECT ifnull(sum(qty), 0) FROM lots WHERE item_id = i.id AND qty > 0)`,
  'its sums for reports are not those of its movements': `
    SELECT 1 FROM items i WHERE on_hand <> (SELECT ifnull(sum(net), 0) FROM item_days WHERE item_id = i.id)
    UNION ALL SELECT 1 WHERE (SELECT total(inbound), total(outbound), total(waste) FROM unit_days) <> (
      SELECT total(inbound * factor), total(outbound * factor), total(waste * factor)
      FROM (SELECT id, iif(fractional, 1, 1000) AS factor FROM items) CROSS JOIN item_days ON item_id = id)
    UNION ALL SELECT 1 FROM items i
    WHERE (SELECT day FROM item_starts WHERE item_id = i.id) IS NOT (SELECT min(day) FROM item_days WHERE item_id = i.id AND moves > 0)`,
  'its sums of value do not cover its movements': `
    SELECT 1 WHERE (SELECT movement_id FROM valuation) < (SELECT max(id) FROM movements) OR NOT EXISTS (SELECT 1 FROM valuation)
      OR (SELECT total(costed + uncosted) FROM value_days WHERE kind = 'STOCK') <> (SELECT count(*) FROM lots WHERE qty > 0)
      OR (SELECT total(qty) FROM value_days) <> (SELECT total(waste) FROM item_days)`,
  'a reversal does not mirror the movement that it takes back': `
    SELECT 1 FROM movements r LEFT JOIN movements m ON m.id = r.reverses_id
    WHERE (r.reverses_id IS NOT NULL AND (m.reversed_by, m.lot_id, m.qty, m.day) IS NOT (r.id, r.lot_id, -r.qty, r.day))
      OR (r.reversed_by IS NOT NULL AND r.id IS NOT (SELECT reverses_id FROM movements WHERE id = r.reversed_by))`,
  'merged lots lead round in a circle': `
    WITH RECURSIVE reached (start, lot) AS (
      SELECT id, merged_into FROM lots WHERE merged_into IS NOT NULL
      UNION SELECT start, merged_into FROM reached CROSS JOIN lots ON id = lot WHERE merged_into IS NOT NULL)
    SELECT 1 FROM reached WHERE start = lot`,
  'the settings are missing': 'SELECT 1 WHERE NOT EXISTS (SELECT 1 FROM settings)',
};

/** The first rule that the database breaks, or null. For rows that were written with triggers or foreign keys off. */
export async function findFault(sql: Sql): Promise<string | null> {
  await sql.script(SUM_MOVEMENTS);
  try {
    for (const [fault, query] of Object.entries(FAULTS)) {
      if (await sql.first(`${query} LIMIT 1`)) return fault;
    }
    return null;
  } finally {
    await sql.script('DROP TABLE IF EXISTS temp.lot_sums');
  }
}
