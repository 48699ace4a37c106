import { sumOf } from '@/shared/utils/numbers';

import type { Flow } from './data/flows.repository';
import type { ItemFigures } from './data/turnover.repository';
import { partsOf, type Period } from './periods';

export interface Amounts {
  inbound: number;
  outbound: number;
  waste: number;
}

export type Bar = Period & Amounts;

export function amountsOf(flows: readonly Flow[]): Amounts {
  return {
    inbound: sumOf(flows, (flow) => flow.inbound),
    outbound: sumOf(flows, (flow) => flow.outbound),
    waste: sumOf(flows, (flow) => flow.waste),
  };
}

export function barsOf(period: Period, flows: readonly Flow[]): Bar[] {
  return partsOf(period).map((part, index) => ({ ...part, ...amountsOf(flows.filter((flow) => flow.part === index)) }));
}

/** What counts found, beyond what the other figures explain. */
export function countedOf({ opening, inbound, outbound, waste, closing }: ItemFigures): number {
  return closing - (opening + inbound - outbound - waste);
}
