import type { MeasureChange } from '@/stock/commands/changeMeasure';
import { formatAmount } from '@/stock/rules/quantity';
import type { Item, Measure } from '@/stock/types';

/** What to ask before an item with history gets another unit. It shows the result. */
export function measureQuestion(item: Item, to: Measure, { converts, onHand }: MeasureChange) {
  const result = `${formatAmount(item.onHand, item)} becomes ${formatAmount(onHand, to)}`;
  return converts
    ? {
        title: `Convert to ${to.unit}?`,
        message: `${result}. The history, safety stock, packs and costs are converted too.`,
        action: 'Convert',
      }
    : {
        title: 'Rename the unit?',
        message: `Nothing is converted, and only the unit’s name changes: ${result}, in the history too.`,
        action: 'Rename',
      };
}
