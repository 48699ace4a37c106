import { formatDay } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import type { CountEffects } from '@/stock/records/types';
import { lotName } from '@/stock/rules/lotIdentity';

/** Says that a count has already seen what a late record moves. */
export function absorbedWords({ absorbed }: CountEffects): string | null {
  const [first] = absorbed;
  if (!first) return null;
  const moved = absorbed.find(({ change }) => change !== 0);
  if (moved) {
    const way = moved.change > 0 ? 'up' : 'down';
    return `This changes what the count of ${formatDay(moved.day)} includes, and today’s stock of ${lotName(moved.lot)} goes ${way}.`;
  }
  const lots = new Set(absorbed.map(({ lot }) => lot.id)).size;
  return lots === 1
    ? `The count of ${formatDay(first.day)} already includes this, so today’s stock of ${lotName(first.lot)} stays as it is.`
    : `A later count already includes this, so today’s stock of ${countOf(lots, 'lot')} stays as it is.`;
}
