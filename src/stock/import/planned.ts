import type { Day } from '@/shared/utils/day';

import type { Absorbed } from '../records/types';
import type { Refusal } from '../refusal';
import type { ItemDetails, ItemLotIdentity, Quantity } from '../types';
import type { Field, ImportRow } from './types';

/** The details of an item that a list can change. */
export const LISTED_DETAILS = [
  'name',
  'sku',
  'ean13',
  'gtin14',
  'unit',
  'fractional',
  'category',
  'unitsPerBox',
  'safetyStock',
  'packs',
] as const;

export type ListedDetails = Pick<ItemDetails, (typeof LISTED_DETAILS)[number]>;

/** An item as the rows so far have left it. One that the import creates has a negative id. */
export interface DraftItem extends ItemDetails {
  id: number;
  archived: boolean;
  isSample: boolean;
}

/** What a row does to its item. */
export interface ItemStep {
  item: DraftItem;
  creates: boolean;
  /** The details that it changes, as they were and as they will be. */
  from: Partial<ListedDetails>;
  to: Partial<ListedDetails>;
}

export interface PlannedReceipt extends ItemLotIdentity {
  qty: Quantity;
  unitCost?: number;
  memo?: string;
  /** What the lot holds before this row; null where the row starts it. */
  before: Quantity | null;
  /** A hold covers its lot number. */
  held?: boolean;
}

/** A delivery or an order, as the list's rows make it up. */
export interface ListedRecord {
  /** Tells it from the list's other records. */
  key: string;
  party?: string;
  reference?: string;
  day: Day;
  /** It brings sold goods back. */
  returns?: boolean;
}

interface RowInPlan extends ImportRow {
  record?: ListedRecord;
  /** The owner has said what this row means, now or in an earlier import. */
  chosen?: boolean;
  /** When the same was booked before. */
  repeatOf?: string;
  /** Its order's number is in the ledger already. */
  booked?: boolean;
}

export interface GoodRow extends RowInPlan, ItemStep {
  /** `new` creates an item or a lot. */
  status: 'new' | 'update' | 'unchanged';
  /** It creates an item with a name that another one has. */
  namesake?: boolean;
  receipt?: PlannedReceipt;
  /** What goes out; negative for a return. */
  shipped?: Quantity;
  /** What an earlier list gave as this item's total for the day. `shipped` is then only the difference. */
  earlierTotal?: Quantity;
}

/** What would mend a row: another item, the size of its pack, or a value for a field. */
export type Mend = 'item' | 'packSize' | Field;

export interface UnusedRow extends RowInPlan {
  status: 'error' | 'leftOut';
  reason: string;
  mend?: Mend;
  /** The item that it was matched to, if it came that far. */
  item?: DraftItem;
  /** It is sound, but another row of its order is not. */
  heldBack?: boolean;
}

export type PlannedRow = GoodRow | UnusedRow;

/** What the list leaves to the owner. Apply waits for each answer. */
export interface ImportQuestions {
  /** How many rows of opening stock lack a date, and whether the list has none at all. */
  undated?: { rows: number; all: boolean };
  /** An earlier day whose totals the list may be, though it names no day and so would be booked in full today. */
  likelyDay?: Day;
  /** When each repeated row was first booked. */
  repeats?: string[];
  /** Some of those are a day's totals that have changed. */
  totals?: boolean;
  /** The day of a count that may already include these goods. */
  counted?: Day;
}

/** A booked order that the list no longer agrees with. Only the owner knows whether its goods left, so it stays as booked. */
export interface OutdatedOrder {
  id: number;
  reference: string;
  now: 'cancelled' | 'changed' | 'refundChanged';
  /** What the list has for it now; null where a row could not be read. */
  goods: { item: DraftItem; qty: Quantity }[] | null;
}

export interface ImportPlan {
  rows: PlannedRow[];
  questions: ImportQuestions;
  absorbed: Absorbed[];
  outdated: OutdatedOrder[];
}

/** Why a row looks like something that is booked already. */
export interface Repeat {
  /** When that was booked. */
  at: string;
  /** What to say of the row, where it is not simply the same. */
  reason?: string;
  /** Where the row is a day's total that has changed: the earlier total, as a share of the row's. */
  share?: number;
}

export const isGood = (row: PlannedRow): row is GoodRow => row.status !== 'error' && row.status !== 'leftOut';

export function unused(row: RowInPlan & { item?: DraftItem }, status: UnusedRow['status'], reason: string): UnusedRow {
  const { line, label, values, record, chosen, repeatOf, item } = row;
  return { line, label, values, record, chosen, repeatOf, item, status, reason };
}

/** A refusal's `field` says what would mend the row. */
export function refused(row: RowInPlan & { item?: DraftItem }, refusal: Refusal, mend?: Mend): UnusedRow {
  return { ...unused(row, 'error', refusal.message), mend: mend ?? (refusal.details.field as Mend | undefined) };
}
