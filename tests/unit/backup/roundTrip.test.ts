import { expect, test } from 'vitest';

import { BACKUP_ROWS_PER_LINE } from '@/config/backup';
import { readSettings } from '@/database/stores/settings';
import { readTotals } from '@/features/backup/data/backup.repository';
import { removeUnusedPhotos } from '@/features/backup/unusedPhotos';
import { writeBackup } from '@/features/backup/writeBackup';
import { archiveItem } from '@/stock/commands/items';
import { deliver } from '@/stock/commands/deliver';
import { receive } from '@/stock/commands/receive';

import { EVERY_BYTE, otherShop, rewritten, stockedShop, withBackups } from '../../support/backup';
import { openShop } from '../../support/shop';

test.each([1, 7, 4096, undefined])('a restore gives back every row and photo, read in chunks of %s', async (chunkBytes) => {
  const source = await stockedShop();
  const target = await otherShop();
  await target.restore(await source.backup(), { chunkBytes });
  expect(await target.content()).toEqual(await source.content());
  expect([...target.photos.stored]).toEqual([['oil.jpg', EVERY_BYTE]]);
});

test('an empty ledger can be backed up and restored', async () => {
  const source = withBackups(await openShop());
  const target = await otherShop();
  await target.restore(await source.backup());
  expect(await target.content()).toEqual(await source.content());
});

test.each([-1, 0, 1])('a table that fills two lines, give or take %i rows, is whole', async (extra) => {
  const source = withBackups(await openShop());
  const itemId = await source.stock('Salt');
  const length = 2 * BACKUP_ROWS_PER_LINE + extra;
  const receipts = Array.from({ length }, (_, index) => ({ itemId, lotNo: `L${index}`, expiry: null, qty: 1 }));
  await deliver(source.ledger, { lines: receipts });
  const target = await otherShop();
  await target.restore(await source.backup());
  expect(await target.content()).toEqual(await source.content());
});

test('the file is JSON lines with a manifest of every table, and a plain CRC-32', async () => {
  const shop = await stockedShop();
  const backup = await shop.backup();
  const lines = backup.toString().trimEnd().split('\n').map(JSON.parse);
  expect(lines[0]).toMatchObject({ format: 'zaego', version: 1, createdAt: shop.clock.now().toISOString(), photos: 1 });
  expect(Object.fromEntries(lines[0].tables.map(({ name, rows }) => [name, rows]))).toEqual(
    Object.fromEntries(Object.entries(await shop.dump()).map(([name, rows]) => [name, rows.length])),
  );
  expect(lines.at(-2)).toEqual({ photo: 'oil.jpg', base64: EVERY_BYTE });
  expect(JSON.stringify(lines.at(-1))).toMatch(/^{"crc32":\d+}$/);
  await expect(shop.restore(rewritten(backup, () => undefined))).resolves.toBeUndefined();
});

test('checking shows the totals and changes nothing, and declining leaves no photo behind', async () => {
  const source = await stockedShop();
  const target = await otherShop();
  const before = await target.content();
  const staged = await target.stage(await source.backup());
  const now = source.clock.now().toISOString();
  expect(staged).toMatchObject({ createdAt: now, totals: { items: 4, lots: 4, movements: 11, photos: 1 } });
  expect(await target.read(readTotals)).toMatchObject({ items: 1, lots: 1, movements: 1, photos: 1 });
  await staged.discard();
  expect(await target.content()).toEqual(before);
});

test('the restored ledger is live: it signals once, keeps its guards, and never reuses a key', async () => {
  const source = await stockedShop();
  await source.ledger.database.write((sql) => sql.run("UPDATE sqlite_sequence SET seq = 70 WHERE name = 'items'"));
  const target = await otherShop();
  let signals = 0;
  target.ledger.database.onChange(() => signals++);
  await target.restore(await source.backup());
  expect(signals).toBe(1);
  expect((await target.read(readSettings)).lastBackupAt).toBe(source.clock.now().toISOString());

  await receive(target.ledger, { itemId: 1, lotNo: 'A1', expiry: '2027-05-31', qty: 6 });
  expect((await target.lots())[0]).toEqual(['A1', '2027-05-31', 46]);
  expect(await target.stock('Pesto')).toBe(71);
  await expect(target.rows('UPDATE lots SET qty = 1')).rejects.toMatchObject({
    detail: expect.stringMatching('only by a movement'),
  });
  await expect(target.rows('DELETE FROM items')).rejects.toMatchObject({ detail: expect.stringMatching('FOREIGN KEY') });
  expect(await target.rows("SELECT name FROM pragma_database_list WHERE name = 'staged'")).toEqual([]);
});

test('a change made while a backup is being written waits, so the file shows one moment', async () => {
  const source = await stockedShop();
  const before = await source.content();
  const parts = [];
  const changes = [];
  async function write(bytes) {
    parts.push(bytes);
    changes.push(receive(source.ledger, { itemId: 1, lotNo: `N${parts.length}`, expiry: null, qty: 1 }));
    await new Promise((resolve) => setTimeout(resolve));
  }
  await writeBackup(source.ledger, source.photos, write, () => undefined);
  await Promise.all(changes);
  const target = await otherShop();
  await target.restore(Buffer.concat(parts));
  expect(await target.content()).toEqual(before);
});

test('a photo that has gone missing does not stop a backup, and a restore brings a lost one back', async () => {
  const shop = await stockedShop();
  const whole = await shop.backup();
  shop.photos.stored.clear();
  const target = await otherShop();
  await target.restore(await shop.backup());
  expect(await target.content()).toEqual(await shop.content());
  await shop.restore(whole);
  expect(shop.photos.stored.get('oil.jpg')).toBe(EVERY_BYTE);
});

test('the half of a photo that a killed restore left is written anew', async () => {
  const target = await otherShop();
  target.photos.stored.set('oil.jpg', EVERY_BYTE.slice(0, 40));
  await target.restore(await (await stockedShop()).backup());
  expect(target.photos.stored.get('oil.jpg')).toBe(EVERY_BYTE);
});

test('a sweep removes only the photos that no item uses, archived or not', async () => {
  const shop = await stockedShop();
  await archiveItem(shop.ledger, await shop.stock({ name: 'Old', photo: 'old.jpg' }));
  shop.photos.stored.set('old.jpg', '').set('stray.jpg', '');
  await removeUnusedPhotos(shop.ledger.database, shop.photos);
  expect(await shop.photos.names()).toEqual(['oil.jpg', 'old.jpg']);
});
