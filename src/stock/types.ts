import type { Day } from '@/shared/utils/day';

/** A whole number of steps: of one unit for a whole item, of a thousandth for a fractional one. */
export type Quantity = number;

/** How an item's quantities are shown and read. */
export interface Measure {
  unit: string;
  /** Sold by weight or volume, to three decimals. */
  fractional: boolean;
}

/** A way in which an item is packed or marked. It has a size, a barcode, or both. */
export interface Pack {
  /** May be empty. */
  name: string;
  size: Quantity | null;
  /** Padded to 14 digits. */
  gtin: string | null;
}

/** What the owner says about an item. */
export interface ItemDetails extends Measure {
  name: string;
  sku: string | null;
  /** The retail barcode, padded to 13 digits. */
  ean13: string | null;
  /** The case barcode, padded to 14 digits. */
  gtin14: string | null;
  unitsPerBox: Quantity | null;
  /** Those beyond the barcode, and the case barcode with its units per box. */
  packs: Pack[];
  category: string | null;
  safetyStock: Quantity;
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
  /** The day of its first receipt. */
  receivedOn: Day;
  /** 1 while a hold covers it. */
  held: number;
  /** The lot that took this one over, until this one holds stock again. */
  mergedInto: number | null;
}

export type MovementType = 'RECEIVE' | 'SHIP' | 'ADJUST';
export type Source = 'MANUAL' | 'SCAN' | 'IMPORT' | 'COUNT';
export type WriteOffReason = 'EXPIRED' | 'DAMAGED' | 'OWN_USE' | 'RETURNED' | 'RECALL';
/** A delivery is a RECEIVE, and an order a SHIP. An IMPORT holds records, or in older ledgers the receipts themselves. */
export type OperationKind =
  'RECEIVE' | 'SHIP' | 'OPENING' | 'RETURN' | 'AMEND' | 'WRITE_OFF' | 'CORRECT' | 'MERGE' | 'COUNT' | 'IMPORT' | 'UNDO';

/** The figure of a report that a movement belongs to. */
export type Flow = 'IN' | 'OUT' | 'WASTE' | 'COUNT' | 'OPENING' | 'MERGE';

/** `before` is "I counted before this", and `after` is "My count already includes it". */
export type CountAnswer = 'before' | 'after';

export interface RecordDetails {
  /** The supplier's or customer's name. */
  party: string | null;
  reference: string | null;
  note: string | null;
}

export interface Party {
  id: number;
  name: string;
  /** The least number of days that goods must have left for this customer. */
  minDays: number | null;
}

/** One user action. Its movements are shown together and undone together. */
export interface Operation extends RecordDetails {
  id: number;
  kind: OperationKind;
  /** When it was entered. */
  at: string;
  /** When the goods moved. */
  day: Day;
  /** The amendment that last changed the day. */
  datedBy: number | null;
  /** 1 where it was dated back or imported. */
  isLate: number;
  counted: CountAnswer | null;
  /** What it amends or undoes, or the order that it returns goods from. */
  parentId: number | null;
  importId: number | null;
  undoneBy: number | null;
}

export interface MovementDetails {
  type: MovementType;
  /** Signed: stock in is positive. */
  qty: number;
  source: Source;
  /** Where it is not that of its operation. */
  day?: Day;
  /** The operation that it counts for, where that is not the one that writes it. */
  recordId?: number;
  /** Its place in that record. */
  line?: number;
  unitCost?: number | null;
  memo?: string | null;
  reason?: WriteOffReason | null;
  /** 1 for opening stock. */
  isOpening?: number;
  /** The lot that FEFO proposed, where the user took this one in its place. */
  proposedLotId?: number | null;
  /** On a return: the order that the goods come back from. */
  orderId?: number | null;
  /** On a count's or a merge's late adjustment: the record that made it necessary. */
  offsetsId?: number | null;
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
