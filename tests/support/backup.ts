import { buf as crc32 } from 'crc-32';

import { stageBackup } from '@/features/backup/stageBackup';
import { writeBackup } from '@/features/backup/writeBackup';
import { fakeFile } from '@/services/files/fake';
import { fakePhotoFolder } from '@/services/photos/fake';
import { correctLot } from '@/stock/commands/correctLot';
import { archiveItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';

import { memoryScratch } from '../../tools/memoryScratch';
import { readSchema } from './schema';
import { openShop } from './shop';

const unwatched = () => undefined;

/** A shop with a photo folder, and short ways to back it up and restore into it. */
export function withBackups(shop, photos = fakePhotoFolder(), openScratch = memoryScratch) {
  const stage = (bytes, { chunkBytes = undefined, onProgress = unwatched } = {}) =>
    stageBackup({ database: shop.ledger.database, photos, openScratch }, fakeFile('a.zaego', bytes, chunkBytes), onProgress);
  return {
    ...shop,
    photos,
    stage,
    async backup() {
      const parts = [];
      await writeBackup(shop.ledger, photos, async (bytes) => void parts.push(bytes), unwatched);
      return Buffer.concat(parts);
    },
    async restore(bytes, options) {
      const staged = await stage(bytes, options);
      await staged.restore(unwatched).finally(staged.discard);
    },
    /** Everything that a restore replaces, but for the marks of the last backup, which a restore sets. */
    async content() {
      const tables = await shop.dump();
      return {
        ...tables,
        settings: tables.settings.map((row) => ({
          ...row,
          last_backup_at: null,
          backed_up_operation_id: 0,
          items_changed_at: null,
        })),
        schema: Object.fromEntries((await shop.read(readSchema)).map(({ name, sql }) => [name, sql])),
        photos: Object.fromEntries(photos.stored),
      };
    },
  };
}

export const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)).toString('base64');

/** Five items with lots, a merge, an undo, a write-off, awkward text and a photo. */
export async function stockedShop() {
  const shop = withBackups(await openShop(), fakePhotoFolder({ 'oil.jpg': EVERY_BYTE }));
  const { ledger } = shop;
  const oil = await shop.stock({ name: 'Olive oil', photo: 'oil.jpg' }, ['A1', '2027-05-31', 36], ['a1', '2027-05-31', 4]);
  const kimchi = await shop.stock({ name: '김치 "hot" 🌶\\', note: 'Line one\nLine two\u2028["x"]' }, ['007', null, 12]);
  await shop.stock('Tahini', ['1E5', '2027-03-01', 9]);
  await shop.stock({ name: 'Flour', unit: 'g', lotTracking: false }, ['', null, 999_999_999]);
  await archiveItem(ledger, await shop.stock('Halva'));
  await receive(ledger, { itemId: kimchi, lotNo: '007', expiry: null, qty: 1, unitCost: 987_654_321.1234, memo: 'null' });
  await correctLot(ledger, { lotId: await shop.lotId('a1'), to: { lotNo: 'A1', expiry: '2027-05-31' }, confirmed: true });
  await undo(ledger, await ship(ledger, { itemId: oil, qty: 5 }));
  await writeOff(ledger, { lotId: await shop.lotId('1E5'), qty: 2, reason: 'EXPIRED' });
  return shop;
}

/** The shop that a backup is restored over. */
export async function otherShop(options, openScratch) {
  const shop = withBackups(await openShop(options), fakePhotoFolder({ 'miso.jpg': 'bWlzbw==' }), openScratch);
  await shop.stock({ name: 'Miso', photo: 'miso.jpg' }, ['M1', '2027-08-01', 3]);
  return shop;
}

/** A backup after `change` has edited its parsed lines, with a checksum that fits. */
export function rewritten(backup, change) {
  const lines = backup.toString().split('\n').slice(0, -2).map(JSON.parse);
  const [manifest] = lines;
  const tableOf = (name) => manifest.tables.find((table) => table.name === name);
  const rowsOf = (name) => lines.find((line) => line.table === name).rows;
  const set = (table, row, column, value) => void (rowsOf(table)[row][tableOf(table).columns.indexOf(column)] = value);
  change({ lines, manifest, tableOf, rowsOf, set });
  const body = Buffer.from(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
  return Buffer.concat([body, Buffer.from(`{"crc32":${crc32(body) >>> 0}}\n`)]);
}
