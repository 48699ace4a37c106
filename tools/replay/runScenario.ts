import { readFileSync } from 'node:fs';

import type { Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';

import { modulesIn } from '../modulesIn';
import { openStage, type Stage, type Steps } from './stage';

export interface Scenario {
  name: string;
  today: Day;
  /** The path of a database file of any released version, to start on a copy of. */
  ledger?: string;
  steps: { do: string }[];
}

async function refusalResult(stage: Stage, error: unknown): Promise<object> {
  if (!(error instanceof Refusal)) throw error;
  const { itemId, available = 0 } = error.details;
  if (error.code !== 'insufficient') return { refused: error.code };
  return { refused: error.code, available: itemId === undefined ? available : await stage.units(itemId, available) };
}

/** Runs the steps through the app's own commands and queries, and gives each step's result. */
export async function runScenario(scenario: Scenario): Promise<object[]> {
  const known = new Map(
    (await modulesIn<{ steps: Steps }>('tools/replay/steps')).flatMap(([, { steps }]) => Object.entries(steps)),
  );
  const stage = await openStage(scenario.today, scenario.ledger === undefined ? undefined : readFileSync(scenario.ledger));
  const results = [];
  for (const step of scenario.steps) {
    const run = known.get(step.do);
    if (!run) throw new Error(`"${scenario.name}" has an unknown step: ${step.do}`);
    results.push((await run(stage, step as never).catch((error) => refusalResult(stage, error))) ?? {});
    stage.tick();
  }
  return results;
}
