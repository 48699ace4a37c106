import { expect, test, vi } from 'vitest';

import { removeUnusedPhotos } from '@/features/backup/unusedPhotos';
import { fakePhotoFolder } from '@/services/photos/fake';

import { memoryScratch } from '../../../tools/memoryScratch';
import { otherShop, stockedShop, withBackups } from '../../support/backup';
import { faultInjector, openShop } from '../../support/shop';

/** Unpacking runs the same statements for each table and each migration step, so the first and the last of a kind stand for the rest. */
function firstAndLastOfEachKind(statements) {
  const kinds = statements.map((statement) => statement.replace(/"\w+"/g, '').trim().split(/\s+/, 3).join(' '));
  return [...kinds.keys()].filter((index) => index === kinds.indexOf(kinds[index]) || index === kinds.lastIndexOf(kinds[index]));
}

/** Restores with each chosen statement failing in turn. Gives how many runs were refused. */
async function failEachStatement(faults, open, choose = (statements) => statements.keys()) {
  const source = await stockedShop();
  const backup = await source.backup();
  const sound = await open();
  const opened = faults.statements();
  await sound.restore(backup);
  let refused = 0;
  for (const allowed of choose(faults.statementsAfter(opened))) {
    const target = await open();
    const before = await target.content();
    const start = faults.statements();
    faults.failAfter(allowed);
    const error = await target.restore(backup).catch((cause) => cause);
    expect(faults.statements() - start).toBeGreaterThan(allowed);
    faults.heal();
    // The next start sweeps again, where the fault hit the sweep itself.
    await removeUnusedPhotos(target.ledger.database, target.photos);
    if (error) expect(error.message).toContain('The storage is full');
    expect(await target.content()).toEqual(error ? before : await source.content());
    expect(await target.rows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
    await target.restore(backup);
    expect(await target.content()).toEqual(await source.content());
    if (error) refused++;
  }
  return refused;
}

test('a full disk at any statement on the ledger leaves all the old data or all the new', async () => {
  const faults = faultInjector();
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  expect(await failEachStatement(faults, () => otherShop({ wrapDriver: faults.wrap }))).toBeGreaterThan(15);
  expect(warn).toHaveBeenCalledWith('Unused photos were not removed.', expect.any(Error));
  warn.mockRestore();
});

test('a full disk at any kind of statement on the scratch database leaves the old data, and the scratch is freed', async () => {
  const faults = faultInjector();
  let open = 0;
  async function openScratch() {
    const scratch = await memoryScratch();
    open++;
    return { driver: faults.wrap(scratch.driver), discard: () => (open--, scratch.discard()) };
  }
  expect(await failEachStatement(faults, () => otherShop(undefined, openScratch), firstAndLastOfEachKind)).toBeGreaterThan(40);
  expect(open).toBe(0);
});

test('when SQLite itself runs out of room the old data stays, and the same check serves a second try', async () => {
  const source = await stockedShop();
  for (let item = 0; item < 40; item++) await source.stock({ name: `Item ${item}`, note: 'n'.repeat(1000) });
  const target = await otherShop();
  const before = await target.dump();
  const staged = await target.stage(await source.backup());
  await target.rows('PRAGMA max_page_count = 1');
  await expect(staged.restore(() => undefined)).rejects.toThrow('The storage is full');
  expect(await target.dump()).toEqual(before);
  await target.rows('PRAGMA max_page_count = 100000');
  await staged.restore(() => undefined).finally(staged.discard);
  expect(await target.content()).toEqual(await source.content());
});

test('a photo that cannot be written stops the restore, and its part is removed', async () => {
  const photos = fakePhotoFolder();
  photos.writeBase64 = async (name) => {
    photos.stored.set(name, 'AAEC');
    throw new Error('No space left on device');
  };
  const target = withBackups(await openShop(), photos);
  const before = await target.content();
  await expect(target.restore(await (await stockedShop()).backup())).rejects.toThrow('storage is full');
  expect(await target.content()).toEqual(before);
});

test('a photo that goes between the check and the swap stops the swap', async () => {
  const target = await otherShop();
  const staged = await target.stage(await (await stockedShop()).backup());
  target.photos.stored.delete('oil.jpg');
  await expect(staged.restore(() => undefined)).rejects.toThrow('Choose the backup again');
  expect(await target.lots()).toEqual([['M1', '2027-08-01', 3]]);
});

test('a check that is stopped at its last line leaves nothing behind', async () => {
  const target = await otherShop();
  const before = await target.content();
  function onProgress(share) {
    if (share === 1) throw new Error('Stopped.');
  }
  await expect(target.stage(await (await stockedShop()).backup(), { onProgress })).rejects.toThrow('Stopped.');
  expect(await target.content()).toEqual(before);
});
