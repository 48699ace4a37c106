import { readSettings } from '@/database/stores/settings';
import { readAtRisk } from '@/features/outlook/data/atRisk.repository';
import { readToOrder } from '@/features/outlook/data/toOrder.repository';
import { readTurnoverPage } from '@/features/reports/data/turnover.repository';
import { readStockValue } from '@/features/value/data/value.repository';
import { localDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { inUnits } from '@/stock/rules/quantity';
import { inCurrency } from '@/stock/rules/value';

import type { Steps } from '../stage';

export const steps: Steps = {
  async flows(stage, { item, from, to }: { item: string; from: Day; to: Day }) {
    const query = { period: { from, to }, order: 'fastest', itemId: await stage.itemId(item) } as const;
    const row = required((await stage.ledger.database.read((sql) => readTurnoverPage(sql, query, null)))[0], 'item');
    const { opening, inbound, outbound, waste, counts, closing } = row;
    const figures = { opening, in: inbound, out: outbound, waste, counts, closing };
    return Object.fromEntries(Object.entries(figures).map(([name, qty]) => [name, inUnits(qty, row)]));
  },
  async value({ ledger }, { day = localDay(ledger.clock.now()) }: { day?: Day }) {
    const { value, uncosted } = await ledger.database.read((sql) => readStockValue(sql, day));
    return { value: inCurrency(value), uncosted };
  },
  async outlook(stage, { item }: { item: string }) {
    const query = { today: localDay(stage.ledger.clock.now()), itemId: await stage.itemId(item) };
    return stage.ledger.database.read(async (sql) => {
      const { lots } = await readAtRisk(sql, query);
      const [line] = await readToOrder(sql, query, (await readSettings(sql)).coverDays);
      const inFefoOrder = lots.sort((a, b) => a.place - b.place);
      return {
        atRisk: inFefoOrder.map((lot) => [lot.lotNo, lot.expiry, inUnits(lot.atRisk, lot)]),
        reorder: line ? inUnits(line.suggested, line) : 0,
      };
    });
  },
};
