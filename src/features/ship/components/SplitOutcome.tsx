import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { useCramped } from '@/shared/components/KeyboardRoom';
import { Txt } from '@/shared/components/Txt';
import { sumOf } from '@/shared/utils/numbers';
import { leftOutWords } from '@/stock/rules/fefo';
import { formatQuantity } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

import type { ShipLine } from '../shipLine';
import { laterStockWords, splitParts, type SplitView } from '../splitView';

export interface SplitProps {
  line: ShipLine;
  item: Item;
  split: SplitView;
}

/** Why Confirm is blocked or, since later rows may be out of view, what it will take. */
export function SplitOutcome({ line, item, split, onFound, onOtherLot }: SplitProps & { onFound(): void; onOtherLot(): void }) {
  const cramped = useCramped();
  const today = useToday();
  const { refusal, taken, qty, qtyError } = split;
  if (refusal && line.unbooked.length > 0) {
    return (
      <Callout tone="warning" message={refusal.message}>
        <Button compact variant="secondary" label="Add it as found" onPress={onFound} />
        <Button compact variant="quiet" label="Take another lot" onPress={onOtherLot} />
      </Callout>
    );
  }
  if (refusal) {
    const short = refusal.code === 'insufficient';
    const detail = [short && leftOutWords(split.leftOut, item), laterStockWords(split, item, today)].filter(Boolean).join(' ');
    return (
      <Callout tone="danger" message={refusal.message} detail={detail || undefined}>
        {short && <Button compact variant="secondary" label="I found more on the shelf" onPress={onFound} />}
      </Callout>
    );
  }
  if (qty === null && !qtyError && taken.length > 0) {
    const total = sumOf(taken, (row) => row.qty);
    return (
      <Txt variant="meta" centered>
        {`Type the total in Quantity. The lots add up to ${formatQuantity(total, item)}.`}
      </Txt>
    );
  }
  if (qty === null || taken.length < 2) return null;
  return (
    <Txt variant="label" centered numberOfLines={cramped ? 2 : undefined} aria-live="polite">
      {splitParts(taken, item).join(' + ')}
    </Txt>
  );
}
