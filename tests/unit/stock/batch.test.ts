import { expect, test } from 'vitest';

import { addToDay } from '@/shared/utils/day';
import { postBatch } from '@/stock/commands/batch';
import { deliver } from '@/stock/commands/deliver';
import { undo } from '@/stock/commands/undo';

import { faultInjector, openShop, TODAY } from '../../support/shop';

test('a list of orders and returns takes the same statements however long it is, and is undone as one', async () => {
  async function statementsFor(orders) {
    const faults = faultInjector();
    const shop = await openShop({ wrapDriver: faults.wrap });
    const itemIds = [await shop.stock('Pesto'), await shop.stock('Tahini')];
    const lines = itemIds.map((itemId) => ({ itemId, lotNo: 'A', expiry: null, qty: 5000 }));
    await deliver(shop.ledger, { day: addToDay(TODAY, -60), lines });
    const records = Array.from({ length: orders }, (_, index) => ({
      kind: 'SHIP',
      day: addToDay(TODAY, Math.floor((30 * index) / orders) - 30),
      party: `Customer ${index}`,
      lines: itemIds.map((itemId) => ({ itemId, qty: index === 1 && itemId === 2 ? 9999 : index % 4 === 3 ? -1 : 2 })),
    }));
    const before = faults.statements();
    const { importId, refusals } = await shop.ledger.transact((tx) => postBatch(tx, { records, source: 'IMPORT' }));
    const booked = await shop.lots();
    await undo(shop.ledger, importId);
    const statements = faults.statements() - before;

    expect(refusals.flatMap((refusal, index) => (refusal ? [[index, refusal.code, refusal.details.line]] : []))).toEqual([
      [1, 'insufficient', 1],
    ]);
    expect(booked.map(([, , qty]) => qty)).toEqual(itemIds.map(() => 5002 - (orders / 4) * 5));
    expect((await shop.lots()).map(([, , qty]) => qty)).toEqual([5000, 5000]);
    expect(await shop.rows('SELECT kind FROM operations WHERE undone_by IS NULL')).toEqual([
      { kind: 'RECEIVE' },
      { kind: 'UNDO' },
    ]);
    return statements;
  }
  expect(await statementsFor(1000)).toBe(await statementsFor(4));
});
