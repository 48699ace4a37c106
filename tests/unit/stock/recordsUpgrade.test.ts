import { readFileSync } from 'node:fs';

import { afterEach, expect, test, vi } from 'vitest';

import { memoryDriver } from '../../../tools/memoryLedger';
import { runScenario } from '../../../tools/replay/runScenario';
import { openShop } from '../../support/shop';

const LEDGER = 'tests/fixtures/v2/ledger.db';

/** The version 2 shop, after these statements in its own schema. */
async function upgradedAfter(statements) {
  const driver = await memoryDriver(readFileSync(LEDGER));
  await driver.script(statements);
  return openShop({ bytes: driver.exportBytes() });
}

const writeOff = (id, at, lot, qty, { kind = 'WRITE_OFF', reverses = null } = {}) => `
  INSERT INTO operations (id, uuid, kind, at) VALUES (${id}, '${id}', '${kind}', '${at}');
  INSERT INTO movements (id, uuid, operation_id, item_id, lot_id, type, qty, source, reason, reverses_id, at)
  SELECT ${id}, '${id}', ${id}, item_id, id, 'ADJUST', ${qty}, 'MANUAL', 'RECALL', ${reverses}, '${at}' FROM lots WHERE id = ${lot};`;

const RECALLS = `
  ${writeOff(101, '2027-03-05T18:15:00.000Z', 1, -1)}
  ${writeOff(102, '2027-03-06T03:00:00.000Z', 4, -1)}
  ${writeOff(103, '2027-03-09T12:00:00.000Z', 4, 1, { kind: 'UNDO', reverses: 102 })}
  UPDATE operations SET undone_by = 103 WHERE id = 102;`;

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['UTC', ['2027-03-05', '2027-03-06', '2027-03-06']],
  ['Asia/Kathmandu', ['2027-03-06', '2027-03-06', '2027-03-06']],
  ['America/St_Johns', ['2027-03-05', '2027-03-05', '2027-03-05']],
])('stored movements take their local day in %s, and a reversal that of its original', async (zone, days) => {
  vi.stubEnv('TZ', zone);
  const shop = await upgradedAfter(RECALLS);
  expect((await shop.rows('SELECT day FROM movements WHERE id > 100 ORDER BY id')).map((row) => row.day)).toEqual(days);
  expect(await shop.rows('SELECT id FROM standing_movements WHERE id > 100')).toEqual([{ id: 101 }]);
});

test('a stored recall holds its lot number in any letter case, unless it was undone', async () => {
  const shop = await upgradedAfter(RECALLS);
  expect(await shop.rows('SELECT lot_no FROM lots WHERE id IN held_lots ORDER BY id')).toEqual([
    { lot_no: 'A1' },
    { lot_no: 'a1' },
  ]);
});

test.each([1, 2])('a scenario starts on a version %i ledger', async (version) => {
  const steps = [{ do: 'order', lines: [{ item: 'Tahini', qty: 4 }] }, { do: 'restart' }, { do: 'stock', item: 'Tahini' }];
  const results = await runScenario({ name: '', today: '2027-03-10', ledger: `tests/fixtures/v${version}/ledger.db`, steps });
  expect(results.at(-1)).toEqual({ lots: [['T9', '2027-09-30', 20]] });
});
