import { EXPORT_PAGE_ITEMS } from '@/config/import';
import type { Sql } from '@/database/connection';
import { FEFO_ORDER } from '@/database/stores/lots';
import type { CellValue, Worksheet } from '@/features/spreadsheet/types';
import type { OnProgress } from '@/shared/utils/progress';
import { stepsPerUnit } from '@/stock/rules/quantity';

export type ExportKind = 'items' | 'stock';

const inUnits = (steps: string) => `iif(i.fractional, ${steps} * 1.0 / ${stepsPerUnit({ fractional: true })}, ${steps})`;

// Sample items would come back from the file as the owner's own.
const EXPORTED = 'i.archived = 0 AND i.is_sample = 0';

const ITEM_COLUMNS = {
  name: 'i.name',
  sku: 'i.sku',
  ean13: 'i.ean13',
  gtin14: 'i.gtin14',
  unit: 'i.unit',
  unitsPerBox: inUnits('i.units_per_box'),
  safetyStock: inUnits('i.safety_stock'),
  fractional: "iif(i.fractional, 'yes', 'no')",
  category: 'i.category',
};

const EXPORTS: Record<ExportKind, { columns: Record<string, string>; join: string; order: string }> = {
  items: { columns: ITEM_COLUMNS, join: '', order: '' },
  stock: {
    // "onHand" in place of "qty" is what keeps this file from being imported as a delivery.
    columns: { ...ITEM_COLUMNS, lotNo: 'l.lot_no', expiry: "ifnull(l.expiry, 'none')", onHand: inUnits('l.qty') },
    join: 'CROSS JOIN lots l ON l.item_id = i.id AND l.qty > 0',
    order: `, ${FEFO_ORDER}`,
  },
};

/** The owner's active items by name, or their lots that hold stock. Inside one `database.read`, all pages are of one moment. */
export async function readExport(
  sql: Sql,
  what: ExportKind,
  onProgress?: OnProgress,
): Promise<Pick<Worksheet, 'headings' | 'rows'>> {
  const { columns, join, order } = EXPORTS[what];
  const ends = await sql.all<{ nameKey: string }>(
    `SELECT name_key AS nameKey FROM (SELECT name_key, row_number() OVER (ORDER BY name_key) AS place FROM items i WHERE ${EXPORTED})
     WHERE place % :size = 0 ORDER BY place`,
    { size: EXPORT_PAGE_ITEMS },
  );
  const rows: CellValue[][] = [];
  for (let page = 0; page <= ends.length; page++) {
    // Of items that share a name, one without codes goes first: read back, it would otherwise match its namesake.
    // One JSON value crosses from SQLite much faster than as many rows. A blob sorts after any text.
    const found = await sql.first<{ rows: string }>(
      `SELECT json_group_array(json_array(${Object.values(columns).join(', ')})
         ORDER BY i.name_key, coalesce(i.sku, i.ean13, i.gtin14) IS NOT NULL, i.id${order}) AS rows
       FROM items i ${join} WHERE ${EXPORTED} AND i.name_key >= :from AND i.name_key < ifnull(:to, x'')`,
      { from: ends[page - 1]?.nameKey ?? '', to: ends[page]?.nameKey ?? null },
    );
    for (const row of JSON.parse(found?.rows ?? '[]') as CellValue[][]) rows.push(row);
    await onProgress?.((page + 1) / (ends.length + 1));
  }
  return { headings: Object.keys(columns), rows };
}
