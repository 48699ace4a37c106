import { router } from 'expo-router';

import { useRead } from '@/providers/reads';
import { Row } from '@/shared/components/Row';
import { formatDay } from '@/shared/utils/day';
import { formatAmount } from '@/stock/rules/quantity';

import { readLastCounted } from '../data/pastCounts.repository';
import { COUNT_LOOK } from '../types';

export function LastCountedRow({ lotId }: { lotId: number }) {
  const last = useRead(['lastCounted', lotId], (sql) => readLastCounted(sql, lotId));
  return (
    <Row
      icon={COUNT_LOOK.icon}
      title="Last counted"
      meta={last ? `${formatAmount(last.counted, last)} on ${formatDay(last.day)}` : last === null ? 'Never' : ' '}
      onPress={last ? () => router.push(`/count/${last.operationId}`) : undefined}
    />
  );
}
