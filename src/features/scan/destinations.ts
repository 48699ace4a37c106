import type { Href } from 'expo-router';

import type { Lot } from '@/stock/types';

import { barcodeLink } from './linkBarcode';
import type { GoodsMatch } from './lookUp';

/** What a scanned code hands to Receive, directly or by way of a new item. */
function scannedParams({ lotNo, expiry }: GoodsMatch) {
  return { ...(lotNo !== null && { lotNo }), ...(expiry !== null && { expiry }), source: 'SCAN' };
}

/** A product barcode opens its item. A GS1 code opens Receive, which asks for the item where the code names none. */
export function goodsDestination(match: GoodsMatch, itemId?: number): Href {
  if (match.kind === 'product' && itemId !== undefined) return { pathname: '/item/[id]', params: { id: itemId, source: 'SCAN' } };
  return { pathname: '/receive', params: { ...(itemId !== undefined && { itemId }), ...scannedParams(match) } };
}

export function newItemDestination(match: GoodsMatch, gtin: string): Href {
  const { field, value } = barcodeLink(gtin);
  return { pathname: '/item/edit', params: { [field]: value, ...scannedParams(match) } };
}

export function lotDestinations({ id, itemId }: Lot) {
  const locked = { itemId, lockedLotId: id, source: 'SCAN' };
  return {
    receive: { pathname: '/receive', params: locked },
    ship: { pathname: '/ship', params: locked },
    count: { pathname: '/count', params: { itemId, lotId: id } },
    history: { pathname: '/lot/[id]', params: { id } },
  } satisfies Record<string, Href>;
}
