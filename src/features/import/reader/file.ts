import { MAX_IMPORT_MB } from '@/config/import';
import type { PickedFile } from '@/services/files/types';
import { accepted, Refusal } from '@/stock/refusal';

import { readPart } from '../transfer/payload';
import { readDelimited } from './delimited';
import { readTransfer } from './transfer';
import type { Source } from './types';
import { isWorkbook, readWorkbook } from './workbook';

export type ListFile = Pick<PickedFile, 'size' | 'bytes'>;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('malformed', 'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as xlsx.');
  }
}

function readToolFile(text: string): Source {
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
export async function readSource(file: ListFile, worksheet?: string): Promise<Source> {
  if (file.size > MAX_IMPORT_MB * 2 ** 20) {
    throw new Refusal('invalid-input', `This file is larger than ${MAX_IMPORT_MB} MB, the limit for one import. Split it.`);
  }
  const bytes = await file.bytes();
  if (isWorkbook(bytes)) return readWorkbook(bytes, worksheet);
  const text = textOf(bytes);
  return /^\s*\{/.test(text) ? readToolFile(text) : readDelimited(text);
}
