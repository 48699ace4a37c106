import { View } from 'react-native';

import { useToday } from '@/providers/CalendarProvider';
import { IconButton } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, Column, Line } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { WhenPicker } from '@/shared/components/WhenPicker';
import { SIZE } from '@/shared/constants/theme';
import { addToDay, formatDay, type Day } from '@/shared/utils/day';

import { formatPeriod, periodAround, withEnd, type Period } from '../periods';

const KINDS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;

export interface PeriodChoice {
  kind: (typeof KINDS)[number]['value'];
  period: Period;
}

const ENDS = [
  { end: 'from', title: 'From', label: 'Pick the first day' },
  { end: 'to', title: 'To', label: 'Pick the last day' },
] as const;

export function PeriodPicker({ choice, onChange }: { choice: PeriodChoice; onChange(choice: PeriodChoice): void }) {
  const today = useToday();
  const { kind, period } = choice;
  const upToToday = (day: Day) => (day < today ? day : today);
  function chooseKind(next: PeriodChoice['kind']) {
    const to = upToToday(period.to);
    onChange({ kind: next, period: next === 'custom' ? withEnd(period, 'to', to) : periodAround(to, next) });
  }
  return (
    <>
      <ChipChoice label="Period" options={KINDS} value={kind} onChange={chooseKind} />
      {kind === 'custom' ? (
        <Card flush>
          {ENDS.map(({ end, title, label }) => (
            <Row
              key={end}
              title={`${title} ${formatDay(period[end])}`}
              trailing={
                <WhenPicker
                  mode="date"
                  label={label}
                  start={period[end]}
                  onPick={(day) => onChange({ kind, period: withEnd(period, end, upToToday(day)) })}
                />
              }
            />
          ))}
        </Card>
      ) : (
        <Line>
          <IconButton
            icon="chevron-left"
            label={`Previous ${kind}`}
            onPress={() => onChange({ kind, period: periodAround(addToDay(period.from, -1), kind) })}
          />
          <Column grow>
            <Txt variant="heading" aria-live="polite" centered>
              {formatPeriod(period)}
            </Txt>
          </Column>
          {period.to < today ? (
            <IconButton
              icon="chevron-right"
              label={`Next ${kind}`}
              onPress={() => onChange({ kind, period: periodAround(addToDay(period.to, 1), kind) })}
            />
          ) : (
            <View style={{ width: SIZE.target }} />
          )}
        </Line>
      )}
    </>
  );
}
