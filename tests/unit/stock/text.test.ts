import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { cleanLine, foldText } from '@/shared/utils/text';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';

import { memoryDriver } from '../../../tools/memoryLedger';
import { openShop } from '../../support/shop';

test.each([
  ['\uFEFFA\u200B1\u200D', 'A1'],
  ['Olive\u00A0oil \t\n 1\u202Fl\u200E', 'Olive oil 1 l'],
  ['Cre\u00AD\u0300me', 'Crème'],
  ['می\u200Cخک', 'می\u200Cخک'],
  ['A  1', 'A  1'],
])('%j is stored as %j', (typed, stored) => expect(cleanLine(typed)).toBe(stored));

test('cleaning twice changes nothing more', () => {
  const piece = fc.constantFrom(...'aé \t\n\u00A0\u200B\u200C\u200D\u0301\u0000ی\u3000');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => void expect(cleanLine(cleanLine(text))).toBe(cleanLine(text))),
    { seed: 1, numRuns: 2000 },
  );
});

test('a million spaces are cleaned and folded', () => {
  expect(foldText(`É${' '.repeat(1_000_000)}b`)).toBe('e b');
});

test('names and lot numbers that were stored with invisible characters match after the upgrade', async () => {
  const old = await memoryDriver(readFileSync('tests/fixtures/v2/ledger.db'));
  await old.script(`
    INSERT INTO items (id, uuid, name, unit, safety_stock, lot_tracking, created_at, updated_at, name_key, search_key)
      VALUES (900, 'i', 'Rose\u00A0jam\u200B', 'ea', 0, 1, '', '', 'rose jam\u200B', 'rose jam\u200B');
    INSERT INTO lots (uuid, item_id, lot_no, lot_key, received_at)
      VALUES ('a', 900, 'A\u200B1', 'a\u200B1', ''), ('b', 900, 'B\u200B', 'b\u200B', ''), ('c', 900, 'B', 'b', '')`);
  const shop = await openShop({ bytes: old.exportBytes() });
  await receive(shop.ledger, { itemId: 900, lotNo: 'A1', expiry: null, qty: 2 });
  expect(await shop.rows('SELECT name FROM items WHERE id = 900')).toEqual([{ name: 'Rose jam' }]);
  expect((await shop.rows('SELECT lot_no, lot_key, qty FROM lots WHERE item_id = 900 ORDER BY id')).map(Object.values)).toEqual([
    ['A1', 'a1', 2],
    ['B (2)', 'b', 0],
    ['B', 'b', 0],
  ]);
});

test('lots, found lots and SKUs that differed only by invisible characters stay apart, and can each be worked on', async () => {
  const old = await memoryDriver(readFileSync('tests/fixtures/v2/ledger.db'));
  await old.script(`
    UPDATE items SET sku = iif(id = 1, 'OIL\u200B', 'OIL'), unit = 'big\u00A0jar' WHERE id < 3;
    UPDATE lots SET lot_no = 'A\u200B1' WHERE lot_no = 'a1';
    UPDATE count_lines SET item_id = 1, new_lot_no = 'A1\u200B', new_expiry = '2027-05-31' WHERE lot_id IS NULL`);
  const shop = await openShop({ bytes: old.exportBytes() });
  await editItem(shop.ledger, 1, { safetyStock: 3 });
  await enterCount(shop.ledger, { itemId: 1, lotNo: 'A1 (2)', expiry: '2027-05-31' }, 7);
  await applyCount(shop.ledger);
  const values = async (query) => (await shop.rows(query)).map(Object.values);
  expect(await values('SELECT sku, unit FROM items WHERE id < 3 ORDER BY id')).toEqual([
    ['OIL (2)', 'big jar'],
    ['OIL', 'big jar'],
  ]);
  expect(await values('SELECT lot_no, qty FROM lots WHERE item_id = 1 ORDER BY id')).toEqual([
    ['A1', 33],
    ['A1 (2)', 7],
    ['A1 (3)', 2],
  ]);
});
