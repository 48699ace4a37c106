import { readCountRecord, readRecordedDifferences } from '@/features/count/data/pastCounts.repository';
import { required } from '@/shared/utils/errors';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { discardCount, startCount } from '@/stock/commands/countSession';
import type { Answer } from '@/stock/rules/count';

import type { LotRef, Steps } from '../stage';

export const steps: Steps = {
  startCount: ({ ledger }) => startCount(ledger, null),
  async count(stage, { item, lot, qty }: { item: string; lot: LotRef; qty: number | null }) {
    await enterCount(stage.ledger, await stage.identity(item, lot), qty);
  },
  async applyCount(stage, { counted, as }: { counted?: Answer; as?: string }) {
    const operationId = await applyCount(stage.ledger, { answerForAll: counted });
    stage.remember(as, operationId);
    const differences = await stage.ledger.database.read(async (sql) =>
      readRecordedDifferences(sql, required(await readCountRecord(sql, operationId), 'applied count')),
    );
    return { adjusted: differences.map((line) => [line.itemName, line.lotNo, line.expiry, line.difference]) };
  },
  discardCount: ({ ledger }) => discardCount(ledger),
};
