import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findFault } from '@/database/audit';
import { QUANTITY_COLUMNS } from '@/database/stores/rescale';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { editItem } from '@/stock/commands/items';
import { order } from '@/stock/commands/order';
import { returnGoods } from '@/stock/commands/returnGoods';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';

import { testScenarios } from '../../support/scenarios';
import { openShop } from '../../support/shop';

describe('scenarios', () => testScenarios('weights.json'));

// Each measure with its steps to a kilogram, and what 18.35 a kilogram costs in its unit.
const WHOLE_KG = { unit: 'kg', fractional: false, steps: 1, cost: 18.35 };
const KG = { unit: 'kg', fractional: true, steps: 1000, cost: 18.35 };
const GRAMS = { unit: 'g', fractional: false, steps: 1000, cost: 0.01835 };

/** The same trade, in any measure. It ends with a count that is still open. */
async function tradeIn({ unit, fractional, steps, cost }) {
  const shop = await openShop();
  const { ledger } = shop;
  const packs = [{ name: 'sack', size: 25 * steps, gtin: null }];
  const itemId = await shop.stock({ name: 'Flour', unit, fractional, safetyStock: 5 * steps, unitsPerBox: 10 * steps, packs });
  await shop.stock({ name: 'Sugar', unit: 'kg' }, ['S', null, 7]);
  const lot = { itemId, lotNo: 'A', expiry: '2027-08-01' };
  await deliver(ledger, { day: '2027-03-01', lines: [{ ...lot, qty: 50 * steps, unitCost: cost }] });
  const lotId = await shop.lotId('A');
  const sell = (kilograms) => order(ledger, { lines: [{ itemId, qty: kilograms * steps }] });
  await returnGoods(ledger, { orderId: await sell(8), lines: [{ lotId, qty: 2 * steps }] });
  await undo(ledger, await sell(3));
  await writeOff(ledger, { lotId, qty: steps, reason: 'DAMAGED' });
  await startCount(ledger, null);
  await enterCount(ledger, lot, 41 * steps);
  await sell(1);
  await applyCount(ledger, { answerForAll: 'before' });
  await startCount(ledger, null);
  await enterCount(ledger, lot, 39 * steps);
  return { shop, itemId };
}

const figuresOf = async (shop) =>
  JSON.parse(JSON.stringify(await shop.dump(), (key, value) => (key === 'uuid' ? undefined : value)));

test.each([
  ['grams to kilograms', GRAMS, { unit: 'kg' }, KG],
  ['kilograms to grams', KG, { unit: 'g' }, GRAMS],
  ['whole to fractional', WHOLE_KG, { fractional: true }, KG],
  ['fractional to whole', KG, { fractional: false }, WHOLE_KG],
  ['grams to whole kilograms', GRAMS, { unit: 'kg', fractional: false }, WHOLE_KG],
  ['a new name', { ...WHOLE_KG, unit: 'bag' }, { unit: 'kg' }, WHOLE_KG],
])('%s leaves every table as if the item had always been kept so', async (_, from, changes, to) => {
  const { shop, itemId } = await tradeIn(from);
  await editItem(shop.ledger, itemId, changes);
  expect(await figuresOf(shop)).toEqual(await figuresOf((await tradeIn(to)).shop));
  expect(await shop.read(findFault)).toBeNull();
  await expect(shop.rows('UPDATE movements SET qty = 1')).rejects.toMatchObject({
    detail: expect.stringMatching(/only ever added/),
  });
});

test('a change that would round anything in the history is refused, and changes nothing', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Comté', unit: 'kg', fractional: true }, ['A', null, 4350], ['B', null, 650]);
  const before = await shop.dump();
  await expect(editItem(shop.ledger, itemId, { fractional: false })).rejects.toThrow('0.65 kg cannot be kept in whole numbers');
  expect(await shop.dump()).toEqual(before);
  const beans = await shop.stock('Beans', ['C', null, 2_000_000]);
  await expect(editItem(shop.ledger, beans, { fractional: true })).rejects.toThrow('at most 999999.999');
});

test('cuts of any weights take a lot to exactly nothing', async () => {
  const shop = await openShop();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 1, maxLength: 6 }), async (cuts) => {
      const whole = cuts.reduce((sum, cut) => sum + cut);
      const itemId = await shop.stock({ name: 'Cheese', unit: 'kg', fractional: true }, ['A', null, whole]);
      for (const qty of cuts) await order(shop.ledger, { lines: [{ itemId, qty }] });
      await expect(order(shop.ledger, { lines: [{ itemId, qty: 1 }] })).rejects.toMatchObject({ details: { available: 0 } });
    }),
    { seed: 13, numRuns: 25 },
  );
});

test('every numeric column is either rescaled with an item’s measure, or known to need nothing', async () => {
  const shop = await openShop();
  const columns = await shop.rows(`
    SELECT t.name || '.' || c.name AS name FROM sqlite_master t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND c.type IN ('INTEGER', 'REAL') AND NOT (c.name = 'id' OR c.name GLOB '*_id' OR c.name GLOB 'is_*')`);
  const rescaled = Object.entries(QUANTITY_COLUMNS).flatMap(([table, of]) => of.columns.map((column) => `${table}.${column}`));
  const handledApart =
    /^(movements\.unit_cost|items\.(on_hand|safety_stock|units_per_box)|item_packs\.size|(item|unit|value)_days\.)/;
  // Add a new column here only if it holds no quantity of an item, and no cost per unit.
  const noQuantity = `items.lot_tracking items.archived items.fractional item_packs.position lots.merged_into
    lot_corrections.merged_into operations.dated_by operations.undone_by movements.line movements.reversed_by parties.min_days
    count_sessions.counted_lots count_sessions.blind count_places.retired count_answers.included count_lines.extra count_lines.value
    count_sessions.found_for tallies.lots_in_stock import_batches.rows_ok import_batches.rows_error draft_lines.number
    settings.warn_days settings.notifications_on settings.cover_days notice_schedule.warn_days`.split(/\s+/);
  const unknown = columns.filter(
    ({ name }) => !rescaled.includes(name) && !handledApart.test(name) && !noQuantity.includes(name),
  );
  expect(unknown.map(({ name }) => name)).toEqual([]);
});
