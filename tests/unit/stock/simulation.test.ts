import { expect, test } from 'vitest';

import { runSimulation } from '../../support/simulation';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 20);

// A run that never met these would prove nothing about them.
const OUTCOMES = [
  'failed write',
  ...['done', 'invalid-quantity', 'archived', 'untracked'].map((outcome) => `receive ${outcome}`),
  ...['done', 'insufficient', 'expired', 'total-differs'].map((outcome) => `ship ${outcome}`),
  ...['done', 'already-undone', 'settled', 'already-used'].map((outcome) => `undo ${outcome}`),
  ...['done', 'no-count', 'recount'].map((outcome) => `applyCount ${outcome}`),
  'correct done',
  'writeOff done',
  'archive has-stock',
  'setTracking has-stock',
  'startCount count-open',
];

test(
  'thousands of random commands, some overlapping and some failing, keep the ledger equal to its model',
  { timeout: SEEDS * 10_000 },
  async () => {
    const seen = new Set();
    for (let seed = 1; seed <= SEEDS; seed++) await runSimulation({ seed, steps: 300, seen });
    expect([...seen]).toEqual(expect.arrayContaining(OUTCOMES));
  },
);
