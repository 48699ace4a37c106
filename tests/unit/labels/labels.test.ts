import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { readLabelLots } from '@/features/labels/data/labels.repository';
import { fitText } from '@/features/labels/fitText';
import { labelPages } from '@/features/labels/labelPages';
import { readLabelRun } from '@/features/labels/labelRun';
import { PAPERS } from '@/features/labels/paper';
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

const MM_PER_POINT = 25.4 / 72;

test('a phone is asked for an A4 page that holds one drawn page, shares it under its name, and keeps no second copy', async () => {
  const lot = { uuid: crypto.randomUUID(), itemName: 'Feta', lotNo: 'F1', expiry: null };
  const html = labelPages({ lots: [{ lot, copies: 1 }], paper: PAPERS[0], skipped: 0 });
  await printer.offer('labels', html);

  // The drawing is as wide as what the margins leave, and its unit must come out as a millimetre.
  const { width, height, margins } = phone.options;
  const [drawnWidth, drawnHeight] = /viewBox="0 0 (\d+) (\d+)"/.exec(html).slice(1).map(Number);
  const pointsPerUnit = (width - margins.left - margins.right) / drawnWidth;
  expect(pointsPerUnit * MM_PER_POINT).toBeCloseTo(1, 2);
  expect(height * MM_PER_POINT).toBeCloseTo(297, 0);
  expect(drawnHeight * pointsPerUnit).toBeLessThan(height - margins.top - margins.bottom);
  expect(files.shared).toMatchObject([{ name: 'labels.pdf', mimeType: 'application/pdf' }]);
  expect(new TextDecoder().decode(await files.shared[0].bytes())).toBe(`%PDF ${html}`);
  expect(phone.cache.size).toBe(0);
});

test('any name of up to 100 characters is kept whole, and fits its box when set in a real font', () => {
  // Liberation Sans has the widths of Helvetica and Arial, in which labels print.
  GlobalFonts.registerFromPath('node_modules/pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf', 'Printed');
  const pen = Object.assign(createCanvas(1, 1).getContext('2d'), { font: '100px Printed' });
  expect(pen.measureText('W').width).toBeCloseTo(94.4, 0);

  const box = { width: 33, height: 13 };
  const letter = fc.oneof(fc.constantFrom(...' WM@iéÆЩЖΩ'), fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }));
  const runs = fc.array(fc.tuple(letter, fc.integer({ min: 1, max: 20 })), { maxLength: 30 });
  const names = runs.map((pairs) =>
    pairs
      .map(([one, times]) => one.repeat(times))
      .join('')
      .slice(0, 100),
  );
  fc.assert(
    fc.property(fc.oneof(names, fc.string({ unit: letter, maxLength: 100, size: 'max' })), (name) => {
      const { size, lines } = fitText(name, box, 3.8);
      expect(lines.join('').replace(/\s/g, '')).toBe(name.replace(/\s/g, ''));
      const widest = Math.max(...lines.map((line) => pen.measureText(line.trimEnd()).width));
      expect((widest / 100) * size).toBeLessThanOrEqual(box.width);
      expect(lines.length * size).toBeLessThan(box.height);
      expect(size).toBeGreaterThan(1.5);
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
