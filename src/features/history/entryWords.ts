import { formatDay, localDay, type Day } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { dayHeading } from '@/shared/utils/timeWords';
import type { MoneyFormat } from '@/stock/rules/money';
import { formatChange, formatQuantity, type Scale } from '@/stock/rules/quantity';

import type { HistoryEntry, HistoryScope } from './data/history.repository';
import { correctionWords, listed, lotChanges, lotWords } from './moveWords';
import { operationTitle } from './operationLooks';

/** The rest are on the record's page. */
const MOST_LINES = 6;

interface Context {
  of: HistoryScope['of'];
  scale: Scale;
  today: Day;
  money: MoneyFormat;
}

/** The words of one row of history. */
export function entryWords(entry: HistoryEntry, { of, scale, today, money }: Context) {
  const changes = lotChanges(entry, entry.moves, money);
  const lines = changes.slice(0, MOST_LINES).flatMap(({ sample, qty, facts }) => {
    const change = changes.length > 1 && qty !== 0 && formatChange(qty, scale);
    const lot = of === 'item' && lotWords(sample);
    return lot ? [listed(change, lot), facts] : [listed(change, facts)];
  });
  const more = changes.length > MOST_LINES && `and ${countOf(changes.length - MOST_LINES, 'more line')}`;
  const entered = localDay(entry.at);
  const moved = entry.moves.length > 0;
  return {
    title: listed(operationTitle(entry), entry.party),
    meta: listed(
      dayHeading(entry.day, today),
      entered !== entry.day && `entered ${formatDay(entered, 'D MMM')}`,
      entry.reference,
      entry.kind === entry.recordKind && entry.moves.some((move) => move.source === 'SCAN') && 'scanned',
    ),
    details: [...correctionWords(entry), ...lines, more, entry.id === entry.recordId && entry.note].filter(Boolean).join('\n'),
    amount: moved ? formatChange(entry.change, scale) : undefined,
    unit: `→ ${formatQuantity(entry.balance, scale)}`,
  };
}
