import { test as inMemory } from './app';

/** Keeps the app's storage on disk. A throwaway context has it in memory, where a crash and a full quota are gentler. */
export const test = inMemory.extend({
  context: async ({ playwright, launchOptions }, use, testInfo) => {
    const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
    await use(context);
    await context.close();
  },
});
