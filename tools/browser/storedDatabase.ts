import type { Page } from '@playwright/test';

// On the web, expo-sqlite keeps a database in one of a pool of private files, after a header that starts with its path.
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, path: '/ledger.db\0' };

/** Runs in the page: gives the bytes of the database as base64, or replaces them with the file in `input`. */
async function exchange({ folder, headerBytes, path, input }: typeof POOL & { input?: string }): Promise<string> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes(path)) continue;
    const replacement = input && document.querySelector<HTMLInputElement>(input)?.files?.[0];
    if (!replacement) {
      const reader = new FileReader();
      await new Promise((resolve, reject) =>
        Object.assign(reader, { onload: resolve, onerror: reject }).readAsDataURL(file.slice(headerBytes)),
      );
      return String(reader.result).split(',')[1] ?? '';
    }
    const header = await file.slice(0, headerBytes).arrayBuffer();
    // The worker of the page that was just left can hold the file a moment longer.
    for (let tries = 100; ; tries--) {
      const stream = await handle.createWritable().catch((error: unknown) => (tries > 0 ? null : Promise.reject(error)));
      if (stream)
        return new Blob([header, replacement])
          .stream()
          .pipeTo(stream)
          .then(() => '');
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
  throw new Error('The app has not created its database.');
}

/** The database file as the app has stored it. */
export async function readStoredDatabase(page: Page): Promise<Uint8Array> {
  return new Uint8Array(Buffer.from(await page.evaluate(exchange, POOL), 'base64'));
}

/** Puts the SQLite file at `file` in place of the app's database, and leaves the page outside the app. */
export async function replaceStoredDatabase(page: Page, appUrl: string, file: string): Promise<void> {
  await page.goto(appUrl);
  await page.getByRole('heading').first().waitFor();
  await page.goto(`${appUrl}/outside.txt`);
  await page.setContent('<input type="file">');
  await page.setInputFiles('input', file);
  await page.evaluate(exchange, { ...POOL, input: 'input' });
}
