import { randomUUID } from 'node:crypto';

import initSqlJs, { type Database as SqlJsDatabase, type Statement } from 'sql.js';

import type { SqlDriver } from '@/database/connection';
import { openDatabase } from '@/database/open';
import { ledgerOn, type SqlLedger } from '@/database/repository';
import type { Clock } from '@/stock/ports';

export interface MemoryDriver extends SqlDriver {
  /** The database as a file. sql.js reopens the connection for this, so open a new ledger on the bytes to carry on. */
  exportBytes(): Uint8Array;
  close(): void;
}

function driverOn(database: SqlJsDatabase): MemoryDriver {
  const prepared = new Map<string, Statement>();
  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      try {
        statement.bind([...params]);
        const rows = [];
        // getAsObject() would decode the names again for every row.
        for (let names: string[] | undefined; statement.step();) {
          names ??= statement.getColumnNames();
          const values = statement.get();
          const row: Record<string, unknown> = {};
          names.forEach((name, column) => (row[name] = values[column]));
          rows.push(row);
        }
        return rows;
      } finally {
        statement.reset();
      }
    },
    script: async (sql) => void database.run(sql),
    exportBytes() {
      prepared.clear();
      return database.export();
    },
    close: () => database.close(),
  };
}

/** Real SQLite in memory: empty, or holding a copy of the database file in `bytes`. */
export async function memoryDriver(bytes?: Uint8Array): Promise<MemoryDriver> {
  const { Database } = await initSqlJs();
  return driverOn(new Database(bytes?.slice()));
}

/** A clock that stands still until it is set. */
export function settableClock(start: Date): Clock & { set(time: Date): void } {
  let time = start;
  return { now: () => time, set: (next) => void (time = next) };
}

/** The app's own repository on in-memory SQLite. */
export async function memoryLedger(clock: Clock, driver?: SqlDriver): Promise<SqlLedger> {
  return ledgerOn(await openDatabase(driver ?? (await memoryDriver())), clock, randomUUID);
}
