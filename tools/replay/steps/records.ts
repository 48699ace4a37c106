import { repositoryOn } from '@/database/repository';
import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { foldText } from '@/shared/utils/text';
import { amendDelivery, amendOrder } from '@/stock/commands/amend';
import { deliver } from '@/stock/commands/deliver';
import { hold, release } from '@/stock/commands/holds';
import { order } from '@/stock/commands/order';
import { saveParty } from '@/stock/commands/parties';
import { returnable, returnGoods } from '@/stock/commands/returnGoods';
import { traceLot, type TracedParty } from '@/stock/commands/trace';
import type { StockRepository } from '@/stock/ports';
import type { Leeway, RecordRequest } from '@/stock/records/types';
import { found } from '@/stock/refusal';
import { inUnits } from '@/stock/rules/quantity';

import { deliveryLine, orderLine, type LineStep } from '../lines';
import type { LotRef, Stage, Steps } from '../stage';

interface RecordStep extends Pick<RecordRequest, 'party' | 'reference' | 'counted'>, Leeway {
  lines: LineStep[];
  day?: Day;
  as?: string;
}

interface LotStep {
  item: string;
  lot: LotRef;
}

const read = <T>(stage: Stage, work: (repository: StockRepository) => Promise<T>) =>
  stage.ledger.database.read((sql) => work(repositoryOn(sql)));

async function requestOf<Line>(stage: Stage, step: RecordStep, lineOf: (stage: Stage, line: LineStep) => Promise<Line>) {
  const lines = [];
  for (const line of step.lines) lines.push(await lineOf(stage, line));
  return { ...step, lines };
}

async function shippedBy(stage: Stage, orderId: number) {
  const rows = await read(stage, (repository) => returnable(repository, orderId));
  return { shipped: rows.map(({ item, lot, taken }) => [item.name, lot.lotNo, lot.expiry, inUnits(taken, item)]) };
}

export const steps: Steps = {
  async party({ ledger }, { party, minDays = null }: { party: string; minDays?: number | null }) {
    await saveParty(ledger, { name: party, minDays });
  },
  async deliver(stage, step: RecordStep) {
    stage.remember(step.as, await deliver(stage.ledger, await requestOf(stage, step, deliveryLine)));
  },
  async order(stage, step: RecordStep) {
    const orderId = await order(stage.ledger, await requestOf(stage, step, orderLine));
    stage.remember(step.as, orderId);
    return shippedBy(stage, orderId);
  },
  async amend(stage, step: RecordStep & { of: string }) {
    const recordId = stage.recall(step.of);
    const record = await read(stage, (repository) => repository.records.byId(recordId));
    if (record?.kind !== 'SHIP')
      return amendDelivery(stage.ledger, { ...(await requestOf(stage, step, deliveryLine)), recordId });
    await amendOrder(stage.ledger, { ...(await requestOf(stage, step, orderLine)), recordId });
    return shippedBy(stage, recordId);
  },
  async return(stage, step: LineStep & LotStep & { of: string; bin?: boolean; as?: string }) {
    const { qty } = await deliveryLine(stage, step);
    const lines = [{ lotId: (await stage.lot(step.item, step.lot)).id, qty, bin: step.bin }];
    stage.remember(step.as, await returnGoods(stage.ledger, { orderId: stage.recall(step.of), lines }));
  },
  hold: async (stage, { item, lot }: LotStep) => hold(stage.ledger, (await stage.lot(item, lot)).id),
  release: async (stage, { item, lot }: LotStep) => release(stage.ledger, (await stage.lot(item, lot)).id),
  async trace(stage, { item, lotNo }: { item: string; lotNo: string }) {
    const itemId = await stage.itemId(item);
    const lot = await stage.ledger.database.read((sql) =>
      sql.first<{ id: number }>('SELECT id FROM lots WHERE item_id = :itemId AND lot_key = :key', {
        itemId,
        key: foldText(lotNo),
      }),
    );
    const trace = required(await read(stage, (repository) => traceLot(repository, found(lot, 'lot').id)), 'trace');
    const rows = (parties: TracedParty[]) => parties.map(({ party, qty }) => [party, inUnits(qty, trace.item)]);
    return { from: rows(trace.from), to: rows(trace.to), left: inUnits(trace.left, trace.item) };
  },
};
