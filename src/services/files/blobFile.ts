import { FILE_CHUNK_BYTES } from '@/config/files';

import type { PickedFile } from './types';

export function blobFile(name: string, blob: Blob, chunkBytes = FILE_CHUNK_BYTES): PickedFile {
  const bytesOf = async (part: Blob) => new Uint8Array(await part.arrayBuffer());
  return {
    name,
    size: blob.size,
    bytes: () => bytesOf(blob),
    async *chunks() {
      for (let start = 0; start < blob.size; start += chunkBytes) yield await bytesOf(blob.slice(start, start + chunkBytes));
    },
  };
}
