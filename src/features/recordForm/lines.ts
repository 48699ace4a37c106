import { readQuantityDraft, type QuantityDraft } from '@/features/lots/quantityDraft';
import { countOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';
import { formatAmount, quantityText } from '@/stock/rules/quantity';
import type { Item, Quantity } from '@/stock/types';

import type { FormLine, LineEntry } from './types';

export function baseLine(number: number, item: Item): FormLine {
  return { number, itemId: item.id, qty: '', boxes: null, scanned: null };
}

export const typedQuantity = (qty: Quantity, item: Item): QuantityDraft => ({ qty: quantityText(qty, item), boxes: null });

/** A line's quantity with `more` added. Text that is no quantity is refused, and never replaced. */
export function addedTo(line: QuantityDraft, item: Item, more: Quantity | null): QuantityDraft {
  if (!more) return { qty: line.qty, boxes: line.boxes };
  const qty = readQuantityDraft(line, item, 0);
  if (qty instanceof Refusal) throw new Refusal(qty.code, `${item.name}: ${qty.message}`);
  return typedQuantity(Math.max((qty ?? 0) + more, 0), item);
}

/** A scan on a line's own screen may set its quantity, unless the owner has typed one. */
export const takesScannedQuantity = ({ qty, boxes, scanned }: FormLine): boolean =>
  boxes ? boxes.boxes === '' && boxes.loose === '' : qty === '' || qty === scanned;

export const asScanned = <Line extends FormLine>(line: Line): Line => ({
  ...line,
  scanned: takesScannedQuantity(line) ? line.qty : '',
});

/** A line with a quantity that a scan gave it. */
export const withScanned = <Line extends FormLine>(line: Line, quantity: QuantityDraft): Line => ({
  ...line,
  ...quantity,
  scanned: quantity.qty,
});

/** "Line 3, Olive oil". */
export const lineName = (entries: readonly LineEntry[], entry: LineEntry): string =>
  `Line ${entries.indexOf(entry) + 1}, ${entry.facts.item.name}`;

const UNITS_NAMED = 3;

/** The running total. Each unit has its own sum, and the cost is that of the lines that have one. */
export function totalOf(entries: readonly LineEntry[]) {
  const sums = new Map<string, { qty: Quantity; item: Item }>();
  let [cost, costed] = [0, 0];
  for (const { facts, view } of entries) {
    const { item } = facts;
    const measure = `${item.fractional} ${item.unit}`;
    if (view.qty !== null) sums.set(measure, { item, qty: (sums.get(measure)?.qty ?? 0) + view.qty });
    if (view.cost !== null) [cost, costed] = [cost + view.cost, costed + 1];
  }
  const amounts = sums.size > UNITS_NAMED ? [] : [...sums.values()].map(({ qty, item }) => formatAmount(qty, item));
  return {
    words: [countOf(entries.length, 'line'), amounts.join(' + ')].filter(Boolean).join(' · '),
    cost: costed > 0 ? cost : null,
    uncosted: entries.length - costed,
  };
}
