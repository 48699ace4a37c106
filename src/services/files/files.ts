import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_CHUNK_BYTES } from '@/config/files';

import type { Files, PickedFile } from './types';

/** Reading and writing are synchronous, so a long file would otherwise hold up the screen until its end. */
const letScreenDraw = () => new Promise<void>((resolve) => setTimeout(resolve));

/** A place in a cache folder that holds one file at a time, so that copies of large backups do not pile up. */
function onlyFileIn(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

function pickedFile(file: File, name: string): PickedFile {
  return {
    name,
    size: file.size,
    bytes: () => file.bytes(),
    async *chunks() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let chunk; (chunk = handle.readBytes(FILE_CHUNK_BYTES)).length > 0; await letScreenDraw()) yield chunk;
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  async pick() {
    // Android gives CSV and backup files many different types, so none is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const kept = onlyFileIn('incoming', 'file');
    await new File(asset.uri).move(kept);
    return pickedFile(kept, asset.name);
  },
  async open(uri) {
    // Android lends a `content://` file only for a while, and not to be read in pieces.
    const source = new File(uri);
    const kept = onlyFileIn('incoming', 'file');
    await source.copy(kept);
    const picked = pickedFile(kept, source.name);
    // iOS hands over a copy in the app's own Inbox, and never clears it.
    if (uri.startsWith('file:') && uri.includes('/Documents/Inbox/')) source.delete();
    return picked;
  },
  async share(name, mimeType, produce) {
    const file = onlyFileIn('outgoing', name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await produce(async (bytes) => {
        handle.writeBytes(bytes);
        await letScreenDraw();
      }).finally(() => handle.close());
    } catch (error) {
      file.delete();
      throw error;
    }
    // The file stays until the next share: the app that takes it may read it long after the sheet has closed.
    await shareAsync(file.uri, { mimeType });
  },
};
