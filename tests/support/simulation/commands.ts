import { addToDay } from '@/shared/utils/day';
import { applyCount } from '@/stock/commands/applyCount';
import { correctLot } from '@/stock/commands/correctLot';
import { enterCount } from '@/stock/commands/countEntry';
import { discardCount, startCount, widenCount } from '@/stock/commands/countSession';
import { archiveItem, bringBackItem, editItem } from '@/stock/commands/items';
import { receive } from '@/stock/commands/receive';
import { ship } from '@/stock/commands/ship';
import { undo } from '@/stock/commands/undo';
import { writeOff } from '@/stock/commands/writeOff';

/** How the app runs each of the model's commands. */
export const RUN = {
  receive,
  ship,
  undo,
  discardCount,
  widenCount,
  writeOff: (ledger, request) => writeOff(ledger, { ...request, reason: 'DAMAGED' }),
  correct: (ledger, request) => correctLot(ledger, { ...request, confirmed: true }),
  archive: archiveItem,
  bringBack: bringBackItem,
  setTracking: (ledger, { itemId, on }) => editItem(ledger, itemId, { lotTracking: on }),
  startCount: (ledger, { scope }) => startCount(ledger, scope),
  count: (ledger, { counted, ...lot }) => enterCount(ledger, lot, counted),
  applyCount: (ledger, answerForAll) => applyCount(ledger, { answerForAll }),
};

/** Draws the next command. Few lot numbers and dates are used, so that merges and collisions are common. */
export function drawCommand(model, random) {
  const pick = (things) => things[random(things.length)];
  const itemId = pick(model.items).id;
  const identity = () => ({
    lotNo: pick(['', 'A1', 'a1', 'B2']),
    expiry: pick([null, ...[-2, 0, 1].map((months) => addToDay(`${model.today.slice(0, 8)}15`, months, 'month'))]),
  });
  const lot = pick(model.lots.slice(-25));
  const takes = () =>
    model
      .inStock(itemId)
      .flatMap((each) => (random(3) === 0 ? { lotId: each.id, qty: 1 + random(Math.min(each.qty, 20) + 1) } : []));
  const choices = [
    [
      20,
      () => [
        'receive',
        {
          itemId,
          ...(random(5) ? identity() : { lotNo: ' ', expiry: null }),
          qty: random(25) ? 1 + random(30) : pick([0, -1, 1.5, 1e9]),
          unitCost: random(500) / 100,
        },
      ],
    ],
    [18, () => ['ship', { itemId, qty: 1 + random(60), includeExpired: random(2) === 0 }]],
    [
      8,
      (rows = takes()) => [
        'ship',
        {
          itemId,
          takes: rows,
          qty: rows.reduce((sum, row) => sum + row.qty, 0) + (rows.length && random(6) ? 0 : 1),
          includeExpired: random(3) > 0,
        },
      ],
    ],
    [5, () => lot && ['writeOff', { lotId: lot.id, qty: 1 + random(lot.qty + 2) }]],
    [6, () => lot && ['correct', { lotId: lot.id, to: identity() }]],
    [12, () => model.operations.length > 0 && ['undo', pick(model.operations.slice(-12)).id]],
    [2, () => ['archive', itemId]],
    [3, () => ['bringBack', itemId]],
    [3, () => ['setTracking', { itemId, on: random(2) > 0 }]],
    [4, () => ['startCount', { scope: random(2) ? null : itemId, keyedLate: random(3) === 0 }]],
    [
      14,
      () =>
        lot && [
          'count',
          { itemId: lot.itemId, lotNo: lot.lotNo, expiry: lot.expiry, counted: Math.max(0, lot.shelf + pick([0, 0, -2, 3])) },
        ],
    ],
    [3, () => ['count', { itemId, ...identity(), counted: random(5) }]],
    [4, () => ['applyCount', model.count?.keyedLate ? 'after' : 'before']],
    [1, () => [pick(['discardCount', 'widenCount']), undefined]],
  ];
  return pick(choices.flatMap(([weight, draw]) => Array(weight).fill(draw)))() || drawCommand(model, random);
}
