import { journalStore } from '@/database/stores/journal';
import { lotStore } from '@/database/stores/lots';
import { readItemStock } from '@/features/items/data/items.repository';
import { localDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { correctLot } from '@/stock/commands/correctLot';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';
import { accepted } from '@/stock/refusal';
import { checkShipment, splitShipment, type Take } from '@/stock/rules/fefo';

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

async function takesOf(stage: Stage, item: string, rows: NonNullable<ShipStep['take']>): Promise<Take[]> {
  const takes = [];
  for (const [lotNo, expiry, qty] of rows) takes.push({ lotId: (await stage.lot(item, [lotNo, expiry])).id, qty });
  return takes;
}

function shippedBy(stage: Stage, operationId: number) {
  return stage.ledger.database.read(async (sql) => {
    const refOf = async (lotId: number): Promise<LotRef> => {
      const lot = required((await lotStore(sql).byIds([lotId]))[0], 'shipped lot');
      return [lot.lotNo, lot.expiry];
    };
    const shipped = [];
    for (const { lotId, qty, proposedLotId } of await journalStore(sql).movementsOf(operationId)) {
      shipped.push([...(await refOf(lotId)), -qty, proposedLotId === null ? null : await refOf(proposedLotId)]);
    }
    return shipped;
  });
}

export const steps: Steps = {
  async receive(stage, { item, lot: [lotNo, expiry], qty, as }: LotStep) {
    stage.remember(as, await receive(stage.ledger, { itemId: await stage.itemId(item), lotNo, expiry, qty }));
  },
  async stock(stage, { item }: LotStep) {
    const itemId = await stage.itemId(item);
    const stock = await stage.ledger.database.read((sql) =>
      readItemStock(sql, itemId, todayOn(stage), Number.MAX_SAFE_INTEGER - 1),
    );
    return { lots: required(stock, 'item').lots.map((lot) => [lot.lotNo, lot.expiry, lot.qty]) };
  },
  async propose(stage, { item, qty, includeExpired = false }: ShipStep) {
    const itemId = await stage.itemId(item);
    const lots = await stage.ledger.database.read((sql) => lotStore(sql).inStock(itemId));
    const shelf = { lots, today: todayOn(stage), includeExpired };
    const rows = accepted(checkShipment(shelf, qty, splitShipment(shelf, qty)));
    return { take: rows.map((row) => [row.lot.lotNo, row.lot.expiry, row.qty]) };
  },
  async ship(stage, { item, qty, includeExpired, take, as }: ShipStep) {
    const takes = take && (await takesOf(stage, item, take));
    const operationId = await ship(stage.ledger, { itemId: await stage.itemId(item), qty, includeExpired, takes });
    stage.remember(as, operationId);
    return { shipped: await shippedBy(stage, operationId) };
  },
  async writeOff(stage, { item, lot, qty, as }: LotStep) {
    stage.remember(as, await writeOff(stage.ledger, { lotId: (await stage.lot(item, lot)).id, qty, reason: 'EXPIRED' }));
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
