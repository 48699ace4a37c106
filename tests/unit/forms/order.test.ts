import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { readShipScan } from '@/features/ship/data/ship.repository';
import { ORDER } from '@/features/ship/orderKind';
import { pickFound, pickScanned, settleUnbooked, swapLot, takeAllFrom, withoutLastFound } from '@/features/ship/shipLine';
import { shortLot, viewSplit } from '@/features/ship/splitView';
import { lookUp } from '@/features/scan/lookUp';
import { amendOrder, dateDeliveryToday } from '@/stock/commands/amend';
import { hold } from '@/stock/commands/holds';
import { order } from '@/stock/commands/order';
import { saveParty } from '@/stock/commands/parties';
import { undo } from '@/stock/commands/undo';

import { openForm } from '../../support/forms';
import { openShop, TODAY } from '../../support/shop';

vi.mock('expo-router', () => ({}));

const OIL = { name: 'Olive oil', ean13: '9521234543213', gtin14: '19521234543210', unitsPerBox: 12 };
const JAR = `(01)0${OIL.ean13}`;
const CASE = `(01)${OIL.gtin14}`;

/** Lots A, B, C… in FEFO order, a month apart. */
async function shipping(quantities, params = { itemId: '1' }) {
  const shop = await openShop();
  await shop.stock(OIL, ...quantities.map((qty, index) => ['ABCDEF'[index], `2027-0${index + 4}-01`, qty]));
  return { shop, ...withSplit(shop, await openForm(shop, ORDER, params)) };
}

function withSplit(shop, form) {
  const split = () => viewSplit(form.now().lines[0], form.now().facts.get(1));
  return {
    form,
    split,
    taken: () => Object.fromEntries(split().taken.map((row) => [row.lot.lotNo, row.qty])),
    lot: (lotNo) => split().shelf.lots.find((lot) => lot.lotNo === lotNo),
    async scanLot(text) {
      const scan = await shop.read(async (sql) =>
        readShipScan(sql, await lookUp(sql, { type: 'typed', text }, TODAY), form.now().facts.get(1).item),
      );
      form.edit((line, { shelf }) => pickScanned(line, scan, shelf.lots));
    },
  };
}

const quantitiesIn = async (shop) => (await shop.lots()).map((lot) => lot[2]);

test('lots that are scanned before the quantity is typed are the ones that ship', async () => {
  const { shop, form, taken, scanLot } = await shipping([20, 3, 7]);
  await scanLot(`${JAR}(10)B`);
  await scanLot(`${JAR}(10)C`);
  form.edit({ qty: '10' });
  expect(taken()).toEqual({ B: 3, C: 7 });
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([20, 0, 0]);
});

test('lots that are scanned after it is typed are taken in that order, and leave it as typed', async () => {
  const { form, taken, scanLot } = await shipping([9, 3, 4]);
  form.edit({ qty: '6' });
  await scanLot(`${CASE}(10)C`);
  await scanLot(`${CASE}(10)B`);
  expect(taken()).toEqual({ C: 4, B: 2 });
});

test('a lot that was chosen by hand stays chosen when the quantity changes', async () => {
  const { form, split, taken, lot } = await shipping([5, 10, 10]);
  form.edit({ qty: '6' });
  form.edit((line, { item }) => takeAllFrom(line, lot('B'), item, 6));
  form.edit({ qty: '8' });
  expect(taken()).toEqual({ B: 8 });

  form.edit({ picks: [] });
  form.edit((line, { item }) => swapLot(line, split().rows, lot('B'), lot('C'), item));
  expect(taken()).toEqual({ A: 5, C: 3 });
  form.edit({ qty: '12' });
  expect(taken()).toEqual({ A: 5, C: 7 });
});

test('in a list, each scanned case comes from its own lot, and a product barcode by FEFO', async () => {
  const { form, taken, split } = await shipping([50, 50, 20], {});
  await form.scan(OIL.ean13, OIL.ean13);
  expect(taken()).toEqual({ A: 2 });
  form.edit({ qty: '' });
  await form.scan(`${CASE}(10)C`, CASE, '(10)B', '(10)B');
  expect(taken()).toEqual({ C: 12, B: 12 });
  await form.scan(`${CASE}(10)C`);
  expect(split().refusal.message).toBe('Only 20 available in lot C');
});

test('whatever the owner does to the split, set rows stay, and Confirm ships exactly what was shown', async () => {
  const { shop } = await shipping([3, 5, 2, 8]);
  const lotId = fc.integer({ min: 1, max: 4 });
  const edits = fc.record({
    qty: fc.integer({ min: 1, max: 20 }).map(String),
    setRows: fc.dictionary(lotId.map(String), fc.integer({ min: 0, max: 6 }).map(String), { maxKeys: 2 }),
    picks: fc.uniqueArray(fc.record({ lotId, qty: fc.integer({ min: 0, max: 2 }) }), {
      maxLength: 2,
      selector: (pick) => pick.lotId,
    }),
  });
  let confirmed = 0;
  await fc.assert(
    fc.asyncProperty(edits, async (edit) => {
      const copy = await openShop({ bytes: shop.driver.exportBytes() });
      const { form, split } = withSplit(copy, await openForm(copy, ORDER, { itemId: '1' }));
      form.edit(edit);
      const { shelf, rows, takes } = split();
      const given = (lot) => rows.find((row) => row.lot.id === lot.id)?.qty ?? 0;
      for (const lot of shelf.lots.filter(({ id }) => id in edit.setRows)) expect(given(lot)).toBe(Number(edit.setRows[lot.id]));
      const isPicked = (lot) => edit.picks.some((pick) => pick.lotId === lot.id);
      const free = shelf.lots.filter(({ id }) => !(id in edit.setRows));
      const inTurn = free.filter((lot) => !isPicked(lot));
      // No other lot gives while a chosen one, or an earlier one, has more.
      for (const [index, lot] of inTurn.entries()) {
        const ahead = [...free.filter(isPicked), ...inTurn.slice(0, index)];
        if (given(lot) > 0) expect(ahead.filter((other) => given(other) < other.qty)).toEqual([]);
      }
      if (!takes) return;
      confirmed++;
      await form.save();
      expect(await quantitiesIn(copy)).toEqual(shelf.lots.map((lot) => lot.qty - given(lot)));
      expect(takes.reduce((sum, take) => sum + take.qty, 0)).toBe(Number(edit.qty));
    }),
    { seed: 2027, numRuns: 80 },
  );
  expect(confirmed).toBeGreaterThan(20);
});

test('at midnight the proposed lot stays, and is refused, until the owner asks for another', async () => {
  const shop = await openShop();
  await shop.stock(OIL, ['A', TODAY, 5], ['B', '2027-05-01', 5]);
  const { form, split, taken } = withSplit(shop, await openForm(shop, ORDER, { itemId: '1' }));
  form.edit({ qty: '2' });
  shop.setDay('2027-03-11');
  await form.refresh();
  expect(taken()).toEqual({ A: 2 });
  expect(split()).toMatchObject({ lapsed: { lotNo: 'A' }, refusal: { code: 'expired' }, takes: null });
  form.edit({ proposedOn: '2027-03-11' });
  expect(taken()).toEqual({ B: 2 });
});

test('held and short-dated lots are left out and said to be, and only the short-dated can be let in', async () => {
  const { shop, form, split, taken } = await shipping([5, 5, 5]);
  await hold(shop.ledger, await shop.lotId('B'));
  await saveParty(shop.ledger, { name: 'Deli', minDays: 30 });
  form.now().changeHeading({ party: 'Deli' });
  await form.refresh();
  form.edit({ qty: '4' });
  expect(taken()).toEqual({ C: 4 });
  expect(form.views()[0].warning).toBe('Left out: 5 ea short-dated, 5 ea on hold.');
  form.edit({ qty: '11', includeShort: true, includeExpired: true });
  expect(split().refusal.message).toBe('Only 10 available');
});

test('stock that was found is booked as a count with the order, into a lot that is new, empty or short', async () => {
  const { shop, form, taken } = await shipping([2, 3]);
  await order(shop.ledger, { lines: [{ itemId: 1, qty: 2 }] });
  await form.refresh();
  const found = [
    { lotNo: 'N', expiry: '2027-09-01', qty: 4 },
    { lotNo: 'A', expiry: '2027-04-01', qty: 1 },
    { lotNo: 'B', expiry: '2027-05-01', qty: 1 },
  ];
  form.edit({ qty: '7', found });
  expect(taken()).toEqual({ A: 1, B: 4, N: 2 });
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([0, 0, 2]);
  expect(await shop.rows("SELECT sum(qty) AS qty FROM movements WHERE source = 'COUNT'")).toEqual([{ qty: 6 }]);
});

test('an amendment starts on the order’s own lots, gives back to the latest first, and can change them', async () => {
  const { shop } = await shipping([5, 4, 10]);
  const takes = [
    { lotId: 2, qty: 4 },
    { lotId: 3, qty: 2 },
  ];
  const id = await order(shop.ledger, { lines: [{ itemId: 1, qty: 6, takes }] });
  const { form, taken, lot } = withSplit(shop, await openForm(shop, ORDER, { amend: String(id) }));
  expect(taken()).toEqual({ B: 4, C: 2 });
  form.edit({ qty: '5' });
  expect(taken()).toEqual({ B: 4, C: 1 });
  form.edit({ qty: '7' });
  expect(taken()).toEqual({ A: 1, B: 4, C: 2 });
  form.edit((line, { item }) => takeAllFrom(line, lot('C'), item, 7));
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([5, 4, 3]);
});

test('a lot that is scanned into an amendment gives what was scanned, on top of what the order had from it', async () => {
  const { shop } = await shipping([5, 10, 10]);
  const id = await order(shop.ledger, { lines: [{ itemId: 1, qty: 4, takes: [{ lotId: 2, qty: 4 }] }] });
  const { form, taken } = withSplit(shop, await openForm(shop, ORDER, { amend: String(id) }));
  await form.scan(`${JAR}(10)C`, `${JAR}(10)B`);
  expect(taken()).toEqual({ B: 5, C: 1 });
});

test('stock that was found for an amendment is no count of that order, which still gives its goods back', async () => {
  const { shop } = await shipping([5]);
  const recordId = await order(shop.ledger, { lines: [{ itemId: 1, qty: 5 }] });
  shop.setDay('2027-03-12');
  const found = [{ lotNo: 'A', expiry: '2027-04-01', qty: 2 }];
  await amendOrder(shop.ledger, { recordId, lines: [{ itemId: 1, qty: 7, found }] });
  await amendOrder(shop.ledger, { recordId, lines: [{ itemId: 1, qty: 3 }] });
  expect(await quantitiesIn(shop)).toEqual([4]);
  await undo(shop.ledger, recordId);
  expect(await quantitiesIn(shop)).toEqual([7]);

  const late = await order(shop.ledger, { day: '2027-03-11', lines: [{ itemId: 1, qty: 9, found }] });
  await amendOrder(shop.ledger, { recordId: late, lines: [{ itemId: 1, qty: 8 }] });
  expect(await quantitiesIn(shop)).toEqual([1]);
});

test('an order that is dated back before its stock came in says so, and does not only call it short', async () => {
  const { form } = await shipping([5]);
  form.edit({ qty: '6' });
  expect(form.views()[0].fault).toBe('Only 5 available');
  form.now().changeHeading({ day: '2027-03-09' });
  await form.refresh();
  expect(form.views()[0].fault).toMatch(/^Only 0 available. That is as of 9 Mar; the book has 5 ea now/);
});

test('an order dated before its stock came says so', async () => {
  const { form } = await shipping([5]);
  form.now().changeHeading({ day: '2027-03-01' });
  await form.refresh();
  form.edit({ qty: '1' });
  expect(form.views()[0].fault).toMatch(/as of 1 Mar; the book has 5 ea now.*amend the day/);
});

test('stock that came in under a clock that ran ahead is proposed, and ships once its delivery is dated today', async () => {
  const { shop, form } = await shipping([5]);
  shop.setDay('2027-03-01');
  await form.refresh();
  form.edit({ qty: '1' });
  const { details } = await form.save().catch((refusal) => refusal);
  await dateDeliveryToday(shop.ledger, details.deliveryId);
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([4]);
});

test('a lot that the book lacks is shipped in place of the proposed one, and can be taken off again', async () => {
  const { shop, form, split, taken } = await shipping([5]);
  const pick = (line) => pickFound(line, { lotNo: 'N', expiry: '2027-09-01', qty: 4 }, split().shelf.lots);
  form.edit({ qty: '3' });
  form.edit(pick);
  form.edit(withoutLastFound);
  expect([taken(), split().refusal]).toEqual([{ A: 3 }, null]);
  form.edit(pick);
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([5, 1]);
});

test('a scanned lot that the book lacks holds its line until it is added as found, and then goes out as scanned', async () => {
  const { shop, form, split, taken } = await shipping([20, 3], {});
  const unknown = `${JAR}(17)271201(10)Z`;
  await form.scan(JAR, unknown, `${JAR}(10)B`, unknown);
  expect(form.views()).toMatchObject([{ qty: 4, request: null, fault: expect.stringContaining('no stock of lot Z') }]);
  const short = shortLot(form.now().lines[0], split());
  expect(short).toEqual({ lotNo: 'Z', expiry: '2027-12-01', qty: 2 });
  form.edit((line) => settleUnbooked(line, { ...short, qty: 6 }, split().shelf.lots));
  await form.scan(unknown);
  expect(taken()).toEqual({ A: 1, B: 1, Z: 3 });
  await form.save();
  expect(await quantitiesIn(shop)).toEqual([19, 2, 3]);
});

test('the label of an emptied lot leads to adding it as found, or to FEFO, and is no news to its own order', async () => {
  const { shop } = await shipping([2, 9]);
  const recordId = await order(shop.ledger, { lines: [{ itemId: 1, qty: 2 }] });
  const { form, split, taken } = withSplit(shop, await openForm(shop, ORDER, { itemId: '1', lockedLotId: '1', qty: '1' }));
  expect(shortLot(form.now().lines[0], split())).toEqual({ lotNo: 'A', expiry: '2027-04-01', qty: 1 });
  form.edit((line) => settleUnbooked(line, null, []));
  expect(taken()).toEqual({ B: 1 });

  const amending = await openForm(shop, ORDER, { amend: String(recordId) });
  await amending.scan(`${JAR}(17)270401(10)A`);
  expect(amending.now().lines[0].unbooked).toEqual([]);
});
