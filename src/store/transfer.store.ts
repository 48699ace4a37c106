import { create } from 'zustand';

/** One QR code of the PC tool, or its file. Only the row reader looks inside a row. */
export interface TransferPart {
  v: 1 | 2;
  /** The same in all parts of one transfer. Other makers of this payload may leave it out. */
  id?: string;
  kind: 'items' | 'receipts' | 'sales';
  /** Counts from 1. */
  part: number;
  parts: number;
  rows: Record<string, unknown>[];
}

export type Transfer = Pick<TransferPart, 'kind' | 'rows'>;

interface TransferState {
  /** The parts scanned so far, all of one unfinished transfer. */
  collected: readonly TransferPart[];
  /** The last transfer that arrived whole. */
  received: Transfer | null;
}

export const useTransferStore = create<TransferState>(() => ({ collected: [], received: null }));
