import { expect, test } from 'vitest';

import { readPartyPage } from '@/features/parties/data/parties.repository';
import { deliver } from '@/stock/commands/deliver';
import { saveParty } from '@/stock/commands/parties';

import { openShop } from '../../support/shop';

test('parties are listed with their numbers in order, from page to page', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Olive oil');
  const names = Array.from({ length: 45 }, (_, index) => `Stall ${index + 1}`);
  for (const name of names.slice(1).reverse()) await saveParty(shop.ledger, { name, minDays: null });
  await deliver(shop.ledger, { party: 'Stall 1', lines: [{ itemId, lotNo: 'A1', expiry: null, qty: 1 }] });
  const page = (after) => shop.ledger.database.read((sql) => readPartyPage(sql, 'stall', after));
  const first = await page(null);
  expect([...first, ...(await page(first.at(-1)))].map(({ name }) => name)).toEqual(names);
});
