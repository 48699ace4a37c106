import { useMoney } from '@/providers/settings';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { countOf } from '@/shared/utils/numbers';

import type { ValueSummary } from '../data/value.repository';
import { valueWords } from '../words';

const HOW_TO_ADD = 'Open the delivery from a lot’s history, and Amend it to add the cost.';

export function ValueTotals({ summary, onUncosted }: { summary: ValueSummary; onUncosted(): void }) {
  const money = useMoney();
  const { total, expired, held } = summary;
  if (total.costed === 0) {
    if (total.uncosted === 0) return null;
    return (
      <Callout message="No costs are entered yet" detail={`Type a unit cost as you receive. For stock you have: ${HOW_TO_ADD}`} />
    );
  }
  const apart = [
    { label: 'Expired', part: expired, tone: 'danger' as const },
    { label: 'On hold', part: held, tone: 'warning' as const },
  ].filter(({ part }) => part.costed + part.uncosted > 0);
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'All stock', value: money.amount(total.value) },
          ...(apart.length > 0 ? [{ label: 'Sellable', value: money.amount(total.value - expired.value - held.value) }] : []),
          ...apart.map(({ label, part, tone }) => ({ label, value: valueWords(money, part), tone })),
        ]}
      />
      {total.uncosted > 0 && (
        <Callout tone="warning" message={`This leaves out ${countOf(total.uncosted, 'lot')} with no cost`} detail={HOW_TO_ADD}>
          <Button compact variant="secondary" label="Show them" onPress={onUncosted} />
        </Callout>
      )}
    </>
  );
}
