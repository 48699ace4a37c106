import { beforeAll, describe, expect, test } from 'vitest';

import { findFault } from '@/database/audit';
import { resumming } from '@/database/sums/resumming';
import { valueAllMovements } from '@/database/sums/values';
import { readAtRisk } from '@/features/outlook/data/atRisk.repository';
import { readToOrder } from '@/features/outlook/data/toOrder.repository';
import { periodAround } from '@/features/reports/periods';
import { readValuePage, readValueSummary } from '@/features/value/data/value.repository';
import { addToDay, daysBetween, localDay } from '@/shared/utils/day';
import { ship } from '@/stock/commands/ship';
import { inCurrency } from '@/stock/rules/value';

import { seededRandom } from '../../../tools/seededRandom';
import { auditorOf, total } from '../../support/auditor';
import { readReport } from '../../support/reports';
import { openShop } from '../../support/shop';
import { runSimulation } from '../../support/simulation';
import { RECORDS } from '../../support/simulation/records';

const exactly = (money) => (money === null ? null : expect.closeTo(money, 4));
const amountOf = (money) => (money === null ? null : inCurrency(money, 7));

describe.each([
  [1, 'one line at a time', { steps: 300 }, ['undo', 'applyCount', 'writeOff', 'correct']],
  ...[2, 3, 4].map((seed) => [
    seed,
    'records, amended and late',
    { steps: 200, world: RECORDS },
    ['amendDelivery', 'amendOrder', 'deliver', 'order'],
  ]),
])('over simulation %i of %s', (seed, _, options, commands) => {
  const random = seededRandom(seed);
  let shop, auditor, today;
  const anyDay = () => addToDay(auditor.standing[0].day, random(daysBetween(auditor.standing[0].day, today) + 4) - 2);

  beforeAll(async () => {
    const seen = new Set();
    ({ shop } = await runSimulation({ seed, seen, ...options }));
    expect([...seen]).toEqual(expect.arrayContaining(commands.map((name) => `${name} done`)));
    await shop.rows('UPDATE items SET safety_stock = id * 40, units_per_box = nullif(id, 1)');
    auditor = await auditorOf(shop);
    today = localDay(shop.clock.now());
  }, 120_000);

  test('report figures equal independent sums', async () => {
    const periods = Array.from({ length: 6 }, anyDay).flatMap((day) => [
      periodAround(day, 'week'),
      periodAround(day, 'month'),
      { from: day, to: addToDay(day, random(500)) },
    ]);
    for (const period of periods) {
      const whole = await readReport(shop, { period });
      const rows = auditor.items.map(({ id }) => ({ id, ...auditor.amounts(id, period) }));
      const moved = rows.filter(({ id, ...amounts }) => Object.values(amounts).some(Boolean));
      expect(whole.items.sort((a, b) => a.id - b.id)).toMatchObject(moved);

      const parts = [];
      for (const { id, inbound, outbound, waste, fractional, unit } of whole.items) {
        const report = await readReport(shop, { period, itemId: id });
        const inUnits = (qty) => qty / (fractional ? 1000 : 1);
        expect(report.totals[unit] ?? [0, 0, 0]).toEqual([inbound, outbound, waste].map(inUnits));
        for (const bar of report.bars) {
          const expected = auditor.amounts(id, bar);
          expect([bar.inbound, bar.outbound]).toEqual([expected.inbound, expected.outbound].map(inUnits));
        }
        parts.push(report);
      }
      for (const [unit, amounts] of Object.entries(whole.totals)) {
        expect(amounts).toEqual(amounts.map((_, index) => exactly(total(parts, (part) => part.totals[unit]?.[index] ?? 0))));
      }
      // One item's values are worked out from its movements, and those of all items are read from the sums.
      for (const [name, { value }] of Object.entries(whole.valueTotals)) {
        expect(value).toBe(total(parts, (part) => part.valueTotals[name].value));
      }
    }
  });

  test('the stock value of any day equals independent sums', async () => {
    for (const day of [today, ...Array.from({ length: 12 }, anyDay)]) {
      const lots = auditor.lotsOn(day);
      const listed = async (filter) =>
        (await shop.allPages((sql, after) => readValuePage(sql, { day, filter }, after)))
          .flatMap((item) => item.lots.map((lot) => [lot.id, lot.qty, amountOf(lot.value)]))
          .sort(([a], [b]) => a - b);
      const expected = (is) => lots.filter(is).map((lot) => [lot.id, lot.qty, exactly(lot.value)]);
      expect(await listed('all')).toEqual(expected(() => true));
      expect(await listed('expired')).toEqual(expected((lot) => lot.expired));
      expect(await listed('uncosted')).toEqual(expected((lot) => lot.value === null));

      const summary = await shop.read((sql) => readValueSummary(sql, day));
      expect([amountOf(summary.total.value), summary.total.uncosted, amountOf(summary.expired.value)]).toEqual([
        exactly(total(lots, (lot) => lot.value)),
        lots.filter((lot) => lot.value === null).length,
        exactly(total(lots, (lot) => (lot.expired ? lot.value : 0))),
      ]);
    }
  });

  test('the sums kept entry by entry equal those made afresh', async () => {
    const sums = async () => {
      const { item_starts, value_days } = await shop.dump();
      return {
        item_starts,
        value_days: value_days.filter((row) => row.high || row.low || row.qty || row.costed || row.uncosted),
      };
    };
    const kept = await sums();
    const ids = auditor.items.map(({ id }) => id);
    await shop.ledger.database.write((sql) => resumming(sql, ids, () => sql.run('DELETE FROM value_days')));
    expect(await sums()).toEqual(kept);
    // As an upgrade makes them, in batches so small that they would part merged lots.
    await shop.ledger.database.write((sql) => sql.run('DELETE FROM value_days').then(() => valueAllMovements(sql, 3)));
    expect(await sums()).toEqual(kept);
    expect(await shop.read(findFault)).toBeNull();
  });

  test('what is at risk and what to order equal independent sums', async () => {
    for (const [day, coverDays] of [0, 9, 20].map((ahead) => [addToDay(today, ahead), 14 + ahead])) {
      const { lots } = await shop.read((sql) => readAtRisk(sql, { today: day }));
      const lines = await shop.read((sql) => readToOrder(sql, { today: day }, coverDays));
      for (const item of auditor.items.filter(({ archived }) => !archived)) {
        const own = lots.filter((lot) => lot.itemId === item.id).sort((a, b) => a.place - b.place);
        expect({
          atRisk: own.map((lot) => [lot.id, lot.atRisk]),
          reorder: lines.find((line) => line.itemId === item.id)?.suggested ?? 0,
        }).toEqual(auditor.outlook(item, day, coverDays));
      }
    }
  });
});

test('entries made while the clock was set back count on the day that it showed', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Tahini', ['T1', null, 100]);
  for (const [day, qty] of [
    ['2027-03-20', 1],
    ['2027-03-12', 2],
    ['2027-03-21', 4],
    ['2027-03-13', 8],
  ]) {
    shop.setDay(day);
    await ship(shop.ledger, { itemId, qty });
  }
  for (const chosen of [undefined, itemId]) {
    const report = await readReport(shop, { period: { from: '2027-03-11', to: '2027-03-14' }, itemId: chosen });
    expect(report.bars.map((bar) => bar.outbound)).toEqual([0, 2, 8, 0]);
    expect(report.items).toMatchObject([{ opening: 100, outbound: 10, closing: 90 }]);
  }
});
