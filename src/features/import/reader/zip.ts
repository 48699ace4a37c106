import { buf as crc32 } from 'crc-32';

// SheetJS checks neither that a zip is whole nor its checksums, so a damaged xlsx could be read with other figures.

const DIRECTORY_END = { signature: 0x06054b50, bytes: 22, entries: 10, start: 16 };
const ENTRY = { bytes: 46, checksum: 16, extraLengths: [28, 30, 32] };

/** The checksum of each part, from the directory at a zip's end. Throws where the file was cut off. */
export function zipChecksums(bytes: Uint8Array): number[] {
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

export function checkParts(parts: readonly { content?: Uint8Array }[], checksums: readonly number[]): void {
  const found = new Set([0, ...parts.map(({ content }) => crc32(content ?? []))]);
  if (!checksums.every((checksum) => found.has(checksum))) throw new Error('it is damaged');
}
