import { router } from 'expo-router';

import { useUndo } from '@/features/history/hooks/useUndo';
import { ShareOrdersButton } from '@/features/paperwork/components/ShareButtons';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Cluster } from '@/shared/components/layout';
import { goBack } from '@/shared/utils/navigation';
import { countOf } from '@/shared/utils/numbers';
import type { ImportOutcome } from '@/stock/commands/importList';
import { tallyOf } from '@/stock/import/tally';

import { ImportFrame } from '../components/ImportFrame';
import { useIsUndone } from '../hooks/useReview';
import type { OpenList } from '../importFlow';
import { OutdatedOrders } from './OutdatedOrders';
import { PlannedRows } from './PlannedRows';
import { outcomeWords } from './words';

interface Props {
  open: OpenList;
  outcome: ImportOutcome;
  onMend(): void;
}

export function ImportSummary({ open: { title, list }, outcome: { rows, importId, outdated }, onMend }: Props) {
  const { askToUndo } = useUndo();
  const undone = useIsUndone(importId);
  const tally = tallyOf(rows);
  const header = undone ? (
    <Callout
      icon="undo"
      tone="neutral"
      message="Import undone"
      detail="Stock and items are as before. Items that it added are archived, unless you have used them."
    />
  ) : (
    <>
      <Callout tone="good" message={`Imported ${countOf(tally.good, 'row')}`} detail={outcomeWords(tally, list.kind)} />
      {importId !== null && tally.moved > 0 && (
        <Cluster>
          {tally.orders > 0 && <ShareOrdersButton recordId={importId} />}
          <Button
            compact
            grow
            variant="secondary"
            icon="history"
            label="Details"
            onPress={() => router.push(`/record/${importId}`)}
          />
        </Cluster>
      )}
      <OutdatedOrders orders={outdated} />
      {tally.leftOut > 0 && <Callout tone="neutral" message={`${countOf(tally.leftOut, 'row')} left out`} />}
      {tally.error > 0 && (
        <Callout tone="warning" message={`${countOf(tally.error, 'row')} not imported`}>
          <Button compact variant="secondary" label="Fix them now" onPress={onMend} />
        </Callout>
      )}
    </>
  );
  const footer = (
    <>
      {importId !== null && undone === false && (
        <Button
          label="Undo this import"
          icon="undo"
          variant="secondary"
          onPress={() => void askToUndo({ id: importId, kind: 'IMPORT' })}
        />
      )}
      <Button label="Done" onPress={goBack} />
    </>
  );
  return (
    <ImportFrame list kind={list.kind} subtitle={title} footer={footer}>
      <PlannedRows kind={list.kind} rows={undone ? [] : rows.filter((row) => row.status === 'error')} header={header} />
    </ImportFrame>
  );
}
