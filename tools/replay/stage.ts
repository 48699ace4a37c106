import dayjs from 'dayjs';

import type { SqlLedger } from '@/database/repository';
import { itemStore } from '@/database/stores/items';
import { lotStore } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import { addItem } from '@/stock/commands/items';
import { accepted, found } from '@/stock/refusal';
import { checkIdentity } from '@/stock/rules/lotIdentity';
import { inUnits, stepsOf } from '@/stock/rules/quantity';
import type { Item, ItemLotIdentity, Lot, Quantity } from '@/stock/types';

import { memoryDriver, memoryLedger, settableClock } from '../memoryLedger';

/** A lot as scenarios write it: its number, and its expiry or null. */
export type LotRef = [lotNo: string, expiry: Day | null];

/** What a scenario's steps act on. */
export interface Stage {
  ledger: SqlLedger;
  /** The id of the item with this name. It is created when it is first named. */
  itemId(name: string): Promise<number>;
  item(name: string): Promise<Item>;
  /** A scenario's quantity, which is in the item's unit, as the steps that commands take. */
  steps(item: string, qty: number, least?: 0 | 1): Promise<Quantity>;
  /** Steps in the unit of the item with this name or id. */
  units(item: string | number, steps: Quantity): Promise<number>;
  identity(item: string, lot: LotRef): Promise<ItemLotIdentity>;
  lot(item: string, lot: LotRef): Promise<Lot>;
  /** Lets a later `undo` step name this operation. */
  remember(name: string | undefined, operationId: number): void;
  recall(name: string): number;
  tick(): void;
  setDay(day: Day): void;
  restart(): Promise<void>;
}

/** Each kind of step, by its `do`. A step gives its result, or nothing for `{}`. */
export type Steps = Record<string, (stage: Stage, step: never) => Promise<object | void>>;

/** On an empty ledger, or on a copy of a stored one. */
export async function openStage(today: Day, stored?: Uint8Array): Promise<Stage> {
  const clock = settableClock(dayjs(`${today}T12:00`).toDate());
  let driver = await memoryDriver(stored);
  const operations = new Map<string | undefined, number>();
  const itemWithId = async (id: number) => found(await stage.ledger.database.read((sql) => itemStore(sql).byId(id)), 'item');
  const stage: Stage = {
    ledger: await memoryLedger(clock, driver),
    async itemId(name) {
      const item = await stage.ledger.database.read((sql) =>
        sql.first<{ id: number }>('SELECT id FROM items WHERE name = :name ORDER BY archived, id', { name }),
      );
      return item?.id ?? addItem(stage.ledger, { name });
    },
    item: async (name) => itemWithId(await stage.itemId(name)),
    steps: async (item, qty, least = 0) => accepted(stepsOf(qty, await stage.item(item), least)),
    units: async (item, steps) => inUnits(steps, await (typeof item === 'string' ? stage.item(item) : itemWithId(item))),
    identity: async (item, [lotNo, expiry]) => ({
      itemId: await stage.itemId(item),
      ...accepted(checkIdentity({ lotNo, expiry })),
    }),
    async lot(item, ref) {
      const identity = await stage.identity(item, ref);
      return found((await stage.ledger.database.read((sql) => lotStore(sql).byIdentities([identity])))[0], 'lot');
    },
    remember: (name, operationId) => void operations.set(name, operationId),
    recall: (name) => found(operations.get(name), 'entry'),
    tick: () => clock.set(dayjs(clock.now()).add(1, 'second').toDate()),
    setDay: (day) => clock.set(dayjs(`${day}T${dayjs(clock.now()).format('HH:mm:ss')}`).toDate()),
    async restart() {
      driver = await memoryDriver(driver.exportBytes());
      stage.ledger = await memoryLedger(clock, driver);
    },
  };
  return stage;
}
