import type { Day } from '@/shared/utils/day';

/** A whole number of steps: of one unit for a whole item, of a thousandth for a fractional one. */
export type Quantity = number;

/** How an item's quantities are shown and read. */
export interface Measure {
  unit: string;
  /** Sold by weight or volume, to three decimals. */
  fractional: boolean;
}

/** What the owner says about an item. */
export interface ItemDetails extends Measure {
  name: string;
  sku: string | null;
  /** The retail barcode, padded to 13 digits. */
  ean13: string | null;
  /** The case barcode, padded to 14 digits. */
  gtin14: string | null;
  unitsPerBox: number | null;
  safetyStock: number;
  lotTracking: boolean;
  /** A file name in the photo folder. */
  photo: string | null;
  note: string | null;
}

export interface Item extends ItemDetails {
  id: number;
  archived: boolean;
  isSample: boolean;
  /** The sum of its lots, expired ones included. */
  onHand: number;
}

/** What tells one lot of an item from another. A null expiry is a confirmed "no expiry". */
export interface LotIdentity {
  lotNo: string;
  expiry: Day | null;
}

export interface ItemLotIdentity extends LotIdentity {
  itemId: number;
}

export interface Lot extends ItemLotIdentity {
  id: number;
  qty: number;
  receivedAt: string;
  /** The lot that took this one over, until this one holds stock again. */
  mergedInto: number | null;
}

export type MovementType = 'RECEIVE' | 'SHIP' | 'ADJUST';
export type Source = 'MANUAL' | 'SCAN' | 'IMPORT' | 'COUNT';
export type WriteOffReason = 'EXPIRED' | 'DAMAGED' | 'OWN_USE' | 'RETURNED' | 'RECALL';
export type OperationKind = 'RECEIVE' | 'SHIP' | 'WRITE_OFF' | 'CORRECT' | 'MERGE' | 'COUNT' | 'IMPORT' | 'UNDO';

/** One user action. Its movements are shown together and undone together. */
export interface Operation {
  id: number;
  kind: OperationKind;
  at: string;
  undoneBy: number | null;
}

export interface MovementDetails {
  type: MovementType;
  /** Signed: stock in is positive. */
  qty: number;
  source: Source;
  unitCost?: number | null;
  memo?: string | null;
  reason?: WriteOffReason | null;
  /** The lot that FEFO proposed, where the user took this one in its place. */
  proposedLotId?: number | null;
  /** The movement that this one undoes. */
  reversesId?: number | null;
}

export interface Movement extends Required<MovementDetails> {
  id: number;
  itemId: number;
  lotId: number;
}

export interface Correction {
  itemId: number;
  lotId: number;
  from: LotIdentity;
  to: LotIdentity;
  /** Set where `to` was another lot's identity, so the stock moved there. */
  mergedInto: number | null;
}

/** The part of a request that every command which books an operation takes. */
export interface Booking {
  /** Made once per filled-in form. A second request with the same key books nothing. */
  key?: string;
}
