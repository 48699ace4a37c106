import { router } from 'expo-router';
import { useState } from 'react';

import { useUndo } from '@/features/history/hooks/useUndo';
import { Pending } from '@/shared/components/Pending';
import { useLedger } from '@/providers/LedgerProvider';
import { usePages, useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Cluster } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { PagedList } from '@/shared/components/PagedList';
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
  readRecordedDifferences,
  readRecordedLinePage,
  type CountRecord,
  type RecordedLine,
} from './data/pastCounts.repository';
import { COUNT_LOOK } from './types';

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
  const { askToUndo } = useUndo();
  const [shown, setShown] = useState('differences');
  const lines = usePages<RecordedLine>(['countLines', record.sessionId], (sql, after) =>
    readRecordedLinePage(sql, record, after),
  );
  const differences = useRead(['countDifferences', record.sessionId], (sql) => readRecordedDifferences(sql, record));
  const ledger = useLedger();
  const reopen = useAction(async () => {
    await reopenCount(ledger, record.operationId);
    router.replace('/count?sheet=open');
  });
  const footer = (
    <Cluster>
      {record.undoneBy !== null ? (
        <Button grow variant="secondary" label="Reopen with these figures" busy={reopen.busy} onPress={reopen.run} />
      ) : (
        <Button
          grow
          variant="secondary"
          label="Undo this count"
          onPress={() => askToUndo({ id: record.operationId, kind: 'COUNT' })}
        />
      )}
      <Button grow label="Done" onPress={goBack} />
    </Cluster>
  );
  return (
    <Screen
      list
      {...LOOK}
      subtitle={`${record.scopeName ?? 'All items'} · ${formatInstant(record.appliedAt)}`}
      error={reopen.error}
      footer={footer}>
      <PagedList
        {...(shown === 'all' ? lines : { rows: differences })}
        header={
          <>
            {record.undoneBy !== null && (
              <Callout tone="neutral" icon="undo" message="This count was undone. Its differences no longer apply." />
            )}
            <SummaryStrip
              figures={[
                { label: 'Counted', value: formatNumber(record.countedLots) },
                { label: 'Matched', value: formatNumber(record.countedLots - record.differences) },
                { label: 'Adjusted', value: formatNumber(record.differences) },
              ]}
            />
            <Totals results={differences ?? []} />
            <ChipChoice label="Show" options={VIEWS} value={shown} onChange={setShown} />
          </>
        }
        keyOf={(line) => line.key}
        renderRow={(line) => <ResultRow result={line} />}
        empty={<Blank icon="check" title="No differences" message="The book matched the shelf for every lot that was counted." />}
      />
    </Screen>
  );
}
