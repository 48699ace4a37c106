import type { Day } from '@/shared/utils/day';

/** An item list, goods in, goods out, or stock that is already on hand. */
export type ImportKind = 'items' | 'in' | 'out' | 'opening';
export type ImportSource = 'FILE' | 'QR';

/**
 * A number as the list gives it, to at most 15 significant digits, so that its digits can be read back exactly. It is
 * not yet in steps: only the plan knows the item, and with it the unit and whether a fraction is allowed.
 */
export type Decimal = number;

/** What a row says, each value already through its field's rule. A blank cell gives no value. */
export interface RowValues {
  name?: string;
  sku?: string;
  ean13?: string;
  gtin14?: string;
  /** In an item list, the item's unit. Otherwise what `qty` counts: the unit cell, else the remark in the quantity's heading. */
  unit?: string;
  /** Sold by weight. Without a unit, a new item is then kept in kg. */
  fractional?: boolean;
  category?: string;
  /** The pack size: how much one case holds. */
  unitsPerBox?: Decimal;
  safetyStock?: Decimal;
  lotNo?: string;
  /** Null is "no expiry". */
  expiry?: Day | null;
  /** May be 0, a fraction or negative, which in goods out is a return. */
  qty?: Decimal;
  /** A number of cases, in place of `qty`. Where a row has both, `qty` is their total. */
  cases?: Decimal;
  /** Of one of what the quantity counts: of a case, where the row is in cases. */
  unitCost?: Decimal;
  /** Of one of the things in a case, in place of `unitCost`. */
  singleCost?: Decimal;
  memo?: string;
  /** The supplier of goods in, or the customer of goods out. One row of an order is enough to name it. */
  party?: string;
  /** The number of the order, transaction or delivery note. */
  reference?: string;
  /** When the goods moved. */
  day?: Day;
}

export type Field = keyof RowValues;

export const FIELD_NAMES: Record<Field, string> = {
  name: 'Name',
  sku: 'SKU',
  ean13: 'Barcode',
  gtin14: 'Case barcode',
  unit: 'Unit',
  fractional: 'Sold by weight',
  category: 'Category',
  unitsPerBox: 'Units per box',
  safetyStock: 'Safety stock',
  lotNo: 'Lot number',
  expiry: 'Expiry',
  qty: 'Quantity',
  cases: 'Cases',
  unitCost: 'Unit cost',
  singleCost: 'Cost of one in a case',
  memo: 'Memo',
  party: 'Supplier or customer',
  reference: 'Reference',
  day: 'Day',
};

export interface RowPlace {
  /** Its row number in the spreadsheet. No two rows of a list share one. */
  line: number;
  /** The name or code by which the owner will know the row. */
  label: string;
}

/** Why a row could not be read. With a field, giving that field a value in the preview mends it. */
export interface RowFault {
  field?: Field;
  message: string;
  /** The units between which the owner must choose, where the row and its heading disagree. */
  units?: readonly string[];
  /** The row is marked as a refund, so the quantity that mends it is a return. */
  refund?: true;
}

export interface ImportRow extends RowPlace {
  /** Every cell that could be read, in a row with faults too: it may be mended, and its order must be held back with it. */
  values: RowValues;
  /** Absent where the row was read whole. */
  faults?: readonly RowFault[];
}

export interface ImportList {
  kind: ImportKind;
  rows: readonly ImportRow[];
  /** The rows of goods out that were passed over as cancelled. Their order may have been booked before that. */
  cancelled?: readonly RowValues[];
}
