import { createStore } from 'zustand';

import type { Lot } from '@/stock/types';

export interface SplitDraft {
  qty: string;
  includeExpired: boolean;
  /** What the user typed in each row that they set, by lot id. */
  setRows: Record<number, string>;
  firstLotId?: number;
  locked: boolean;
  memo: string;
  /** A code chose one of the lots. */
  scanned: boolean;
}

export interface SplitActions {
  change(changes: Partial<SplitDraft>): void;
  setRow(lotId: number, text: string): void;
  /** Takes the whole shipment from one lot, as far as the lot goes. Without a quantity yet, ships all of the lot. */
  takeAllFrom(lot: Lot, qty: number | null): void;
  /** A scanned lot is filled first. One that was scanned before it keeps what it gave, unless that was everything. */
  putFirst(lot: Lot, earlier?: { lot: Lot; qty: number }): void;
  /** Moves a row's quantity onto another lot, which already gives `toQty`. */
  swap(from: Lot, fromQty: number, to: Lot, toQty: number): void;
}

/** The draft of one shipment. Each Ship form has its own. */
export function createSplitStore(initial: SplitDraft) {
  return createStore<SplitDraft & SplitActions>((set) => ({
    ...initial,
    change: (changes) => set(changes),
    setRow: (lotId, text) => set(({ setRows }) => ({ setRows: { ...setRows, [lotId]: text } })),
    takeAllFrom: (lot, qty) =>
      set({ qty: String(qty ?? lot.qty), setRows: { [lot.id]: String(Math.min(qty ?? lot.qty, lot.qty)) } }),
    putFirst: (lot, earlier) =>
      set(({ setRows, qty }) => {
        const kept = earlier && earlier.qty > 0 && earlier.qty < Number(qty) ? { [earlier.lot.id]: String(earlier.qty) } : {};
        const { [lot.id]: _, ...others } = { ...kept, ...setRows };
        return { firstLotId: lot.id, setRows: others, scanned: true };
      }),
    swap: (from, fromQty, to, toQty) =>
      set(({ setRows }) => ({ setRows: { ...setRows, [from.id]: '0', [to.id]: String(Math.min(fromQty + toQty, to.qty)) } })),
  }));
}
