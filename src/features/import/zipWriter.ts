import { strToU8, Zip, ZipDeflate } from 'fflate/browser';

import { sumOf } from '@/shared/utils/numbers';

/** A zip whose parts are compressed as their text comes. The text has one character for each byte. */
export function zipWriter() {
  const pieces: Uint8Array[] = [];
  const zip = new Zip();
  const written = new Promise<void>((resolve, reject) => {
    zip.ondata = (error, piece, last) => {
      if (error) return reject(error);
      pieces.push(piece);
      if (last) resolve();
    };
  });
  return {
    part(name: string) {
      const part = new ZipDeflate(name, { level: 1 });
      zip.add(part);
      return (text: string, last = false) => part.push(strToU8(text, true), last);
    },
    async end(): Promise<Uint8Array> {
      zip.end();
      await written;
      const bytes = new Uint8Array(sumOf(pieces, (piece) => piece.length));
      let at = 0;
      for (const piece of pieces) {
        bytes.set(piece, at);
        at += piece.length;
      }
      return bytes;
    },
  };
}
