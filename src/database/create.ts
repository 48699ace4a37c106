import type { Sql } from './connection';
import { applySteps, MIGRATIONS } from './migrations';
import snapshot from './schema/snapshot.json';

/**
 * Gives an empty database the schema of `version`. Replaying every migration takes five times as long as making their result, so
 * that is kept in snapshot.json. tests/unit/stock/snapshot.test.ts writes the file, and fails where the two differ.
 */
export async function createSchema(sql: Sql, version: number): Promise<void> {
  if (version === snapshot.version) await sql.script(snapshot.statements.join(';'));
  else await applySteps(sql, MIGRATIONS.slice(0, version).flat());
}
