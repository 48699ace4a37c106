import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { SCHEMA_VERSION } from '@/database/migrations';
import { openDatabase } from '@/database/open';
import { repositoryOn } from '@/database/repository';
import { readSettings } from '@/database/stores/settings';
import { sumOf } from '@/shared/utils/numbers';
import { fakePhotoFolder } from '@/services/photos/fake';
import { applyCount } from '@/stock/commands/applyCount';
import { traceLot } from '@/stock/commands/trace';
import { undo } from '@/stock/commands/undo';

import { memoryDriver } from '../../../tools/memoryLedger';
import { otherShop, withBackups } from '../../support/backup';
import { readReport } from '../../support/reports';
import { openShop } from '../../support/shop';

// One shop, as each released version stored it and backed it up. Users keep such files, so these are never made anew.
// From version 3 on it also has Comté, in later rows, with what that version brought.
const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const fixture = (version, name) => readFileSync(`tests/fixtures/v${version}/${name}`);
const PHOTO = '6f1c2a52-7d0e-4b8a-9c35-0b1d5e7a9f10.jpg';

async function fromDatabase(version) {
  const shop = await openShop({ bytes: new Uint8Array(fixture(version, 'ledger.db')) });
  return withBackups(shop, fakePhotoFolder({ [PHOTO]: fixture(1, PHOTO).toString('base64') }));
}

async function fromBackup(version) {
  const shop = await otherShop();
  await shop.restore(fixture(version, 'backup.zaego'));
  return shop;
}

test.each(
  VERSIONS.flatMap((version) => [
    [version, 'database', fromDatabase],
    [version, 'backup', fromBackup],
  ]),
)('a version %i %s opens whole, and work goes on in it', async (version, _, open) => {
  const shop = await open(version);
  const values = async (query) => (await shop.rows(query)).map(Object.values);
  expect(await values('PRAGMA user_version')).toEqual([[SCHEMA_VERSION]]);
  expect(await values('SELECT name, on_hand, photo FROM items WHERE id <= 3 ORDER BY id')).toEqual([
    ['Olive oil', 33, PHOTO],
    ['김치', 11, null],
    ['Tahini', 24, null],
  ]);
  expect(await values('SELECT lot_no, expiry, qty, merged_into FROM lots WHERE item_id <= 3 ORDER BY id')).toEqual([
    ['A1', '2027-05-31', 33, null],
    ['a1', '2027-05-31', 0, 1],
    ['007', null, 11, null],
    ['T9', '2027-09-30', 24, null],
  ]);
  expect((await values('SELECT kind FROM operations WHERE id <= 10 ORDER BY id')).join(' ')).toBe(
    'RECEIVE RECEIVE RECEIVE MERGE SHIP UNDO SHIP WRITE_OFF IMPORT COUNT',
  );
  expect(await values('SELECT unit_cost, memo FROM movements WHERE memo IS NOT NULL')).toEqual([[3.25, 'Han & Co']]);
  expect(await values('SELECT state FROM count_sessions ORDER BY id')).toEqual([['APPLIED'], ['OPEN']]);
  expect((await shop.read(readSettings)).warnDays).toBe(30);

  const report = await readReport(shop, { period: { from: '2027-01-01', to: '2027-12-31' } });
  const items = report.items.filter(({ name }) => name !== 'Comté');
  expect(['inbound', 'outbound', 'waste'].map((flow) => sumOf(items, (item) => item[flow]))).toEqual([76, 5, 1]);
  expect(items.map(({ name, closing }) => [name, closing])).toEqual([
    ['Olive oil', 33],
    ['Tahini', 24],
    ['김치', 11],
  ]);

  const [[imported]] = await values('SELECT operation_id FROM import_batches');
  await undo(shop.ledger, imported);
  await applyCount(shop.ledger);
  expect((await shop.lots()).slice(2).filter(([lotNo]) => !lotNo.startsWith('M7'))).toEqual([
    ['007', null, 10],
    ['T9', '2027-09-30', 0],
    ['F1', '2027-07-01', 2],
  ]);
});

test.each([
  ['database', fromDatabase],
  ['backup', fromBackup],
])('a version 3 %s keeps its weights, packs, parties, amendment, return and hold', async (_, open) => {
  const shop = await open(3);
  const lotId = await shop.lotId('M77');
  const trace = await shop.read((sql) => traceLot(repositoryOn(sql), lotId));
  expect(trace).toMatchObject({
    item: { name: 'Comté', unit: 'kg', fractional: true, category: 'Cheese', onHand: 5350 },
    held: true,
    from: [{ party: 'Dairy', qty: 4350, records: [{ day: '2027-03-08', reference: 'DN-7' }] }],
    to: [{ party: 'Market', qty: 1000, records: [{ day: '2027-03-09', reference: '1001' }] }],
    left: 3350,
  });
  expect(await shop.rows('SELECT name, size FROM item_packs')).toEqual([{ name: 'wheel', size: 4000 }]);
  expect(await shop.rows("SELECT min_days FROM parties WHERE name = 'Market'")).toEqual([{ min_days: 10 }]);
});

// The restored side is built by today's migrations, so this also fails if a released one has been edited.
test.each(VERSIONS)('the two of version %i give the same schema, rows and photo', async (version) => {
  expect(await (await fromBackup(version)).content()).toEqual(await (await fromDatabase(version)).content());
});

test('an upgrade that fails leaves the database as it was, and the next start makes it', async () => {
  const bytes = new Uint8Array(fixture(1, 'ledger.db'));
  const driver = await memoryDriver(bytes);
  const [{ page_count: pages }] = await driver.query('PRAGMA page_count', []);
  await driver.script(`PRAGMA max_page_count = ${pages}`);
  await expect(openDatabase(driver)).rejects.toThrow('The storage is full');
  expect(await driver.query('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
  const again = await openShop({ bytes: driver.exportBytes() });
  expect(await again.dump()).toEqual(await (await openShop({ bytes })).dump());
});
