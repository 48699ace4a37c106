import { foldText } from '@/shared/utils/text';
import type { ItemStore } from '@/stock/ports/items';
import type { Item, ItemDetails, Pack } from '@/stock/types';

import { inBulk, insertedIds, jsonRows, type BulkRow } from '../bulk';
import type { Sql } from '../connection';
import { addToHours } from '../schema/v2/sums';

/** The packs of `items i`, as JSON for `packsIn`. */
export const PACKS = `(SELECT json_group_array(json_object('name', name, 'size', size, 'gtin', gtin))
  FROM (SELECT * FROM item_packs WHERE item_id = i.id ORDER BY position))`;

export const packsIn = (json: string) => JSON.parse(json) as Pack[];

/** Selects an `ItemRow` from `items i`. */
export const ITEM_COLUMNS = `i.id, i.name, i.sku, i.ean13, i.gtin14, i.unit, i.fractional, i.units_per_box AS unitsPerBox, i.safety_stock AS safetyStock,
  i.lot_tracking AS lotTracking, i.photo, i.note, i.archived, i.is_sample AS isSample, i.on_hand AS onHand, i.category, ${PACKS} AS packs`;

type Flag = 'fractional' | 'lotTracking' | 'archived' | 'isSample';
export type ItemRow = Omit<Item, Flag | 'packs'> & Record<Flag, number> & { packs: string };

export function toItem(row: ItemRow): Item {
  return {
    ...row,
    packs: packsIn(row.packs),
    fractional: row.fractional === 1,
    lotTracking: row.lotTracking === 1,
    archived: row.archived === 1,
    isSample: row.isSample === 1,
  };
}

const DETAIL_COLUMNS =
  'name, sku, ean13, gtin14, unit, fractional, units_per_box, safety_stock, lot_tracking, photo, note, category, name_key, search_key';

function detailValues(item: ItemDetails): BulkRow {
  const { name, sku, ean13, gtin14 } = item;
  const searchKey = [name, sku, ean13, gtin14, item.category, ...item.packs.map((pack) => pack.gtin)]
    .map((text) => foldText(text ?? ''))
    .join('\n');
  return [
    name,
    sku,
    ean13,
    gtin14,
    item.unit,
    item.fractional,
    item.unitsPerBox,
    item.safetyStock,
    item.lotTracking,
    item.photo,
    item.note,
    item.category,
    foldText(name),
    searchKey,
  ];
}

const SAMPLE_ITEMS = '(SELECT id FROM items WHERE is_sample = 1)';

// An operation goes with the sample stock only if nothing real is left in it, and no count or import stands on it.
// A count of a sample item goes too, unless it has lines for real lots: then it becomes a count of all items.
const DELETE_SAMPLES = `
  PRAGMA defer_foreign_keys = ON;
  UPDATE count_sessions SET scope_item_id = NULL WHERE scope_item_id IN ${SAMPLE_ITEMS} AND EXISTS (
    SELECT 1 FROM count_lines WHERE session_id = count_sessions.id AND item_id NOT IN ${SAMPLE_ITEMS});
  CREATE TEMP TABLE touched AS
    SELECT operation_id AS id FROM movements WHERE item_id IN ${SAMPLE_ITEMS}
    UNION SELECT operation_id FROM lot_corrections WHERE item_id IN ${SAMPLE_ITEMS}
    UNION SELECT operation_id FROM count_sessions WHERE scope_item_id IN ${SAMPLE_ITEMS} AND operation_id IS NOT NULL;
  INSERT INTO touched SELECT undone_by FROM operations WHERE id IN touched AND undone_by IS NOT NULL;
  ${addToHours(`m.item_id IN ${SAMPLE_ITEMS}`, -1)}
  DELETE FROM movements WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM lot_corrections WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM lots WHERE item_id IN ${SAMPLE_ITEMS};
  DELETE FROM items WHERE is_sample = 1;
  DELETE FROM touched WHERE EXISTS (SELECT 1 FROM movements WHERE operation_id = touched.id)
    OR id IN (SELECT operation_id FROM count_sessions) OR id IN (SELECT operation_id FROM import_batches);
  DELETE FROM touched WHERE EXISTS (SELECT 1 FROM operations o WHERE o.undone_by = touched.id AND o.id NOT IN touched);
  DELETE FROM operations WHERE id IN touched;
  DROP TABLE touched;`;

export function itemStore(sql: Sql): ItemStore {
  const where = async (condition: string, values: readonly (string | number)[]) =>
    (
      await inBulk<ItemRow>(sql, `SELECT ${ITEM_COLUMNS} FROM json_each(:rows) j CROSS JOIN items i WHERE ${condition}`, values)
    ).map(toItem);

  async function addPacks(items: readonly { id: number; packs: readonly Pack[] }[]): Promise<void> {
    const columns = 'item_id, position, name, size, gtin';
    const rows = items.flatMap(({ id, packs }) =>
      packs.map(({ name, size, gtin }, position) => [id, position, name, size, gtin]),
    );
    await inBulk(sql, `INSERT INTO item_packs (${columns}) SELECT * FROM ${jsonRows(columns)}`, rows);
  }

  return {
    byId: async (id) => (await where('i.id = j.value', [id]))[0] ?? null,
    restricted: (ids) => where('i.id = j.value AND (i.archived OR NOT i.lot_tracking)', ids),
    async activeByCodes(skus, gtins) {
      const retail = gtins.filter((gtin) => gtin.startsWith('0')).map((gtin) => gtin.slice(1));
      const items = [
        ...(await where('i.archived = 0 AND i.sku = j.value', skus)),
        ...(await where('i.archived = 0 AND i.ean13 = j.value', retail)),
        ...(await where('i.archived = 0 AND i.gtin14 = j.value', gtins)),
        ...(await where('+i.archived = 0 AND i.id IN (SELECT item_id FROM item_packs WHERE gtin = j.value)', gtins)),
      ];
      return [...new Map(items.map((item) => [item.id, item])).values()];
    },
    async add(items, at) {
      const columns = `uuid, is_sample, ${DETAIL_COLUMNS}`;
      const statement = `INSERT INTO items (${columns}, created_at, updated_at) SELECT *, :at, :at FROM ${jsonRows(columns)} RETURNING id`;
      const ids = insertedIds(
        await inBulk(
          sql,
          statement,
          items.map((item) => [item.uuid, item.isSample, ...detailValues(item)]),
          { at },
        ),
      );
      await addPacks(ids.map((id, index) => ({ id, packs: items[index]?.packs ?? [] })));
      return ids;
    },
    async update(items, at) {
      const statement = `UPDATE items SET (${DETAIL_COLUMNS}, updated_at) = (${DETAIL_COLUMNS.replace(/\w+/g, 'given.$&')}, :at)
        FROM ${jsonRows(`id, ${DETAIL_COLUMNS}`)} given WHERE items.id = given.id`;
      await inBulk(
        sql,
        statement,
        items.map((item) => [item.id, ...detailValues(item)]),
        { at },
      );
      await inBulk(
        sql,
        'DELETE FROM item_packs WHERE item_id IN (SELECT value FROM json_each(:rows))',
        items.map((item) => item.id),
      );
      await addPacks(items);
    },
    setArchived: (id, archived, at) =>
      sql.run('UPDATE items SET archived = :archived, updated_at = :at WHERE id = :id', { archived, at, id }),
    async samples() {
      const rows = await sql.all<ItemRow & { used: number }>(`
        SELECT ${ITEM_COLUMNS}, i.updated_at <> i.created_at
          OR EXISTS (SELECT 1 FROM movements WHERE item_id = i.id AND is_sample = 0)
          OR EXISTS (SELECT 1 FROM lot_corrections WHERE item_id = i.id)
          OR EXISTS (SELECT 1 FROM count_sessions s CROSS JOIN count_lines c ON c.session_id = s.id
                     WHERE s.state = 'OPEN' AND c.item_id = i.id) AS used
        FROM items i WHERE i.is_sample = 1 ORDER BY i.id`);
      return rows.map((row) => ({ ...toItem(row), used: row.used === 1 }));
    },
    async adoptSamples(ids) {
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
    deleteSamples: () => sql.script(DELETE_SAMPLES),
  };
}
