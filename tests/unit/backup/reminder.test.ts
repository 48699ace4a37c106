import { expect, test } from 'vitest';

import { readBackupOverdue } from '@/features/backup/data/backup.repository';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { correctLot } from '@/stock/commands/correctLot';
import { editItem } from '@/stock/commands/items';
import { loadSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';

import { openShop } from '../../support/shop';

const overdue = (shop, lastBackupAt, today) => shop.read((sql) => readBackupOverdue(sql, lastBackupAt, today));

test('without any backup, the reminder comes 30 days after the first item', async () => {
  const shop = await openShop({ today: '2027-03-01' });
  expect(await overdue(shop, null, '2030-01-01')).toBe(false);
  await shop.stock('Olive oil');
  expect([await overdue(shop, null, '2027-03-30'), await overdue(shop, null, '2027-03-31')]).toEqual([false, true]);
});

test.each([
  ['a shipment', (ledger) => ship(ledger, { itemId: 1, qty: 1 })],
  ['an edited item', (ledger) => editItem(ledger, 1, { name: 'Oil' })],
  ['a corrected lot', (ledger) => correctLot(ledger, { lotId: 1, to: { lotNo: 'A2', expiry: null } })],
])('after a backup, the days count from the first change: %s', async (_, change) => {
  const shop = await openShop({ today: '2027-03-01' });
  await shop.stock('Olive oil', ['A1', null, 5]);
  const backedUp = shop.clock.now().toISOString();
  expect(await overdue(shop, backedUp, '2030-01-01')).toBe(false);
  shop.setDay('2027-06-01');
  await change(shop.ledger);
  expect([await overdue(shop, backedUp, '2027-06-30'), await overdue(shop, backedUp, '2027-07-01')]).toEqual([false, true]);
});

test('sample stock never brings the reminder, even when the user has tried it out', async () => {
  const shop = await openShop();
  await loadSamples(shop.ledger, SAMPLE_STOCK);
  const [{ item_id: itemId }] = await shop.rows('SELECT item_id FROM lots WHERE qty > 0');
  await ship(shop.ledger, { itemId, qty: 1, includeExpired: true });
  expect(await overdue(shop, null, '2030-01-01')).toBe(false);
});
