import { getDocumentAsync } from 'expo-document-picker';

import { blobFile } from './blobFile';
import type { Files } from './types';

export const files: Files = {
  async pick() {
    // Left to itself, the picker reads the whole file into memory as base64.
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return file ? blobFile(file.name, file) : null;
  },
  async open(uri) {
    if (!/^(blob|data):/.test(uri)) throw new Error('This link does not lead to a file on this device.');
    // eslint-disable-next-line no-restricted-globals -- the address holds or names bytes in this browser
    return blobFile('file', await (await fetch(uri)).blob());
  },
  async share(name, mimeType, produce) {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle('outgoing', { create: true });
    const stream = await handle.createWritable();
    try {
      await produce((bytes) => stream.write(bytes as FileSystemWriteChunkType));
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
    const href = URL.createObjectURL(new Blob([await handle.getFile()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
