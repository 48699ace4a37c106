import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver } from './connection';

const DATABASE_FILE = 'ledger.db';

/** The app's SQLite, on the phone and in the web build alike. */
export async function openExpoDriver(): Promise<SqlDriver> {
  return expoDriverOn(await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true }));
}

export function expoDriverOn(database: SQLiteDatabase): SqlDriver {
  // Each call crosses to another thread, so keeping statements prepared halves the cost of a query.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        return await (await statement.executeAsync([...params])).getAllAsync();
      } catch (error) {
        // A failed statement repeats its error when it is reset or finalized; the first one names the cause.
        prepared.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    script: (sql) => database.execAsync(sql),
  };
}
