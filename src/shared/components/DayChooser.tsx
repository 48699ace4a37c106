import { useState } from 'react';

import { ChipChoice } from './Chip';
import { FieldError } from './Field';
import { Line } from './layout';
import { Sheet } from './Sheet';
import { Txt } from './Txt';
import { WhenPicker } from './WhenPicker';
import { addToDay, formatDay, type Day } from '../utils/day';
import { dayHeading } from '../utils/timeWords';

const DAYS_OFFERED = 7;

/** A sheet that chooses the day of a record: today or an earlier one. */
export function DayChooser({
  value,
  today,
  onChoose,
  onClose,
}: {
  value: Day;
  today: Day;
  onChoose(day: Day): void;
  onClose(): void;
}) {
  const [refused, setRefused] = useState<Day | null>(null);
  const days = Array.from({ length: DAYS_OFFERED }, (_, ago) => addToDay(today, -ago));
  return (
    <Sheet title="When did the goods move?" onClose={onClose}>
      <ChipChoice
        label="Day"
        options={days.map((day) => ({ value: day, label: dayHeading(day, today) }))}
        value={value}
        onChange={onChoose}
      />
      <Line>
        <WhenPicker
          mode="date"
          label="Pick an earlier day"
          start={value}
          onPick={(day) => (day > today ? setRefused : onChoose)(day)}
        />
        <Txt variant="label">An earlier day</Txt>
      </Line>
      {refused && <FieldError>{`${formatDay(refused)} has not come yet. Choose today or an earlier day.`}</FieldError>}
    </Sheet>
  );
}
