import { router } from 'expo-router';

import { useRead } from '@/providers/reads';
import { Row } from '@/shared/components/Row';
import { formatInstant } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';

import { readLastCounted } from '../data/pastCounts.repository';
import { COUNT_LOOK } from '../types';

export function LastCountedRow({ lotId }: { lotId: number }) {
  const last = useRead(['lastCounted', lotId], (sql) => readLastCounted(sql, lotId));
  return (
    <Row
      icon={COUNT_LOOK.icon}
      title="Last counted"
      meta={last ? `${formatNumber(last.counted)} on ${formatInstant(last.at)}` : last === null ? 'Never' : ' '}
      onPress={last ? () => router.push(`/count/${last.operationId}`) : undefined}
    />
  );
}
