import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8, strToU8, unzipSync, zipSync } from 'fflate/browser';

import { MAX_UNPACKED_MB, SLICE_LENGTH } from '@/config/import';
import { required } from '@/shared/utils/errors';
import { sumOf } from '@/shared/utils/numbers';
import type { OnProgress } from '@/stock/import/steps';

// SheetJS checks neither that a zip is whole nor its checksums, so a damaged xlsx could be read with other figures,
// and its own unpacking can loop for ever on a damaged part.

const DIRECTORY_END = { signature: 0x06054b50, bytes: 22, entries: 10, start: 16 };
const ENTRY = { bytes: 46, method: 10, checksum: 16, extraLengths: [28, 30, 32] };
const STORED = 0;
/** Unpacked at a time. They can grow a thousandfold. */
const PACKED_BYTES = 4096;

interface Part {
  packed: Uint8Array;
  method: number;
  checksum: number;
  size: number;
  /** How much of it has been unpacked so far. */
  seen: number;
  checked?: boolean;
}

export type Zip = ReturnType<typeof openZip>;

/** Each part, still packed. Throws where the file was cut off. */
function partsOf(given: Uint8Array): Map<string, Part> {
  const bytes = new Uint8Array(given);
  const view = new DataView(bytes.buffer);
  let end = bytes.length - DIRECTORY_END.bytes;
  while (end >= 0 && view.getUint32(end, true) !== DIRECTORY_END.signature) end--;
  if (end < 0) throw new Error('it is cut off');
  let next = view.getUint32(end + DIRECTORY_END.start, true);
  const entries = Array.from({ length: view.getUint16(end + DIRECTORY_END.entries, true) }, () => {
    const entry = next;
    next = ENTRY.extraLengths.reduce((at, length) => at + view.getUint16(entry + length, true), entry + ENTRY.bytes);
    const method = view.getUint16(entry + ENTRY.method, true);
    // fflate hands over a part that is marked as stored without unpacking it.
    view.setUint16(entry + ENTRY.method, STORED);
    return { method, checksum: view.getInt32(entry + ENTRY.checksum, true) };
  });
  const listed: { name: string; size: number }[] = [];
  let total = 0;
  const files = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_MB * 2 ** 20) throw new Error(`it unpacks to more than ${MAX_UNPACKED_MB} MB, the limit`);
      listed.push({ name, size: originalSize });
      return true;
    },
  });
  if (listed.length !== entries.length) throw new Error('it is damaged');
  return new Map(
    listed.map(({ name, size }, index) => [
      name,
      { ...required(entries[index], name), size, packed: required(files[name], name), seen: 0 },
    ]),
  );
}

function* unpack({ packed, method, size }: Part): Generator<Uint8Array> {
  if (method === STORED) return yield packed;
  const ready: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => ready.push(bytes));
  for (let start = 0, left = size; start < packed.length && left > 0; start += PACKED_BYTES) {
    inflate.push(packed.subarray(start, start + PACKED_BYTES), start + PACKED_BYTES >= packed.length);
    left -= sumOf(ready, (bytes) => bytes.length);
    yield* ready.splice(0);
  }
}

/** A zip without compression. Text here has one character for each byte, so that any encoding passes through unchanged. */
export const zipOf = (texts: Record<string, string>): Uint8Array =>
  zipSync(Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, strToU8(text, true)])), { level: 0 });

/** Unpacks parts as they are read, and reports how much of the whole has been. */
export function openZip(bytes: Uint8Array, onProgress?: OnProgress) {
  const parts = partsOf(bytes);
  const total = sumOf([...parts.values()], (part) => part.size);
  let seen = 0;

  /** Throws at the part's end, if it is damaged. */
  async function* piecesOf(part: Part): AsyncGenerator<Uint8Array> {
    let [length, checksum] = [0, 0];
    for (const unpacked of unpack(part)) {
      for (let start = 0; start < unpacked.length; start += SLICE_LENGTH) {
        const piece = unpacked.subarray(start, start + SLICE_LENGTH);
        checksum = crc32(piece, checksum);
        length += piece.length;
        seen += Math.max(0, length - part.seen);
        part.seen = Math.max(length, part.seen);
        await onProgress?.(seen / total);
        yield piece;
      }
    }
    if (checksum !== part.checksum || length !== part.size) throw new Error('it is damaged');
    part.checked = true;
  }

  async function* pieces(name: string): AsyncGenerator<string> {
    for await (const piece of piecesOf(required(parts.get(name), name))) yield strFromU8(piece, true);
  }

  async function text(name: string): Promise<string> {
    let whole = '';
    for await (const piece of pieces(name)) whole += piece;
    return whole;
  }

  return {
    names: [...parts.keys()],
    pieces,
    text,
    /** Nothing that was read can be trusted before this has passed. */
    async checkRest(): Promise<void> {
      for (const part of parts.values()) {
        const rest = piecesOf(part);
        while (!part.checked) await rest.next();
      }
    },
    /** The whole zip, checked and stored again without compression. */
    async uncompressed(): Promise<Uint8Array> {
      const texts: Record<string, string> = {};
      for (const name of parts.keys()) texts[name] = await text(name);
      return zipOf(texts);
    },
  };
}
