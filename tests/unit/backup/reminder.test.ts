import { expect, test } from 'vitest';

import { recordBackup } from '@/database/stores/settings';
import { readBackupOverdue } from '@/features/backup/data/backup.repository';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { correctLot } from '@/stock/commands/correctLot';
import { editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { loadSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';

import { withBackups } from '../../support/backup';
import { openShop } from '../../support/shop';

const overdue = (shop, today) => shop.read((sql) => readBackupOverdue(sql, today));

test('without any backup, the reminder comes 30 days after the first item', async () => {
  const shop = await openShop({ today: '2027-03-01' });
  expect(await overdue(shop, '2030-01-01')).toBe(false);
  await shop.stock('Olive oil');
  expect([await overdue(shop, '2027-03-30'), await overdue(shop, '2027-03-31')]).toEqual([false, true]);
});

test.each([
  ['a shipment', (ledger) => ship(ledger, { itemId: 1, qty: 1 })],
  ['an edited item', (ledger) => editItem(ledger, 1, { name: 'Oil' })],
  ['a corrected lot', (ledger) => correctLot(ledger, { lotId: 1, to: { lotNo: 'A2', expiry: null } })],
])('after a backup, even one made with the clock a year ahead, the days count from the first change: %s', async (_, change) => {
  const shop = await openShop({ today: '2027-03-01' });
  await shop.stock('Olive oil', ['A1', null, 5]);
  await recordBackup(shop.ledger.database, '2028-03-01T12:00:00.000Z');
  expect(await overdue(shop, '2030-01-01')).toBe(false);
  shop.setDay('2027-06-01');
  await change(shop.ledger);
  expect([await overdue(shop, '2027-06-30'), await overdue(shop, '2027-07-01')]).toEqual([false, true]);
});

test('sample stock never brings the reminder, even when the user has tried it out', async () => {
  const shop = await openShop();
  await loadSamples(shop.ledger, SAMPLE_STOCK);
  const [{ item_id: itemId }] = await shop.rows('SELECT item_id FROM lots WHERE qty > 0');
  await ship(shop.ledger, { itemId, qty: 1, includeExpired: true });
  expect(await overdue(shop, '2030-01-01')).toBe(false);
});

test('Restore warns of entries that the backup lacks, whatever the clock said', async () => {
  const shop = withBackups(await openShop({ today: '2028-03-01' }));
  const itemId = await shop.stock('Olive oil', ['A1', null, 5]);
  const backup = await shop.backup();
  async function missingEntryAt() {
    const staged = await shop.stage(backup);
    await staged.discard();
    return staged.missingEntryAt;
  }
  expect(await missingEntryAt()).toBeNull();
  shop.setDay('2027-03-02');
  await receive(shop.ledger, { itemId, lotNo: 'A2', expiry: null, qty: 1 });
  expect(await missingEntryAt()).toBe(shop.clock.now().toISOString());
});
