import { findMixUps, type CountLot, type LineToSettle, type UncountedLot } from '@/stock/rules/count';
import { identityKey } from '@/stock/rules/lotIdentity';

import type { ReviewFacts } from './data/review.repository';
import type { CountResult } from './types';

export type ReviewRow =
  | { section: 'unreadable' | 'moved'; key: string; line: LineToSettle }
  | { section: 'skipped'; key: string; line: UncountedLot }
  | { section: 'differences'; key: string; result: CountResult; mixUpWith?: CountLot };

export interface ReviewView {
  rows: ReviewRow[];
  results: CountResult[];
  moved: LineToSettle[];
}

/** Lays out the plan that Apply will book. */
export function viewReview({ plan, placeFigures }: ReviewFacts): ReviewView {
  const mixUps = findMixUps(plan.differences);
  const differenceRows = plan.differences.map(({ line, difference, value }) => {
    const key = `difference ${identityKey(line)}`;
    const entered = 'later' in line ? line : null;
    const result: CountResult = {
      ...line,
      key,
      counted: entered && entered.counted,
      places: placeFigures.get(entered?.id ?? 0) ?? [],
      allowedFor: entered?.later.filter(({ answer }) => answer === 'before').map(({ qty }) => qty) ?? [],
      difference,
      value,
      found: Number(line.lotId === null),
    };
    return { section: 'differences' as const, key, result, mixUpWith: mixUps.get(line) };
  });
  const rowsOf = <Section extends string, Line extends CountLot>(section: Section, lines: Line[]) =>
    lines.map((line) => ({ section, line, key: `${section} ${identityKey(line)}` }));
  const unreadable = plan.lines.filter((line) => line.unreadable !== null);
  const moved = plan.lines.filter((line) => line.unreadable === null && line.later.length > 0);

  return {
    rows: [...rowsOf('unreadable', unreadable), ...rowsOf('moved', moved), ...rowsOf('skipped', plan.skipped), ...differenceRows],
    results: differenceRows.map((row) => row.result),
    moved,
  };
}
