import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const files = readdirSync('tests/unit', { recursive: true })
  .filter((file) => file.endsWith('.test.ts'))
  .map((file) => `tests/unit/${file.replaceAll('\\', '/')}`);

// A new process has to compile SQLite again, so only files that replace modules, globals or the time zone get their own.
const changesProcess = (file) => /\bvi\.(?!fn\b|spyOn\b)|process\.env\.\w+ =/.test(readFileSync(file, 'utf8'));

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    maxWorkers: '100%',
    testTimeout: 120_000,
    expect: { requireAssertions: true },
    projects: [
      { extends: true, test: { name: 'shared', isolate: false, include: files.filter((file) => !changesProcess(file)) } },
      { extends: true, test: { name: 'isolated', include: files.filter(changesProcess) } },
    ],
  },
});
