import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatNumber, formatSigned } from '@/shared/utils/numbers';
import { lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { LotIdentity } from '@/stock/types';

import type { CountResult } from '../types';

export function ResultRow({ result, mixUpWith }: { result: CountResult; mixUpWith?: LotIdentity }) {
  const { itemName, book, counted, difference } = result;
  return (
    <Row title={itemName} meta={lotCaption(result)} amount={formatSigned(difference)} unit={result.unit}>
      <Txt variant="label">
        {result.found ? `Found ${formatNumber(counted)}` : `Book ${formatNumber(book)} → counted ${formatNumber(counted)}`}
      </Txt>
      {mixUpWith && <Pill tone="warning" label={`A mix-up? ${formatSigned(-difference)} on ${lotName(mixUpWith)}`} />}
    </Row>
  );
}
