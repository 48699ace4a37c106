import { sumOf } from '@/shared/utils/numbers';

import type { Flow, ItemFigures, Report } from './data/reports.repository';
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

export function barsOf({ period, flows }: Report): Bar[] {
  return partsOf(period).map((part, index) => ({ ...part, ...amountsOf(flows.filter((flow) => flow.part === index)) }));
}

export function unitsOf({ items }: Report): string[] {
  return [...new Set(items.map((item) => item.unit))].sort();
}

export function inUnit(report: Report, unit: string): Report {
  return {
    period: report.period,
    flows: report.flows.filter((flow) => flow.unit === unit),
    items: report.items.filter((item) => item.unit === unit),
  };
}

/** Outbound ÷ the average of opening and closing stock. Null where there was none on average. */
export function turnoverOf({ opening, outbound, closing }: ItemFigures): number | null {
  const average = (opening + closing) / 2;
  return average > 0 ? outbound / average : null;
}

export type TurnoverOrder = 'fastest' | 'slowest';

/** An item that shipped with no stock at either end has no turnover figure, but has sold out, so it ranks as the fastest. */
export function byTurnover(items: readonly ItemFigures[], order: TurnoverOrder): ItemFigures[] {
  const sign = order === 'fastest' ? -1 : 1;
  const speedOf = (item: ItemFigures) => turnoverOf(item) ?? (item.outbound > 0 ? Number.MAX_VALUE : 0);
  // Sorting by position as well keeps equals in name order: Hermes does not promise a stable sort.
  return items
    .map((item, position) => ({ item, position, speed: speedOf(item) }))
    .sort((a, b) => sign * (a.speed - b.speed) || a.position - b.position)
    .map(({ item }) => item);
}

/** What counts found, beyond what the other figures explain. */
export function countedOf({ opening, inbound, outbound, waste, closing }: ItemFigures): number {
  return closing - (opening + inbound - outbound - waste);
}
