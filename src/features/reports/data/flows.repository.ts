import type { Sql } from '@/database/connection';
import { readHistories } from '@/database/sums/histories';
import { amountOf, sumValues, VALUED_COLUMNS } from '@/database/sums/values';
import type { Valued } from '@/stock/rules/valueHistory';

import type { Period } from '../periods';

/** What moved in one unit, in thousandths of it. `part` is an index into the periods that were asked for. */
export interface UnitFlow {
  part: number;
  unit: string;
  inbound: number;
  outbound: number;
  waste: number;
}

/** What came in or went out, at cost. */
export interface ValueFlow extends Valued {
  part: number;
  kind: 'IN' | 'OUT';
}

/** Joins the periods in `:parts`, as `p`, to the rows `d` of a table of sums by day. */
export const inParts = (table: string) =>
  `json_each(:parts) p CROSS JOIN ${table} d ON d.day BETWEEN p.value ->> 0 AND p.value ->> 1`;

export const partsParam = (parts: readonly Period[]) => JSON.stringify(parts.map(({ from, to }) => [from, to]));

/** Over `items i`: turns its steps into thousandths of its unit. */
export const TO_THOUSANDTHS = 'iif(i.fractional, 1, 1000)';

const sums = (factor: string) => ['inbound', 'outbound', 'waste'].map((sum) => `sum(d.${sum} * ${factor}) AS ${sum}`).join(', ');
const MOVED = 'HAVING sum(d.inbound) OR sum(d.outbound) OR sum(d.waste)';

export function readUnitFlows(sql: Sql, parts: readonly Period[], itemId?: number): Promise<UnitFlow[]> {
  return sql.all(
    itemId === undefined
      ? `SELECT p.key AS part, d.unit, ${sums('1')} FROM ${inParts('unit_days')} GROUP BY p.key, d.unit ${MOVED}`
      : `SELECT p.key AS part, i.unit, ${sums(TO_THOUSANDTHS)} FROM items i CROSS JOIN ${inParts('item_days')}
         WHERE i.id = :itemId AND d.item_id = i.id GROUP BY p.key ${MOVED}`,
    { parts: partsParam(parts), itemId: itemId ?? null },
  );
}

export async function readValueFlows(sql: Sql, parts: readonly Period[], itemId?: number): Promise<ValueFlow[]> {
  if (itemId === undefined) {
    return sql.all(
      `SELECT p.key AS part, d.kind, ${VALUED_COLUMNS} FROM ${inParts('value_days')} WHERE d.kind IN ('IN', 'OUT') GROUP BY p.key, d.kind`,
      { parts: partsParam(parts) },
    );
  }
  // These sums are not kept for each item, so its movements are valued here, by the same rule.
  const moved = 'SELECT item_id, lot_id, day FROM movements WHERE item_id = :itemId AND day BETWEEN :from AND :to';
  const histories = await readHistories(sql, moved, { itemId, from: parts[0]?.from ?? '', to: parts.at(-1)?.to ?? '' });
  return sumValues(histories, 'stands').flatMap(({ kind, day, costed, uncosted, ...row }) => {
    const part = parts.findIndex(({ from, to }) => day >= from && day <= to);
    return part >= 0 && (kind === 'IN' || kind === 'OUT') ? { part, kind, costed, uncosted, value: amountOf(row) } : [];
  });
}
