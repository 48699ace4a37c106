import { MAX_EXPORTED_MOVEMENTS } from '@/config/reports';
import type { Database } from '@/database/connection';
import { REASON_WORDS } from '@/features/history/operationLooks';
import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import type { CellValue } from '@/features/spreadsheet/types';
import { formatNumber } from '@/shared/utils/numbers';
import { mapInSteps } from '@/shared/utils/progress';
import { inUnits } from '@/stock/rules/quantity';
import type { Flow } from '@/stock/types';

import { countMovements, readMovements, type ExportedMovement, type MovementQuery } from './data/movements.repository';

// The quantity has a heading that no import reads, so this file cannot be booked again.
const HEADINGS = [
  'Day',
  'Movement',
  'Customer or supplier',
  'Reference',
  'Item',
  'SKU',
  'Lot',
  'Expiry',
  'Stock change',
  'Unit',
  'Unit cost',
  'Memo',
];

const FLOW_WORDS: Record<Flow, string> = {
  IN: 'Received',
  OUT: 'Shipped',
  WASTE: 'Written off',
  COUNT: 'Count difference',
  OPENING: 'Opening stock',
  MERGE: 'Lots merged',
};

function wordsOf({ flow, reason, qty }: ExportedMovement): string {
  if (reason !== null) return flow === 'WASTE' ? `${FLOW_WORDS.WASTE}: ${REASON_WORDS[reason]}` : REASON_WORDS[reason];
  return flow === 'OUT' && qty > 0 ? 'Returned by customer' : FLOW_WORDS[flow];
}

function rowOf(m: ExportedMovement): CellValue[] {
  const note = [m.isSample && 'Sample', m.note].filter(Boolean).join(': ');
  return [m.day, wordsOf(m), m.party, m.reference, m.name, m.sku, m.lotNo, m.expiry, inUnits(m.qty, m), m.unit, m.unitCost, note];
}

/** Every movement of a period, as if each record had been right at first. */
export const movementsWorkbook = (database: Database, query: MovementQuery): WorkbookRequest => ({
  name: `movements-${query.period.from}-to-${query.period.to}`,
  async worksheets(onProgress) {
    const movements = await database.read(async (sql) => {
      const count = await countMovements(sql, query);
      if (count === 0) throw new Error('Nothing moved in this period. Choose another.');
      if (count <= MAX_EXPORTED_MOVEMENTS) return readMovements(sql, query);
      throw new Error(
        `This period has ${formatNumber(count)} movements, and one file takes ${formatNumber(MAX_EXPORTED_MOVEMENTS)}. Choose a shorter period.`,
      );
    });
    const rows = await mapInSteps(movements, rowOf, onProgress);
    return [{ name: 'Movements', headings: HEADINGS, dayColumns: ['Day', 'Expiry'], rows }];
  },
});
