import type { Sql } from '../connection';
import { valueItems, valueNewMovements } from './values';

const GIVEN = '(SELECT value FROM json_each(:itemIds))';

const addToUnits = (sign: 1 | -1) => `
  INSERT INTO unit_days SELECT day, unit, inbound * factor, outbound * factor, waste * factor
  FROM item_days CROSS JOIN (SELECT id, unit, ${sign} * iif(fractional, 1, 1000) AS factor FROM items) ON id = item_id WHERE item_id IN ${GIVEN}
  ON CONFLICT DO UPDATE SET inbound = inbound + excluded.inbound, outbound = outbound + excluded.outbound, waste = waste + excluded.waste`;

const ADD_ITEM_DAYS = `
  INSERT INTO item_days SELECT item_id, day, sum(inbound), sum(outbound), sum(waste), sum(counts), sum(net), sum(moves)
  FROM movement_sums WHERE item_id IN ${GIVEN} GROUP BY item_id, day`;

const DROP_EMPTY_ROWS = `
  DELETE FROM unit_days WHERE NOT (inbound OR outbound OR waste);
  DELETE FROM value_days WHERE NOT (high OR low OR qty OR costed OR uncosted);`;

/** For `work` that rewrites or deletes the movements of some items: takes them out of every sum before it, and adds what is left after. */
export async function resumming(sql: Sql, ids: readonly number[], work: () => Promise<void>): Promise<void> {
  const params = { itemIds: JSON.stringify(ids) };
  await valueNewMovements(sql);
  await valueItems(sql, ids, 'remove');
  await sql.run(addToUnits(-1), params);
  await sql.run(`DELETE FROM item_days WHERE item_id IN ${GIVEN}`, params);
  await work();
  await sql.run(ADD_ITEM_DAYS, params);
  await sql.run(addToUnits(1), params);
  await valueItems(sql, ids, 'add');
  await sql.script(DROP_EMPTY_ROWS);
}
