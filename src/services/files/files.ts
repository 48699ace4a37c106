import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_CHUNK_BYTES } from '@/config/files';

import type { Files, PickedFile } from './types';

/** A place in a cache folder that holds one file at a time, so that copies of large backups do not pile up. */
function onlyFileIn(folderName: string, name: string): File {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

function pickedFile(file: File, name: string | null): PickedFile {
  return {
    name,
    size: file.size,
    bytes: () => file.bytes(),
    async *chunks() {
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let chunk; (chunk = handle.readBytes(FILE_CHUNK_BYTES)).length > 0;) yield chunk;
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
    // Android copies as many bytes as the source says it has, and one that is piped from a mail or cloud app says 0.
    if (kept.size === 0) kept.write(await source.bytes());
    // A `content://` address ends in an id, not in the file's name.
    const picked = pickedFile(kept, uri.startsWith('file:') ? source.name : null);
    // iOS hands over a copy in the app's own Inbox, and never clears it.
    if (uri.startsWith('file:') && uri.includes('/Documents/Inbox/')) source.delete();
    return picked;
  },
  async share(name, mimeType, produce) {
    const file = onlyFileIn('outgoing', name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await produce(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    } catch (error) {
      file.delete();
      throw error;
    }
    // The file stays until the next share: the app that takes it may read it long after the sheet has closed.
    await shareAsync(file.uri, { mimeType });
  },
};
