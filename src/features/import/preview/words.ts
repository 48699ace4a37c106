import { formatDay, formatInstant } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { countedIn, stepsInOne } from '@/stock/import/amounts';
import type { GoodRow, ListedDetails, ListedRecord, PlannedReceipt } from '@/stock/import/planned';
import type { ImportTally } from '@/stock/import/tally';
import { FIELD_NAMES, type ImportKind } from '@/stock/import/types';
import { formatExpiry } from '@/stock/rules/expiry';
import { printedBarcode } from '@/stock/rules/gtin';
import { lotName } from '@/stock/rules/lotIdentity';
import { moneyFormat } from '@/stock/rules/money';
import { formatAmount, formatQuantity, stepsPerUnit } from '@/stock/rules/quantity';
import type { Measure } from '@/stock/types';

function receiptWords(receipt: PlannedReceipt, { item }: GoodRow): string {
  const { before, qty } = receipt;
  const lot = `${lotName({ lotNo: receipt.lotNo })} (${formatExpiry(receipt.expiry)})`;
  if (item.lotTracking && before === null) return `Starts ${lot}`;
  return `Adds to ${item.lotTracking ? lot : 'stock'}: ${formatQuantity(before ?? 0, item)} → ${formatQuantity((before ?? 0) + qty, item)}`;
}

function shown(field: keyof ListedDetails, value: ListedDetails[keyof ListedDetails] | undefined, measure: Measure): string {
  if (value === null || value === undefined) return 'none';
  if (typeof value === 'number') return formatQuantity(value, measure);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return field === 'ean13' || field === 'gtin14' ? printedBarcode(String(value)) : String(value);
}

function changeWords({ item, from, to }: GoodRow): string[] {
  const earlier = { ...item, ...from };
  const added = to.packs?.slice(earlier.packs.length) ?? [];
  return [
    ...(Object.keys(to) as (keyof ListedDetails)[]).flatMap((field) =>
      field === 'packs' ? [] : `${FIELD_NAMES[field]}: ${shown(field, from[field], earlier)} → ${shown(field, to[field], item)}`,
    ),
    ...added.map(({ name, size }) => `New pack: one ${name} holds ${formatAmount(size ?? 0, item)}`),
  ];
}

function newItemWords({ item }: GoodRow): string {
  const { sku, ean13, gtin14, unit, fractional, unitsPerBox, safetyStock, category } = item;
  return [
    'New item',
    sku && `SKU ${sku}`,
    ean13 && printedBarcode(ean13),
    gtin14 && `case ${printedBarcode(gtin14)}`,
    unit !== 'ea' && (fractional ? `${unit}, with decimals` : unit),
    unitsPerBox && `${formatQuantity(unitsPerBox, item)} per box`,
    safetyStock && `safety stock ${formatQuantity(safetyStock, item)}`,
    category,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What the list itself says, where that was converted. */
function listedAmount({ values, item, receipt, shipped }: GoodRow): string | false {
  const word = countedIn(values, item);
  const converted = Boolean(receipt ?? shipped) && stepsInOne(word, item) !== stepsPerUnit(item);
  return converted && `Listed as ${Math.abs(values.qty ?? values.cases ?? 0)} ${word}`;
}

/** What a row does, a line for each thing. */
export function effectWords(row: GoodRow): string[] {
  const { receipt, item } = row;
  return [
    row.status === 'unchanged' && 'Nothing changes',
    row.chosen && `Your choice for “${row.label}”`,
    row.creates && newItemWords(row),
    ...changeWords(row),
    listedAmount(row),
    receipt && receiptWords(receipt, row),
    receipt?.unitCost !== undefined && `Cost per ${item.unit}: ${moneyFormat(null).cost(receipt.unitCost)}`,
    row.earlierTotal !== undefined &&
      `Only the difference: ${formatAmount(Math.abs(row.earlierTotal), item)} were booked for this day`,
    (row.shipped ?? 0) < 0 && 'Back into the lots last shipped',
  ].flatMap((line) => line || []);
}

/** "Order 1001 · Corner Café · 9 Mar 2027". */
export function recordTitle({ party, reference, day, returns }: ListedRecord, kind: ImportKind): string {
  const noun = kind === 'in' ? 'Delivery' : returns ? 'Return' : reference ? 'Order' : 'Sales';
  return [reference ? `${noun} ${reference}` : noun, party, formatDay(day)].filter(Boolean).join(' · ');
}

/** Says when the repeated rows were first booked, given each one's time. */
export function repeatWords(times: readonly string[]): string {
  const sorted = [...times].sort();
  const when = `${sorted[0] === sorted.at(-1) ? 'on' : 'most recently on'} ${formatInstant(sorted.at(-1) ?? '')}`;
  return `${countOf(times.length, 'row')} booked before, ${when}.`;
}

export function outcomeWords(
  { deliveries, orders, returns, newLots, newItems, changedItems }: ImportTally,
  kind: ImportKind,
): string {
  const parts = [
    kind === 'in' && deliveries > 0 && countOf(deliveries, 'delivery', 'deliveries'),
    orders > 0 && countOf(orders, 'order'),
    returns > 0 && countOf(returns, 'return'),
    newLots > 0 && countOf(newLots, 'new lot'),
    newItems > 0 && countOf(newItems, 'new item'),
    changedItems > 0 && `${countOf(changedItems, 'item')} updated`,
  ];
  return parts.filter(Boolean).join(', ');
}
