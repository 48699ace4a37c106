import { readFileSync } from 'node:fs';

import { fileArgument, runCommand } from '../command';
import { runScenario, type Scenario } from './runScenario';

runCommand(async () => {
  const scenarios = JSON.parse(new TextDecoder().decode(readFileSync(fileArgument('npm run -s replay -- FILE')))) as Scenario[];
  if (!Array.isArray(scenarios)) throw new Error('A scenario file is a JSON list of {name, today, steps}.');
  for (const scenario of scenarios) console.log(JSON.stringify(await runScenario(scenario)));
});
