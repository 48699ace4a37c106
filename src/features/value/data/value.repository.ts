import { PAGE_SIZE } from '@/config/limits';
import { jsonResult } from '@/database/bulk';
import type { Sql, SqlParams } from '@/database/connection';
import { expiredOn, isFractional, pastDateOn } from '@/database/stockRules';
import { readReceiptsOn } from '@/database/stores/costs';
import { FEFO_ORDER, NEVER_DUE } from '@/database/stores/lots';
import { VALUED_COLUMNS } from '@/database/sums/values';
import { addToDay, startOfDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { sumOf } from '@/shared/utils/numbers';
import { isExpired } from '@/stock/rules/expiry';
import type { Scale } from '@/stock/rules/quantity';
import { lotValue, type Money } from '@/stock/rules/value';
import { sumValued, valued, type Valued } from '@/stock/rules/valueHistory';
import type { LotIdentity, Quantity } from '@/stock/types';

/**
 * What the statements here take for a day: the last day and the instant up to which they read. Where it is `today` they read
 * everything, since what a wrong clock has dated in the future is on the shelf all the same.
 */
function dayParams(day: Day, today?: Day) {
  return day === today
    ? { day, upTo: NEVER_DUE, end: NEVER_DUE }
    : { day, upTo: day, end: startOfDay(addToDay(day, 1)).toISOString() };
}

/** What all stock was worth at the end of a day. `costed` and `uncosted` count lots. */
export async function readStockValue(sql: Sql, day: Day, today?: Day): Promise<Valued> {
  const statement = `SELECT ${VALUED_COLUMNS} FROM value_days WHERE kind = 'STOCK' AND day <= :upTo`;
  return required(await sql.first<Valued>(statement, dayParams(day, today)), 'stock value');
}

const HELD_THEN = 'SELECT id FROM lot_holds WHERE at < :end AND ifnull(released_at >= :end, true)';

export type LotStanding = 'sellable' | 'expired' | 'held';

/** A lot as it was at the end of a day. */
export interface ValuedLot extends LotIdentity {
  id: number;
  itemId: number;
  qty: Quantity;
  standing: LotStanding;
  value: Money | null;
}

type LotRow = [id: number, itemId: number, lotNo: string, expiry: Day | null, qty: Quantity, fractional: number, held: number];

/** Those of the lots with the ids that `chosen` gives which held stock on `:day`. Stock is worked back from what they hold now. */
async function readLots(sql: Sql, chosen: string, params: SqlParams & { day: Day; upTo: Day }): Promise<ValuedLot[]> {
  const rows = await jsonResult<LotRow>(
    sql,
    `WITH chosen AS MATERIALIZED (SELECT id, item_id FROM lots WHERE id IN (${chosen})),
     later AS MATERIALIZED (
       SELECT lot_id, sum(qty) AS qty FROM movements
       WHERE :upTo < '${NEVER_DUE}' AND item_id IN (SELECT item_id FROM chosen) AND day > :upTo GROUP BY +lot_id)
     SELECT json_group_array(json_array(l.id, l.item_id, l.lot_no, l.expiry, l.qty - ifnull(later.qty, 0), ${isFractional('l.item_id')}, l.id IN (${HELD_THEN}))
       ORDER BY ${FEFO_ORDER}) AS json
     FROM chosen CROSS JOIN lots l ON l.id = chosen.id LEFT JOIN later ON later.lot_id = l.id
     WHERE l.qty > ifnull(later.qty, 0)`,
    params,
  );
  const receipts = await readReceiptsOn(
    sql,
    rows.map(([id, , , , qty]) => ({ id, qty })),
    params.upTo === NEVER_DUE ? null : params.upTo,
  );
  return rows.map(([id, itemId, lotNo, expiry, qty, fractional, held]) => ({
    id,
    itemId,
    lotNo,
    expiry,
    qty,
    standing: isExpired(expiry, params.day) ? 'expired' : held ? 'held' : 'sellable',
    value: lotValue(qty, receipts.get(id) ?? [], { fractional }),
  }));
}

const totalOf = (lots: readonly ValuedLot[]) => sumValued(lots.map((lot) => valued(lot.value)));

const MAY_BE_EXPIRED = `
  SELECT l.id FROM lots l WHERE ${expiredOn(':day')}
  UNION ALL SELECT l.id FROM lots_moved_expired e CROSS JOIN lots l ON l.id = e.lot_id WHERE e.day > :upTo AND ${pastDateOn(':day')}`;

export type ValueSummary = Record<'total' | 'expired' | 'held', Valued>;

export async function readValueSummary(sql: Sql, day: Day, today?: Day): Promise<ValueSummary> {
  const apart = await readLots(sql, `${MAY_BE_EXPIRED} UNION ALL ${HELD_THEN}`, dayParams(day, today));
  return {
    total: await readStockValue(sql, day, today),
    expired: totalOf(apart.filter((lot) => lot.standing === 'expired')),
    held: totalOf(apart.filter((lot) => lot.standing === 'held')),
  };
}

export type ValueFilter = 'all' | 'expired' | 'held' | 'uncosted';

/** `may` narrows the search over `lots l`, and `is` decides. */
const FILTERS: Record<ValueFilter, { may: string; is(lot: ValuedLot): boolean }> = {
  all: { may: 'true', is: () => true },
  expired: { may: `+l.id IN (${MAY_BE_EXPIRED})`, is: (lot) => lot.standing === 'expired' },
  held: { may: `+l.id IN (${HELD_THEN})`, is: (lot) => lot.standing === 'held' },
  uncosted: {
    may: `NOT EXISTS (SELECT 1 FROM standing_movements WHERE lot_id = l.id AND day <= :upTo AND type = 'RECEIVE' AND unit_cost IS NOT NULL)`,
    is: (lot) => lot.value === null,
  },
};

interface NamedItem extends Scale {
  id: number;
  name: string;
  nameKey: string;
  sku: string | null;
  unit: string;
  isSample: number;
}

export interface ValuedItem extends NamedItem, Valued {
  qty: Quantity;
  lots: ValuedLot[];
}

// Archived items held stock on earlier days. The index of names has them apart, and SQLite merges its two halves as they are read.
const BY_NAME = `${[0, 1]
  .map((archived) => `SELECT name_key AS key, id FROM items WHERE archived = ${archived} AND (name_key, id) > (:nameKey, :id)`)
  .join(' UNION ALL ')} ORDER BY key, id LIMIT -1`;

/** At least `size` of the items that held such stock on the day, by name, unless there are no more. */
export async function readValuePage(
  sql: Sql,
  { day, today, filter }: { day: Day; today?: Day; filter: ValueFilter },
  after: ValuedItem | null,
  size = PAGE_SIZE,
): Promise<ValuedItem[]> {
  const { may, is } = FILTERS[filter];
  const page: ValuedItem[] = [];
  for (let last: NamedItem | null = after; page.length < size;) {
    const items: NamedItem[] = await sql.all(
      `SELECT i.id, name, name_key AS nameKey, sku, unit, fractional, is_sample AS isSample
       FROM (${BY_NAME}) named CROSS JOIN items i ON i.id = named.id
       WHERE EXISTS (SELECT 1 FROM item_starts WHERE item_id = i.id AND day <= :upTo)
         AND EXISTS (SELECT 1 FROM lots l WHERE l.item_id = i.id AND ${may})
       LIMIT :size`,
      { nameKey: last?.nameKey ?? '', id: last?.id ?? 0, size, ...dayParams(day, today) },
    );
    const lotsOf = new Map(items.map(({ id }) => [id, [] as ValuedLot[]]));
    const chosen = `SELECT l.id FROM json_each(:itemIds) j CROSS JOIN lots l ON l.item_id = j.value WHERE ${may}`;
    for (const lot of await readLots(sql, chosen, { itemIds: JSON.stringify([...lotsOf.keys()]), ...dayParams(day, today) })) {
      if (is(lot)) lotsOf.get(lot.itemId)?.push(lot);
    }
    for (const item of items) {
      const lots = lotsOf.get(item.id) ?? [];
      if (lots.length > 0) page.push({ ...item, ...totalOf(lots), qty: sumOf(lots, (lot) => lot.qty), lots });
    }
    if (items.length < size) break;
    last = items.at(-1) ?? null;
  }
  return page;
}
