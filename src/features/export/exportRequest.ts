import type { SqlLedger } from '@/database/repository';
import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import { localDay } from '@/shared/utils/day';

import { readExport, type ExportKind } from './data/export.repository';

const WORDS: Record<ExportKind, { name: string; empty: string }> = {
  items: { name: 'Items', empty: 'There are no items yet. Add or import some first.' },
  stock: { name: 'Stock', empty: 'No lot holds stock. Receive some first.' },
};

export function exportRequest({ database, clock }: SqlLedger, what: ExportKind): WorkbookRequest {
  return {
    name: `${what}-${localDay(clock.now())}`,
    async worksheets(onProgress) {
      const table = await database.read((sql) => readExport(sql, what, onProgress));
      if (table.rows.length === 0) throw new Error(WORDS[what].empty);
      return [{ name: WORDS[what].name, dayColumns: ['expiry'], ...table }];
    },
  };
}
