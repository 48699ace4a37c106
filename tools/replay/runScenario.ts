import type { Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';

import { modulesIn } from '../modulesIn';
import { openStage, type Steps } from './stage';

export interface Scenario {
  name: string;
  today: Day;
  steps: { do: string }[];
}

function refusalResult(error: unknown): object {
  if (!(error instanceof Refusal)) throw error;
  return error.code === 'insufficient' ? { refused: error.code, available: error.details.available } : { refused: error.code };
}

/** Runs the steps through the app's own commands and queries, on an empty ledger, and gives each step's result. */
export async function runScenario(scenario: Scenario): Promise<object[]> {
  const known = new Map(
    (await modulesIn<{ steps: Steps }>('tools/replay/steps')).flatMap(([, { steps }]) => Object.entries(steps)),
  );
  const stage = await openStage(scenario.today);
  const results = [];
  for (const step of scenario.steps) {
    const run = known.get(step.do);
    if (!run) throw new Error(`"${scenario.name}" has an unknown step: ${step.do}`);
    results.push((await run(stage, step as never).catch(refusalResult)) ?? {});
    stage.tick();
  }
  return results;
}
