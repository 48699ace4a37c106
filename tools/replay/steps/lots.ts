import { repositoryOn } from '@/database/repository';
import { journalStore } from '@/database/stores/journal';
import { lotStore } from '@/database/stores/lots';
import { readItemStock } from '@/features/items/data/items.repository';
import { localDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { correctLot } from '@/stock/commands/correctLot';
import { planOrder } from '@/stock/commands/order';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { accepted } from '@/stock/refusal';
import { inUnits } from '@/stock/rules/quantity';
import type { Item, WriteOffReason } from '@/stock/types';

import { deliveryLine, orderLine } from '../lines';
import type { LotRef, Stage, Steps } from '../stage';

interface LotStep {
  item: string;
  lot: LotRef;
  qty: number;
  as?: string;
}

interface ShipStep extends Omit<LotStep, 'lot'> {
  includeExpired?: boolean;
  take?: [...LotRef, number][];
}

const todayOn = (stage: Stage) => localDay(stage.ledger.clock.now());

function shippedBy(stage: Stage, item: Item, operationId: number) {
  return stage.ledger.database.read(async (sql) => {
    const refOf = async (lotId: number): Promise<LotRef> => {
      const lot = required((await lotStore(sql).byIds([lotId]))[0], 'shipped lot');
      return [lot.lotNo, lot.expiry];
    };
    const shipped = [];
    for (const { lotId, qty, proposedLotId } of await journalStore(sql).movementsOf(operationId)) {
      shipped.push([...(await refOf(lotId)), inUnits(-qty, item), proposedLotId === null ? null : await refOf(proposedLotId)]);
    }
    return shipped;
  });
}

export const steps: Steps = {
  async receive(stage, step: LotStep) {
    stage.remember(step.as, await receive(stage.ledger, await deliveryLine(stage, step)));
  },
  async stock(stage, { item }: LotStep) {
    const itemId = await stage.itemId(item);
    const stock = await stage.ledger.database.read((sql) =>
      readItemStock(sql, itemId, todayOn(stage), Number.MAX_SAFE_INTEGER - 1),
    );
    const { item: measure, lots } = required(stock, 'item');
    return { lots: lots.map((lot) => [lot.lotNo, lot.expiry, inUnits(lot.qty, measure)]) };
  },
  async propose(stage, step: ShipStep) {
    const request = { lines: [await orderLine(stage, step)], includeExpired: step.includeExpired };
    const plan = await stage.ledger.database.read((sql) => planOrder(repositoryOn(sql), request, todayOn(stage)));
    accepted(plan.refusal);
    const item = await stage.item(step.item);
    return { take: plan.lines.flatMap(({ rows }) => rows.map((row) => [row.lot.lotNo, row.lot.expiry, inUnits(row.qty, item)])) };
  },
  async ship(stage, step: ShipStep) {
    const operationId = await ship(stage.ledger, { ...(await orderLine(stage, step)), includeExpired: step.includeExpired });
    stage.remember(step.as, operationId);
    return { shipped: await shippedBy(stage, await stage.item(step.item), operationId) };
  },
  async writeOff(stage, step: LotStep & { reason?: WriteOffReason }) {
    const { qty } = await deliveryLine(stage, step);
    const lotId = (await stage.lot(step.item, step.lot)).id;
    stage.remember(step.as, await writeOff(stage.ledger, { lotId, qty, reason: step.reason ?? 'EXPIRED' }));
  },
  async correct(stage, { item, lot, to: [lotNo, expiry], as }: LotStep & { to: LotRef }) {
    stage.remember(
      as,
      await correctLot(stage.ledger, { lotId: (await stage.lot(item, lot)).id, to: { lotNo, expiry }, confirmed: true }),
    );
  },
  undo: async (stage, { of }: { of: string }) => void (await undo(stage.ledger, stage.recall(of))),
  today: async (stage, { date }: { date: Day }) => stage.setDay(date),
  restart: (stage) => stage.restart(),
};
