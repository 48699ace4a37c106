import { localDay } from '@/shared/utils/day';
import type { Clock, Ledger, NewId, StockRepository } from '@/stock/ports';

import type { Database, Sql } from './connection';
import { countStore } from './stores/counts';
import { draftStore } from './stores/drafts';
import { importStore } from './stores/imports';
import { itemStore } from './stores/items';
import { journalStore } from './stores/journal';
import { lotStore } from './stores/lots';
import { markStore } from './stores/marks';
import { noticeStore } from './stores/notices';
import { partyStore } from './stores/parties';
import { recordStore } from './stores/records';
import { rescaleStore } from './stores/rescale';
import { sampleStore } from './stores/samples';
import { valueNewMovements } from './sums/values';

export function repositoryOn(sql: Sql): StockRepository {
  return {
    items: itemStore(sql),
    lots: lotStore(sql),
    journal: journalStore(sql),
    records: recordStore(sql),
    parties: partyStore(sql),
    counts: countStore(sql),
    imports: importStore(sql),
    notices: noticeStore(sql),
    marks: markStore(sql),
    samples: sampleStore(sql),
    drafts: draftStore(sql),
    rescale: rescaleStore(sql),
  };
}

/** The ledger that commands take, with the database that reads take. */
export interface SqlLedger extends Ledger {
  database: Database;
  clock: Clock;
  newId: NewId;
}

export function ledgerOn(database: Database, clock: Clock, newId: NewId): SqlLedger {
  return {
    database,
    clock,
    newId,
    transact: (work, options) =>
      database.write(async (sql) => {
        const now = clock.now();
        const result = await work({ ...repositoryOn(sql), now: now.toISOString(), today: localDay(now), newId });
        await valueNewMovements(sql);
        return result;
      }, options),
  };
}
