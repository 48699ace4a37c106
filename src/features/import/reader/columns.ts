import { foldText } from '@/shared/utils/text';
import { FIELD_NAMES, type RowValues } from '@/stock/import/types';

import { Question, type Answers } from './types';

export type Field = Exclude<keyof RowValues, 'fractional' | 'category' | 'cases' | 'party' | 'reference' | 'day'>;

/** Where each field is among a row's cells. */
export type Columns = Partial<Record<Field, number>>;

/** The headings of each field. A later group counts only where no column has a heading of an earlier one. */
const HEADINGS: Record<Field, readonly string[]> = {
  name: [
    'name, product name, item name, article name',
    'item, product, article, items, products, product title',
    'description, item description, product description, title',
  ],
  sku: [
    'sku, sku code, sku no, item code, product code, stock code, article code',
    'item no, item number, article no, article number, product no, product number, part no, part number',
    'code',
  ],
  ean13: [
    'ean13, ean, ean code, ean8, barcode, barcode no, barcode number, upc, upca, upc code, ean upc, upc ean',
    'gtin, gtin13',
  ],
  gtin14: ['gtin14, itf14, case barcode, outer barcode, case gtin'],
  unit: ['unit, uom, unit of measure'],
  unitsPerBox: ['units per box, units per case, units box, pack size, case size, box size, qty per box, qty per case, per box'],
  safetyStock: [
    'safety stock, reorder level, reorder point, min stock, minimum stock, min stock level, min qty, minimum quantity',
  ],
  lotNo: ['lot no, lot, lot number, lot code, batch, batch no, batch number, batch code, lot batch, batch lot'],
  expiry: [
    'expiry, expiry date, expiration, expiration date, expires, expires on, exp, exp date, ' +
      'best before, best before date, best before end, best by, best by date, bbd, bbe, use by, use by date',
  ],
  qty: [
    'qty, quantity, stock quantity, stock qty, on hand, qty on hand, quantity on hand, stock on hand, ' +
      'qty received, quantity received, received qty, qty delivered, quantity delivered, delivered qty',
  ],
  unitCost: ['unit cost, cost per unit, cost price, purchase price'],
  memo: ['memo', 'note, notes, comment, comments, remarks'],
};

export const FIELDS = Object.keys(HEADINGS) as Field[];
export const NAMING_FIELDS: readonly Field[] = ['name', 'sku', 'ean13', 'gtin14'];
export const RECEIPT_FIELDS: readonly Field[] = ['lotNo', 'expiry', 'qty', 'unitCost', 'memo'];

const REMARK = /[([][^)\]]*[)\]]/g;
// "Quantity (cases)" counts something else than units, so its remark is part of its meaning.
const OTHER_MEASURE = /box|case|carton|pallet/i;

function keyOf(heading: string): string {
  const plain = heading.replace(REMARK, (remark) => (OTHER_MEASURE.test(remark) ? remark : ''));
  return foldText(plain).replace(/[^\p{L}\d]/gu, '');
}

const MEANINGS = new Map(
  FIELDS.flatMap((field) =>
    HEADINGS[field].flatMap((group, rank) => group.split(',').map((heading) => [keyOf(heading), { field, rank }] as const)),
  ),
);

/** How many fields these headings name. 0 where none of them tells which item a row is about. */
export function headerScore(headings: readonly string[]): number {
  const fields = new Set(headings.flatMap((heading) => MEANINGS.get(keyOf(heading))?.field ?? []));
  return NAMING_FIELDS.some((field) => fields.has(field)) ? fields.size : 0;
}

/** Stock that is already there, as the stock export heads it, and not stock that arrives. */
export const isOnHand = (heading: string): boolean => keyOf(heading).includes('onhand');

/** "“Price”", or "column 6" for one without a heading. */
export const columnName = (heading: string | undefined, index: number): string =>
  heading ? `“${heading}”` : `column ${index + 1}`;

export function findColumns(headings: readonly string[], fields: readonly Field[], answers: Answers): Columns | Question {
  const meanings = headings.map((heading, index) => ({ ...MEANINGS.get(keyOf(heading)), heading, index }));
  const columns: Columns = {};
  for (const field of fields) {
    const named = meanings.filter((meaning) => meaning.field === field);
    const best = named.filter(({ rank = 0 }) => named.every((other) => rank <= (other.rank ?? 0)));
    const chosen = best.length === 1 ? best[0] : best.find(({ index }) => String(index) === answers[field]);
    if (chosen) columns[field] = chosen.index;
    else if (best.length > 0) {
      return new Question(
        field,
        `${FIELD_NAMES[field]} could be in more than one column. Which one should be read?`,
        best.map(({ heading, index }) => ({ value: String(index), label: `${heading} (column ${index + 1})` })),
      );
    }
  }
  return columns;
}
