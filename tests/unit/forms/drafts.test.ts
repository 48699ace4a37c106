import { expect, test, vi } from 'vitest';

import { DELIVERY } from '@/features/receive/deliveryKind';
import { readUnfinished } from '@/features/recordForm/data/drafts.repository';
import { draftKeeper } from '@/features/recordForm/keepDraft';
import { editItem } from '@/stock/commands/items';
import { mergeParties, saveParty } from '@/stock/commands/parties';

import { openForm } from '../../support/forms';
import { faultInjector, openShop } from '../../support/shop';

vi.mock('expo-router', () => ({}));

const FLOUR = { name: 'Flour', unit: 'g', lotTracking: false };

async function drafting() {
  const faults = faultInjector();
  const shop = await openShop({ wrapDriver: faults.wrap });
  await shop.stock(FLOUR);
  const form = await openForm(shop, DELIVERY);
  const keeper = draftKeeper(shop.ledger, 'RECEIVE', form.now, false);
  async function add(qty) {
    form.now().change({ step: 'choose' });
    await form.choose(1);
    form.edit({ qty }, form.now().lines.length - 1);
  }
  const resumed = async () => (await openForm(shop, DELIVERY, { draft: form.now().key })).now();
  return { shop, faults, form, keeper, add, resumed, unfinished: () => shop.read(readUnfinished) };
}

test('a draft is stored as it was typed, moves no stock, and sends no change signal until it is closed', async () => {
  const { shop, form, keeper, add, resumed, unfinished } = await drafting();
  let signals = 0;
  shop.ledger.database.onChange(() => signals++);
  await form.choose(1);
  await keeper.keep();
  expect(await unfinished()).toEqual([]);

  form.edit({ qty: '1.5' });
  for (const qty of ['2', '3']) await add(qty).then(() => void keeper.keep());
  form.now().remove(2);
  form.now().changeHeading({ party: 'Mill', note: 'It’s "dry"' });
  await keeper.keep();
  expect(await resumed()).toMatchObject({ step: 'list', heading: form.now().heading, lines: form.now().lines });
  expect(await unfinished()).toMatchObject([{ kind: 'RECEIVE', party: 'Mill', lines: 2, firstItem: 'Flour' }]);
  expect([signals, await shop.lots()]).toEqual([0, []]);
  await keeper.close();
  expect(signals).toBe(1);
});

test('adding and storing the 200th line takes the statements that the second does', async () => {
  const { faults, keeper, add } = await drafting();
  const costs = [];
  for (let line = 0; line < 200; line++) {
    const before = faults.statements();
    await add('1').then(keeper.keep);
    costs.push(faults.statements() - before);
  }
  expect(costs[199]).toBe(costs[1]);
});

test('booking removes the draft with it, a failed booking keeps it, and a late write cannot bring it back', async () => {
  const { faults, form, keeper, add, unfinished } = await drafting();
  await add('5').then(keeper.keep);
  for (let statements = 0; ; statements++) {
    faults.failAfter(statements);
    const booked = await form.save().catch(() => null);
    faults.heal();
    expect(await unfinished()).toHaveLength(booked ? 0 : 1);
    if (booked) break;
  }
  form.edit({ qty: '6' });
  await keeper.keep();
  expect(await unfinished()).toEqual([]);
});

test('what a failed write missed is stored by the next', async () => {
  const { faults, keeper, add, resumed } = await drafting();
  await add('5');
  faults.failAfter(2);
  await expect(keeper.keep()).rejects.toThrow('storage is full');
  await add('6').then(keeper.keep);
  expect((await resumed()).lines.map((line) => line.qty)).toEqual(['5', '6']);
});

test('an item’s unit cannot change under a stored line, whose text would then mean another amount', async () => {
  const { shop, keeper, add } = await drafting();
  await add('2500');
  await keeper.close();
  await expect(editItem(shop.ledger, 1, { unit: 'kg', fractional: true })).rejects.toThrow('unfinished');
});

test('a draft follows its party through a new name and a merge', async () => {
  const { shop, form, keeper, add, resumed } = await drafting();
  const id = await saveParty(shop.ledger, { name: 'Café', minDays: 30 });
  await add('5');
  form.now().changeHeading({ party: 'CAFE' });
  await keeper.close();
  await saveParty(shop.ledger, { id, name: 'Rosa', minDays: 30 });
  expect((await resumed()).heading.party).toBe('Rosa');
  await mergeParties(shop.ledger, id, await saveParty(shop.ledger, { name: 'Deli', minDays: null }));
  expect((await resumed()).heading.party).toBe('Deli');
});
