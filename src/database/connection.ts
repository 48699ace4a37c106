import { messageOf } from '@/shared/utils/errors';
import { turns } from '@/shared/utils/turns';
import type { WriteOptions } from '@/stock/ports';

export type SqlValue = string | number | null;

/** The value of each `:name` in a statement. A boolean is stored as 1 or 0. Spare values are ignored. */
export type SqlParams = Readonly<Record<string, SqlValue | boolean>>;

/** One open SQLite connection: expo-sqlite in the app, sql.js in tests and tools. */
export interface SqlDriver {
  /** Runs one statement, and gives its rows. */
  query(sql: string, params: readonly SqlValue[]): Promise<unknown[]>;
  /** Runs several statements, without parameters or results. */
  script(sql: string): Promise<void>;
}

/** The connection, lent to one piece of work at a time. */
export interface Sql {
  all<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlParams): Promise<Row | null>;
  run(sql: string, params?: SqlParams): Promise<void>;
  script(sql: string): Promise<void>;
}

export interface Database {
  /** Runs `work` in its turn. No write can come between its statements. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs `work` in its turn, as one transaction. */
  write<T>(work: (sql: Sql) => Promise<T>, options?: WriteOptions): Promise<T>;
  /** Calls `listener` after each commit. Gives the way to stop. */
  onChange(listener: () => void): () => void;
}

// Android garbles SQLite's error code, so the text is the only sign of the cause.
const FULL = /disk is full|quota|no space left|out of space|enough space/i;
const UNWRITABLE = /disk I\/O error|readonly database/i;

const ADVICE: readonly (readonly [RegExp, string])[] = [
  [FULL, 'The storage is full. Free some space and try again.'],
  [UNWRITABLE, 'The storage could not be written, and may be full. Free some space and try again.'],
  [/image is malformed|not a database/i, 'The stored ledger is damaged. Restore your latest backup.'],
  [/unable to open|database is locked/i, 'The storage could not be opened. Close the app, open it again and try once more.'],
  [/out of memory/i, 'The phone ran out of memory. Close other apps and try again.'],
];
const OTHER_ADVICE = 'The storage reported a fault, and nothing was changed. Close the app, open it again and try once more.';

/** SQLite or a file failed. The message is for the owner. */
export class StorageError extends Error {
  /** The library's own words. */
  readonly detail: string;
  readonly mayBeFull: boolean;

  constructor(cause: unknown) {
    const detail = messageOf(cause);
    super(ADVICE.find(([sign]) => sign.test(detail))?.[1] ?? OTHER_ADVICE, { cause });
    this.name = 'StorageError';
    this.detail = detail;
    this.mayBeFull = FULL.test(detail) || UNWRITABLE.test(detail);
  }
}

const parameterNames = new Map<string, string[]>();

/** SQLite numbers names in the order in which they first appear. It would bind a missing one as NULL, so that is refused here. */
function valuesFor(sql: string, params: SqlParams): SqlValue[] {
  const names = parameterNames.get(sql) ?? [...new Set(sql.replace(/'[^']*'|--.*/g, '').match(/:[A-Za-z]\w*/g))];
  parameterNames.set(sql, names);
  return names.map((name) => {
    const value = params[name.slice(1)];
    if (value === undefined) throw new Error(`The statement has no value for ${name}.`);
    return typeof value === 'boolean' ? Number(value) : value;
  });
}

function lend(driver: SqlDriver): Sql {
  const fail = (cause: unknown): never => {
    throw new StorageError(cause);
  };
  const all = async <Row>(sql: string, params: SqlParams = {}) =>
    driver.query(sql, valuesFor(sql, params)).catch(fail) as Promise<Row[]>;
  return {
    all,
    first: async <Row>(sql: string, params?: SqlParams) => (await all<Row>(sql, params))[0] ?? null,
    run: async (sql, params) => void (await all(sql, params)),
    script: (sql) => driver.script(sql).catch(fail),
  };
}

/** Puts all work on one queue. expo-sqlite's own transaction helpers let overlapping calls into each other's transactions. */
export function connect(driver: SqlDriver): Database {
  const sql = lend(driver);
  const listeners = new Set<() => void>();
  const inTurn = turns();

  async function inTransaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      await sql.script('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.script('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite rolls back by itself; the "cannot rollback" that follows must not hide the cause.
      await sql.script('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (work) => inTurn(() => work(sql)),
    async write(work, { quiet = false } = {}) {
      const result = await inTurn(() => inTransaction(work));
      // Each listener runs on its own, so that its failure cannot make a stored change look failed.
      if (!quiet) for (const listener of listeners) void Promise.resolve().then(listener);
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
