import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { readLabelLots } from '@/features/labels/data/labels.repository';
import { fitText, LINE_HEIGHT } from '@/features/labels/fitText';
import { readLabelRun } from '@/features/labels/labelRun';
import { files } from '@/services/files/files';
import { printer } from '@/services/print/printer';

import { openShop } from '../../support/shop';

const phone = vi.hoisted(() => ({ cache: new Map(), options: null }));
vi.mock('expo-print', () => ({
  async printToFileAsync(options) {
    phone.options = options;
    phone.cache.set('file:///Print/1.pdf', new TextEncoder().encode(`%PDF ${options.html}`));
    return { uri: 'file:///Print/1.pdf' };
  },
}));
vi.mock('expo-file-system', () => ({
  File: function (uri) {
    return { bytes: async () => phone.cache.get(uri), delete: () => phone.cache.delete(uri) };
  },
}));
vi.mock('@/services/files/files', async () => ({ files: (await import('@/services/files/fake')).fakeFiles() }));

test('a phone renders A4 without margins, shares it under its name, and keeps no second copy', async () => {
  await printer.offer('labels', 'pages');
  expect(phone.options).toMatchObject({ width: 595, height: 842, textZoom: 100, margins: { top: 0, left: 0 } });
  expect(files.shared).toMatchObject([{ name: 'labels.pdf', mimeType: 'application/pdf' }]);
  expect(new TextDecoder().decode(await files.shared[0].bytes())).toBe('%PDF pages');
  expect(phone.cache.size).toBe(0);
});

test('any name of up to 100 characters is kept whole inside its box', () => {
  const box = { width: 33, height: 13 };
  const unit = fc.oneof(
    fc.constantFrom(' ', 'W', 'i', '김', 'é', 'कि'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 50, size: 'max' }), (name) => {
      const { size, lines } = fitText(name, box, 3.8);
      expect(lines.join('').replace(/\s/g, '')).toBe(name.replace(/\s/g, ''));
      expect(lines.length * size * LINE_HEIGHT).toBeLessThanOrEqual(box.height);
    }),
    { seed: 4, numRuns: 200 },
  );
  expect(fitText('Extra virgin olive oil', box, 3.8)).toEqual({ size: 3.8, lines: ['Extra virgin', 'olive oil'] });
});

test('copies and used places are whole numbers within their limits', () => {
  const run = (copies, used = '') =>
    readLabelRun(
      copies.map((typed) => ({ typed })),
      (lot) => lot.typed,
      used,
    );
  expect(run(['2', '', '0', ' ３ '], '23')).toMatchObject({ total: 5, skipped: 23, lots: [{ copies: 2 }, { copies: 3 }] });
  for (const typed of ['-1', '1.5', 'x', '481']) expect(run([typed]).message).toBe('Correct the number of copies.');
  expect(run(['1'], '24').message).toContain('already used');
  expect(run(['480', '1']).message).toBe('That is 481 labels. Print at most 480 at a time.');
});

test('lots come a page at a time in expiry order, those with none last', async () => {
  const shop = await openShop();
  const numbers = Array.from({ length: 90 }, (_, lot) => `L${lot}`);
  const itemId = await shop.stock('Feta', ...numbers.map((lotNo, lot) => [lotNo, lot < 45 ? null : '2027-05-31', 1]));
  const lots = [];
  for (let page = 0; page < 4; page++) lots.push(...(await shop.read((sql) => readLabelLots(sql, itemId, lots.at(-1) ?? null))));
  expect(lots.map((lot) => lot.lotNo)).toEqual([...numbers.slice(45), ...numbers.slice(0, 45)]);
});
