import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { MAX_BACKUP_LINE_BYTES } from '@/config/backup';
import { SCHEMA_VERSION } from '@/database/migrations';
import { BadBackup } from '@/features/backup/file/refusals';

import { otherShop, rewritten, stockedShop } from '../../support/backup';

let backup, target, before;
beforeAll(async () => {
  backup = await (await stockedShop()).backup();
  target = await otherShop();
  before = await target.content();
});

async function expectRefused(bytes, message = /./) {
  const refusal = await target.restore(bytes).then(
    () => 'restored',
    (error) => error,
  );
  expect(refusal).toBeInstanceOf(BadBackup);
  expect(refusal.message).toMatch(message);
  expect(await target.content()).toEqual(before);
}

const lineStarts = () => [...backup.keys()].filter((index) => backup[index - 1] === 0x0a);

test('a file cut anywhere after its first line is called cut off', async () => {
  const [first] = lineStarts();
  const inside = fc.sample(fc.integer({ min: first, max: backup.length - 1 }), { seed: 1, numRuns: 60 });
  const atLines = lineStarts().flatMap((start) => [start, start + 1]);
  for (const length of [...atLines, ...inside, backup.length - 1]) await expectRefused(backup.subarray(0, length), /cut off/);
});

test('any byte that is changed, lost or added is noticed', async () => {
  const damage = fc.record({
    at: fc.noBias(fc.nat(backup.length - 1)),
    lost: fc.nat(3),
    added: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...'0179"\\,[]{}\n-.e').map((text) => Buffer.from(text)),
    ),
  });
  await fc.assert(
    fc.asyncProperty(damage, async ({ at, lost, added }) => {
      const bytes = Buffer.concat([backup.subarray(0, at), added, backup.subarray(at + lost)]);
      fc.pre(!bytes.equals(backup));
      await expectRefused(bytes);
    }),
    { seed: 20270106, numRuns: 400 },
  );
});

test('an earlier version’s file is held against its checksum before any migration runs on it', async () => {
  const file = readFileSync('tests/fixtures/v2/backup.zaego');
  await expectRefused(Buffer.from(file.toString().replace(/"2027-.{19}"(?=,null,0\])/, '"no time"')), /content has changed/);
});

test('a line that is lost, doubled or added at the end is noticed', async () => {
  const lines = backup.toString().split(/(?<=\n)/);
  for (const [index, line] of lines.entries()) {
    await expectRefused(Buffer.from(lines.toSpliced(index, 1).join('')));
    await expectRefused(Buffer.from(lines.toSpliced(index, 0, line).join('')));
  }
});

test.each([
  ['an empty file', ''],
  ['a CSV file', 'name,sku\nOlive oil,A\n'],
  ['a PC-tool file', '{"v":1,"kind":"items","part":1,"parts":1,"rows":[]}\n'],
  ['JSON that is no object', 'null\n'],
  ['a workbook', Buffer.from([0x50, 0x4b, 3, 4, 0xff, 0x0a, 0])],
  ['a huge file without a line break', Buffer.alloc(MAX_BACKUP_LINE_BYTES + 1)],
])('%s is not a backup', (_, content) => expectRefused(content, /not a backup/));

test('a line past the limit is refused', () =>
  expectRefused(Buffer.concat([backup.subarray(0, lineStarts()[0]), Buffer.alloc(MAX_BACKUP_LINE_BYTES + 1)]), /far too long/));

const firstPhoto = (lines) => lines.find((line) => line.photo);

test.each([
  ['a newer format', ({ lines }) => (lines[0] = { format: 'zaego', version: 2, schema: 1 }), /newer version/],
  ['a newer schema', ({ manifest }) => (manifest.schema = SCHEMA_VERSION + 1), /newer version/],
  ['a date that is none', ({ manifest }) => (manifest.createdAt = 'yesterday'), /list of contents/],
  ['a missing table', ({ manifest }) => manifest.tables.shift(), /tables are not/],
  ['a column of its own', ({ tableOf }) => (tableOf('items').columns[1] = 'id) SELECT 1; --'), /tables are not/],
  ['a missing row', ({ rowsOf }) => rowsOf('movements').pop(), /movements cannot be read/],
  ['a row too many', ({ tableOf }) => tableOf('movements').rows--, /movements cannot be read/],
  ['a missing photo', ({ lines }) => lines.pop(), /photo cannot be read/],
  ['a photo that is not base64', ({ lines }) => (firstPhoto(lines).base64 = 'ab=c'), /photo cannot be read/],
  ['a photo outside its folder', ({ lines }) => (firstPhoto(lines).photo = '../SQLite/ledger.jpg'), /name that is not allowed/],
  ['an item whose photo is outside the folder', ({ set }) => set('items', 1, 'photo', '../x.jpg'), /name that is not allowed/],
  ['stock below zero', ({ set }) => set('lots', 0, 'qty', -1), /lots cannot be read/],
  ['a fraction', ({ set }) => set('lots', 0, 'qty', 1.5), /lots cannot be read/],
  ['a date that the calendar lacks', ({ set }) => set('lots', 0, 'expiry', '2027-02-30'), /lots cannot be read/],
  ['the same lot twice', ({ set }) => set('lots', 1, 'lot_no', 'A1'), /lots cannot be read/],
  [
    'the same operation twice',
    ({ set }) => [0, 1].map((row) => set('operations', row, 'uuid', 'x')),
    /operations cannot be read/,
  ],
  ['stock on an archived item', ({ set }) => set('items', 0, 'archived', 1), /items cannot be read/],
  ['a lot that its movements do not add up to', ({ set }) => set('movements', 0, 'qty', 37), /sum of its movements/],
  ['a lot that is ahead of its movements', ({ set }) => set('lots', 0, 'last_movement_id', 99), /sum of its movements/],
  ['an item that its lots do not add up to', ({ set }) => set('items', 0, 'on_hand', 1), /sum of its lots/],
  ['a day that the stock does not add up to', ({ set }) => set('item_days', 0, 'net', 1), /sums for reports/],
  ['a unit that the items do not add up to', ({ set }) => set('unit_days', 0, 'inbound', 1), /sums for reports/],
  ['values that stop short of the last movement', ({ set }) => set('valuation', 0, 'movement_id', 1), /sums of value/],
  ['a movement under another item', ({ set }) => set('movements', 0, 'item_id', 2), /lot of another item/],
  ['a movement without its operation', ({ set }) => set('movements', 0, 'operation_id', 99), /is missing/],
  ['lots merged into each other', ({ set }) => set('lots', 0, 'merged_into', 2), /circle/],
  [
    'no settings',
    ({ lines, tableOf }) => {
      tableOf('settings').rows = 0;
      lines.splice(
        lines.findIndex((line) => line.table === 'settings'),
        1,
      );
    },
    /settings are missing/,
  ],
])('a file with a sound checksum and %s is refused', (_, change, message) => expectRefused(rewritten(backup, change), message));

test('a photo that is in use is never written to, even by a file that gives its name', async () => {
  const staged = await target.stage(rewritten(backup, ({ lines }) => (firstPhoto(lines).photo = 'miso.jpg')));
  await staged.discard();
  expect(await target.content()).toEqual(before);
});
