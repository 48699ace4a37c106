import type { Item } from '@/stock/types';

interface BarcodeLink {
  field: 'ean13' | 'gtin14';
  /** As that field holds it. */
  value: string;
}

/** Where a GTIN goes on an item. A product barcode takes the case barcode's place sooner than push out the one it has. */
export function barcodeLink(gtin: string, item?: Pick<Item, 'ean13' | 'gtin14'>): BarcodeLink {
  const asProduct = gtin.startsWith('0') && !(item?.ean13 && !item.gtin14);
  return asProduct ? { field: 'ean13', value: gtin.slice(1) } : { field: 'gtin14', value: gtin };
}
