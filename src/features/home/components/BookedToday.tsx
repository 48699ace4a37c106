import { router } from 'expo-router';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Row } from '@/shared/components/Row';
import { countOf } from '@/shared/utils/numbers';
import type { OperationKind } from '@/stock/types';

import { readBooked } from '../data/home.repository';

const NOUNS: [OperationKind, one: string, many?: string][] = [
  ['RECEIVE', 'delivery', 'deliveries'],
  ['SHIP', 'order'],
  ['RETURN', 'return'],
  ['WRITE_OFF', 'write-off'],
  ['COUNT', 'count'],
  ['IMPORT', 'import'],
  ['AMEND', 'amendment'],
];

export function BookedToday() {
  const today = useToday();
  const booked = useRead(['booked', today], (sql) => readBooked(sql, today));
  const words = NOUNS.flatMap(([kind, one, many]) => {
    const count = booked?.find((row) => row.kind === kind)?.count;
    return count ? countOf(count, one, many) : [];
  });
  return (
    <Row
      icon="calendar-check-outline"
      title="Booked today"
      meta={words.join(', ') || (booked ? 'No deliveries or orders yet' : ' ')}
      onPress={() => router.push('/activity')}
    />
  );
}
