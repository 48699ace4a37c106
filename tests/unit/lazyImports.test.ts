import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

// The dev server is asked for a lazy module by its path without the ending, and may serve a namesake. A production build hides that.
test('no module that is loaded lazily has a namesake with another ending', () => {
  const files = readdirSync('src', { recursive: true }).map((file) => path.join('src', file));
  const stem = (file) => file.replace(/\.(?:[cm]?js|tsx?|json)$/, '');
  const lazy = files
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(/import\('(\.|@)([^']+)'\)/g)].map(([, start, rest]) =>
        stem(start === '@' ? path.join('src', rest) : path.join(path.dirname(file), start + rest)),
      ),
    );
  expect(lazy).not.toEqual([]);
  expect(lazy.filter((name) => files.filter((file) => file !== name && stem(file) === name).length !== 1)).toEqual([]);
});
