import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { serve } from '../../server/server.mjs';

test('the server gives its files, the app for a route, and nothing from outside its folder', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'lot-tracker-serve-'));
  mkdirSync(path.join(folder, 'dist'));
  writeFileSync(path.join(folder, 'dist/index.html'), 'app');
  writeFileSync(path.join(folder, 'dist/code.js'), 'code');
  writeFileSync(path.join(folder, 'private.txt'), 'private');
  const server = await serve(path.join(folder, 'dist'), 0);
  onTestFinished(() => {
    server.close();
    rmSync(folder, { recursive: true });
  });

  const bodyOf = async (route) => (await fetch(server.url + route)).text();
  expect(await Promise.all(['/code.js', '/item/7?source=SCAN'].map(bodyOf))).toEqual(['code', 'app']);
  for (const route of ['/missing.js', '/..%2Fprivate.txt', '/..%5Cprivate.txt', '/%E0%A4%A.js'])
    expect(await bodyOf(route)).toBe('Not found');
});
