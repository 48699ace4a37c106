import { describe, expect, test } from 'vitest';

import { SCHEMA_VERSION } from '@/database/migrations';
import { NewerDatabaseError, openDatabase } from '@/database/open';
import { correctLot } from '@/stock/commands/correctLot';
import { deliver } from '@/stock/commands/deliver';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';

import { memoryDriver } from '../../../tools/memoryLedger';
import { faultInjector, openShop } from '../../support/shop';

const movement = (qty, { type = 'ADJUST', itemId = 1 } = {}) =>
  `INSERT INTO movements (uuid, operation_id, item_id, lot_id, type, qty, source, at, day, record_id) VALUES ('u', 1, ${itemId}, 1, '${type}', ${qty}, 'MANUAL', '', '', 1)`;
const lot = (values) =>
  `INSERT INTO lots (uuid, item_id, lot_no, lot_key, received_at, expiry, qty) VALUES ('u', 1, '', '', '', ${values})`;

describe('the database itself refuses', () => {
  test.each([
    ['a quantity set without a movement', 'UPDATE lots SET qty = 7', /only by a movement/],
    ['a movement counted twice', 'UPDATE lots SET qty = qty + 5, last_movement_id = 1', /only by a movement/],
    ['a lot that starts with stock', lot("'2030-01-01', 3"), /only by a movement/],
    ['a negative lot', movement(-6), /CHECK/],
    ['a lot past the limit', movement(999_999_995), /CHECK/],
    ['a fraction', movement(1.5), /cannot store REAL/],
    ['a shipment that adds stock', movement(1, { type: 'SHIP' }), /sign_fits_type/],
    ["a movement on another item's lot", movement(1, { itemId: 2 }), /lot of its item/],
    ['a second no-expiry lot of the same number', lot('NULL, 0'), /UNIQUE/],
    ['an expiry that is no day', lot("'2030-02-30', 0"), /CHECK/],
    ['a changed movement', 'UPDATE movements SET qty = 4', /only ever added/],
    ['a deleted movement', 'DELETE FROM movements', /only ever added/],
    ['a movement marked as reversed', 'UPDATE movements SET reversed_by = 1', /only ever added/],
    ["a changed item's total", 'UPDATE items SET on_hand = on_hand + 1 WHERE id = 2', /only by a movement/],
    ['a changed operation', "UPDATE operations SET kind = 'SHIP'", /only ever added/],
    ['a deleted operation', 'DELETE FROM operations', /FOREIGN KEY/],
    ['an operation marked as undone', 'UPDATE operations SET undone_by = 1', /by an undo/],
    ['a day changed without an amendment', "UPDATE operations SET day = '2027-01-01'", /by an amendment/],
    ['a reference changed without a trace', "UPDATE operations SET reference = 'x'", /earlier reference/],
    ['a changed correction', "UPDATE lot_corrections SET old_lot_no = 'x'", /only ever added/],
    ['a deleted correction', 'DELETE FROM lot_corrections', /only ever added/],
    ['an archived item with stock', 'UPDATE items SET archived = 1', /archived_item_holds_no_stock/],
  ])('%s', async (_, statement, cause) => {
    const shop = await openShop();
    await shop.stock('Sea salt', ['', null, 5]);
    await shop.stock('Tahini', ['T1', null, 1]);
    await correctLot(shop.ledger, { lotId: 2, to: { lotNo: 'T2', expiry: null } });
    await expect(shop.rows(statement)).rejects.toMatchObject({ detail: expect.stringMatching(cause) });
  });
});

test('a database from a newer version is refused, and not a byte of it changes', async () => {
  const newer = await memoryDriver();
  await newer.script(`CREATE TABLE future (a); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = newer.exportBytes();
  const driver = await memoryDriver(bytes);
  await expect(openDatabase(driver)).rejects.toThrow(NewerDatabaseError);
  expect(driver.exportBytes()).toEqual(bytes);
});

test('a really full database rolls back, names the cause, and works again once there is room', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Tahini', ['T1', null, 5]);
  const before = await shop.dump();
  const receipts = Array.from({ length: 500 }, (_, index) => ({ itemId, lotNo: `N${index}`, expiry: null, qty: 1 }));
  const book = () => deliver(shop.ledger, { lines: receipts });
  await shop.rows('PRAGMA max_page_count = 1');
  await expect(book()).rejects.toThrow(/^The storage is full. Free some space and try again.$/);
  expect(await shop.dump()).toEqual(before);
  await shop.rows('PRAGMA max_page_count = 100000');
  await book();
  expect(await shop.lots()).toHaveLength(501);
});

test('a double tap books once, and overlapping shipments cannot overdraw', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Tahini');
  const receipt = { key: 'one-form', itemId, lotNo: 'T1', expiry: null, qty: 5 };
  expect(await Promise.all([receive(shop.ledger, receipt), receive(shop.ledger, receipt)])).toEqual([1, 1]);
  const shipments = await Promise.allSettled([ship(shop.ledger, { itemId, qty: 4 }), ship(shop.ledger, { itemId, qty: 4 })]);
  expect(shipments).toMatchObject([{ status: 'fulfilled' }, { reason: { message: 'Only 1 available' } }]);
  expect(await shop.lots()).toEqual([['T1', null, 1]]);
});

test('listeners hear of a commit, and not of a refusal', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Tahini', ['T1', null, 5]);
  let heard = 0;
  shop.ledger.database.onChange(() => heard++);
  await expect(ship(shop.ledger, { itemId, qty: 6 })).rejects.toThrow();
  await ship(shop.ledger, { itemId, qty: 5 });
  expect(heard).toBe(1);
});

test('the statements in a command do not grow with its lots', async () => {
  async function statementsFor(lots) {
    const faults = faultInjector();
    const shop = await openShop({ wrapDriver: faults.wrap });
    const itemId = await shop.stock('Tahini');
    const receipts = Array.from({ length: lots }, (_, index) => ({ itemId, lotNo: `N${index}`, expiry: null, qty: 1 }));
    await deliver(shop.ledger, { lines: receipts });
    await undo(shop.ledger, await ship(shop.ledger, { itemId, qty: lots }));
    return faults.statements();
  }
  expect(await statementsFor(1000)).toBe(await statementsFor(2));
});
