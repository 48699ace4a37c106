import { randomBytes } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FILE_CHUNK_BYTES } from '@/config/files';
import { stageBackup } from '@/features/backup/stageBackup';
import { sweepPhotos } from '@/features/backup/sweepPhotos';
import { writeBackup } from '@/features/backup/writeBackup';
import { files } from '@/services/files/files';
import { photoFolder } from '@/services/photos/folder';

import { memoryScratch } from '../../../tools/memoryScratch';
import { disk, Paths } from '../../support/expoFileSystem';
import { openShop } from '../../support/shop';

vi.mock('expo-file-system', () => import('../../support/expoFileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

beforeEach(() => {
  vi.resetAllMocks();
  disk.reset();
});
afterEach(() => expect(disk.openHandles).toBe(0));
afterAll(disk.remove);

function pick(name, content) {
  const uri = disk.put(`${Paths.cache.uri}/DocumentPicker/${randomBytes(4).toString('hex')}`, content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
  return files.pick();
}

test('a picked file has its name and size, reads whole or in pieces, and replaces the last one in the cache', async () => {
  const content = randomBytes(2 * FILE_CHUNK_BYTES + 5);
  await pick('earlier.csv', 'name\n');
  const file = await pick('lots.csv', content);
  expect(file).toMatchObject({ name: 'lots.csv', size: content.length });
  const chunks = [];
  for await (const chunk of file.chunks()) chunks.push(chunk);
  expect(chunks).toHaveLength(3);
  expect([content.equals(Buffer.concat(chunks)), content.equals(await file.bytes())]).toEqual([true, true]);
  expect(disk.cachedFiles()).toHaveLength(1);
});

test('a file that another app pipes arrives whole, and only a real name is kept', async () => {
  disk.piped.add(disk.put('content://mail/attachment/4471', 'name\nMiso'));
  const piped = await files.open('content://mail/attachment/4471');
  expect([piped.name, piped.size, Buffer.from(await piped.bytes()).toString()]).toEqual([null, 9, 'name\nMiso']);
  expect((await files.open(disk.put(`${Paths.document.uri}/till.csv`, 'name'))).name).toBe('till.csv');
});

test('backing out of the picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('a file that could not be finished is deleted and never shared', async () => {
  async function produce(write) {
    await write(Buffer.from('half'));
    throw new Error('No space left on device');
  }
  await expect(files.share('a.zaego', 'application/octet-stream', produce)).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
  expect(disk.cachedFiles()).toEqual([]);
});

test('a backup goes out through the share sheet, and comes back from another app with its photo', async () => {
  const picture = randomBytes(FILE_CHUNK_BYTES + 1);
  const unwatched = () => undefined;
  const source = await openShop();
  await photoFolder.copyIn('oil.jpg', disk.put(`${Paths.cache.uri}/picked.jpg`, picture));
  await source.stock({ name: 'Olive oil', photo: 'oil.jpg' }, ['A1', '2027-05-31', 36]);
  await files.share('a.zaego', 'application/octet-stream', (write) => writeBackup(source.ledger, photoFolder, write, unwatched));
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/a\.zaego$/), { mimeType: 'application/octet-stream' });
  const backup = disk.get(shareAsync.mock.calls[0][0]);

  const { ledger, lots } = await openShop();
  const stage = async (uri) =>
    stageBackup({ database: ledger.database, photos: photoFolder, openScratch: memoryScratch }, await files.open(uri), unwatched);
  await sweepPhotos(ledger.database);
  await expect(stage(disk.put('content://mail/1', backup.subarray(0, -3)))).rejects.toThrow('cut off');
  await expect(stage(disk.put('content://mail/2', Buffer.concat([Buffer.from('\n'), backup])))).rejects.toThrow('not a backup');
  expect(await photoFolder.names()).toEqual([]);

  const staged = await stage(disk.put('content://mail/3', backup));
  await staged.restore(unwatched).finally(staged.discard);
  expect(await lots()).toEqual([['A1', '2027-05-31', 36]]);
  expect(picture.equals(disk.get(await photoFolder.uriOf('oil.jpg')))).toBe(true);
});
