import { expect } from './app';

/** Runs in SQLite's worker: stops it dead at its `count`th write to a file, and says so. */
function freezeAtWrite({ file, count }) {
  const { write } = FileSystemSyncAccessHandle.prototype;
  FileSystemSyncAccessHandle.prototype.write = function (...args) {
    const header = new Uint8Array(512);
    this.read(header, { at: 0 });
    if (new TextDecoder().decode(header).includes(`/${file}\0`) && --count === 0) {
      new BroadcastChannel('frozen').postMessage(true);
      for (;;);
    }
    return write.apply(this, args);
  };
}

/** Arms the freeze, and gives a function that waits for it, crashes the page, and opens the app in a new one. */
export async function killAt(app, page, point) {
  await page.evaluate(
    () => void (window.frozen = new Promise((resolve) => (new BroadcastChannel('frozen').onmessage = resolve))),
  );
  await page.workers()[0].evaluate(freezeAtWrite, point);
  return async () => {
    await page.evaluate(() => window.frozen.then(() => true));
    const crashed = page.waitForEvent('crash');
    (await page.context().newCDPSession(page)).send('Page.crash').catch(() => undefined);
    await crashed;
    await page.close();
    const next = await page.context().newPage();
    await next.goto(app.url);
    await expect(next.getByText('Expired lots')).toBeVisible();
    return next;
  };
}
