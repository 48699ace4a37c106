import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFolder } from './types';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (name: string) => new File(folder(), name);

export const photoFolder: PhotoFolder = {
  names: async () =>
    folder()
      .list()
      .map((entry) => entry.name),
  readBase64: (name) => fileOf(name).base64(),
  writeBase64: async (name, base64) => fileOf(name).write(base64, { encoding: 'base64' }),
  copyIn: async (name, uri) => new File(uri).copy(fileOf(name)),
  remove: async (name) => fileOf(name).delete(),
  uriOf: async (name) => fileOf(name).uri,
};
