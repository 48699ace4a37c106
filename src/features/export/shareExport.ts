import type { SqlLedger } from '@/database/repository';
import type { Files } from '@/services/files/types';
import { localDay } from '@/shared/utils/day';

import { readExport, type ExportKind } from './data/export.repository';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORDS: Record<ExportKind, { sheet: string; empty: string }> = {
  items: { sheet: 'Items', empty: 'There are no items yet. Add or import some first.' },
  stock: { sheet: 'Stock', empty: 'No lot holds stock. Receive some first.' },
};

export async function shareExport({ database, clock }: SqlLedger, files: Files, what: ExportKind): Promise<void> {
  const table = await database.read((sql) => readExport(sql, what));
  if (table.rows.length === 0) throw new Error(WORDS[what].empty);
  const { workbookBytes } = await import('@/features/import/sheetWork');
  await files.share(`${what}-${localDay(clock.now())}.xlsx`, XLSX_TYPE, (write) =>
    write(workbookBytes(WORDS[what].sheet, table)),
  );
}
