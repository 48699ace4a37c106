import { required } from '@/shared/utils/errors';
import type { DeliveryLine, OrderLine } from '@/stock/records/types';

import type { LotRef, Stage } from './stage';

/** A line as scenarios write it. */
export interface LineStep {
  item: string;
  qty: number;
  lot?: LotRef;
  cost?: number;
  take?: [...LotRef, number][];
}

export async function deliveryLine(stage: Stage, { item, qty, lot, cost }: LineStep): Promise<DeliveryLine> {
  const [lotNo, expiry] = required(lot, 'lot of a delivery line');
  return { itemId: await stage.itemId(item), lotNo, expiry, qty: await stage.steps(item, qty), unitCost: cost };
}

export async function orderLine(stage: Stage, { item, qty, take }: LineStep): Promise<OrderLine> {
  const takes = [];
  for (const [lotNo, expiry, taken] of take ?? [])
    takes.push({ lotId: (await stage.lot(item, [lotNo, expiry])).id, qty: await stage.steps(item, taken) });
  return { itemId: await stage.itemId(item), qty: await stage.steps(item, qty), takes: take && takes };
}
