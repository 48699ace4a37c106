import type { Sql } from '@/database/connection';
import { FEFO_ORDER } from '@/database/stores/lots';

export type ExportKind = 'items' | 'stock';
export type ExportValue = string | number | null;

export interface ExportTable {
  /** The headings that import reads. */
  headings: string[];
  rows: ExportValue[][];
}

const ITEM_COLUMNS = {
  name: 'i.name',
  sku: 'i.sku',
  ean13: 'i.ean13',
  gtin14: 'i.gtin14',
  unit: 'i.unit',
  unitsPerBox: 'i.units_per_box',
  safetyStock: 'i.safety_stock',
};

const EXPORTS: Record<ExportKind, { columns: Record<string, string>; join: string; order: string }> = {
  items: { columns: ITEM_COLUMNS, join: '', order: '' },
  stock: {
    // "onHand" in place of "qty" is what keeps this file from being imported as a delivery.
    columns: { ...ITEM_COLUMNS, lotNo: 'l.lot_no', expiry: "ifnull(l.expiry, 'none')", onHand: 'l.qty' },
    join: 'CROSS JOIN lots l ON l.item_id = i.id AND l.qty > 0',
    order: `, ${FEFO_ORDER}`,
  },
};

/** Active items by name, or their lots that hold stock. */
export async function readExport(sql: Sql, what: ExportKind): Promise<ExportTable> {
  const { columns, join, order } = EXPORTS[what];
  // Of items that share a name, one without codes goes first: read back, it would otherwise match its namesake.
  // One JSON value crosses from SQLite much faster than as many rows.
  const table = await sql.first<{ rows: string }>(
    `SELECT json_group_array(json_array(${Object.values(columns).join(', ')})
       ORDER BY i.name_key, coalesce(i.sku, i.ean13, i.gtin14) IS NOT NULL, i.id${order}) AS rows
     FROM items i ${join} WHERE i.archived = 0`,
  );
  return { headings: Object.keys(columns), rows: JSON.parse(table?.rows ?? '[]') as ExportValue[][] };
}
