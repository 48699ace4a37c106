import { buf as crc32 } from 'crc-32';
import { unzipSync, zipSync } from 'fflate/browser';

import { MAX_UNPACKED_MB } from '@/config/import';

// SheetJS checks neither that a zip is whole nor its checksums, so a damaged xlsx could be read with other figures,
// and its own unpacking can loop for ever on a damaged part.

const DIRECTORY_END = { signature: 0x06054b50, bytes: 22, entries: 10, start: 16 };
const ENTRY = { bytes: 46, checksum: 16, extraLengths: [28, 30, 32] };

/** The checksum of each part, from the directory at a zip's end. Throws where the file was cut off. */
function zipChecksums(bytes: Uint8Array): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let end = bytes.length - DIRECTORY_END.bytes;
  while (end >= 0 && view.getUint32(end, true) !== DIRECTORY_END.signature) end--;
  if (end < 0) throw new Error('it is cut off');
  let next = view.getUint32(end + DIRECTORY_END.start, true);
  return Array.from({ length: view.getUint16(end + DIRECTORY_END.entries, true) }, () => {
    const entry = next;
    next = ENTRY.extraLengths.reduce((at, length) => at + view.getUint16(entry + length, true), entry + ENTRY.bytes);
    return view.getInt32(entry + ENTRY.checksum, true);
  });
}

/** The zip with its parts unpacked and checked, and stored again without compression. */
export function checkedZip(bytes: Uint8Array): Uint8Array {
  const checksums = zipChecksums(bytes);
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_MB * 2 ** 20) throw new Error(`it unpacks to more than ${MAX_UNPACKED_MB} MB, the limit`);
      return true;
    },
  });
  const found = new Set(Object.values(parts).map((part) => crc32(part)));
  if (!checksums.every((checksum) => found.has(checksum))) throw new Error('it is damaged');
  return zipSync(parts, { level: 0 });
}
