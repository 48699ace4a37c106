import { useMoney } from '@/providers/settings';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { countOf } from '@/shared/utils/numbers';

import { totalOf, type Total } from '../totals';
import type { CountResult } from '../types';

/** How much is over and how much short, by unit and in value. */
export function Totals({ results }: { results: readonly CountResult[] }) {
  const money = useMoney();
  if (results.length === 0) return null;
  const [short, over] = [totalOf(results, -1), totalOf(results, 1)];
  const valueOf = ({ value, uncostedLots }: Total) => {
    const rest = uncostedLots > 0 ? `, and ${countOf(uncostedLots, 'lot')} with no cost` : '';
    return value === null ? undefined : `Value ${money.amount(value)}${rest}`;
  };
  return (
    <Card flush>
      <Row icon="minus" tone="warning" title={`Short: ${short.units}`} meta={valueOf(short)} />
      <Row icon="plus" title={`Over: ${over.units}`} meta={valueOf(over)} />
    </Card>
  );
}
