import { readCountRecord, readRecordedLines } from '@/features/count/data/pastCounts.repository';
import { required } from '@/shared/utils/errors';
import { applyCount } from '@/stock/commands/applyCount';
import { enterCount } from '@/stock/commands/countEntry';
import { discardCount, startCount } from '@/stock/commands/countSession';
import type { Answer } from '@/stock/rules/count';
import { inUnits } from '@/stock/rules/quantity';

import type { LotRef, Steps } from '../stage';

export const steps: Steps = {
  startCount: ({ ledger }) => startCount(ledger, null),
  async count(stage, { item, lot, qty }: { item: string; lot: LotRef; qty: number | null }) {
    await enterCount(stage.ledger, await stage.identity(item, lot), qty === null ? null : await stage.steps(item, qty, 0));
  },
  async applyCount(stage, { counted, included, as }: { counted?: Answer; included?: string[]; as?: string }) {
    const operationId = await applyCount(stage.ledger, {
      included: included?.map(stage.recall),
      answerForAll: included ? 'before' : counted,
    });
    stage.remember(as, operationId);
    const differences = await stage.ledger.database.read(async (sql) =>
      readRecordedLines(sql, required(await readCountRecord(sql, operationId), 'applied count'), 'differences'),
    );
    return { adjusted: differences.map((line) => [line.itemName, line.lotNo, line.expiry, inUnits(line.difference, line)]) };
  },
  discardCount: ({ ledger }) => discardCount(ledger),
};
