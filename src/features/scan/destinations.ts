import type { Href } from 'expo-router';

import type { Lot } from '@/stock/types';

import type { GoodsMatch, UnclaimedMatch } from './lookUp';
import { scanLine } from './scanLine';

/** What a scanned code hands to Receive, directly or by way of a new item. */
function scannedParams({ lotNo, expiry }: GoodsMatch) {
  return { ...(lotNo !== null && { lotNo }), ...(expiry !== null && { expiry }), source: 'SCAN' };
}

/** A product barcode opens its item. A GS1 code opens Receive, which asks for the item where the code names none. */
export function goodsDestination(match: GoodsMatch): Href {
  const { item, qty } = scanLine(match);
  if (match.kind === 'product' && item) return { pathname: '/item/[id]', params: { id: item.id, source: 'SCAN' } };
  return {
    pathname: '/receive',
    params: { ...(item && { itemId: item.id }), ...(qty !== null && { qty }), ...scannedParams(match) },
  };
}

/** The quantity depends on the item that is yet to be made, so what the code says of it goes along. */
export function newItemDestination(match: UnclaimedMatch) {
  const { gtin, count, countsPieces, weights } = match;
  return {
    pathname: '/item/edit' as const,
    params: { gtin, contents: JSON.stringify({ count, countsPieces, weights }), ...scannedParams(match) },
  } satisfies Href;
}

export type NewItemDestination = ReturnType<typeof newItemDestination>;

export function lotDestinations({ id, itemId }: Lot) {
  const locked = { itemId, lockedLotId: id, source: 'SCAN' };
  return {
    receive: { pathname: '/receive', params: locked },
    ship: { pathname: '/ship', params: locked },
    count: { pathname: '/count', params: { itemId, lotId: id } },
    history: { pathname: '/lot/[id]', params: { id } },
  } satisfies Record<string, Href>;
}
