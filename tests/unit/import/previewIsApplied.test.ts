import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { isGood } from '@/stock/import/planned';

import { apply, listed, planOf } from '../../support/importing';
import { openShop } from '../../support/shop';

// A row of goods out may take from several lots, and is one line of its order.
const BOOKED = `
  SELECT m.item_id, m.day, o.reference, sum(m.qty), iif(m.type = 'RECEIVE', l.lot_no, NULL), iif(m.type = 'RECEIVE', l.expiry, NULL)
  FROM movements m JOIN lots l ON l.id = m.lot_id JOIN operations o ON o.id = m.record_id
  WHERE m.id > :last GROUP BY m.record_id, m.line`;

test('whatever lists follow each other, Apply stores each row as the preview showed it, and nothing else', async () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const row = fc.record({
    name: maybe('Oil', 'oil', 'Miso', 'Salt'),
    sku: maybe(undefined, undefined, 'A', 'a', 'B'),
    ean13: maybe(undefined, undefined, '9521234543213'),
    unit: maybe(undefined, undefined, undefined, 'case', 'kg'),
    unitsPerBox: maybe(6),
    lotNo: maybe('L1'),
    expiry: maybe(null, null, '2027-05-31'),
    qty: fc.constantFrom(1, 1, 2, 9, -1, 0.5, 999_999_998),
    reference: maybe('1', '2'),
    day: maybe('2027-03-09'),
  });
  const step = fc.tuple(
    fc.constantFrom('in', 'in', 'out', 'opening', 'items'),
    fc.array(row, { minLength: 1 }),
    fc.constantFrom('leaveOut', 'book'),
  );
  const ITEMS = 'SELECT id, name, sku, ean13, unit, units_per_box AS unitsPerBox FROM items ORDER BY id';
  const bytes = (await openShop()).driver.exportBytes();
  const seen = { in: 0, out: 0, opening: 0, items: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 6 }), async (imports) => {
      const shop = await openShop({ bytes });
      await shop.stock({ name: 'Salt', lotTracking: false }, ['', null, 10]);
      for (const [kind, rows, repeats] of imports) {
        const [list, choices] = [listed(kind, ...rows), { repeats, undated: 'noExpiry' }];
        const [items, [{ last }]] = [await shop.rows(ITEMS), await shop.rows('SELECT max(id) AS last FROM movements')];
        const plan = await planOf(shop, list, choices);
        expect((await apply(shop, list, choices)).rows).toEqual(plan.rows);

        const good = plan.rows.filter(isGood);
        seen[kind] += good.length;
        const created = good.filter((planned) => planned.creates).map(({ item }) => item.id);
        const idOf = ({ id }) => (id > 0 ? id : items.length + 1 + created.indexOf(id));
        const expected = new Map(items.map((item) => [item.id, item]));
        for (const { item } of good) {
          const { name, sku, ean13, unit, unitsPerBox } = item;
          expected.set(idOf(item), { id: idOf(item), name, sku, ean13, unit, unitsPerBox });
        }
        expect(await shop.rows(ITEMS)).toEqual([...expected.values()]);

        const shown = good.flatMap(({ item, receipt, shipped, record }) => {
          const lot = receipt ? [receipt.lotNo, receipt.expiry] : [null, null];
          return (receipt ?? shipped)
            ? [[idOf(item), record.day, record.reference ?? null, receipt?.qty ?? -shipped, ...lot]]
            : [];
        });
        const booked = (await shop.rows(BOOKED, { last })).map(Object.values);
        expect(booked.map(String).sort()).toEqual(shown.map(String).sort());
      }
      shop.driver.close();
    }),
    { seed: 3, numRuns: 60 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
