import { beforeAll, expect, test } from 'vitest';

import { dueOn, expiredOn } from '@/database/stockRules';
import { ITEM_COLUMNS, toItem } from '@/database/stores/items';
import { FEFO_ORDER, LOT_COLUMNS } from '@/database/stores/lots';
import { addToDay } from '@/shared/utils/day';
import { deliver } from '@/stock/commands/deliver';
import { archiveItem } from '@/stock/commands/items';
import { writeOff } from '@/stock/commands/writeOff';
import { expiryStatus, lastDueDay } from '@/stock/rules/expiry';
import { compareFefo } from '@/stock/rules/fefo';
import { isLow } from '@/stock/rules/safetyStock';

import { seededRandom } from '../../../tools/seededRandom';
import { openShop, TODAY } from '../../support/shop';

let shop;
let lots;
const ids = (rows) => rows.map((row) => row.id);

beforeAll(async () => {
  shop = await openShop();
  const random = seededRandom(7);
  const itemId = await shop.stock('Tahini');
  for (let number = 0; number < 80; number++) {
    const expiry = random(6) ? addToDay(TODAY, random(12) - 2) : null;
    await deliver(shop.ledger, { day: addToDay(TODAY, -random(3)), lines: [{ itemId, lotNo: `L${number}`, expiry, qty: 1 }] });
    if (random(5) === 0) await writeOff(shop.ledger, { lotId: number + 1, qty: 1, reason: 'DAMAGED' });
  }
  lots = await shop.rows(`SELECT ${LOT_COLUMNS} FROM lots l ORDER BY l.id`);
});

test('FEFO order in SQL is that of the rule', async () => {
  expect(ids(await shop.rows(`SELECT id FROM lots l ORDER BY ${FEFO_ORDER}`))).toEqual(ids([...lots].sort(compareFefo)));
});

test.each([
  ['expired', expiredOn(':today')],
  ['due', dueOn(':today', ':lastDue')],
])('%s lots in SQL are those of the rule', async (status, condition) => {
  const expected = lots.filter((lot) => lot.qty > 0 && expiryStatus(lot.expiry, TODAY, 7) === status);
  const query = `SELECT id FROM lots l WHERE ${condition} ORDER BY id`;
  expect(expected.length).toBeGreaterThan(0);
  expect(ids(await shop.rows(query, { today: TODAY, lastDue: lastDueDay(TODAY, 7) }))).toEqual(ids(expected));
});

test('low_items holds the items that the rule calls low, and reads only those', async () => {
  for (const qty of [4, 5, 6]) await shop.stock({ name: `Salt ${qty}`, safetyStock: 5 }, ['', null, qty]);
  await archiveItem(shop.ledger, await shop.stock({ name: 'Gone', safetyStock: 5 }));
  const low = (await shop.rows(`SELECT ${ITEM_COLUMNS} FROM items i`)).map(toItem).filter(isLow);
  expect(low.map((item) => item.name)).toEqual(['Salt 4']);
  expect(ids(await shop.rows('SELECT id FROM low_items'))).toEqual(ids(low));
  expect(JSON.stringify(await shop.rows('EXPLAIN QUERY PLAN SELECT count(*) FROM low_items'))).toContain('items_low');
});
