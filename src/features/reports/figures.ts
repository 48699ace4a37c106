import { formatNumber, sumOf } from '@/shared/utils/numbers';
import { formatQuantity, inUnits } from '@/stock/rules/quantity';
import { inCurrency } from '@/stock/rules/value';
import { sumValued, type Valued } from '@/stock/rules/valueHistory';

import type { Report } from './data/report.repository';
import type { Waste } from './data/waste.repository';
import type { Period } from './periods';

const THOUSANDTHS = { fractional: true };

/** "1,200" or "4.35", of a quantity in thousandths of its unit. */
export function formatThousandths(qty: number): string {
  const units = inUnits(qty, THOUSANDTHS);
  return (Number.isInteger(units) ? formatNumber(units) : formatQuantity(qty, THOUSANDTHS)).replace('-', '−');
}

export interface UnitTotals {
  unit: string;
  inbound: number;
  outbound: number;
  waste: number;
}

/** The period's quantities, in thousandths. Different units are never added up. */
export function unitTotalsOf({ units }: Report): UnitTotals[] {
  return [...new Set(units.map(({ unit }) => unit))].sort().map((unit) => {
    const flows = units.filter((flow) => flow.unit === unit);
    const total = (key: Exclude<keyof UnitTotals, 'unit'>) => sumOf(flows, (flow) => flow[key]);
    return { unit, inbound: total('inbound'), outbound: total('outbound'), waste: total('waste') };
  });
}

/** The waste of the report's own period, without the earlier ones of its trend. */
export const ownWaste = ({ waste, trend }: Report): Waste[] => waste.filter(({ part }) => part === trend.length - 1);

export function valueTotalsOf(report: Report): Record<'bought' | 'sold' | 'waste', Valued> {
  const total = (kind: string) => sumValued(report.values.filter((flow) => flow.kind === kind));
  return { bought: total('IN'), sold: total('OUT'), waste: sumValued(ownWaste(report)) };
}

/** "3 jar, 0.4 kg". */
export function wasteByUnit(waste: readonly Waste[]): string {
  const inUnit = (unit: string) => sumOf(waste, (row) => (row.unit === unit ? row.waste : 0));
  return [...new Set(waste.map(({ unit }) => unit))].map((unit) => `${formatThousandths(inUnit(unit))} ${unit}`).join(', ');
}

export type Bar = Period & { inbound: number; outbound: number };

/** In and out for each part of the period: in one unit, or with no unit at cost. */
export function barsOf({ parts, units, values }: Report, unit: string | null): Bar[] {
  return parts.map((period, part) => {
    if (unit !== null) {
      const { inbound = 0, outbound = 0 } = units.find((flow) => flow.part === part && flow.unit === unit) ?? {};
      return { ...period, inbound: inUnits(inbound, THOUSANDTHS), outbound: inUnits(outbound, THOUSANDTHS) };
    }
    const total = (kind: string) =>
      inCurrency(sumOf(values, (flow) => (flow.part === part && flow.kind === kind ? flow.value : 0)));
    return { ...period, inbound: total('IN'), outbound: total('OUT') };
  });
}
