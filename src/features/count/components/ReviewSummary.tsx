import { Callout } from '@/shared/components/Callout';
import { Card } from '@/shared/components/layout';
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
  const { places } = progress;
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'Counted', value: formatNumber(progress.countedLots) },
          { label: 'Differences', value: formatNumber(view.results.length) },
          { label: 'Not counted', value: formatNumber(uncountedLots) },
        ]}
      />
      {places.length > 0 && (
        <Callout
          tone={places.some((place) => place.countedLots === 0) ? 'warning' : 'neutral'}
          message={places.map((place) => `${place.name}: ${countOf(place.countedLots, 'lot')}`).join(' · ')}
          detail="A counted lot’s places are added up, and a blank place counts as 0."
        />
      )}
      <Totals results={view.results} />
      {recomputedLots > 0 && (
        <Callout
          tone="neutral"
          message={`${countOf(recomputedLots, 'lot')} changed in the book while the count was open.`}
          detail="Your figures came after those goods moved, so they are compared with the book as it is now."
        />
      )}
      {uncountedLots > 0 && (
        <Card>
          <Toggle
            label="Set uncounted lots to zero"
            hint={
              facts.zeroing
                ? `${countOf(facts.plan.zeroed.length, 'lot')} will be emptied.`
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
