import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import dayjs from 'dayjs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { read, write } from 'xlsx';

import { Question } from '@/features/import/reader/types';
import { addToDay } from '@/shared/utils/day';
import { sumOf } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';

import { listOf, workbook } from '../../support/lists';

const word = (letters) => fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 6 });

const receipt = fc.record({
  name: word('ab,;"é김').map((text) => `N${text}`),
  lotNo: word('01E-.L').filter((text) => /\w/.test(text)),
  expiry: fc.nat(1500).map((days) => addToDay('2027-01-01', days)),
  qty: fc.oneof(
    fc.integer({ min: 1, max: 99 }),
    fc.integer({ min: 1, max: 2000 }).map((n) => n * 1000),
    fc.integer({ min: 1, max: 99_999 }),
  ),
});

const saving = fc.record({
  separator: fc.constantFrom(',', ';', '\t', 'xlsx'),
  lineEnd: fc.constantFrom('\n', '\r\n'),
  date: fc.constantFrom('YYYY-MM-DD', 'YYYYMMDD', 'YYYY.M.D', 'D MMM YYYY', 'DD/MM/YYYY', 'M/D/YYYY', 'DD.MM.YY'),
  marks: fc.constantFrom(['', '.'], [' ', ','], [',', '.'], ['.', ',']),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  priced: fc.boolean(),
  titled: fc.boolean(),
});

function saved(rows, { separator, lineEnd, date, marks: [group, decimal], order, priced, titled }) {
  const cells = rows.map(({ name, lotNo, expiry, qty }) => [
    name,
    lotNo,
    dayjs(expiry).format(date),
    qty.toLocaleString('en-US').replaceAll(',', group),
    priced ? `4${decimal}10` : '',
  ]);
  const totals = titled ? [[], ['Total', '', '', String(sumOf(rows, (row) => row.qty)), '']] : [];
  const table = [['Product name', 'Batch', 'Best before', 'Quantity', 'Price'], ...cells, ...totals].map((row) =>
    order.map((column) => row[column] ?? ''),
  );
  const grid = titled ? [['Delivery; 4,471'], [], ...table] : table;
  if (separator === 'xlsx') return workbook({ A: grid });
  const quoted = (cell) => (cell.includes(separator) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell);
  return grid.map((row) => row.map(quoted).join(separator)).join(lineEnd);
}

test('however a list is saved, it reads as written or asks, and the true answer gives what was written', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(receipt, { minLength: 1, maxLength: 6 }), saving, async (rows, style) => {
      const file = saved(rows, style);
      const truth = { decimalMark: style.marks[1], dateOrder: style.date.startsWith('M') ? 'monthFirst' : 'dayFirst' };
      const answers = {};
      let list;
      while ((list = await listOf(file, answers)) instanceof Question) {
        expect(answers).not.toHaveProperty(list.id);
        answers[list.id] = truth[list.id];
      }
      expect(list.rows.map((row) => row.faults?.[0].message ?? row.values)).toEqual(rows);
    }),
    { seed: 1, numRuns: 400 },
  );
});

/** Checks what comes of a file with a few bytes changed, or its end cut off. */
function whenDamaged(sound, check) {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 10, 34, 44, 49, 59));
  const changes = fc.array(fc.tuple(fc.nat(sound.length - 1), byte), { maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(changes, fc.option(fc.integer({ min: 4, max: sound.length }), { freq: 2 }), async (damage, end) => {
      const bytes = Uint8Array.from(sound);
      for (const [at, value] of damage) bytes[at] = value;
      check(await listOf(bytes.subarray(0, end ?? undefined)).catch((error) => error));
    }),
    { seed: 2, numRuns: 200 },
  );
}

test.each(['delivery-note.csv', 'items.csv'])('a damaged %s gives rows, a question or a refusal', async (name) => {
  await whenDamaged(readFileSync(`tests/fixtures/imports/${name}`), (result) =>
    expect(result instanceof Refusal || result instanceof Question || result.rows.length > 0).toBe(true),
  );
});

test('a damaged workbook is refused, or reads as before', async () => {
  // Without compression, a changed byte is a changed figure, which only the checksum shows.
  const sound = write(read(readFileSync('tests/fixtures/imports/workbook.xlsx'), { cellNF: true }), { type: 'buffer' });
  const list = await listOf(sound);
  await whenDamaged(sound, (result) => expect(result).toEqual(result instanceof Refusal ? result : list));
  await expect(listOf(Buffer.from(sound.toString('latin1').replace('<v>36</v>', '<v>96</v>'), 'latin1'))).rejects.toThrow(
    'damaged',
  );
});

test('damage inside a compressed part is refused too, and never hangs', async () => {
  const sound = readFileSync('tests/fixtures/imports/workbook.xlsx');
  const list = await listOf(sound);
  for (let at = 4; at < sound.length; at += 7) {
    const result = await listOf(Uint8Array.from(sound).fill(sound[at] ^ 0x55, at, at + 1)).catch((error) => error);
    expect(result, `byte ${at}`).toEqual(result instanceof Refusal ? result : list);
  }
});

test('a small workbook that unpacks to a huge one is refused before it is unpacked', async () => {
  const bytes = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
  await expect(listOf(bytes)).rejects.toThrow('unpacks to more than 100 MB');
});
