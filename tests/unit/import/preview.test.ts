import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { fakeFile } from '@/services/files/fake';

import { previewFile } from '../../../tools/preview/previewFile';
import { TODAY } from '../../support/shop';

const FOLDER = 'tests/fixtures/imports';

const jsonLines = (text) =>
  text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const expectedOf = (file) =>
  jsonLines(readFileSync(`${FOLDER}/${path.parse(file).name}.expected.jsonl`, 'utf8')).map((row) =>
    row.error ? { error: expect.stringMatching(new RegExp(row.error, 'i')) } : row,
  );

const preview = (file) => spawnSync(process.execPath, ['--import', 'tsx', 'tools/preview/index.ts', file], { encoding: 'utf8' });

test.each(readdirSync(FOLDER).filter((file) => !file.endsWith('.jsonl')))('%s reads as expected', async (file) => {
  expect(await previewFile(fakeFile(file, readFileSync(`${FOLDER}/${file}`)), new Date(TODAY))).toEqual(expectedOf(file));
});

test('the command prints a JSON object for each row', () => {
  const { status, stdout } = preview(path.resolve(FOLDER, 'workbook.xlsx'));
  expect([status, jsonLines(stdout)]).toEqual([0, expectedOf('workbook.xlsx')]);
});

test('the command puts an open question on standard error and exits 1', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'preview-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'list.csv'), 'name,expiry,qty\nMiso,03/04/2027,1');
  expect(preview(path.join(folder, 'list.csv'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('03/04/2027'),
  });
});
