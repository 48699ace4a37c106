import { expect, test } from 'vitest';

import { findFault } from '@/database/audit';

import { runSimulation } from '../../support/simulation';
import { RECORDS } from '../../support/simulation/records';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 12);

// A run that never met these would prove nothing about them.
const OUTCOMES = Object.entries({
  deliver: ['future', 'counted'],
  order: ['future', 'counted', 'insufficient', 'held', 'expired'],
  amendDelivery: ['already-used', 'already-undone', 'counted'],
  amendOrder: ['insufficient', 'too-many', 'counted', 'returned'],
  returnGoods: ['too-many', 'already-undone'],
  importRecords: ['counted'],
  undo: ['settled', 'returned', 'already-used'],
  hold: [],
  release: [],
  saveParty: [],
  mergeParties: [],
  editRecord: [],
}).flatMap(([name, refusals]) => ['done', 'after failures', ...refusals].map((outcome) => `${name} ${outcome}`));

test(
  'records entered late, amended and undone leave every day as if they had been right at first',
  { timeout: SEEDS * 20_000 },
  async () => {
    const seen = new Set();
    for (let seed = 1; seed <= SEEDS; seed++) {
      const run = await runSimulation({ seed, steps: 150, world: RECORDS, seen });
      expect(await run.shop.read(findFault)).toBeNull();
    }
    expect(OUTCOMES.filter((outcome) => !seen.has(outcome))).toEqual([]);
  },
);
