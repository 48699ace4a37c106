import { CountQuestion } from '@/features/lots/components/CountQuestion';
import { absorbedWords } from '@/features/lots/lateEntry';
import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { ChipChoice } from '@/shared/components/Chip';
import { formatDay } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import type { ImportChoices } from '@/stock/import/choices';
import type { ImportPlan } from '@/stock/import/planned';

import type { Choose } from '../hooks/useReview';
import { OutdatedOrders } from './OutdatedOrders';
import { repeatWords } from './words';

const UNDATED = [
  { value: 'noExpiry', label: 'No expiry' },
  { value: 'itemsOnly', label: 'Items only' },
] as const;

const REPEATS = [
  { value: 'leaveOut', label: 'Leave them out' },
  { value: 'book', label: 'Book them again' },
] as const;

const TOTALS = [
  { value: 'leaveOut', label: 'Day’s totals' },
  { value: 'book', label: 'More sales' },
] as const;

/** What the list leaves to the owner. Each answer stays in view, and can be changed until Apply. */
export function Questions({ plan, choices, choose }: { plan: ImportPlan; choices: ImportChoices; choose: Choose }) {
  const { undated, likelyDay, repeats, totals, counted } = plan.questions;
  const today = useToday();
  const absorbed = (!counted || choices.counted) && absorbedWords({ absorbed: plan.absorbed, countedOn: null });
  return (
    <>
      <OutdatedOrders orders={plan.outdated} />
      {likelyDay && (
        <Callout
          tone="warning"
          message={`These may be the totals of ${formatDay(likelyDay)} again.`}
          detail="The list names no day. Say which it is for, so that no sale is booked twice.">
          <Button compact variant="secondary" label="Use that day" onPress={() => choose({ record: { day: likelyDay } })} />
          <Button compact variant="secondary" label="They are today’s" onPress={() => choose({ record: { day: today } })} />
        </Callout>
      )}
      {undated && (
        <Callout
          tone="warning"
          message={`${countOf(undated.rows, 'row')} without a date`}
          detail="Book that stock as having no expiry, or add only the items and enter their dates when you count.">
          <ChipChoice
            label="Stock without a date"
            options={UNDATED}
            value={choices.undated ?? null}
            onChange={(undated) => choose({ undated })}
          />
        </Callout>
      )}
      {repeats && (
        <Callout
          tone="warning"
          message={totals ? 'Some of these items already have sales on this day.' : repeatWords(repeats)}
          detail={
            totals
              ? 'If this list has the day’s totals, only the difference is booked. If it has more sales, all of it is.'
              : 'Book them again only if the goods really moved again.'
          }>
          <ChipChoice
            label="Rows imported before"
            options={totals ? TOTALS : REPEATS}
            value={choices.repeats ?? null}
            onChange={(repeats) => choose({ repeats })}
          />
        </Callout>
      )}
      {counted && <CountQuestion day={counted} value={choices.counted ?? null} onChange={(counted) => choose({ counted })} />}
      {absorbed ? <Callout tone="neutral" message={absorbed} /> : null}
    </>
  );
}
