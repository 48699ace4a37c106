import { MAX_IMPORT_MB, SLICE_LENGTH } from '@/config/import';
import type { PickedFile } from '@/services/files/types';
import type { OnProgress } from '@/stock/import/steps';
import { accepted, Refusal } from '@/stock/refusal';

import { readPart } from '../transfer/readPart';
import { readDelimited } from './delimited';
import { readTransfer } from './transfer';
import type { Table } from './types';
import { isWorkbook, readWorkbook } from './workbook';

/** In pieces, since a phone's decoder is written in JavaScript, and even joining 20 MB holds up the screen. */
async function textOf(bytes: Uint8Array, onProgress?: OnProgress): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces = [];
  try {
    for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
      const end = start + SLICE_LENGTH;
      pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      await onProgress?.(0);
    }
    return pieces;
  } catch {
    throw new Refusal('malformed', 'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as xlsx.');
  }
}

function readToolFile(text: string): Table {
  const part = accepted(
    readPart(text) ?? new Refusal('malformed', 'This is not a whole file of the PC tool. Save it again there.'),
  );
  if (part.parts > 1) {
    throw new Refusal(
      'malformed',
      `This file holds only part ${part.part} of ${part.parts}. Save the whole list in the PC tool.`,
    );
  }
  return readTransfer(part);
}

/** A workbook, delimited text or a file of the PC tool, told apart by content: a file from another app may have no name. */
export async function readTable(file: Pick<PickedFile, 'size' | 'bytes'>, onProgress?: OnProgress): Promise<Table> {
  if (file.size > MAX_IMPORT_MB * 2 ** 20) {
    throw new Refusal('invalid-input', `This file is larger than ${MAX_IMPORT_MB} MB, the limit for one import. Split it.`);
  }
  const bytes = await file.bytes();
  if (isWorkbook(bytes)) return readWorkbook(bytes, onProgress);
  const pieces = await textOf(bytes, onProgress);
  const first = pieces.find((piece) => piece.trim() !== '');
  if (!first) throw new Refusal('malformed', 'This file is empty.');
  return /^\s*\{/.test(first) ? readToolFile(pieces.join('')) : readDelimited(pieces, onProgress);
}
