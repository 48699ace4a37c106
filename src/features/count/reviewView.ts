import type { Refusal } from '@/stock/refusal';
import {
  differencesOf,
  findMixUps,
  movedSince,
  reconcile,
  type Answer,
  type CountLine,
  type EnteredLine,
} from '@/stock/rules/count';
import { identityKey } from '@/stock/rules/lotIdentity';
import { questionKey, type GivenAnswers } from '@/store/countAnswers';

import type { ReviewFacts } from './data/review.repository';
import type { CountResult } from './types';

interface Named {
  key: string;
  itemName: string;
  unit: string;
}

export type ReviewRow =
  | (Named & { section: 'unreadable' | 'moved'; line: EnteredLine })
  | (Named & { section: 'skipped'; line: CountLine })
  | { section: 'differences'; key: string; result: CountResult; mixUpWith?: CountLine };

export interface ReviewView {
  rows: ReviewRow[];
  results: CountResult[];
  moved: EnteredLine[];
  answers: Record<number, Answer | undefined>;
  zeroedLots: number;
  refusal: Refusal | null;
}

/** Everything that the review shows, worked out by the rule that Apply runs. */
export function viewReview(facts: ReviewFacts, given: GivenAnswers): ReviewView {
  const moved = facts.lines.filter((line) => movedSince(line) !== 0);
  const answers = Object.fromEntries(moved.map((line) => [line.id, given[questionKey(facts.progress, line)]]));
  const reconciliation = reconcile(facts.lines, facts.uncounted, { answers, zeroUncounted: facts.zeroing });

  const orderOf = (line: CountLine) => facts.items[line.itemId]?.order ?? 0;
  const named = (section: string, line: CountLine): Named => ({
    key: `${section} ${identityKey(line)}`,
    itemName: facts.items[line.itemId]?.name ?? '',
    unit: facts.items[line.itemId]?.unit ?? '',
  });
  const differences = differencesOf(reconciliation).sort((a, b) => orderOf(a.line) - orderOf(b.line));
  const mixUps = findMixUps(differences);
  const differenceRows = differences.map(({ line, counted, difference }) => {
    const { key, itemName, unit } = named('difference', line);
    const { itemId, lotId, lotNo, expiry, book } = line;
    const unitCost = facts.costs[lotId ?? 0] ?? null;
    const result = {
      key,
      itemId,
      itemName,
      unit,
      lotNo,
      expiry,
      book,
      counted,
      difference,
      unitCost,
      found: Number(lotId === null),
    };
    return { section: 'differences' as const, key, result, mixUpWith: mixUps.get(line) };
  });
  const rowsOf = <Section extends string, Line extends CountLine>(section: Section, lines: Line[]) =>
    lines.map((line) => ({ section, line, ...named(section, line) }));

  return {
    rows: [
      ...rowsOf(
        'unreadable',
        facts.lines.filter((line) => line.unreadable !== null),
      ),
      ...rowsOf('moved', moved),
      ...rowsOf('skipped', reconciliation.skipped),
      ...differenceRows,
    ],
    results: differenceRows.map((row) => row.result),
    moved,
    answers,
    zeroedLots: reconciliation.zeroed.length,
    refusal: reconciliation.refusal,
  };
}
