import { readReport as readFigures } from '@/features/reports/data/report.repository';
import { readTurnoverPage } from '@/features/reports/data/turnover.repository';
import { barsOf, unitTotalsOf, valueTotalsOf } from '@/features/reports/figures';
import { inCurrency } from '@/stock/rules/value';

/** All that the Reports screen reads for a query, with every page of its table. `totals` are [in, out, waste] by unit. */
export async function readReport(shop, query) {
  const report = await shop.read((sql) => readFigures(sql, query.period, query.itemId));
  const items = await shop.allPages((sql, after) => readTurnoverPage(sql, { order: 'fastest', ...query }, after));
  const units = unitTotalsOf(report);
  const values = valueTotalsOf(report);
  return {
    ...report,
    items,
    bars: barsOf(report, units[0]?.unit ?? 'ea'),
    totals: Object.fromEntries(units.map((row) => [row.unit, [row.inbound, row.outbound, row.waste].map((qty) => qty / 1000)])),
    valueTotals: values,
    money: Object.fromEntries(Object.entries(values).map(([name, { value }]) => [name, inCurrency(value)])),
  };
}

/** The rows of each worksheet that a workbook request gives. */
export const rowsOf = async (request) => (await request.worksheets(async () => {})).map((sheet) => sheet.rows);
