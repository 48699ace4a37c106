import type { Day } from '@/shared/utils/day';

import type { Refusal } from '../refusal';
import type { LeftOut, Shelf, ShippedRow, Steering, Take } from '../rules/fefo';
import type { Booking, CountAnswer, Item, ItemLotIdentity, Lot, LotIdentity, Quantity, RecordDetails, Source } from '../types';

export interface RecordRequest extends Partial<RecordDetails>, Booking {
  /** Today if absent; on an amendment, the day that the record has. */
  day?: Day;
  /** Needed where the plan has `countedOn`, and ignored otherwise. */
  counted?: CountAnswer;
  source?: Source;
}

interface Line {
  itemId: number;
  qty: Quantity;
  memo?: string | null;
  source?: Source;
}

export interface DeliveryLine extends Line, ItemLotIdentity {
  unitCost?: number | null;
}

/** Lots that FEFO would leave out, and that may be taken all the same. */
export interface Leeway {
  includeExpired?: boolean;
  includeShort?: boolean;
}

export interface OrderLine extends Line, Steering, Leeway {
  /** The lots that were really taken. Without it, the line is split by FEFO and its steering. */
  takes?: readonly Take[];
  /** Stock on the shelf that the book lacks. It is booked first, as a count of its lot. */
  found?: readonly (LotIdentity & { qty: Quantity })[];
}

export interface DeliveryRequest extends RecordRequest {
  lines: readonly DeliveryLine[];
}

export interface OrderRequest extends RecordRequest, Leeway {
  lines: readonly OrderLine[];
}

/** Names the record whose request says what it should have been. */
export interface Amending {
  recordId: number;
}

/** A change that a count had already seen. It corrects that count's difference in place of today's stock. */
export interface Absorbed {
  lot: Lot;
  /** Signed: goods in are positive. */
  qty: Quantity;
  /** The count's day. */
  day: Day;
  /** What today's stock of the lot changes by all the same, as where a record is moved to the other side of the count. */
  change: Quantity;
}

/** What counts have to do with a record. */
export interface CountEffects {
  /** The day of a count that may or may not include the record, so that the request needs `counted`. */
  countedOn: Day | null;
  absorbed: Absorbed[];
}

/** What booking a record would do. A screen shows this, and the command works it out again. */
export interface RecordPlan<PlannedLine> extends CountEffects {
  day: Day;
  lines: PlannedLine[];
  /** The first reason why it cannot be booked. `details.line` names the line at fault, if any. */
  refusal: Refusal | null;
  /** The day of the last entry, where the clock is on an earlier one. */
  lastDay: Day | null;
}

export interface PlannedReceipt {
  item: Item | null;
  /** The stored lot that it adds to. Null where it starts one. */
  lot: Lot | null;
  /** A hold covers its lot number. */
  held: boolean;
  refusal: Refusal | null;
}

export interface PlannedShipment {
  item: Item | null;
  /** What the earlier lines have left. A lot that only `found` would start has a provisional id. */
  shelf: Shelf;
  /** The split, also where it is refused. */
  takes: readonly Take[];
  /** Empty where it is refused. */
  rows: ShippedRow[];
  available: Quantity;
  leftOut: LeftOut;
  refusal: Refusal | null;
}
