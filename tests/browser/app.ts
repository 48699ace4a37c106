import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DOUBLE_TAP_MS } from '@/shared/hooks/useArrived';

import { readStoredDatabase, replaceStoredDatabase } from '../../tools/browser/storedDatabase';
import { openShop, TODAY } from '../support/shop';
import { shiftDate, watchGuards } from './pageTime';
import { test as base } from './sharedBrowser';
import { expectSoundScreen } from './soundScreen';

export { expect };

const isLocal = (url) => ['127.0.0.1', ''].includes(url.hostname);
const noonOf = (day) => Date.parse(`${day}T12:00:00Z`);

function driverOf(page, appUrl, today, testInfo) {
  // Screens under the current one stay in the page, hidden; roles skip them, and so must text.
  const shown = (locator) => locator.and(page.locator(':visible:not([aria-hidden="true"] *)'));
  const exactly = (name) => ({ name, exact: typeof name === 'string' });
  /** Ends the guard against double taps, in place of waiting for it. */
  async function press(target) {
    await target.waitFor();
    await page.evaluate('passGuards()');
    await target.click();
  }
  const app = {
    url: appUrl,
    async open(route = '/') {
      await page.goto(appUrl + route);
      await page.getByRole('heading').first().waitFor();
    },
    /** Starts the app's storage from a ledger that `fill(shop)` builds with the app's own commands. Gives what `fill` gives. */
    async seed(fill) {
      const shop = await openShop({ today });
      const result = await fill(shop);
      const file = testInfo.outputPath('seed.db');
      writeFileSync(file, shop.driver.exportBytes());
      await replaceStoredDatabase(page, appUrl, file);
      return result;
    },
    /** A copy of what the app has stored, as `openShop` gives it. */
    stored: async () => openShop({ today, bytes: await readStoredDatabase(page) }),
    /** The same driver for a new page on the same storage, as after a kill. */
    inNewPage: async () => driverOf(await page.context().newPage(), appUrl, today, testInfo),
    button: (name) => page.getByRole('button', exactly(name)),
    field: (name) => page.getByRole('textbox', exactly(name)),
    heading: (name) => page.getByRole('heading', exactly(name)),
    text: (text) => shown(page.getByText(text)),
    toast: () => page.getByTestId('toast'),
    tap: (name) => press(app.button(name)),
    /** Taps Undo, and agrees to what it says that it will move. */
    async undo() {
      await app.tap('Undo');
      await app.tap(/^Undo (?!this )[a-z]/);
    },
    choose: (name) => press(page.getByRole('radio', exactly(name))),
    tab: (name) => page.getByRole('tab', { name }).click(),
    /** Scrolls the topmost list. A mouse wheel that starts at a list's end stays latched to the page behind it, so loops use this. */
    scrollBy: (distance) =>
      page
        .locator('div[tabindex="0"]:not([role]):not([aria-hidden="true"] *)')
        .last()
        .evaluate((list, distance) => list.scrollBy(0, distance), distance),
    async scrollTo(target) {
      const scrollOn = async () => (await app.scrollBy(1500), target.count());
      await expect.poll(scrollOn, { intervals: [100] }).toBe(1);
      await target.scrollIntoViewIfNeeded();
      await expect(target).toBeInViewport();
    },
    /** Checks the screen for accessibility faults and for clipping at 320 wide. With SHOTS=folder, also saves its picture there. */
    async check(name) {
      if (process.env.SHOTS) await page.screenshot({ path: path.join(process.env.SHOTS, `${name}.png`) });
      await expectSoundScreen(page, name);
    },
  };
  return app;
}

/** Every test gets the built app with empty storage. It fails if the page throws, or tries to reach anything beyond loopback. */
export const test = base.extend({
  today: [TODAY, { option: true }],
  dateScript: async ({ context, today }, use) => {
    const script = await context.addInitScript(shiftDate, noonOf(today) - Date.now());
    await use(script);
    await script.dispose();
  },
  /** Playwright's clock, for a test that stops time or jumps in it. It cannot be removed, so the next test gets a new browser. */
  clock: async ({ context, dateScript, profile, today }, use) => {
    profile.spent = true;
    await dateScript.dispose();
    await context.clock.install({ time: noonOf(today) });
    await use(context.clock);
  },
  app: async ({ page, context, dateScript: _, appUrl, today }, use, testInfo) => {
    const faults = [];
    const noteRequest = (request) => isLocal(new URL(request.url())) || faults.push(`request to ${request.url()}`);
    context.on('request', noteRequest);
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    const guardScript = await context.addInitScript(watchGuards, DOUBLE_TAP_MS);
    await use(driverOf(page, appUrl, today, testInfo));
    await guardScript.dispose();
    context.off('request', noteRequest);
    expect(faults).toEqual([]);
  },
});
