import { PAGE_SIZE } from '@/config/limits';
import { openDatabase } from '@/database/open';
import { addItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';

import { memoryDriver, memoryLedger, settableClock } from '../../tools/memoryLedger';

export const TODAY = '2027-03-10';

/** Making the schema takes several times as long as opening it, so that is done once in a process. */
let emptyLedger;
async function makeEmptyLedger() {
  const driver = await memoryDriver();
  await openDatabase(driver);
  return driver.exportBytes();
}

/** A ledger on in-memory SQLite, at noon on `today`, with short ways to stock it. `bytes` is a database file to start from. */
export async function openShop({ today = TODAY, bytes = undefined, wrapDriver = (driver) => driver } = {}) {
  const clock = settableClock(new Date(`${today}T12:00:00`));
  const driver = await memoryDriver(bytes ?? (await (emptyLedger ??= makeEmptyLedger())));
  const ledger = await memoryLedger(clock, wrapDriver(driver));
  const read = (work) => ledger.database.read(work);
  const rows = (statement, params) => read((sql) => sql.all(statement, params));
  return {
    ledger,
    clock,
    driver,
    read,
    rows,
    /** Every row of a paged read, fetched as a list fetches it. */
    async allPages(readPage, { shortPages = false } = {}) {
      const all = [];
      for (let page; !page || page.length >= (shortPages ? 1 : PAGE_SIZE); all.push(...page))
        page = await read((sql) => readPage(sql, all.at(-1) ?? null));
      return all;
    },
    setDay: (day) => clock.set(new Date(`${day}T12:00:00`)),
    /** Adds an item with lots given as [lotNo, expiry, qty], and gives its id. */
    async stock(details, ...lots) {
      const itemId = await addItem(ledger, typeof details === 'string' ? { name: details } : details);
      for (const [lotNo, expiry, qty] of lots) await receive(ledger, { itemId, lotNo, expiry, qty });
      return itemId;
    },
    lotId: async (lotNo) => (await rows('SELECT id FROM lots WHERE lot_no = :lotNo ORDER BY id', { lotNo }))[0].id,
    /** Every lot, emptied ones too, as [lotNo, expiry, qty] in the order in which they were made. */
    lots: async () => (await rows('SELECT lot_no, expiry, qty FROM lots ORDER BY id')).map(Object.values),
    /** Every row of every table, to show that nothing changed. */
    async dump() {
      const tables = await rows("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name");
      return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await rows(`SELECT * FROM ${name}`)])));
    },
  };
}

/** Wraps a driver so that a chosen statement fails as on a full disk. Pass `wrap` to `openShop` as `wrapDriver`. */
export function faultInjector() {
  let remaining = Infinity;
  const statements = [];
  const guard = (call) => async (sql, params) => {
    if (sql !== 'ROLLBACK') {
      statements.push(sql);
      if (remaining-- === 0) throw new Error('database or disk is full');
    }
    return call(sql, params);
  };
  return {
    wrap: (driver) => ({ query: guard(driver.query), script: guard(driver.script) }),
    /** Lets `count` statements through and fails the next. */
    failAfter: (count) => void (remaining = count),
    heal: () => void (remaining = Infinity),
    statements: () => statements.length,
    /** The text of each statement after the first `count`. */
    statementsAfter: (count) => statements.slice(count),
  };
}
