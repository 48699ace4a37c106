import { formatInstant } from '@/shared/utils/day';
import { countOf, formatCost, formatNumber } from '@/shared/utils/numbers';
import type { GoodRow, PlannedReceipt } from '@/stock/import/plan';
import type { ImportTally } from '@/stock/import/tally';
import { FIELD_NAMES, type ImportList, type ItemValues } from '@/stock/import/types';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotName } from '@/stock/rules/lotIdentity';

export function kindWords({ kind }: Omit<ImportList, 'rows'>): { message: string; detail: string } {
  if (kind === 'items') {
    return { message: 'Item list', detail: 'It has no quantity column, so it adds and updates items and books no stock.' };
  }
  return kind === 'opening'
    ? { message: 'Opening stock', detail: 'Its quantities are stock on hand. They are never added to an item that has history.' }
    : { message: 'Receiving list', detail: 'It has a quantity column, so each row is booked as a receipt.' };
}

function receiptWords(receipt: PlannedReceipt, tracked: boolean): string {
  const { before, qty } = receipt;
  if (tracked && before === null) return `Starts ${lotName(receipt)} (${formatExpiry(receipt.expiry)})`;
  const target = tracked ? `${lotName(receipt)} (${formatExpiry(receipt.expiry)})` : 'stock';
  return `Adds to ${target}: ${formatNumber(before ?? 0)} → ${formatNumber((before ?? 0) + qty)}`;
}

function detailWords({ sku, ean13, gtin14, unit, unitsPerBox, safetyStock }: ItemValues): string[] {
  const perBox = unitsPerBox && `${formatNumber(unitsPerBox)} per box`;
  const safety = safetyStock && `safety stock ${formatNumber(safetyStock)}`;
  return [sku && `SKU ${sku}`, ean13, gtin14 && `case ${gtin14}`, unit, perBox, safety].flatMap((words) => words || []);
}

/** What a row does, a line for each thing. */
export function effectWords({ item, creates, changes, receipt, values }: GoodRow): string[] {
  const lines = [
    ...(creates ? [['New item', ...detailWords(values)].join(' · ')] : []),
    ...changes.map(({ field, from, to }) => `${FIELD_NAMES[field]}: ${from ?? 'none'} → ${to}`),
    ...(receipt ? [receiptWords(receipt, item.lotTracking)] : []),
    ...(values.unitCost === undefined ? [] : [`${FIELD_NAMES.unitCost}: ${formatCost(values.unitCost)}`]),
  ];
  return lines.length > 0 ? lines : ['Nothing changes'];
}

/** Names the earlier import, for the question that Apply puts. */
export function repeatWords(receipts: readonly PlannedReceipt[]): string {
  const times = receipts.flatMap((receipt) => receipt.repeatOf ?? []).sort();
  const when = `${times[0] === times.at(-1) ? 'on' : 'most recently on'} ${formatInstant(times.at(-1) ?? '')}`;
  return `${formatNumber(times.length)} of ${countOf(receipts.length, 'receipt')} came in with an earlier import, ${when}.`;
}

export function outcomeWords({ receipts, newLots, newItems, changedItems }: ImportTally): string {
  const parts = [
    receipts > 0 && `${countOf(receipts, 'receipt')} booked`,
    newLots > 0 && countOf(newLots, 'new lot'),
    newItems > 0 && countOf(newItems, 'new item'),
    changedItems > 0 && `${countOf(changedItems, 'item')} updated`,
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(', ')}.` : 'Every item was already as the list has it.';
}
