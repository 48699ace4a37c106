import type { ReactNode } from 'react';

import { Cluster } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

import { ExpiryPill } from './ExpiryPill';

interface Props {
  lot: Pick<Lot, 'lotNo' | 'expiry' | 'qty'>;
  unit: string;
  /** Given in a list that mixes items. */
  itemName?: string;
  note?: string;
  onPress?(): void;
  aside?: ReactNode;
}

export function LotRow({ lot, unit, itemName, note, onPress, aside }: Props) {
  return (
    <Row
      title={itemName ?? lotTitle(lot)}
      meta={itemName && lotTitle(lot)}
      amount={formatNumber(lot.qty)}
      unit={unit}
      onPress={onPress}
      aside={aside}>
      <Cluster gap="xs">
        <Txt variant="label">{formatExpiry(lot.expiry)}</Txt>
        <ExpiryPill expiry={lot.expiry} />
      </Cluster>
      {note ? <Txt variant="meta">{note}</Txt> : null}
    </Row>
  );
}
