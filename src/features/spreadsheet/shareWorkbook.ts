import type { Files } from '@/services/files/types';
import { letScreenDraw, partOf, type OnProgress } from '@/shared/utils/progress';
import { fileNameOf } from '@/shared/utils/text';

import { loadSheetJs } from './loadSheetJs';
import type { Worksheet } from './types';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** The part of the progress bar that reading the tables takes. */
const READ_SHARE = 0.5;

export interface WorkbookRequest {
  /** Without its extension. It may hold the user's own text, such as a lot number. */
  name: string;
  /** Reads the tables. Where there is nothing to share, it throws an error that says what to do. */
  worksheets(onProgress: OnProgress): Promise<readonly Worksheet[]>;
}

/** Offers tables as an xlsx file in the share sheet, and gives the file's name. Shares nothing where `onProgress` throws. */
export async function shareWorkbook(files: Files, request: WorkbookRequest, onProgress?: OnProgress): Promise<string> {
  const worksheets = await request.worksheets(partOf(onProgress, 0, READ_SHARE));
  const { workbookBytes } = await loadSheetJs();
  await onProgress?.(READ_SHARE);
  await letScreenDraw();
  const bytes = workbookBytes(worksheets);
  await onProgress?.(1);
  const fileName = `${fileNameOf(request.name)}.xlsx`;
  await files.share(fileName, XLSX_TYPE, (write) => write(bytes));
  return fileName;
}
