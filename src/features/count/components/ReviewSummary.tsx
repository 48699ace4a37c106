import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Toggle } from '@/shared/components/Toggle';
import { countOf, formatNumber } from '@/shared/utils/numbers';

import type { ReviewFacts } from '../data/review.repository';
import type { ReviewView } from '../reviewView';
import { Totals } from './Totals';

interface Props {
  facts: ReviewFacts;
  view: ReviewView;
  zeroing: boolean;
  onZeroing(zeroing: boolean): void;
}

export function ReviewSummary({ facts, view, zeroing, onZeroing }: Props) {
  const { progress, uncountedLots, recomputedLots } = facts;
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'Counted', value: formatNumber(progress.countedLots) },
          { label: 'Differences', value: formatNumber(view.results.length) },
          { label: 'Not counted', value: formatNumber(uncountedLots) },
        ]}
      />
      <Totals results={view.results} />
      {recomputedLots > 0 && (
        <Callout
          tone="warning"
          message={`${countOf(recomputedLots, 'lot')} moved after the count began, and before you counted.`}
          detail="Differences are worked out against the book as it is now."
        />
      )}
      {uncountedLots > 0 && (
        <Card>
          <Toggle
            label="Set uncounted lots to zero"
            hint={
              facts.zeroing
                ? `${countOf(view.zeroedLots, 'lot')} will be emptied.`
                : `Off: ${countOf(uncountedLots, 'uncounted lot')} will be left alone.`
            }
            value={zeroing}
            onChange={onZeroing}
          />
        </Card>
      )}
    </>
  );
}
