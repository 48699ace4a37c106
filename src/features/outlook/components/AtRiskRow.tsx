import { useMoney } from '@/providers/settings';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { lotTitle } from '@/stock/rules/lotIdentity';

import type { AtRiskLot } from '../data/atRisk.repository';
import { riskWords } from '../words';

export function AtRiskRow({ lot, onPress }: { lot: AtRiskLot; onPress(): void }) {
  return (
    <Row title={lot.itemName} meta={lotTitle(lot) + (lot.reduced ? ' · Reduced' : '')} onPress={onPress}>
      <Txt variant="label" tone="warning">
        {riskWords(lot, useMoney())}
      </Txt>
    </Row>
  );
}
