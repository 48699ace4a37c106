import { afterEach, expect, test, vi } from 'vitest';

import { amountsOf } from '@/features/reports/figures';
import { periodAround } from '@/features/reports/periods';
import { addToDay, daysBetween } from '@/shared/utils/day';
import { ship } from '@/stock/commands/ship';

import { seededRandom } from '../../../tools/seededRandom';
import { readReport } from '../../support/reports';
import { openShop, TODAY } from '../../support/shop';
import { runSimulation } from '../../support/simulation';

/** The movements that stand, each with its operation's kind and its local day. The report itself looks at neither. */
async function standingMovements(shop) {
  const { operations, movements } = await shop.dump();
  const kinds = new Map(operations.filter((o) => o.undone_by === null).map((o) => [o.id, o.kind]));
  return movements
    .map((movement) => ({
      ...movement,
      kind: kinds.get(movement.operation_id),
      day: new Date(movement.at).toLocaleDateString('sv'),
    }))
    .filter(({ kind }) => kind && kind !== 'UNDO' && kind !== 'MERGE');
}

const total = (movements) => movements.reduce((sum, { qty }) => sum + qty, 0);

function expectedAmounts(movements, { from, to }) {
  const of = (kind) => Math.abs(total(movements.filter((m) => m.kind === kind && m.day >= from && m.day <= to)));
  return { inbound: of('RECEIVE'), outbound: of('SHIP'), waste: of('WRITE_OFF') };
}

/** Stock is added up from the first movement, where the report works back from the last. */
function expectedItem(movements, period) {
  const opening = total(movements.filter(({ day }) => day < period.from));
  const closing = total(movements.filter(({ day }) => day <= period.to));
  const amounts = expectedAmounts(movements, period);
  return {
    opening,
    closing,
    ...amounts,
    turnover: opening + closing <= 0 ? null : (2 * amounts.outbound) / (opening + closing),
  };
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  [1, 'UTC'],
  [2, 'Asia/Kathmandu'],
  [3, 'America/St_Johns'],
])('report figures equal an independent sum over simulation %i, read in %s', async (seed, zone) => {
  const { shop, seen } = await runSimulation({ seed, steps: 600 });
  expect([...seen]).toEqual(expect.arrayContaining(['undo done', 'applyCount done', 'writeOff done', 'correct done']));
  vi.stubEnv('TZ', zone);
  const movements = await standingMovements(shop);
  const items = await shop.rows('SELECT id FROM items ORDER BY id');
  const random = seededRandom(seed);
  const anyDay = () => addToDay(TODAY, random(daysBetween(TODAY, movements.at(-1).day) + 10) - 5);
  const periods = Array.from({ length: 8 }, anyDay).flatMap((day) => [
    periodAround(day, 'week'),
    periodAround(day, 'month'),
    { from: day, to: addToDay(day, random(500)) },
  ]);

  for (const period of periods) {
    for (const itemId of [undefined, items[random(items.length)].id]) {
      const chosen = movements.filter((movement) => !itemId || movement.item_id === itemId);
      const report = await readReport(shop, { period, itemId });
      expect(amountsOf(report.flows)).toEqual(expectedAmounts(chosen, period));
      for (const bar of report.bars) expect(bar).toMatchObject(expectedAmounts(chosen, bar));
      const rows = items
        .map(({ id }) => ({
          id,
          ...expectedItem(
            chosen.filter((movement) => movement.item_id === id),
            period,
          ),
        }))
        .filter((row) => (itemId ? row.id === itemId : row.opening || row.closing || row.inbound || row.outbound || row.waste));
      expect(report.items.sort((a, b) => a.id - b.id)).toMatchObject(rows);
    }
  }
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
