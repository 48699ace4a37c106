import { foldText, sortKey } from '@/shared/utils/text';
import type { ItemStore } from '@/stock/ports/items';
import type { Item, ItemDetails, Pack } from '@/stock/types';

import { asColumns, asJson, inBulk, insertedIds, jsonInBulk, jsonRows, type BulkRow, type Fields } from '../bulk';
import type { Sql } from '../connection';

/** The packs of `items i`, as JSON for `packsIn`. */
export const PACKS = `(SELECT json_group_array(json_object('name', name, 'size', size, 'gtin', gtin))
  FROM (SELECT * FROM item_packs WHERE item_id = i.id ORDER BY position))`;

export const packsIn = (json: string) => JSON.parse(json) as Pack[];

const ITEM_FIELDS: Fields<ItemRow> = {
  id: 'i.id',
  name: 'i.name',
  sku: 'i.sku',
  ean13: 'i.ean13',
  gtin14: 'i.gtin14',
  unit: 'i.unit',
  fractional: 'i.fractional',
  unitsPerBox: 'i.units_per_box',
  safetyStock: 'i.safety_stock',
  lotTracking: 'i.lot_tracking',
  photo: 'i.photo',
  note: 'i.note',
  archived: 'i.archived',
  isSample: 'i.is_sample',
  onHand: 'i.on_hand',
  category: 'i.category',
  // Joined to nothing, it stays text inside other JSON too.
  packs: `${PACKS} || ''`,
};

/** Selects an `ItemRow` from `items i`. */
export const ITEM_COLUMNS = asColumns(ITEM_FIELDS);
export const ITEMS_AS_JSON = asJson(ITEM_FIELDS);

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
    sortKey(name),
    searchKey,
  ];
}

export function itemStore(sql: Sql): ItemStore {
  const where = async (condition: string, values: readonly (string | number)[]) =>
    (
      await jsonInBulk<ItemRow>(
        sql,
        `SELECT ${ITEMS_AS_JSON} FROM json_each(:rows) j CROSS JOIN items i WHERE ${condition}`,
        values,
      )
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
    byIds: (ids) => where('i.id = j.value', ids),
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
    async categories(exceptId) {
      const statement = 'SELECT DISTINCT category FROM items WHERE archived = 0 AND category IS NOT NULL AND id IS NOT :exceptId';
      return (await sql.all<{ category: string }>(statement, { exceptId })).map((row) => row.category);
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
  };
}
