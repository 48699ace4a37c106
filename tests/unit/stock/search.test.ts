import { beforeAll, expect, test } from 'vitest';

import { hasItemMatch, readItemPage } from '@/features/items/data/items.repository';
import { readSearchPage } from '@/features/items/data/search.repository';
import { correctLot } from '@/stock/commands/correctLot';
import { archiveItem } from '@/stock/commands/items';
import { ship } from '@/stock/commands/ship';

import { openShop, TODAY } from '../../support/shop';

let shop;
beforeAll(async () => {
  shop = await openShop();
  await shop.stock({ name: 'Pesto', sku: 'P1', safetyStock: 50 }, ['L2407', null, 5], ['L24071', null, 5], ['OLD9', null, 1]);
  await shop.stock({ name: 'Anchovies L2407', sku: 'P10', ean13: '042100005264' }, ['XL2407', null, 5]);
  await shop.stock({ name: 'Pesto', sku: 'R2' });
  const gone = await shop.stock('Halva', ['H1', null, 1]);
  await ship(shop.ledger, { itemId: gone, qty: 1 });
  await archiveItem(shop.ledger, gone);
  await correctLot(shop.ledger, { lotId: await shop.lotId('OLD9'), to: { lotNo: 'NEW1', expiry: null } });
});

async function find(search, filter = 'active') {
  const hits = await shop.allPages((sql, after) => readSearchPage(sql, { filter, search, today: TODAY }, after), {
    shortPages: true,
  });
  return hits.map(({ item, lot }) => (item ? (item.sku ?? item.name) : [lot.lotNo, lot.formerNo].filter(Boolean).join(' was ')));
}

test.each([
  ['l2407', 'active', ['L2407', 'P10', 'L24071', 'XL2407']],
  ['Lot L2407', 'active', ['L2407', 'L24071', 'XL2407']],
  ['Pesto L2407', 'active', ['L2407', 'L24071']],
  ['L2407', 'low', ['L2407', 'L24071']],
  ['h1', 'archived', ['H1']],
  ['old9', 'active', ['NEW1 was OLD9']],
  ['p1', 'active', ['P1', 'P10']],
  ['04252614', 'active', ['P10']],
  ['lot lot', 'active', []],
])('%j under %s finds %j', async (search, filter, hits) => expect(await find(search, filter)).toEqual(hits));

test('the chooser puts an exact code first, and marks items that share a name', async () => {
  const items = await shop.read((sql) => readItemPage(sql, { filter: 'active', search: 'P1', today: TODAY }, null));
  expect(items.map((item) => [item.sku, item.hasNamesake])).toEqual([
    ['P1', 1],
    ['P10', 0],
  ]);
});

test('a match among the archived items is known', async () => {
  const inArchive = (search) => shop.read((sql) => hasItemMatch(sql, { filter: 'archived', search }));
  expect([await inArchive('hal'), await inArchive('pesto')]).toEqual([true, false]);
});

test('numbers in names sort by value', async () => {
  const sizes = ['1.25 l', '1.5 l', '10 l', '150 g', '1000 g'];
  const drinks = await openShop();
  for (const size of [...sizes].reverse()) await drinks.stock(`Juice ${size}`);
  const items = await drinks.read((sql) => readItemPage(sql, { filter: 'active', search: '', today: TODAY }, null));
  expect(items.map((item) => item.name)).toEqual(sizes.map((size) => `Juice ${size}`));
});
