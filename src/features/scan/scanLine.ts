import type { Day } from '@/shared/utils/day';
import { scannedQuantity } from '@/stock/rules/packs';
import type { Item, Quantity } from '@/stock/types';

import type { Match } from './lookUp';

/** What a scan fills into a line. Null is a part that the code does not give. */
export interface ScanLine {
  item: Item | null;
  lotNo: string | null;
  expiry: Day | null;
  qty: Quantity | null;
}

/** `openItem` is the form's item, which a code without a barcode is taken to be on. A lot label says nothing of how much. */
export function scanLine(match: Match, openItem: Item | null = null): ScanLine {
  if (match.kind === 'label') return { item: match.item, lotNo: match.lot.lotNo, expiry: match.lot.expiry, qty: null };
  const item = match.gtin === null ? openItem : match.item;
  return { item, lotNo: match.lotNo, expiry: match.expiry, qty: item && scannedQuantity(item, match) };
}
