import { buf as crc32 } from 'crc-32';

import { MAX_BACKUP_LINE_BYTES } from '@/config/backup';
import type { PickedFile, WriteBytes } from '@/services/files/types';
import type { OnProgress } from '@/shared/utils/progress';

import { checksumLine } from './format';
import { cutOff, damaged } from './refusals';

const NEWLINE = 0x0a;

export function lineWriter(write: WriteBytes) {
  const encoder = new TextEncoder();
  let crc = 0;
  function line(text: string): Promise<void> {
    const bytes = encoder.encode(`${text}\n`);
    crc = crc32(bytes, crc);
    return write(bytes);
  }
  return { line, finish: () => line(checksumLine(crc)) };
}

function joined(pieces: readonly Uint8Array[], length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

/** Each line with its line break. */
async function* splitLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array, void> {
  let pieces: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length;) {
      const end = chunk.indexOf(NEWLINE, start) + 1;
      const piece = chunk.subarray(start, end || chunk.length);
      pieces.push(piece);
      length += piece.length;
      start += piece.length;
      if (length > MAX_BACKUP_LINE_BYTES) throw damaged('one of its parts is far too long');
      if (end === 0) break;
      yield joined(pieces, length);
      pieces = [];
      length = 0;
    }
  }
}

export type LineReader = ReturnType<typeof lineReader>;

export function lineReader(file: PickedFile, onProgress: OnProgress) {
  const lines = splitLines(file.chunks());
  const decoder = new TextDecoder();
  /** Of the lines that have been handed out. */
  let read = { crc: 0, position: 0 };
  async function readNext() {
    const { value: bytes } = await lines.next();
    if (!bytes) throw cutOff();
    return { text: decoder.decode(bytes.subarray(0, -1)), crc: crc32(bytes, read.crc), position: read.position + bytes.length };
  }
  let ahead: ReturnType<typeof readNext> | undefined;
  async function line(): Promise<string> {
    const { text, ...upToHere } = await (ahead ?? readNext());
    ahead = undefined;
    read = upToHere;
    await onProgress(read.position / file.size);
    return text;
  }
  return {
    line,
    /** What `line` will give next. */
    peek: async () => (await (ahead ??= readNext())).text,
    /** Refuses a file that does not end here, with the checksum of all that was read. */
    async finish() {
      const expected = checksumLine(read.crc);
      if ((await line()) !== expected || read.position !== file.size) throw damaged('its content has changed since it was made');
    },
    close: () => lines.return(),
  };
}
