import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountOf } from '@/stock/import/amounts';
import { packKey } from '@/stock/import/choices';
import { ITEM_DEFAULTS } from '@/stock/rules/itemDetails';

import { apply, listed, planOf, previewOf, totals } from '../../support/importing';
import { openShop } from '../../support/shop';

const ITEMS = {
  bottles: { ...ITEM_DEFAULTS, unit: 'bottle', unitsPerBox: 12, packs: [{ name: 'tray', size: 6, gtin: null }] },
  cartons: { ...ITEM_DEFAULTS, unit: 'carton', unitsPerBox: 12 },
  grams: { ...ITEM_DEFAULTS, unit: 'g' },
  kilos: { ...ITEM_DEFAULTS, unit: 'kg', fractional: true },
};

test.each([
  ['bottles', { qty: 3, unit: 'BOTTLES' }, { qty: 3 }],
  ['bottles', { qty: 3, unit: 'pcs' }, { qty: 3 }],
  ['bottles', { qty: 3, unit: 'Cases', unitCost: 85.2 }, { qty: 36, unitCost: 7.1 }],
  ['bottles', { qty: 3, unit: 'box', unitsPerBox: 6, unitCost: 10 }, { qty: 18, unitCost: 1.6667 }],
  ['bottles', { qty: 2, unit: 'trays' }, { qty: 12 }],
  ['bottles', { cases: 0.5 }, { qty: 6 }],
  ['bottles', { cases: 2, unitsPerBox: 12, qty: 24 }, { qty: 24 }],
  ['bottles', { cases: 2, qty: 24 }, { qty: 24 }],
  ['kilos', { cases: 2, qty: 19.8 }, { qty: 19_800 }],
  ['cartons', { qty: 3, unit: 'carton', unitsPerBox: 12 }, { qty: 3 }],
  ['grams', { qty: 4.35, unit: 'kg', unitCost: 18.4 }, { qty: 4350, unitCost: 0.0184 }],
  ['grams', { qty: 3.25, fractional: true }, { qty: 3250 }],
  ['grams', { cases: 2, unitsPerBox: 2.5, unit: 'kg' }, { qty: 5000 }],
  ['kilos', { qty: 154, unit: 'g', unitCost: 0.02 }, { qty: 154, unitCost: 20 }],
])('an item in %s takes %j as %j', (item, values, amount) => expect(amountOf(values, ITEMS[item], 1)).toEqual(amount));

test.each([
  ['bottles', { qty: 3, unit: 'kg', unitsPerBox: 12 }, 'packSize'],
  ['bottles', { qty: 1.5 }, 'qty'],
  ['bottles', { qty: -1 }, 'qty'],
  ['bottles', { cases: 2, unitsPerBox: 12, qty: 3 }, 'qty'],
  ['bottles', { cases: 2, qty: 3 }, 'qty'],
  ['grams', { cases: 2, qty: 1 }, 'qty'],
  ['grams', { qty: 3, unit: 'ea' }, 'packSize'],
  ['grams', { qty: 3, unit: 'l' }, 'packSize'],
  ['grams', { cases: 3 }, 'packSize'],
  ['kilos', { qty: 0.5, unit: 'g' }, 'qty'],
  ['kilos', { qty: 2, unit: 'each' }, 'packSize'],
])('an item in %s refuses %j, to be mended by %s', (item, values, field) =>
  expect(amountOf(values, ITEMS[item], 1)).toMatchObject({ details: { field } }),
);

test('no weight is ever off by a step, in either unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.constantFrom('grams', 'kilos'), (grams, item) => {
      expect(amountOf({ qty: grams / 1000, unit: 'kg' }, ITEMS[item], 1).qty).toBe(grams);
      expect(amountOf({ qty: -grams, unit: 'g' }, ITEMS[item], null).qty).toBe(-grams);
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('a pack whose size the owner gives is known to the next list', async () => {
  const shop = await openShop();
  await shop.stock({ name: 'Cumin', unit: 'g' });
  const sacks = { name: 'Cumin', qty: 2, unit: 'sack', expiry: null };
  const choices = { packSizes: { [packKey(sacks, 'sack')]: 25_000 } };
  expect((await planOf(shop, listed('in', sacks))).rows).toMatchObject([{ status: 'error', mend: 'packSize' }]);
  expect((await previewOf(shop, listed('in', sacks), choices))[0]).toContain(
    'New pack: one sack holds 25,000 g; Listed as 2 sack',
  );
  await apply(shop, listed('in', sacks), choices);
  await apply(shop, listed('in', { ...sacks, qty: 1, unit: 'Sacks' }));
  expect(await totals(shop)).toEqual({ Cumin: 75_000 });
});

test('a new item is kept in single units, and has decimals only if the list has', async () => {
  const shop = await openShop();
  const rows = [
    { name: 'Oil', qty: 3, unit: 'case', unitsPerBox: 12 },
    { name: 'Comté', qty: 2, unit: 'kg' },
    { name: 'Comté', qty: 1.25, unit: 'kg' },
    { name: 'Flour', qty: 25, unit: 'kg' },
    { name: 'Miso', qty: 3, unit: 'case' },
  ];
  await apply(shop, listed('in', ...rows.map((row) => ({ ...row, expiry: null }))));
  expect((await shop.rows('SELECT name, unit, fractional, units_per_box, on_hand FROM items')).map(Object.values)).toEqual([
    ['Oil', 'ea', 0, 12, 36],
    ['Comté', 'kg', 1, null, 3250],
    ['Flour', 'kg', 0, null, 25],
  ]);
});
