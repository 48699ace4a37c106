import { expect, test } from 'vitest';

import { connect } from '@/database/connection';
import { applySteps, MIGRATIONS, SCHEMA_VERSION } from '@/database/migrations';
import { readTables } from '@/database/tables';

import { memoryDriver } from '../../../tools/memoryLedger';
import { readSchema } from '../../support/schema';
import { openShop } from '../../support/shop';

async function migrated() {
  const database = connect(await memoryDriver());
  await database.write((sql) => applySteps(sql, MIGRATIONS.flat()));
  return database;
}

async function readInserts(sql) {
  const inserts = [];
  for (const { name, columns } of await readTables(sql)) {
    const values = columns.map((column) => `quote("${column}")`).join(" || ',' || ");
    for (const { row } of await sql.all(`SELECT ${values} AS row FROM ${name}`))
      inserts.push(`INSERT INTO ${name} VALUES(${row})`);
  }
  return inserts;
}

/** Triggers keep their order, in which SQLite fires them, and come after the rows. */
async function readStatements(sql) {
  const schema = await readSchema(sql);
  const ofType = (type) => schema.filter((part) => part.type === type).map((part) => part.sql);
  return [...ofType('table'), ...(await readInserts(sql)), ...['index', 'view', 'trigger'].flatMap(ofType)];
}

// After a change to the schema: npx vitest run snapshot -t holds --update
test('the snapshot holds what the migrations make', async () => {
  const snapshot = { version: SCHEMA_VERSION, statements: await (await migrated()).read(readStatements) };
  await expect(`${JSON.stringify(snapshot, null, 2)}\n`).toMatchFileSnapshot('../../../src/database/schema/snapshot.json');
});

test('a new ledger has the same schema and rows as a migrated one', async () => {
  expect(await (await openShop()).read(readStatements)).toEqual(await (await migrated()).read(readStatements));
});
