import type { ImportKind } from '@/stock/import/types';

export const KIND_WORDS: Record<ImportKind, { name: string; detail: string }> = {
  items: { name: 'Item list', detail: 'It adds and updates items, and books no stock.' },
  in: { name: 'Goods in', detail: 'A delivery: its quantities are added to your stock.' },
  out: { name: 'Goods out', detail: 'Sales or orders: its quantities leave your stock, earliest expiry first.' },
  opening: {
    name: 'Opening stock',
    detail: 'What is on your shelves as you start. It is never added to an item that has moved.',
  },
};

export const KINDS = Object.keys(KIND_WORDS) as ImportKind[];
