import type { SqlLedger } from '@/database/repository';
import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import { localDay } from '@/shared/utils/day';
import { inUnits } from '@/stock/rules/quantity';
import { inCurrency } from '@/stock/rules/value';

import { readRecordedLines, type CountRecord } from './data/pastCounts.repository';

const sum = (quantities: readonly number[]) => quantities.reduce((total, qty) => total + qty, 0);

/** An applied count as a table: a row for each counted lot, and a column for each place where there are several. */
export function resultWorkbook({ database }: SqlLedger, record: CountRecord): WorkbookRequest {
  return {
    name: `count-${localDay(record.appliedAt)}${record.undoneBy === null ? '' : '-undone'}`,
    async worksheets() {
      const lines = await database.read((sql) => readRecordedLines(sql, record, 'all'));
      const places = [...new Set(lines.flatMap((line) => line.places.map(({ place }) => place)))];
      const rows = lines.map((line) => {
        const cell = (qty: number | null) => (qty === null ? null : inUnits(qty, line));
        const inPlace = (name: string) => line.places.filter(({ place }) => place === name).map(({ qty }) => qty);
        return [
          ...[line.itemName, line.sku, line.lotNo, line.expiry, line.unit, cell(line.bookQty)],
          ...places.map(inPlace).map((figures) => cell(figures.length > 0 ? sum(figures) : null)),
          ...[line.counted, sum(line.allowedFor), line.bookQty + line.difference, line.difference].map(cell),
          line.value === null ? null : inCurrency(line.value),
        ];
      });
      const headings = [
        ...['item', 'sku', 'lot', 'expiry', 'unit', 'book'],
        ...places.map((place) => `in ${place}`),
        ...['counted', 'moved since', 'result', 'difference', 'value of difference'],
      ];
      return [{ name: 'Count', headings, rows, dayColumns: ['expiry'] }];
    },
  };
}
