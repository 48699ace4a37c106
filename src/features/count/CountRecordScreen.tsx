import { router } from 'expo-router';
import { useState } from 'react';

import { readWhyNotReopened } from '@/features/history/data/undo.repository';
import { useUndo } from '@/features/history/hooks/useUndo';
import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useLedger } from '@/providers/LedgerProvider';
import { usePages, useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { Cluster } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pending } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { useAction } from '@/shared/hooks/useAction';
import { useParams } from '@/shared/hooks/useParams';
import { formatInstant } from '@/shared/utils/day';
import { goBack, idParam } from '@/shared/utils/navigation';
import { formatNumber } from '@/shared/utils/numbers';
import { reopenCount } from '@/stock/commands/countSession';

import { ResultRow } from './components/ResultRow';
import { Totals } from './components/Totals';
import {
  readCountRecord,
  readRecordedLinePage,
  readRecordedLines,
  type CountRecord,
  type RecordedLine,
} from './data/pastCounts.repository';
import { resultWorkbook } from './resultWorkbook';
import { COUNT_LOOK, OPEN_COUNT_ROUTE } from './types';
import { headerOf } from './words';

const LOOK = { ...COUNT_LOOK, title: 'Count result' };

const VIEWS = [
  { value: 'differences', label: 'Differences' },
  { value: 'all', label: 'All counted lots' },
];

/** An applied count: the summary after Apply, and its page among the past counts. */
export function CountRecordScreen() {
  const operationId = idParam(useParams<'id'>().id) ?? 0;
  const record = useRead(['countRecord', operationId], (sql) => readCountRecord(sql, operationId));
  return record ? <RecordPage record={record} /> : <Pending record={record} what="count" look={LOOK} />;
}

function RecordPage({ record }: { record: CountRecord }) {
  const ledger = useLedger();
  const { askToUndo } = useUndo();
  const [shown, setShown] = useState('differences');
  const [sharing, setSharing] = useState(false);
  const { sessionId, operationId } = record;
  const lines = usePages<RecordedLine>(['countLines', sessionId], (sql, after) => readRecordedLinePage(sql, record, after));
  const differences = useRead(['countDifferences', sessionId], (sql) => readRecordedLines(sql, record, 'differences'));
  const whyNotReopened = useRead(['countReopening', sessionId], (sql) => readWhyNotReopened(sql, operationId));
  const reopen = useAction(async () => {
    await reopenCount(ledger, operationId);
    router.replace(OPEN_COUNT_ROUTE);
  });
  const undone = record.undoneBy !== null;

  const footer = (
    <Cluster>
      {!undone && (
        <Button grow variant="secondary" label="Undo this count" onPress={() => askToUndo({ id: operationId, kind: 'COUNT' })} />
      )}
      {undone && whyNotReopened === null && (
        <Button grow variant="secondary" label="Reopen with these figures" busy={reopen.busy} onPress={reopen.run} />
      )}
      <Button grow label="Done" onPress={goBack} />
    </Cluster>
  );
  return (
    <Screen
      list
      {...LOOK}
      {...headerOf(LOOK.title, record.scopeName, formatInstant(record.appliedAt))}
      error={reopen.error}
      footer={footer}>
      <PagedList
        {...(shown === 'all' ? lines : { rows: differences })}
        header={
          <>
            {undone && (
              <Callout
                tone="neutral"
                icon="undo"
                message="This count was undone. Its differences no longer apply."
                detail={whyNotReopened ?? undefined}
              />
            )}
            <SummaryStrip
              figures={[
                { label: 'Counted', value: formatNumber(record.countedLots) },
                { label: 'Matched', value: formatNumber(record.countedLots - record.differences) },
                { label: 'Adjusted', value: formatNumber(record.differences) },
              ]}
            />
            <Totals results={differences ?? []} />
            <Cluster spread>
              <ChipChoice label="Show" options={VIEWS} value={shown} onChange={setShown} />
              <Chip icon="share-variant" label="Share" onPress={() => setSharing(true)} />
            </Cluster>
          </>
        }
        keyOf={(line) => line.key}
        renderRow={(line) => <ResultRow result={line} />}
        empty={<Blank icon="check" title="No differences" message="The book matched the shelf for every lot that was counted." />}
      />
      {sharing && <WorkbookSheet {...resultWorkbook(ledger, record)} title="Share as xlsx" onClose={() => setSharing(false)} />}
    </Screen>
  );
}
