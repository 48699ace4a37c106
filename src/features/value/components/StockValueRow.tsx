import { router } from 'expo-router';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { useMoney } from '@/providers/settings';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { countOf } from '@/shared/utils/numbers';

import { readStockValue } from '../data/value.repository';

function useStockValue() {
  const today = useToday();
  return useRead(['stock value', today], (sql) => readStockValue(sql, today, today));
}

/** Today's stock value, leading to its details. */
export function StockValueRow() {
  const money = useMoney();
  const total = useStockValue();
  const leftOut = total?.uncosted ? `Leaves out ${countOf(total.uncosted, 'lot')} with no cost` : 'At cost';
  return (
    <Row
      icon="cash-multiple"
      title="Stock value"
      meta={total?.costed === 0 ? 'Enter unit costs to see it' : leftOut}
      amount={total?.costed ? money.amount(total.value) : undefined}
      onPress={() => router.push('/value')}
    />
  );
}

/** For the top of a list. A shop that has entered no costs sees nothing. */
export function StockValueCard() {
  return useStockValue()?.costed ? (
    <Card flush>
      <StockValueRow />
    </Card>
  ) : null;
}
