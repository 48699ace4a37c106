import { router } from 'expo-router';

import { usePages } from '@/providers/reads';
import { PagedList } from '@/shared/components/PagedList';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { formatInstant } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';

import { readCountRecordPage } from './data/pastCounts.repository';
import { COUNT_LOOK } from './types';

export function PastCountsScreen() {
  const records = usePages(['countRecords'], readCountRecordPage);
  return (
    <Screen list {...COUNT_LOOK} title="Past counts" subtitle="Newest first">
      <PagedList
        {...records}
        keyOf={(record) => record.sessionId}
        renderRow={(record) => (
          <Row
            title={record.scopeName ?? 'All items'}
            meta={formatInstant(record.appliedAt)}
            onPress={() => router.push(`/count/${record.operationId}`)}>
            <Txt variant="label">{`${countOf(record.countedLots, 'lot')} counted · ${countOf(record.differences, 'difference')}`}</Txt>
            {record.undoneBy !== null && <Pill tone="neutral" label="Undone" />}
          </Row>
        )}
        empty={
          <Blank
            icon={COUNT_LOOK.icon}
            title="No counts yet"
            message="Start one from Home, or from an item. It shows here once it is applied."
          />
        }
      />
    </Screen>
  );
}
