import type { Sql } from '@/database/connection';
import { countStore } from '@/database/stores/counts';
import { IN_SCOPE } from '@/database/stores/counts/fragments';
import type { CountScope, OpenCount, Place } from '@/stock/ports/counts';

export interface CountProgress extends OpenCount {
  /** The item or category; null for all items. */
  scopeName: string | null;
  /** Lots with a figure in any place. */
  countedLots: number;
  /** All the lots on the list. */
  listedLots: number;
  /** Those of them that are found, empty or outside the scope. */
  extraLots: number;
  /** Empty where the owner has only one. */
  places: (Place & { countedLots: number })[];
}

export const SCOPE_NAME = 'ifnull((SELECT name FROM items WHERE id = s.scope_item_id), s.scope_category)';

export const coversAll = (scope: CountScope) => scope.scopeItemId === null && scope.scopeCategory === null;

/** Over `c`, `i` and `s`: only its line puts the lot on the list. In a count of all items, the index count_lines_extra holds these. */
export const isExtra = (scope: CountScope) => (coversAll(scope) ? 'c.extra = 1' : `(c.extra = 1 OR NOT ${IN_SCOPE})`);

function lotsInScope(scope: CountScope): string {
  if (coversAll(scope)) return 'SELECT lots_in_stock FROM tallies';
  const items = scope.scopeItemId === null ? 'i.archived = 0 AND i.category = s.scope_category' : 'i.id = s.scope_item_id';
  return `SELECT count(*) FROM items i CROSS JOIN lots l ON l.item_id = i.id AND l.qty > 0 WHERE ${items}`;
}

const PLACES = `
  SELECT json_group_array(json_object('id', p.id, 'name', p.name, 'countedLots',
    (SELECT count(*) FROM count_figures WHERE session_id = s.id AND place_id = p.id AND qty IS NOT NULL)))
  FROM count_places p WHERE NOT p.retired AND (SELECT count(*) FROM count_places WHERE NOT retired) > 1`;

export async function readProgress(sql: Sql): Promise<CountProgress | null> {
  const count = await countStore(sql).open();
  if (!count) return null;
  const row = await sql.first<
    Pick<CountProgress, 'scopeName' | 'countedLots' | 'extraLots'> & { inScope: number; places: string }
  >(
    `SELECT ${SCOPE_NAME} AS scopeName, s.counted_lots AS countedLots, (${lotsInScope(count)}) AS inScope, (${PLACES}) AS places,
       (SELECT count(*) FROM count_lines c CROSS JOIN items i ON i.id = c.item_id WHERE c.session_id = s.id AND ${isExtra(count)})
         AS extraLots
     FROM count_sessions s WHERE s.id = :id`,
    { id: count.id },
  );
  if (!row) return null;
  const { inScope, places, ...figures } = row;
  return { ...count, ...figures, listedLots: inScope + figures.extraLots, places: JSON.parse(places) as CountProgress['places'] };
}

export const readPlaces = (sql: Sql): Promise<Place[]> => countStore(sql).places();

export async function readCategories(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ category: string }>(
    'SELECT DISTINCT category FROM items WHERE archived = 0 AND category IS NOT NULL',
  );
  return rows.map(({ category }) => category);
}
