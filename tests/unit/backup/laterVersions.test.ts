import { expect, test, vi } from 'vitest';

import { openShop } from '../../support/shop';
import { stockedShop } from '../../support/backup';

const NEXT_MIGRATION = `
  ALTER TABLE items ADD COLUMN shelf TEXT NOT NULL DEFAULT 'main';
  CREATE TABLE reserved (lot_no TEXT, item_id INTEGER REFERENCES items, qty INTEGER, PRIMARY KEY (item_id, lot_no)) STRICT, WITHOUT ROWID;
  INSERT INTO reserved SELECT lot_no, item_id, qty FROM lots;`;

/** The backup code of an app that has one more migration, and two rows to a line. */
async function laterApp() {
  const migrations = await import('@/database/migrations');
  vi.resetModules();
  vi.doMock('@/database/migrations', () => ({
    ...migrations,
    MIGRATIONS: [...migrations.MIGRATIONS, [NEXT_MIGRATION]],
    SCHEMA_VERSION: migrations.SCHEMA_VERSION + 1,
  }));
  vi.doMock('@/config/backup', async (original) => ({ ...(await original()), BACKUP_ROWS_PER_LINE: 2 }));
  const { withBackups } = await import('../../support/backup');
  return async () => {
    const shop = await openShop();
    await shop.read((sql) => sql.script(`${NEXT_MIGRATION} PRAGMA user_version = ${migrations.SCHEMA_VERSION + 1}`));
    return withBackups(shop);
  };
}

test('a later app restores this version’s backup through its migrations, and backs up its new tables unasked', async () => {
  const source = await stockedShop();
  const backup = await source.backup();
  const openLater = await laterApp();
  const later = await openLater();
  await later.restore(backup);
  await source.read((sql) => sql.script(NEXT_MIGRATION));
  expect(await later.content()).toEqual(await source.content());
  expect(await later.rows('SELECT count(*) AS rows FROM reserved')).toEqual([{ rows: 5 }]);

  const laterBackup = await later.backup();
  const another = await openLater();
  await another.restore(laterBackup);
  expect(await another.content()).toEqual(await later.content());
  await expect((await stockedShop()).restore(laterBackup)).rejects.toThrow('newer version');
});
