import type { Ask } from '@/features/scan/hooks/useScanQuestion';
import { confirm } from '@/shared/components/dialog';
import { countOf } from '@/shared/utils/numbers';
import type { CountLot, Figure } from '@/stock/rules/count';
import { formatAmount } from '@/stock/rules/quantity';

import type { CountProgress } from './data/progress.repository';
import { fullName } from './words';

export function confirmDiscard({ countedLots }: CountProgress): Promise<boolean> {
  const message = `The figures for ${countOf(countedLots, 'lot')} will be lost. Your stock stays as it is.`;
  return confirm({ title: 'Discard this count?', message, action: 'Discard', cancel: 'Keep it', danger: true });
}

/** Names what would be lost, since no single tap may discard an entry. */
export function confirmClearing(lines: readonly (CountLot & Figure)[], title: string, action: string): Promise<boolean> {
  const [line, another] = lines;
  const entry = (one: CountLot & Figure) =>
    one.unreadable === null ? formatAmount(one.counted ?? 0, one) : `“${one.unreadable}”`;
  const message =
    line && !another
      ? `The ${entry(line)} entered for ${fullName(line)} will be lost.`
      : `The figures for ${countOf(lines.length, 'lot')} will be lost.`;
  return confirm({ title, message, action, cancel: 'Keep it', danger: true });
}

/** For a scanned lot of an item that the count does not cover. */
export function confirmOutsider(itemName: string, { scopeName }: CountProgress, ask: Ask): Promise<true | null> {
  return ask({
    title: `Count ${itemName} too?`,
    message: `This count is of ${scopeName}. Only the scanned lot would join it.`,
    choices: [{ value: true, label: 'Add this lot' }],
  });
}
