import { expect, test, vi } from 'vitest';

import { DELIVERY } from '@/features/receive/deliveryKind';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { deliver } from '@/stock/commands/deliver';
import { hold } from '@/stock/commands/holds';

import { openForm } from '../../support/forms';
import { openShop } from '../../support/shop';

vi.mock('expo-router', () => ({}));

test('an amendment cannot move goods out of a lot that is on hold, or that has a figure in the open count', async () => {
  const shop = await openShop();
  const itemId = await shop.stock('Jam');
  const lines = ['A', 'B', 'C'].map((lotNo) => ({ itemId, lotNo, expiry: null, qty: 5 }));
  const id = await deliver(shop.ledger, { lines });
  await hold(shop.ledger, await shop.lotId('A'));
  await startCount(shop.ledger, null);
  await enterCount(shop.ledger, lines[1], 5);
  const form = await openForm(shop, DELIVERY, { amend: String(id) });
  expect(form.now().lines.map((line) => line.locked)).toEqual([true, true, false]);
});
