import type { SampleItem } from '@/stock/commands/samples';

const receipt = (daysAgo: number, lotNo: string, expiresIn: number | null, qty: number, unitCost: number) => ({
  daysAgo,
  lotNo,
  expiresIn,
  qty,
  unitCost,
});
const shipment = (daysAgo: number, qty: number, memo: string) => ({ daysAgo, qty, memo });

/** A small delicatessen: something expired, something due, something low, and an item that needs no lots. */
export const SAMPLE_STOCK: SampleItem[] = [
  {
    name: 'Extra virgin olive oil, 500 ml',
    unit: 'bottle',
    unitsPerBox: 12,
    safetyStock: 12,
    receipts: [receipt(40, 'L2411', 95, 36, 6.4), receipt(6, 'L2502', 410, 24, 6.75)],
    shipments: [shipment(21, 12, 'Shop floor'), shipment(9, 6, 'Café order'), shipment(2, 4, 'Web orders')],
  },
  {
    name: 'Basil pesto, 190 g',
    unit: 'jar',
    unitsPerBox: 6,
    safetyStock: 6,
    receipts: [receipt(35, 'P118', 5, 18, 2.35), receipt(12, 'P131', 48, 12, 2.35), receipt(3, 'P140', 120, 12, 2.4)],
    shipments: [shipment(18, 7, 'Shop floor'), shipment(4, 6, 'Web orders')],
  },
  {
    name: 'Kimchi, 400 g',
    unit: 'pack',
    unitsPerBox: 10,
    safetyStock: 5,
    receipts: [receipt(28, 'K0907', -3, 20, 3.1), receipt(7, 'K0928', 12, 20, 3.1)],
    shipments: [shipment(20, 9, 'Shop floor'), shipment(8, 7, 'Café order'), shipment(1, 5, 'Shop floor')],
  },
  {
    name: 'Crème de marrons, 250 g',
    unit: 'tin',
    unitsPerBox: 12,
    safetyStock: 10,
    receipts: [receipt(50, 'CM77', 300, 24, 2.9)],
    shipments: [shipment(25, 12, 'Shop floor'), shipment(5, 8, 'Web orders')],
  },
  {
    name: 'Feta in brine, 200 g',
    unit: 'tub',
    unitsPerBox: 8,
    receipts: [receipt(16, 'F33', 0, 16, 2.2), receipt(2, 'F41', 26, 16, 2.25)],
    shipments: [shipment(10, 8, 'Café order'), shipment(3, 5, 'Shop floor')],
  },
  {
    name: 'Tahini, 300 g',
    unit: 'jar',
    unitsPerBox: 12,
    safetyStock: 6,
    receipts: [receipt(30, 'T-5520', 210, 24, 3.45)],
    shipments: [shipment(6, 5, 'Shop floor')],
  },
  {
    name: 'Sea salt flakes, 250 g',
    unit: 'box',
    lotTracking: false,
    receipts: [receipt(45, '', null, 30, 1.8)],
    shipments: [shipment(14, 8, 'Shop floor')],
  },
];
