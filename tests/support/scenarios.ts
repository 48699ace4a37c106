import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { runScenario } from '../../tools/replay/runScenario';

// A count's differences may come in any order.
const comparable = (result) =>
  result.adjusted ? { adjusted: result.adjusted.map((row) => JSON.stringify(row)).sort() } : result;

/** One test for each scenario of a file in tests/fixtures/scenarios. */
export function testScenarios(file) {
  for (const scenario of JSON.parse(readFileSync(`tests/fixtures/scenarios/${file}`, 'utf8'))) {
    test(scenario.name, async () => {
      expect((await runScenario(scenario)).map(comparable)).toEqual(scenario.steps.map((step) => comparable(step.expect ?? {})));
    });
  }
}
