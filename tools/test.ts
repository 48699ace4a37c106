import { existsSync, readFileSync, rmSync } from 'node:fs';

import { chromiumOptions } from './browser/chromium';
import { runCommand } from './command';
import { startTool } from './run';

const UNIT_REPORT = '.cache/unit.json';
const BROWSER_REPORT = '.cache/browser.json';

/** A runner that failed without naming a test still counts as one failure, and a skipped test counts as failed. */
function tally<Report>(succeeded: boolean, file: string, count: (report: Report) => { passed: number; failed: number }) {
  const { passed, failed } = existsSync(file)
    ? count(JSON.parse(readFileSync(file, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

async function timed(stage: string, ...tool: Parameters<typeof startTool>): Promise<boolean> {
  const start = performance.now();
  const succeeded = await startTool(...tool);
  console.log(`\n${stage}: ${Math.round((performance.now() - start) / 1000)} s`);
  return succeeded;
}

async function unitTests() {
  return tally<{ numPassedTests: number; numTotalTests: number }>(
    await timed('unit tests', 'vitest', ['run', '--reporter=dot', '--reporter=json', `--outputFile.json=${UNIT_REPORT}`]),
    UNIT_REPORT,
    (report) => ({ passed: report.numPassedTests, failed: report.numTotalTests - report.numPassedTests }),
  );
}

async function browserTests(built: boolean) {
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT };
  return tally<{ stats: { expected: number; unexpected: number; flaky: number; skipped: number } }>(
    built && (await timed('browser tests', '@playwright/test', ['test', '--reporter=list,json'], env)),
    BROWSER_REPORT,
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky + stats.skipped }),
  );
}

runCommand(async () => {
  for (const report of [UNIT_REPORT, BROWSER_REPORT]) rmSync(report, { force: true });
  const together = Promise.all([unitTests(), timed('web build', 'tsx', ['tools/build/index.ts'])]);
  // Installs Chromium meanwhile, where there is none.
  chromiumOptions();
  const [unit, built] = await together;
  const browser = await browserTests(built);

  const failed = unit.failed + browser.failed;
  console.log(`${unit.passed + browser.passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
});
