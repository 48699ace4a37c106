import type { PhotoFolder } from './types';

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
const fileOf = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

async function write(name: string, content: Uint8Array | Blob): Promise<void> {
  const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

// A name always means the same picture, so one address serves for as long as the page lives.
const addresses = new Map<string, string>();

export const photoFolder: PhotoFolder = {
  async names() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  read: async (name) => new Uint8Array(await (await fileOf(name)).arrayBuffer()),
  write,
  // eslint-disable-next-line no-restricted-globals -- the address is a blob in this page
  copyIn: async (name, uri) => write(name, await (await fetch(uri)).blob()),
  remove: async (name) => (await folder()).removeEntry(name),
  async uriOf(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await fileOf(name));
    addresses.set(name, address);
    return address;
  },
};
