import { Callout } from '@/shared/components/Callout';
import { ChipChoice } from '@/shared/components/Chip';
import { Column } from '@/shared/components/layout';
import { formatDay, type Day } from '@/shared/utils/day';
import type { CountAnswer } from '@/stock/types';

const ANSWERS = [
  { value: 'before', label: 'I counted before this' },
  { value: 'after', label: 'My count already includes it' },
] as const;

/** Asked of a record that is dated on a count's own day, where only the owner knows which came first. */
export function CountQuestion({
  day,
  value,
  onChange,
}: {
  day: Day;
  value: CountAnswer | null;
  onChange(value: CountAnswer): void;
}) {
  return (
    <Callout tone={value ? undefined : 'warning'} message={`You counted this stock on ${formatDay(day)}. Which came first?`}>
      <Column grow>
        <ChipChoice label="Which came first" options={ANSWERS} value={value} onChange={onChange} />
      </Column>
    </Callout>
  );
}
