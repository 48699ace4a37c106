import { EXPORT_READ_SHARE } from '@/config/import';
import type { SqlLedger } from '@/database/repository';
import type { Files } from '@/services/files/types';
import { localDay } from '@/shared/utils/day';
import { partOf, type OnProgress } from '@/stock/import/steps';

import { readExport, type ExportKind } from './data/export.repository';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORDS: Record<ExportKind, { sheet: string; empty: string }> = {
  items: { sheet: 'Items', empty: 'There are no items yet. Add or import some first.' },
  stock: { sheet: 'Stock', empty: 'No lot holds stock. Receive some first.' },
};

/** Stops, and shares nothing, where `onProgress` throws. */
export async function shareExport(
  { database, clock }: SqlLedger,
  files: Files,
  what: ExportKind,
  onProgress?: OnProgress,
): Promise<void> {
  const table = await database.read((sql) => readExport(sql, what, partOf(onProgress, 0, EXPORT_READ_SHARE)));
  if (table.rows.length === 0) throw new Error(WORDS[what].empty);
  const { workbookBytes } = await import('@/features/import/sheetWork');
  const bytes = await workbookBytes(WORDS[what].sheet, table, partOf(onProgress, EXPORT_READ_SHARE, 1));
  await files.share(`${what}-${localDay(clock.now())}.xlsx`, XLSX_TYPE, (write) => write(bytes));
}
