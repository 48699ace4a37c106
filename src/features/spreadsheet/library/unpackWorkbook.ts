import { buf as crc32 } from 'crc-32';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate/browser';

import { MAX_UNPACKED_MB } from '@/config/import';
import { Refusal } from '@/stock/refusal';

import { tooManyColumns } from '../limits';

const DIRECTORY_END = { signature: 0x06054b50, bytes: 22, entries: 10, start: 16 };
const ENTRY = { bytes: 46, checksum: 16, extraLengths: [28, 30, 32] };
/** A filled cell past column ZZ. On Hermes, each row that has one takes the memory of all the columns before it. */
const FAR_CELL = / r="[A-Z]{3}\d+"[^<>/]*>/;
/** SheetJS reads the hidden rows of an ods file as any others. */
const HIDDEN_IN_ODS = /<table:table-row [^<>]{0,200}table:visibility="(collapse|filter)"/;

/** The checksum of each part, in the directory's order. fflate does not give them. */
function checksumsIn(bytes: Uint8Array): number[] {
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

/**
 * An xlsx or ods file, checked and stored again without compression. SheetJS checks neither that a zip is whole nor its
 * checksums, so it could read a damaged file with other figures, and its own unpacking can loop for ever on one.
 */
export function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  const checksums = checksumsIn(bytes);
  const names: string[] = [];
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_MB * 2 ** 20) throw new Error(`it unpacks to more than ${MAX_UNPACKED_MB} MB, the limit`);
      return names.push(name) > 0;
    },
  });
  for (const [index, name] of names.entries()) {
    const part = parts[name];
    if (!part || crc32(part) !== checksums[index]) throw new Error('it is damaged');
    if (/worksheets/i.test(name) && FAR_CELL.test(strFromU8(part, true))) throw tooManyColumns();
    if (name === 'content.xml' && HIDDEN_IN_ODS.test(strFromU8(part, true))) {
      throw new Refusal('malformed', 'This ods file has hidden rows. Save it as xlsx, so that they are left out.');
    }
    // SheetJS does not count an empty `<si/>`, which would give every later cell its neighbour's text.
    if (/sharedStrings/i.test(name)) parts[name] = strToU8(strFromU8(part, true).replace(/<(\w+:)?si ?\/>/g, '<si></si>'), true);
  }
  return zipSync(parts, { level: 0 });
}
