import { required } from '@/shared/utils/errors';
import type { RescaleStore } from '@/stock/ports/rescale';

import type { Sql } from '../connection';
import { resumming } from '../sums/resumming';
import { withoutTriggers } from '../tables';

const OF_ITEM = 'item_id = :itemId';
const OF_ITS_LINES = `line_id IN (SELECT id FROM count_lines WHERE ${OF_ITEM})`;

/**
 * Every column that holds an item's history in steps, with the way to its rows. The sums for reports are made again from the
 * movements, and the item's safety stock and packs are saved with its details. A draft's lines are typed text, so a change
 * waits until no draft has the item. A test holds this list against the schema.
 */
export const QUANTITY_COLUMNS: Record<string, { columns: string[]; rows: string }> = {
  movements: { columns: ['qty'], rows: OF_ITEM },
  lots: { columns: ['qty'], rows: OF_ITEM },
  count_lines: { columns: ['counted_qty', 'book_qty', 'difference'], rows: OF_ITEM },
  order_quantities: { columns: ['qty'], rows: OF_ITEM },
  count_figures: { columns: ['qty'], rows: OF_ITS_LINES },
  count_answers: { columns: ['qty'], rows: OF_ITS_LINES },
};

const QUANTITIES = Object.entries(QUANTITY_COLUMNS)
  .flatMap(([table, { columns, rows }]) => columns.map((column) => `SELECT abs(${column}) AS qty FROM ${table} WHERE ${rows}`))
  .join(' UNION ALL ');

const SURVEY = `
  SELECT max(qty) AS largest, min(iif(qty % :divisor, qty, NULL)) AS uneven FROM (${QUANTITIES})`;

// A parameter may be bound as a float, and a quantity must stay an integer.
const scaled = (column: string) => `${column} = ${column} * CAST(:times AS INTEGER) / CAST(:over AS INTEGER)`;

export function rescaleStore(sql: Sql): RescaleStore {
  return {
    async survey(itemId, divisor) {
      type Row = { largest: number | null; uneven: number | null };
      const { largest, uneven } = required(await sql.first<Row>(SURVEY, { itemId, divisor }), 'survey');
      const costs = await sql.all<{ cost: number }>(
        `SELECT DISTINCT unit_cost AS cost FROM movements WHERE ${OF_ITEM} AND unit_cost IS NOT NULL`,
        { itemId },
      );
      return { hasHistory: largest !== null, largest, uneven, costs: costs.map((row) => row.cost) };
    },
    apply(itemId, { unit, fractional }, { steps, costs }) {
      const values = {
        itemId,
        unit,
        fractional,
        times: 10 ** Math.max(0, steps),
        over: 10 ** Math.max(0, -steps),
        cost: 10 ** costs,
      };
      const quantities = Object.entries(QUANTITY_COLUMNS).map(
        ([table, { columns, rows }]) => `UPDATE ${table} SET ${columns.map(scaled).join(', ')} WHERE ${rows}`,
      );
      const statements = [
        `UPDATE items SET unit = :unit, fractional = :fractional, ${scaled('on_hand')} WHERE id = :itemId`,
        ...(steps === 0 ? [] : quantities),
        // Every cost has been checked to fit seven decimals, so this rounds away only the float's own error.
        ...(costs === 0
          ? []
          : [`UPDATE movements SET unit_cost = round(unit_cost * :cost, 7) WHERE ${OF_ITEM} AND unit_cost IS NOT NULL`]),
      ];
      // The triggers refuse any change to history. They are back before the transaction ends, or else its rollback restores them.
      return resumming(sql, [itemId], () =>
        withoutTriggers(sql, async () => {
          for (const statement of statements) await sql.run(statement, values);
        }),
      );
    },
  };
}
