import type { WorkbookRequest } from '@/features/spreadsheet/shareWorkbook';
import { formatDay, type Day } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { formatAmount, inUnits } from '@/stock/rules/quantity';

import { orderedQty, type OrderLine } from './data/toOrder.repository';

/** One supplier's lines that have a quantity. */
export interface Order {
  supplier: string | null;
  day: Day;
  lines: OrderLine[];
}

function boxesOf(line: OrderLine): number | null {
  return line.unitsPerBox && orderedQty(line) % line.unitsPerBox === 0 ? orderedQty(line) / line.unitsPerBox : null;
}

export function orderText({ supplier, day, lines }: Order): string {
  const rows = lines.map((line) => {
    const boxes = boxesOf(line);
    const amount = formatAmount(orderedQty(line), line) + (boxes ? ` (${countOf(boxes, 'box', 'boxes')})` : '');
    return `• ${line.name}${line.sku ? ` [${line.sku}]` : ''}: ${amount}`;
  });
  return [`Order${supplier ? ` for ${supplier}` : ''}, ${formatDay(day)}`, ...rows].join('\n');
}

export const orderWorkbook = ({ supplier, day, lines }: Order): WorkbookRequest => ({
  name: ['order', day, supplier].filter(Boolean).join('-'),
  worksheets: async () => [
    {
      name: 'Order',
      headings: ['Item', 'SKU', 'To order', 'Unit', 'Full boxes'],
      rows: lines.map((line) => [line.name, line.sku, inUnits(orderedQty(line), line), line.unit, boxesOf(line)]),
    },
  ],
});
