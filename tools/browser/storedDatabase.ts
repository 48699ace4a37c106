import type { Page } from '@playwright/test';

// On the web, expo-sqlite keeps a database in one of a pool of private files, after a header that starts with its path.
const POOL = { folder: 'expo-sqlite', headerBytes: 4096, path: '/ledger.db\0' };

/** Runs in the page: gives the database's file as base64, either its header or all that follows. */
async function readPooled({ folder, headerBytes, path, header }: typeof POOL & { header: boolean }): Promise<string> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes(path)) continue;
    const reader = new FileReader();
    const part = header ? file.slice(0, headerBytes) : file.slice(headerBytes);
    await new Promise((resolve) => Object.assign(reader, { onloadend: resolve }).readAsDataURL(part));
    if (reader.error) throw reader.error;
    return String(reader.result).split(',')[1] ?? '';
  }
  throw new Error('The app has not created its database.');
}

/** Runs in the page: makes a pool that holds only the file chosen in its input. The app adds the spare files when it starts. */
async function writePooled({ folder, header }: { folder: string; header: string }): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(folder, { create: true });
  // The worker of the page that was just left can hold its files a moment longer.
  for (let tries = 100; ; tries--) {
    const failed = await root
      .removeEntry(folder, { recursive: true })
      .catch((error: unknown) => tries > 0 || Promise.reject(error));
    if (!failed) break;
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  const pool = await root.getDirectoryHandle(folder, { create: true });
  const stream = await (await pool.getFileHandle('seeded', { create: true })).createWritable();
  const database = document.querySelector('input')?.files?.[0] ?? '';
  await new Blob([Uint8Array.from(atob(header), (letter) => letter.charCodeAt(0)), database]).stream().pipeTo(stream);
}

/** The browser breaks off the reading of a file that the app writes to meanwhile. */
function readSettled(page: Page, header: boolean): Promise<string> {
  return page
    .evaluate(readPooled, { ...POOL, header })
    .catch((error: unknown) => (String(error).includes('NotReadableError') ? readSettled(page, header) : Promise.reject(error)));
}

/** The database file as the app has stored it. */
export async function readStoredDatabase(page: Page): Promise<Uint8Array> {
  return new Uint8Array(Buffer.from(await readSettled(page, false), 'base64'));
}

/** The header is the same in every storage, so the app is started for it only once in a process. */
let header: string | undefined;

/** Puts the SQLite file at `file` in place of the app's database, and leaves the page outside the app. */
export async function replaceStoredDatabase(page: Page, appUrl: string, file: string): Promise<void> {
  if (header === undefined) {
    await page.goto(appUrl);
    await page.getByRole('heading').first().waitFor();
    header = await readSettled(page, true);
  }
  await page.goto(`${appUrl}/outside.txt`);
  await page.setContent('<input type="file">');
  await page.setInputFiles('input', file);
  await page.evaluate(writePooled, { folder: POOL.folder, header });
}
