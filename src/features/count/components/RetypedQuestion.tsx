import { ChipChoice } from '@/shared/components/Chip';
import { Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import type { CountLot, RetypedAs } from '@/stock/rules/count';

import { fullName, RETYPED_AS } from '../words';

interface Props {
  lot: CountLot;
  answer: RetypedAs | null;
  onAnswer(answer: RetypedAs): void;
}

/** For a figure that replaced an earlier one after the lot had moved. */
export function RetypedQuestion({ lot, answer, onAnswer }: Props) {
  return (
    <Column gap="xs">
      <Txt variant="label" tone={answer ? undefined : 'warning'}>
        This lot moved after you first counted it. Did you count it again?
      </Txt>
      <ChipChoice label={`New figure for ${fullName(lot)}`} options={RETYPED_AS} value={answer} onChange={onAnswer} />
    </Column>
  );
}
