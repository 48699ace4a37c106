import { EXPORT_PAGE_ITEMS } from '@/config/import';
import type { Database, Sql } from '@/database/connection';
import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import type { CellValue, Worksheet } from '@/features/spreadsheet/types';
import { formatDay, type Day } from '@/shared/utils/day';
import type { OnProgress } from '@/shared/utils/progress';
import { inUnits } from '@/stock/rules/quantity';
import { inCurrency, unitCostOf } from '@/stock/rules/value';
import type { Valued } from '@/stock/rules/valueHistory';

import { readValuePage, readValueSummary, type ValuedItem, type ValuedLot } from './data/value.repository';

// The quantity has a heading that no import reads, so this file cannot be booked as a delivery.
const HEADINGS = ['Item', 'SKU', 'Lot', 'Expiry', 'Held that day', 'Unit', 'Unit cost', 'Value', 'Note'];
const NOTES = { sellable: null, expired: 'Expired', held: 'On hold' };
/** A lot's value is written whole, so that the column adds up to the total. */
const LOT_DECIMALS = 7;

function lotRow(item: ValuedItem, { lotNo, expiry, qty, value, standing }: ValuedLot): CellValue[] {
  const money = value === null ? [null, null] : [unitCostOf(value, qty, item), inCurrency(value, LOT_DECIMALS)];
  const notes = [NOTES[standing], value === null && 'No cost', item.isSample && 'Sample'];
  return [item.name, item.sku, lotNo, expiry, inUnits(qty, item), item.unit, ...money, notes.filter(Boolean).join(', ')];
}

const totalRow = (name: string, { value, costed, uncosted }: Valued): CellValue[] => [
  name,
  costed === 0 && uncosted > 0 ? null : inCurrency(value),
  costed,
  uncosted,
];

async function readWorksheets(
  sql: Sql,
  [day, today]: [Day, Day?],
  currency: string | null,
  onProgress: OnProgress,
): Promise<Worksheet[]> {
  const { total, expired, held } = await readValueSummary(sql, day, today);
  const lots = total.costed + total.uncosted;
  if (lots === 0) throw new Error(`No lot held stock on ${formatDay(day)}. Choose another day.`);
  const rows: CellValue[][] = [];
  for (let items: ValuedItem[] = [], more = true; more; more = items.length >= EXPORT_PAGE_ITEMS) {
    items = await readValuePage(sql, { day, today, filter: 'all' }, items.at(-1) ?? null, EXPORT_PAGE_ITEMS);
    for (const item of items) for (const lot of item.lots) rows.push(lotRow(item, lot));
    await onProgress(rows.length / lots);
  }
  const valueHeading = currency ? `Value at cost (${currency})` : 'Value at cost';
  return [
    {
      name: 'Total',
      headings: [`Stock at the end of ${formatDay(day)}`, valueHeading, 'Lots with a cost', 'Lots without a cost'],
      rows: [totalRow('All stock', total), totalRow('Of which expired', expired), totalRow('Of which on hold', held)],
    },
    { name: 'Lots', headings: HEADINGS, dayColumns: ['Expiry'], rows },
  ];
}

/** The stock at the end of a day, with each lot's cost and value. */
export const valueWorkbook = (database: Database, day: Day, currency: string | null, today?: Day): WorkbookRequest => ({
  name: `stock-value-${day}`,
  worksheets: (onProgress) => database.read((sql) => readWorksheets(sql, [day, today], currency, onProgress)),
});
