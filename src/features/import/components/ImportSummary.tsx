import { journalStore } from '@/database/stores/journal';
import { useUndo } from '@/features/history/hooks/useUndo';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { SectionTitle } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { PagedList } from '@/shared/components/PagedList';
import { goBack } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';
import type { ImportOutcome } from '@/stock/commands/importList';
import { tallyOf } from '@/stock/import/tally';

import { outcomeWords } from '../words';
import { ImportFrame } from './ImportFrame';
import { PlannedRowView } from './PlannedRowView';

export function ImportSummary({ title, outcome: { rows, operationId } }: { title: string; outcome: ImportOutcome }) {
  const { askToUndo } = useUndo();
  const operation = useRead(['operation', operationId], (sql) => journalStore(sql).operationById(operationId ?? 0));
  const tally = tallyOf(rows);
  const header = (
    <>
      {operation?.undoneBy ? (
        <Callout
          icon="undo"
          tone="neutral"
          message="Receipts taken back"
          detail="Items that the list added or updated stay as they are."
        />
      ) : (
        <Callout tone="good" message={`Imported ${countOf(tally.good, 'row')}`} detail={outcomeWords(tally)} />
      )}
      {tally.leftOut > 0 && <Callout tone="neutral" message={`${countOf(tally.leftOut, 'row')} left out`} />}
      {tally.error > 0 && <SectionTitle>{`${countOf(tally.error, 'row')} to mend and import again`}</SectionTitle>}
    </>
  );
  const footer = (
    <>
      {operation?.undoneBy === null && (
        <Button label="Undo this import" icon="undo" variant="secondary" onPress={() => void askToUndo(operation)} />
      )}
      <Button label="Done" onPress={goBack} />
    </>
  );
  return (
    <ImportFrame list subtitle={title} footer={footer}>
      <PagedList
        header={header}
        rows={rows.filter((row) => row.status === 'error')}
        keyOf={(row) => row.line}
        renderRow={(row) => <PlannedRowView row={row} />}
      />
    </ImportFrame>
  );
}
