import type { PhotoFolder } from './types';

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true });
const fileOf = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();

async function copyIn(name: string, uri: string): Promise<void> {
  // eslint-disable-next-line no-restricted-globals -- the address holds or names bytes in this page
  const content = await (await fetch(uri)).blob();
  const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

function dataUrlOf(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

// A name always means the same picture, so one address serves for as long as the page lives.
const addresses = new Map<string, string>();

export const photoFolder: PhotoFolder = {
  async names() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  readBase64: async (name) => (await dataUrlOf(await fileOf(name))).split(',')[1] ?? '',
  writeBase64: (name, base64) => copyIn(name, `data:image/jpeg;base64,${base64}`),
  copyIn,
  remove: async (name) => (await folder()).removeEntry(name),
  async uriOf(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await fileOf(name));
    addresses.set(name, address);
    return address;
  },
};
