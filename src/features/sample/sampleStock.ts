import type { SampleEvent, SampleItem } from '@/stock/commands/samples';
import type { WriteOffReason } from '@/stock/types';

const IMPORTER = 'Sample Importers';
const DAIRY = 'Sample Dairy';
const CAFE = 'Sample Café';
const WEB = 'Web shop';

const from =
  (party: string) =>
  (daysAgo: number, lotNo: string, expiresIn: number | null, qty: number, unitCost: number): SampleEvent => ({
    ...{ kind: 'RECEIVE', daysAgo, party },
    ...{ lotNo, expiresIn, qty, unitCost },
  });
const imported = from(IMPORTER);
const fresh = from(DAIRY);

/** Sales as { days ago: quantity }. Those over the counter have no party. */
const sold = (party: string | null, sales: Record<number, number>): SampleEvent[] =>
  Object.entries(sales).map(([daysAgo, qty]) => ({ kind: 'SHIP', daysAgo: Number(daysAgo), party, qty }));

const wasted = (daysAgo: number, lotNo: string, qty: number, reason: WriteOffReason): SampleEvent => ({
  ...{ kind: 'WRITE_OFF', daysAgo, party: null },
  ...{ lotNo, qty, reason },
});

/** Two months of a small delicatessen: something expired, due, low, at risk and wasted, an item without lots and one sold by weight. */
export const SAMPLE_STOCK: SampleItem[] = [
  {
    name: 'Extra virgin olive oil, 500 ml',
    unit: 'bottle',
    unitsPerBox: 12,
    safetyStock: 12,
    events: [
      imported(49, 'L2411', 95, 36, 6.4),
      imported(7, 'L2502', 410, 24, 6.75),
      ...sold(null, { 36: 3, 25: 3, 20: 2, 14: 2, 5: 2 }),
      ...sold(CAFE, { 8: 6 }),
      ...sold(WEB, { 2: 4 }),
    ],
  },
  {
    name: 'Basil pesto, 190 g',
    unit: 'jar',
    unitsPerBox: 6,
    safetyStock: 6,
    events: [
      imported(28, 'P118', 5, 18, 2.35),
      imported(28, 'P131', 48, 12, 2.35),
      imported(7, 'P140', 120, 12, 2.4),
      ...sold(null, { 25: 2, 20: 3, 14: 2, 3: 2 }),
      ...sold(WEB, { 2: 3 }),
      wasted(6, 'P118', 1, 'DAMAGED'),
    ],
  },
  {
    name: 'Kimchi, 400 g',
    unit: 'pack',
    unitsPerBox: 10,
    safetyStock: 5,
    events: [
      imported(49, 'K0817', -33, 10, 2.95),
      imported(28, 'K0907', -3, 20, 3.1),
      imported(7, 'K0928', 12, 20, 3.1),
      ...sold(null, { 43: 3, 36: 3, 25: 4, 20: 3, 14: 2, 1: 5 }),
      ...sold(CAFE, { 8: 7 }),
      wasted(32, 'K0817', 4, 'EXPIRED'),
    ],
  },
  {
    name: 'Crème de marrons, 250 g',
    unit: 'tin',
    unitsPerBox: 12,
    safetyStock: 10,
    events: [imported(49, 'CM77', 300, 24, 2.9), ...sold(null, { 43: 2, 36: 3, 25: 4, 14: 3, 5: 3 }), ...sold(WEB, { 2: 5 })],
  },
  {
    name: 'Feta in brine, 200 g',
    unit: 'tub',
    unitsPerBox: 8,
    events: [
      fresh(30, 'F25', -16, 8, 2.2),
      fresh(16, 'F33', 0, 16, 2.2),
      fresh(2, 'F41', 26, 16, 2.25),
      ...sold(null, { 25: 3, 20: 3, 14: 3, 5: 2, 3: 2 }),
      ...sold(CAFE, { 8: 6 }),
      wasted(15, 'F25', 2, 'EXPIRED'),
    ],
  },
  {
    name: 'Tahini, 300 g',
    unit: 'jar',
    unitsPerBox: 12,
    safetyStock: 6,
    events: [imported(28, 'T-5520', 210, 24, 3.45), ...sold(null, { 20: 2, 5: 2, 1: 1 })],
  },
  {
    name: 'Sea salt flakes, 250 g',
    unit: 'box',
    lotTracking: false,
    events: [imported(49, '', null, 30, 1.8), ...sold(null, { 43: 2, 25: 2, 14: 3, 3: 1 })],
  },
  {
    // Its quantities are in thousandths of a kilogram.
    name: 'Manchego, cut to order',
    unit: 'kg',
    fractional: true,
    safetyStock: 1000,
    events: [
      fresh(30, 'M-204', 40, 6350, 17.9),
      ...sold(null, { 25: 640, 20: 385, 14: 910, 5: 455, 3: 320, 1: 270 }),
      ...sold(CAFE, { 8: 1500 }),
      wasted(6, 'M-204', 120, 'OWN_USE'),
    ],
  },
];
