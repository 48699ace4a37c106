import type { Day } from '@/shared/utils/day';

import type { CountStore } from './ports/counts';
import type { DraftStore } from './ports/drafts';
import type { ImportStore } from './ports/imports';
import type { ItemStore } from './ports/items';
import type { JournalStore } from './ports/journal';
import type { LotStore } from './ports/lots';
import type { MarkStore } from './ports/marks';
import type { SampleStore } from './ports/samples';
import type { NoticeStore } from './ports/notices';
import type { PartyStore, RecordStore } from './ports/records';
import type { RescaleStore } from './ports/rescale';

export interface Clock {
  now(): Date;
}

/** Makes a fresh UUID. */
export type NewId = () => string;

export interface StockRepository {
  items: ItemStore;
  lots: LotStore;
  journal: JournalStore;
  records: RecordStore;
  parties: PartyStore;
  counts: CountStore;
  imports: ImportStore;
  notices: NoticeStore;
  marks: MarkStore;
  samples: SampleStore;
  drafts: DraftStore;
  rescale: RescaleStore;
}

/** What a command works with. The time is read once, after the transaction has begun. */
export interface Transaction extends StockRepository {
  now: string;
  today: Day;
  newId: NewId;
}

export interface WriteOptions {
  /** Sends no change signal. For storing text as it is typed, where the screen already shows it. */
  quiet?: boolean;
}

export interface Ledger {
  /** Runs `work` alone, as one transaction: all of it is stored, or none. */
  transact<T>(work: (tx: Transaction) => Promise<T>, options?: WriteOptions): Promise<T>;
}
