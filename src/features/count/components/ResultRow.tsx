import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { lotCaption, lotName } from '@/stock/rules/lotIdentity';
import { formatChange, formatQuantity } from '@/stock/rules/quantity';
import type { LotIdentity } from '@/stock/types';

import type { CountResult } from '../types';
import { movementWords, placeWords } from '../words';

function story(result: CountResult): string {
  const { bookQty, counted, difference, allowedFor } = result;
  const figure = (qty: number) => formatQuantity(qty, result);
  if (counted === null) return `Book ${figure(bookQty)} → not counted, set to 0`;
  if (allowedFor.length === 0)
    return result.found ? `Found ${figure(counted)}` : `Book ${figure(bookQty)} → counted ${figure(counted)}`;
  const movements = allowedFor.map((qty) => movementWords(qty, result)).join(', ');
  return `Counted ${figure(counted)}, then ${movements}. Book ${figure(bookQty)} → ${figure(bookQty + difference)}`;
}

export function ResultRow({ result, mixUpWith }: { result: CountResult; mixUpWith?: LotIdentity }) {
  const { itemName, difference, places } = result;
  return (
    <Row title={itemName} meta={lotCaption(result)} amount={formatChange(difference, result)} unit={result.unit}>
      <Txt variant="label">{story(result)}</Txt>
      {places.length > 0 && <Txt variant="meta">{placeWords(places, result)}</Txt>}
      {mixUpWith && <Pill tone="warning" label={`A mix-up? ${formatChange(-difference, result)} on ${lotName(mixUpWith)}`} />}
    </Row>
  );
}
