import { readFlows } from '@/features/reports/data/flows.repository';
import { readTurnoverPage } from '@/features/reports/data/turnover.repository';
import { barsOf } from '@/features/reports/figures';

/** All that the Reports screen reads for a query, with every page of its table. */
export async function readReport(shop, query) {
  const flows = await shop.read((sql) => readFlows(sql, query.period, query.itemId));
  const items = await shop.allPages((sql, after) => readTurnoverPage(sql, { order: 'fastest', ...query }, after));
  return { flows, bars: barsOf(query.period, flows), items };
}
