import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';

import { totalOf } from '../totals';
import type { CountResult } from '../types';

/** How much is over and how much short, by unit and in value. */
export function Totals({ results }: { results: readonly CountResult[] }) {
  if (results.length === 0) return null;
  const [short, over] = [totalOf(results, -1), totalOf(results, 1)];
  return (
    <Card flush>
      <Row icon="minus" tone="danger" title={`Short: ${short.units}`} meta={short.value ?? undefined} />
      <Row icon="plus" tone="warning" title={`Over: ${over.units}`} meta={over.value ?? undefined} />
    </Card>
  );
}
