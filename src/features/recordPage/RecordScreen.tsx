import { Redirect } from 'expo-router';

import { ActivityRow } from '@/features/activity/components/ActivityRow';
import { readImportedPage, type ActivityEntry } from '@/features/activity/data/activity.repository';
import { amendOpener } from '@/features/history/amend';
import { useUndo } from '@/features/history/hooks/useUndo';
import { listed } from '@/features/history/moveWords';
import { kindName, OPERATION_LOOKS, recordPath } from '@/features/history/operationLooks';
import { useToday } from '@/providers/CalendarProvider';
import { usePages, useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Cluster } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pending } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { dayHeading } from '@/shared/utils/timeWords';

import { LineRow } from './components/LineRow';
import { RecordFacts } from './components/RecordFacts';
import { RecordSummary } from './components/RecordSummary';
import { Sequels } from './components/Sequels';
import { readRecord, type BookedRecord } from './data/record.repository';

const LOOK = { hue: 'indigo', icon: 'history', title: 'Record' } as const;

export function RecordScreen() {
  const id = idParam(useParams<'id'>().id) ?? 0;
  const record = useRead(['record', id], (sql) => readRecord(sql, id));
  if (!record) return <Pending record={record} what="record" look={LOOK} />;
  return record.kind === 'COUNT' ? <Redirect href={recordPath(record.id, record.kind)} /> : <RecordPage record={record} />;
}

function RecordPage({ record }: { record: BookedRecord }) {
  const today = useToday();
  const { askToUndo } = useUndo();
  const { kind, party, lines } = record;
  const { hue, icon } = OPERATION_LOOKS[kind];
  const subject = party ?? (lines.every((line) => line.itemId === lines[0]?.itemId) ? lines[0]?.itemName : undefined);
  // An import of an older release holds its receipts itself, and is amended as a delivery.
  const amend = amendOpener(kind === 'IMPORT' && lines.length > 0 ? { id: record.id, kind: 'RECEIVE' } : record);
  const footer = record.undoneBy === null && (
    <Cluster>
      <Button grow variant="secondary" icon="undo" label="Undo" onPress={() => askToUndo(record)} />
      {amend && <Button grow icon="pencil-outline" label="Amend" onPress={amend} />}
    </Cluster>
  );
  return (
    <Screen
      list
      hue={hue}
      icon={icon}
      title={subject ?? kindName(kind)}
      subtitle={listed(subject && kindName(kind), dayHeading(record.day, today), record.reference)}
      footer={footer}>
      {record.importedOrders === null ? <Lines record={record} /> : <ImportedRecords record={record} />}
    </Screen>
  );
}

function Lines({ record }: { record: BookedRecord }) {
  return (
    <PagedList
      rows={record.lines}
      keyOf={(line) => line.id}
      header={<RecordSummary record={record} />}
      renderRow={(line) => <LineRow line={line} kind={record.kind} />}
      footer={
        <>
          <Sequels record={record} />
          <RecordFacts record={record} />
        </>
      }
    />
  );
}

function ImportedRecords({ record }: { record: BookedRecord }) {
  const records = usePages<ActivityEntry>(['imported', record.id], (sql, after) => readImportedPage(sql, record.id, after));
  return (
    <PagedList
      {...records}
      keyOf={(entry) => entry.id}
      header={<RecordSummary record={record} />}
      renderRow={(entry) => <ActivityRow dated entry={entry} />}
    />
  );
}
