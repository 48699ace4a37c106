import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { findFault } from '@/database/audit';
import { applySteps } from '@/database/migrations';
import { rebuildTable } from '@/database/rebuild';
import { receive } from '@/stock/commands/receive';

import { openShop } from '../../support/shop';

const storedShop = () => openShop({ bytes: new Uint8Array(readFileSync('tests/fixtures/v2/ledger.db')) });

async function definitionOf(shop, name) {
  const [{ sql }] = await shop.rows('SELECT sql FROM sqlite_master WHERE name = :name', { name });
  return sql.slice(sql.indexOf('('));
}

async function migrate(shop, steps, keys = 'OFF') {
  await shop.read((sql) => sql.script(`PRAGMA foreign_keys = ${keys}`));
  await shop.ledger.database
    .write((sql) => applySteps(sql, steps))
    .finally(() => shop.read((sql) => sql.script('PRAGMA foreign_keys = ON')));
}

const otherParts = (shop) =>
  shop.rows("SELECT name, sql FROM sqlite_master WHERE type <> 'table' AND sql IS NOT NULL ORDER BY name");

test('rebuilding lots, items and operations loses no row, index, trigger or used key', async () => {
  const shop = await storedShop();
  await shop.rows("UPDATE sqlite_sequence SET seq = 900 WHERE name = 'lots'");
  const [rows, parts] = [await shop.dump(), await otherParts(shop)];
  expect(rows.count_lines.length).toBeGreaterThan(0);

  const steps = [];
  for (const table of ['lots', 'items', 'operations']) steps.push(rebuildTable(table, await definitionOf(shop, table)));
  await migrate(shop, steps);

  expect(await shop.dump()).toEqual(rows);
  expect(await otherParts(shop)).toEqual(parts);
  expect(await shop.read(findFault)).toBeNull();
  await receive(shop.ledger, { itemId: 1, lotNo: 'NEW', expiry: null, qty: 3 });
  expect(await shop.rows("SELECT id, qty FROM lots WHERE lot_no = 'NEW'")).toEqual([{ id: 901, qty: 3 }]);
});

test('a rebuild fills a new column from the old row', async () => {
  const shop = await storedShop();
  const definition = (await definitionOf(shop, 'items')).replace('(', '(shout TEXT NOT NULL,');
  await migrate(shop, [rebuildTable('items', definition, { shout: 'upper(old.name)' })]);
  expect(await shop.rows('SELECT shout FROM items WHERE id = 1')).toEqual([{ shout: 'OLIVE OIL' }]);
});

test('a migration that loses a row, or rebuilds with foreign keys on, changes nothing', async () => {
  const shop = await storedShop();
  const rows = await shop.dump();
  await expect(migrate(shop, ['DELETE FROM count_lines'])).rejects.toThrow('lost rows of count_lines');
  await expect(migrate(shop, [rebuildTable('lots', await definitionOf(shop, 'lots'))], 'ON')).rejects.toThrow('must be off');
  expect(await shop.dump()).toEqual(rows);
});
