import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './tools/browser/chromium';

const launch = chromiumOptions();
// A test's page lives for seconds, too short for V8's optimising compilers to earn back their time.
const NO_OPTIMISING = '--js-flags=--max-opt=1 --no-wasm-tier-up --no-wasm-dynamic-tiering';
// Pages that share a process share its compiled scripts.
const ONE_PROCESS = ['--renderer-process-limit=1', '--process-per-site', '--disable-site-isolation-trials'];

export default defineConfig({
  testDir: 'tests/browser',
  // The install tests take minutes, so they start first.
  projects: [
    { name: 'install', testMatch: 'install.spec.ts' },
    { name: 'app', testIgnore: 'install.spec.ts' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  // A test spends part of its time waiting, so one worker more than there are cores is quickest.
  workers: Math.min(availableParallelism() + 1, 4),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    launchOptions: { ...launch, args: [...launch.args, NO_OPTIMISING, ...ONE_PROCESS] },
    screenshot: 'only-on-failure',
  },
});
