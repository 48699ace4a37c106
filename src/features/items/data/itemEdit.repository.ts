import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { ITEM_COLUMNS, toItem, type ItemRow } from '@/database/stores/items';
import { lotStore } from '@/database/stores/lots';
import { sortKey } from '@/shared/utils/text';
import { planMeasureChange } from '@/stock/commands/changeMeasure';
import { archiveRefusal } from '@/stock/commands/items';
import { BLANK_LOT } from '@/stock/rules/lotIdentity';
import type { Item, Lot, Measure } from '@/stock/types';

const CATEGORIES_OFFERED = 12;

/** Another active item with this name. */
export async function readNamesake(sql: Sql, name: string, ownId: number | null): Promise<Item | null> {
  const row = await sql.first<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items i WHERE i.archived = 0 AND i.name_key = :key AND i.id IS NOT :ownId LIMIT 1`,
    { key: sortKey(name), ownId },
  );
  return row && toItem(row);
}

/** The categories that most items have. */
export async function readCommonCategories(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ category: string }>(
    `SELECT category FROM items WHERE archived = 0 AND category IS NOT NULL
     GROUP BY category ORDER BY count(*) DESC, category LIMIT ${CATEGORIES_OFFERED}`,
  );
  return rows.map((row) => row.category);
}

export async function readBlankLot(sql: Sql, itemId: number): Promise<Lot | undefined> {
  return (await lotStore(sql).byIdentities([{ itemId, ...BLANK_LOT }]))[0];
}

export const readMeasureChange = (sql: Sql, item: Item, to: Measure) => planMeasureChange(repositoryOn(sql), item, to);

export const readArchiveRefusal = (sql: Sql, item: Item) => archiveRefusal(repositoryOn(sql), item);
