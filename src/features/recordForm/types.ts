import type { Sql } from '@/database/connection';
import type { QuantityDraft } from '@/features/lots/quantityDraft';
import type { ScannedFill, UnbookedLot } from '@/features/scan/inForms';
import type { Match } from '@/features/scan/lookUp';
import type { Day } from '@/shared/utils/day';
import type { Ledger, StockRepository } from '@/stock/ports';
import type { DraftKind, DraftLine } from '@/stock/ports/drafts';
import type { RecordPlan, RecordRequest } from '@/stock/records/types';
import type { Money } from '@/stock/rules/value';
import type { CountAnswer, Item, Movement, Operation, OperationKind, Quantity } from '@/stock/types';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

export interface FormLine extends DraftLine, QuantityDraft {
  /** The quantity's text after the line's last scan. Null where no code was scanned for it. */
  scanned: string | null;
}

/** What every line of a record is judged by. */
export interface Terms {
  day: Day;
  today: Day;
  party: string | null;
  counted: CountAnswer | null;
  /** The record that the form amends. */
  amending: number | null;
}

/** How a line stands, by the rules that its command runs. */
export interface LineView<Request = unknown> {
  qty: Quantity | null;
  /** Its lots, in a short line or two. */
  summary: string[];
  /** What is still to be given. */
  missing: string | null;
  /** What is wrong with what was given. */
  fault: string | null;
  /** Worth a look, but no bar to saving. */
  warning: string | null;
  cost: Money | null;
  /** What the command is sent. Null while anything is missing or wrong. */
  request: Request | null;
}

export interface LineEntry<Line = FormLine, Facts = ItemFacts, Request = unknown> {
  line: Line;
  facts: Facts;
  view: LineView<Request>;
}

export interface Scan extends Omit<ScannedFill, 'itemId'> {
  item: Item;
  /** The lot in stock that it names, for an order. */
  lotId?: number;
  /** In place of `lotId`, where the book has none of that lot. */
  unbooked?: UnbookedLot;
  /** It has no barcode of its own, so it is another symbol of the label that was scanned last. */
  continues: boolean;
}

/** What a scan does to the lines. */
export interface Scanned<Line> {
  line: Line;
  /** The number of a line that has gone into `line`. */
  merged?: number;
  /** What this label has added. */
  qty: Quantity | null;
}

/** A stored record with its movements as they stand, and their items by id. */
export interface BookedGoods {
  record: Operation;
  movements: readonly Movement[];
  items: ReadonlyMap<number, Item>;
}

export type LineParams = Partial<Record<'itemId' | 'lockedLotId' | 'firstLotId' | 'lotNo' | 'expiry' | 'qty' | 'source', string>>;

/** All that differs between a delivery and an order, apart from the fields of a line. */
export interface FormKind<Line extends FormLine, Facts extends ItemFacts, Request> {
  kind: DraftKind;
  /** The operations that it can amend. */
  amends: readonly OperationKind[];
  readFacts(sql: Sql, itemIds: readonly number[], terms: Terms): Promise<Facts[]>;
  /** A line with nothing typed in it yet. */
  blankLine(base: FormLine, item: Item, lines: readonly Line[], terms: Terms): Line;
  /** The line that choosing this item again opens, if it does not start another. */
  lineFor(lines: readonly Line[], item: Item): Line | undefined;
  /** Fills in what a link gives. Null where its lot does not exist. */
  linkedLine(sql: Sql, blank: Line, item: Item, params: LineParams): Promise<Line | null>;
  /** A stored record's lines, as they stand. */
  bookedLines(sql: Sql, record: BookedGoods, lineOf: (itemId: number, qty: Quantity) => Line): Promise<Line[]>;
  readScan(sql: Sql, match: Match, lastItem: Item | null): Promise<Scan>;
  addScan(draft: RecordDraft<Line, Facts>, scan: Scan, blank: Line): Scanned<Line>;
  /** `earlier` is what the lines before it ask for of the same item. */
  view(line: Line, facts: Facts, terms: Terms, earlier: readonly Request[]): LineView<Request>;
  plan(repository: StockRepository, request: RecordRequest & { lines: Request[] }, terms: Terms): Promise<RecordPlan<unknown>>;
  book(ledger: Ledger, request: RecordRequest & { lines: Request[] }, terms: Terms): Promise<number>;
}
