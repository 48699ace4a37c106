import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { runScenario } from '../../tools/replay/runScenario';

const ANY_ORDER = ['adjusted', 'items', 'from', 'to'];

/** A result with those of its lists sorted whose rows may come in any order. */
function comparable(result, step) {
  const lists = [...ANY_ORDER, ...(step.do === 'ship' ? [] : ['shipped'])].filter((name) => result[name]);
  return { ...result, ...Object.fromEntries(lists.map((name) => [name, result[name].map((row) => JSON.stringify(row)).sort()])) };
}

/** One test for each scenario of a file in tests/fixtures/scenarios. */
export function testScenarios(file) {
  for (const scenario of JSON.parse(readFileSync(`tests/fixtures/scenarios/${file}`, 'utf8'))) {
    test(scenario.name, async () => {
      const results = await runScenario(scenario);
      expect(scenario.steps.map((step, index) => comparable(results[index], step))).toEqual(
        scenario.steps.map((step) => comparable(step.expect ?? {}, step)),
      );
    });
  }
}
