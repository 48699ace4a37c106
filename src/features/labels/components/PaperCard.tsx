import { useChangeSettings } from '@/providers/settings';
import { ChipChoice } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { Refusal } from '@/stock/refusal';

import { readSkipped } from '../labelRun';
import { PAPERS, type LabelPaper } from '../paper';

interface Props {
  paper: LabelPaper;
  used: string;
  onUsedChange(typed: string): void;
}

const OPTIONS = PAPERS.map(({ name }) => ({ value: name as string, label: name }));

export function PaperCard({ paper, used, onUsedChange }: Props) {
  const change = useChangeSettings();
  const skipped = readSkipped(used);
  return (
    <Card>
      <Txt variant="label">A4 paper with 3 × 8 labels of</Txt>
      <ChipChoice label="Label size" options={OPTIONS} value={paper.name} onChange={(labelPaper) => change({ labelPaper })} />
      <Field
        label="Labels already used"
        hint="On the first sheet, counted along each row. Print at 100%, not “fit to page”."
        inputMode="numeric"
        placeholder="0"
        value={used}
        onChangeText={onUsedChange}
        error={skipped instanceof Refusal ? skipped.message : null}
      />
    </Card>
  );
}
