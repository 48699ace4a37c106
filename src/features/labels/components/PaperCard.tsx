import { useLedger } from '@/providers/LedgerProvider';
import { ChipChoice } from '@/shared/components/Chip';
import { attempt } from '@/shared/components/dialog';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { Refusal } from '@/stock/refusal';

import { saveLabelSheet } from '../data/labels.repository';
import { readSkipped } from '../labelRun';
import { SHEETS, type LabelSheet } from '../sheets';

interface Props {
  sheet: LabelSheet;
  used: string;
  onUsedChange(typed: string): void;
}

const OPTIONS = SHEETS.map(({ name }) => ({ value: name as string, label: name }));

export function PaperCard({ sheet, used, onUsedChange }: Props) {
  const { database } = useLedger();
  const skipped = readSkipped(used);
  return (
    <Card>
      <Txt variant="label">A4 paper with 3 × 8 labels of</Txt>
      <ChipChoice
        label="Label size"
        options={OPTIONS}
        value={sheet.name}
        onChange={(name) => attempt('The size was not saved', () => saveLabelSheet(database, name))}
      />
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
