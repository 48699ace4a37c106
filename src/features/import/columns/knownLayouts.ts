import type { ImportKind } from '@/stock/import/types';

import { keyOf } from './headings';
import type { Role } from './roles';

/** A row passes where its cell under each of these headings matches. */
export type RowTest = Record<string, RegExp>;

/** Another program's export. In a heading, `|` parts the spellings, best first, and a final `*` stands for a shop's name. */
export interface KnownLayout {
  name: string;
  kind: ImportKind;
  /** Headings that it always has, and that other lists do not have together. */
  marks: readonly string[];
  headings: Partial<Record<Role, string>>;
  /** Rows that are not about goods. */
  passOver?: readonly RowTest[];
  /** Rows whose name ends in its variant: "Olive oil - 500 ml". */
  variantInName?: RowTest;
  /** Names start with their SKU: "[007] Olive oil". */
  skuInName?: boolean;
  /** What is replaced in the text of a name or a category, in this order. */
  rewrite?: Partial<Record<'name' | 'category', readonly [RegExp, string][]>>;
}

const HTML_AMPERSAND: [RegExp, string] = [/&amp;/g, '&'];

const KNOWN_LAYOUTS: readonly KnownLayout[] = [
  {
    name: 'Shopify orders',
    kind: 'out',
    marks: ['Lineitem quantity', 'Lineitem name'],
    headings: {
      reference: 'Name',
      day: 'Created at',
      name: 'Lineitem name',
      sku: 'Lineitem sku',
      qty: 'Lineitem quantity',
      customer: 'Shipping Name|Billing Name',
      status: 'Financial Status',
      cancelled: 'Cancelled at',
    },
    passOver: [{ 'Lineitem name': /^(tip$|gift card\b)/i, 'Lineitem sku': /^$/ }],
    variantInName: { 'Lineitem name': / - / },
  },
  {
    name: 'Shopify products',
    kind: 'opening',
    marks: ['Handle|URL handle', 'Title', 'Option1 Value'],
    headings: {
      handle: 'Handle|URL handle',
      name: 'Title',
      variant: 'Option1 Value',
      variant2: 'Option2 Value',
      variant3: 'Option3 Value',
      sku: 'Variant SKU|SKU',
      ean13: 'Variant Barcode|Variant Barcodes|Barcode|Barcodes',
      qty: 'Variant Inventory Qty|Inventory quantity',
      unitCost: 'Cost per item',
      category: 'Type',
    },
  },
  {
    name: 'Square item sales',
    kind: 'out',
    marks: ['Item', 'Qty', 'Price Point Name'],
    headings: {
      day: 'Date',
      name: 'Item',
      variant: 'Price Point Name',
      sku: 'SKU',
      qty: 'Qty',
      unit: 'Unit',
      reference: 'Transaction ID',
      customer: 'Customer Name',
      saleType: 'Event Type',
    },
    passOver: [{ Item: /^custom amount$/i }, { 'Itemization Type': /gift card|service|custom amount/i }],
  },
  {
    name: 'Square item library',
    kind: 'opening',
    marks: ['Token|Reference Handle', 'Item Name', 'Variation Name'],
    headings: {
      name: 'Item Name',
      variant: 'Variation Name',
      sku: 'SKU',
      ean13: 'GTIN',
      unit: 'Unit and Precision',
      category: 'Reporting Category|Category|Categories',
      qty: 'Current Quantity*',
      safetyStock: 'Stock Alert Count*',
      unitCost: 'Default Unit Cost',
    },
    passOver: [{ Archived: /^y/i }, { 'Item Type': /service/i }],
  },
  {
    name: 'Loyverse items',
    kind: 'opening',
    marks: ['Handle', 'Name', 'Sold by weight'],
    headings: {
      handle: 'Handle',
      name: 'Name',
      variant: 'Option 1 value',
      variant2: 'Option 2 value',
      variant3: 'Option 3 value',
      sku: 'SKU|REF',
      ean13: 'Barcode',
      category: 'Category',
      fractional: 'Sold by weight',
      qty: 'In stock*',
      safetyStock: 'Low stock*',
      unitCost: 'Cost',
    },
  },
  {
    name: 'WooCommerce products',
    kind: 'opening',
    marks: ['Type', 'Name', 'Published', 'Regular price'],
    headings: {
      name: 'Name',
      sku: 'SKU',
      ean13: 'GTIN, UPC, EAN, or ISBN',
      category: 'Categories',
      qty: 'Stock',
      safetyStock: 'Low stock amount',
      unitCost: 'Cost of goods',
    },
    // Stock is kept either on a variable product or on its variations, which then say "parent".
    passOver: [{ Type: /grouped|external|virtual/i }, { Type: /variable/i, Stock: /^$/ }, { Stock: /^parent$/i }],
    variantInName: { Type: /variation/i },
    // Of several categories the first is kept. A comma within one has a backslash before it.
    rewrite: { name: [HTML_AMPERSAND], category: [HTML_AMPERSAND, [/([^\\]),.*/, '$1'], [/\\,/g, ',']] },
  },
  {
    name: 'Odoo lots',
    kind: 'opening',
    marks: ['Product', 'Lot/Serial Number'],
    headings: {
      name: 'Product',
      lotNo: 'Lot/Serial Number',
      expiry: 'Expiration Date|Best before Date',
      qty: 'On Hand Quantity|Inventoried Quantity|Quantity',
      unit: 'Unit of Measure|Unit',
      category: 'Product Category',
    },
    // A grouped export heads each group with its sum: "Olive oil (2)".
    passOver: [{ Product: /\(\d+\)$/, 'Lot/Serial Number': /^$/ }],
    skuInName: true,
  },
];

/** The columns under the first of the `wanted` spellings that any has. `keys` are the headings, each through `keyOf`. */
export function columnsUnder(wanted: string, keys: readonly string[]): number[] {
  const found = wanted.split('|').map((heading) => {
    const key = keyOf(heading);
    return keys.flatMap((other, index) => ((heading.endsWith('*') ? other.startsWith(key) : other === key) ? index : []));
  });
  return found.find((columns) => columns.length > 0) ?? [];
}

export function knownLayoutOf(headings: readonly string[]): KnownLayout | undefined {
  const keys = headings.map(keyOf);
  return KNOWN_LAYOUTS.find(({ marks }) => marks.every((mark) => columnsUnder(mark, keys).length > 0));
}
