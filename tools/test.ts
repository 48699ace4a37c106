import { existsSync, readFileSync, rmSync } from 'node:fs';

import { chromiumOptions } from './browser/chromium';
import { runTool } from './run';

const UNIT_REPORT = '.cache/unit.json';
const BROWSER_REPORT = '.cache/browser.json';

/** A runner that failed without naming a test still counts as one failure, and a skipped test counts as failed. */
function tally<Report>(succeeded: boolean, file: string, count: (report: Report) => { passed: number; failed: number }) {
  const { passed, failed } = existsSync(file)
    ? count(JSON.parse(readFileSync(file, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

function timed(stage: string, run: () => boolean): boolean {
  const start = performance.now();
  const succeeded = run();
  console.log(`${stage}: ${Math.round((performance.now() - start) / 1000)} s`);
  return succeeded;
}

for (const report of [UNIT_REPORT, BROWSER_REPORT]) rmSync(report, { force: true });
chromiumOptions();

const unit = tally<{ numPassedTests: number; numTotalTests: number }>(
  timed('unit tests', () => runTool('vitest', ['run', '--reporter=dot', '--reporter=json', `--outputFile.json=${UNIT_REPORT}`])),
  UNIT_REPORT,
  (report) => ({ passed: report.numPassedTests, failed: report.numTotalTests - report.numPassedTests }),
);

const browser = tally<{ stats: { expected: number; unexpected: number; flaky: number; skipped: number } }>(
  timed('web build', () => runTool('tsx', ['tools/build/index.ts'])) &&
    timed('browser tests', () =>
      runTool('@playwright/test', ['test', '--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT }),
    ),
  BROWSER_REPORT,
  ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky + stats.skipped }),
);

const failed = unit.failed + browser.failed;
console.log(`${unit.passed + browser.passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
