import { describe, expect, test } from 'vitest';

import { sampleStore } from '@/database/stores/samples';
import { readHomeCounts } from '@/features/home/data/home.repository';
import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { addItem, archiveItem, bringBackItem, editItem } from '@/stock/commands/items';
import { loadSamples, removeSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOffExpired } from '@/stock/commands/writeOff';

import { openShop, TODAY } from '../../support/shop';

describe('codes', () => {
  test('UPC-A and EAN-8 are padded, and a barcode is taken in whichever field or length it is given', async () => {
    const { ledger, rows } = await openShop();
    await addItem(ledger, { name: 'Peanut butter', ean13: '036000291452', sku: ' PB ' });
    await addItem(ledger, { name: 'Gum', ean13: '9638 5074' });
    expect((await rows('SELECT ean13, sku FROM items')).map(Object.values)).toEqual([
      ['0036000291452', 'PB'],
      ['0000096385074', null],
    ]);
    for (const [field, code] of [
      ['ean13', '0036000291452'],
      ['gtin14', '00036000291452'],
      ['sku', 'PB'],
    ]) {
      await expect(addItem(ledger, { name: 'Other', [field]: code })).rejects.toMatchObject({
        code: 'duplicate',
        details: { field },
      });
    }
  });

  test("an archived item's codes are free, and it comes back only once they are its own again", async () => {
    const { ledger } = await openShop();
    const old = await addItem(ledger, { name: 'Old', sku: 'S' });
    await archiveItem(ledger, old);
    await addItem(ledger, { name: 'New', sku: 'S' });
    await expect(bringBackItem(ledger, old)).rejects.toThrow('New already has the SKU S.');
    await editItem(ledger, old, { sku: 'S-old' });
    await expect(bringBackItem(ledger, old)).resolves.toBeUndefined();
  });
});

test('a name has 1 to 100 characters, and a NUL does not cut it short', async () => {
  const { ledger, rows } = await openShop();
  await expect(addItem(ledger, { name: ' \n' })).rejects.toThrow('needs a name');
  await expect(addItem(ledger, { name: 'x'.repeat(101) })).rejects.toThrow('at most 100');
  await addItem(ledger, { name: '🫒'.repeat(100) });
  await addItem(ledger, { name: "Olive\0 oil'); --" });
  expect((await rows('SELECT name FROM items')).map((row) => row.name)).toEqual(['🫒'.repeat(100), "Olive oil'); --"]);
});

test('safety stock is tested against the total, expired stock included', async () => {
  const shop = await openShop();
  const itemId = await shop.stock({ name: 'Kimchi', safetyStock: 5 }, ['OLD', '2027-03-01', 4], ['K2', '2027-09-01', 1]);
  const low = async () => (await shop.read((sql) => readHomeCounts(sql, TODAY, 14))).lowItems;
  expect(await low()).toBe(0);
  await ship(shop.ledger, { itemId, qty: 1 });
  expect(await low()).toBe(1);
});

describe('sample stock', () => {
  const NO_FATES = { keep: [], discard: [] };

  test('is dated from today, marked throughout, and loaded once', async () => {
    const shop = await openShop({ today: '2031-01-01' });
    await Promise.all([loadSamples(shop.ledger, SAMPLE_STOCK), loadSamples(shop.ledger, SAMPLE_STOCK)]);
    expect(await shop.read((sql) => readHomeCounts(sql, '2031-01-01', 14))).toMatchObject({
      expiredLots: 1,
      dueLots: 3,
      lowItems: 1,
    });
    const { items, lots, movements } = await shop.dump();
    expect(items).toHaveLength(SAMPLE_STOCK.length);
    expect(new Set([...items, ...lots, ...movements].map((row) => row.is_sample))).toEqual(new Set([1]));
  });

  test('goes without a real record, even from operations and counts that held both', async () => {
    const shop = await openShop();
    const itemId = await shop.stock('Mine', ['M1', '2027-03-01', 8]);
    await loadSamples(shop.ledger, SAMPLE_STOCK);
    const expired = await shop.rows("SELECT id AS lotId, qty FROM lots WHERE expiry < '2027-03-10' AND qty > 0");
    await undo(shop.ledger, await writeOffExpired(shop.ledger, { reviewed: expired }));
    await undo(shop.ledger, await ship(shop.ledger, { itemId: 2, qty: 1 }));
    for (const scope of [2, null]) {
      await startCount(shop.ledger, scope);
      await enterCount(shop.ledger, { itemId: 2, lotNo: 'FOUND', expiry: null }, scope ?? 3);
      await enterCount(shop.ledger, { itemId, lotNo: 'M1', expiry: '2027-03-01' }, scope ? 7 : 6);
      await applyCount(shop.ledger);
    }
    const own = await shop.rows('SELECT * FROM movements WHERE item_id = :itemId', { itemId });

    await expect(removeSamples(shop.ledger, NO_FATES)).rejects.toMatchObject({ code: 'unconfirmed' });
    const used = (await shop.read((sql) => sampleStore(sql).items())).filter((item) => item.use !== 'none');
    expect(used.map((item) => item.name)).toEqual(['Extra virgin olive oil, 500 ml', 'Kimchi, 400 g']);
    await removeSamples(shop.ledger, { keep: [], discard: used.map((item) => item.id) });

    const left = await shop.dump();
    expect(left.movements).toEqual(own);
    expect(left.operations.map((operation) => operation.kind)).toEqual(['RECEIVE', 'WRITE_OFF', 'UNDO', 'COUNT', 'COUNT']);
    expect(left.count_lines.map((line) => line.counted_qty)).toEqual([7, 6]);
    expect([await shop.lots(), left.tallies[0].lots_in_stock]).toEqual([[['M1', '2027-03-01', 6]], 1]);
  });

  test('takes an open count of a sample item with it', async () => {
    const shop = await openShop();
    await loadSamples(shop.ledger, SAMPLE_STOCK);
    await startCount(shop.ledger, 1);
    await removeSamples(shop.ledger, NO_FATES);
    expect(await shop.rows("SELECT id FROM count_sessions WHERE state = 'OPEN'")).toEqual([]);
  });
});
