import { foldText } from '@/shared/utils/text';
import type { ImportKind } from '@/stock/import/types';

import { NAMING_ROLES, ROLES, type Role } from './roles';

const RECEIVED = 'qty received, quantity received, received qty, received quantity, units received, received';
const SOLD = 'qty sold, quantity sold, sold qty, sold quantity, units sold, items sold, sold';
const IN_STOCK =
  'on hand, qty on hand, quantity on hand, on hand quantity, stock on hand, in stock, qty in stock, quantity in stock, ' +
  'units in stock, stock quantity, stock qty, stock level, current stock, opening stock';
const ORDER = 'order, order no, order number, order id, order ref, transaction id, transaction no, receipt number, receipt no';

/** The usual headings of each role. A later group counts only where no column has a heading of an earlier one. */
const HEADINGS: Partial<Record<Role, readonly string[]>> = {
  name: [
    'product name, item name, article name',
    'item, product, article, items, products, product title',
    'description, item description, product description, title',
  ],
  sku: [
    'sku code, sku no, item code, product code, stock code, article code',
    'item no, item number, article no, article number, product no, product number, part no, part number',
    'code, product id, item id',
  ],
  ean13: ['ean, ean code, ean8, barcode, barcode no, barcode number, upc, upca, upc code, ean upc, upc ean', 'gtin, gtin13'],
  gtin14: ['itf14, case barcode, outer barcode, case gtin'],
  unit: ['uom, unit of measure'],
  unitsPerBox: ['units per case, units box, pack size, case size, box size, qty per box, qty per case, per box, per case'],
  safetyStock: ['reorder level, reorder point, min stock, minimum stock, min stock level, min qty, minimum quantity, low stock'],
  category: ['product category, item category', 'department, product group'],
  fractional: ['sold by weight, by weight'],
  variant: ['variant name, variation, variation name'],
  lotNo: ['lot, lot number, lot code, batch, batch no, batch number, batch code, lot batch, batch lot'],
  expiry: [
    'expiry date, expiration, expiration date, expires, expires on, exp, exp date, ' +
      'best before, best before date, best before end, best by, best by date, bbd, bbe, use by, use by date',
  ],
  qty: [
    `quantity, qty delivered, quantity delivered, delivered qty, ${RECEIVED}, ${SOLD}, ${IN_STOCK}`,
    'units, stock, qty shipped, shipped',
  ],
  cases: ['boxes, cartons, no of cases, number of cases, case qty'],
  unitCost: ['cost per unit, cost price, purchase price'],
  memo: ['', 'note, notes, comment, comments, remarks'],
  supplier: ['supplier name, vendor, vendor name'],
  customer: ['customer name, client, buyer'],
  reference: [ORDER, 'ref, delivery note, delivery no, delivery note no, invoice, invoice no, invoice number'],
  day: ['delivery date, date delivered, date received, received date, sale date, ship date', 'date, order date, invoice date'],
  status: ['order status'],
  cancelled: ['canceled, cancelled at, void, voided'],
  saleType: ['event type, receipt type, transaction type', 'type', 'line type, document type, entry type, order type, event'],
};

const REMARK = /[([]([^()[\]]*)[)\]]/g;
/** Alone on a row, this is a title. */
const TITLE = /^(items|products)$/i;
const CASES = /^(box|case|carton)(e?s)?$/;
const MEASURE = /^(k?g|[mc]?l|lbs?|oz|kilos?|(kilo)?grams?|lit(re|er)s?)$/;
/** Remarks that say nothing of what is counted. */
const NO_UNIT = /^(\W*|required|optional|total|net|no\.?|number|received|delivered|ordered|sold|actual)$/;

/** A heading without case, accents, spaces or punctuation. */
export const spelling = (heading: string): string => foldText(heading).replace(/[^\p{L}\d]/gu, '');

/** The same without its remarks in brackets, such as a date's format or a shop's name. */
export const keyOf = (heading: string): string => spelling(heading.replace(REMARK, ''));

const keysIn = (list: string) => list.split(',').map(keyOf).filter(Boolean);
const isAmong = (list: string) => Set.prototype.has.bind(new Set(keysIn(list)));

const MEANINGS = new Map(
  ROLES.flatMap((role) =>
    (HEADINGS[role] ?? ['']).flatMap((group, rank) =>
      keysIn(rank === 0 ? `${role},${group}` : group).map((key) => [key, { role, rank }] as const),
    ),
  ),
);

const [saysReceived, saysSold, saysInStock, saysOrder] = [
  isAmong(RECEIVED),
  isAmong(SOLD),
  isAmong(`${IN_STOCK}, stock`),
  isAmong(ORDER),
];

/** What a quantity's heading says that it counts: "kg" for "Quantity (kg)" and for "Menge in kg". */
export function unitIn(heading: string): string | undefined {
  const text = foldText(heading);
  const remark = [...text.matchAll(REMARK)]
    .at(-1)?.[1]
    ?.replace(/^\s*in /, '')
    .trim();
  const said = remark ?? text.split(/[ _/,]/).at(-1) ?? '';
  if (MEASURE.test(said) || CASES.test(said)) return said;
  // After "In stock" comes a shop's name. Any other remark could be a unit, so the plan must know it or refuse the row.
  return remark === undefined || NO_UNIT.test(remark) || saysInStock(keyOf(heading)) ? undefined : remark;
}

export const isMeasure = (unit: string): boolean => MEASURE.test(unit);

export function meaningOf(heading: string): { role: Role; rank: number } | undefined {
  const unit = unitIn(heading) ?? '';
  const bare = isMeasure(unit) ? heading.replace(/( in)?[ _/,]+\p{L}+$/iu, '') : heading;
  const meaning = MEANINGS.get(keyOf(heading)) ?? MEANINGS.get(keyOf(bare));
  return meaning?.role === 'qty' && CASES.test(unit) ? { ...meaning, role: 'cases' } : meaning;
}

/** "Weight (kg)" is a quantity on a delivery note, and a shipping weight in a list of items. */
export const isWeight = (heading: string): boolean => /^(net|total)?(weight(kg|g)?|kg)$/.test(keyOf(heading));

export const isOrderHeading = (heading: string): boolean => saysOrder(keyOf(heading));

/** The way that the goods went, where a quantity's heading says so. */
export function kindIn(heading: string): ImportKind | undefined {
  const key = keyOf(heading);
  return saysReceived(key) ? 'in' : saysSold(key) ? 'out' : saysInStock(key) ? 'opening' : undefined;
}

/** One of the headings that the app itself documents and exports. */
export const isOwnHeading = (heading: string): boolean => isOwn(spelling(heading));
const isOwn = isAmong(`${ROLES.join()}, onHand`);

/** How many roles these headings name. 0 where none of them tells which item a row is about. */
export function headerScore(headings: readonly string[]): number {
  if (TITLE.test(headings.join(''))) return 0;
  const roles = new Set(headings.flatMap((heading) => meaningOf(heading)?.role ?? []));
  return NAMING_ROLES.some((role) => roles.has(role)) ? roles.size : 0;
}
