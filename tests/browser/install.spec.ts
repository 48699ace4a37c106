import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { expect, test } from './app';

const { name } = JSON.parse(readFileSync('package.json', 'utf8'));
const APP = 'http://127.0.0.1:47210';

const run = (command, args, cwd) => promisify(execFile)(command, args, { cwd, maxBuffer: 64 * 1024 * 1024 });

/** Each makes what `npm install` is given, in `folder`, from the files of this checkout. */
const SOURCES = {
  async "npm pack's tarball"(folder) {
    // The tests' own build is packed as it stands; building again would take it from under the other tests.
    await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder], '.');
    return path.join(folder, readdirSync(folder)[0]);
  },
  async 'a local git URL'(folder) {
    const repository = path.join(folder, 'source.git');
    const git = (...args) =>
      run(
        'git',
        ['--git-dir', repository, '--work-tree', '.', '-c', 'user.name=test', '-c', 'user.email=test@localhost', ...args],
        '.',
      );
    await run('git', ['init', '--bare', repository], '.');
    await git('add', '--all');
    await git('commit', '--no-gpg-sign', '--message', 'Checkout');
    return `git+${pathToFileURL(repository)}`;
  },
};

/** Starts the installed command, and gives the way to stop it. */
async function start(command) {
  const server = spawn(command);
  const [output] = await Promise.race([once(server.stdout, 'data'), once(server.stderr, 'data')]);
  const stop = () => server.kill() && once(server, 'exit');
  if (!String(output).includes(`${APP}/pc-tool.html`)) throw new Error(String(output));
  return stop;
}

// Both use the one fixed port.
test.describe.configure({ mode: 'default', timeout: 600_000 });

// Both have the same dependencies, which take a minute to install, so the second finds them there.
let home;
test.beforeAll(() => void (home = mkdtempSync(path.join(tmpdir(), 'lot-tracker-home-'))));
test.afterAll(() => rmSync(home, { recursive: true, force: true }));

for (const [route, makeSource] of Object.entries(SOURCES)) {
  test(`installed from ${route}, one command serves the app and the PC tool, and the ledger is found again`, async ({
    app,
    page,
  }) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'lot-tracker-install-'));
    const command = path.join(home, 'node_modules/.bin/lot-tracker');
    let stop;
    try {
      const source = await makeSource(folder);
      for (const part of [command, path.join(home, 'node_modules', name), path.join(home, 'package-lock.json')])
        rmSync(part, { recursive: true, force: true });
      writeFileSync(path.join(home, 'package.json'), '{}');
      await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', source], home);

      const browser = await page.context().newCDPSession(page);
      await browser.send('Storage.clearDataForOrigin', { origin: APP, storageTypes: 'all' });
      stop = await start(command);
      await page.goto(APP);
      await app.tap('Load sample stock');
      await expect(app.button('1 Expired lots')).toBeVisible();
      await expect(run(command, [])).rejects.toThrow(/Port 47210 is in use/);
      await page.goto(`${APP}/pc-tool.html`);
      await expect(page.getByRole('textbox')).toBeVisible();

      await stop();
      stop = await start(command);
      await page.goto(APP);
      await expect(app.button('1 Expired lots')).toBeVisible();
    } finally {
      await stop?.();
      rmSync(folder, { recursive: true, force: true });
    }
  });
}
