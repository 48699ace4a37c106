import type { SampleStore, StoredSample } from '@/stock/ports/samples';

import { inBulk } from '../bulk';
import type { Sql } from '../connection';
import { resumming } from '../sums/resumming';
import { ITEM_COLUMNS, toItem, type ItemRow } from './items';

const SAMPLE_ITEMS = '(SELECT id FROM items WHERE is_sample = 1)';

// An archived sample is one that the user has deleted, so there is nothing of it to ask about unless they booked on it.
const SAMPLES = `
  SELECT ${ITEM_COLUMNS}, CASE
    WHEN EXISTS (SELECT 1 FROM movements WHERE item_id = i.id AND is_sample = 0)
      OR EXISTS (SELECT 1 FROM lot_corrections WHERE item_id = i.id)
      OR EXISTS (SELECT 1 FROM count_sessions s CROSS JOIN count_lines c ON c.session_id = s.id WHERE s.state = 'OPEN' AND c.item_id = i.id)
      THEN 'booked'
    WHEN i.updated_at <> i.created_at AND NOT i.archived THEN 'edited' ELSE 'none' END AS use
  FROM items i WHERE i.is_sample = 1 ORDER BY i.id`;

const NAMED_BY_A_MOVEMENT = ['operation_id', 'record_id', 'order_id', 'offsets_id']
  .map((column) => `EXISTS (SELECT 1 FROM movements WHERE ${column} = touched.id)`)
  .join(' OR ');

// A count of a sample item goes too, unless it has lines for real lots: then it becomes a count of all items.
// An operation goes, with its amendments and undo, only if nothing real is left in it and nothing that stays refers to it.
const REMOVE = `
  PRAGMA defer_foreign_keys = ON;
  UPDATE count_sessions SET scope_item_id = NULL WHERE scope_item_id IN ${SAMPLE_ITEMS} AND EXISTS (
    SELECT 1 FROM count_lines WHERE session_id = count_sessions.id AND item_id NOT IN ${SAMPLE_ITEMS});
  CREATE TEMP TABLE touched AS WITH RECURSIVE known (id) AS (
    SELECT operation_id FROM movements WHERE item_id IN ${SAMPLE_ITEMS}
    UNION SELECT operation_id FROM lot_corrections WHERE item_id IN ${SAMPLE_ITEMS}
    UNION SELECT operation_id FROM count_sessions WHERE scope_item_id IN ${SAMPLE_ITEMS} AND operation_id IS NOT NULL
    UNION SELECT o.id FROM known k CROSS JOIN operations o ON o.parent_id = k.id) SELECT id FROM known;
  DELETE FROM movements WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM lot_corrections WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM lots WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM items WHERE is_sample = 1;
  WITH RECURSIVE known (id) AS (
    SELECT id FROM touched WHERE ${NAMED_BY_A_MOVEMENT}
      OR id IN (SELECT operation_id FROM count_sessions) OR id IN (SELECT operation_id FROM import_batches)
    UNION SELECT o.parent_id FROM known k CROSS JOIN operations o ON o.id = k.id WHERE o.parent_id IS NOT NULL
    UNION SELECT o.undone_by FROM known k CROSS JOIN operations o ON o.id = k.id WHERE o.undone_by IS NOT NULL
    UNION SELECT o.dated_by FROM known k CROSS JOIN operations o ON o.id = k.id WHERE o.dated_by IS NOT NULL)
  DELETE FROM touched WHERE id IN known;
  DELETE FROM parties WHERE (is_sample = 1 OR (min_days IS NULL AND id IN (SELECT party_id FROM operations WHERE id IN touched)))
    AND NOT EXISTS (SELECT 1 FROM operations WHERE party_id = parties.id AND id NOT IN touched);
  DELETE FROM operations WHERE id IN touched;
  UPDATE parties SET is_sample = 0 WHERE is_sample = 1;
  DROP TABLE touched;`;

export function sampleStore(sql: Sql): SampleStore {
  const items = async () =>
    (await sql.all<ItemRow & Pick<StoredSample, 'use'>>(SAMPLES)).map((row) => ({ ...toItem(row), use: row.use }));
  return {
    items,
    async adopt(ids) {
      const given = '(SELECT value FROM json_each(:rows))';
      for (const rows of [
        `operations SET is_sample = 0 WHERE id IN (SELECT operation_id FROM movements WHERE item_id IN ${given})`,
        `movements SET is_sample = 0 WHERE item_id IN ${given}`,
        `lots SET is_sample = 0 WHERE item_id IN ${given}`,
        `items SET is_sample = 0 WHERE id IN ${given}`,
      ]) {
        await inBulk(sql, `UPDATE ${rows}`, ids);
      }
    },
    async remove() {
      const ids = (await items()).map(({ id }) => id);
      await resumming(sql, ids, () => sql.script(REMOVE));
    },
  };
}
