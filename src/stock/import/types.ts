import type { Day } from '@/shared/utils/day';

export type ImportKind = 'ITEMS' | 'RECEIPTS';
export type ImportSource = 'FILE' | 'QR';

export interface ItemValues {
  name?: string;
  sku?: string;
  ean13?: string;
  gtin14?: string;
  unit?: string;
  unitsPerBox?: number;
  safetyStock?: number;
}

export const ITEM_FIELDS = ['name', 'sku', 'ean13', 'gtin14', 'unit', 'unitsPerBox', 'safetyStock'] as const;

/** What a row says, each value already through its field's rule. A blank cell gives no value; a null expiry is "no expiry". */
export interface RowValues extends ItemValues {
  lotNo?: string;
  expiry?: Day | null;
  qty?: number;
  unitCost?: number;
  memo?: string;
}

export const FIELD_NAMES: Record<keyof RowValues, string> = {
  name: 'Name',
  sku: 'SKU',
  ean13: 'Barcode',
  gtin14: 'Case barcode',
  unit: 'Unit',
  unitsPerBox: 'Units per box',
  safetyStock: 'Safety stock',
  lotNo: 'Lot number',
  expiry: 'Expiry',
  qty: 'Quantity',
  unitCost: 'Unit cost',
  memo: 'Memo',
};

export interface RowPlace {
  /** Its row number in the spreadsheet. */
  line: number;
  /** The name or code by which the owner will know the row. */
  label: string;
}

export type ImportRow = RowPlace & ({ values: RowValues } | { error: string });

export interface ImportList {
  kind: ImportKind;
  /** Its quantities are stock already on hand, which is booked only for items without history. */
  opening: boolean;
  rows: readonly ImportRow[];
}
