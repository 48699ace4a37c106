import { expect, test } from 'vitest';

import { redirectSystemPath } from '@/features/import/openWith';

test.each([
  ['content://com.android.providers.downloads.documents/document/raw%3A%2FDownload%2Fa%20b.csv', '/import'],
  ['file:///private/var/Inbox/Fish%20&%20chips%231+2.xlsx', '/import'],
  ['file:///private/var/Inbox/shop.ZAEGO', '/restore'],
])('%s reaches %s unchanged', (path, route) => {
  const { pathname, searchParams } = new URL(redirectSystemPath({ path }), 'file://');
  expect([pathname, searchParams.get('uri')]).toEqual([route, path]);
});

test('other links pass, and a broken address does not throw', () => {
  expect(redirectSystemPath({ path: 'lottracker://expiring' })).toBe('lottracker://expiring');
  expect(redirectSystemPath({ path: 'file:///\uD800' })).toBe('/import');
});
