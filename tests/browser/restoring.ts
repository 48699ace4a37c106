import { fakePhotoFolder } from '@/services/photos/fake';

import { readStoredDatabase } from '../../tools/browser/storedDatabase';
import { withBackups } from '../support/backup';
import { openShop } from '../support/shop';
import { readStoredPhotos, storePhotos } from './storedPhotos';

/** Every row and photo that the app has stored, in the form of `content()`. */
export async function storedContent(page) {
  const shop = await openShop({ bytes: await readStoredDatabase(page) });
  return withBackups(shop, fakePhotoFolder(await readStoredPhotos(page))).content();
}

/** Gives the app an item with a photo, for a restore to replace. */
export async function seedOldData(app, page) {
  await app.seed((shop) => shop.stock({ name: 'Miso', photo: 'miso.jpg' }, ['M1', '2027-08-01', 3]));
  await storePhotos(page, { 'miso.jpg': 'bWlzbw==' });
  return storedContent(page);
}

export async function chooseBackup(page, buffer, button = 'Choose backup') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'shop.zaego', mimeType: 'application/octet-stream', buffer });
}

export async function confirmRestore(page) {
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Replace with the backup' }).click();
}
