import { sortKey } from '@/shared/utils/text';
import type { ListedDetails } from '@/stock/import/planned';
import type { ImportStore } from '@/stock/ports/imports';

import { inBulk, jsonInBulk, jsonRows, type BulkRow } from '../bulk';
import type { Sql } from '../connection';
import { ITEM_COLUMNS, ITEMS_AS_JSON, toItem, type ItemRow } from './items';
import { GIVEN_IDENTITIES, HAS_GIVEN_IDENTITY, identityValues } from './lots';

const STORED_KINDS = { items: 'ITEMS', in: 'RECEIPTS', out: 'SHIPMENTS', opening: 'OPENING' };

// An import of an earlier version holds its receipts itself. Going by who wrote a movement leaves later amendments aside.
const RECEIPTS_INTO = `
  WITH asked AS MATERIALIZED (SELECT * FROM ${GIVEN_IDENTITIES}),
  known AS (
    SELECT given.*, l.id AS lot_id FROM asked given CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}
    UNION
    SELECT given.*, c.lot_id FROM asked given CROSS JOIN lot_corrections c
      ON c.item_id = given.item_id AND c.old_lot_no = given.lot_no AND c.old_expiry IS given.expiry)
  SELECT known.item_id AS itemId, known.lot_no AS lotNo, known.expiry, m.qty, o.reference,
    o.at, b.operation_id AS importId, b.rows_ok AS importRows, b.rows_error > 0 AS partial
  FROM known
    CROSS JOIN movements m ON m.lot_id = known.lot_id AND m.type = 'RECEIVE' AND m.qty > 0
    CROSS JOIN operations o ON o.id = m.operation_id AND o.undone_by IS NULL
    LEFT JOIN import_batches b ON b.operation_id = ifnull(o.import_id, o.id)
  WHERE b.id IS NOT NULL OR (o.kind = 'RECEIVE' AND o.reference IS NOT NULL)`;

const SALES_IN = `
  SELECT s.scope, s.key, o.day, b.at, b.operation_id AS importId, b.rows_error > 0 AS partial
  FROM json_each(:rows) j CROSS JOIN import_sales s ON s.scope = j.value
    CROSS JOIN operations o ON o.id = s.operation_id AND o.undone_by IS NULL
    CROSS JOIN import_batches b ON b.operation_id = o.import_id`;

// A till that starts its numbers afresh leaves a mark under each number for every day, so only those that can matter are read.
const ORDERS_NUMBERED = `
  SELECT s.scope, s.key, o.at, o.id FROM ${jsonRows('scope, day')} given CROSS JOIN import_sales s
    ON s.scope = given.scope AND s.key > given.day || ' ' AND s.key < given.day || '!'
    CROSS JOIN operations o ON o.id = s.operation_id AND o.undone_by IS NULL
  UNION
  SELECT s.scope, s.key, o.at, o.id FROM ${jsonRows('scope, day')} given CROSS JOIN import_sales s ON s.id IN (
    SELECT latest.id FROM import_sales latest CROSS JOIN operations o ON o.id = latest.operation_id AND o.undone_by IS NULL
    WHERE latest.scope = given.scope ORDER BY latest.key DESC LIMIT 2)
    CROSS JOIN operations o ON o.id = s.operation_id`;

const CHOSEN_ITEMS = `
  SELECT c.naming_key AS key, c.item_id AS itemId FROM json_each(:rows) j
    CROSS JOIN import_choices c ON c.id = (SELECT max(id) FROM import_choices WHERE naming_key = j.value)`;

const IN_OPEN_COUNT = `i.id IN (SELECT item_id FROM count_lines WHERE session_id IN (SELECT id FROM count_sessions WHERE state = 'OPEN'))`;

const EVER_USED = `EXISTS (SELECT 1 FROM movements WHERE item_id = i.id) OR ${IN_OPEN_COUNT}`;

// After a correction, the list's lot would look like one that the item does not have yet.
const PAST_OPENING = `EXISTS (SELECT 1 FROM standing_movements WHERE item_id = i.id AND NOT is_opening)
  OR EXISTS (SELECT 1 FROM lot_corrections c CROSS JOIN operations o ON o.id = c.operation_id
             WHERE c.item_id = i.id AND o.undone_by IS NULL AND o.kind <> 'UNDO')`;

const NOT_TAKEN_BACK = `NOT (i.archived AND EXISTS (SELECT 1 FROM import_items WHERE item_id = i.id AND taken_back_at = i.updated_at))`;

const MARK_UNUSED = `
  UPDATE import_items SET taken_back_at = :at WHERE import_id = :importId AND old_details IS NULL AND EXISTS (
    SELECT 1 FROM items i WHERE i.id = import_items.item_id AND i.updated_at = i.created_at AND i.on_hand = 0
      AND NOT EXISTS (SELECT 1 FROM standing_movements WHERE item_id = i.id) AND NOT ${IN_OPEN_COUNT})`;

export function importStore(sql: Sql): ImportStore {
  const itemsWhere = (condition: string, values: readonly (string | number)[]) =>
    jsonInBulk<ItemRow>(sql, `SELECT ${ITEMS_AS_JSON} FROM items i WHERE ${condition} AND ${NOT_TAKEN_BACK}`, values);
  const given = '(SELECT value FROM json_each(:rows))';
  const idsWhere = async (condition: string, ids: readonly number[]) =>
    (await inBulk<{ id: number }>(sql, `SELECT id FROM items i WHERE id IN ${given} AND (${condition})`, ids)).map(
      ({ id }) => id,
    );
  const insert = (table: string, columns: string, rows: readonly BulkRow[]) =>
    inBulk(sql, `INSERT INTO ${table} (${columns}) SELECT * FROM ${jsonRows(columns)}`, rows);

  return {
    async itemsNamed({ ids, names, skus, gtins }) {
      // NOCASE folds ASCII alone.
      const spellings = new Set(skus.flatMap((sku) => (/[^ -~]/.test(sku) ? [sku, sku.toUpperCase(), sku.toLowerCase()] : sku)));
      const hasGtin = `'0' || i.ean13 IN ${given} OR i.gtin14 IN ${given} OR i.id IN (SELECT item_id FROM item_packs WHERE gtin IN ${given})`;
      return [
        ...(await itemsWhere(`i.id IN ${given}`, ids)),
        ...(await itemsWhere(`i.archived IN (0, 1) AND i.name_key IN ${given}`, names.map(sortKey))),
        ...(await itemsWhere(`i.sku IS NOT NULL AND i.sku COLLATE NOCASE IN ${given}`, [...spellings])),
        ...(await itemsWhere(`i.archived = 1 AND (${hasGtin})`, gtins)),
      ].map(toItem);
    },
    chosenItems: async (keys) =>
      (await inBulk<{ key: string; itemId: number | null }>(sql, CHOSEN_ITEMS, keys)).map(({ key, itemId }) => [key, itemId]),
    everUsed: (itemIds) => idsWhere(EVER_USED, itemIds),
    pastOpening: (itemIds) => idsWhere(PAST_OPENING, itemIds),
    receiptsInto: (identities) => inBulk(sql, RECEIPTS_INTO, identities.map(identityValues)),
    salesIn: (scopes) => inBulk(sql, SALES_IN, scopes),
    ordersNumbered: (numbers) => inBulk(sql, ORDERS_NUMBERED, numbers),
    hasBatch: async (uuid) => (await sql.first('SELECT 1 FROM import_batches WHERE uuid = :uuid', { uuid })) !== null,
    async addBatch({ uuid, kind, source, rowsOk, rowsError, at, importId, sales, items, chosenItems }) {
      const batch = [uuid, STORED_KINDS[kind], source, rowsOk, rowsError, at, importId];
      await insert('import_batches', 'uuid, kind, source, rows_ok, rows_error, at, operation_id', [batch]);
      await insert(
        'import_sales',
        'operation_id, scope, key',
        sales.map(({ operationId, scope, key }) => [operationId, scope, key]),
      );
      await insert(
        'import_items',
        'import_id, item_id, old_details, new_details',
        items.map(({ id, before, after }) => [importId, id, before && JSON.stringify(before), after && JSON.stringify(after)]),
      );
      await insert(
        'import_choices',
        'import_id, naming_key, item_id',
        chosenItems.map((choice) => [importId, ...choice]),
      );
    },

    async changedItems(importId) {
      const rows = await sql.all<ItemRow & { oldDetails: string; newDetails: string }>(
        `SELECT ${ITEM_COLUMNS}, c.old_details AS oldDetails, c.new_details AS newDetails
         FROM import_items c CROSS JOIN items i ON i.id = c.item_id WHERE c.import_id = :importId AND c.old_details IS NOT NULL`,
        { importId },
      );
      const parsed = (json: string) => JSON.parse(json) as ListedDetails;
      return rows.map(({ oldDetails, newDetails, ...row }) => ({
        item: toItem(row),
        before: parsed(oldDetails),
        after: parsed(newDetails),
      }));
    },
    async archiveUnused(importId, at) {
      await sql.run(MARK_UNUSED, { importId, at });
      await sql.run(
        `UPDATE items SET archived = 1, updated_at = :at
         WHERE id IN (SELECT item_id FROM import_items WHERE import_id = :importId AND taken_back_at IS NOT NULL)`,
        { importId, at },
      );
    },
    forgetChoices: (importId) => sql.run('DELETE FROM import_choices WHERE import_id = :importId', { importId }),
  };
}
