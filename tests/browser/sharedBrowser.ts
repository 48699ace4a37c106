import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { serve } from '../../server/server.mjs';

/** Runs in a page of the app's origin. It fails while the worker of a page that was just closed still holds its files. */
async function emptyStorage() {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) await root.removeEntry(name, { recursive: true });
  localStorage.clear();
}

/**
 * A worker's tests share one browser, which keeps the app's scripts compiled from test to test. Each test gets a new page and
 * empty storage. The storage is on disk: a throwaway context has it in memory, where a crash and a full quota are gentler.
 */
export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, use) => {
      const server = await serve(path.resolve('dist'), 0);
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  profile: [
    async ({ playwright, launchOptions }, use) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'lot-tracker-profile-'));
      const profile = {
        launch: () => playwright.chromium.launchPersistentContext(folder, launchOptions),
        context: undefined,
        /** The browser is in a state that the next test must not inherit. */
        spent: false,
      };
      await use(profile);
      await profile.context?.close();
      rmSync(folder, { recursive: true, maxRetries: 10 });
    },
    { scope: 'worker' },
  ],
  context: async ({ profile, appUrl }, use) => {
    if (!profile.context) {
      profile.context = await profile.launch();
      // The first page stays at the app's origin, and so keeps alive the process in which the tests' pages open.
      const [first] = profile.context.pages();
      first.on('crash', () => (profile.spent = true));
      await first.goto(`${appUrl}/outside.txt`);
    }
    const { context } = profile;
    const [first] = context.pages();
    await expect(() => first.evaluate(emptyStorage)).toPass({ intervals: [20] });
    await use(context);

    if (profile.spent) {
      await context.close();
      Object.assign(profile, { context: undefined, spent: false });
    } else {
      for (const page of context.pages()) if (page !== first) await page.close();
      await Promise.all([context.setOffline(false), context.clearPermissions(), context.unrouteAll()]);
    }
  },
  page: async ({ context, viewport }, use) => {
    const page = await context.newPage();
    await page.setViewportSize(viewport);
    await use(page);
  },
});
